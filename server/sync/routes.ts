import {promisify} from 'node:util';
import {constants} from 'node:zlib';
import compression from 'compression';
import {raw, Router} from 'express';
import {createQueue} from '../../models/queue';
import {accountOf} from '../auth/require-account';
import type {ServerContext} from '../context';
import {ApiError} from '../errors';
import {KIB} from '../limits';
import {readExchange} from './request';
import {sync, type SyncAnswer} from './sync';

/** Room for the cursor, the anchor and the commas around a full page of records. */
const ENVELOPE_BYTES = KIB;

/** Shrinks a page of dives sevenfold. Higher levels gain little and take twice the time. */
const FASTEST = {
  chunkSize: 64 * KIB,
  level: constants.Z_BEST_SPEED,
  brotli: {params: {[constants.BROTLI_PARAM_QUALITY]: 1}},
};

/** Large pushes wait unparsed, which bounds the heap and leaves connections for everyone else. */
const BULK = {aboveBytes: 32 * KIB, atOnce: 2};

function parseJson(body: Buffer): unknown {
  try {
    return JSON.parse(body.toString());
  } catch {
    throw new ApiError('invalid_request', 'The body is not JSON.');
  }
}

/** Records are stored as JSON text, and go out without being parsed. */
function toJson(answer: SyncAnswer): string {
  if ('reset' in answer) {
    return JSON.stringify(answer);
  }
  const {records, ...rest} = answer;
  return `{"records":[${records.join()}],${JSON.stringify(rest).slice(1)}`;
}

export function syncRoutes(context: ServerContext): Router {
  const {limits} = context;
  const inTurn = createQueue(BULK.atOnce);
  const compress = promisify(compression(FASTEST));
  return Router().post(
    '/sync',
    raw({type: 'json', limit: limits.pageBytes + ENVELOPE_BYTES}),
    async (request, response) => {
      const body: Buffer = request.body ?? Buffer.alloc(0);
      const run = () =>
        sync(
          context,
          accountOf(response),
          readExchange(parseJson(body), limits),
        );
      const answer = await (body.length > BULK.aboveBytes
        ? inTurn(run)
        : run());
      // Most answers are empty, and preparing to compress would be a good part of their cost.
      if ('records' in answer && answer.records.length > 0) {
        await compress(request, response);
      }
      // `response.send` parses and rewrites this header on every request.
      response.setHeader('Content-Type', 'application/json; charset=utf-8');
      response.end(toJson(answer));
    },
  );
}
