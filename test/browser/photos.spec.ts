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

test('a photo zooms on a pinch or a double tap, and a drag then moves it instead of the page', async ({
  phone,
  page,
}) => {
  const {press} = logbookOn(page);
  await openDive(phone);
  await addPhotos(phone, [await samplePhoto(), await samplePhoto()]);
  await press('Photo 1 of 2');
  const viewer = page.getByRole('dialog');
  const photo = viewer.locator('img').first();
  await photo.waitFor();
  const {width, height} = page.viewportSize();
  const box = () => photo.boundingBox();
  const scale = async () => (await box()).width / width;
  const touch = await page.context().newCDPSession(page);

  /** Each finger goes from one x to another, halfway down the screen. */
  async function slide(...fingers: Array<[number, number]>) {
    for (let step = 0; step <= 10; step++) {
      await touch.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints: fingers.map(([from, to], id) => ({
          id,
          x: from + ((to - from) * step) / 10,
          y: height / 2,
        })),
      });
    }
    await touch.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
  }

  await page.mouse.dblclick(width / 2, height / 2);
  await expect.poll(scale).toBeCloseTo(2.5);
  await slide([width - 10, 10]);
  await expect.poll(async () => (await box()).x).toBeCloseTo(-1.5 * width, 0);
  await expect(viewer).toContainText('Photo 1 of 2');
  await page.mouse.dblclick(width / 2, height / 2);
  await expect.poll(scale).toBeCloseTo(1);

  await slide([160, 40], [220, 340]);
  await expect.poll(scale).toBeGreaterThan(2);
  await press('Next');
  await expect.poll(scale).toBeCloseTo(1);
  await slide([10, width - 10]);
  await expect(viewer).toContainText('Photo 1 of 2');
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
