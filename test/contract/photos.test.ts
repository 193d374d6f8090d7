import {randomUUID} from 'node:crypto';
import sharp from 'sharp';
import type {SyncRecord} from '../../models/sync/protocol';
import {type Caller, outcomeOf} from '../support/api-client';
import {
  deleted,
  edited,
  plainImage,
  plainJpeg,
  wireDive,
  wirePhoto,
} from '../support/wire-records';
import {describeEachApi} from './each-api';

describeEachApi(api => {
  let phone: Caller;
  let dive: SyncRecord;
  let photo: SyncRecord;
  beforeEach(async () => {
    phone = await api.caller();
    dive = wireDive();
    photo = wirePhoto(dive);
    await phone.sync([dive, photo]);
  });

  test.each(['jpeg', 'png'] as const)(
    'serves a %s, known by its content, to another device',
    async format => {
      const image = await plainImage().toFormat(format).toBuffer();
      const {body} = await phone.upload(photo.id, image);
      expect(body).toEqual({
        remoteUrl: `/photos/${photo.id}`,
        anchor: expect.any(String),
      });
      const retry = await phone.upload(photo.id, image);
      expect(retry.body.remoteUrl).toBe(body.remoteUrl);

      const {token} = await api.caller(phone.email);
      const served = await api.request('GET', body.remoteUrl, {token});
      expect(served.headers.get('content-type')).toBe(`image/${format}`);
      expect(await sharp(served.body).metadata()).toMatchObject({
        format,
        width: 40,
        height: 30,
      });
    },
  );

  test('turns a photo upright and drops its location', async () => {
    const tagged = await plainImage()
      .withMetadata({orientation: 6})
      .withExifMerge({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '7/1 8/1 0/1'}})
      .jpeg()
      .toBuffer();
    expect((await sharp(tagged).metadata()).exif).toBeDefined();
    await phone.upload(photo.id, tagged);

    const {width, height, exif} = await sharp(
      (await phone.download(photo.id)).body,
    ).metadata();
    expect([width, height, exif]).toEqual([30, 40, undefined]);
  });

  test.each([
    ['text', async () => Buffer.from('not a photo')],
    ['an empty file', async () => Buffer.alloc(0)],
    ['a WebP', () => plainImage().webp().toBuffer()],
    ['an SVG', async () => Buffer.from('<svg width="9" height="9"/>')],
    [
      'half a JPEG',
      async () =>
        (await plainImage(900, 900).jpeg().toBuffer()).subarray(0, 2000),
    ],
  ])('refuses %s', async (_name, content) => {
    expect(await outcomeOf(phone.upload(photo.id, await content()))).toBe(
      'unsupported_photo',
    );
    expect(await outcomeOf(phone.download(photo.id))).toBe('not_found');
  });

  test('refuses a request without a file', async () => {
    expect(
      await outcomeOf(api.post('/photos', {id: photo.id}, phone.token)),
    ).toBe('invalid_request');
  });

  test('takes a file only for a photo record that has synced', async () => {
    for (const id of [randomUUID(), dive.id]) {
      expect(await outcomeOf(phone.upload(id, await plainJpeg()))).toBe(
        'not_found',
      );
    }
  });

  test.each(['photo', 'dive'])(
    'hides the file while its %s is deleted',
    async type => {
      const record = type === 'photo' ? photo : dive;
      await phone.upload(photo.id, await plainJpeg());

      await phone.sync([deleted(record, 1)]);
      expect(await outcomeOf(phone.download(photo.id))).toBe('not_found');
      await phone.sync([edited(record, {}, 2)]);
      expect(await outcomeOf(phone.download(photo.id))).toBe(200);
    },
  );

  test("lets no account read, replace or hide another's photo", async () => {
    await phone.upload(photo.id, await plainJpeg());
    const {body: original} = await phone.download(photo.id);

    const stranger = await api.caller();
    await stranger.sync([photo]);
    expect(await outcomeOf(stranger.download(photo.id))).toBe('not_found');
    expect(
      await outcomeOf(
        stranger.download(`..%2F${phone.accountId}%2F${photo.id}`),
      ),
    ).toBe('not_found');

    await stranger.upload(photo.id, await plainImage(9, 9).png().toBuffer());
    await stranger.sync([deleted(dive, 1)]);
    expect((await phone.download(photo.id)).body).toEqual(original);
  });
});
