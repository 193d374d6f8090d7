import type {Response} from 'express';
import type {Inbox} from '../../dev/inbox';
import type {Pass} from '../../models/assistant/access';
import type {StoredRecord} from '../../server/sync/push-plan';

export interface FakeAccount {
  id: string;
  email: string;
  version: number;
  anchors: string[];
  /** In version order. */
  records: Map<string, StoredRecord>;
  photos: Map<string, {format: string; content: Buffer}>;
  freeUntil: number | null;
  /** By transaction id, oldest first. */
  passes: Map<string, Pass>;
}

export interface FakeSignIn {
  account: FakeAccount;
  accessTokens: string[];
  /** Oldest first. */
  refreshTokens: string[];
}

interface FakeModes {
  /** Holds every request back this long. */
  delayMs: number;
  /** Drops every connection without an answer. */
  offline: boolean;
  /** Answers 401 to every access token and refresh token. */
  unauthorized: boolean;
}

export interface FakeState {
  modes: FakeModes;
  inbox: Inbox;
  now: () => number;
  accounts: Map<string, FakeAccount>;
  signIns: FakeSignIn[];
}

export function fakeAccountOf(response: Response): FakeAccount {
  return response.locals.account;
}
