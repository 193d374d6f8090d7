import {z} from 'zod';
import {
  type Fields,
  PROTOCOL_VERSION,
  type RefusalCode,
  type SyncRequest,
  type SyncResponse,
} from '../../models/sync/protocol';
import type {ApiClient} from './api-client';

const ANSWER_TIMEOUT_MS = 30_000;
/** A boat's or an island's connection, on which a full page must still get through. */
const SLOWEST_BYTES_PER_MS = 4;

/** Types, fields and refusal codes are left open, as a newer server may know more of them. */
const responseSchema: z.ZodType<SyncResponse> = z.union([
  z.object({
    records: z.array(
      z.object({
        type: z.string(),
        id: z.string(),
        data: z.custom<Fields>(
          data => typeof data === 'object' && data !== null,
        ),
        at: z.object({'*': z.number()}).catchall(z.number()),
      }),
    ),
    refused: z.array(
      z.object({
        id: z.string(),
        code: z.custom<RefusalCode>(code => typeof code === 'string'),
        field: z.string().nullable(),
      }),
    ),
    cursor: z.number(),
    more: z.boolean(),
    latest: z.number(),
    anchor: z.string().nullable(),
    serverTime: z.number(),
  }),
  z.object({reset: z.literal(true), serverTime: z.number()}),
]);

export function postSync(
  api: ApiClient,
  request: Omit<SyncRequest, 'protocol'>,
  sizeBytes: number,
): Promise<SyncResponse> {
  return api.post(
    '/sync',
    {protocol: PROTOCOL_VERSION, ...request},
    responseSchema,
    {
      timeoutMs:
        ANSWER_TIMEOUT_MS + Math.ceil(sizeBytes / SLOWEST_BYTES_PER_MS),
    },
  );
}
