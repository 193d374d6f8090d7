import {groupBy} from '../../models/collections';
import {
  mapInChunks,
  NOOP_CHECKPOINT,
  type Checkpoint,
  scaleProgress,
} from '../../models/job';
import {isDeleted, parentIdOf} from '../../models/sync/fields';
import type {SyncRecord} from '../../models/sync/protocol';
import {isRecordType, type RecordType} from '../../models/sync/record-types';
import type {Statement} from '../ports';
import type {Commit} from './database';
import {indexDives} from './dive-index';
import {insertRows, queryWhereIn, type Reader} from './sql';

export type RecordRow = Record<keyof SyncRecord, string>;

type Indexer = (
  db: Reader,
  records: readonly SyncRecord[],
  checkpoint: Checkpoint,
) => Promise<Statement[]>;

/** Types that grow too large to read whole keep a table of their own for queries. */
const INDEXERS: Partial<Record<RecordType, Indexer>> = {dive: indexDives};

export function parseRecordRow({type, id, data, at}: RecordRow): SyncRecord {
  return {type, id, data: JSON.parse(data), at: JSON.parse(at)};
}

/** Stored records by id, deleted ones included. */
export async function loadRecords(
  db: Reader,
  ids: readonly string[],
): Promise<Map<string, SyncRecord>> {
  const rows = await queryWhereIn<RecordRow>(
    db,
    'SELECT type, id, data, at FROM records WHERE id',
    ids,
  );
  return new Map(rows.map(row => [row.id, parseRecordRow(row)]));
}

/** Children appear and vanish with their parent, so their screens read again too. */
async function childTypesOf(
  db: Reader,
  parents: readonly SyncRecord[],
): Promise<RecordType[]> {
  const rows = await queryWhereIn<{type: RecordType}>(
    db,
    'SELECT DISTINCT type FROM records INDEXED BY records_by_parent WHERE parent_id IS NOT NULL AND parent_id',
    parents.map(record => record.id),
  );
  return rows.map(row => row.type);
}

/** The one way a record reaches the database, edited or pulled. Call it inside `Database.write`. */
export async function prepareRecords(
  db: Reader,
  records: readonly SyncRecord[],
  checkpoint: Checkpoint = NOOP_CHECKPOINT,
): Promise<Commit> {
  const rows = await mapInChunks(
    records,
    scaleProgress(checkpoint, 0, 0.3),
    record => [
      record.id,
      record.type,
      Number(isDeleted(record)),
      parentIdOf(record),
      JSON.stringify(record.data),
      JSON.stringify(record.at),
    ],
  );
  const commit: Commit = {
    statements: insertRows(
      'INSERT OR REPLACE INTO records (id, type, deleted, parent_id, data, at)',
      rows,
    ),
    topics: await childTypesOf(db, records),
  };
  for (const [type, ofType] of groupBy(records, record => record.type)) {
    if (isRecordType(type)) {
      commit.topics.push(type);
      commit.statements = commit.statements.concat(
        (await INDEXERS[type]?.(
          db,
          ofType,
          scaleProgress(checkpoint, 0.3, 1),
        )) ?? [],
      );
    }
  }
  return commit;
}
