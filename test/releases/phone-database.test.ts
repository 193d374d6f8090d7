import {readdirSync, readFileSync} from 'node:fs';
import {openNodeSqlite} from '../../dev/node-sqlite';
import {version} from '../../package.json';
import {openLocalData} from '../../services/database/local-data';
import {createTestPhone, signedInPhone} from '../support/test-phone';
import {startTestServer} from '../support/test-server';
import {
  localContentsOf,
  RELEASE_EMAIL,
  RELEASES_FOLDER,
  syncedContentsOf,
} from './contents';

const RELEASES = readdirSync(RELEASES_FOLDER).flatMap(
  file => file.match(/^(.*)-phone\.db$/)?.[1] ?? [],
);

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test('this release has stored its database', () => {
  expect(RELEASES).toContain(version);
});

describe.each(RELEASES)('the database of release %s', release => {
  const read = ending =>
    readFileSync(`${RELEASES_FOLDER}/${release}-phone.${ending}`);
  const {fileName, synced, local} = JSON.parse(read('json'));

  test('opens whole, with its unsynced work', async () => {
    const data = await openLocalData(openNodeSqlite(read('db')), Date.now);
    expect(await syncedContentsOf(data)).toMatchObject(synced);
    expect(await localContentsOf(data)).toMatchObject(local);
  });

  test('is found by its email, and syncs whole to a new phone', async () => {
    const phone = await createTestPhone(server);
    phone.disk.databases.set(fileName, openNodeSqlite(read('db')));
    await phone.signIn(RELEASE_EMAIL);
    await phone.session.resolveAccountChange('upload');
    await phone.sync();

    const other = await signedInPhone(server, RELEASE_EMAIL);
    expect(await syncedContentsOf(other.account)).toMatchObject(synced);
    await phone.session.deleteAccount();
  });
});
