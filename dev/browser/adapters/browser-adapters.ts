import type {Adapters, DatabaseFiles} from '../../../services/ports';
import {API_PATH} from '../../addresses';
import {createLocalPassStore} from '../../local-pass-store';
import {device} from '../device';
import {files} from './files';
import {browserLocale} from './locale';
import {network} from './network';
import {notifier} from './notifier';
import {documentPicker, photoPicker} from './pickers';
import {secrets} from './secrets';
import {shareSheet} from './share-sheet';
import {transfer} from './transfer';

export function createBrowserAdapters(databases: DatabaseFiles): Adapters {
  return {
    apiUrl: location.origin + API_PATH,
    databases,
    secrets,
    network,
    files,
    transfer,
    photoPicker,
    documentPicker,
    shareSheet,
    notifier,
    haptics: {tick: () => navigator.vibrate?.(10)},
    locale: browserLocale(),
    passStore: createLocalPassStore({mode: () => device.read().passStore}),
  };
}
