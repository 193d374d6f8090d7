import type {SqlDriver} from '../ports';
import {type Database, openDatabase} from './database';
import {createRecordStore, type RecordStore} from './record-store';

/** One account's data on this device. */
export interface LocalData {
  db: Database;
  records: RecordStore;
}

export async function openLocalData(
  driver: SqlDriver,
  now: () => number,
): Promise<LocalData> {
  const db = await openDatabase(driver);
  return {db, records: createRecordStore(db, now)};
}
