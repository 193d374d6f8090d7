import {backoffMs, RETRY_DELAY_MS} from '../../models/sync/backoff';
import {isApiError} from '../backend/api-error';
import {readLocalValue, setLocalValues} from '../database/local-values';
import {queryRow, type Reader} from '../database/sql';
import type {Statement} from '../ports';
import {readBookmark, setBookmark} from '../sync/bookmark';
import {pathOf, type PhotoFiles, type UploadState} from './photo-files';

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

const STORAGE_FULL_KEY = 'photoStorageFull';

interface Upload {
  id: string;
  attempts: number;
}

/** `refused` concerns one photo. After `storageFull` or `blocked`, the next would fail too. */
type UploadOutcome = 'uploaded' | 'refused' | 'storageFull' | 'blocked';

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
function readDue({db, now}: PhotoFiles): Promise<Upload[]> {
  return db.query(
    `SELECT id, attempts FROM ${READY} AND (retry_at <= ? OR retry_at > ?)
    ORDER BY attempts, photo_files.rowid`,
    [now(), now() + RETRY_DELAY_MS.longest],
  );
}

function classifyFailure(error: unknown): UploadOutcome {
  if (isApiError(error, 'photo_storage_full')) {
    return 'storageFull';
  }
  return OWN_FAULTS.some(code => isApiError(error, code))
    ? 'refused'
    : 'blocked';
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
function saveSuccess(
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

function saveFailure(
  {db, now}: PhotoFiles,
  upload: Upload,
  outcome: UploadOutcome,
): Promise<void> {
  return db.write(() => ({
    statements: [
      setUploadState(upload, 'failed', now() + backoffMs(upload.attempts)),
      ...(outcome === 'storageFull' ? setStorageFull(true) : []),
    ],
    topics: ['photoFile'],
  }));
}

/** `attempts` includes this one. */
async function uploadPhoto(
  photos: PhotoFiles,
  upload: Upload,
): Promise<UploadOutcome> {
  const {id, attempts} = upload;
  await photos.db.write(() => ({
    statements: [
      ['UPDATE photo_files SET attempts = ? WHERE id = ?', [attempts, id]],
    ],
    topics: [],
  }));
  let anchor: string;
  try {
    anchor = await photos.remote.upload(id, pathOf(photos, id));
  } catch (error) {
    const outcome = classifyFailure(error);
    await saveFailure(photos, upload, outcome);
    return outcome;
  }
  await saveSuccess(photos, upload, anchor);
  return 'uploaded';
}

/** Returns the delay in milliseconds until the next retry, or null if no photo is left. */
export async function uploadDuePhotos(
  photos: PhotoFiles,
): Promise<number | null> {
  let minDelayMs = RETRY_DELAY_MS.first;
  for (const due of await readDue(photos)) {
    const attempts = due.attempts + 1;
    const outcome = await uploadPhoto(photos, {id: due.id, attempts});
    if (outcome === 'blocked' || outcome === 'storageFull') {
      // The whole queue backs off. In a long one, some photo is always due.
      minDelayMs = backoffMs(attempts);
      break;
    }
  }
  const {retryAt} = await queryRow<{retryAt: number | null}>(
    photos.db,
    `SELECT MIN(retry_at) AS retryAt FROM ${READY}`,
  );
  return retryAt === null ? null : Math.max(retryAt - photos.now(), minDelayMs);
}
