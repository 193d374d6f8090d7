import {setTimeout as sleep} from 'node:timers/promises';
import {HOUR_MS} from '../models/calendar';
import type {ServerContext} from './context';
import {query} from './database';
import {logFailure} from './logging';
import {eraseDeleted} from './sync/erasure';

const EXPIRING_TABLES = [
  'sign_in_codes',
  'access_tokens',
  'refresh_tokens',
  'sign_ins',
  'anchors',
];

/** Clears out what has expired. Any number of processes may sweep at once. */
export async function sweep(context: ServerContext): Promise<void> {
  const {pool, now} = context;
  for (const table of EXPIRING_TABLES) {
    await query(pool, `DELETE FROM ${table} WHERE expires_at <= $1`, [
      new Date(now()),
    ]);
  }
  await query(pool, 'DELETE FROM rate_counters WHERE expire <= $1', [now()]);
  await eraseDeleted(context);
}

/** Sweeps now and then every hour, until `signal` is aborted. */
export async function sweepHourly(
  context: ServerContext,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    await sweep(context).catch(error =>
      logFailure(context.logger, 'sweep failed', error),
    );
    await sleep(HOUR_MS, undefined, {signal}).catch(() => {});
  }
}
