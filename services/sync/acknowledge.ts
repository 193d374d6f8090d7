import type {Refusal} from '../../models/sync/protocol';
import {whereIn} from '../database/sql';
import type {Statement} from '../ports';
import type {Outgoing} from './outgoing';

const TOO_LARGE: Omit<Refusal, 'id'> = {code: 'record_too_large', field: null};

/** Goes by revision, so a record that was edited while it travelled stays pending. */
export function acknowledge(
  {entries, changes}: Outgoing,
  refused: readonly Refusal[],
): Statement[] {
  const sentIds = new Set(changes.map(record => record.id));
  const refusals = new Map(refused.map(refusal => [refusal.id, refusal]));
  const accepted: number[] = [];
  const marks: Statement[] = [];
  for (const {id, revision} of entries) {
    const refusal = sentIds.has(id) ? refusals.get(id) : TOO_LARGE;
    if (refusal) {
      marks.push([
        'UPDATE outbox SET refusal_code = ?, refusal_field = ? WHERE revision = ?',
        [refusal.code, refusal.field, revision],
      ]);
    } else {
      accepted.push(revision);
    }
  }
  return [...marks, ...whereIn('DELETE FROM outbox WHERE revision', accepted)];
}
