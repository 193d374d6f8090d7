import express, {json} from 'express';
import {pino} from 'pino';
import {createInbox} from '../../dev/inbox';
import {listenOnLoopback} from '../../dev/loopback';
import {answerErrors, refuseUnknownRoute} from '../../server/errors';
import {MIB} from '../../server/limits';
import {createApiClient} from '../support/api-client';
import {fakeAssistantRoutes} from './assistant-routes';
import {fakeAuthRoutes} from './auth-routes';
import {fakePhotoRoutes} from './photo-routes';
import type {FakeState} from './state';
import {fakeSyncRoutes} from './sync-routes';

export type FakeApi = Awaited<ReturnType<typeof startFakeApi>>;

/** The API in memory, on a loopback port. Nothing in it expires or is rate-limited. */
export async function startFakeApi({now = Date.now} = {}) {
  const modes = {delayMs: 0, offline: false, unauthorized: false};
  const state: FakeState = {
    modes,
    inbox: createInbox(),
    now,
    accounts: new Map(),
    signIns: [],
  };
  const app = express()
    .use((request, _response, next) => {
      if (modes.offline) {
        request.socket.destroy();
      } else {
        setTimeout(next, modes.delayMs).unref();
      }
    })
    .use(json({limit: 2 * MIB}))
    .get('/health', (_request, response) => response.json({ok: true}))
    .use(fakeAuthRoutes(state))
    .use(fakeSyncRoutes(state))
    .use(fakePhotoRoutes())
    .use(fakeAssistantRoutes(state))
    .use(refuseUnknownRoute, answerErrors(pino({level: 'silent'})));
  const {url, close} = await listenOnLoopback(app);

  return {
    ...createApiClient(url, state.inbox),
    /** Set a mode at any time. */
    modes,
    /** The next call gets a 401 that one refresh cures. */
    expireAccessTokens() {
      state.signIns.forEach(({accessTokens}) => accessTokens.splice(0));
    },
    close,
  };
}
