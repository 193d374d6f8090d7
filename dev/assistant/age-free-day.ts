import {HOUR_MS} from '../../models/calendar';
import {ensureAccount} from '../../server/accounts/accounts';
import type {ServerContext} from '../../server/context';
import {query} from '../../server/database';

/** Makes it 25 hours since the account first used the assistant. */
export async function ageFreeDay(
  {pool, now}: ServerContext,
  email: string,
): Promise<void> {
  const {id} = await ensureAccount(pool, email, now());
  await query(
    pool,
    'UPDATE accounts SET assistant_first_use_at = $2 WHERE id = $1',
    [id, new Date(now() - 25 * HOUR_MS)],
  );
}
