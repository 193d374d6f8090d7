import {ASK_LIMITS} from '../models/assistant/ask';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../models/calendar';
import {SYNC_LIMITS} from '../models/sync/protocol';

export const KIB = 1024;
export const MIB = 1024 * KIB;

interface Rate {
  count: number;
  perMs: number;
}

export const DEFAULT_LIMITS = {
  codeLifeMs: 10 * MINUTE_MS,
  triesPerCode: 5,
  codesPerAddress: {count: 5, perMs: HOUR_MS},
  codesPerIp: {count: 60, perMs: HOUR_MS},
  failuresPerAddress: {count: 20, perMs: DAY_MS},
  accessLifeMs: 15 * MINUTE_MS,
  refreshIdleMs: 180 * DAY_MS,

  ...SYNC_LIMITS,
  recordDepth: 16,
  accountRecords: 200_000,
  stampLeadMs: 5 * MINUTE_MS,
  eraseAfterMs: 30 * DAY_MS,

  photoBytes: 10 * MIB,
  photoPixels: 25_000_000,
  accountPhotoBytes: 2048 * MIB,

  questionsPerAccount: {count: 10, perMs: MINUTE_MS},
  answerMs: ASK_LIMITS.answerMs,
};
export type Limits = typeof DEFAULT_LIMITS;

export type RateName = {
  [Name in keyof Limits]: Limits[Name] extends Rate ? Name : never;
}[keyof Limits];
