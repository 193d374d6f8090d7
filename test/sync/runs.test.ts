import {randomUUID} from 'node:crypto';
import {SYNC_LIMITS} from '../../models/sync/protocol';
import {loadRecords} from '../../services/database/record-rows';
import {creation, newDive} from '../support/local-data';
import {FAULTS, isPush} from '../support/test-link';
import {failWrite, signedInPhone, syncAll} from '../support/test-phone';
import {countDives, withTwoPhones} from './fixture';

const fixture = withTwoPhones();
const {edit, later, diveOn, agreedDive} = fixture;

const newDives = (length, fields?) =>
  Array.from({length}, () => newDive(fields));
const pushedIds = ({link}) =>
  link.calls
    .splice(0)
    .filter(isPush)
    .map(({json}) => json.changes.map(({id}) => id));

describe('a run', () => {
  test('with nothing to do is one request, and disturbs no screen', async () => {
    const {a} = fixture;
    const topics = [];
    a.account.db.subscribe(changed => topics.push(...changed));
    await a.sync();
    expect([a.link.calls.length, topics]).toEqual([1, []]);
  });

  test('sends what was saved offline, also after a restart', async () => {
    const {a} = fixture;
    a.setOnline(false);
    await edit(a, {notes: 'On the boat'});
    await a.restart();
    expect(a.link.calls).toEqual([]);
    expect(await a.trySync()).toBe(false);
    expect((await a.queue()).pending).toEqual({dive: 1});

    a.setOnline(true);
    expect(await agreedDive()).toMatchObject({notes: 'On the boat'});
    expect((await a.queue()).pending).toEqual({});
  });

  test('never overlaps another, and callers during it share the next', async () => {
    const {a} = fixture;
    let followers;
    a.link.once(
      () => true,
      async call => {
        followers = Promise.all([a.sync(), a.sync(), a.sync()]);
        const reply = await call.forward();
        expect(a.link.calls).toHaveLength(1);
        return reply;
      },
    );
    await a.sync();
    await followers;
    expect(a.link.calls).toHaveLength(2);
  });

  test('that fails keeps the time of the last good one, and backs off', async () => {
    const {a} = fixture;
    const {lastSyncedAt} = a.account.sync.status();
    later();
    a.setOnline(false);
    await a.restart();
    await a.trySync();
    await a.trySync();
    expect(a.account.sync.status()).toEqual({
      isSyncing: false,
      progress: null,
      failed: true,
      lastSyncedAt,
      retryInMs: 10_000,
    });
    a.setOnline(true);
    await a.sync();
    expect(a.account.sync.status()).toMatchObject({
      lastSyncedAt: a.now(),
      retryInMs: null,
    });
  });

  test('moves a large logbook in pages, and shows how far the download is', async () => {
    const {a, b} = fixture;
    await a.save(...newDives(1250));
    await a.sync();
    expect(pushedIds(a).map(ids => ids.length)).toEqual([500, 500, 250]);

    const shown = new Set();
    b.account.sync.subscribe(({progress}) => shown.add(progress));
    await b.sync();
    expect([...shown]).toEqual([null, 0.4, 0.8]);
    expect(await countDives(b)).toBe(1251);
  });

  test('keeps pages of wide text under the byte limit', async () => {
    const {a, b} = fixture;
    await a.save(...newDives(80, {notes: '珊瑚🐠'.repeat(2500)}));
    await syncAll(a, b);
    const sizes = a.link.calls
      .filter(isPush)
      .map(({json}) => Buffer.byteLength(JSON.stringify(json)));
    expect(Math.max(...sizes)).toBeLessThanOrEqual(SYNC_LIMITS.pageBytes);
    expect(await countDives(b)).toBe(81);
  });
});

describe('a record stays pending', () => {
  test.each(Object.entries(FAULTS))('after %s', async (_, fault) => {
    const {a} = fixture;
    await edit(a, {notes: 'Mantas'});
    a.link.once(isPush, fault);
    expect(await a.trySync()).toBe(false);
    expect((await a.queue()).pendingCount).toBe(1);
    expect(await agreedDive()).toMatchObject({notes: 'Mantas'});
  });

  test('if it is edited while it travels', async () => {
    const {a} = fixture;
    await edit(a, {notes: 'First'});
    a.link.once(isPush, call =>
      call.forward().finally(() => edit(a, {notes: 'Second'})),
    );
    await a.sync();
    expect((await a.queue()).pendingCount).toBe(1);
    expect(await agreedDive()).toMatchObject({notes: 'Second'});
  });
});

