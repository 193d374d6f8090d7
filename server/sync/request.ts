import {z} from 'zod';
import {text} from '../../models/fields';
import {type Json, PROTOCOL_VERSION} from '../../models/sync/protocol';
import {ApiError, parseRequest} from '../errors';
import type {Limits} from '../limits';

const versionSchema = z.object({protocol: z.number()});

/** Changes are judged one by one later, so that a bad one fails alone. */
const exchangeSchema = z.object({
  cursor: z.int().min(0),
  anchor: text().nullable(),
  uploadAnchor: text().nullish(),
  changes: z.array(z.custom<Json>()),
});
export type Exchange = z.output<typeof exchangeSchema>;

export function readExchange(body: unknown, {pageRecords}: Limits): Exchange {
  if (parseRequest(versionSchema, body).protocol !== PROTOCOL_VERSION) {
    throw new ApiError(
      'unsupported_protocol',
      `This server speaks protocol ${PROTOCOL_VERSION}.`,
      {field: 'protocol'},
    );
  }
  const exchange = parseRequest(exchangeSchema, body);
  if (exchange.changes.length > pageRecords) {
    throw new ApiError(
      'too_large',
      `Send at most ${pageRecords} changes at once.`,
      {field: 'changes'},
    );
  }
  return exchange;
}
