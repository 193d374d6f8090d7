import {createLocalPassStore} from '../../../dev/local-pass-store';

test('a pass runs 30 days from the later of now and the current expiry', async () => {
  let today = '2027-01-01';
  const store = createLocalPassStore({now: () => Date.parse(today)});
  await store.purchase();
  today = '2027-01-10';
  await store.purchase();
  today = '2027-06-01';
  const last = await store.purchase();

  const passes = await store.restore();
  expect(passes.map(pass => pass.expiresAt.slice(0, 10))).toEqual([
    '2027-01-31',
    '2027-03-02',
    '2027-07-01',
  ]);
  expect(await store.getStatus()).toEqual(last);
});

test('a cancelled or failed purchase leaves no pass', async () => {
  let mode = 'cancel';
  const store = createLocalPassStore({mode: () => mode});
  expect(await store.purchase()).toBeNull();

  mode = 'fail';
  await expect(store.purchase()).rejects.toThrow('set to fail');
  await expect(store.restore()).rejects.toThrow('set to fail');
  expect(await store.getStatus()).toBeNull();
});
