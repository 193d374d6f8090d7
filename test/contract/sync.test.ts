import {randomUUID} from 'node:crypto';
import {PROFILE_ID} from '../../models/profile';
import type {Caller} from '../support/api-client';
import {
  CREATED,
  deleted,
  edited,
  wireDive,
  wireDives,
  wireRecord,
} from '../support/wire-records';
import {describeEachApi} from './each-api';

const profile = data => ({...wireRecord('profile', data), id: PROFILE_ID});
const trip = data =>
  wireRecord('trip', {
    destination: 'Palau',
    startDate: '2027-03-01',
    endDate: '2027-03-09',
    ...data,
  });

describeEachApi(api => {
  let phone: Caller;
  let tablet: Caller;
  beforeEach(async () => {
    phone = await api.caller();
    tablet = await api.caller(phone.email);
  });

  test('has nothing for a new account', async () => {
    expect(await phone.sync()).toEqual({
      records: [],
      refused: [],
      cursor: 0,
      more: false,
      latest: 0,
      anchor: null,
      serverTime: expect.any(Number),
    });
  });

  test('hands a record to another device unchanged, once', async () => {
    const dive = wireDive({
      notes: `Łódź 🐠 "quoted" \\ '); DROP TABLE records; --`,
      waterTempC: 0,
      leadKg: 0.6499999999999999,
    });
    await phone.sync([dive]);

    expect(await tablet.sync()).toMatchObject({
      records: [dive],
      cursor: 1,
      latest: 1,
    });
    expect((await tablet.sync()).records).toEqual([]);
  });

  test('changes nothing on a retry', async () => {
    const dive = wireDive();
    await phone.sync([edited(dive, {buddy: 'Mara'}, 1)]);
    const change = edited(dive, {leadKg: 6}, 2);
    const {latest, anchor, records} = await tablet.sync([change]);

    expect(
      await tablet.sync([change], {cursor: 0, anchor: null}),
    ).toMatchObject({latest, anchor, records});
  });

  test('keeps edits of different fields, and returns the merged record', async () => {
    const dive = wireDive();
    await phone.sync([edited(dive, {notes: 'Mantas'}, 20)]);
    const {records} = await tablet.sync([edited(dive, {leadKg: 6}, 10)]);

    expect(records).toMatchObject([
      {
        data: {notes: 'Mantas', leadKg: 6},
        at: {notes: CREATED + 20, leadKg: CREATED + 10},
      },
    ]);
    expect((await phone.sync()).records).toEqual(records);
  });

  test('returns the winner to a device that lost, though its cursor is past it', async () => {
    const dive = wireDive();
    const winner = edited(dive, {site: 'Later'}, 20);
    await phone.sync([winner]);

    expect(
      (await phone.sync([edited(dive, {site: 'Earlier'}, 10)])).records,
    ).toEqual([winner]);
  });

  test('reads an absent field as no opinion, and null as cleared', async () => {
    const dive = wireDive({buddy: 'Mara'});
    await phone.sync([dive]);
    const {records, refused} = await phone.sync([
      edited({...dive, data: {}}, {buddy: null}, 1),
    ]);

    expect(refused).toEqual([]);
    expect(records[0].data).toMatchObject({...dive.data, buddy: null});
  });

  test('lets the later of a deletion and an edit win', async () => {
    const dive = wireDive();
    await phone.sync([deleted(dive, 20)]);
    await tablet.sync([edited(dive, {leadKg: 5}, 10)]);
    expect((await phone.pullAll())[0].data.deletedAt).toEqual(
      expect.any(String),
    );

    await tablet.sync([edited(dive, {leadKg: 6}, 30)]);
    expect((await phone.pullAll())[0].data).toMatchObject({
      deletedAt: null,
      leadKg: 6,
    });
  });

  test('merges packing ticks one by one', async () => {
    const palau = trip({});
    await phone.sync([edited(palau, {'packed.mask': true}, 1)]);
    const {records} = await tablet.sync([
      edited(palau, {'packed.fins': true}, 2),
    ]);

    expect(records[0].data).toMatchObject({
      'packed.mask': true,
      'packed.fins': true,
    });
  });

  test('keeps fields that it does not know', async () => {
    const dive = edited(
      wireDive(),
      {sightings: [{name: 'Manta', count: 2}]},
      1,
    );
    await phone.sync([dive]);
    expect(await tablet.pullAll()).toEqual([dive]);
  });

  test.each([
    'email',
    'assistantFirstUseAt',
    'userId',
    'syncState',
    'localUri',
    'uploadState',
    '__proto__',
    'constructor',
    'valueOf',
    '*',
  ])('drops the reserved field %s', async field => {
    const clean = profile({displayName: 'Mara'});
    const dirty = {
      ...clean,
      data: {...clean.data, [field]: {a: 1}},
      at: {...clean.at, [field]: CREATED},
    };
    await phone.sync([dirty]);
    await phone.sync([dirty]);

    expect(JSON.stringify(await tablet.pullAll())).toBe(
      JSON.stringify([clean]),
    );
  });

  test.each([
    [
      'a depth out of range',
      wireDive({maxDepthM: 331}),
      'invalid_field',
      'maxDepthM',
    ],
    [
      'a cleared required field',
      wireDive({date: null}),
      'invalid_field',
      'date',
    ],
    [
      'a missing required field',
      wireRecord('gear', {}),
      'invalid_field',
      'category',
    ],
    [
      'a day that does not exist',
      wireDive({date: '2025-02-30'}),
      'invalid_field',
      'date',
    ],
    ['a NUL', wireDive({notes: 'a\0b'}), 'invalid_field', 'notes'],
    [
      'half an emoji',
      wireDive({extra: [{a: '\ud83d'}]}),
      'invalid_field',
      'extra',
    ],
    ['a NUL in a name', wireDive({extra: {'\0': 1}}), 'invalid_field', 'extra'],
    [
      'a bad deletion time',
      wireDive({deletedAt: true}),
      'invalid_field',
      'deletedAt',
    ],
    [
      'a bad field in a deleted record',
      deleted(wireRecord('service', {gearId: 'x'}), 1),
      'invalid_field',
      'gearId',
    ],
    [
      'an end before its start',
      trip({endDate: '2027-02-01'}),
      'invalid_field',
      'endDate',
    ],
    [
      'a bad packing tick',
      trip({'packed.mask': 'yes'}),
      'invalid_field',
      'packed',
    ],
    ['a pass', wireRecord('pass', {}), 'unknown_type', null],
    [
      'a built-in name as type',
      wireRecord('constructor', {}),
      'unknown_type',
      null,
    ],
    [
      'an id that is no UUID',
      {...wireDive(), id: '../x'},
      'invalid_record',
      null,
    ],
    ['a second profile', wireRecord('profile', {}), 'invalid_record', null],
    [
      "a dive with the profile's id",
      {...wireDive(), id: PROFILE_ID},
      'invalid_record',
      null,
    ],
    ['a list as data', {...wireDive(), data: []}, 'invalid_record', null],
    ['no creation stamp', {...wireDive(), at: {}}, 'invalid_record', null],
    [
      'a stamp in words',
      {...wireDive(), at: {'*': 1, site: 'now'}},
      'invalid_record',
      null,
    ],
    [
      'a stamp years ahead',
      {...wireDive(), at: {'*': 9e12}},
      'stamp_in_future',
      null,
    ],
    ['null', null, 'invalid_record', null],
  ])('refuses %s, and stores the rest', async (_name, bad, code, field) => {
    const [before, after] = wireDives(2);
    const {refused} = await phone.sync([before, bad, after]);

    expect(refused).toEqual([{id: bad?.id ?? '', code, field}]);
    expect(await tablet.pullAll()).toEqual([before, after]);
  });

  test('refuses an id that is repeated, or taken by another type', async () => {
    const dive = wireDive();
    const refused = [{id: dive.id, code: 'duplicate_id', field: null}];
    const gear = {...wireRecord('gear', {category: 'mask'}), id: dive.id};

    expect(
      await phone.sync([dive, edited(dive, {leadKg: 1}, 1)]),
    ).toMatchObject({refused});
    expect(await phone.sync([gear])).toMatchObject({refused});
    expect(await tablet.pullAll()).toEqual([dive]);
  });

  test('takes a child before its parent', async () => {
    const service = wireRecord('service', {
      gearId: randomUUID(),
      date: '2025-01-05',
    });
    await phone.sync([service]);
    expect(await tablet.pullAll()).toEqual([service]);
  });

  test('pages, and skips nothing for a device that pushes while it is behind', async () => {
    const dives = wireDives(501);
    await phone.sync(dives.slice(0, 500));
    await phone.sync(dives.slice(500));

    const first = await tablet.sync([wireDive()]);
    expect(first).toMatchObject({more: true, cursor: 500, latest: 502});
    expect(first.records).toEqual(dives.slice(0, 500));

    const second = await tablet.sync([wireDive()]);
    expect(second).toMatchObject({more: false, cursor: 503});
    expect(second.records[0]).toEqual(dives[500]);
  });

  test.each([{anchor: 'unknown'}, {uploadAnchor: 'unknown'}, {cursor: 2}])(
    'answers reset to %j, and stores nothing',
    async place => {
      await phone.sync([wireDive()]);
      expect(await phone.sync([wireDive()], place)).toEqual({
        reset: true,
        serverTime: expect.any(Number),
      });
      expect(await tablet.pullAll()).toHaveLength(1);
    },
  );

  test.each([
    [{protocol: 2}, 'unsupported_protocol', 'protocol'],
    [{cursor: -1}, 'invalid_request', 'cursor'],
    [{cursor: '0'}, 'invalid_request', 'cursor'],
    [{anchor: '\0'}, 'invalid_request', 'anchor'],
    [{changes: {}}, 'invalid_request', 'changes'],
  ])('refuses a request with %j', async (overrides, code, field) => {
    expect(await phone.sync([], overrides)).toMatchObject({
      error: {code, field},
    });
  });

  test('refuses a request that is cut off', async () => {
    const {body} = await api.post('/sync', '{"protocol":1,', phone.token);
    expect(body.error.code).toBe('invalid_request');
  });

  test("lets no account read or change another's records", async () => {
    const stranger = await api.caller();
    const dive = wireDive();
    const {anchor} = await phone.sync([dive]);
    expect(await stranger.pullAll()).toEqual([]);

    const owner = {userId: phone.accountId, accountId: phone.accountId};
    await stranger.sync(
      [{...deleted({...dive, data: owner}, 1), ...owner}],
      owner,
    );
    expect(await phone.pullAll()).toEqual([dive]);
    expect(JSON.stringify(await stranger.pullAll())).not.toContain(
      'Blue Corner',
    );
    expect(await stranger.sync([], {anchor})).toMatchObject({reset: true});
  });
});
