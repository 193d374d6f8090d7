import {
  type ApiClient,
  type ApiClientOptions,
  createApiClient,
} from './backend/api-client';
import {createPhotoApi} from './backend/photo-api';
import {type LocalData, openLocalData} from './database/local-data';
import {removeUnusedPhotos} from './photos/photo-cleanup';
import {createPhotoDownloads} from './photos/photo-downloads';
import type {PhotoFiles} from './photos/photo-files';
import {createPhotoService, type PhotoService} from './photos/photo-service';
import {uploadDuePhotos} from './photos/photo-uploads';
import type {Adapters, SqlDriver} from './ports';
import {storageOf} from './session/account-storage';
import {openSyncService, type SyncService} from './sync/sync-service';

/** Everything that the signed-in diver's screens work with. */
export interface Account extends LocalData {
  email: string;
  api: ApiClient;
  sync: SyncService;
  photos: PhotoService;
}

interface Options extends Omit<ApiClientOptions, 'apiUrl'> {
  adapters: Pick<Adapters, 'apiUrl' | 'databases' | 'files' | 'transfer'>;
  email: string;
  now(): number;
}

/** Work that outlives its sign-in must not write to a database that was erased or opened anew. */
function writableUntil(signal: AbortSignal, driver: SqlDriver): SqlDriver {
  return {
    query: (sql, params) => driver.query(sql, params),
    batch: statements =>
      signal.aborted
        ? Promise.reject(new Error('The account is closed.'))
        : driver.batch(statements),
  };
}

/** Opens an email's data on this device, without the network. Aborting `signal` closes it. */
export async function openAccount({
  adapters,
  email,
  now,
  ...signIn
}: Options): Promise<Account> {
  const {apiUrl, databases, files, transfer} = adapters;
  const {signal} = signIn;
  const {databaseName, photoFolder} = storageOf(email);
  const {db, records} = await openLocalData(
    writableUntil(signal, await databases.open(databaseName)),
    now,
  );
  const api = createApiClient({apiUrl, ...signIn});

  const photoFiles: PhotoFiles = {
    db,
    files,
    folder: photoFolder,
    remote: createPhotoApi(api, transfer),
    signal,
    now,
  };
  const downloads = createPhotoDownloads(photoFiles);
  const sync = await openSyncService({
    db,
    api,
    now,
    async syncPhotos() {
      const [retryInMs] = await Promise.all([
        uploadDuePhotos(photoFiles),
        downloads.catchUp(),
      ]);
      return retryInMs;
    },
  });
  // A clean-up that fails costs only space, and the next start tries again.
  removeUnusedPhotos(photoFiles).catch(() => {});

  const photos = createPhotoService(photoFiles, downloads, sync.syncNow);
  return {email, db, records, api, sync, photos};
}
