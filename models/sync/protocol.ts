export const PROTOCOL_VERSION = 1;

export const SYNC_LIMITS = {
  pageRecords: 500,
  pageBytes: 1024 * 1024,
  recordBytes: 64 * 1024,
};

export type Json =
  null | boolean | number | string | Json[] | {[key: string]: Json};

/** An absent field is no opinion, and null clears. */
export type Fields = Record<string, Json>;

/** Epoch milliseconds: `*` is the creation, and each field edited since has its own. */
export type Stamps = {'*': number} & Record<string, number>;

export interface SyncRecord {
  type: string;
  id: string;
  data: Fields;
  at: Stamps;
}

export type RefusalCode =
  | 'invalid_record'
  | 'invalid_field'
  | 'unknown_type'
  | 'duplicate_id'
  | 'record_too_large'
  | 'stamp_in_future'
  | 'account_full';

export interface Refusal {
  id: string;
  code: RefusalCode;
  field: string | null;
}

export interface SyncRequest {
  protocol: typeof PROTOCOL_VERSION;
  cursor: number;
  anchor: string | null;
  /** The anchor of the device's last photo upload, if no sync has confirmed it. */
  uploadAnchor?: string | null;
  changes: SyncRecord[];
}

export interface SyncPage {
  records: SyncRecord[];
  refused: Refusal[];
  cursor: number;
  more: boolean;
  /** The account's newest version, so that a download can show how far it is. */
  latest: number;
  anchor: string | null;
  serverTime: number;
}

/** The server does not know the device's anchor: its database was restored. */
export interface SyncReset {
  reset: true;
  serverTime: number;
}

export type SyncResponse = SyncPage | SyncReset;
