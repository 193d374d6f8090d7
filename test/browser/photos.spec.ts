import {newDive} from '../support/local-data';
import {expect, test} from './support/fixtures';
import {logbookOn} from './support/logbook';
import {samplePhoto} from './support/photos';

async function addPhotos(phone, files) {
  const {button, press} = logbookOn(phone.page);
  await press('Add photos');
  await phone.pickFiles(button('Choose from library'), files);
}

async function openDive(phone) {
  await phone.seed([newDive()]);
  await phone.signIn();
  await logbookOn(phone.page).row('House Reef').click();
}

test('check 3: a dive saved offline with a photo is pending, then syncs to a second phone', async ({
  phone,
  page,
  secondPhone,
}) => {
  const {button, fillDive, press, row} = logbookOn(page);
  await phone.signIn();
  await phone.setAirplaneMode(true);
  await press('Log a dive');
  await fillDive('Blue Corner');
  await press('Time, photos, notes and tags');
  await addPhotos(phone, await samplePhoto());
  await button('Photo 1 of 1').waitFor();
  await press('Save dive');
  await expect(row('Blue Corner')).toContainText('Pending');

  await phone.setAirplaneMode(false);
  await expect(row('Blue Corner')).not.toContainText('Pending');
  await phone.untilSynced();

  const other = logbookOn((await secondPhone()).page);
  await other.row('Blue Corner').click();
  const image = other.button('Photo 1 of 1').locator('img');
  await expect
    .poll(() => image.evaluate(img => img.naturalWidth))
    .toBeGreaterThan(0);
});

test('several photos are added at once, paged through and removed', async ({
  phone,
  page,
}) => {
  const {button, press} = logbookOn(page);
  await openDive(phone);
  await addPhotos(phone, [await samplePhoto(), await samplePhoto()]);
  await press('Photo 2 of 2');
  const viewer = page.getByRole('dialog');
  await expect(viewer).toContainText('Photo 2 of 2');
  await press('Previous');
  await expect(viewer).toContainText('Photo 1 of 2');

  await press('Remove photo');
  await press('Remove');
  await expect(viewer).toContainText('Photo 1 of 1');
  await press('Close');
  await expect(button('Photo 1 of 1')).toBeVisible();
});

test('a failed upload shows the retry icon until it gets through', async ({
  phone,
  page,
}) => {
  const {button, press} = logbookOn(page);
  await openDive(phone);
  await page.route('**/photos', route => route.fulfill({status: 503}), {
    times: 1,
  });
  await addPhotos(phone, await samplePhoto());
  await press('Retry upload');
  await phone.untilSynced();
  await expect(button('Retry upload')).toBeHidden();
});

test('a denied camera or an unreadable photo says so and keeps the dive', async ({
  phone,
  page,
}) => {
  const {button, press} = logbookOn(page);
  await openDive(phone);
  await phone.set({camera: 'denied'});
  await press('Add photos');
  await press('Take a photo');
  await expect(page.getByRole('alert')).toHaveText(/may not use the camera/);

  await phone.pickFiles(button('Choose from library'), {
    name: 'broken.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('no photo'),
  });
  await expect(page.getByRole('alert')).toHaveText(/couldn’t be read/);
  await press('Close');
  await expect(page.getByRole('heading', {name: 'House Reef'})).toBeVisible();
});
