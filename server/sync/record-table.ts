import type {PoolClient} from 'pg';
import {isDeleted, parentIdOf} from '../../models/sync/fields';
import type {Account} from '../accounts/accounts';
import {saveUnderNewAnchor} from '../accounts/anchors';
import {query, type Queryable} from '../database';
import type {Limits} from '../limits';
import type {EncodedRecord, StoredRecord} from './push-plan';

/** The versions above `after`, up to and including `upTo`. */
export interface VersionRange {
  after: number;
  upTo: number;
}

export interface StoredPage {
  /** Each record's JSON text. */
  records: string[];
  cursor: number;
  more: boolean;
}

interface Commit {
  records: readonly EncodedRecord[];
  now: number;
  addedCount?: number;
  erased?: boolean;
}

export async function findRecords(
  db: Queryable,
  accountId: string,
  ids: readonly string[],
): Promise<Map<string, StoredRecord>> {
  // LIMIT holds the planner to one key lookup per id. Left free, it scans the
  // whole account whenever its statistics predate a large import.
  const rows = await query<StoredRecord>(
    db,
    `SELECT version, body AS record FROM unnest($2::uuid[]) AS wanted, LATERAL (
       SELECT version, body FROM records WHERE id = wanted AND account_id = $1 LIMIT 1
     ) found`,
    [accountId, ids],
  );
  return new Map(rows.map(row => [row.record.id, row]));
}

/** Gives the records the locked account's next versions, in order, under a new anchor. */
export async function writeRecords(
  db: PoolClient,
  account: Account,
  {records, now, addedCount = 0, erased = false}: Commit,
): Promise<Account> {
  if (records.length === 0) {
    return account;
  }
  await query(
    db,
    `INSERT INTO records
       (account_id, version, written_at, erased, body, id, bytes, parent_id, deleted)
     SELECT $1, $2 + place, $3, $4, body, id, bytes, parent_id, deleted
     FROM ROWS FROM (
       json_array_elements($5), unnest($6::uuid[]), unnest($7::integer[]),
       unnest($8::uuid[]), unnest($9::boolean[])
     ) WITH ORDINALITY AS page (body, id, bytes, parent_id, deleted, place)
     ON CONFLICT (account_id, id) DO UPDATE SET
       version = excluded.version, written_at = $3, erased = $4, body = excluded.body,
       bytes = excluded.bytes, parent_id = excluded.parent_id, deleted = excluded.deleted`,
    [
      account.id,
      account.version,
      new Date(now),
      erased,
      `[${records.map(({json}) => json).join()}]`,
      records.map(({record}) => record.id),
      records.map(({bytes}) => bytes),
      records.map(({record}) => parentIdOf(record)),
      records.map(({record}) => isDeleted(record)),
    ],
  );
  const updatedAccount = {
    ...account,
    version: account.version + records.length,
    recordCount: account.recordCount + addedCount,
  };
  return saveUnderNewAnchor(db, updatedAccount, now);
}

/** The first page of `wanted`, leaving out `skipped`. */
export async function readPage(
  db: Queryable,
  accountId: string,
  {
    wanted,
    skipped = {after: 0, upTo: 0},
  }: {wanted: VersionRange; skipped?: VersionRange},
  {pageRecords, pageBytes}: Limits,
): Promise<StoredPage> {
  const isEmpty = wanted.upTo - wanted.after === skipped.upTo - skipped.after;
  const rows = isEmpty
    ? []
    : await query<{version: number; json: string; more: boolean}>(
        db,
        `SELECT version, body::text AS json, more FROM (
           SELECT version, body, sum(bytes) OVER in_order AS page_bytes,
             lead(version) OVER in_order IS NOT NULL AS more
           FROM records
           WHERE account_id = $1 AND version > $2 AND version <= $3
             AND NOT (version > $4 AND version <= $5)
           WINDOW in_order AS (ORDER BY version ROWS UNBOUNDED PRECEDING)
           ORDER BY version LIMIT $6
         ) page WHERE page_bytes <= $7 ORDER BY version`,
        [
          accountId,
          wanted.after,
          wanted.upTo,
          skipped.after,
          skipped.upTo,
          pageRecords,
          pageBytes,
        ],
      );
  const last = rows.at(-1);
  return {
    records: rows.map(row => row.json),
    cursor: last?.more ? last.version : wanted.upTo,
    more: last?.more ?? false,
  };
}
