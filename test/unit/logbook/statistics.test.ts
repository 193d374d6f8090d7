import fc from 'fast-check';
import {histogram} from '../../../models/dives/histogram';
import {readLogbookFigures} from '../../../services/logbook/statistics-service';
import {logbookWith} from './logbook';

const figuresOf = async (dives, profile) =>
  readLogbookFigures((await logbookWith(dives, profile)).data);
const total = tallies => tallies.reduce((sum, {count}) => sum + count, 0);

test('totals, records and tallies come from the dives that have the value', async () => {
  const figures = await figuresOf([
    {
      date: '2024-02-01',
      site: 'Ice',
      maxDepthM: 9,
      bottomTimeMin: 20,
      waterTempC: 0,
    },
    {
      date: '2026-05-01',
      site: 'Wall',
      maxDepthM: 31,
      bottomTimeMin: 40,
      waterTempC: 29,
    },
    {date: '2026-05-02', site: 'wall', maxDepthM: 9, bottomTimeMin: 75},
  ]);
  expect(figures).toMatchObject({
    logged: {
      diveCount: 3,
      bottomTimeMin: 135,
      deepestM: 31,
      lastDiveOn: '2026-05-02',
    },
    siteCount: 2,
    records: [
      {kind: 'deepest', value: 31, date: '2026-05-01'},
      {kind: 'longest', value: 75, date: '2026-05-02'},
      {kind: 'coldest', value: 0, site: 'Ice'},
      {kind: 'warmest', value: 29, site: 'Wall'},
    ],
    years: [
      {value: 2026, count: 2},
      {value: 2024, count: 1},
    ],
    depthsM: [
      {value: 9, count: 2},
      {value: 31, count: 1},
    ],
    temperaturesC: [
      {value: 0, count: 1},
      {value: 29, count: 1},
    ],
  });
});

test.each([
  [[], []],
  [[{}], ['deepest', 'longest']],
])('the dives %j hold the records %j', async (dives, kinds) => {
  expect((await figuresOf(dives)).records.map(({kind}) => kind)).toEqual(kinds);
});

test.each([
  [[], {diveCount: 40, deepestM: 30, lastDiveOn: '2020-08-01'}],
  [[{}], {diveCount: 41, deepestM: 30, lastDiveOn: '2026-12-11'}],
  [
    [{date: '2019-01-01', maxDepthM: 35}],
    {diveCount: 41, deepestM: 35, lastDiveOn: '2020-08-01'},
  ],
])('40 dives before a logbook of %j make %j', async (dives, career) => {
  const prior = {
    priorDiveCount: 40,
    priorDeepestM: 30,
    priorLastDiveOn: '2020-08-01',
  };
  expect(await figuresOf(dives, prior)).toMatchObject({career});
});

test('a histogram counts each value once, in bands without gaps', () => {
  const tally = fc.record({
    value: fc.integer({min: -20, max: 400}).map(tenths => tenths / 10),
    count: fc.integer({min: 1, max: 9}),
  });
  fc.assert(
    fc.property(
      fc.array(tally),
      fc.constantFrom(1, 3, 5, 20),
      (tallies, width) => {
        const bands = histogram(tallies, width);
        expect(total(bands)).toBe(total(tallies));
        bands.forEach(({value: low, count}, index) => {
          expect(low).toBe(bands[0].value + index * width);
          expect(count).toBe(
            total(
              tallies.filter(({value}) => low <= value && value < low + width),
            ),
          );
        });
      },
    ),
  );
});
