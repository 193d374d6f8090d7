import {stringify as canonicalJson} from 'safe-stable-stringify';
import type {Fields, Stamps, SyncRecord} from './protocol';
import {fieldsStampedWith} from './record-types';

export function stampOf(at: Stamps, field: string): number {
  return at[field] ?? at['*'];
}

function newestStamp(
  {data, at}: SyncRecord,
  fields: readonly string[],
): number {
  return Math.max(
    ...fields.filter(field => field in data).map(field => stampOf(at, field)),
  );
}

function winnerOf(
  a: SyncRecord,
  b: SyncRecord,
  fields: readonly string[],
): SyncRecord {
  const [stampA, stampB] = [newestStamp(a, fields), newestStamp(b, fields)];
  if (stampA !== stampB) {
    return stampA > stampB ? a : b;
  }
  const valuesOf = ({data}: SyncRecord): string =>
    canonicalJson(fields.map(field => data[field] ?? null));
  return valuesOf(a) >= valuesOf(b) ? a : b;
}

/**
 * Merges two copies of a record field by field. The result is the same in any
 * order and after any number of repeats, which is why devices converge.
 */
export function mergeRecords(a: SyncRecord, b: SyncRecord): SyncRecord {
  const data: Fields = {};
  const at: Stamps = {'*': Math.min(a.at['*'], b.at['*'])};
  for (const field of Object.keys({...a.data, ...b.data})) {
    const group = fieldsStampedWith(a.type, field);
    const winner = winnerOf(a, b, group);
    const stamp = newestStamp(winner, group);
    data[field] = winner.data[field] ?? null;
    if (stamp !== at['*']) {
      at[field] = stamp;
    }
  }
  return {type: a.type, id: a.id, data, at};
}

/** Applies an edit. Its stamps beat the values it replaces, whatever the clock says. */
export function stampEdit(
  record: SyncRecord,
  changes: Fields,
  now: number,
): SyncRecord {
  const data = {...record.data, ...changes};
  const at = {...record.at};
  for (const changed of Object.keys(changes)) {
    const group = fieldsStampedWith(record.type, changed);
    const stamp = Math.max(
      now,
      ...group.map(field => stampOf(record.at, field) + 1),
    );
    for (const field of group) {
      data[field] ??= null;
      at[field] = stamp;
    }
  }
  return {...record, data, at};
}

/** Undoes a clock that runs ahead. Gives the same object if no stamp is above the ceiling. */
export function lowerStamps(record: SyncRecord, ceiling: number): SyncRecord {
  if (highestStamp([record]) <= ceiling) {
    return record;
  }
  const at = {...record.at};
  for (const [field, stamp] of Object.entries(at)) {
    at[field] = Math.min(stamp, ceiling);
  }
  return {...record, at};
}

export function highestStamp(records: readonly SyncRecord[]): number {
  return records.reduce(
    (highest, {at}) => Math.max(highest, ...Object.values(at)),
    0,
  );
}
