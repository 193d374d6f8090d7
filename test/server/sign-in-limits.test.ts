import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../models/calendar';
import {DEFAULT_LIMITS} from '../../server/limits';
import {newEmail, outcomeOf, tally} from '../support/api-client';
import {serverForFile} from './server-for-file';

const server = serverForFile({limits: DEFAULT_LIMITS});
let email: string;

beforeEach(async () => {
  email = newEmail();
  await server.context.pool.query('DELETE FROM rate_counters');
  server.clock.advance(0);
  jest.spyOn(Date, 'now').mockImplementation(server.clock.now);
});

const askForCode = (address = email) =>
  server.post('/auth/code', {email: address});
const verify = (code = server.codeFor(email)) =>
  server.post('/auth/verify', {email, code});
const guess = () => verify(server.wrongCodeFor(email));

test('an address gets 5 codes an hour', async () => {
  expect(await tally(6, () => askForCode())).toEqual({200: 5, rate_limited: 1});
  expect(server.inbox.list(email)).toHaveLength(5);
  expect((await askForCode()).headers.get('retry-after')).toBe('3600');

  server.clock.advance(HOUR_MS - 1);
  expect(await outcomeOf(askForCode(email.toUpperCase()))).toBe('rate_limited');
  server.clock.advance(1);
  expect(await outcomeOf(askForCode())).toBe(200);
});

test('an IP address gets 60 codes an hour', async () => {
  expect(await tally(61, () => askForCode(newEmail()))).toEqual({
    200: 60,
    rate_limited: 1,
  });
  server.clock.advance(HOUR_MS);
  expect(await outcomeOf(askForCode())).toBe(200);
});

test("a mail that fails is reported, and costs none of the address's codes", async () => {
  const send = jest
    .spyOn(server.inbox, 'send')
    .mockRejectedValue(new Error('down'));
  expect(await tally(5, () => askForCode())).toEqual({mail_failed: 5});
  send.mockRestore();
  expect(await outcomeOf(askForCode())).toBe(200);
});

test.each([
  [10 * MINUTE_MS - 1, 200],
  [10 * MINUTE_MS, 'expired_code'],
])('a code aged %d ms gives %s', async (ageMs, outcome) => {
  await askForCode();
  server.clock.advance(ageMs);
  expect(await outcomeOf(verify())).toBe(outcome);
});

test.each([
  [4, 200],
  [5, 'expired_code'],
])('the right code after %d guesses gives %s', async (guesses, outcome) => {
  await askForCode();
  await tally(guesses, guess);
  expect(await outcomeOf(verify())).toBe(outcome);
});

test('parallel requests get 5 guesses and one sign-in from a code', async () => {
  await askForCode();
  expect(await tally(30, guess)).toEqual({wrong_code: 5, expired_code: 25});
  await askForCode();
  expect(await tally(5, () => verify())).toEqual({200: 1, expired_code: 4});
});

test('an address may fail 20 times a day, and successes do not count', async () => {
  for (const guesses of [5, 5, 5, 4]) {
    await askForCode();
    expect(await tally(guesses, guess)).toEqual({wrong_code: guesses});
  }
  expect(await outcomeOf(verify())).toBe(200);

  server.clock.advance(DAY_MS - 1);
  await askForCode();
  expect(await tally(3, guess)).toEqual({wrong_code: 1, rate_limited: 2});
  expect(await outcomeOf(verify())).toBe('rate_limited');
  server.clock.advance(1);
  expect(await outcomeOf(verify())).toBe(200);
});

test('an access token lasts 15 minutes', async () => {
  const caller = await server.caller();
  server.clock.advance(15 * MINUTE_MS - 1);
  expect(await caller.sync()).toMatchObject({cursor: 0});
  server.clock.advance(1);
  expect((await caller.sync()).error.code).toBe('unauthorized');
});

test('a refresh token lasts 180 days from its last use', async () => {
  let grant = await server.signIn(email);
  for (let uses = 0; uses < 2; uses++) {
    server.clock.advance(180 * DAY_MS - 1);
    grant = (await server.post('/auth/refresh', grant)).body;
    expect(Buffer.from(grant.refreshToken, 'base64url')).toHaveLength(32);
  }
  server.clock.advance(180 * DAY_MS);
  expect(await outcomeOf(server.post('/auth/refresh', grant))).toBe(
    'invalid_refresh_token',
  );
});

test('parallel refreshes sign no one out', async () => {
  const grant = await server.signIn(email);
  expect(await tally(10, () => server.post('/auth/refresh', grant))).toEqual({
    200: 10,
  });
});
