import {CachesDirectoryPath, mkdir} from '@dr.pogodin/react-native-fs';
import {removeIfPresent} from './file-system';

/** On Android, react-native-share's FileProvider serves the cache and no other private folder. */
const ROOT = `${CachesDirectoryPath}/scratch`;

/** Empty folders for files on their way in or out. */
export interface Scratch {
  /** Lasts until the app next starts. */
  newFolder(): Promise<string>;
  /** Lasts until `work` ends. */
  withFolder<Result>(work: (path: string) => Promise<Result>): Promise<Result>;
}

export function createScratch(): Scratch {
  // What cannot be removed now is tried again at the next start.
  const emptied = removeIfPresent(ROOT).catch(() => {});
  let count = 0;

  async function newFolder(): Promise<string> {
    const path = `${ROOT}/${++count}`;
    await emptied;
    await mkdir(path);
    return path;
  }

  return {
    newFolder,
    async withFolder(work) {
      const path = await newFolder();
      return work(path).finally(() => removeIfPresent(path));
    },
  };
}
