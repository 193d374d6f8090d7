import type {Refusal} from '../../models/sync/protocol';
import {isRecordType, type RecordType} from '../../models/sync/record-types';
import type {LocalData} from '../database/local-data';
import {countUnsentPhotos} from '../photos/upload-queue';

const MAX_LISTED_REFUSALS = 50;

export type RefusedRecord = Refusal & {type: RecordType};

/** What this device holds that the server does not. */
export interface QueueStatus {
  /** Records waiting their turn, for each type that has any. Refused ones are not among them. */
  pending: Partial<Record<RecordType, number>>;
  pendingCount: number;
  /** The oldest few of `refusedCount`. */
  refused: RefusedRecord[];
  refusedCount: number;
  /** Photo files not yet uploaded. */
  unsentPhotoCount: number;
}

export async function readQueueStatus({db}: LocalData): Promise<QueueStatus> {
  const [counts, refused, unsentPhotoCount] = await Promise.all([
    db.query<{type: string; total: number; refusals: number}>(
      `SELECT type, COUNT(*) AS total, COUNT(refusal_code) AS refusals
      FROM outbox CROSS JOIN records USING (id) GROUP BY type`,
    ),
    db.query<RefusedRecord>(
      `SELECT type, id, refusal_code AS code, refusal_field AS field
      FROM outbox CROSS JOIN records USING (id)
      WHERE refusal_code IS NOT NULL ORDER BY revision LIMIT ${MAX_LISTED_REFUSALS}`,
    ),
    countUnsentPhotos(db),
  ]);
  // Types from a newer release are counted, but this one has no name for them.
  const status: QueueStatus = {
    pending: {},
    pendingCount: 0,
    refused: refused.filter(({type}) => isRecordType(type)),
    refusedCount: 0,
    unsentPhotoCount,
  };
  for (const {type, total, refusals} of counts) {
    status.pendingCount += total - refusals;
    status.refusedCount += refusals;
    if (total > refusals && isRecordType(type)) {
      status.pending[type] = total - refusals;
    }
  }
  return status;
}
