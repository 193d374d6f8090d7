import {creation, newDive} from '../support/local-data';
import {expect, test} from './support/fixtures';
import {inDays, openKit} from './support/kit';
import {logbookOn} from './support/logbook';

test('the profile refuses a bad value, then saves and carries the dive numbers on', async ({
  phone,
  page,
}) => {
  const {errorOf, fill, press, row} = await openKit(phone, 'More', [newDive()]);
  await row('Add your name').click();
  await row('Dives before this logbook').click();
  await fill({
    Name: 'Łucja Nowak',
    'Body weight': '6',
    Height: '168',
    'Number of dives': '40',
  });
  await press('Save');
  await expect(errorOf('Body weight')).toContainText('20 to 250 kg');

  await fill({'Body weight': '61,5'});
  await press('Save');
  await expect(row('Łucja Nowak')).toContainText('61.5 kg · 168 cm');
  await phone.openTab('Log');
  await expect(logbookOn(page).rows).toHaveText([/^41House Reef/]);
});

test('imperial units apply at once, and the profile takes pounds, feet and inches', async ({
  phone,
  page,
}) => {
  const {choose, fill, press, row} = await openKit(phone, 'More', [newDive()]);
  const pick = (name, value) =>
    page
      .getByRole('radiogroup', {name})
      .getByRole('radio', {name: value, exact: true})
      .click();
  await row('Units').click();
  await choose('Imperial');
  await row('Profile').click();
  await fill({'Body weight': '181'});
  await row('Height:').click();
  await pick('Feet', '5');
  await pick('Inches', '11');
  await press('Save');
  await expect(row('Profile')).toContainText('181 lb · 5 ft 11 in');
  await phone.openTab('Log');
  await expect(row('House Reef')).toContainText('59 ft');

  await phone.openTab('More');
  await row('Units').click();
  await choose('Metric');
  await expect(row('Profile')).toContainText('82.1 kg · 180 cm');
});

test('a shoe size picked by its US equivalent is saved as the EU size', async ({
  phone,
}) => {
  const {choose, press, row} = await openKit(phone, 'More');
  await row('Units').click();
  await choose('Imperial');
  await row('Profile').click();
  await row('Shoe size:').click();
  await choose('US men 10.5');
  await press('Save');

  await row('Profile').click();
  await expect(row('Shoe size:')).toHaveText('EU 44');
});

test('the notifications switch cancels and restores the reminders', async ({
  phone,
  page,
}) => {
  const reminderCount = async () => (await phone.device()).reminders.length;
  const toggle = page.getByRole('switch', {name: 'Notifications'});
  await phone.set({notifications: 'granted'});
  const {text} = await openKit(phone, 'More', [
    creation('insurance', {
      insurer: 'Bluewater',
      validFrom: inDays(-10),
      validTo: inDays(90),
    }),
  ]);
  await expect.poll(reminderCount).toBe(2);

  await toggle.click();
  await expect.poll(reminderCount).toBe(0);
  await toggle.click();
  await expect.poll(reminderCount).toBe(2);

  await phone.set({notifications: 'denied'});
  await page.reload();
  await phone.openTab('More');
  await expect(text(/^Blocked in your phone’s settings/)).toBeVisible();
});

test('sync status shows what waits and what was refused, until it is put right', async ({
  phone,
  page,
}) => {
  const {button, field, press, row, text} = await openKit(phone, 'Log');
  await phone.setAirplaneMode(true);
  await press('Log a dive');
  await logbookOn(page).fillDive('Blue Corner');
  await press('Save dive');
  await phone.openTab('More');
  await press('Sync Offline');
  await expect(text('1 dive')).toBeVisible();
  await expect(button('Sync now')).toBeDisabled();

  // The forms let no bad value through, so this one is spoilt on its way.
  await page.route('**/sync', route =>
    route.continue({
      postData: route
        .request()
        .postData()
        .replace('"maxDepthM":18', '"maxDepthM":999'),
    }),
  );
  await phone.setAirplaneMode(false);
  await expect(row('1 dive · Blue Corner')).toContainText('isn’t allowed');
  await row('1 dive · Blue Corner').click();
  await expect(field('Site')).toHaveValue('Blue Corner');
  await press('Close');

  await page.unroute('**/sync');
  await press('Sync now');
  await expect(text('Everything is synced')).toBeVisible();
  await expect(text(/^Last synced/)).toBeVisible();
});

test('a screen that fails keeps its way back, and can be tried again', async ({
  phone,
  errors,
}) => {
  const {field, press, text} = await openKit(phone, 'More');
  await phone.query('ALTER TABLE dives RENAME COLUMN comfort TO misplaced');
  await press('Suit & weight');
  await expect(text('Something went wrong')).toBeVisible();
  await press('Back');
  await press('Suit & weight');
  await expect(text('Something went wrong')).toBeVisible();

  await phone.query('ALTER TABLE dives RENAME COLUMN misplaced TO comfort');
  await press('Try again');
  await expect(field('Water temperature')).toBeVisible();
  for (const error of errors.splice(0)) {
    expect(error).toContain('no such column');
  }
});
