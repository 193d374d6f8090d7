import fc from 'fast-check';
import {
  highestStamp,
  lowerStamps,
  mergeRecords,
  stampEdit,
  stampOf,
} from '../../../models/sync/merge';
import type {SyncRecord} from '../../../models/sync/protocol';

// Few fields, values and stamps, so that ties and overlaps are common.
const stamp = fc.integer({min: 1, max: 6});
const fields = fc.dictionary(
  fc.constantFrom(
    'notes',
    'suitType',
    'suitThicknessMm',
    'deletedAt',
    'fromNewerApp',
  ),
  fc.constantFrom(null, 0, 5, 'a', 'b', ['a']),
  {noNullPrototype: true},
);
const dive = (data, at): SyncRecord => ({type: 'dive', id: 'id', data, at});
const record = fc
  .tuple(fields, stamp, fc.array(fc.tuple(fields, stamp), {maxLength: 3}))
  .map(([data, created, edits]) =>
    edits.reduce(
      (copy, [changes, now]) => stampEdit(copy, changes, now),
      dive(data, {'*': created}),
    ),
  );

function holds(arbitraries, check) {
  fc.assert(
    fc.property(fc.tuple(...arbitraries), values => check(...values)),
    {numRuns: 1000},
  );
}

describe('mergeRecords', () => {
  test('gives the same record in either order', () => {
    holds([record, record], (a, b) =>
      expect(mergeRecords(a, b)).toEqual(mergeRecords(b, a)),
    );
  });

  test('gives the same record in any grouping', () => {
    holds([record, record, record], (a, b, c) =>
      expect(mergeRecords(mergeRecords(a, b), c)).toEqual(
        mergeRecords(a, mergeRecords(b, c)),
      ),
    );
  });

  test('changes nothing on a repeat', () => {
    holds([record, record], (a, b) => {
      const merged = mergeRecords(a, b);
      expect(mergeRecords(merged, b)).toEqual(merged);
    });
  });

  test('takes suit type and thickness from the same copy', () => {
    const suitOf = ({data}) => [
      data.suitType ?? null,
      data.suitThicknessMm ?? null,
    ];
    holds([record, record], (a, b) =>
      expect([suitOf(a), suitOf(b)]).toContainEqual(suitOf(mergeRecords(a, b))),
    );
  });

  test.each([
    ['the higher stamp wins', {notes: 'a'}, 3, 'a'],
    ['the lower stamp loses', {notes: 'z'}, 1, 'm'],
    ['a tie goes to the larger value', {notes: 'z'}, 2, 'z'],
    ['null clears', {notes: null}, 3, null],
    ['an absent field is no opinion', {}, 3, 'm'],
  ])('%s', (_, data, created, notes) => {
    const merged = mergeRecords(
      dive({notes: 'm'}, {'*': 2}),
      dive(data, {'*': created}),
    );
    expect(merged.data).toEqual({notes});
  });
});

test('an edit beats the copy that it was made on, whatever the clock says', () => {
  holds([record, fields, fc.integer()], (before, changes, now) =>
    expect(
      mergeRecords(before, stampEdit(before, changes, now)).data,
    ).toMatchObject(changes),
  );
});

test('lowering caps each stamp, and touches nothing else', () => {
  holds([record, stamp], (before, ceiling) => {
    const after = lowerStamps(before, ceiling);
    expect(after.data).toEqual(before.data);
    expect(after === before).toBe(highestStamp([before]) <= ceiling);
    for (const field of Object.keys(before.data)) {
      expect(stampOf(after.at, field)).toBe(
        Math.min(ceiling, stampOf(before.at, field)),
      );
    }
  });
});
