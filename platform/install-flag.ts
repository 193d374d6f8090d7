import {exists, writeFile} from '@dr.pogodin/react-native-fs';
import {APP_DIRECTORY, createParentDirectory} from './file-system';

interface InstallFlag {
  isSet(): Promise<boolean>;
  set(): Promise<void>;
}

/** A boolean stored as an empty file. It persists across sign-outs, until the app is uninstalled. */
export function createInstallFlag(fileName: string): InstallFlag {
  const path = `${APP_DIRECTORY}/${fileName}`;
  return {
    isSet: () => exists(path),
    async set() {
      await createParentDirectory(path);
      await writeFile(path, '');
    },
  };
}
