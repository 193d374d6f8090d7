import {json, Router} from 'express';
import {passRequestSchema} from '../../models/assistant/access';
import {askSchema} from '../../models/assistant/ask';
import {accountOf} from '../auth/require-account';
import type {ServerContext} from '../context';
import {ApiError, parseRequest} from '../errors';
import {allowanceOf} from '../rate-limiter';
import {readStatus, refuseIfLocked, startFreeDay} from './access';
import {consult} from './consult';
import {passRefused, recordPass} from './passes';

export function assistantRoutes(context: ServerContext): Router {
  const {pool, model, passVerifier, now} = context;
  return Router()
    .get('/assistant/status', async (_request, response) => {
      response.json(await readStatus(context, accountOf(response).id));
    })
    .post('/assistant/ask', json(), async (request, response) => {
      const {id} = accountOf(response);
      const ask = parseRequest(askSchema, request.body);
      if (!model) {
        throw new ApiError(
          'assistant_unavailable',
          'This server has no model.',
        );
      }
      refuseIfLocked(await readStatus(context, id));
      await allowanceOf(context, 'questionsPerAccount', id).spend();
      const answer = await consult(model, ask, context);
      await startFreeDay(context, id);
      response.json(answer);
    })
    .post('/passes', json(), async (request, response) => {
      const {transactionId} = parseRequest(passRequestSchema, request.body);
      if (!(await passVerifier?.isGenuine(transactionId))) {
        throw passRefused();
      }
      response.json(
        await recordPass(pool, accountOf(response).id, transactionId, now()),
      );
    });
}
