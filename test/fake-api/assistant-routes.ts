import {randomUUID} from 'node:crypto';
import {Router} from 'express';
import {localPassVerifier} from '../../dev/assistant/local-pass-verifier';
import {standInModel} from '../../dev/assistant/stand-in-model';
import {
  FREE_MS,
  nextPassExpiry,
  passRequestSchema,
} from '../../models/assistant/access';
import {askSchema} from '../../models/assistant/ask';
import {refuseIfLocked} from '../../server/assistant/access';
import {consult} from '../../server/assistant/consult';
import {passRefused} from '../../server/assistant/passes';
import {parseRequest} from '../../server/errors';
import {DEFAULT_LIMITS} from '../../server/limits';
import {type FakeAccount, fakeAccountOf, type FakeState} from './state';

export function fakeAssistantRoutes({accounts, now}: FakeState): Router {
  function statusOf({freeUntil, passes}: FakeAccount) {
    const latest = [...passes.values()].at(-1);
    return {
      available: true,
      sellsPasses: true,
      freeUntil,
      passUntil: latest ? Date.parse(latest.expiresAt) : null,
      serverTime: now(),
    };
  }

  return Router()
    .get('/assistant/status', (_request, response) => {
      response.json(statusOf(fakeAccountOf(response)));
    })
    .post('/assistant/ask', async ({body}, response) => {
      const account = fakeAccountOf(response);
      const ask = parseRequest(askSchema, body);
      refuseIfLocked(statusOf(account));
      const answer = await consult(standInModel, ask, {
        limits: DEFAULT_LIMITS,
        now,
      });
      account.freeUntil ??= now() + FREE_MS;
      response.json(answer);
    })
    .post('/passes', async ({body}, response) => {
      const account = fakeAccountOf(response);
      const {transactionId} = parseRequest(passRequestSchema, body);
      const isGenuine = await localPassVerifier.isGenuine(transactionId);
      const isUsed = [...accounts.values()].some(({passes}) =>
        passes.has(transactionId),
      );
      if (isGenuine && !isUsed) {
        account.passes.set(transactionId, {
          id: randomUUID(),
          transactionId,
          purchasedAt: new Date(now()).toISOString(),
          expiresAt: new Date(
            nextPassExpiry(statusOf(account).passUntil, now()),
          ).toISOString(),
        });
      }
      if (!account.passes.has(transactionId)) {
        throw passRefused();
      }
      response.json(account.passes.get(transactionId));
    });
}
