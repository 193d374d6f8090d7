import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  unlink,
} from '@dr.pogodin/react-native-fs';

export const APP_DIRECTORY = `${DocumentDirectoryPath}/leadline`;

/** Where a `FileStore` path is today. */
export function storedPath(path: string): string {
  return `${APP_DIRECTORY}/files/${path}`;
}

export function toFileUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

/** react-native-fs drops the scheme of an address but leaves its escapes. */
export function fromFileUri(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

export function getParentDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

export async function removeIfPresent(path: string): Promise<void> {
  try {
    await unlink(path);
  } catch (error) {
    if (await exists(path)) {
      throw error;
    }
  }
}

/** Excludes the directory from iOS backups, as the database is excluded too. */
export function createParentDirectory(path: string): Promise<void> {
  return mkdir(getParentDirectory(path), {NSURLIsExcludedFromBackupKey: true});
}

/** Files enter the store by a move, so that none is ever there in part. */
export async function moveIntoStore(from: string, path: string): Promise<void> {
  const target = storedPath(path);
  await createParentDirectory(target);
  // iOS refuses to move over a file.
  await removeIfPresent(target);
  await moveFile(from, target);
}
