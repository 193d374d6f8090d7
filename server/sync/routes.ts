import compression from 'compression';
import {json, Router} from 'express';
import {accountOf} from '../auth/require-account';
import type {ServerContext} from '../context';
import {KIB} from '../limits';
import {readExchange} from './request';
import {sync, type SyncAnswer} from './sync';

/** Room for the cursor, the anchor and the commas around a full page of records. */
const ENVELOPE_BYTES = KIB;

/** Records are stored as JSON text, and go out without being parsed. */
function toJson(answer: SyncAnswer): string {
  if ('reset' in answer) {
    return JSON.stringify(answer);
  }
  const {records, ...rest} = answer;
  return `{"records":[${records.join()}],${JSON.stringify(rest).slice(1)}`;
}

export function syncRoutes(context: ServerContext): Router {
  return Router().post(
    '/sync',
    json({limit: context.limits.pageBytes + ENVELOPE_BYTES}),
    compression(),
    async (request, response) => {
      const exchange = readExchange(request.body, context.limits);
      const answer = await sync(context, accountOf(response), exchange);
      response.type('json').send(toJson(answer));
    },
  );
}
