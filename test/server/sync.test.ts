import {findRecords} from '../../server/sync/record-table';
import {
  edited,
  plainJpeg,
  wireDive,
  wireDives,
  wirePhoto,
} from '../support/wire-records';
import {serverForFile} from './server-for-file';

const server = serverForFile();

test('sends a device what it lacks, but not what it has just pushed', async () => {
  const phone = await server.caller();
  const tablet = await server.caller(phone.email);
  const [own, other] = wireDives(2);

  expect(await phone.sync([own])).toMatchObject({records: [], cursor: 1});
  await tablet.sync([other]);
  expect(await phone.sync([edited(own, {leadKg: 4}, 1)])).toMatchObject({
    records: [other],
    cursor: 3,
    more: false,
  });
});

test('a reader and 8 writers each end up with every record', async () => {
  const {email} = await server.caller();
  const devices = [];
  for (let count = 0; count < 9; count++) {
    devices.push({...(await server.caller(email)), seen: new Set()});
  }
  async function exchange(device, changes) {
    const {records} = await device.sync(changes);
    [...changes, ...records].forEach(({id}) => device.seen.add(id));
  }

  await Promise.all(
    devices.map(async (device, index) => {
      for (let round = 0; round < 20; round++) {
        await exchange(device, wireDives(index === 0 ? 0 : 3));
      }
    }),
  );
  await Promise.all(devices.map(device => exchange(device, [])));

  expect(devices.map(({seen}) => seen.size)).toEqual(Array(9).fill(480));
});

test('notices a restored database, even once it has passed the cursor again', async () => {
  const phone = await server.caller();
  const tablet = await server.caller(phone.email);
  await tablet.sync([wireDive()]);
  const dump = await server.dump();
  await phone.sync([wireDive()]);

  await server.restore(dump);

  expect(await tablet.sync(wireDives(5))).toMatchObject({cursor: 6});
  expect(await phone.sync()).toMatchObject({reset: true});
});

test('notices a restore that loses only an upload', async () => {
  const phone = await server.caller();
  const photo = wirePhoto(wireDive());
  await phone.sync([photo]);
  const dump = await server.dump();
  await phone.upload(photo.id, await plainJpeg());
  await phone.sync();

  await server.restore(dump);

  expect(await phone.sync()).toMatchObject({reset: true});
});

test('looks records up by key in an account that the statistics have not seen', async () => {
  const {pool} = server.context;
  await (await server.caller()).sync(wireDives(500));
  await pool.query('ANALYZE records');
  const {sync, accountId} = await server.caller();
  const dives = wireDives(500);
  await sync(dives);

  const spy = {query: jest.fn(async _statement => ({rows: []}))};
  await findRecords(
    spy as never,
    accountId,
    dives.map(({id}) => id),
  );
  const [text, values] = spy.query.mock.calls[0];
  const plan = JSON.stringify(
    (await pool.query(`EXPLAIN ${text}`, values)).rows,
  );

  expect(plan).toContain('records_pkey');
  expect(plan).not.toContain('Filter');
});

test('compresses a page', async () => {
  const {sync, token} = await server.caller();
  await sync(wireDives(50));
  const {headers} = await server.post(
    '/sync',
    {protocol: 1, cursor: 0, anchor: null, changes: []},
    token,
  );
  expect(headers.get('content-encoding')).toMatch(/gzip|br/);
});
