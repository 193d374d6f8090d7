import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import {createQueue, type Queue} from '../models/queue';
import type {SecretStore} from '../services/ports';
import {createInstallFlag} from './install-flag';

const keychainClearedFlag = createInstallFlag('keychain-claimed');

/** iOS keeps the keychain when an app is deleted, which would sign its next user in. */
async function forgetEarlierInstall(): Promise<void> {
  if (!(await keychainClearedFlag.isSet())) {
    for (const service of await getAllGenericPasswordServices()) {
      await resetGenericPassword({service});
    }
    await keychainClearedFlag.set();
  }
}

export function createSecrets(): SecretStore {
  // On Android a removal could otherwise overtake the write before it.
  const inTurn = createQueue();
  const withKeychain: Queue = job =>
    inTurn(() => forgetEarlierInstall().then(job));

  return {
    read: service =>
      withKeychain(async () => {
        const entry = await getGenericPassword({service});
        return entry ? entry.password : null;
      }),
    write: (service, value) =>
      withKeychain(async () => {
        await setGenericPassword(service, value, {
          service,
          // A token refresh may end after the phone was locked.
          accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
          storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
        });
      }),
    remove: service =>
      withKeychain(async () => {
        await resetGenericPassword({service});
      }),
  };
}
