import {once} from 'node:events';
import {request} from 'node:http';
import {createThrowawayDatabase} from '../../dev/postgres';
import {DAY_MS} from '../../models/calendar';
import {scripts} from '../../package.json';
import {newEmail, outcomeOf, tally} from '../support/api-client';
import {assistantOf} from '../support/assistant';
import {
  buildServer,
  BUILT_SERVER,
  createDeployment,
  type Deployment,
  REJECTED_EMAIL,
} from '../support/deployment';
import {startModelServer} from '../support/model-server';
import {plainImage, wireDive, wirePhoto} from '../support/wire-records';

let deployment: Deployment;

beforeAll(buildServer, 180_000);
beforeEach(async () => {
  deployment = await createDeployment();
});
afterEach(() => deployment.close());

test('the built server migrates, signs a diver in by SMTP, and keeps a dive and its photo', async () => {
  const server = await deployment.start(BUILT_SERVER);
  const email = newEmail();
  await server.post('/auth/code', {email, language: 'ru'});
  expect(server.inbox.list(email)).toMatchObject([
    {
      subject: expect.stringContaining('ваш код'),
      text: expect.stringContaining('Введите'),
    },
  ]);
  expect(deployment.senders).toEqual(['"Leadline" <hello@example.com>']);

  const caller = await server.caller(email);
  const dive = wireDive();
  const photo = wirePhoto(dive);
  await caller.sync([dive, photo]);
  for (const [format, outcome] of [
    ['jpeg', 200],
    ['png', 200],
    ['tiff', 'unsupported_photo'],
  ] as const) {
    const image = await plainImage().toFormat(format).toBuffer();
    expect(await outcomeOf(caller.upload(photo.id, image))).toBe(outcome);
  }
  expect(await outcomeOf(server.request('GET', '/dev/inbox', caller))).toBe(
    'not_found',
  );
  expect(await server.stop('SIGINT')).toMatchObject({code: 0});

  const returning = await (await deployment.start(BUILT_SERVER)).caller(email);
  expect(await returning.pullAll()).toEqual([dive, photo]);
  expect(await outcomeOf(returning.download(photo.id))).toBe(200);
});

test('the built server refuses a phone’s own pass, and takes one from its operator', async () => {
  const server = await deployment.start(BUILT_SERVER);
  const caller = await server.caller();
  const assistant = assistantOf(server, caller);
  const grant = (email: string) =>
    deployment.launch([scripts['grant-pass'].replace('node ', ''), email])
      .exited;

  expect(await outcomeOf(assistant.claim())).toBe('pass_refused');
  expect(await outcomeOf(assistant.ask())).toBe('assistant_unavailable');
  expect(await assistant.status()).toMatchObject({
    available: false,
    sellsPasses: false,
    freeUntil: null,
    passUntil: null,
  });

  expect(await grant('nobody@example.com')).toEqual({
    code: 1,
    output: expect.stringContaining('has no account'),
  });
  expect(await grant(caller.email.toUpperCase())).toMatchObject({code: 0});
  const {passUntil, serverTime} = await assistant.status();
  expect((passUntil - serverTime) / DAY_MS).toBeCloseTo(30);
});

test('the built server answers with the model that its settings name', async () => {
  const model = await startModelServer();
  const server = await deployment.start(BUILT_SERVER, model.settings);
  const {body} = await assistantOf(server, await server.caller())
    .ask()
    .finally(model.close);
  expect(body.destinationIds).toEqual(['bonaire']);
});

test('logs why a mail was refused, without the recipient', async () => {
  const server = await deployment.start(BUILT_SERVER);
  await server.post('/auth/code', {email: REJECTED_EMAIL});

  const {output} = await server.stop('SIGTERM');
  expect(output).toContain('"route":"/auth/code"');
  expect(output).toContain('user unknown');
  expect(output).not.toContain(REJECTED_EMAIL);
});

test('refuses to start on a database that cannot store all of Unicode', async () => {
  const database = await createThrowawayDatabase(
    "TEMPLATE template0 ENCODING 'LATIN1' LOCALE 'C'",
  );
  const {exited} = deployment.launch(BUILT_SERVER, {
    DATABASE_URL: database.url,
  });

  expect(await exited.finally(database.drop)).toEqual({
    code: 1,
    output: expect.stringContaining('encoding is LATIN1, expected UTF8'),
  });
});

test('finishes a request under way before it shuts down', async () => {
  const server = await deployment.start(BUILT_SERVER);
  const slow = request(`${server.url}/auth/code`, {
    method: 'POST',
    headers: {'Content-Type': 'application/json', Expect: '100-continue'},
  });
  await once(slow, 'continue');

  const stopped = server.stop('SIGTERM');
  while (await server.request('GET', '/health').catch(() => null)) {}
  const [answer] = await once(
    slow.end(JSON.stringify({email: newEmail()})),
    'response',
  );

  expect(answer.resume().statusCode).toBe(200);
  expect(await stopped).toEqual({
    code: 0,
    output: expect.stringContaining('stopped'),
  });
});

test.each([
  ['', {200: 60, rate_limited: 1}],
  ['1', {200: 61}],
])(
  'believes X-Forwarded-For only behind a proxy: TRUST_PROXY=%s',
  async (TRUST_PROXY, outcomes) => {
    const server = await deployment.start(BUILT_SERVER, {TRUST_PROXY});
    const askForCode = index =>
      server.request('POST', '/auth/code', {
        body: {email: newEmail()},
        headers: {'X-Forwarded-For': `192.0.2.${index}`},
      });
    expect(await tally(61, askForCode)).toEqual(outcomes);
  },
);

test.each([
  [
    {TOKEN_SECRET: '', MAIL_FROM: ''},
    'MAIL_FROM is not set.\nTOKEN_SECRET is not set.',
  ],
  [{TOKEN_SECRET: 'hunter2'}, 'TOKEN_SECRET must have 32 characters or more.'],
  [{MODEL_URL: 'http://127.0.0.1/hunter2'}, 'MODEL_NAME is not set.'],
  [{SMTP_URL: 'hunter2'}, 'SMTP_URL must be an smtp:// or smtps:// address.'],
  [{DATABASE_URL: 'hunter2'}, 'DATABASE_URL must start with postgresql://'],
  [{PORT: '70000'}, 'PORT must be a port number.'],
  [{TRUST_PROXY: 'true'}, 'TRUST_PROXY must be the number of proxies'],
  [{PHOTO_DIR: 'package.json/photos'}, 'PHOTO_DIR cannot be used'],
])('refuses to start with %j', async (overrides, message) => {
  const {code, output} = await deployment.launch(BUILT_SERVER, overrides)
    .exited;
  expect(code).toBe(1);
  expect(output).toContain(message);
  expect(output).not.toContain('hunter2');
});
