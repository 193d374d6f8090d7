import fc from 'fast-check';
import {PROFILE_ID} from '../../../models/profile';
import {applyEdit, changedFields} from '../../../models/sync/edits';
import {fromFields, isDeleted} from '../../../models/sync/fields';
import {creation, newDive} from '../../support/local-data';

const diveEdit = newDive({leadKg: 0.65, suitType: 'full', suitThicknessMm: 5});
const dive = applyEdit(undefined, diveEdit, 100);
const trip = applyEdit(
  undefined,
  creation('trip', {
    destination: 'Palau',
    startDate: '2027-05-10',
    endDate: '2027-05-20',
    packed: {mask: true},
  }),
  100,
);
const change = (record, action, now = 200) =>
  applyEdit(record, {type: record.type, id: record.id, ...action}, now);

test('a new record has one stamp, and no opinion on what was not recorded', () => {
  expect(dive.at).toEqual({'*': 100});
  expect(Object.values(dive.data)).not.toContain(null);
});

test.each([
  [{notes: 'Mantas', leadKg: 0.65}, ['notes']],
  [{leadKg: 0, waterTempC: 0}, ['leadKg', 'waterTempC']],
  [{leadKg: null}, ['leadKg']],
  [{suitThicknessMm: 7}, ['suitType', 'suitThicknessMm']],
])('%j stamps %j, and "not deleted"', (update, stamped) => {
  const {data, at} = change(dive, {update});
  expect(data).toEqual({...dive.data, ...update, deletedAt: null});
  expect(at).toEqual({
    '*': 100,
    deletedAt: 200,
    ...Object.fromEntries(stamped.map(field => [field, 200])),
  });
});

test.each([
  {},
  {site: ' House Reef '},
  {notes: null},
  {leadKg: undefined},
  {tags: []},
])('%j is no edit', update => {
  expect(change(dive, {update})).toBeNull();
});

test('any run of edits reads back as the last value given to each field', () => {
  const patch = fc.record(
    {
      notes: fc.constantFrom(null, 'a', 'b'),
      leadKg: fc.option(fc.integer({min: 0, max: 40})),
      suitType: fc.constantFrom(null, 'shorty', 'drysuit'),
      tags: fc.subarray(['night', 'wreck']),
    },
    {requiredKeys: []},
  );
  fc.assert(
    fc.property(fc.array(fc.tuple(patch, fc.nat())), edits => {
      const final = edits.reduce(
        (record, [update, now]) => change(record, {update}, now) ?? record,
        dive,
      );
      expect(fromFields('dive', final.data)).toEqual(
        Object.assign(
          fromFields('dive', dive.data),
          ...edits.map(([update]) => update),
        ),
      );
    }),
  );
});

test('each packing tick is a field of its own, and null drops it', () => {
  const ticked = change(trip, {update: {packed: {fins: true}}});
  expect(ticked.at).toEqual({'*': 100, 'packed.fins': 200, deletedAt: 200});
  const dropped = change(ticked, {update: {packed: {mask: null}}});
  expect(fromFields('trip', dropped.data).packed).toEqual({fins: true});
});

test('an edit is judged together with the fields that it leaves alone', () => {
  expect(() => change(trip, {update: {endDate: '2027-05-01'}})).toThrow(
    'endBeforeStart',
  );
  expect(() => change(dive, {update: {maxDepthM: 331}})).toThrow('maxDepthM');
});

test('the profile holds only what the diver chose', () => {
  const first = update =>
    applyEdit(undefined, {type: 'profile', id: PROFILE_ID, update}, 100);
  expect(first({language: 'pl', units: null}).data).toEqual({language: 'pl'});
  expect(first({units: null})).toBeNull();
});

test('a deleted record comes back with an edit, or with being created again', () => {
  const deleted = change(dive, {remove: true});
  expect(isDeleted(deleted)).toBe(true);
  expect(isDeleted(change(deleted, {update: {notes: 'Back'}}))).toBe(false);
  expect(isDeleted(applyEdit(deleted, diveEdit, 300))).toBe(false);
});

test('deleting what was never saved does nothing', () => {
  expect(
    applyEdit(undefined, {type: 'dive', id: dive.id, remove: true}, 100),
  ).toBeNull();
});

test('changedFields tells 0 from "not recorded", and compares lists by content', () => {
  expect(
    changedFields(
      {leadKg: null, tags: ['night'], site: 'Wall'},
      {leadKg: 0, tags: ['night'], site: null, notes: null},
    ),
  ).toEqual({leadKg: 0, site: null});
});
