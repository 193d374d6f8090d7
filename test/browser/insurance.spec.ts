import {localInstant} from '../../models/calendar';
import {PROFILE_ID} from '../../models/profile';
import {formatterFor} from '../../translation/formatter';
import {creation} from '../support/local-data';
import {expect, test} from './support/fixtures';
import {inDays, openKit} from './support/kit';

const AMBER = 'rgb(138, 82, 0)';
const RED = 'rgb(179, 38, 30)';
const BANNER = 'Your dive insurance ends in 20 days.';

function policy(insurer, firstDay, lastDay) {
  return creation('insurance', {
    insurer,
    validFrom: inDays(firstDay),
    validTo: inDays(lastDay),
  });
}

async function addPolicy({press, fill, pickDate}, daysLeft) {
  await press('Add insurance');
  await fill({Insurer: 'Reef Cover', 'Policy number': 'RC-1'});
  await pickDate('Valid until', inDays(daysLeft));
  await press('Save');
}

function expectRemindersIn(phone, days) {
  return expect
    .poll(async () =>
      (await phone.device()).reminders.map(({atEpochMs}) => atEpochMs),
    )
    .toEqual(days.map(day => localInstant(inDays(day), '09:00')));
}

test('check 7: a policy that ends in 20 days shows the amber expiring state', async ({
  phone,
}) => {
  const {row} = await openKit(phone, 'Cards', [policy('Reef Cover', -345, 20)]);
  await expect(row('Reef Cover').getByText('Expiring')).toHaveCSS(
    'color',
    AMBER,
  );
  await expect(row(BANNER)).toBeVisible();
});

test('each policy shows its state', async ({phone}) => {
  const {row} = await openKit(phone, 'Cards', [
    policy('Cover A', -300, 31),
    policy('Cover B', -300, 30),
    policy('Cover C', -300, 0),
    policy('Cover D', 90, 100),
    policy('Cover E', -300, -1),
  ]);
  await expect(row(/^Cover/)).toHaveText([
    /Valid$/,
    /Expiring$/,
    /Expiring$/,
    /Not started$/,
    /Expired$/,
  ]);
  await expect(row('Cover E').getByText('Expired')).toHaveCSS('color', RED);
});

test('saving the first policy asks for permission, and deleting it cancels its reminders', async ({
  phone,
}) => {
  const kit = await openKit(phone, 'Cards');
  await expect(kit.text('No cards yet')).toBeVisible();
  expect((await phone.device()).notifications).toBe('unasked');
  await addPolicy(kit, 40);
  await expectRemindersIn(phone, [10, 33]);

  await kit.row('Reef Cover').click();
  await kit.press('Delete policy');
  await kit.press('Delete');
  await expectRemindersIn(phone, []);
});

test('with permission denied the banner alone warns, until the diver allows it', async ({
  phone,
  page,
}) => {
  await phone.set({notifications: 'denied'});
  const kit = await openKit(phone, 'Cards');
  await addPolicy(kit, 20);
  await kit.row(BANNER).click();
  await expect(kit.text('Notifications are off')).toBeVisible();
  await expectRemindersIn(phone, []);

  await phone.set({notifications: 'granted'});
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );
  await expectRemindersIn(phone, [13]);
  await expect(kit.text('Notifications are off')).toBeHidden();
});

test('reminders follow a policy, a language and a switch that change on another device', async ({
  phone,
}) => {
  const cover = policy('Reef Cover', -10, 50);
  const {row, press} = await openKit(phone, 'Cards', [cover]);
  async function receive(type, id, update) {
    await phone.seed([{type, id, update}]);
    await phone.sync();
  }
  await row('Reef Cover').click();
  await press('Remind me before it ends');
  await expectRemindersIn(phone, [20, 43]);

  await receive('insurance', cover.id, {validTo: inDays(60)});
  await expectRemindersIn(phone, [30, 53]);

  await receive('profile', PROFILE_ID, {language: 'ru'});
  await expect
    .poll(async () => (await phone.device()).reminders[0].body)
    .toContain(formatterFor('ru', 'metric').date(inDays(60), 'dayAndMonth'));

  await receive('profile', PROFILE_ID, {insuranceReminders: false});
  await expectRemindersIn(phone, []);
});

test('adding the next policy ends the warnings', async ({phone, page}) => {
  const {row, press, field, text} = await openKit(phone, 'Cards', [
    policy('Reef Cover', -345, 20),
  ]);
  const tab = page.getByRole('tab', {name: 'Cards'});
  await expect(tab).toHaveAccessibleName(`Cards ${BANNER}`);
  await row(BANNER).click();
  await press('Add the next policy');
  await expect(field('Insurer')).toHaveValue('Reef Cover');
  await row('One year').click();
  await press('Save');
  await expect(text('Another policy takes over without a gap.')).toBeVisible();

  await press('Back');
  await expect(row('Reef Cover')).toHaveText([/Expiring$/, /Not started$/]);
  await expect(row(BANNER)).toBeHidden();
  await expect(tab).toHaveAccessibleName('Cards');
});

test('an end before the start is refused under its field, until either date is put right', async ({
  phone,
}) => {
  const kit = await openKit(phone, 'Cards');
  await addPolicy(kit, -1);
  await expect(kit.errorOf('Valid until')).toHaveText(
    'The end can’t be before the start.',
  );
  expect(await kit.count('insurance')).toBe(0);

  await kit.pickDate('Valid from', inDays(-8));
  await expect(kit.errorOf('Valid until')).toBeHidden();
  await kit.press('Save');
  await expect(kit.row('Your dive insurance ended on')).toBeVisible();
});

test('the switch in Settings asks, schedules and cancels, and signing out cancels too', async ({
  phone,
  page,
}) => {
  const {press} = await openKit(phone, 'Cards', [
    policy('Reef Cover', -10, 50),
  ]);
  const notifications = page.getByRole('switch', {name: 'Notifications'});
  await phone.openTab('More');
  for (const days of [[], [20, 43], [], [20, 43]]) {
    await notifications.click();
    await expect(notifications).toBeChecked({checked: days.length > 0});
    await expectRemindersIn(phone, days);
  }

  await press('Sign out');
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Sign out', exact: true})
    .click();
  await expectRemindersIn(phone, []);
});
