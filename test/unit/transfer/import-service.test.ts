import {firstNumbered} from '../../../models/import/review';
import {CancellationError} from '../../../models/job';
import {PROFILE_ID} from '../../../models/profile';
import {makeExport} from '../../../services/export-service';
import {
  saveAccepted,
  suggestPriorDives,
} from '../../../services/import-service';
import {newDive, openTestData} from '../../support/local-data';
import {importInto, logbookOf, reviewFor} from './importing';
import {fixture, TODAY} from './reading';

const NEWEST_FIRST = `Dive,Date,Site,Depth,Duration
43,2024-05-02,Wall,20,40
42,2024-05-01,Cave,15,50
41,2024-05-01,Arch,18,45`;

let data;
beforeEach(async () => {
  data = await openTestData();
});

test('imported dives follow those of their day, in the order they were dived', async () => {
  await data.records.save([newDive({date: '2024-05-01'})]);
  await importInto(data, NEWEST_FIRST);
  expect(
    (await logbookOf(data)).map(dive => `${dive.site} ${dive.source}`),
  ).toEqual(['House Reef manual', 'Arch import', 'Cave import', 'Wall import']);
});

test.each([
  'subsurface-summary',
  'imperial-tabs',
  'untimed-repeats',
  'quoted-text',
])('%s imported twice pre-skips every row', async name => {
  await importInto(data, fixture(`import/${name}.csv`));
  const {rows} = await reviewFor(data, fixture(`import/${name}.csv`));
  expect(new Set(rows.map(row => row.decision))).toEqual(new Set(['skipped']));
});

test('a deleted dive is offered again', async () => {
  await importInto(data, NEWEST_FIRST);
  const [, cave] = await logbookOf(data);
  await data.records.save([{type: 'dive', id: cave.id, remove: true}]);
  const {rows} = await reviewFor(data, NEWEST_FIRST);
  expect(rows.map(row => row.decision)).toEqual([
    'skipped',
    'accepted',
    'skipped',
  ]);
});

test('a failure saves nothing', async () => {
  const review = await reviewFor(data, NEWEST_FIRST);
  await data.db.write(() => ({
    statements: [
      [
        "CREATE TRIGGER full_disk BEFORE INSERT ON outbox BEGIN SELECT RAISE(FAIL, 'disk full'); END",
      ],
    ],
    topics: [],
  }));
  await expect(saveAccepted(data, review)).rejects.toMatchObject({
    message: 'disk full',
  });
  expect(await logbookOf(data)).toEqual([]);
});

test.each([
  {prior: null, logged: 0, offer: 40},
  {prior: null, logged: 3, offer: 37},
  {prior: null, logged: 40, offer: null},
  {prior: 40, logged: 0, offer: null},
  {prior: 10, logged: 0, offer: null},
  {prior: 43, logged: 0, offer: 40},
])(
  'a file from dive 41, with $prior prior and $logged earlier dives, offers $offer',
  async ({prior, logged, offer}) => {
    await data.records.save([
      {type: 'profile', id: PROFILE_ID, update: {priorDiveCount: prior}},
    ]);
    await data.records.save(
      Array.from({length: logged}, () => newDive({date: '2020-01-01'})),
    );
    expect(
      await suggestPriorDives(
        data,
        firstNumbered(await importInto(data, NEWEST_FIRST)),
      ),
    ).toBe(offer);
  },
);

describe('a chunked save', () => {
  const DIVE_COUNT = 450;
  const SINGLE_DAY_CSV = [
    'Date,Depth,Duration',
    ...Array.from(
      {length: DIVE_COUNT},
      (_, index) => `2024-05-01,18,${index + 1}`,
    ),
  ].join('\n');

  test('reports increasing progress that ends at 1', async () => {
    const checkpoint = jest.fn();
    await saveAccepted(data, await reviewFor(data, SINGLE_DAY_CSV), checkpoint);
    const values = checkpoint.mock.calls.flat();
    expect(values.length).toBeGreaterThan(10);
    expect(values).toEqual([...values].sort((a, b) => a - b));
    expect(values.indexOf(1)).toBe(values.length - 1);
  });

  test('preserves the order of a day across chunks', async () => {
    await importInto(data, SINGLE_DAY_CSV);
    expect(
      await data.db.query(
        'SELECT COUNT(*) AS count FROM dives WHERE bottom_time_min = day_order + 1',
      ),
    ).toEqual([{count: DIVE_COUNT}]);
  });
});

describe('cancellation', () => {
  function cancelAtProgress(threshold) {
    return async progress => {
      if (progress >= threshold) {
        throw new CancellationError();
      }
    };
  }

  test.each([0, 0.5, 1])('at progress %d saves nothing', async progress => {
    const review = await reviewFor(data, NEWEST_FIRST);
    await expect(
      saveAccepted(data, review, cancelAtProgress(progress)),
    ).rejects.toThrow(CancellationError);
    expect(await data.db.query('SELECT id FROM records')).toEqual([]);
  });

  test('does not block a retry', async () => {
    const review = await reviewFor(data, NEWEST_FIRST);
    await expect(
      saveAccepted(data, review, cancelAtProgress(0.5)),
    ).rejects.toThrow(CancellationError);
    await saveAccepted(data, review);
    expect(await logbookOf(data)).toHaveLength(3);
  });

  test('aborts an export', async () => {
    await importInto(data, NEWEST_FIRST);
    await expect(makeExport(data, TODAY, cancelAtProgress(0))).rejects.toThrow(
      CancellationError,
    );
  });
});
