import type {SqlDriver, SqlValue, Statement} from '../../services/ports';

/** Imports no test framework, so that a browser page can run it too. */
interface DriverCase {
  name: string;
  /** Takes an empty database. */
  run(driver: SqlDriver): Promise<unknown>;
  expected: unknown;
}

const CREATE: Statement = [
  'CREATE TABLE samples (id TEXT NOT NULL PRIMARY KEY, words TEXT, whole INTEGER, part REAL)',
];

function insert(id: string, column = 'words', value: SqlValue = null) {
  return [
    `INSERT INTO samples (id, ${column}) VALUES (?, ?)`,
    [id, value],
  ] as const;
}

async function ids(driver: SqlDriver, where = '1', params?: SqlValue[]) {
  const rows = await driver.query<{id: string}>(
    `SELECT id FROM samples WHERE ${where} ORDER BY id`,
    params,
  );
  return rows.map(row => row.id);
}

async function failsWith(attempt: Promise<unknown>, cause: string) {
  try {
    await attempt;
    return false;
  } catch (error) {
    return (error as Error).message.includes(cause);
  }
}

function roundTrip(what: string, column: string, values: SqlValue[]) {
  return {
    name: `stores, finds and returns ${what}`,
    async run(driver: SqlDriver) {
      await driver.batch([
        CREATE,
        ...values.map((value, index) => insert(`${index}`, column, value)),
      ]);
      const sql = `SELECT ${column} AS value FROM samples WHERE ${column} = ?`;
      return Promise.all(values.map(value => driver.query(sql, [value])));
    },
    expected: values.map(value => [{value}]),
  };
}

export const DRIVER_CASES: DriverCase[] = [
  roundTrip('any text', 'words', [
    '',
    '007',
    'Łódź, Чёрное море 🐠',
    `it's "quoted"; -- ?\n\\`,
    'x'.repeat(64 * 1024),
  ]),
  roundTrip('whole numbers past 32 bits', 'whole', [
    0,
    -2,
    1_799_350_000_123,
    Number.MAX_SAFE_INTEGER,
  ]),
  roundTrip('fractions', 'part', [24.4, -1.5, 18, 0.0005]),
  {
    name: 'keeps null apart from empty text',
    async run(driver) {
      await driver.batch([CREATE, insert('a'), insert('b', 'words', '')]);
      return driver.query('SELECT words, whole FROM samples ORDER BY id');
    },
    expected: [
      {words: null, whole: null},
      {words: '', whole: null},
    ],
  },
  {
    name: 'takes an empty batch, and gives no rows as an empty list',
    async run(driver) {
      await driver.batch([]);
      await driver.batch([CREATE]);
      return ids(driver);
    },
    expected: [],
  },
  {
    name: 'undoes the whole of a failed batch, says why, and carries on',
    async run(driver) {
      await driver.batch([CREATE, insert('a')]);
      const failed = await failsWith(
        driver.batch([insert('b'), insert('a'), insert('c')]),
        'UNIQUE constraint failed',
      );
      await driver.batch([insert('d')]);
      return {failed, ids: await ids(driver)};
    },
    expected: {failed: true, ids: ['a', 'd']},
  },
  {
    name: 'runs nothing more once SQLite has rolled back by itself, as on a full disk',
    async run(driver) {
      await driver.batch([CREATE, insert('a')]);
      const failed = await failsWith(
        driver.batch([
          insert('b'),
          ["INSERT OR ROLLBACK INTO samples (id) VALUES ('a')"],
          insert('c'),
        ]),
        '',
      );
      return {failed, ids: await ids(driver)};
    },
    expected: {failed: true, ids: ['a']},
  },
  {
    name: 'says why a query failed, and carries on',
    async run(driver) {
      const failed = await failsWith(ids(driver), 'no such table');
      return {failed, rows: await driver.query('SELECT 1 AS one')};
    },
    expected: {failed: true, rows: [{one: 1}]},
  },
  {
    name: 'runs calls in order, and shows no query half a batch',
    async run(driver) {
      await driver.batch([CREATE]);
      const [before, , between, , after] = await Promise.all([
        ids(driver),
        driver.batch([insert('a'), insert('a')]).catch(() => {}),
        ids(driver),
        driver.batch([insert('b'), insert('c')]),
        ids(driver),
      ]);
      return {before, between, after};
    },
    expected: {before: [], between: [], after: ['b', 'c']},
  },
  {
    name: 'binds 999 parameters',
    async run(driver) {
      const all = Array.from({length: 999}, (_, index) => `${index}`);
      await driver.batch([
        CREATE,
        [`INSERT INTO samples (id) VALUES ${all.map(() => '(?)')}`, all],
      ]);
      return (await ids(driver, `id IN (${all.map(() => '?')})`, all)).length;
    },
    expected: 999,
  },
  {
    name: 'has UPSERT, window functions and a bound LIMIT',
    async run(driver) {
      const [sql, params] = insert('a', 'whole', 9);
      await driver.batch([
        CREATE,
        insert('a', 'whole', 1),
        insert('b', 'whole', 2),
        [
          `${sql} ON CONFLICT (id) DO UPDATE SET whole = excluded.whole`,
          params,
        ],
      ]);
      return driver.query(
        'SELECT id, ROW_NUMBER() OVER (ORDER BY whole) AS place FROM samples ORDER BY place LIMIT ? OFFSET ?',
        [1, 1],
      );
    },
    expected: [{id: 'a', place: 2}],
  },
];
