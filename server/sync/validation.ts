import {z} from 'zod';
import {instant, recordId} from '../../models/fields';
import {PROFILE_ID} from '../../models/profile';
import {DELETED_AT, fromFields, isDeleted} from '../../models/sync/fields';
import type {
  Fields,
  Json,
  Refusal,
  RefusalCode,
  Stamps,
  SyncRecord,
} from '../../models/sync/protocol';
import {
  definitionOf,
  isRecordType,
  type RecordType,
} from '../../models/sync/record-types';
import {isStorable} from '../../models/text';
import type {Limits} from '../limits';

export interface Change extends SyncRecord {
  type: RecordType;
}

/** Dropped from every change: the server's own, the device's own, and JavaScript's. */
const RESERVED_FIELDS = new Set([
  ...['*', 'id', 'userId', 'accountId', 'email', 'updatedAt', 'remoteUrl'],
  ...['assistantFirstUseAt', 'passes'],
  ...['syncState', 'localUri', 'uploadState'],
  ...Object.getOwnPropertyNames(Object.prototype),
]);

export function refusal(
  id: string,
  code: RefusalCode,
  field: string | null = null,
): Refusal {
  return {id, code, field};
}

export function isRefusal(outcome: object): outcome is Refusal {
  return 'code' in outcome;
}

function isObject(value: Json | undefined): value is Fields {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function isStamp(value: Json | undefined): value is number {
  return Number.isSafeInteger(value);
}

function isStorableJson(value: Json, depthLeft: number): boolean {
  if (typeof value === 'string') {
    return isStorable(value);
  }
  if (typeof value !== 'object' || value === null) {
    // JSON.parse reads 1e999 as Infinity, which would be written as null.
    return typeof value !== 'number' || Number.isFinite(value);
  }
  return (
    depthLeft > 0 &&
    Object.entries(value).every(
      ([key, entry]) => isStorable(key) && isStorableJson(entry, depthLeft - 1),
    )
  );
}

/** Checks all that can be judged without the stored copy, and drops reserved fields. */
export function readChange(
  input: Json,
  limits: Limits,
  now: number,
): Change | Refusal {
  const {type, id, data, at}: Partial<Fields> = isObject(input) ? input : {};
  if (typeof id !== 'string') {
    return refusal('', 'invalid_record');
  }
  if (typeof type !== 'string' || !isRecordType(type)) {
    return refusal(id, 'unknown_type');
  }
  const fitsId =
    recordId.safeParse(id).success &&
    (type === 'profile') === (id === PROFILE_ID);
  if (!fitsId || !isObject(data) || !isObject(at) || !isStamp(at['*'])) {
    return refusal(id, 'invalid_record');
  }

  const fields: Fields = {};
  for (const field in data) {
    const value = data[field] ?? null;
    if (RESERVED_FIELDS.has(field)) {
      continue;
    }
    if (!isStorable(field) || !isStorableJson(value, limits.recordDepth)) {
      return refusal(id, 'invalid_field', field);
    }
    fields[field] = value;
  }

  const stamps: Stamps = {'*': at['*']};
  for (const [field, stamp] of Object.entries(at)) {
    if (!isStamp(stamp)) {
      return refusal(id, 'invalid_record');
    }
    if (stamp > now + limits.stampLeadMs) {
      return refusal(id, 'stamp_in_future');
    }
    if (Object.hasOwn(fields, field)) {
      stamps[field] = stamp;
    }
  }
  return {type, id, data: fields, at: stamps};
}

const compiledSchemas = new Map<RecordType, z.ZodType>();

function compiledSchemaOf(type: RecordType): z.ZodType {
  const schema =
    compiledSchemas.get(type) ?? z.compile(definitionOf(type).schema);
  compiledSchemas.set(type, schema);
  return schema;
}

/** The first field that breaks its schema. A tombstone may lack even required ones. */
export function invalidFieldOf(type: RecordType, data: Fields): string | null {
  if (
    (data[DELETED_AT] ?? null) !== null &&
    !instant.safeParse(data[DELETED_AT]).success
  ) {
    return DELETED_AT;
  }
  const {error} = compiledSchemaOf(type).safeParse(fromFields(type, data));
  const issue = error?.issues.find(
    ({path}) =>
      !isDeleted({data}) || path.length > 1 || String(path[0]) in data,
  );
  return issue ? String(issue.path[0]) : null;
}
