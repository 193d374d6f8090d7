import {rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {outcomeOf} from '../support/api-client';
import {plainJpeg, wireDive, wirePhoto} from '../support/wire-records';
import {serverForFile} from './server-for-file';

const server = serverForFile();

test('answers 503, and never 401, while the database is away', async () => {
  const {token, refreshToken, email} = await server.caller();
  const {pool} = server.context;
  const refuse = () => Promise.reject(new Error('connect ECONNREFUSED'));
  jest.spyOn(pool, 'connect').mockImplementation(refuse);
  jest.spyOn(pool, 'query').mockImplementation(refuse);

  const outcomes = await Promise.all(
    [
      server.request('GET', '/health'),
      server.post('/auth/code', {email}),
      server.post('/auth/refresh', {refreshToken}),
      server.post('/sync', {}, token),
    ].map(outcomeOf),
  );
  expect(outcomes).toEqual(Array(4).fill('database_unavailable'));
});

test('outlives a connection that is cut in the middle of a push', async () => {
  const caller = await server.caller();
  const dive = wireDive();
  const blocker = await server.context.pool.connect();
  await blocker.query('BEGIN; SELECT FROM accounts FOR UPDATE');

  const push = caller.sync([dive]);
  let cut;
  do {
    cut = await blocker.query(
      `SELECT pg_terminate_backend(pid) FROM pg_locks
       WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))`,
    );
  } while (cut.rowCount === 0);
  const answer = await push;
  await blocker.query('ROLLBACK');
  blocker.release();

  expect(answer.error.code).toBe('database_unavailable');
  await caller.sync([dive]);
  expect(await caller.pullAll()).toEqual([dive]);
});

describe('photos', () => {
  const photo = wirePhoto(wireDive());
  let caller;
  let folder;
  beforeEach(async () => {
    caller = await server.caller();
    folder = path.join(server.context.photoDirectory, caller.accountId);
    await caller.sync([photo]);
  });

  test('a file that cannot be written is not acknowledged or counted', async () => {
    await writeFile(folder, 'a file where the folder should be');
    expect(await outcomeOf(caller.upload(photo.id, await plainJpeg()))).toBe(
      'internal',
    );
    expect((await server.dump()).photo_files).not.toContain(caller.accountId);
  });

  test('a file lost from the disk is missing until it is uploaded again', async () => {
    await caller.upload(photo.id, await plainJpeg());
    await rm(folder, {recursive: true});
    expect(await outcomeOf(caller.download(photo.id))).toBe('not_found');

    await caller.upload(photo.id, await plainJpeg());
    expect(await outcomeOf(caller.download(photo.id))).toBe(200);
  });

  test('an id that is a path is refused', async () => {
    const {body} = await caller.upload('../outside', await plainJpeg());
    expect(body.error).toMatchObject({code: 'invalid_request', field: 'id'});
  });

  test.each([
    ['multipart/form-data', 'no boundary'],
    [
      'multipart/form-data; boundary=b',
      '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut o',
    ],
  ])('a broken form is refused: %s', async (type, body) => {
    const headers = {'Content-Type': type};
    expect(
      await outcomeOf(
        server.request('POST', '/photos', {token: caller.token, body, headers}),
      ),
    ).toBe('invalid_request');
  });

  test('a range beyond the file gets a JSON error', async () => {
    await caller.upload(photo.id, await plainJpeg());
    const headers = {Range: 'bytes=999999-'};
    expect(
      await outcomeOf(
        server.request('GET', `/photos/${photo.id}`, {
          token: caller.token,
          headers,
        }),
      ),
    ).toBe('invalid_request');
  });
});
