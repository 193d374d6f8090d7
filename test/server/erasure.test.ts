import {DAY_MS} from '../../models/calendar';
import {mergeRecords} from '../../models/sync/merge';
import {type Caller, outcomeOf} from '../support/api-client';
import {
  deleted,
  edited,
  plainJpeg,
  wireDive,
  wireDives,
  wirePhoto,
  wireRecord,
} from '../support/wire-records';
import {filesNamed, serverForFile} from './server-for-file';

const server = serverForFile();
const TOMBSTONE = {deletedAt: expect.any(String)};
let caller: Caller;

beforeEach(async () => {
  server.clock.advance(0);
  caller = await server.caller();
});

async function sweepAfter(ms: number) {
  server.clock.advance(ms);
  await Promise.all([server.sweep(), server.sweep(), server.sweep()]);
  caller = await server.caller(caller.email);
}

async function storedData() {
  const records = await caller.pullAll();
  return Object.fromEntries(records.map(({id, data}) => [id, data]));
}

async function addPhoto(owner) {
  const photo = wirePhoto(owner);
  await caller.sync([photo]);
  await caller.upload(photo.id, await plainJpeg());
  return photo;
}

test('erases records, children and files 30 days after it learnt of the deletion', async () => {
  const card = wireRecord('certification', {
    agency: 'SSI',
    level: 'Open Water',
  });
  const gear = wireRecord('gear', {category: 'regulator'});
  const service = wireRecord('service', {gearId: gear.id, date: '2025-01-05'});
  const dive = wireDive();
  const [cardPhoto, removedPhoto, keptPhoto] = [
    await addPhoto(card),
    await addPhoto(dive),
    await addPhoto(dive),
  ];
  await caller.sync([
    dive,
    service,
    ...[card, gear, removedPhoto].map(record => deleted(record, 1)),
  ]);
  const before = await storedData();

  await sweepAfter(30 * DAY_MS - 1);
  expect(await storedData()).toEqual(before);
  expect(await filesNamed(server, cardPhoto.id)).toHaveLength(1);

  await sweepAfter(1);
  expect(await storedData()).toEqual({
    [card.id]: TOMBSTONE,
    [cardPhoto.id]: TOMBSTONE,
    [gear.id]: TOMBSTONE,
    [service.id]: TOMBSTONE,
    [removedPhoto.id]: TOMBSTONE,
    [dive.id]: dive.data,
    [keptPhoto.id]: keptPhoto.data,
  });
  expect(await outcomeOf(caller.upload(cardPhoto.id, await plainJpeg()))).toBe(
    'not_found',
  );
  expect(await filesNamed(server, `${caller.accountId}/`)).toEqual([
    expect.stringContaining(keptPhoto.id),
  ]);
  expect((await server.dump()).photo_files).not.toContain(cardPhoto.id);
});

test('leaves a record that was revived in time', async () => {
  const dive = wireDive();
  const photo = await addPhoto(dive);
  await caller.sync([deleted(dive, 1)]);
  await sweepAfter(29 * DAY_MS);
  await caller.sync([edited(dive, {leadKg: 4}, 2)]);

  await sweepAfter(60 * DAY_MS);
  expect((await storedData())[dive.id]).toMatchObject(dive.data);
  expect(await outcomeOf(caller.download(photo.id))).toBe(200);
});

describe('after a dive was erased', () => {
  const dive = edited(
    wireDive({suitType: 'full', suitThicknessMm: 5}),
    {buddy: 'Mara'},
    5,
  );
  beforeEach(async () => {
    await caller.sync([deleted(dive, 20)]);
    await sweepAfter(30 * DAY_MS);
  });

  test('its tombstone takes nothing from a device that still has it', async () => {
    const [tombstone] = await caller.pullAll();
    expect(mergeRecords(dive, tombstone)).toEqual(deleted(dive, 20));
  });

  test('a later edit revives it whole', async () => {
    const revived = edited(dive, {leadKg: 4}, 30);
    await caller.sync([revived]);
    await sweepAfter(DAY_MS);
    expect(await caller.pullAll()).toEqual([revived]);
  });

  test('half a record cannot revive it', async () => {
    const {refused} = await caller.sync([
      edited({...dive, data: {}}, {leadKg: 4}, 30),
    ]);
    expect(refused).toMatchObject([{code: 'invalid_field', field: 'date'}]);
  });

  test('an earlier edit that arrives late is erased again', async () => {
    await caller.sync([edited(dive, {leadKg: 4}, 10)]);
    await sweepAfter(30 * DAY_MS);
    expect(await storedData()).toEqual({[dive.id]: TOMBSTONE});
  });

  test('a photo that arrives late is erased too', async () => {
    const photo = await addPhoto(dive);
    await sweepAfter(30 * DAY_MS);
    expect((await storedData())[photo.id]).toEqual(TOMBSTONE);
    expect(await filesNamed(server, photo.id)).toEqual([]);
  });

  test('a photo that arrives just before the reviving edit is kept', async () => {
    const photo = await addPhoto(dive);
    await sweepAfter(DAY_MS);
    await caller.sync([edited(dive, {leadKg: 4}, 30)]);
    expect(await outcomeOf(caller.download(photo.id))).toBe(200);
  });
});

test('erases several pages, each record once, however many sweep', async () => {
  const dives = wireDives(12);
  await caller.sync(dives.flatMap(dive => [deleted(dive, 1), wirePhoto(dive)]));
  server.limits.pageRecords = 4;
  await sweepAfter(30 * DAY_MS);

  expect(Object.values(await storedData())).toEqual(Array(24).fill(TOMBSTONE));
  expect((await caller.sync()).latest).toBe(48);
  expect(server.logs.join()).not.toContain('failed');
});
