import sharp from 'sharp';
import {DAY_MS} from '../../models/calendar';
import {isPhotoStorageFull} from '../../services/photos/upload-queue';
import {creation, newDive} from '../support/local-data';
import {deliver, FAULTS, isPush, isUpload} from '../support/test-link';
import {syncAll} from '../support/test-phone';
import {withTwoPhones} from './fixture';

const fixture = withTwoPhones();
const {edit, remove, later, diveOn} = fixture;

const uploadCount = ({link}) => link.calls.filter(isUpload).length;
const isDownload = call => call.path.startsWith('/photos/');
const holdsFile = ({disk}, id) =>
  [...disk.files.keys()].some(path => path.includes(id));
const failUploads = call =>
  isUpload(call) ? FAULTS.badGateway() : deliver(call);

/** Also waits for the clean-up, which is the first write of each launch. */
async function relaunch(phone) {
  await phone.restart();
  await phone.save();
}

describe('an upload', () => {
  test("reaches the second phone after the picker's original is gone", async () => {
    const {a, b, dive} = fixture;
    const id = await a.addPhoto(dive);
    a.disk.pickerCache.clear();
    await a.restart();
    expect(await a.account.photos.uploadStateOf(id)).toBe('pending');
    expect((await a.queue()).unsentPhotoCount).toBe(1);

    await syncAll(a, b);
    expect(await a.account.photos.uploadStateOf(id)).toBe('uploaded');
    expect((await a.queue()).unsentPhotoCount).toBe(0);
    const bytes = await b.account.photos.bytesOf(id);
    expect(await sharp(Buffer.from(bytes)).metadata()).toMatchObject({
      width: 64,
      height: 48,
    });
  });

  test('is not an edit, so it does not undo a deletion', async () => {
    const {a, b, dive} = fixture;
    await a.addPhoto(dive);
    await remove(b);
    later();
    await syncAll(a, b);
    expect([uploadCount(a), a.link.calls.filter(isPush).length]).toEqual([
      1, 1,
    ]);
    expect(await diveOn(a)).toBeNull();
  });

  test('waits until its dive has synced', async () => {
    const {a, server} = fixture;
    const dive = newDive({notes: 'x'.repeat(2000)});
    await a.save(dive);
    await a.addPhoto(dive);
    server.limits.recordBytes = 1000;
    await a.sync();
    expect(uploadCount(a)).toBe(0);
    server.limits.recordBytes = 3000;
    await a.sync();
    expect(uploadCount(a)).toBe(1);
  });

  test('does not hold up a dive that is saved meanwhile', async () => {
    const {a, b, dive} = fixture;
    await a.addPhoto(dive);
    a.link.once(isUpload, async upload => {
      await edit(a, {notes: 'Overtook the photo'});
      await new Promise<void>(pushed => {
        a.link.once(isPush, call => call.forward().finally(pushed));
        void a.account.sync.syncNow();
      });
      await b.sync();
      return upload.forward();
    });
    await a.sync();
    expect(await diveOn(b)).toMatchObject({notes: 'Overtook the photo'});
  });

  test('backs off from 5 seconds to 15 minutes', async () => {
    const {a, dive} = fixture;
    const id = await a.addPhoto(dive);
    a.link.route = failUploads;
    const seconds = [5, 10, 20, 40, 80, 160, 320, 640, 900, 900];
    for (const [earlier, wait] of seconds.entries()) {
      await a.sync();
      expect(a.account.sync.status().retryInMs).toBe(wait * 1000);
      later(wait * 1000 - 1);
      await a.sync();
      expect(uploadCount(a)).toBe(earlier + 1);
      later(1);
    }
    expect(await a.account.photos.uploadStateOf(id)).toBe('failed');
  });

  test('backs off as a queue, although other photos are due', async () => {
    const {a, dive} = fixture;
    await a.addPhoto(dive);
    await a.addPhoto(dive);
    await a.addPhoto(dive);
    a.link.route = failUploads;
    const delaysInSeconds = [];
    for (let index = 0; index < 7; index++) {
      await a.sync();
      const {retryInMs} = a.account.sync.status();
      delaysInSeconds.push(retryInMs / 1000);
      later(retryInMs);
    }
    expect(delaysInSeconds).toEqual([5, 5, 5, 10, 10, 10, 20]);
  });

  test.each([
    ['the retry icon', (phone, id) => phone.account.photos.retry(id)],
    [
      'a clock set far back',
      phone => {
        phone.clockErrorMs = -DAY_MS;
        return phone.sync();
      },
    ],
  ])('that failed goes again at once after %s', async (_, prompt) => {
    const {a, dive} = fixture;
    const id = await a.addPhoto(dive);
    a.link.once(isUpload, FAULTS.hotelPage);
    await a.sync();
    expect(await a.account.photos.uploadStateOf(id)).toBe('failed');
    await prompt(a, id);
    expect(await a.account.photos.uploadStateOf(id)).toBe('uploaded');
  });

  test('whose answer was lost is stored once, also across a token refresh', async () => {
    const {a, dive, server} = fixture;
    const id = await a.addPhoto(dive);
    a.link.once(isUpload, FAULTS.lostAnswer);
    await a.sync();
    later();
    a.link.once(isUpload, call => {
      later(DAY_MS);
      return call.forward();
    });
    await a.sync();
    const {rowCount} = await server.context.pool.query(
      'SELECT 1 FROM photo_files WHERE id = $1',
      [id],
    );
    expect([
      uploadCount(a),
      rowCount,
      await a.account.photos.uploadStateOf(id),
    ]).toEqual([3, 1, 'uploaded']);
  });

  test.each([
    ['refused', bytes => bytes.fill(0)],
    ['missing', (_, files) => files.clear()],
  ])('of a %s file holds up no other', async (_, damage) => {
    const {a, dive} = fixture;
    const bad = await a.addPhoto(dive);
    damage(await a.account.photos.bytesOf(bad), a.disk.files);
    const good = await a.addPhoto(dive);
    await a.sync();
    later();
    await a.sync();
    expect(
      await Promise.all([bad, good].map(a.account.photos.uploadStateOf)),
    ).toEqual(['failed', 'uploaded']);
  });

  test.each([
    ['its record', isPush],
    ['only its file', isUpload],
  ])('is repeated after a restore that lost %s', async (_, isFirstLost) => {
    const {a, b, dive, server} = fixture;
    const id = await a.addPhoto(dive);
    let dump;
    a.link.once(isFirstLost, async call => {
      dump = await server.dump();
      return call.forward();
    });
    await a.sync();
    await server.restore(dump);
    await syncAll(a, b);
    expect(uploadCount(a)).toBe(2);
    expect(await b.account.photos.uriOf(id)).not.toBeNull();
  });

  test('is repeated after a restore, although the connection ended right after it', async () => {
    const {a, b, dive, server} = fixture;
    const id = await a.addPhoto(dive);
    let dump;
    a.link.once(isUpload, async call => {
      dump = await server.dump();
      a.setOnline(false);
      return call.forward();
    });
    await a.trySync();
    await server.restore(dump);

    await a.restart();
    a.setOnline(true);
    await syncAll(a, b);
    expect(await b.account.photos.uriOf(id)).not.toBeNull();
  });

  test('has its anchor checked by the next run only', async () => {
    const {a, dive} = fixture;
    await a.addPhoto(dive);
    await a.sync();
    a.link.calls.length = 0;

    await a.sync();
    await a.sync();
    expect(a.link.calls.map(call => call.json.uploadAnchor)).toEqual([
      expect.any(String),
      null,
    ]);
  });
});

