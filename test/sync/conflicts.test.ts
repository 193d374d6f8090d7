import {DAY_MS} from '../../models/calendar';
import {PROFILE_ID} from '../../models/profile';
import {shownValue, storedValue} from '../../models/units';
import {creation, newDive} from '../support/local-data';
import {FAULTS, isPush} from '../support/test-link';
import {createTestPhone, syncAll} from '../support/test-phone';
import {withTwoPhones} from './fixture';

const YEARS_MS = 3 * 365 * DAY_MS;
const fixture = withTwoPhones();
const {edit, remove, later, agreedDive} = fixture;

async function sharedTrip() {
  const {a, b} = fixture;
  const trip = creation('trip', {
    destination: 'Palau',
    startDate: '2027-05-10',
    endDate: '2027-05-20',
  });
  await a.save(trip);
  await syncAll(a, b);
  return async (onA, onB) => {
    later();
    await a.save({type: 'trip', id: trip.id, update: onA});
    later();
    await b.save({type: 'trip', id: trip.id, update: onB});
    await syncAll(b, a);
    return a.account.records.find('trip', trip.id);
  };
}

describe('edits on two phones', () => {
  test('to different fields are both kept', async () => {
    await edit(fixture.a, {notes: 'Mantas'});
    await edit(fixture.b, {leadKg: 0});
    expect(await agreedDive()).toMatchObject({notes: 'Mantas', leadKg: 0});
  });

  test('to one field go to the later, even if it syncs first', async () => {
    await edit(fixture.b, {site: 'Earlier'});
    await edit(fixture.a, {site: null});
    expect(await agreedDive()).toMatchObject({site: null});
  });

  test('never pair the start of one with the end of the other', async () => {
    const merge = await sharedTrip();
    expect(
      await merge({startDate: '2027-05-18'}, {endDate: '2027-05-12'}),
    ).toMatchObject({
      startDate: '2027-05-10',
      endDate: '2027-05-12',
    });
  });

  test('keep every packing tick', async () => {
    const merge = await sharedTrip();
    const trip = await merge({packed: {mask: true}}, {packed: {fins: true}});
    expect(trip.packed).toEqual({mask: true, fins: true});
  });

  test('leave the profile whole when one phone is new', async () => {
    const {a, server} = fixture;
    await a.save({
      type: 'profile',
      id: PROFILE_ID,
      update: {displayName: 'Ada', units: 'imperial'},
    });
    later();
    const fresh = await createTestPhone(server, server.clock.now);
    await fresh.signIn(a.account.email);
    await fresh.save({
      type: 'profile',
      id: PROFILE_ID,
      update: {language: 'pl'},
    });
    await syncAll(a, fresh);
    expect(await a.account.records.profile()).toMatchObject({
      displayName: 'Ada',
      units: 'imperial',
      language: 'pl',
    });
  });
});

describe('a wrong clock', () => {
  test('that is behind still beats the value it saw', async () => {
    const {a, b} = fixture;
    b.clockErrorMs = -YEARS_MS;
    await edit(a, {notes: 'Seen'});
    await syncAll(a, b);
    await edit(b, {notes: 'Answer'});
    expect(await agreedDive()).toMatchObject({notes: 'Answer'});
  });

  test('that is ahead is not refused, and does not outrank later edits', async () => {
    const {a, b} = fixture;
    a.clockErrorMs = YEARS_MS;
    await edit(a, {notes: 'From the future'});
    await a.save(newDive());
    await a.sync();
    expect(await a.queue()).toMatchObject({pendingCount: 0, refusedCount: 0});
    await edit(b, {notes: 'Afterwards'});
    expect(await agreedDive()).toMatchObject({notes: 'Afterwards'});
  });

  test('is corrected once, so a retry sends the same stamps', async () => {
    const {a} = fixture;
    a.clockErrorMs = YEARS_MS;
    await edit(a, {notes: 'From the future'});
    a.link.once(isPush, FAULTS.lostAnswer);
    expect(await a.trySync()).toBe(false);
    later();
    await a.sync();
    const [first, retry] = a.link.calls.filter(isPush);
    expect(retry.json.changes).toEqual(first.json.changes);
  });

  test('is not suspected of an edit made while an answer travels', async () => {
    const {a, b} = fixture;
    await a.save(newDive());
    a.link.once(
      () => true,
      async call => {
        const reply = await call.forward();
        await edit(b, {notes: 'Earlier'});
        await edit(a, {notes: 'Later'});
        return reply;
      },
    );
    await a.sync();
    expect(a.link.calls[0].json.changes).toEqual([]);
    expect(await agreedDive()).toMatchObject({notes: 'Later'});
  });
});

describe('a deletion', () => {
  test('beats an earlier edit', async () => {
    await edit(fixture.b, {notes: 'Earlier'});
    await remove(fixture.a);
    expect(await agreedDive()).toBeNull();
  });

  test('gives way to a later edit, which brings the dive back whole', async () => {
    await remove(fixture.a);
    await edit(fixture.b, {notes: 'Later'});
    expect(await agreedDive()).toMatchObject({
      site: 'House Reef',
      notes: 'Later',
    });
  });

  test('that the server has swept is undone with what every phone knew', async () => {
    const {a, b, server} = fixture;
    await edit(a, {buddy: 'Only A knows'});
    await remove(a);
    await a.sync();
    later(31 * DAY_MS);
    await server.sweep();
    await edit(b, {notes: 'Revived'});
    await b.sync();
    expect(await agreedDive()).toMatchObject({
      buddy: 'Only A knows',
      notes: 'Revived',
    });
  });
});

test('every whole weight from 1 to 60 lb reads back unchanged on the other phone', async () => {
  const {a, b} = fixture;
  const pounds = Array.from({length: 60}, (_, index) => index + 1);
  const dives = pounds.map(lb =>
    newDive({leadKg: storedValue('lead', lb, 'imperial')}),
  );
  await a.save(...dives);
  await syncAll(a, b);
  const synced = await Promise.all(
    dives.map(({id}) => b.account.records.find('dive', id)),
  );
  expect(
    synced.map(dive => shownValue('lead', dive.leadKg, 'imperial')),
  ).toEqual(pounds);
});
