import {readFileSync} from 'node:fs';
import sharp from 'sharp';
import {expect, test} from './support/fixtures';

test('a picked photo is upright, scaled and bare, and an unreadable one is reported', async ({
  phone,
  page,
}) => {
  const sideways = await sharp({
    create: {width: 800, height: 400, channels: 3, background: 'teal'},
  })
    .withMetadata({orientation: 6})
    .jpeg()
    .toBuffer();
  const adapters = await page.waitForFunction(() => window.leadline?.adapters);

  let picking;
  await phone.pickFiles(async () => {
    picking = adapters.evaluate(async ({photoPicker, files}) => {
      const pick = await photoPicker.pick({
        source: 'library',
        maxSidePx: 200,
        limit: 5,
      });
      await files.copyIn(pick.photos[0].uri, 'photos/a/b');
      const bytes = await files.readBytes('photos/a/b');
      await files.remove('photos');
      return {pick, bytes, remains: await files.exists('photos/a/b')};
    });
  }, [
    {name: 'a.jpg', mimeType: 'image/jpeg', buffer: sideways},
    {name: 'b.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a photo')},
  ]);
  const {pick, bytes, remains} = await picking;

  expect(pick).toMatchObject({
    photos: [{width: 100, height: 200}],
    problem: 'unreadable',
  });
  const stored = await sharp(bytes).metadata();
  expect(stored).toMatchObject({format: 'jpeg', width: 100, height: 200});
  expect(stored.exif).toBeUndefined();
  expect(remains).toBe(false);
});

test('shared text and bytes arrive whole, also offline', async ({
  phone,
  page,
  context,
}) => {
  await page.getByRole('textbox').waitFor();
  await context.setOffline(true);

  const [csv, font] = await phone.sharedFiles(() =>
    page.evaluate(async () => {
      const {shareSheet, files} = window.leadline.adapters;
      await shareSheet.share([
        {name: 'a.csv', mimeType: 'text/csv', content: 'Łódź,18'},
        {
          name: 'b.ttf',
          mimeType: 'font/ttf',
          content: await files.readFont('SourceSans3-Bold'),
        },
      ]);
    }),
  );

  expect(csv).toMatchObject({name: 'a.csv', text: 'Łódź,18'});
  expect(
    font.bytes.equals(readFileSync('assets/fonts/SourceSans3-Bold.ttf')),
  ).toBe(true);
});

test('airplane mode blocks the API and outlasts a reload', async ({
  phone,
  page,
}) => {
  const health = () =>
    page.evaluate(() =>
      fetch('/api/health').then(
        ({status}) => status,
        () => 'unreachable',
      ),
    );

  await phone.setAirplaneMode(true);
  await page.reload();
  await expect(page.getByRole('textbox', {name: 'Email'})).toBeVisible();
  expect(await health()).toBe('unreachable');

  await phone.setAirplaneMode(false);
  expect(await health()).toBe(200);
});

test('a second tab says so, and takes over when the first closes', async ({
  phone,
  context,
}) => {
  await phone.page.getByRole('textbox').waitFor();
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByRole('alert')).toContainText('open in another tab');

  await phone.page.close();
  await expect(second.getByRole('textbox', {name: 'Email'})).toBeVisible();
});
