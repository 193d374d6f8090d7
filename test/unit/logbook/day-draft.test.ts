import {randomUUID} from 'node:crypto';
import fc from 'fast-check';
import {carriedFrom} from '../../../models/dives/carry-over';
import {
  addDive,
  changeDive,
  divesOf,
  firstIncomplete,
  removeDive,
  startedDives,
} from '../../../models/dives/day-draft';
import {
  keepDayDraft,
  readDayDraft,
  saveDay,
} from '../../../services/logbook/day-service';
import {readDiveDetails} from '../../../services/logbook/dive-service';
import {logbookWith, sitesOf} from './logbook';

const at = (site, more = {}) => ({
  site,
  maxDepthM: 18,
  bottomTimeMin: 45,
  ...more,
});
const startWith = values => ({values: carriedFrom(values), origin: null});
const valuesOf = draft => divesOf(draft).map(dive => dive.values);

/** The form reports all of its values at each keystroke. */
function type(draft, index, typed) {
  const {id, values} = divesOf(draft)[index];
  return changeDive(draft, id, {values: {...values, ...typed}});
}

function dayOf(...dives) {
  return dives.reduce((draft, typed, index) => type(draft, index, typed), {
    date: '2026-12-11',
    start: startWith({location: 'Dahab', leadKg: 6}),
    entries: dives.map(() => ({id: randomUUID(), typed: {}, photos: []})),
  });
}

describe('a draft', () => {
  test('carries kit to the next dive, but not what happened on the last', () => {
    const draft = dayOf(
      at('Canyon', {leadKg: 0, comfort: 'cold', notes: 'Dark', tags: ['deep']}),
      {},
    );
    expect(valuesOf(draft)[1]).toEqual({
      ...carriedFrom({location: 'Dahab', leadKg: 0}),
      date: draft.date,
      tags: [],
    });
  });

  test('adds one empty dive on a double tap', () => {
    const afterFirstTap = addDive(dayOf(at('Canyon')), randomUUID());
    const draft = addDive(afterFirstTap, randomUUID());
    expect(valuesOf(draft).map(dive => dive.site)).toEqual([
      'Canyon',
      undefined,
    ]);
  });

  test('does not count a prefilled dive as started', () => {
    const draft = addDive(dayOf(), randomUUID(), {leadKg: 8});
    expect(startedDives(draft)).toEqual([]);
  });

  test('keeps prefilled values when other fields change', () => {
    const draft = addDive(dayOf(), randomUUID(), {leadKg: 8});
    expect(valuesOf(type(draft, 0, at('Canyon')))).toMatchObject([
      {site: 'Canyon', leadKg: 8},
    ]);
  });

  test('keeps the prefilled values of a replaced empty dive', () => {
    const draft = addDive(dayOf(), randomUUID(), {leadKg: 8});
    expect(valuesOf(addDive(draft, randomUUID()))).toMatchObject([{leadKg: 8}]);
  });

  test('passes a correction on, as far as a dive that has its own value', () => {
    let draft = dayOf(
      at('A'),
      at('B'),
      at('C', {leadKg: 5}),
      at('D'),
      at('E', {leadKg: null}),
    );
    for (const leadKg of [null, 5, 5.5]) {
      draft = type(draft, 0, {leadKg});
    }
    expect(valuesOf(draft).map(dive => dive.leadKg)).toEqual([
      5.5,
      5.5,
      5,
      5,
      null,
    ]);
  });

  test('on another date keeps what was typed and drops what was carried', () => {
    const draft = {
      ...dayOf(at('A', {buddy: 'Tom'}), at('B')),
      date: '2019-03-14',
      start: startWith({}),
    };
    const both = {
      date: '2019-03-14',
      buddy: 'Tom',
      location: null,
      leadKg: null,
    };
    expect(valuesOf(draft)).toMatchObject([at('A', both), at('B', both)]);
  });

  test('keeps the other dives as they are when one is removed', () => {
    const typed = fc.record(
      {
        leadKg: fc.constantFrom(null, 0, 6),
        buddy: fc.constantFrom(null, 'Tom'),
        site: fc.constant('A'),
      },
      {requiredKeys: []},
    );
    fc.assert(
      fc.property(fc.array(typed, {minLength: 2}), fc.nat(), (dives, pick) => {
        const draft = dayOf(...dives);
        const index = pick % dives.length;
        expect(valuesOf(removeDive(draft, draft.entries[index].id))).toEqual(
          valuesOf(draft).filter((_, other) => other !== index),
        );
      }),
    );
  });

  test('leaves out an empty dive, also after the one before it changes', () => {
    const draft = type(dayOf(at('A'), {site: null, tags: []}), 0, {leadKg: 7});
    expect(startedDives(draft)).toHaveLength(1);
  });

  test.each([
    ['nothing typed', [{}], 0],
    ['no site', [at('A'), at(null)], 1],
    ['only a change of kit', [at('A'), {leadKg: 4}], 1],
    ['half a number', [at('A', {maxDepthM: '1o'}), at(null)], 0],
    [
      'more gas at the end',
      [at('A', {startPressureBar: 50, endPressureBar: 200})],
      0,
    ],
  ])('with %s cannot be saved', (_, dives, index) => {
    const draft = dayOf(...dives);
    expect(firstIncomplete(draft).id).toBe(draft.entries[index].id);
  });
});

describe('saving a day', () => {
  const photos = Array.from({length: 4}, () => ({
    id: randomUUID(),
    width: 4,
    height: 3,
  }));
  const typed = dayOf(at(' Canyon '), {}, at('Bells'));
  const lastId = typed.entries[2].id;
  const draft = changeDive(typed, lastId, {photos});

  test('adds its dives and photos after the date’s others, and drops the draft', async () => {
    const {data} = await logbookWith([{site: 'Lighthouse', dayPosition: 7}]);
    await keepDayDraft(data, draft);
    await saveDay(data, await readDayDraft(data), 0);

    expect(await sitesOf(data)).toEqual(['Lighthouse', 'Canyon', 'Bells']);
    expect(await readDiveDetails(data, lastId)).toMatchObject({
      dive: {location: 'Dahab', leadKg: 6, suitType: null, gas: null},
      photoIds: photos.map(photo => photo.id),
    });
    expect(await readDayDraft(data)).toBeNull();
  });

  test('that fails at its last step adds nothing and keeps the draft', async () => {
    const {data} = await logbookWith([]);
    await keepDayDraft(data, draft);
    const fault =
      "CREATE TRIGGER fault BEFORE DELETE ON local_values BEGIN SELECT RAISE(FAIL, 'disk full'); END";
    await data.db.write(() => ({statements: [[fault]], topics: []}));

    await expect(saveDay(data, draft, 0)).rejects.toMatchObject({
      message: 'disk full',
    });
    expect(
      await data.db.query("SELECT id FROM records WHERE type <> 'profile'"),
    ).toEqual([]);
    expect(await sitesOf(data)).toEqual([]);
    expect(await readDayDraft(data)).toEqual(draft);
  });
});
