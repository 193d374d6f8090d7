import './support/native-sqlite';
import {randomUUID} from 'node:crypto';
import {mkdirSync} from 'node:fs';
import {openNodeSqlite} from '../../dev/node-sqlite';
import {createDatabases} from '../../platform/databases';
import {migrate} from '../../services/database/migrations';
import {DRIVER_CASES} from '../support/driver-suite';
import {filesOnPhone, SANDBOX} from './support/native-fs';
import {runAsAndroid} from './support/phone';

const TABLES = 'SELECT name FROM sqlite_master';
const databases = createDatabases();
let name: string;

beforeEach(() => {
  name = randomUUID();
});

describe.each([
  ['Node', async () => openNodeSqlite()],
  ['iOS', () => databases.open(name)],
  [
    'Android',
    () => {
      runAsAndroid();
      return databases.open(name);
    },
  ],
])('the driver on %s', (_, open) => {
  test.each(DRIVER_CASES)('$name', async ({run, expected}) => {
    expect(await run(await open())).toEqual(expected);
  });
});

describe("the phone's database files", () => {
  test('one name is one database, and another name another', async () => {
    const [first, second, other] = await Promise.all(
      [name, name, randomUUID()].map(databases.open),
    );
    await first.batch([['CREATE TABLE reefs (id)']]);
    expect(await second.query(TABLES)).toEqual([{name: 'reefs'}]);
    expect(await other.query(TABLES)).toEqual([]);
  });

  test('a failed open rejects, and can be tried again', async () => {
    await expect(databases.open('later/log')).rejects.toThrow('Could not open');
    mkdirSync(`${SANDBOX}/later`);
    const driver = await databases.open('later/log');
    expect(await driver.query(TABLES)).toEqual([]);
  });

  test('removing waits for running calls, and leaves no file', async () => {
    const driver = await databases.open(name);
    await migrate(driver);
    const running = driver.query(
      'SELECT MIN(version) AS first FROM migrations',
    );
    await databases.remove(name);
    expect(await running).toEqual([{first: 1}]);
    expect(filesOnPhone()).toEqual([]);
  });

  test('removing a missing database is no error', async () => {
    await databases.remove(name);
    expect(filesOnPhone()).toEqual([]);
  });

  test('a late write fails, and never reaches the next database', async () => {
    const old = await databases.open(name);
    await databases.remove(name);
    await expect(old.batch([['CREATE TABLE reefs (id)']])).rejects.toThrow(
      'removed',
    );
    expect(await (await databases.open(name)).query(TABLES)).toEqual([]);
  });
});
