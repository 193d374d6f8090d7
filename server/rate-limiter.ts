import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import {SECOND_MS} from '../models/calendar';
import type {ServerContext} from './context';
import {query, type Queryable, throwUnavailable} from './database';
import {digest} from './digest';
import {ApiError} from './errors';
import type {RateName} from './limits';

interface Allowance {
  /** Counts one use across all server processes. Throws `rate_limited` past the limit. */
  spend(): Promise<void>;
  refund(): Promise<void>;
}

/**
 * What one subject (an email, an IP address or an account id) may still do.
 * The library times its windows by the system clock.
 */
export function allowanceOf(
  {pool, secret, limits}: ServerContext,
  name: RateName,
  subject: string,
): Allowance {
  const key = digest(secret, 'rate', subject);
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_counters',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: limits[name].count,
    duration: limits[name].perMs / SECOND_MS,
  });
  return {
    async spend() {
      try {
        await limiter.consume(key);
      } catch (refusal) {
        if (!(refusal instanceof RateLimiterRes)) {
          throwUnavailable(refusal);
        }
        throw new ApiError('rate_limited', 'Too many tries. Try again later.', {
          retryAfterSeconds: Math.ceil(refusal.msBeforeNext / SECOND_MS),
        });
      }
    },
    async refund() {
      await limiter.reward(key).catch(throwUnavailable);
    },
  };
}

export async function dropAllowances(
  db: Queryable,
  secret: string,
  subjects: readonly string[],
): Promise<void> {
  await query(
    db,
    `DELETE FROM rate_counters WHERE split_part(key, ':', 2) = ANY($1)`,
    [subjects.map(subject => digest(secret, 'rate', subject))],
  );
}
