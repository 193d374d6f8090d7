import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {pino} from 'pino';
import {localPassVerifier} from '../../dev/assistant/local-pass-verifier';
import {standInModel} from '../../dev/assistant/stand-in-model';
import {createInbox} from '../../dev/inbox';
import {listenOnLoopback} from '../../dev/loopback';
import {createThrowawayDatabase} from '../../dev/postgres';
import {DEV_LIMITS} from '../../dev/server';
import {createApp} from '../../server/app';
import type {ServerContext} from '../../server/context';
import {createPool} from '../../server/database';
import type {Limits} from '../../server/limits';
import {migrate} from '../../server/migrate';
import {sweep} from '../../server/sweep';
import {createApiClient} from './api-client';
import {type Dump, dumpDatabase, restoreDatabase} from './database-dump';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestServerOptions = Partial<Omit<ServerContext, 'limits'>> & {
  limits?: Partial<Limits>;
};

/** Follows the system clock until it is set or advanced, and then stands still. */
function createClock() {
  let fixed: number | null = null;
  const now = () => fixed ?? Date.now();
  return {
    now,
    set(epochMs: number | null) {
      fixed = epochMs;
    },
    advance(ms: number) {
      fixed = now() + ms;
    },
  };
}

/** The real app on a loopback port, with its own database and photo directory. */
export async function startTestServer(options: TestServerOptions = {}) {
  const database = await createThrowawayDatabase();
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'leadline-photos-'));
  const logs: string[] = [];
  const logger = pino({}, {write: line => logs.push(line)});
  await migrate(database.url, logger);

  const pool = createPool(database.url, logger);
  const inbox = createInbox();
  const clock = createClock();
  const limits = {...DEV_LIMITS, ...options.limits};
  const context: ServerContext = {
    pool,
    mailer: inbox,
    model: standInModel,
    passVerifier: localPassVerifier,
    photoDirectory,
    secret: 'a secret for tests only',
    now: clock.now,
    logger,
    ...options,
    limits,
  };
  const listener = await listenOnLoopback(createApp(context));

  return {
    ...createApiClient(listener.url, inbox),
    context,
    clock,
    /** A change applies to the next request, except for the sizes of request bodies. */
    limits,
    logs,
    sweep: () => sweep(context),
    dump: () => dumpDatabase(pool),
    restore: (dump: Dump) => restoreDatabase(pool, dump),
    async close() {
      await listener.close();
      await pool.end();
      await database.drop();
      await rm(photoDirectory, {recursive: true, force: true});
    },
  };
}
