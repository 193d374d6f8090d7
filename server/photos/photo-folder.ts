import {copyFile, mkdir, open, rename, rm} from 'node:fs/promises';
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
export async function copyWhole(source: string, file: string): Promise<void> {
  const partial = file + PARTIAL;
  await mkdir(path.dirname(file), {recursive: true});
  await copyFile(source, partial);
  const copy = await open(partial, 'r+');
  await copy.sync().finally(() => copy.close());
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
