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
