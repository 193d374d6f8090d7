import {randomUUID} from 'node:crypto';
import type {PoolClient} from 'pg';
import {DAY_MS} from '../../models/calendar';
import {query, type Queryable} from '../database';
import type {Account} from './accounts';

/**
 * How long a superseded anchor is accepted. A device with an expired one gets
 * `reset`, which loses nothing but uploads all its records and photos again.
 */
const ANCHOR_RETENTION_MS = 730 * DAY_MS;

/** Marks a commit to the locked account, so that a device can tell if a restore undoes it. */
export async function saveUnderNewAnchor(
  db: PoolClient,
  account: Account,
  now: number,
): Promise<Account & {anchor: string}> {
  const anchor = randomUUID();
  await query(
    db,
    `WITH superseded AS (
       INSERT INTO anchors (account_id, anchor, expires_at)
       SELECT $1, $5, $6 WHERE $5::text IS NOT NULL
     )
     UPDATE accounts SET anchor = $2, version = $3, record_count = $4 WHERE id = $1`,
    [
      account.id,
      anchor,
      account.version,
      account.recordCount,
      account.anchor,
      new Date(now + ANCHOR_RETENTION_MS),
    ],
  );
  return {...account, anchor};
}

/** Whether `anchor` is the account's current anchor or a retained superseded one. */
export async function hasAnchor(
  db: Queryable,
  account: Account,
  anchor: string,
): Promise<boolean> {
  if (anchor === account.anchor) {
    return true;
  }
  const rows = await query(
    db,
    'SELECT 1 FROM anchors WHERE account_id = $1 AND anchor = $2',
    [account.id, anchor],
  );
  return rows.length > 0;
}
