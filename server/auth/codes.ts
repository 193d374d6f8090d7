import {randomInt} from 'node:crypto';
import {CODE_LENGTH} from '../../models/api';
import {MINUTE_MS} from '../../models/calendar';
import type {Language} from '../../models/language';
import type {ServerContext} from '../context';
import {query} from '../database';
import {digest} from '../digest';
import {ApiError} from '../errors';
import {codeMail} from '../mail/code-mail';
import {allowanceOf} from '../rate-limiter';

export function randomCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

function codeDigest(secret: string, email: string, code: string): string {
  return digest(secret, 'code', `${email}:${code}`);
}

/** Mails a new code, which replaces any earlier one. */
export async function sendCode(
  context: ServerContext,
  email: string,
  language: Language,
): Promise<void> {
  const {pool, mailer, secret, limits, now} = context;
  const sends = allowanceOf(context, 'codesPerAddress', email);
  await sends.spend();

  const code = randomCode();
  await query(
    pool,
    `INSERT INTO sign_in_codes (email, digest, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (email) DO UPDATE SET digest = $2, expires_at = $3, tries = 0`,
    [
      email,
      codeDigest(secret, email, code),
      new Date(now() + limits.codeLifeMs),
    ],
  );
  try {
    await mailer.send({
      to: email,
      ...codeMail(language, code, limits.codeLifeMs / MINUTE_MS),
    });
  } catch (cause) {
    await sends.refund();
    throw new ApiError('mail_failed', 'The code could not be sent.', {cause});
  }
}

function expiredCode(): ApiError {
  return new ApiError(
    'expired_code',
    'The code has expired. Ask for a new one.',
    {field: 'code'},
  );
}

/** Uses the code up, or throws. Each try is counted first, so parallel guesses gain nothing. */
export async function redeemCode(
  context: ServerContext,
  email: string,
  code: string,
): Promise<void> {
  const {pool, secret, limits, now} = context;
  const guess = codeDigest(secret, email, code);
  const [attempt] = await query<{isRight: boolean}>(
    pool,
    `UPDATE sign_in_codes SET tries = tries + 1
     WHERE email = $1 AND tries < $3 AND expires_at > $4
     RETURNING digest = $2 AS "isRight"`,
    [email, guess, limits.triesPerCode, new Date(now())],
  );
  if (!attempt) {
    throw expiredCode();
  }

  const failures = allowanceOf(context, 'failuresPerAddress', email);
  await failures.spend();
  if (!attempt.isRight) {
    throw new ApiError('wrong_code', 'The code is wrong.', {field: 'code'});
  }
  await failures.refund();

  const redeemed = await query(
    pool,
    'DELETE FROM sign_in_codes WHERE email = $1 AND digest = $2 RETURNING 1',
    [email, guess],
  );
  if (redeemed.length === 0) {
    throw expiredCode();
  }
}
