import {readLocalValue, setLocalValues} from '../database/local-values';
import type {Reader} from '../database/sql';
import type {Statement} from '../ports';

/** Where this device stands with the server. */
export interface Bookmark {
  cursor: number;
  anchor: string | null;
  /** The highest stamp ever sent or received. */
  highestStamp: number;
  lastSyncedAt: number | null;
}

const KEY = 'syncBookmark';

export async function readBookmark(db: Reader): Promise<Bookmark> {
  return (
    (await readLocalValue<Bookmark>(db, KEY)) ?? {
      cursor: 0,
      anchor: null,
      highestStamp: 0,
      lastSyncedAt: null,
    }
  );
}

/** No screen reads the bookmark, so it has no topic. */
export function setBookmark(bookmark: Bookmark): Statement[] {
  return setLocalValues({[KEY]: bookmark}).statements;
}
