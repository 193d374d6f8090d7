import type {Pool} from 'pg';
import {nextPassExpiry, type Pass} from '../../models/assistant/access';
import {lockAccount} from '../accounts/accounts';
import {query, type Queryable, transaction} from '../database';
import {ApiError} from '../errors';

export function passRefused(): ApiError {
  return new ApiError(
    'pass_refused',
    'This purchase is not valid for this account.',
  );
}

export async function readPassExpiry(
  db: Queryable,
  accountId: string,
): Promise<number | null> {
  const [row] = await query<{until: Date | null}>(
    db,
    'SELECT max(expires_at) AS until FROM passes WHERE account_id = $1',
    [accountId],
  );
  return row?.until?.getTime() ?? null;
}

/** A transaction counts once: a replay returns its pass, and any other account is refused. */
export function recordPass(
  pool: Pool,
  accountId: string,
  transactionId: string,
  now: number,
): Promise<Pass> {
  return transaction(pool, async db => {
    await lockAccount(db, accountId);
    const expiry = nextPassExpiry(await readPassExpiry(db, accountId), now);
    await query(
      db,
      `INSERT INTO passes (account_id, transaction_id, purchased_at, expires_at)
       VALUES ($1, $2, $3, $4) ON CONFLICT (transaction_id) DO NOTHING`,
      [accountId, transactionId, new Date(now), new Date(expiry)],
    );
    const [pass] = await query<{id: string; purchased: Date; expires: Date}>(
      db,
      `SELECT id, purchased_at AS purchased, expires_at AS expires FROM passes
       WHERE account_id = $1 AND transaction_id = $2`,
      [accountId, transactionId],
    );
    if (!pass) {
      throw passRefused();
    }
    return {
      id: pass.id,
      transactionId,
      purchasedAt: pass.purchased.toISOString(),
      expiresAt: pass.expires.toISOString(),
    };
  });
}
