import {
  accessOf,
  type AssistantStatus,
  FREE_MS,
} from '../../models/assistant/access';
import type {ServerContext} from '../context';
import {query} from '../database';
import {ApiError} from '../errors';
import {readPassExpiry} from './passes';

export async function readStatus(
  {pool, model, passVerifier, now}: ServerContext,
  accountId: string,
): Promise<AssistantStatus> {
  const [account] = await query<{firstUse: Date | null}>(
    pool,
    'SELECT assistant_first_use_at AS "firstUse" FROM accounts WHERE id = $1',
    [accountId],
  );
  return {
    available: Boolean(model),
    sellsPasses: Boolean(model && passVerifier),
    freeUntil: account?.firstUse ? account.firstUse.getTime() + FREE_MS : null,
    passUntil: await readPassExpiry(pool, accountId),
    serverTime: now(),
  };
}

export function refuseIfLocked(status: AssistantStatus): void {
  if (accessOf(status).kind === 'locked') {
    throw new ApiError('assistant_locked', 'The assistant needs a pass.');
  }
}

/** Does nothing once the free day has started. */
export async function startFreeDay(
  {pool, now}: ServerContext,
  accountId: string,
): Promise<void> {
  await query(
    pool,
    'UPDATE accounts SET assistant_first_use_at = $2 WHERE id = $1 AND assistant_first_use_at IS NULL',
    [accountId, new Date(now())],
  );
}
