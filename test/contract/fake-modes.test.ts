import {z} from 'zod';
import {createApiClient} from '../../services/backend/api-client';
import {postSync} from '../../services/backend/sync-api';
import {type FakeApi, startFakeApi} from '../fake-api/fake-api';
import {newEmail} from '../support/api-client';

let fake: FakeApi;
let app;
const saveGrant = jest.fn();
const onExpired = jest.fn();
const sync = () => postSync(app, {cursor: 0, anchor: null, changes: []}, 0);

beforeEach(async () => {
  jest.clearAllMocks();
  fake = await startFakeApi();
  app = createApiClient({
    apiUrl: fake.url,
    grant: await fake.signIn(newEmail()),
    signal: new AbortController().signal,
    saveGrant,
    onExpired,
  });
});
afterEach(() => fake.close());

test("a delay runs the app's client into its timeout", async () => {
  fake.modes.delayMs = 60_000;
  await expect(
    app.get('/health', z.unknown(), {timeoutMs: 50}),
  ).rejects.toMatchObject({code: 'unreachable'});
});

test('going offline fails a call without ending the sign-in', async () => {
  fake.modes.offline = true;
  await expect(sync()).rejects.toMatchObject({code: 'unreachable'});
  fake.modes.offline = false;
  expect(await sync()).toMatchObject({cursor: 0});
  expect(onExpired).not.toHaveBeenCalled();
});

test('an expired access token takes one refresh', async () => {
  fake.expireAccessTokens();
  expect(await sync()).toMatchObject({cursor: 0});
  expect(saveGrant).toHaveBeenCalledTimes(1);
});

test('the 401 mode ends the sign-in', async () => {
  fake.modes.unauthorized = true;
  await expect(sync()).rejects.toMatchObject({code: 'invalid_refresh_token'});
  expect(onExpired).toHaveBeenCalledTimes(1);
});
