import {backoffMs, RETRY_DELAY_MS} from '../../models/sync/backoff';
import {isApiError} from '../backend/api-error';
import {queryRow, type Reader} from '../database/sql';
import {
  pathOf,
  type PhotoFiles,
  type UploadState,
  writePhotoRow,
} from './photo-files';

export const REQUEUE_PHOTOS =
  "UPDATE photo_files SET upload_state = 'pending', attempts = 0, retry_at = 0";

const UNSENT = `photo_files CROSS JOIN live_records AS photo USING (id)
  WHERE upload_state <> 'uploaded'`;

/** A file follows its record, and the dive or card that it belongs to. */
const READY = `${UNSENT} AND NOT EXISTS (
  SELECT 1 FROM outbox WHERE outbox.id IN (photo.id, photo.parent_id)
)`;

/** Refusals of one photo, which say nothing about the next. */
const OWN_FAULTS = ['not_found', 'too_large', 'unsupported_photo'] as const;

export interface UploadRound {
  uploadedAny: boolean;
  /** How soon to come back for the photos that are left, if any. */
  retryInMs: number | null;
}

interface Upload {
  id: string;
  attempts: number;
}

export async function countUnsentPhotos(db: Reader): Promise<number> {
  const {count} = await queryRow<{count: number}>(
    db,
    `SELECT COUNT(*) AS count FROM ${UNSENT}`,
  );
  return count;
}

/** A wait beyond the longest means that the clock was set back, so it counts as over. */
function readDue({db, now}: PhotoFiles): Promise<Upload[]> {
  return db.query(
    `SELECT id, attempts FROM ${READY} AND (retry_at <= ? OR retry_at > ?)
    ORDER BY attempts, photo_files.rowid`,
    [now(), now() + RETRY_DELAY_MS.longest],
  );
}

async function upload(
  photos: PhotoFiles,
  {id, attempts}: Upload,
): Promise<'uploaded' | 'refused' | 'blocked'> {
  const attempt = attempts + 1;
  // Requeueing clears this count, so an upload that a server reset overtook settles nothing.
  await photos.db.write(() => ({
    statements: [
      ['UPDATE photo_files SET attempts = ? WHERE id = ?', [attempt, id]],
    ],
    topics: [],
  }));
  const settle = (state: UploadState, retryAt: number): Promise<void> =>
    writePhotoRow(
      photos,
      'UPDATE photo_files SET upload_state = ?, retry_at = ? WHERE id = ? AND attempts = ?',
      [state, retryAt, id, attempt],
    );

  try {
    await photos.remote.upload(id, pathOf(photos, id));
  } catch (error) {
    await settle('failed', photos.now() + backoffMs(attempt));
    return OWN_FAULTS.some(code => isApiError(error, code))
      ? 'refused'
      : 'blocked';
  }
  await settle('uploaded', 0);
  return 'uploaded';
}

export async function uploadDuePhotos(
  photos: PhotoFiles,
): Promise<UploadRound> {
  let uploadedAny = false;
  for (const due of await readDue(photos)) {
    const outcome = await upload(photos, due);
    if (outcome === 'blocked') {
      break;
    }
    uploadedAny ||= outcome === 'uploaded';
  }
  const {retryAt} = await queryRow<{retryAt: number | null}>(
    photos.db,
    `SELECT MIN(retry_at) AS retryAt FROM ${READY}`,
  );
  return {
    uploadedAny,
    retryInMs:
      retryAt === null
        ? null
        : Math.max(retryAt - photos.now(), RETRY_DELAY_MS.first),
  };
}
