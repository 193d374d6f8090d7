import {deleteApp} from './support/native-fs';
import {native, startApp} from './support/native-modules';

const {keychain} = native;

beforeEach(() => {
  const items = new Map();
  keychain.getAllGenericPasswordServices.mockImplementation(async () => [
    ...items.keys(),
  ]);
  keychain.getGenericPasswordForOptions.mockImplementation(
    async ({service}) => items.get(service) ?? false,
  );
  keychain.resetGenericPasswordForOptions.mockImplementation(
    async ({service}) => items.delete(service),
  );
  // Encrypting takes longer than removing.
  keychain.setGenericPasswordForOptions.mockImplementation(
    async ({service}, username, password) => {
      await new Promise(setImmediate);
      items.set(service, {username, password});
    },
  );
});

test('each secret outlasts a restart, until it is removed', async () => {
  const {secrets} = startApp();
  await secrets.write('kept', 'one');
  await secrets.write('gone', 'two');
  await secrets.remove('gone');
  expect(await startApp().secrets.read('kept')).toBe('one');
  expect(await startApp().secrets.read('gone')).toBeNull();
});

test('a reinstalled app finds no secret, though iOS kept the keychain', async () => {
  await startApp().secrets.write('tokens', 'one');
  deleteApp();
  expect(await startApp().secrets.read('tokens')).toBeNull();
});

test('a removal does not overtake the write before it', async () => {
  const {secrets} = startApp();
  await Promise.all([secrets.write('tokens', 'one'), secrets.remove('tokens')]);
  expect(await secrets.read('tokens')).toBeNull();
});

test('secrets stay on this device and need no fingerprint', async () => {
  await startApp().secrets.write('tokens', 'one');
  expect(keychain.setGenericPasswordForOptions.mock.lastCall[0]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});
