import assert from 'node:assert';
import {groupBy} from '../../models/collections';
import type {Fields} from '../../models/sync/protocol';

/** Fields that are judged as one value. */
export type Unit = readonly string[];

interface Action {
  phone: string;
  isClockRight: boolean;
  /** What it wrote to each unit. */
  values: Array<{unit: Unit; value: string}>;
  /** Values that nothing else ever writes, so a copy that shows one has seen this action. */
  marks: Fields;
  seen: Set<Action>;
}

interface Report extends Pick<Action, 'phone' | 'isClockRight' | 'marks'> {
  units: Unit[];
  /** The phone's copy before the action, and what the action should make of it. */
  before: Fields;
  after: Fields;
}

const valueOf = (fields: Fields, unit: Unit) =>
  JSON.stringify(unit.map(field => fields[field] ?? null));

/**
 * Everything done to one record, and who had seen what. It never reads a stamp
 * and shares no code with the merge rule, so it can judge both.
 */
export function createHistory() {
  const actions: Action[] = [];

  return {
    add({units, before, after, ...action}: Report) {
      const visible = actions.filter(
        ({phone, marks}) =>
          phone === action.phone ||
          Object.entries(marks).some(([field, mark]) => before[field] === mark),
      );
      actions.push({
        ...action,
        values: units.map(unit => ({unit, value: valueOf(after, unit)})),
        seen: new Set(visible.flatMap(earlier => [earlier, ...earlier.seen])),
      });
    },

    /** Throws unless the record's final fields keep the promise of docs/sync.md. */
    judge(id: string, final: Fields) {
      const writes = actions.flatMap(action =>
        action.values.map(written => ({...written, action})),
      );
      const areClocksRight = actions.every(action => action.isClockRight);

      for (const [name, rivals] of groupBy(writes, ({unit}) =>
        unit.join('+'),
      )) {
        const value = valueOf(final, rivals[0].unit);
        const unbeaten = rivals
          .filter(
            ({action}) => !rivals.some(other => other.action.seen.has(action)),
          )
          .map(write => write.value);
        assert(
          unbeaten.includes(value),
          `Lost edit: ${name} of ${id} is ${value}, not one of ${unbeaten.join(' ')}`,
        );
        assert(
          !areClocksRight || value === rivals.at(-1).value,
          `Earlier edit won: ${name} of ${id} is ${value}, not ${rivals.at(-1).value}`,
        );
      }
    },
  };
}
