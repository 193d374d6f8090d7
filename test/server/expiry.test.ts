import {DAY_MS} from '../../models/calendar';
import {newEmail, outcomeOf} from '../support/api-client';
import {wireDive} from '../support/wire-records';
import {serverForFile} from './server-for-file';

const server = serverForFile();

beforeEach(() => server.clock.set(Date.now()));

async function sweepAfterDays(days: number) {
  server.clock.advance(days * DAY_MS);
  await server.sweep();
}

const postRefresh = ({refreshToken}) =>
  server.post('/auth/refresh', {refreshToken});

test('the sweep keeps a live code and access token', async () => {
  const {email, sync} = await server.caller();
  await server.post('/auth/code', {email});

  await server.sweep();

  const code = server.codeFor(email);
  expect(await sync()).toMatchObject({cursor: 0});
  expect(await outcomeOf(server.post('/auth/verify', {email, code}))).toBe(200);
});

test('the sweep deletes expired codes, tokens, anchors and counters', async () => {
  const {email, sync} = await server.caller();
  await server.post('/auth/code', {email});
  await sync([wireDive()]);
  await sync([wireDive()]);

  await sweepAfterDays(1000);

  expect(await server.dump()).toMatchObject({
    sign_in_codes: '[]',
    sign_ins: '[]',
    access_tokens: '[]',
    refresh_tokens: '[]',
    anchors: '[]',
    rate_counters: '[]',
  });
});

describe('refresh tokens', () => {
  test('an active sign-in keeps only those used in the last 180 days', async () => {
    let grant = await server.signIn(newEmail());
    for (let index = 0; index < 10; index++) {
      await sweepAfterDays(100);
      grant = (await postRefresh(grant)).body;
    }

    const {rows} = await server.context.pool.query(
      `SELECT token.generation FROM refresh_tokens token
       JOIN sign_ins ON id = sign_in_id WHERE account_id = $1 ORDER BY 1`,
      [grant.accountId],
    );
    expect(rows.map(row => row.generation)).toEqual([8, 9, 10]);
  });

  test('a refresh whose response was lost can be retried for 180 days', async () => {
    const grant = await server.signIn(newEmail());
    await sweepAfterDays(179);
    await postRefresh(grant);

    await sweepAfterDays(179);

    expect(await outcomeOf(postRefresh(grant))).toBe(200);
  });

  test('the token from a retried refresh lasts 180 days from the retry', async () => {
    const grant = await server.signIn(newEmail());
    await postRefresh(grant);
    await sweepAfterDays(179);
    const {body: renewedGrant} = await postRefresh(grant);

    await sweepAfterDays(179);

    expect(await outcomeOf(postRefresh(renewedGrant))).toBe(200);
  });
});

describe('anchors', () => {
  test('the current anchor never expires', async () => {
    const {email, sync} = await server.caller();
    const {cursor, anchor} = await sync([wireDive()]);

    await sweepAfterDays(5000);

    const caller = await server.caller(email);
    expect(await caller.sync([], {cursor, anchor})).toMatchObject({cursor: 1});
  });

  test.each([
    [729, {cursor: 2}],
    [730, {reset: true}],
  ])('an anchor superseded %d days ago gets %j', async (days, expected) => {
    const {email, sync} = await server.caller();
    const {cursor, anchor} = await sync([wireDive()]);
    await sync([wireDive()]);

    await sweepAfterDays(days);

    const caller = await server.caller(email);
    expect(await caller.sync([], {cursor, anchor})).toMatchObject(expected);
  });
});
