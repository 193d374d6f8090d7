import {backoffMs, RETRY_DELAY_MS} from '../../models/sync/backoff';
import {readLocalValue, setLocalValues} from '../database/local-values';
import {queryRow, type Reader} from '../database/sql';
import type {Statement} from '../ports';
import {readBookmark, setBookmark} from '../sync/bookmark';
import type {PhotoFiles, UploadState} from './photo-files';

export const REQUEUE_PHOTOS =
  "UPDATE photo_files SET upload_state = 'pending', attempts = 0, retry_at = 0";

const UNSENT = `photo_files CROSS JOIN live_records AS photo USING (id)
  WHERE upload_state <> 'uploaded'`;

/** A file follows its record, and the dive or card that it belongs to. */
const READY = `${UNSENT} AND NOT EXISTS (
  SELECT 1 FROM outbox WHERE outbox.id IN (photo.id, photo.parent_id)
)`;

const STORAGE_FULL_KEY = 'photoStorageFull';

export interface Upload {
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

/** Whether photos are unsent because the account has reached its photo quota. */
export async function isPhotoStorageFull(db: Reader): Promise<boolean> {
  const isFull = await readLocalValue<boolean>(db, STORAGE_FULL_KEY);
  return isFull === true && (await countUnsentPhotos(db)) > 0;
}

/** A wait beyond the longest means that the clock was set back, so it counts as over. */
export function readDueUploads({db, now}: PhotoFiles): Promise<Upload[]> {
  return db.query(
    `SELECT id, attempts FROM ${READY} AND (retry_at <= ? OR retry_at > ?)
    ORDER BY attempts, photo_files.rowid`,
    [now(), now() + RETRY_DELAY_MS.longest],
  );
}

/** The earliest `retry_at` of the photos that are ready to upload, or null if there are none. */
export async function readNextRetryAt(db: Reader): Promise<number | null> {
  const {retryAt} = await queryRow<{retryAt: number | null}>(
    db,
    `SELECT MIN(retry_at) AS retryAt FROM ${READY}`,
  );
  return retryAt;
}

/** Increments `attempts`. Pass the result to `saveSuccess` or `saveFailure`. */
export async function startAttempt(
  {db}: PhotoFiles,
  {id, attempts: earlierAttempts}: Upload,
): Promise<Upload> {
  const attempts = earlierAttempts + 1;
  await db.write(() => ({
    statements: [
      ['UPDATE photo_files SET attempts = ? WHERE id = ?', [attempts, id]],
    ],
    topics: [],
  }));
  return {id, attempts};
}

/** Requeueing resets `attempts`, so the outcome of an upload that a server reset overtook is ignored. */
function setUploadState(
  {id, attempts}: Upload,
  state: UploadState,
  retryAt: number,
): Statement {
  return [
    'UPDATE photo_files SET upload_state = ?, retry_at = ? WHERE id = ? AND attempts = ?',
    [state, retryAt, id, attempts],
  ];
}

function setStorageFull(isFull: boolean): Statement[] {
  return setLocalValues({[STORAGE_FULL_KEY]: isFull}).statements;
}

/** The next sync sends `uploadAnchor`, to detect a restore that lost the file. */
export function saveSuccess(
  {db}: PhotoFiles,
  upload: Upload,
  uploadAnchor: string,
): Promise<void> {
  return db.write(async () => ({
    statements: [
      setUploadState(upload, 'uploaded', 0),
      ...setStorageFull(false),
      ...setBookmark({...(await readBookmark(db)), uploadAnchor}),
    ],
    topics: ['photoFile'],
  }));
}

export function saveFailure(
  {db, now}: PhotoFiles,
  upload: Upload,
  {isStorageFull}: {isStorageFull: boolean},
): Promise<void> {
  return db.write(() => ({
    statements: [
      setUploadState(upload, 'failed', now() + backoffMs(upload.attempts)),
      ...(isStorageFull ? setStorageFull(true) : []),
    ],
    topics: ['photoFile'],
  }));
}
