import {DAY_MS, MINUTE_MS} from '../../models/calendar';
import {DEFAULT_LIMITS} from '../../server/limits';
import {deliver, FAULTS, type Route} from '../support/test-link';
import {failWrite} from '../support/test-phone';
import {act, clash} from './diver';
import {EMAILS, type Phone, signIn, type World} from './world';

type Step = (world: World, phone: Phone) => unknown;

const YEAR_MS = 365 * DAY_MS;
const CLOCK_ERRORS_MS = [
  -20 * YEAR_MS,
  -YEAR_MS,
  -3 * MINUTE_MS,
  0,
  3 * MINUTE_MS,
  YEAR_MS,
  9 * YEAR_MS,
];

const isSignedIn = (phone: Phone) => phone.state.phase === 'signedIn';

/** What happens between the server's answer and its arrival. */
async function meanwhile(world: World, phone: Phone) {
  const {dice} = world;
  while (dice.chance(0.3)) {
    const other = dice.oneOf(world.phones.filter(isSignedIn));
    world.note('event during a sync', phone.name);
    await dice.weighted([
      [7, () => act(world, phone)],
      [4, () => act(world, other)],
      [5, () => clash(world, [other, phone])],
      [3, () => sync(world, other)],
      [1, () => restoreDump(world)],
    ])();
  }
}

function unreliableRoute(world: World, phone: Phone): Route {
  const {dice} = world;
  return async call => {
    if (dice.chance(0.15)) {
      world.strays.push(call);
    }
    if (dice.chance(0.08)) {
      world.note('repeated request', `${phone.name} ${call.path}`);
      await call.forward();
    }
    let route = deliver;
    if (dice.chance(0.18)) {
      const fault = dice.oneOf(Object.keys(FAULTS));
      world.note('network fault', `${phone.name} ${call.path} ${fault}`);
      route = FAULTS[fault];
    }
    const reply = await route(call);
    await meanwhile(world, phone);
    return reply;
  };
}

async function sync(world: World, phone: Phone) {
  if (world.syncing.has(phone)) {
    return;
  }
  world.note('sync', phone.name);
  world.syncing.add(phone);
  phone.link.route = unreliableRoute(world, phone);
  await phone.trySync();
  phone.link.route = deliver;
  world.syncing.delete(phone);
}

/** The app dies just before one of the run's writes, to the database or the keychain. */
async function dieMidSync(world: World, phone: Phone) {
  let writesLeft = world.dice.below(4);
  phone.beforeWrite = () => writesLeft-- > 0 || failWrite();
  await phone.trySync();
  world.note(writesLeft < 0 ? 'app killed mid-sync' : 'sync', phone.name);
  phone.beforeWrite = () => {};
  await phone.restart();
}

async function deliverStray({dice, strays, note}: World) {
  if (strays.length > 0) {
    const call = dice.oneOf(strays);
    note('late request', call.path);
    await call.forward();
  }
}

function setClock({dice, hasWrongClocks, note}: World, phone: Phone) {
  if (hasWrongClocks) {
    // The odd milliseconds keep two phones from ever reading the same time.
    phone.clockErrorMs = dice.oneOf(CLOCK_ERRORS_MS);
    phone.clockErrorMs += Math.sign(phone.clockErrorMs) * (1 + dice.below(998));
    note('clock set', `${phone.name} ${phone.clockErrorMs} ms off`);
  }
}

/** Tightens a limit, so that the server refuses some records, or lifts both again. */
function changeLimits({dice, server, note}: World) {
  const {accountRecords, recordBytes} = DEFAULT_LIMITS;
  const limits = dice.weighted<object>([
    [1, {accountRecords: 2}],
    [1, {recordBytes: 300}],
    [2, {accountRecords, recordBytes}],
  ]);
  Object.assign(server.limits, limits);
  note('limits changed', JSON.stringify(limits));
}

function outliveAccessTokens({server, note}: World) {
  server.clock.advance(server.limits.accessLifeMs + MINUTE_MS);
  note('access tokens expired');
}

async function endSignIn({dice, server, note}: World, phone: Phone) {
  if (dice.chance(0.3)) {
    server.clock.advance(server.limits.refreshIdleMs + DAY_MS);
    note('sign-in expired', 'everywhere');
  } else {
    await server.post('/auth/logout', await phone.grant());
    note('sign-in expired', phone.name);
  }
}

async function takeDump({server, dumps, note}: World) {
  dumps.push(await server.dump());
  note('dump taken');
}

async function restoreDump({dice, server, dumps, note}: World) {
  const index = dice.below(dumps.length);
  await server.restore(dumps[index]);
  note('dump restored', `${index}`);
}

const STEPS: Array<[number, Step]> = [
  [32, act],
  [36, sync],
  [6, dieMidSync],
  [4, deliverStray],
  [7, setClock],
  [4, changeLimits],
  [3, outliveAccessTokens],
  [2, endSignIn],
  [5, takeDump],
  [2, restoreDump],
];

/** Something happens to one phone, or to the server. */
export async function takeStep(world: World) {
  const {dice, phones} = world;
  const phone = dice.oneOf(phones);
  if (!isSignedIn(phone)) {
    const email = dice.chance(0.7) ? phone.state.email : dice.oneOf(EMAILS);
    world.note('sign-in', `${phone.name} ${email}`);
    await signIn(world, phone, email);
  }
  await dice.weighted(STEPS)(world, phone);
  if (isSignedIn(phone) && (await phone.queue()).refusedCount > 0) {
    world.note('phone holding a refused record', phone.name);
  }
}
