import type {Fields} from '../../models/sync/protocol';
import type {Dump} from '../support/database-dump';
import type {Call} from '../support/test-link';
import {createTestPhone, type TestPhone} from '../support/test-phone';
import type {TestServer} from '../support/test-server';
import {createDice} from './dice';
import type {createHistory} from './history';

export const EMAILS = ['ada@example.com', 'bo@example.com'];
const START = Date.parse('2027-03-01T08:00:00Z');

export type World = Awaited<ReturnType<typeof createWorld>>;
export type Phone = TestPhone & {name: string};

/** Three phones and two accounts. Two phones begin on the first account, and the third on either. */
export async function createWorld(server: TestServer, seed: number) {
  const dice = createDice(seed);
  server.clock.set(START);
  const phones: Phone[] = [];
  for (const name of ['A', 'B', 'C']) {
    const phone = await createTestPhone(server, server.clock.now);
    await phone.signIn(name === 'C' ? dice.oneOf(EMAILS) : EMAILS[0]);
    phones.push(Object.assign(phone, {name}));
  }
  const events: Array<{kind: string; detail: string}> = [];

  return {
    server,
    dice,
    phones,
    /** Only where every clock stays right is the later of any two edits sure to win. */
    hasWrongClocks: dice.chance(0.6),
    /** For each email, the history of each record. */
    histories: new Map(
      EMAILS.map(email => [
        email,
        new Map<string, ReturnType<typeof createHistory>>(),
      ]),
    ),
    dumps: [] as Dump[],
    /** Requests that the network may yet deliver, late or again. */
    strays: [] as Call[],
    syncing: new Set<Phone>(),
    events,
    note(kind: string, detail = '') {
      events.push({kind, detail});
    },
  };
}

/** Every record that the phone holds for its account, deleted ones included. */
export async function copiesOn(phone: Phone): Promise<Record<string, Fields>> {
  const rows = await phone.account.db.query<{id: string; data: string}>(
    'SELECT id, data FROM records ORDER BY id',
  );
  return Object.fromEntries(rows.map(({id, data}) => [id, JSON.parse(data)]));
}

/** A restore can lose the account itself. The diver then keeps the phone's copy. */
export async function signIn(world: World, phone: Phone, email: string) {
  await phone.signIn(email);
  if (phone.state.phase === 'accountChanged') {
    world.note('account lost', phone.name);
    await phone.session.resolveAccountChange('upload');
  }
}
