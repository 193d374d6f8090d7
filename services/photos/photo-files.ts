import type {PhotoApi} from '../backend/photo-api';
import type {Database} from '../database/database';
import type {FileStore, Statement} from '../ports';

export type UploadState = 'pending' | 'uploaded' | 'failed';

/** One account's photo files. Each file in `folder` has a row in `photo_files`. */
export interface PhotoFiles {
  db: Database;
  files: FileStore;
  folder: string;
  remote: PhotoApi;
  /** Aborted when the account closes. */
  signal: AbortSignal;
  now(): number;
}

/** iOS shows no file without an extension. Decoders go by content, so it suits a PNG too. */
export function pathOf({folder}: PhotoFiles, id: string): string {
  return `${folder}/${id}.jpg`;
}

export function writePhotoRow(
  {db}: PhotoFiles,
  ...statement: Statement
): Promise<void> {
  return db.write(() => ({statements: [statement], topics: ['photoFile']}));
}
