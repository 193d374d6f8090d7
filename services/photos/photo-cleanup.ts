import {DAY_MS} from '../../models/calendar';
import {whereIn} from '../database/sql';
import {pathOf, type PhotoFiles} from './photo-files';

/** As long as the server keeps a deleted photo, which a later edit can bring back. */
const KEEP_DELETED_MS = 30 * DAY_MS;

const IS_SHOWN =
  'EXISTS (SELECT 1 FROM live_records WHERE id = photo_files.id)';
const IS_SAVED = 'EXISTS (SELECT 1 FROM records WHERE id = photo_files.id)';
const IS_IN_DRAFT =
  'EXISTS (SELECT 1 FROM local_values WHERE instr(value, photo_files.id) > 0)';

/**
 * Removes the files of photos that were never saved or are long deleted. Call it
 * as the account opens: later, an open form may hold a photo that it has yet to save.
 */
export function removeUnusedPhotos(photos: PhotoFiles): Promise<void> {
  const {db, files, now} = photos;
  return db.write(async () => {
    const unused = await db.query<{id: string}>(
      `SELECT id FROM photo_files WHERE NOT ${IS_SHOWN} AND NOT ${IS_IN_DRAFT}
      AND (NOT ${IS_SAVED} OR hidden_since <= ?)`,
      [now() - KEEP_DELETED_MS],
    );
    const ids = unused.map(({id}) => id);
    await Promise.all(ids.map(id => files.remove(pathOf(photos, id))));
    return {
      statements: [
        ...whereIn('DELETE FROM photo_files WHERE id', ids),
        // Counted from when this phone noticed, as the deleting phone's clock may be wrong.
        [
          `UPDATE photo_files SET hidden_since = ?
          WHERE hidden_since IS NULL AND NOT ${IS_SHOWN} AND ${IS_SAVED}`,
          [now()],
        ],
        [
          `UPDATE photo_files SET hidden_since = NULL WHERE hidden_since IS NOT NULL AND ${IS_SHOWN}`,
        ],
      ],
      topics: ids.length > 0 ? ['photoFile'] : [],
    };
  });
}
