import type {FileStore} from '../../../services/ports';
import {requireDiskSpace} from '../device';

const ROOT_FOLDER = 'files';

const uris = new Map<string, string>();

async function locate(
  path: string,
  options?: {create: boolean},
): Promise<{folder: FileSystemDirectoryHandle; name: string}> {
  const steps = [ROOT_FOLDER, ...path.split('/').filter(Boolean)];
  let folder = await navigator.storage.getDirectory();
  for (const step of steps.slice(0, -1)) {
    folder = await folder.getDirectoryHandle(step, options);
  }
  return {folder, name: steps.at(-1) ?? ROOT_FOLDER};
}

function nullIfMissing(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') {
    return null;
  }
  throw error;
}

function forgetUrisUnder(path: string): void {
  for (const [shownPath, uri] of uris) {
    if (shownPath === path || shownPath.startsWith(`${path}/`)) {
      URL.revokeObjectURL(uri);
      uris.delete(shownPath);
    }
  }
}

export async function readFile(path: string): Promise<File> {
  const {folder, name} = await locate(path);
  return (await folder.getFileHandle(name)).getFile();
}

export async function writeFile(path: string, content: Blob): Promise<void> {
  requireDiskSpace();
  const {folder, name} = await locate(path, {create: true});
  const file = await folder.getFileHandle(name, {create: true});
  await content.stream().pipeTo(await file.createWritable());
  forgetUrisUnder(path);
}

/** Keeps files in the origin private file system. */
export const files: FileStore = {
  async copyIn(sourceUri, path) {
    await writeFile(path, await (await fetch(sourceUri)).blob());
  },

  async readBytes(path) {
    return new Uint8Array(await (await readFile(path)).arrayBuffer());
  },

  async exists(path) {
    const file = await readFile(path).catch(nullIfMissing);
    // A new file is empty until its whole content has been written.
    return file !== null && file.size > 0;
  },

  async remove(path) {
    forgetUrisUnder(path);
    await locate(path)
      .then(({folder, name}) => folder.removeEntry(name, {recursive: true}))
      .catch(nullIfMissing);
  },

  async uriOf(path) {
    const uri = uris.get(path) ?? URL.createObjectURL(await readFile(path));
    uris.set(path, uri);
    return uri;
  },

  async readFont(name) {
    const response = await fetch(
      new URL(`../../../assets/fonts/${name}.ttf`, import.meta.url),
      // The page has loaded its fonts, so this works offline too.
      {cache: 'force-cache'},
    );
    return new Uint8Array(await response.arrayBuffer());
  },
};
