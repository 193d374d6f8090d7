import {MINUTE_MS} from '../../models/calendar';
import {readTotals} from '../../services/logbook/logbook-service';
import {newDive} from '../support/local-data';
import {syncAll, type TestPhone, twoPhones} from '../support/test-phone';
import {startTestServer, type TestServer} from '../support/test-server';

/**
 * Gives each test of a file two phones that share one synced dive, on the real
 * server. All clocks stand still until `later` moves them together.
 */
export function withTwoPhones() {
  const fixture = {
    server: undefined as TestServer,
    a: undefined as TestPhone,
    b: undefined as TestPhone,
    dive: newDive(),

    later: (ms = MINUTE_MS) => fixture.server.clock.advance(ms),

    /** Each action comes a minute after the one before. */
    edit(phone: TestPhone, update) {
      fixture.later();
      return phone.save({type: 'dive', id: fixture.dive.id, update});
    },
    remove(phone: TestPhone) {
      fixture.later();
      return phone.save({type: 'dive', id: fixture.dive.id, remove: true});
    },

    diveOn: (phone: TestPhone) =>
      phone.account.records.find('dive', fixture.dive.id),

    /** Syncs both phones, and gives the dive on which they agree. */
    async agreedDive() {
      const {a, b, diveOn} = fixture;
      await syncAll(a, b);
      const dive = await diveOn(a);
      expect(await diveOn(b)).toEqual(dive);
      return dive;
    },
  };

  let limits;
  beforeAll(async () => {
    fixture.server = await startTestServer();
    limits = {...fixture.server.limits};
  });
  afterAll(() => fixture.server.close());

  beforeEach(async () => {
    const {server} = fixture;
    Object.assign(server.limits, limits);
    server.clock.set(Date.parse('2027-03-01T08:00:00Z'));
    const [a, b] = await twoPhones(server, server.clock.now);
    await a.save(fixture.dive);
    await syncAll(a, b);
    a.link.calls.length = 0;
    b.link.calls.length = 0;
    Object.assign(fixture, {a, b});
  });

  return fixture;
}

export async function countDives({account}) {
  return (await readTotals(account, {})).diveCount;
}
