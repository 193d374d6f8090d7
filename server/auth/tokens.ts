import {randomBytes, randomUUID} from 'node:crypto';
import type {Grant} from '../../models/api';
import {ensureAccount} from '../accounts/accounts';
import type {ServerContext} from '../context';
import {query, type Queryable, transaction} from '../database';
import {digest} from '../digest';
import {ApiError} from '../errors';

interface SignIn {
  id: string;
  accountId: string;
  generation: number;
}

function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Makes `refreshToken` the sign-in's current one, and adds an access token. */
async function grant(
  {secret, limits, now}: ServerContext,
  db: Queryable,
  {id, accountId, generation}: SignIn,
  refreshToken: string,
): Promise<Grant> {
  const accessToken = randomToken();
  await query(
    db,
    `WITH sign_in AS (
       INSERT INTO sign_ins (id, account_id, generation, expires_at)
       VALUES ($1, $2, $3, $4)
       ON CONFLICT (id) DO UPDATE SET generation = $3, expires_at = $4
     ), refresh AS (
       INSERT INTO refresh_tokens (digest, sign_in_id, generation, expires_at)
       VALUES ($5, $1, $3, $4)
       ON CONFLICT (digest) DO UPDATE SET expires_at = $4
     )
     INSERT INTO access_tokens (digest, sign_in_id, account_id, expires_at)
     VALUES ($6, $1, $2, $7)`,
    [
      id,
      accountId,
      generation,
      new Date(now() + limits.refreshIdleMs),
      digest(secret, 'token', refreshToken),
      digest(secret, 'token', accessToken),
      new Date(now() + limits.accessLifeMs),
    ],
  );
  return {accountId, accessToken, refreshToken};
}

/** Signs in an address that has proved itself, creating its account if it is new. */
export function signIn(context: ServerContext, email: string): Promise<Grant> {
  return transaction(context.pool, async db => {
    const {id: accountId} = await ensureAccount(db, email, context.now());
    return grant(
      context,
      db,
      {id: randomUUID(), accountId, generation: 0},
      randomToken(),
    );
  });
}

export async function signOut(
  {pool, secret}: ServerContext,
  refreshToken: string,
): Promise<void> {
  await query(
    pool,
    `DELETE FROM sign_ins
     WHERE id = (SELECT sign_in_id FROM refresh_tokens WHERE digest = $1)`,
    [digest(secret, 'token', refreshToken)],
  );
}

/**
 * Rotates the refresh token. The successor is derived from it, so a phone that
 * lost the answer gets the same one again. Anything older than that has been
 * copied, and ends the sign-in, until the sweep deletes its digest
 * `refreshIdleMs` after its last use.
 */
export async function refresh(
  context: ServerContext,
  refreshToken: string,
): Promise<Grant> {
  const {pool, secret, limits, now} = context;
  const tokenDigest = digest(secret, 'token', refreshToken);
  const renewed = await transaction(pool, async db => {
    const [next] = await query<SignIn>(
      db,
      `SELECT id, account_id AS "accountId", token.generation + 1 AS generation
       FROM refresh_tokens token JOIN sign_ins ON id = sign_in_id
       WHERE digest = $1 AND sign_ins.expires_at > $2
         AND token.generation >= sign_ins.generation - 1
       FOR UPDATE OF sign_ins`,
      [tokenDigest, new Date(now())],
    );
    if (!next) {
      return null;
    }
    // A device that loses this response retries with the same token.
    await query(
      db,
      'UPDATE refresh_tokens SET expires_at = $2 WHERE digest = $1',
      [tokenDigest, new Date(now() + limits.refreshIdleMs)],
    );
    return grant(context, db, next, digest(secret, 'successor', refreshToken));
  });
  if (!renewed) {
    await signOut(context, refreshToken);
    throw new ApiError('invalid_refresh_token', 'Sign in again.');
  }
  return renewed;
}
