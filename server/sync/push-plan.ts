import {isDeepStrictEqual} from 'node:util';
import {mergeRecords} from '../../models/sync/merge';
import type {Json, Refusal, SyncRecord} from '../../models/sync/protocol';
import type {Limits} from '../limits';
import {
  type Change,
  invalidFieldOf,
  isRefusal,
  readChange,
  refusal,
} from './validation';

export interface StoredRecord {
  version: number;
  record: SyncRecord;
}

export interface EncodedRecord {
  record: SyncRecord;
  json: string;
  bytes: number;
}

interface PushPlan {
  /** To store exactly as the device sent them, so it need not get them back. */
  asSent: EncodedRecord[];
  /** To store, and to send back, as the device's copy differs. */
  corrected: EncodedRecord[];
  refused: Refusal[];
  addedCount: number;
}

interface AccountState {
  stored: ReadonlyMap<string, StoredRecord>;
  recordCount: number;
  /** How far the pushing device has read. */
  cursor: number;
}

export function encodeRecord(record: SyncRecord): EncodedRecord {
  const json = JSON.stringify(record);
  return {record, json, bytes: Buffer.byteLength(json)};
}

/** Sorts a request's changes before any SQL, so that a bad one fails alone. */
export function readChanges(
  inputs: readonly Json[],
  limits: Limits,
  now: number,
): {changes: Change[]; refused: Refusal[]} {
  const changes = new Map<string, Change>();
  const refused: Refusal[] = [];
  for (const input of inputs) {
    const change = readChange(input, limits, now);
    if (isRefusal(change)) {
      refused.push(change);
    } else if (changes.has(change.id)) {
      refused.push(refusal(change.id, 'duplicate_id'));
    } else {
      changes.set(change.id, change);
    }
  }
  return {changes: [...changes.values()], refused};
}

function mergeChange(
  change: Change,
  current: SyncRecord | undefined,
  limits: Limits,
): EncodedRecord | Refusal {
  if (current && current.type !== change.type) {
    return refusal(change.id, 'duplicate_id');
  }
  const merged = encodeRecord(current ? mergeRecords(current, change) : change);
  if (merged.bytes > limits.recordBytes) {
    return refusal(change.id, 'record_too_large');
  }
  const field = invalidFieldOf(change.type, merged.record.data);
  return field === null ? merged : refusal(change.id, 'invalid_field', field);
}

/** Decides what a push writes. Repeating a push writes nothing. */
export function planPush(
  changes: readonly Change[],
  {stored, recordCount, cursor}: AccountState,
  limits: Limits,
): PushPlan {
  const plan: PushPlan = {
    asSent: [],
    corrected: [],
    refused: [],
    addedCount: 0,
  };
  for (const change of changes) {
    const current = stored.get(change.id);
    const merged = mergeChange(change, current?.record, limits);
    if (isRefusal(merged)) {
      plan.refused.push(merged);
    } else if (current) {
      const isAsSent = isDeepStrictEqual(merged.record, change);
      const isChanged = !isDeepStrictEqual(merged.record, current.record);
      // A device that lost to a version behind its cursor needs that version anew.
      if (isChanged || (!isAsSent && current.version <= cursor)) {
        (isAsSent ? plan.asSent : plan.corrected).push(merged);
      }
    } else if (recordCount + plan.addedCount < limits.accountRecords) {
      plan.asSent.push(merged);
      plan.addedCount += 1;
    } else {
      plan.refused.push(refusal(change.id, 'account_full'));
    }
  }
  return plan;
}
