import {storageOf} from '../../services/session/account-storage';
import {newDive} from '../support/local-data';
import {expect, test} from './support/fixtures';
import {kitOn, openKit} from './support/kit';
import {samplePhoto} from './support/photos';

/** What the phone still holds: its reminders, its photos, and whether any file has this text. */
async function leftOn(phone, text) {
  const files = await phone.page.evaluate(async wanted => {
    const found = [];
    async function walk(folder, path) {
      for await (const entry of folder.values()) {
        if (entry.kind === 'directory') {
          await walk(entry, `${path}/${entry.name}`);
        } else {
          const content = await (await entry.getFile()).text();
          found.push({path, hasText: content.includes(wanted)});
        }
      }
    }
    await walk(await navigator.storage.getDirectory(), '');
    return found;
  }, text);
  const {photoFolder} = storageOf(phone.email);
  return {
    database: files.some(file => file.hasText),
    photos: files.some(file => file.path.includes(photoFolder)),
    reminders: (await phone.device()).reminders.length > 0,
  };
}

const NOTHING = {database: false, photos: false, reminders: false};

async function addPhotoTo(phone, site) {
  const {button, press, row} = kitOn(phone);
  await row(site).first().click();
  await press('Add photos');
  await phone.pickFiles(button('Choose from library'), await samplePhoto());
  await button('Photo 1 of 1').waitFor();
}

test('signing out clears the phone, and signing in brings everything back', async ({
  phone,
  page,
}) => {
  const {button, choose, field, press, row, text} = kitOn(phone);
  const records = async () =>
    (
      await phone.query('SELECT id, type, data FROM live_records ORDER BY id')
    ).map(record => ({...record, data: JSON.parse(record.data)}));
  await phone.set({notifications: 'granted'});
  await phone.signInAsDemo();
  await addPhotoTo(phone, 'House Reef');
  await phone.openTab('More');
  await row('Units').click();
  await choose('Imperial');
  await press('Sign out');
  await expect(text(/^Everything is in your account/)).toBeVisible();
  const before = await records();
  expect(await leftOn(phone, 'Elphinstone')).toEqual({
    database: true,
    photos: true,
    reminders: true,
  });

  await press('Sign out');
  await field('Email').waitFor();
  expect(await leftOn(phone, 'Elphinstone')).toEqual(NOTHING);

  await phone.signIn();
  expect(await records()).toEqual(before);
  await expect(row('House Reef').first()).toContainText('37 ft');
  await row('House Reef').first().click();
  await expect(button('Photo 1 of 1').locator('img')).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
  for (const [tab, item] of [
    ['Trips', 'Azores'],
    ['Gear', 'Hydros Pro'],
    ['Cards', 'Advanced Open Water'],
  ]) {
    await phone.openTab(tab);
    await expect(page.getByRole('button', {name: item})).toBeVisible();
  }
});

test('signing out with unsynced work says what would be lost, and can be called off', async ({
  phone,
  page,
}) => {
  const {button, choose, count, field, press} = await openKit(phone, 'Log', [
    newDive(),
  ]);
  await phone.setAirplaneMode(true);
  await addPhotoTo(phone, 'House Reef');
  await choose('Cold');
  await phone.openTab('More');
  await press('Sign out');
  await expect(page.getByRole('dialog')).toContainText('• 1 dive • 1 photo');
  await press('Cancel');
  await expect(button('Sign out and lose them')).toBeHidden();
  expect(await count('photo')).toBe(1);

  await press('Sign out');
  await press('Sign out and lose them');
  await field('Email').waitFor();
  expect(await leftOn(phone, 'House Reef')).toEqual(NOTHING);
});

test('signing out warns of a photo whose record synced but whose file did not', async ({
  phone,
  page,
}) => {
  const {press} = await openKit(phone, 'Log', [newDive()]);
  await page.route('**/photos', route => route.abort());
  await addPhotoTo(phone, 'House Reef');
  await phone.openTab('More');
  await press('Sign out');

  await expect(page.getByRole('dialog')).toContainText('• 1 photo');
  expect(await phone.query('SELECT id FROM outbox')).toEqual([]);
});

test('sync status says when the account has no room for a photo', async ({
  phone,
  page,
}) => {
  const {press} = await openKit(phone, 'Log', [newDive()]);
  await page.route('**/photos', route =>
    route.fulfill({
      status: 413,
      json: {error: {code: 'photo_storage_full', message: 'Quota exceeded.'}},
    }),
  );
  await addPhotoTo(phone, 'House Reef');
  await phone.openTab('More');
  await press('Sync Some changes were refused');

  await expect(page.getByRole('alert')).toContainText(
    'no room for more photos',
  );
});

test('deleting the account needs its email and a connection, and leaves nothing', async ({
  phone,
}) => {
  const {button, field, fill, press, text} = await openKit(phone, 'Log', [
    newDive(),
  ]);
  await addPhotoTo(phone, 'House Reef');
  await phone.untilSynced();
  await phone.openTab('More');
  await press('Delete account');
  await fill({'Type your email to confirm': 'someone@example.com'});
  await expect(button('Delete everything')).toBeDisabled();

  await fill({'Type your email to confirm': phone.email.toUpperCase()});
  await phone.setAirplaneMode(true);
  await press('Delete everything');
  await expect(text(/^Couldn’t delete your account/)).toBeVisible();

  await phone.setAirplaneMode(false);
  await press('Delete everything');
  await expect(text('Your account was deleted.')).toBeVisible();
  await field('Email').waitFor();
  expect(await leftOn(phone, 'House Reef')).toEqual(NOTHING);

  await phone.signIn();
  await expect(text('No dives yet')).toBeVisible();
});
