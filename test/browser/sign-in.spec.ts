import {newDive} from '../support/local-data';
import {expect, test} from './support/fixtures';
import {logbookOn} from './support/logbook';

test('a visitor reaches only the sign-in screen, which names a bad address', async ({
  phone: {page},
}) => {
  const {field, press} = logbookOn(page);
  await field('Email').fill('marta@');
  await press('Send code');
  await expect(page.getByRole('alert')).toHaveText(/an address like/);
  await expect(page.getByRole('tab')).toHaveCount(0);
});

test('a resent code signs in when pasted with spaces', async ({
  phone,
  page,
}) => {
  const {field, press} = logbookOn(page);
  await field('Email').fill(` ${phone.email.toUpperCase()}`);
  await press('Send code');
  await field('Code').waitFor();
  const firstCode = await phone.latestCode();
  await press('Send a new code');
  await expect(page.getByText('A new code is on its way.')).toBeVisible();

  await field('Code').fill(firstCode);
  await expect(page.getByRole('alert')).toHaveText(/isn’t right/);

  const code = await phone.latestCode();
  await field('Code').fill(` ${code.slice(0, 4)} ${code.slice(4)} `);
  await expect(page.getByRole('tab')).toHaveCount(5);
});

test('a code that was guessed at too often asks for a new one', async ({
  phone,
  page,
}) => {
  const {field, press} = logbookOn(page);
  await field('Email').fill(phone.email);
  await press('Send code');
  for (const digit of '12345') {
    await Promise.all([
      page.waitForResponse('**/auth/verify'),
      field('Code').fill(digit.repeat(8)),
    ]);
    await page.getByRole('alert').waitFor();
  }
  await field('Code').fill(await phone.latestCode());
  await expect(page.getByRole('alert')).toHaveText(/no longer works/);
});

test('a first download that stops can be tried again', async ({
  phone,
  page,
}) => {
  const {field, press, row} = logbookOn(page);
  await phone.seed([newDive({site: 'Blue Corner'})]);
  await page.route('**/sync', route => route.abort());
  await field('Email').fill(phone.email);
  await press('Send code');
  await field('Code').waitFor();
  await field('Code').fill(await phone.latestCode());
  await expect(page.getByRole('alert')).toHaveText(/download stopped/);

  await page.unroute('**/sync');
  await press('Try again');
  await expect(row('Blue Corner')).toBeVisible();
});

test('a database that will not open is replaced by signing out and in', async ({
  phone,
  page,
}) => {
  const {press, row} = logbookOn(page);
  await phone.seed([newDive({site: 'Blue Corner'})]);
  await phone.signIn();
  await phone.query('INSERT INTO migrations (version) VALUES (999)');
  await page.reload();
  await expect(page.getByText('won’t open')).toBeVisible();

  await press('Sign out');
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Sign out'})
    .click();
  await phone.signIn();
  await expect(row('Blue Corner')).toBeVisible();
});
