import {newDive} from '../support/local-data';
import {expect, test} from './support/fixtures';
import {logbookOn} from './support/logbook';

test('check 12: Polish and imperial apply at once, and follow the account', async ({
  phone,
  page,
  secondPhone,
}) => {
  const {choose} = logbookOn(page);
  await phone.seed([18, 12, 9].map(maxDepthM => newDive({maxDepthM})));
  await phone.signIn();
  await phone.openTab('More');
  await page.getByRole('button', {name: 'Language'}).click();
  await choose('Polski');
  await page.getByRole('button', {name: 'Jednostki'}).click();
  await choose('Imperialne');
  await phone.openTab('Logbook');
  await phone.untilSynced();

  for (const {page: screen} of [phone, await secondPhone()]) {
    await expect(screen.getByRole('tab')).toHaveText([
      'Logbook',
      'Wyjazdy',
      'Sprzęt',
      'Karty',
      'Więcej',
    ]);
    await expect(screen.getByText('3 nurkowania')).toBeVisible();
    await expect(screen.getByText('59 ft')).toBeVisible();
  }
});

test.describe('on a German phone', () => {
  test.use({locale: 'de-DE'});

  test('dates and decimals are German', async ({phone, page}) => {
    await phone.seed([newDive({maxDepthM: 29.8})]);
    await phone.signIn();
    await expect(page.getByText('29,8 m')).toBeVisible();
    await expect(
      page.getByRole('heading', {name: '11. Dez. 2026'}),
    ).toBeVisible();
  });

  test('a language picked on the sign-in screen stays after signing in', async ({
    phone,
    page,
  }) => {
    const {choose, press} = logbookOn(page);
    await press('Deutsch');
    await choose('English');
    await expect(page.getByRole('heading', {name: 'Sign in'})).toBeVisible();
    await phone.signIn();
    await page.reload();
    await expect(page.getByText('No dives yet')).toBeVisible();
  });
});
