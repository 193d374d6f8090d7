import path from 'node:path';
import {runner} from 'node-pg-migrate';
import type {Logger} from 'pino';

/** Processes that start together take turns, and the later ones find nothing to do. */
export async function migrate(
  databaseUrl: string,
  logger: Logger,
): Promise<void> {
  await runner({
    databaseUrl,
    dir: path.join(__dirname, 'migrations'),
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: message => logger.debug(message),
  });
}
