import type {PoolClient} from 'pg';
import {query, type Queryable} from '../database';
import {ApiError} from '../errors';

export interface Account {
  id: string;
  email: string;
  /** The version of the record that changed last. */
  version: number;
  /** The random id of the last commit. */
  anchor: string | null;
  recordCount: number;
}

export const ACCOUNT_COLUMNS =
  'id, email, version, anchor, record_count AS "recordCount"';

export function unauthorized(): ApiError {
  return new ApiError(
    'unauthorized',
    'The access token is missing or has expired.',
  );
}

function onlyAccount([account]: Account[]): Account {
  if (!account) {
    throw unauthorized();
  }
  return account;
}

export async function ensureAccount(
  db: Queryable,
  email: string,
  now: number,
): Promise<Account> {
  return onlyAccount(
    await query(
      db,
      `INSERT INTO accounts (email, created_at) VALUES ($1, $2)
       ON CONFLICT (email) DO UPDATE SET created_at = accounts.created_at
       RETURNING ${ACCOUNT_COLUMNS}`,
      [email, new Date(now)],
    ),
  );
}

/** Makes the account's other writers, in any process, wait for this transaction. */
export async function lockAccount(
  db: PoolClient,
  id: string,
): Promise<Account> {
  return onlyAccount(
    await query(
      db,
      `SELECT ${ACCOUNT_COLUMNS} FROM accounts WHERE id = $1 FOR NO KEY UPDATE`,
      [id],
    ),
  );
}
