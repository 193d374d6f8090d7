import {z} from 'zod';
import {DAY_MS} from '../calendar';
import {instant, recordId, text} from '../fields';

export const FREE_MS = DAY_MS;
const PASS_MS = 30 * DAY_MS;

/** The answer to `GET /assistant/status`. Times are epoch milliseconds on the server's clock. */
export const statusSchema = z.object({
  available: z.boolean(),
  sellsPasses: z.boolean(),
  /** Null until the first answer. */
  freeUntil: z.number().nullable(),
  passUntil: z.number().nullable(),
  serverTime: z.number(),
});
export type AssistantStatus = z.output<typeof statusSchema>;

/** `POST /passes` */
export const passRequestSchema = z.object({transactionId: text(500)});
export const passSchema = passRequestSchema.extend({
  id: recordId,
  purchasedAt: instant,
  expiresAt: instant,
});
export type Pass = z.output<typeof passSchema>;

export type Access =
  | {kind: 'unavailable'}
  | {kind: 'unused'}
  | {kind: 'free'; leftMs: number}
  | {kind: 'pass'; until: number}
  | {kind: 'locked'; hadPass: boolean};

/** Reads no clock but the server's, so changing a phone's gains nothing. */
export function accessOf({
  available,
  freeUntil,
  passUntil,
  serverTime,
}: AssistantStatus): Access {
  if (!available) {
    return {kind: 'unavailable'};
  }
  if (passUntil !== null && passUntil > serverTime) {
    return {kind: 'pass', until: passUntil};
  }
  if (freeUntil === null) {
    return {kind: 'unused'};
  }
  return freeUntil > serverTime
    ? {kind: 'free', leftMs: freeUntil - serverTime}
    : {kind: 'locked', hadPass: passUntil !== null};
}

/** A new pass starts when the current one ends, or now if that is later. */
export function nextPassExpiry(passUntil: number | null, now: number): number {
  return Math.max(passUntil ?? now, now) + PASS_MS;
}
