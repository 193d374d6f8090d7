import {Router} from 'express';
import {accountOf} from '../auth/require-account';
import type {ServerContext} from '../context';
import {query, transaction} from '../database';
import {removeAccountFolder} from '../photos/photo-folder';
import {dropAllowances} from '../rate-limiter';
import type {Account} from './accounts';

function deleteAccount(
  {pool, secret, photoDirectory}: ServerContext,
  {id, email}: Account,
): Promise<void> {
  return transaction(pool, async db => {
    await query(db, 'DELETE FROM accounts WHERE id = $1', [id]);
    await query(db, 'DELETE FROM sign_in_codes WHERE email = $1', [email]);
    await dropAllowances(db, secret, [id, email]);
    // Before the commit: after a failure the diver can still ask again.
    await removeAccountFolder(photoDirectory, id);
  });
}

export function accountRoutes(context: ServerContext): Router {
  return Router().delete('/account', async (_request, response) => {
    await deleteAccount(context, accountOf(response));
    response.status(204).end();
  });
}
