import isEqual from 'fast-deep-equal';
import {isDeleted} from '../../models/sync/fields';
import {highestStamp, mergeRecords} from '../../models/sync/merge';
import type {SyncPage, SyncRecord} from '../../models/sync/protocol';
import type {Commit} from '../database/database';
import {loadRecords, prepareRecords} from '../database/record-rows';
import {insertRows, type Reader} from '../database/sql';
import {acknowledge} from './acknowledge';
import {readBookmark, setBookmark} from './bookmark';
import type {Outgoing} from './outgoing';

interface Merged {
  changed: SyncRecord[];
  /** Records of which this device knows more, as when one is revived after the server's sweep. */
  aheadIds: string[];
}

async function mergePulled(
  db: Reader,
  pulled: readonly SyncRecord[],
): Promise<Merged> {
  const stored = await loadRecords(
    db,
    pulled.map(record => record.id),
  );
  const result: Merged = {changed: [], aheadIds: []};
  for (const remote of pulled) {
    const local = stored.get(remote.id);
    if (!local) {
      result.changed.push(remote);
    } else if (!isEqual(local, remote)) {
      const merged = mergeRecords(local, remote);
      if (!isEqual(merged, local)) {
        result.changed.push(merged);
      }
      if (!isDeleted(merged) && !isEqual(merged.data, remote.data)) {
        result.aheadIds.push(merged.id);
      }
    }
  }
  return result;
}

/** An answer's acknowledgements, records, cursor and anchor, as one commit. */
export async function prepareAnswer(
  db: Reader,
  sent: Outgoing,
  {records, refused, cursor, anchor}: SyncPage,
): Promise<Commit> {
  const [{changed, aheadIds}, bookmark] = await Promise.all([
    mergePulled(db, records),
    readBookmark(db),
  ]);
  const pulled = await prepareRecords(db, changed);
  const outbox = [
    ...acknowledge(sent, refused),
    ...insertRows(
      'INSERT OR IGNORE INTO outbox (id)',
      aheadIds.map(id => [id]),
    ),
  ];
  const moved = {
    ...bookmark,
    cursor,
    anchor,
    highestStamp: Math.max(bookmark.highestStamp, highestStamp(records)),
  };
  return {
    statements: [
      ...pulled.statements,
      ...outbox,
      ...(isEqual(moved, bookmark) ? [] : setBookmark(moved)),
    ],
    topics: outbox.length > 0 ? [...pulled.topics, 'outbox'] : pulled.topics,
  };
}
