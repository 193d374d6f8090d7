import {MINUTE_MS} from '../../models/calendar';
import {KIB, MIB} from '../../server/limits';
import {type Caller, outcomeOf, tally} from '../support/api-client';
import {
  edited,
  plainImage,
  plainJpeg,
  wireDive,
  wireDives,
  wirePhoto,
} from '../support/wire-records';
import {serverForFile} from './server-for-file';

const server = serverForFile();
let caller: Caller;

beforeEach(async () => {
  caller = await server.caller();
});

function diveOfSize(bytes: number) {
  const spare =
    bytes - Buffer.byteLength(JSON.stringify(wireDive({padding: 'ż'})));
  return wireDive({padding: `ż${'x'.repeat(spare)}`});
}

async function refusalsOf(changes: unknown[]) {
  return (await caller.sync(changes)).refused.map(({code}) => code);
}

describe('sync', () => {
  test('takes 500 records a request', async () => {
    expect(await refusalsOf(wireDives(500))).toEqual([]);
    expect((await caller.sync(wireDives(501))).error.code).toBe('too_large');
    expect(await caller.pullAll()).toHaveLength(500);
  });

  test('takes, and gives, 1 MiB of records a page', async () => {
    const fullPage = Array.from({length: 16}, () => diveOfSize(64 * KIB));
    expect((await caller.sync([...fullPage, diveOfSize(KIB)])).error.code).toBe(
      'too_large',
    );
    expect(await refusalsOf(fullPage)).toEqual([]);
    await caller.sync([wireDive()]);

    expect(await caller.sync([], {cursor: 0})).toMatchObject({
      cursor: 16,
      more: true,
    });
    expect(await caller.sync()).toMatchObject({cursor: 17, more: false});
  });

  test('takes 64 KiB a record, also after a merge', async () => {
    const largest = diveOfSize(64 * KIB);
    expect(await refusalsOf([largest])).toEqual([]);
    expect(await refusalsOf([diveOfSize(64 * KIB + 1)])).toEqual([
      'record_too_large',
    ]);
    expect(await refusalsOf([{...largest, data: {extra: 1}}])).toEqual([
      'record_too_large',
    ]);
  });

  test.each([
    ['16 levels', '['.repeat(16) + ']'.repeat(16), 0],
    ['17 levels', '['.repeat(17) + ']'.repeat(17), 1],
    ['100,000 levels', '['.repeat(1e5) + ']'.repeat(1e5), 1],
    ['an endless number', '1e999', 1],
  ])('judges a value of %s', async (_name, json, refusals) => {
    const request = {
      protocol: 1,
      cursor: 0,
      anchor: null,
      changes: [wireDive({extra: '?'})],
    };
    const {body} = await server.post(
      '/sync',
      JSON.stringify(request).replace('"?"', json),
      caller.token,
    );
    expect(body.refused).toHaveLength(refusals);
  });

  test('takes 200,000 records an account, and then still their edits', async () => {
    await server.context.pool.query(
      'UPDATE accounts SET record_count = 199999 WHERE id = $1',
      [caller.accountId],
    );
    const [last, surplus] = wireDives(2);

    expect((await caller.sync([last, surplus])).refused).toEqual([
      {id: surplus.id, code: 'account_full', field: null},
    ]);
    expect(await refusalsOf([surplus])).toEqual(['account_full']);
    expect(await refusalsOf([edited(last, {leadKg: 4}, 1)])).toEqual([]);
  });

  test('takes a stamp 5 minutes ahead, and leaves it as it is', async () => {
    server.clock.advance(0);
    const aheadBy = ms => ({
      ...wireDive(),
      at: {'*': 1, site: server.clock.now() + ms},
    });
    const furthest = aheadBy(5 * MINUTE_MS);

    expect(await refusalsOf([furthest, aheadBy(5 * MINUTE_MS + 1)])).toEqual([
      'stamp_in_future',
    ]);
    expect(await caller.pullAll()).toEqual([furthest]);
  });
});

describe('photos', () => {
  const dive = wireDive();
  const photos = [wirePhoto(dive), wirePhoto(dive), wirePhoto(dive)];
  const upload = image => outcomeOf(caller.upload(photos[0].id, image));
  beforeEach(() => caller.sync(photos));

  test.each([
    [10 * MIB, 200],
    [10 * MIB + 1, 'too_large'],
  ])('a file of %d bytes gives %s', async (bytes, outcome) => {
    expect(await upload(Buffer.concat([await plainJpeg()], bytes))).toBe(
      outcome,
    );
  });

  test.each([
    [5000, 200],
    [5001, 'too_large'],
  ])('5000 by %d pixels gives %s', async (height, outcome) => {
    expect(await upload(await plainImage(5000, height).jpeg().toBuffer())).toBe(
      outcome,
    );
  });

  test.each([
    [0, {200: 1, photo_storage_full: 1}],
    [1, {photo_storage_full: 2}],
  ])(
    '2 GiB holds when one more photo would pass it by %d bytes',
    async (excess, outcomes) => {
      const image = await plainJpeg();
      await upload(image);
      const {length} = (await caller.download(photos[0].id)).body;
      await server.context.pool.query(
        `INSERT INTO photo_files VALUES ($1, gen_random_uuid(), 'jpeg', $2)`,
        [caller.accountId, 2048 * MIB - 2 * length + excess],
      );

      expect(
        await tally(2, index => caller.upload(photos[index + 1].id, image)),
      ).toEqual(outcomes);
      expect(await upload(image)).toBe(200);
    },
  );
});