test.each([0, 1, 2, 3])(
  'an app killed before write %i of a run loses and skips nothing',
  async writes => {
    const {a, b} = fixture;
    await edit(b, {leadKg: 6});
    await b.sync();
    await edit(a, {notes: 'Mantas'});
    a.beforeWrite = () => writes-- > 0 || failWrite();
    expect(await a.trySync()).toBe(false);
    a.beforeWrite = () => {};
    await a.restart();
    expect(await agreedDive()).toMatchObject({notes: 'Mantas', leadKg: 6});
  },
);

describe('a refused record', () => {
  test('says why, and is tried once a run, behind the others', async () => {
    const {a, b, server, dive} = fixture;
    server.limits.accountRecords = 1;
    const extra = newDive();
    await a.save(extra);
    await a.sync();
    const refusal = {id: extra.id, code: 'account_full', field: null};
    expect(pushedIds(a)).toEqual([[extra.id]]);
    expect(await a.queue()).toMatchObject({
      pendingCount: 0,
      refused: [{...refusal, type: 'dive'}],
    });

    await edit(a, {notes: 'Mantas'});
    server.limits.accountRecords = 2;
    await syncAll(a, b);
    expect(pushedIds(a)).toEqual([[dive.id], [extra.id]]);
    expect((await a.queue()).refused).toEqual([]);
    expect(await countDives(b)).toBe(2);
  });

  test('is counted even where the list of them ends', async () => {
    const {a, server} = fixture;
    server.limits.accountRecords = 1;
    await a.save(...newDives(600));
    await syncAll(a);
    const {refused, refusedCount} = await a.queue();
    expect([refused.length, refusedCount]).toEqual([50, 600]);
    expect(pushedIds(a).map(ids => ids.length)).toEqual([500, 100, 500, 100]);
  });

  test('holds up no other, even if no request could carry it', async () => {
    const {a} = fixture;
    const ownItems = Object.fromEntries(
      Array.from({length: 6000}, (_, key) => [key, 'x'.repeat(200)]),
    );
    const trip = creation('trip', {
      destination: 'Palau',
      startDate: '2027-05-10',
      endDate: '2027-05-20',
      ownItems,
    });
    await a.save(trip);
    await edit(a, {notes: 'Mantas'});
    expect(await agreedDive()).toMatchObject({notes: 'Mantas'});
    expect((await a.queue()).refused).toMatchObject([
      {id: trip.id, code: 'record_too_large'},
    ]);
  });
});

test('fields and types from a newer release are kept as they came', async () => {
  const {a, b, dive} = fixture;
  const stored = async (phone, id) =>
    (await loadRecords(phone.account.db, [id])).get(id);
  const known = await stored(a, dive.id);
  const newer = [
    {...known, data: {...known.data, visibilityM: 30}},
    {
      type: 'sighting',
      id: randomUUID(),
      data: {species: ['Manta']},
      at: {'*': 1},
    },
  ];
  a.link.once(
    () => true,
    async call => {
      const reply = await call.forward();
      return {
        ...reply,
        body: JSON.stringify({...JSON.parse(`${reply.body}`), records: newer}),
      };
    },
  );
  await a.sync();
  await edit(a, {notes: 'Mantas'});
  await syncAll(a, b);
  expect(await stored(a, newer[1].id)).toEqual(newer[1]);
  expect((await stored(b, dive.id)).data).toMatchObject({
    visibilityM: 30,
    notes: 'Mantas',
  });
});

describe('a server restored from an older dump', () => {
  test('gets everything back, even after its versions have passed the cursor', async () => {
    const {a, b, server} = fixture;
    const dump = await server.dump();
    await a.save(...newDives(3));
    await a.sync();
    await server.restore(dump);
    await b.save(...newDives(5));
    await syncAll(b, a);
    const fresh = await signedInPhone(server, a.account.email);
    expect(await Promise.all([a, b, fresh].map(countDives))).toEqual([9, 9, 9]);
  });

  test('that never stops answering "reset" fails the run, and deletes nothing', async () => {
    const {a} = fixture;
    a.link.route = () => ({
      status: 200,
      body: JSON.stringify({reset: true, serverTime: a.now()}),
    });
    expect(await a.trySync()).toBe(false);
    expect(await diveOn(a)).not.toBeNull();
  });
});