describe('a full photo quota', () => {
  let photoId: string;

  beforeEach(async () => {
    const {a, dive, server} = fixture;
    server.limits.accountPhotoBytes = 1;
    photoId = await a.addPhoto(dive);
    await a.sync();
  });

  test('is reported, also after a restart', async () => {
    const {a} = fixture;
    await a.restart();
    expect(await isPhotoStorageFull(a.account.db)).toBe(true);
  });

  test('is no longer reported once an upload succeeds', async () => {
    const {a, dive, server} = fixture;
    server.limits.accountPhotoBytes = 1_000_000;
    await a.account.photos.retry(photoId);
    await a.addPhoto(dive);
    expect(await isPhotoStorageFull(a.account.db)).toBe(false);
  });

  test('is no longer reported once the unsent photo is deleted', async () => {
    const {a} = fixture;
    await a.save({type: 'photo', id: photoId, remove: true});
    expect(await isPhotoStorageFull(a.account.db)).toBe(false);
  });
});

describe('a download', () => {
  test('of a dive photo happens when it is shown, once, and stays', async () => {
    const {a, b, dive} = fixture;
    const id = await a.addPhoto(dive);
    await syncAll(a, b);
    expect(holdsFile(b, id)).toBe(false);

    const [uri] = await Promise.all([id, id].map(b.account.photos.uriOf));
    expect(uri).toContain(id);
    b.setOnline(false);
    await relaunch(b);
    expect(await b.account.photos.uriOf(id)).toBe(uri);
    expect(b.link.calls.filter(isDownload)).toHaveLength(1);
    expect((await b.queue()).unsentPhotoCount).toBe(0);
  });

  test('runs beside at most two others', async () => {
    const {a, b, dive} = fixture;
    const ids = await Promise.all(
      Array.from({length: 7}, () => a.addPhoto(dive)),
    );
    await syncAll(a, b);
    const {transfer} = b.adapters;
    const {download} = transfer;
    let [running, most] = [0, 0];
    transfer.download = request => {
      most = Math.max(most, ++running);
      return download(request).finally(() => running--);
    };
    expect(await Promise.all(ids.map(b.account.photos.uriOf))).not.toContain(
      null,
    );
    expect(most).toBe(3);
  });

  test.each(['lostRequest', 'cutAnswer', 'hotelPage'])(
    'that meets %s is made up by the next sync',
    async fault => {
      const {a, b, dive} = fixture;
      const id = await a.addPhoto(dive);
      await syncAll(a, b);
      b.link.once(isDownload, FAULTS[fault]);
      expect(await b.account.photos.uriOf(id)).toBeNull();

      const listener = jest.fn();
      b.account.db.subscribe(listener);
      await b.sync();
      expect(holdsFile(b, id)).toBe(true);
      expect(listener).toHaveBeenCalledWith(['photoFile']);
    },
  );

  test('of a card photo needs no asking, even if the file follows its record late', async () => {
    const {a, b} = fixture;
    const card = creation('certification', {
      agency: 'PADI',
      level: 'Open Water',
    });
    await a.save(card);
    const front = await a.addPhoto(card);
    await a.sync();
    const back = await a.addPhoto(card);
    a.link.once(isUpload, FAULTS.lostRequest);
    await syncAll(a, b);
    expect([holdsFile(b, front), holdsFile(b, back)]).toEqual([true, false]);

    later();
    await b.restart();
    await syncAll(a, b);
    expect(holdsFile(b, back)).toBe(true);
  });
});

