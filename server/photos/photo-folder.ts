import {mkdir, rename, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';

const PARTIAL = '.partial';

/** Both ids are UUIDs, so the path cannot leave the directory. */
export function photoPath(
  directory: string,
  accountId: string,
  id: string,
): string {
  return path.resolve(directory, accountId, id);
}

/** Readers see the whole file or none, even if the process dies midway. */
export async function writeWhole(file: string, content: Buffer): Promise<void> {
  const partial = file + PARTIAL;
  await mkdir(path.dirname(file), {recursive: true});
  await writeFile(partial, content, {flush: true});
  await rename(partial, file);
}

export async function removeWhole(file: string): Promise<void> {
  await rm(file, {force: true});
  await rm(file + PARTIAL, {force: true});
}

export function removeAccountFolder(
  directory: string,
  accountId: string,
): Promise<void> {
  return rm(path.resolve(directory, accountId), {recursive: true, force: true});
}
