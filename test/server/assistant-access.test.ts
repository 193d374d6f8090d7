import {standInModel} from '../../dev/assistant/stand-in-model';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../models/calendar';
import {outcomeOf, tally} from '../support/api-client';
import {assistantOf} from '../support/assistant';
import {serverForFile} from './server-for-file';

const server = serverForFile({limits: {accessLifeMs: 365 * DAY_MS}});
let diver: ReturnType<typeof assistantOf>;
let start: number;

const passDays = async () =>
  ((await diver.status()).passUntil - start) / DAY_MS;

function askAfter(ms: number) {
  server.clock.set(start + ms);
  return outcomeOf(diver.ask());
}

beforeEach(async () => {
  start = Date.now();
  server.clock.set(start);
  diver = assistantOf(server, await server.caller());
});

test('the free day is open after 23 h 59 min, and at 24 h the model is not asked', async () => {
  const reply = jest.spyOn(standInModel, 'reply');
  expect(await askAfter(0)).toBe(200);
  expect(await askAfter(23 * HOUR_MS + 59 * MINUTE_MS)).toBe(200);
  expect(await askAfter(24 * HOUR_MS)).toBe('assistant_locked');
  expect(reply).toHaveBeenCalledTimes(2);
});

test('neither a look at the status nor a failed answer starts the free day', async () => {
  jest.spyOn(standInModel, 'reply').mockRejectedValueOnce(new Error('Down'));
  await diver.status();
  expect(await askAfter(0)).toBe('model_failed');

  expect(await askAfter(5 * DAY_MS)).toBe(200);
  expect((await diver.status()).freeUntil).toBe(start + 6 * DAY_MS);
});

test('a pass opens the assistant for 30 days and does not renew', async () => {
  await askAfter(0);
  server.clock.advance(2 * DAY_MS);
  await diver.claim();

  expect(await askAfter(32 * DAY_MS - 1)).toBe(200);
  expect(await askAfter(32 * DAY_MS)).toBe('assistant_locked');
  expect(await passDays()).toBe(32);
});

test('a pass starts at the current expiry, or now if that has gone by', async () => {
  await diver.claim();
  server.clock.advance(10 * DAY_MS);
  await diver.claim();
  expect(await passDays()).toBe(60);

  server.clock.set(start + 100 * DAY_MS);
  await diver.claim();
  expect(await passDays()).toBe(130);
});

test('passes and their replays that arrive together each count once', async () => {
  expect(
    await tally(9, index => diver.claim(`local-together-${index % 3}`)),
  ).toEqual({200: 9});
  expect(await passDays()).toBe(90);
});

test('replaying a pass that has ended gains nothing', async () => {
  const {body: pass} = await diver.claim();
  server.clock.advance(40 * DAY_MS);
  expect((await diver.claim(pass.transactionId)).body).toEqual(pass);
  expect(await passDays()).toBe(30);
});

test('an expiry that the phone names is ignored', async () => {
  await diver.claim(undefined, {expiresAt: '2099-01-01T00:00:00.000Z'});
  expect(await passDays()).toBe(30);
});

test('answers ten questions a minute', async () => {
  expect(await tally(12, () => diver.ask())).toEqual({
    200: 10,
    rate_limited: 2,
  });
});
