import isEqual from 'fast-deep-equal';
import {pick} from '../collections';
import {DELETED_AT, fromFields, isDeleted, toFields} from './fields';
import {stampEdit} from './merge';
import type {Fields, SyncRecord} from './protocol';
import {
  definitionOf,
  type InputOf,
  type PatchOf,
  type RecordType,
} from './record-types';

/** Something that the diver did to one record. */
export type Edit =
  | {[Type in RecordType]: Write<Type>}[RecordType]
  | {type: RecordType; id: string; remove: true};

type Write<Type extends RecordType> =
  | {type: Type; id: string; create: InputOf<Type>}
  | {type: Type; id: string; update: PatchOf<Type>};

/**
 * What a form changed since it opened. Saving only this leaves alone whatever
 * another device changed in the meantime.
 */
export function changedFields<Values extends object>(
  before: Partial<Values>,
  after: Values,
): Partial<Values> {
  const fields = Object.keys(after) as Array<keyof Values>;
  return pick(
    after,
    fields.filter(
      field => !isEqual(before[field] ?? null, after[field] ?? null),
    ),
  );
}

function validFields(type: RecordType, data: unknown): Fields {
  return toFields(type, definitionOf(type).schema.parse(data));
}

function newRecord({type, id}: Edit, data: unknown, now: number): SyncRecord {
  const recorded = Object.entries(validFields(type, data)).filter(
    ([, value]) => value !== null,
  );
  return {type, id, data: Object.fromEntries(recorded), at: {'*': now}};
}

/** The record after an edit, or null if the edit changes nothing. Throws on invalid values. */
export function applyEdit(
  current: SyncRecord | undefined,
  edit: Edit,
  now: number,
): SyncRecord | null {
  if ('remove' in edit) {
    return current
      ? stampEdit(current, {[DELETED_AT]: new Date(now).toISOString()}, now)
      : null;
  }
  const values = 'create' in edit ? edit.create : edit.update;
  if (!current) {
    const record = newRecord(edit, values, now);
    return Object.keys(record.data).length > 0 ? record : null;
  }
  const patch = toFields(edit.type, values);
  const valid = validFields(
    edit.type,
    fromFields(edit.type, {...current.data, ...patch}),
  );
  const changes: Fields = {};
  for (const field of Object.keys(
    changedFields(current.data, pick(valid, Object.keys(patch))),
  )) {
    changes[field] = valid[field] ?? null;
  }
  const revives = 'create' in edit && isDeleted(current);
  return revives || Object.keys(changes).length > 0
    ? stampEdit(current, {...changes, [DELETED_AT]: null}, now)
    : null;
}
