import {outcomeOf} from '../support/api-client';
import {plainJpeg, wirePhoto, wireRecord} from '../support/wire-records';
import {filesNamed, serverForFile} from './server-for-file';

const server = serverForFile();
const CARD_NUMBER = 'CARD-7731-0042';

const newCard = () =>
  wireRecord('certification', {
    agency: 'SSI',
    level: 'Open Water',
    cardNumber: CARD_NUMBER,
  });

/** Leaves an account's traces in every table. */
async function busyCaller() {
  const caller = await server.caller();
  const {email, refreshToken} = caller;
  const card = newCard();
  const photo = wirePhoto(card);
  await caller.sync([card, photo]);
  await caller.upload(photo.id, await plainJpeg());
  const {body: renewed} = await server.post('/auth/refresh', {refreshToken});
  await server.post('/auth/code', {email});
  await server.post('/auth/verify', {email, code: server.wrongCodeFor(email)});
  const secrets = [
    ...server.inbox.list(email).map(({code}) => code),
    ...[caller, renewed].flatMap(grant => [
      grant.accessToken,
      grant.refreshToken,
    ]),
  ];
  return {...caller, photo, secrets};
}

/** The count for an IP address belongs to no account. */
async function dumpWithoutIpCounts() {
  await server.context.pool.query(
    "DELETE FROM rate_counters WHERE key LIKE 'codesPerIp:%'",
  );
  const tables = Object.entries(await server.dump());
  return tables.map(([table, rows]) => [table, new Set(JSON.parse(rows))]);
}

test('deleting an account leaves every table and file as if it had never been', async () => {
  const other = await busyCaller();
  const before = await dumpWithoutIpCounts();
  const {token, accountId} = await busyCaller();
  expect(await filesNamed(server, accountId)).not.toEqual([]);

  await server.request('DELETE', '/account', {token});

  expect(await dumpWithoutIpCounts()).toEqual(before);
  expect(await filesNamed(server, accountId)).toEqual([]);
  expect(await outcomeOf(other.download(other.photo.id))).toBe(200);
});

test('every table either cascades from accounts or is cleared by name', async () => {
  const {rows} = await server.context.pool.query(
    `WITH RECURSIVE owned AS (
       SELECT 'accounts'::regclass::oid AS id
       UNION SELECT conrelid FROM pg_constraint JOIN owned ON confrelid = id AND confdeltype = 'c'
     ) SELECT id::regclass::text AS name FROM owned`,
  );
  const covered = [
    ...rows.map(({name}) => name),
    'sign_in_codes',
    'rate_counters',
  ];
  expect(Object.keys(await server.dump()).sort()).toEqual(covered.sort());
});

test('requests that race a deletion leave nothing behind', async () => {
  const image = await plainJpeg();
  for (let round = 0; round < 5; round++) {
    const caller = await busyCaller();
    const [deletion] = await Promise.all([
      outcomeOf(server.request('DELETE', '/account', {token: caller.token})),
      caller.upload(caller.photo.id, image),
      caller.sync([newCard()]),
      server.post('/auth/refresh', {refreshToken: caller.refreshToken}),
    ]);

    expect(deletion).toBe(204);
    expect(JSON.stringify(await server.dump())).not.toContain(caller.accountId);
    expect(await filesNamed(server, caller.accountId)).toEqual([]);
  }
  expect(server.logs.join()).not.toContain('"status":5');
});

test('no response may be stored in an HTTP cache', async () => {
  const caller = await busyCaller();
  const responses = [
    await caller.download(caller.photo.id),
    await server.request('GET', '/assistant/status', caller),
    await server.post('/auth/refresh', {refreshToken: caller.refreshToken}),
  ];
  expect(
    responses.map(({status, headers}) => [
      status,
      headers.get('cache-control'),
    ]),
  ).toEqual(Array(3).fill([200, 'no-store']));
});

test('the database holds no code or token', async () => {
  const {secrets} = await busyCaller();
  const stored = JSON.stringify(await server.dump());
  expect(secrets.filter(secret => stored.includes(secret))).toEqual([]);
});

test('the log holds no address, code, token or card number, even of a failed request', async () => {
  const {pool} = server.context;
  const caller = await busyCaller();
  await server.post('/sync', `{"cardNumber": ${CARD_NUMBER}`, caller.token);
  await server.request(
    'GET',
    `/photos/${caller.token}?token=${caller.token}`,
    caller,
  );
  await pool.query(
    'ALTER TABLE records ADD CONSTRAINT broken CHECK (false) NOT VALID',
  );
  const failure = await caller.sync([newCard()]);
  await pool.query('ALTER TABLE records DROP CONSTRAINT broken');

  expect(failure).toEqual({
    error: {code: 'internal', message: 'The server failed.'},
  });
  const log = server.logs.join();
  expect(log).toContain('broken');
  expect(log).toContain('"route":"/photos/:id"');
  const secrets = [
    ...caller.secrets,
    caller.email,
    CARD_NUMBER,
    'certification',
  ];
  expect(secrets.filter(secret => log.includes(secret))).toEqual([]);
});
