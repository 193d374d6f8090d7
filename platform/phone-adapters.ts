import type {Adapters} from '../services/ports';
import {createDatabases} from './databases';
import {documentPicker} from './document-picker';
import {createFiles} from './files';
import {haptics} from './haptics';
import {readLocale} from './locale';
import {createNetwork} from './network';
import {createNotifier} from './notifier';
import {createPhotoPicker} from './photo-picker';
import {createScratch} from './scratch';
import {createSecrets} from './secrets';
import {createShareSheet} from './share-sheet';
import {createTransfer} from './transfer';

/** Call once, at start-up. */
export function createPhoneAdapters(apiUrl: string): Adapters {
  const scratch = createScratch();
  return {
    apiUrl,
    databases: createDatabases(),
    secrets: createSecrets(),
    network: createNetwork(),
    files: createFiles(scratch),
    transfer: createTransfer(scratch),
    photoPicker: createPhotoPicker(scratch),
    documentPicker,
    shareSheet: createShareSheet(scratch),
    notifier: createNotifier(),
    haptics,
    locale: readLocale(),
  };
}
