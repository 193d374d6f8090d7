import {openNodeSqlite} from '../../../dev/node-sqlite';
import {openLocalData} from '../../../services/database/local-data';
import {readLocalValue} from '../../../services/database/local-values';
import {readQueueStatus} from '../../../services/sync/queue-status';
import {creation, newDive, openTestData} from '../../support/local-data';

const pendingCount = async data => (await readQueueStatus(data)).pendingCount;

async function topicsOf({db}, action) {
  const topics = [];
  const unsubscribe = db.subscribe(changed => topics.push(...changed));
  await action();
  unsubscribe();
  return topics.sort();
}

test('a saved record reads back with its defaults, and is pending', async () => {
  const data = await openTestData();
  const dive = newDive({leadKg: 0, notes: "'); DROP TABLE records; --"});
  await data.records.save([dive]);
  expect(await data.records.find('dive', dive.id)).toMatchObject({
    ...dive.create,
    buddy: null,
    tags: [],
  });
  expect(await data.records.find('gear', dive.id)).toBeNull();
  expect((await readQueueStatus(data)).pending).toEqual({dive: 1});
});

describe('a save that fails keeps nothing, and the next one works', () => {
  test.each([
    ['one invalid edit', [newDive({maxDepthM: 400})], 'maxDepthM'],
    [
      'a full disk',
      Array.from({length: 50}, () => newDive({notes: 'x'.repeat(9000)})),
      'full',
    ],
  ])('after %s', async (_, others, message) => {
    const driver = openNodeSqlite();
    const data = await openLocalData(driver, Date.now);
    await data.records.save([], {draft: 'typed'});
    driver.connection.pragma('max_page_count = 40');

    const dive = newDive();
    const topics = await topicsOf(data, () =>
      expect(
        data.records.save([dive, ...others], {draft: null}),
      ).rejects.toMatchObject({
        message: expect.stringContaining(message),
      }),
    );
    expect(topics).toEqual([]);
    expect(await data.records.find('dive', dive.id)).toBeNull();
    expect(await readLocalValue(data.db, 'draft')).toBe('typed');

    await data.records.save([dive]);
    expect(await pendingCount(data)).toBe(1);
  });
});

test('children vanish and return with their parent, and their screens are told', async () => {
  const data = await openTestData();
  const {records} = data;
  const gear = creation('gear', {category: 'regulator'});
  const [kept, removed] = ['2026-01-01', '2026-06-01'].map(date =>
    creation('service', {gearId: gear.id, date}),
  );
  const serviceIds = async () =>
    (await records.childrenOf('service', [gear.id])).map(({id}) => id);

  await records.save([
    kept,
    removed,
    {type: 'service', id: removed.id, remove: true},
  ]);
  expect(await serviceIds()).toEqual([]);
  await records.save([gear]);
  expect(await serviceIds()).toEqual([kept.id]);

  const topics = await topicsOf(data, () =>
    records.save([{type: 'gear', id: gear.id, remove: true}]),
  );
  expect(topics).toEqual(['edit', 'gear', 'outbox', 'service']);
  expect(await records.all('service')).toEqual([]);
  expect(await records.find('service', kept.id)).toBeNull();

  await records.save([{type: 'gear', id: gear.id, update: {make: 'Apeks'}}]);
  expect(await serviceIds()).toEqual([kept.id]);
});

test('saves that overlap lose nothing of each other', async () => {
  const {records} = await openTestData();
  const dive = newDive();
  await Promise.all([
    records.save([dive]),
    records.save([{type: 'dive', id: dive.id, update: {notes: 'Mantas'}}]),
    records.save([{type: 'dive', id: dive.id, update: {leadKg: 4}}]),
  ]);
  expect(await records.find('dive', dive.id)).toMatchObject({
    notes: 'Mantas',
    leadKg: 4,
  });
});

test('one save takes more records than a statement has parameters', async () => {
  const data = await openTestData();
  await data.records.save(Array.from({length: 1200}, () => newDive()));
  expect(await pendingCount(data)).toBe(1200);
});

test('a draft, or reading the profile, leaves nothing to sync', async () => {
  const data = await openTestData();
  expect(await data.records.profile()).toMatchObject({
    units: null,
    language: null,
  });
  expect(
    await topicsOf(data, () => data.records.save([], {draft: 'typed'})),
  ).toEqual(['localValue']);
  expect(await pendingCount(data)).toBe(0);
});

test('a database opens again as it was, but not one from a newer release', async () => {
  const driver = openNodeSqlite();
  await (await openLocalData(driver, Date.now)).records.save([newDive()]);
  expect(await pendingCount(await openLocalData(driver, Date.now))).toBe(1);
  await driver.batch([['INSERT INTO migrations (version) VALUES (99)']]);
  await expect(openLocalData(driver, Date.now)).rejects.toThrow(
    'newer Leadline',
  );
});
