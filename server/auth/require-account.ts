import type {RequestHandler, Response} from 'express';
import {
  type Account,
  ACCOUNT_COLUMNS,
  unauthorized,
} from '../accounts/accounts';
import type {ServerContext} from '../context';
import {query} from '../database';
import {digest} from '../digest';

const BEARER = /^Bearer (\S+)$/i;

const FIND_BY_TOKEN = {
  name: 'account-by-token',
  text: `SELECT ${ACCOUNT_COLUMNS} FROM accounts WHERE id = (
           SELECT account_id FROM access_tokens WHERE digest = $1 AND expires_at > $2)`,
};

/** Refuses a request without a live access token, before its body is read. */
export function requireAccount({
  pool,
  secret,
  now,
}: ServerContext): RequestHandler {
  return async (request, response, next) => {
    const token = request.headers.authorization?.match(BEARER)?.[1];
    const [account] = token
      ? await query<Account>(pool, FIND_BY_TOKEN, [
          digest(secret, 'token', token),
          new Date(now()),
        ])
      : [];
    if (!account) {
      throw unauthorized();
    }
    response.locals.account = account;
    next();
  };
}

/** The signed-in account, as it was when the request arrived. */
export function accountOf(response: Response): Account {
  return response.locals.account;
}
