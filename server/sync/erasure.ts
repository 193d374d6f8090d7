import {DELETED_AT, isDeleted} from '../../models/sync/fields';
import {stampEdit, stampOf} from '../../models/sync/merge';
import type {SyncRecord} from '../../models/sync/protocol';
import {lockAccount} from '../accounts/accounts';
import type {ServerContext} from '../context';
import {query, transaction} from '../database';
import {logFailure} from '../logging';
import {erasePhotos} from '../photos/photo-store';
import {encodeRecord} from './push-plan';
import {writeRecords} from './record-table';

interface DueRecord {
  record: SyncRecord;
  /** The record whose deletion has come of age: this one, or its parent. */
  cause: SyncRecord;
}

/** Deleted records, and the children of such, that nothing has written to since $1. */
const DUE = `
  SELECT account_id, body AS record, body AS cause FROM records
  WHERE deleted AND NOT erased AND written_at <= $1
  UNION ALL
  SELECT child.account_id, child.body, parent.body FROM records parent
  JOIN records child ON child.account_id = parent.account_id AND child.parent_id = parent.id
  WHERE parent.deleted AND (parent.erased OR parent.written_at <= $1)
    AND NOT child.deleted AND child.written_at <= $1`;

/**
 * Keeps the deletion alone. The other fields become absent rather than null,
 * so a device that still holds them can revive the record whole.
 */
function tombstoneOf({record, cause}: DueRecord): SyncRecord {
  const {type, id, data, at} = isDeleted(record)
    ? record
    : stampEdit(
        record,
        {[DELETED_AT]: cause.data[DELETED_AT] ?? null},
        stampOf(cause.at, DELETED_AT),
      );
  return {
    type,
    id,
    data: {[DELETED_AT]: data[DELETED_AT] ?? null},
    at: {'*': at['*'], [DELETED_AT]: stampOf(at, DELETED_AT)},
  };
}

/** Erases up to a page of due records, and returns how many. */
function erasePage(
  {pool, photoDirectory, limits, now}: ServerContext,
  accountId: string,
  writtenBy: Date,
): Promise<number> {
  return transaction(pool, async db => {
    const account = await lockAccount(db, accountId);
    const due = await query<DueRecord>(
      db,
      `SELECT record, cause FROM (${DUE}) due WHERE account_id = $2 LIMIT $3`,
      [writtenBy, accountId, limits.pageRecords],
    );
    const records = due.map(tombstoneOf).map(encodeRecord);
    await writeRecords(db, account, {records, erased: true, now: now()});
    await erasePhotos(
      db,
      photoDirectory,
      accountId,
      due.flatMap(({record}) => (record.type === 'photo' ? record.id : [])),
    );
    return due.length;
  });
}

/** Erases the content and files of what was deleted long enough ago. */
export async function eraseDeleted(context: ServerContext): Promise<void> {
  const {pool, limits, now, logger} = context;
  const writtenBy = new Date(now() - limits.eraseAfterMs);
  const accounts = await query<{id: string}>(
    pool,
    `SELECT DISTINCT account_id AS id FROM (${DUE}) due`,
    [writtenBy],
  );
  for (const {id} of accounts) {
    try {
      let erased: number;
      do {
        erased = await erasePage(context, id, writtenBy);
      } while (erased === limits.pageRecords);
    } catch (error) {
      logFailure(logger, 'erasure failed', error);
    }
  }
}
