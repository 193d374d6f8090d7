import {
  type ApiClient,
  newEmail,
  outcomeOf,
  tally,
} from '../support/api-client';
import {
  createDeployment,
  type Deployment,
  type ServerProcess,
  SOURCE_SERVER,
} from '../support/deployment';
import {plainJpeg, wireDives, wirePhoto} from '../support/wire-records';

const DEVICES_PER_ACCOUNT = 4;
const ROUNDS = 12;

let deployment: Deployment;
let servers: ServerProcess[];

beforeEach(async () => {
  deployment = await createDeployment();
  // Started together, so that both try to migrate the empty database.
  servers = await Promise.all([
    deployment.start(SOURCE_SERVER),
    deployment.start(SOURCE_SERVER),
  ]);
});
afterEach(() => deployment.close());

test('the limits hold across both processes', async () => {
  const onBoth = (times, route, body) =>
    tally(times, index => servers[index % 2].post(route, body()));
  const email = newEmail();

  expect(await onBoth(12, '/auth/code', () => ({email}))).toEqual({
    200: 5,
    rate_limited: 7,
  });
  const code = servers[0].wrongCodeFor(email);
  expect(await onBoth(12, '/auth/verify', () => ({email, code}))).toEqual({
    wrong_code: 5,
    expired_code: 7,
  });
  expect(await onBoth(50, '/auth/code', () => ({email: newEmail()}))).toEqual({
    200: 48,
    rate_limited: 2,
  });

  await servers[0].stop('SIGKILL');
  expect(
    await outcomeOf(servers[1].post('/auth/code', {email: newEmail()})),
  ).toBe('rate_limited');
});

test('no acknowledged write is lost when one is killed under load', async () => {
  const [doomed, survivor] = servers;
  const image = await plainJpeg();
  const accounts = await Promise.all(
    servers.map(async server => ({
      grant: await server.signIn(newEmail()),
      acknowledged: [],
    })),
  );
  const doomedCalls = {answered: 0, failed: 0};

  /** Falls back on the survivor, as a load balancer would. */
  async function balanced(
    turn: number,
    call: (server: ApiClient) => Promise<any>,
  ) {
    if (turn % 2 === 0) {
      try {
        const answer = await call(doomed);
        if (++doomedCalls.answered === 30) {
          void doomed.stop('SIGKILL');
        }
        return answer;
      } catch {
        doomedCalls.failed += 1;
      }
    }
    return call(survivor);
  }

  async function runDevice({grant, acknowledged}, device: number) {
    for (let turn = device; turn < device + ROUNDS; turn++) {
      const dives = wireDives(10);
      const photo = wirePhoto(dives[0]);
      const {refused} = await balanced(turn, server =>
        server.callerFor(grant).sync([...dives, photo]),
      );
      const {status} = await balanced(turn, server =>
        server.callerFor(grant).upload(photo.id, image),
      );
      expect([refused, status]).toEqual([[], 200]);
      acknowledged.push(...dives, photo);
    }
  }

  await Promise.all(
    accounts.flatMap(account =>
      Array.from({length: DEVICES_PER_ACCOUNT}, (_, device) =>
        runDevice(account, device),
      ),
    ),
  );

  expect(doomedCalls.failed).toBeGreaterThan(0);
  const byId = records =>
    Object.fromEntries(records.map(record => [record.id, record]));
  for (const {grant, acknowledged} of accounts) {
    const caller = survivor.callerFor(grant);
    expect(byId(await caller.pullAll())).toEqual(byId(acknowledged));
    expect((await caller.sync()).latest).toBe(acknowledged.length);

    const photos = acknowledged.filter(({type}) => type === 'photo');
    expect(
      await tally(photos.length, index => caller.download(photos[index].id)),
    ).toEqual({200: DEVICES_PER_ACCOUNT * ROUNDS});
  }
});
