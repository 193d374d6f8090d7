import {createQueue} from '../../models/queue';
import {pathOf, type PhotoFiles, writePhotoRow} from './photo-files';

const PARALLEL_DOWNLOADS = 3;

export interface PhotoDownloads {
  /** Downloads the file unless it is here. False when it can't be had now. */
  ensure(id: string): Promise<boolean>;
  /** Fetches every card photo, so that paperwork works offline, and those that a screen missed. */
  catchUp(): Promise<void>;
}

const ABSENT_CARD_PHOTOS = `SELECT photo.id FROM records AS card
  CROSS JOIN records AS photo INDEXED BY records_by_parent ON photo.parent_id = card.id
  WHERE card.type IN ('certification', 'insurance') AND card.deleted = 0
    AND photo.type = 'photo' AND photo.deleted = 0
    AND photo.id NOT IN (SELECT id FROM photo_files)`;

export function createPhotoDownloads(photos: PhotoFiles): PhotoDownloads {
  const {db, files, remote, signal} = photos;
  const enqueue = createQueue(PARALLEL_DOWNLOADS);
  const running = new Map<string, Promise<boolean>>();
  const missed = new Set<string>();

  async function download(id: string): Promise<boolean> {
    const live = await db.query('SELECT 1 FROM live_records WHERE id = ?', [
      id,
    ]);
    if (live.length === 0 || signal.aborted) {
      missed.delete(id);
      return false;
    }
    const path = pathOf(photos, id);
    missed.add(id);
    if (!(await remote.download(id, path))) {
      return false;
    }
    try {
      await writePhotoRow(
        photos,
        "INSERT OR REPLACE INTO photo_files (id, upload_state) VALUES (?, 'uploaded')",
        [id],
      );
    } catch (error) {
      // A transfer can't be stopped, and must leave nothing behind after a sign-out.
      await files.remove(path);
      throw error;
    }
    missed.delete(id);
    return true;
  }

  function share(id: string): Promise<boolean> {
    const shared =
      running.get(id) ??
      enqueue(() => download(id))
        .catch(() => false)
        .finally(() => running.delete(id));
    running.set(id, shared);
    return shared;
  }

  return {
    ensure: async id => (await files.exists(pathOf(photos, id))) || share(id),

    async catchUp() {
      const cards = await db.query<{id: string}>(ABSENT_CARD_PHOTOS);
      await Promise.all([...cards.map(({id}) => id), ...missed].map(share));
    },
  };
}
