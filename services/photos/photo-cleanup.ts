import {DAY_MS} from '../../models/calendar';
import type {Commit} from '../database/database';
import type {Statement} from '../ports';
import {pathOf, type PhotoFiles} from './photo-files';

/** As long as the server keeps a deleted photo, which a later edit can bring back. */
const KEEP_DELETED_MS = 30 * DAY_MS;

interface Candidate {
  id: string;
  /** When this phone noticed the deletion, as the deleting phone's clock may be wrong. */
  hiddenSince: number | null;
  state: 'shown' | 'drafted' | 'deleted' | 'abandoned';
}

const CANDIDATES = `SELECT id, hidden_since AS hiddenSince, CASE
    WHEN EXISTS (SELECT 1 FROM live_records WHERE id = file.id) THEN 'shown'
    WHEN EXISTS (SELECT 1 FROM local_values WHERE instr(value, file.id) > 0) THEN 'drafted'
    WHEN EXISTS (SELECT 1 FROM records WHERE id = file.id) THEN 'deleted'
    ELSE 'abandoned'
  END AS state
  FROM photo_files AS file WHERE state <> 'shown' OR hidden_since IS NOT NULL`;

function setHiddenSince(id: string, time: number | null): Statement {
  return ['UPDATE photo_files SET hidden_since = ? WHERE id = ?', [time, id]];
}

/**
 * Removes the files of photos that were never saved or are long deleted. Call it
 * as the account opens: later, an open form may hold a photo that it has yet to save.
 */
export function removeUnusedPhotos(photos: PhotoFiles): Promise<void> {
  const {db, files, now} = photos;
  return db.write(async () => {
    const commit: Commit = {statements: [], topics: ['photoFile']};
    for (const {id, hiddenSince, state} of await db.query<Candidate>(
      CANDIDATES,
    )) {
      const isDeleted = state === 'deleted';
      const isMarked = hiddenSince !== null;
      const isLongDeleted =
        isDeleted && isMarked && now() - hiddenSince >= KEEP_DELETED_MS;
      if (state === 'abandoned' || isLongDeleted) {
        await files.remove(pathOf(photos, id));
        commit.statements.push(['DELETE FROM photo_files WHERE id = ?', [id]]);
      } else if (isDeleted !== isMarked) {
        commit.statements.push(setHiddenSince(id, isDeleted ? now() : null));
      }
    }
    return commit;
  });
}
