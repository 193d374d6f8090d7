import {v4 as randomId} from 'uuid';
import {NO_COMMIT} from '../database/database';
import type {PickedPhoto} from '../ports';
import type {PhotoDownloads} from './photo-downloads';
import {
  pathOf,
  type PhotoFiles,
  type UploadState,
  writePhotoRow,
} from './photo-files';
import {REQUEUE_PHOTOS} from './upload-queue';

export interface KeptPhoto {
  id: string;
  width: number;
  height: number;
}

/** Every change to a file or its upload state commits with the topic `photoFile`. */
export interface PhotoService {
  /**
   * Copies a photo out of the picker's cache. It outlasts a restart once a `photo`
   * record has its id, or while a local value, such as a draft, holds that id.
   */
  keep(picked: PickedPhoto): Promise<KeptPhoto>;
  /** Drops a kept photo that was never saved. A saved one is left alone. */
  discard(id: string): Promise<void>;
  /** Downloads the photo if needed. Null when it can't be had now. */
  uriOf(id: string): Promise<string | null>;
  bytesOf(id: string): Promise<Uint8Array | null>;
  /** A photo from another device counts as uploaded: this one has nothing to send. */
  uploadStateOf(id: string): Promise<UploadState>;
  /** Tries a failed upload again now. */
  retry(id: string): Promise<void>;
}

export function createPhotoService(
  photos: PhotoFiles,
  downloads: PhotoDownloads,
  syncNow: () => Promise<void>,
): PhotoService {
  const {db, files} = photos;

  return {
    async keep({uri, width, height}) {
      const id = randomId();
      // The row comes first, so that the clean-up finds even a half-copied file.
      await writePhotoRow(
        photos,
        "INSERT INTO photo_files (id, upload_state) VALUES (?, 'pending')",
        [id],
      );
      await files.copyIn(uri, pathOf(photos, id));
      return {id, width, height};
    },

    discard: id =>
      db.write(async () => {
        const saved = await db.query('SELECT 1 FROM records WHERE id = ?', [
          id,
        ]);
        if (saved.length > 0) {
          return NO_COMMIT;
        }
        await files.remove(pathOf(photos, id));
        return {
          statements: [['DELETE FROM photo_files WHERE id = ?', [id]]],
          topics: ['photoFile'],
        };
      }),

    uriOf: async id =>
      (await downloads.ensure(id)) ? files.uriOf(pathOf(photos, id)) : null,

    bytesOf: async id =>
      (await downloads.ensure(id)) ? files.readBytes(pathOf(photos, id)) : null,

    async uploadStateOf(id) {
      const [row] = await db.query<{state: UploadState}>(
        'SELECT upload_state AS state FROM photo_files WHERE id = ?',
        [id],
      );
      return row?.state ?? 'uploaded';
    },

    async retry(id) {
      await writePhotoRow(
        photos,
        `${REQUEUE_PHOTOS} WHERE id = ? AND upload_state = 'failed'`,
        [id],
      );
      await syncNow();
    },
  };
}
