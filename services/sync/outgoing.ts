import {highestStamp, lowerStamps} from '../../models/sync/merge';
import {SYNC_LIMITS, type SyncRecord} from '../../models/sync/protocol';
import {type Database, NO_COMMIT} from '../database/database';
import {parseRecordRow, type RecordRow} from '../database/record-rows';
import {queryRow, type Reader} from '../database/sql';
import type {Statement} from '../ports';
import {readBookmark, setBookmark} from './bookmark';

interface OutboxEntry {
  id: string;
  /** Each save gives a record a new revision, higher than any before it. */
  revision: number;
}

/** The part of the outbox that goes out in one request. */
export interface Outgoing {
  entries: OutboxEntry[];
  /** The entries' records, but for one that no request could carry. */
  changes: SyncRecord[];
  sizeBytes: number;
}

export const NOTHING_OUTGOING: Outgoing = {
  entries: [],
  changes: [],
  sizeBytes: 0,
};

const LANES = {
  waiting: 'refusal_code IS NULL',
  refused: 'refusal_code IS NOT NULL',
};
type Lane = keyof typeof LANES;

export interface OutboxRange {
  lane: Lane;
  afterRevision: number;
  upToRevision: number;
}

/** Room for the JSON around a record's fields, and around the records of a request. */
const WRAPPING_BYTES = 256;
const PAGE_BUDGET_BYTES = SYNC_LIMITS.pageBytes - WRAPPING_BYTES;
const BEYOND_ASCII = /[\u0080-\uffff]/g;

/** Never too low: a UTF-16 unit takes at most three bytes in UTF-8. */
function sizeOf({data, at}: RecordRow): number {
  const text = data + at;
  const wide = text.match(BEYOND_ASCII)?.length ?? 0;
  return WRAPPING_BYTES + text.length + 2 * wide;
}

export async function readLastRevision(
  db: Reader,
  lane: Lane,
): Promise<number> {
  const {revision} = await queryRow<{revision: number | null}>(
    db,
    `SELECT MAX(revision) AS revision FROM outbox WHERE ${LANES[lane]}`,
  );
  return revision ?? 0;
}

async function readPage(db: Reader, range: OutboxRange): Promise<Outgoing> {
  const rows = await db.query<RecordRow & OutboxEntry>(
    `SELECT revision, id, type, data, at FROM outbox CROSS JOIN records USING (id)
    WHERE ${LANES[range.lane]} AND revision > ? AND revision <= ?
    ORDER BY revision LIMIT ${SYNC_LIMITS.pageRecords}`,
    [range.afterRevision, range.upToRevision],
  );
  const page: Outgoing = {entries: [], changes: [], sizeBytes: 0};
  for (const row of rows) {
    const size = sizeOf(row);
    if (size <= PAGE_BUDGET_BYTES) {
      if (page.sizeBytes + size > PAGE_BUDGET_BYTES) {
        break;
      }
      page.changes.push(parseRecordRow(row));
      page.sizeBytes += size;
    }
    page.entries.push({id: row.id, revision: row.revision});
  }
  return page;
}

/**
 * The next page to push. Stamps from a clock that runs ahead are lowered and
 * saved first, so that a retry sends exactly what the server may already have.
 */
export async function takeOutgoing(
  db: Database,
  range: OutboxRange,
  serverTime: number,
): Promise<Outgoing> {
  let outgoing = NOTHING_OUTGOING;
  if (range.afterRevision >= range.upToRevision) {
    return outgoing;
  }
  await db.write(async () => {
    const [page, bookmark] = await Promise.all([
      readPage(db, range),
      readBookmark(db),
    ]);
    if (page.entries.length === 0) {
      return NO_COMMIT;
    }
    const ceiling = Math.max(serverTime, bookmark.highestStamp + 1);
    const changes = page.changes.map(record => lowerStamps(record, ceiling));
    outgoing = {...page, changes};
    return {
      statements: [
        ...changes
          .filter((record, index) => record !== page.changes[index])
          .map(({id, at}): Statement => [
            'UPDATE records SET at = ? WHERE id = ?',
            [JSON.stringify(at), id],
          ]),
        ...setBookmark({
          ...bookmark,
          highestStamp: Math.max(bookmark.highestStamp, highestStamp(changes)),
        }),
      ],
      topics: [],
    };
  });
  return outgoing;
}
