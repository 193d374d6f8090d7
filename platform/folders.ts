import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';

const ROOT = `${DocumentDirectoryPath}/leadline`;

/** Where a `FileStore` path is today. */
export function storedPath(path: string): string {
  return `${ROOT}/files/${path}`;
}

export function toFileUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

/** react-native-fs drops the scheme of an address but leaves its escapes. */
export function fromFileUri(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

export function folderOf(path: string): string {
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

/** The database is in no backup, and card photos should not be in one without it. */
function makeFolderFor(path: string): Promise<void> {
  return mkdir(folderOf(path), {NSURLIsExcludedFromBackupKey: true});
}

/** Files enter the store by a move, so that none is ever there in part. */
export async function moveIntoStore(from: string, path: string): Promise<void> {
  const target = storedPath(path);
  await makeFolderFor(target);
  // iOS refuses to move over a file.
  await removeIfPresent(target);
  await moveFile(from, target);
}

interface Marker {
  isSet(): Promise<boolean>;
  set(): Promise<void>;
}

/** A fact about this install: it outlasts a sign-out, but not the app. */
export function installMarker(name: string): Marker {
  const path = `${ROOT}/${name}`;
  return {
    isSet: () => exists(path),
    async set() {
      await makeFolderFor(path);
      await writeFile(path, '');
    },
  };
}
