import {readLocalValue, setLocalValues} from '../database/local-values';
import type {Reader} from '../database/sql';
import type {Statement} from '../ports';

/** Where this device stands with the server. */
interface Bookmark {
  cursor: number;
  anchor: string | null;
  /** The last photo upload's anchor, until a sync run confirms it. */
  uploadAnchor: string | null;
  /** The highest stamp ever sent or received. */
  highestStamp: number;
  lastSyncedAt: number | null;
}

const KEY = 'syncBookmark';

export async function readBookmark(db: Reader): Promise<Bookmark> {
  return {
    cursor: 0,
    anchor: null,
    uploadAnchor: null,
    highestStamp: 0,
    lastSyncedAt: null,
    ...(await readLocalValue<Partial<Bookmark>>(db, KEY)),
  };
}

/** No screen reads the bookmark, so it has no topic. */
export function setBookmark(bookmark: Bookmark): Statement[] {
  return setLocalValues({[KEY]: bookmark}).statements;
}
