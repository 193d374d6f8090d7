import {randomUUID} from 'node:crypto';
import {Router} from 'express';
import {
  codeRequestSchema,
  type Grant,
  refreshRequestSchema,
  verifyRequestSchema,
} from '../../models/api';
import {unauthorized} from '../../server/accounts/accounts';
import {randomCode} from '../../server/auth/codes';
import {ApiError, parseRequest} from '../../server/errors';
import {codeMail} from '../../server/mail/code-mail';
import {
  type FakeAccount,
  fakeAccountOf,
  type FakeSignIn,
  type FakeState,
} from './state';

function newAccount(email: string): FakeAccount {
  return {
    id: randomUUID(),
    email,
    version: 0,
    anchors: [],
    records: new Map(),
    photos: new Map(),
    freeUntil: null,
    passes: new Map(),
  };
}

function grant(signIn: FakeSignIn, generation: number): Grant {
  const accessToken = randomUUID();
  signIn.accessTokens.push(accessToken);
  const refreshToken = (signIn.refreshTokens[generation] ??= randomUUID());
  return {accountId: signIn.account.id, accessToken, refreshToken};
}

/** The public routes, the gate that makes every later route private, and account deletion. */
export function fakeAuthRoutes(state: FakeState): Router {
  const codes = new Map<string, string>();

  function readRefresh(body: unknown) {
    const {refreshToken} = parseRequest(refreshRequestSchema, body);
    const signIn = state.signIns.find(({refreshTokens}) =>
      refreshTokens.includes(refreshToken),
    );
    const revoke = () => {
      state.signIns = state.signIns.filter(other => other !== signIn);
    };
    return {refreshToken, signIn, revoke};
  }

  return Router()
    .post('/auth/code', async ({body}, response) => {
      const {email, language} = parseRequest(codeRequestSchema, body);
      const code = randomCode();
      codes.set(email, code);
      await state.inbox.send({to: email, ...codeMail(language, code, 10)});
      response.json({sent: true});
    })
    .post('/auth/verify', ({body}, response) => {
      const {email, code} = parseRequest(verifyRequestSchema, body);
      if (codes.get(email) !== code) {
        throw new ApiError(
          codes.has(email) ? 'wrong_code' : 'expired_code',
          'The code is refused.',
        );
      }
      codes.delete(email);
      const account = state.accounts.get(email) ?? newAccount(email);
      const signIn = {account, accessTokens: [], refreshTokens: []};
      state.accounts.set(email, account);
      state.signIns.push(signIn);
      response.json(grant(signIn, 0));
    })
    .post('/auth/refresh', ({body}, response) => {
      const {refreshToken, signIn, revoke} = readRefresh(body);
      if (
        state.modes.unauthorized ||
        !signIn?.refreshTokens.slice(-2).includes(refreshToken)
      ) {
        revoke();
        throw new ApiError('invalid_refresh_token', 'Sign in again.');
      }
      response.json(
        grant(signIn, signIn.refreshTokens.indexOf(refreshToken) + 1),
      );
    })
    .post('/auth/logout', ({body}, response) => {
      readRefresh(body).revoke();
      response.status(204).end();
    })
    .use(({headers}, response, next) => {
      const signIn = state.signIns.find(({accessTokens}) =>
        accessTokens.some(token => headers.authorization === `Bearer ${token}`),
      );
      if (state.modes.unauthorized || !signIn) {
        throw unauthorized();
      }
      response.locals.account = signIn.account;
      next();
    })
    .delete('/account', (_request, response) => {
      const account = fakeAccountOf(response);
      state.accounts.delete(account.email);
      state.signIns = state.signIns.filter(other => other.account !== account);
      response.status(204).end();
    });
}
