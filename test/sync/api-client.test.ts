import {z} from 'zod';
import {createApiClient} from '../../services/backend/api-client';
import {type FakeApi, startFakeApi} from '../fake-api/fake-api';
import {newEmail} from '../support/api-client';
import {FAULTS, openTestLink} from '../support/test-link';

let fake: FakeApi;
beforeEach(async () => {
  fake = await startFakeApi();
});
afterEach(() => fake.close());

const EMPTY_SYNC = {protocol: 1, cursor: 0, anchor: null, changes: []};
const ANSWER = {more: false};
const isRefresh = call => call.path === '/auth/refresh';
const codeOf = (call: Promise<unknown>) =>
  call.then(
    () => 'answered',
    error => error.code,
  );

async function connect() {
  const link = await openTestLink(fake.url);
  const lifetime = new AbortController();
  const [saveGrant, onExpired] = [jest.fn(), jest.fn()];
  const api = createApiClient({
    apiUrl: link.url,
    grant: await fake.signIn(newEmail()),
    signal: lifetime.signal,
    saveGrant,
    onExpired,
  });
  const ask = (options?) =>
    api.post('/sync', EMPTY_SYNC, z.object({more: z.boolean()}), options);
  return {api, ask, link, lifetime, saveGrant, onExpired};
}

test("gives the checked answer, or the server's error code", async () => {
  const {api, ask} = await connect();
  expect(await ask()).toEqual(ANSWER);
  expect(await codeOf(api.get('/nowhere', z.unknown()))).toBe('not_found');
  expect(await codeOf(api.post('/sync', EMPTY_SYNC, z.string()))).toBe(
    'unreachable',
  );
});

test('waits for a slow server, as long as the call allows', async () => {
  const {ask} = await connect();
  fake.modes.delayMs = 300;
  expect(await codeOf(ask({timeoutMs: 20}))).toBe('unreachable');
  expect(await ask()).toEqual(ANSWER);
});

test('is unreachable offline, and carries on afterwards', async () => {
  const {ask, onExpired} = await connect();
  fake.modes.offline = true;
  expect(await codeOf(ask())).toBe('unreachable');
  fake.modes.offline = false;
  expect(await ask()).toEqual(ANSWER);
  expect(onExpired).not.toHaveBeenCalled();
});

test('calls that meet an expired token share one refresh', async () => {
  const {ask, link, saveGrant} = await connect();
  fake.expireAccessTokens();
  expect(await Promise.all([ask(), ask(), ask()])).toEqual([
    ANSWER,
    ANSWER,
    ANSWER,
  ]);
  expect(link.calls.filter(isRefresh)).toHaveLength(1);
  expect(saveGrant).toHaveBeenCalledTimes(1);
});

test('a 401 that arrives after the refresh causes no second one', async () => {
  const {ask, link} = await connect();
  fake.expireAccessTokens();
  link.once(
    () => true,
    call => call.forward().finally(ask),
  );
  expect(await ask()).toEqual(ANSWER);
  expect(link.calls.filter(isRefresh)).toHaveLength(1);
});

test('new tokens are not used until they are saved', async () => {
  const {ask, link, saveGrant} = await connect();
  fake.expireAccessTokens();
  saveGrant.mockRejectedValueOnce(new Error('The keychain is locked.'));
  await expect(ask()).rejects.toThrow('keychain');
  expect(await ask()).toEqual(ANSWER);
  const [first, second] = link.calls.filter(isRefresh);
  expect(second.json).toEqual(first.json);
});

test('a refused refresh token ends the sign-in, after one try', async () => {
  const {ask, link, onExpired} = await connect();
  fake.modes.unauthorized = true;
  expect(await codeOf(ask())).toBe('invalid_refresh_token');
  expect(link.calls.map(call => call.path)).toEqual(['/sync', '/auth/refresh']);
  expect(onExpired).toHaveBeenCalledTimes(1);
});

const errorReply = (status, code) => () => ({
  status,
  body: JSON.stringify({error: {code, message: code}}),
});

test.each(
  Object.entries({
    ...FAULTS,
    databaseDown: errorReply(503, 'database_unavailable'),
    rateLimit: errorReply(429, 'rate_limited'),
    strangersJson: errorReply(401, 'pay_for_wifi'),
    redirect: () => ({status: 302, headers: {location: '/portal'}, body: ''}),
  }),
)('a refresh that meets %s signs nobody out', async (_, fault) => {
  const {ask, link, onExpired} = await connect();
  fake.expireAccessTokens();
  link.once(isRefresh, fault);
  expect(await codeOf(ask())).toMatch(
    /^(unreachable|database_unavailable|rate_limited)$/,
  );
  expect(await ask()).toEqual(ANSWER);
  expect(onExpired).not.toHaveBeenCalled();
});

test('closing ends the running call, and sends no other', async () => {
  const {ask, link, lifetime} = await connect();
  link.route = call => {
    lifetime.abort();
    return call.forward();
  };
  expect([await codeOf(ask()), await codeOf(ask())]).toEqual([
    'unreachable',
    'unreachable',
  ]);
  expect(link.calls).toHaveLength(1);
});