describe('the file', () => {
  const keep = async phone =>
    (await phone.account.photos.keep(await phone.pickPhoto())).id;

  test('of a discarded photo goes at once, unless it was saved', async () => {
    const {a, dive} = fixture;
    const ids = [await keep(a), await a.addPhoto(dive)];
    await Promise.all(ids.map(a.account.photos.discard));
    expect(ids.map(id => holdsFile(a, id))).toEqual([false, true]);
  });

  test('of an abandoned photo goes at the next launch, but a draft keeps its own', async () => {
    const {a} = fixture;
    const [abandoned, drafted] = [await keep(a), await keep(a)];
    await a.account.records.save([], {draft: {photos: [{id: drafted}]}});
    later(90 * DAY_MS);
    await a.sync();
    expect([holdsFile(a, abandoned), uploadCount(a)]).toEqual([true, 0]);
    await relaunch(a);
    expect([holdsFile(a, abandoned), holdsFile(a, drafted)]).toEqual([
      false,
      true,
    ]);
  });

  test('of a deleted dive stays for 30 days from its latest deletion', async () => {
    const {a, dive} = fixture;
    const id = await a.addPhoto(dive);
    async function holdsAfter(days) {
      await relaunch(a);
      later(days * DAY_MS);
      await relaunch(a);
      return holdsFile(a, id);
    }
    await remove(a);
    expect((await a.queue()).unsentPhotoCount).toBe(0);
    expect(await holdsAfter(29)).toBe(true);
    await edit(a, {notes: 'Revived'});
    expect(await holdsAfter(60)).toBe(true);
    await remove(a);
    expect([await holdsAfter(29), await holdsAfter(1)]).toEqual([true, false]);
  });
});
