import type {Page} from '@playwright/test';
import type {SqlDriver} from '../../services/ports';
import {DRIVER_CASES} from '../support/driver-suite';
import {expect, test} from './support/fixtures';

async function openInPage(page: Page, name: string): Promise<SqlDriver> {
  const driver = await page.waitForFunction(
    file => window.leadline?.adapters.databases.open(file),
    name,
  );
  return {
    query: (...call) => driver.evaluate((db, args) => db.query(...args), call),
    batch: statements =>
      driver.evaluate((db, all) => db.batch(all), statements),
  };
}

test('the browser’s SQLite passes the driver tests', async ({
  phone: {page},
}) => {
  for (const [index, {name, run, expected}] of DRIVER_CASES.entries()) {
    const driver = await openInPage(page, `case-${index}.db`);
    expect.soft(await run(driver), name).toEqual(expected);
  }
});

test('a reload in the middle of a write keeps all of it or none', async ({
  phone: {page},
}) => {
  const ROWS = 300_000;
  let driver = await openInPage(page, 'reloads.db');
  await driver.batch([['CREATE TABLE saved (n)'], ['CREATE TABLE cut (n)']]);

  for (let round = 1; round <= 3; round++) {
    await driver.batch([['INSERT INTO saved VALUES (?)', [round]]]);
    await page.evaluate(
      sql => {
        void window.leadline.openDatabases.get('reloads.db').batch([[sql]]);
      },
      `WITH RECURSIVE c(n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM c LIMIT ${ROWS})
      INSERT INTO cut SELECT n FROM c`,
    );
    await page.reload();
    driver = await openInPage(page, 'reloads.db');

    expect(
      await driver.query(
        `SELECT COUNT(*) AS saved, (SELECT COUNT(*) % ${ROWS} FROM cut) AS partial FROM saved`,
      ),
    ).toEqual([{saved: round, partial: 0}]);
  }
});

test('a removed database comes back empty', async ({phone: {page}}) => {
  await (await openInPage(page, 'gone.db')).batch([['CREATE TABLE t (n)']]);
  await page.evaluate(() =>
    window.leadline.adapters.databases.remove('gone.db'),
  );

  const driver = await openInPage(page, 'gone.db');
  expect(await driver.query('SELECT name FROM sqlite_master')).toEqual([]);
});
