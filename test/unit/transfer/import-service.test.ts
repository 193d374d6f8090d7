import {inSlices} from '../../../models/import/job';
import {firstNumbered} from '../../../models/import/review';
import {PROFILE_ID} from '../../../models/profile';
import {
  runJob,
  saveAccepted,
  suggestPriorDives,
} from '../../../services/import-service';
import {newDive, openTestData} from '../../support/local-data';
import {importInto, logbookOf, reviewFor} from './importing';
import {fixture} from './reading';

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

test('a long job reports its progress and stops when cancelled', async () => {
  const controller = new AbortController();
  const shares = [];
  let visited = 0;
  const onProgress = share => shares.push(share) === 2 && controller.abort();
  const job = inSlices(Array(1000).fill(0), [0, 1], () => visited++);
  expect(
    await runJob(job, {signal: controller.signal, onProgress}, () => visited),
  ).toBeNull();
  expect({shares, visited}).toEqual({shares: [0.2, 0.4], visited: 400});
});
