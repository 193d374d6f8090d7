import {backoffMs, RETRY_DELAY_MS} from '../../models/sync/backoff';
import {isApiError} from '../backend/api-error';
import {pathOf, type PhotoFiles} from './photo-files';
import {
  readDueUploads,
  readNextRetryAt,
  saveFailure,
  saveSuccess,
  startAttempt,
  type Upload,
} from './upload-queue';

/** Errors about one file. After any other, the next upload would fail too. */
const FILE_ERROR_CODES = [
  'not_found',
  'too_large',
  'unsupported_photo',
] as const;

async function uploadPhoto(
  photos: PhotoFiles,
  upload: Upload,
): Promise<'uploaded' | 'refused' | 'blocked'> {
  let anchor: string;
  try {
    anchor = await photos.remote.upload(upload.id, pathOf(photos, upload.id));
  } catch (error) {
    const isStorageFull = isApiError(error, 'photo_storage_full');
    await saveFailure(photos, upload, {isStorageFull});
    return FILE_ERROR_CODES.some(code => isApiError(error, code))
      ? 'refused'
      : 'blocked';
  }
  await saveSuccess(photos, upload, anchor);
  return 'uploaded';
}

/** Returns the delay in milliseconds until the next retry, or null if no photo is left. */
export async function uploadDuePhotos(
  photos: PhotoFiles,
): Promise<number | null> {
  let minDelayMs = RETRY_DELAY_MS.first;
  for (const dueUpload of await readDueUploads(photos)) {
    const upload = await startAttempt(photos, dueUpload);
    if ((await uploadPhoto(photos, upload)) === 'blocked') {
      // The whole queue backs off. In a long one, some photo is always due.
      minDelayMs = backoffMs(upload.attempts);
      break;
    }
  }
  const retryAt = await readNextRetryAt(photos.db);
  return retryAt === null ? null : Math.max(retryAt - photos.now(), minDelayMs);
}
