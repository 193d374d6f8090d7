import {randomUUID} from 'node:crypto';
import {grantSchema} from '../../models/api';
import {newEmail, outcomeOf} from '../support/api-client';
import {wireDive} from '../support/wire-records';
import {describeEachApi} from './each-api';

describeEachApi(api => {
  const refresh = ({refreshToken}) => api.post('/auth/refresh', {refreshToken});

  test('is healthy', async () => {
    expect(await api.request('GET', '/health')).toMatchObject({
      status: 200,
      body: {ok: true},
    });
  });

  test('signs in once with the mailed code', async () => {
    const email = newEmail();
    expect((await api.post('/auth/code', {email})).body).toEqual({sent: true});
    const code = api.codeFor(email);
    expect(code).toMatch(/^\d{8}$/);

    const {body} = await api.post('/auth/verify', {email, code});
    expect(grantSchema.parse(body)).toEqual(body);
    expect(await outcomeOf(api.post('/auth/verify', {email, code}))).toBe(
      'expired_code',
    );
  });

  test('answers a known address as it does an unknown one', async () => {
    const {email} = await api.caller();
    const known = await api.post('/auth/code', {email});
    const unknown = await api.post('/auth/code', {email: newEmail()});
    expect([known.status, known.body]).toEqual([unknown.status, unknown.body]);
  });

  test('finds the same account however the address is typed', async () => {
    const {email, accountId} = await api.caller();
    expect(await api.signIn(`  ${email.toUpperCase()} `)).toMatchObject({
      accountId,
    });
  });

  test('takes only the newest code, and only for its own address', async () => {
    const [email, other] = [newEmail(), newEmail()];
    const verify = code => outcomeOf(api.post('/auth/verify', {email, code}));
    await api.post('/auth/code', {email});
    const older = api.codeFor(email);
    await api.post('/auth/code', {email});
    await api.post('/auth/code', {email: other});

    expect(await verify(older)).toBe('wrong_code');
    expect(await verify(api.codeFor(other))).toBe('wrong_code');
    expect(await verify(api.codeFor(email))).toBe(200);
  });

  test.each([
    ['/auth/code', {email: 'no address'}, 'email'],
    ['/auth/code', {email: 'a@example.com\r\nBcc: b@example.com'}, 'email'],
    ['/auth/code', {email: 'a@example.com, b@example.com'}, 'email'],
    ['/auth/code', {email: 'a@example.com', language: 'xx'}, 'language'],
    ['/auth/verify', {email: 'a@example.com', code: '1234'}, 'code'],
    ['/auth/refresh', {}, 'refreshToken'],
    ['/auth/logout', {refreshToken: 7}, 'refreshToken'],
    ['/auth/code', '{"email":', undefined],
    ['/auth/code', '[]', undefined],
  ])('%s refuses %j', async (route, body, field) => {
    const answer = await api.post(route, body);
    expect(answer.status).toBe(400);
    expect(answer.body).toEqual({
      error: {code: 'invalid_request', message: expect.any(String), field},
    });
  });

  test('rotates the refresh token, and repeats a lost answer', async () => {
    const caller = await api.caller();
    const {body: lost} = await refresh(caller);
    const {body: again} = await refresh(caller);

    expect(lost.refreshToken).not.toBe(caller.refreshToken);
    expect(again).toMatchObject({
      accountId: caller.accountId,
      refreshToken: lost.refreshToken,
    });
    expect(
      await outcomeOf(
        api.request('DELETE', '/account', {token: again.accessToken}),
      ),
    ).toBe(204);
  });

  test('ends the sign-in when an older refresh token comes back', async () => {
    const caller = await api.caller();
    const {body: second} = await refresh(caller);
    const {body: third} = await refresh(second);

    expect(await outcomeOf(refresh(caller))).toBe('invalid_refresh_token');
    expect(await outcomeOf(refresh(third))).toBe('invalid_refresh_token');
    expect((await caller.sync()).error.code).toBe('unauthorized');
  });

  test('signs out one device, any number of times', async () => {
    const phone = await api.caller();
    const tablet = await api.caller(phone.email);
    const logOut = () =>
      outcomeOf(api.post('/auth/logout', {refreshToken: phone.refreshToken}));

    expect([await logOut(), await logOut()]).toEqual([204, 204]);
    expect((await phone.sync()).error.code).toBe('unauthorized');
    expect(await outcomeOf(refresh(phone))).toBe('invalid_refresh_token');
    expect(await outcomeOf(refresh(tablet))).toBe(200);
  });

  test.each([
    ['POST', '/sync'],
    ['POST', '/photos'],
    ['GET', '/photos/any'],
    ['DELETE', '/account'],
    ['GET', '/a-route-added-later'],
  ])('%s %s needs an access token', async (method, route) => {
    const {refreshToken} = await api.caller();
    for (const token of [undefined, randomUUID(), refreshToken]) {
      expect(await api.request(method, route, {token})).toMatchObject({
        status: 401,
        body: {error: {code: 'unauthorized'}},
      });
    }
  });

  test('answers an unknown route in JSON', async () => {
    const {token} = await api.caller();
    expect(await outcomeOf(api.request('GET', '/nowhere', {token}))).toBe(
      'not_found',
    );
  });

  test('deletes an account for every device, and starts afresh after', async () => {
    const {email, token, accountId} = await api.caller();
    const tablet = await api.caller(email);
    await tablet.sync([wireDive()]);

    expect(await outcomeOf(api.request('DELETE', '/account', {token}))).toBe(
      204,
    );
    expect((await tablet.sync()).error.code).toBe('unauthorized');
    expect(await outcomeOf(refresh(tablet))).toBe('invalid_refresh_token');

    const returning = await api.caller(email);
    expect(returning.accountId).not.toBe(accountId);
    expect(await returning.pullAll()).toEqual([]);
  });
});
