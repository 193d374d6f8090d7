import {
  copyFile,
  exists,
  MainBundlePath,
  readFile,
  readFileAssets,
} from '@dr.pogodin/react-native-fs';
import {toByteArray} from 'base64-js';
import {Platform} from 'react-native';
import type {FileStore} from '../services/ports';
import {
  fromFileUri,
  moveIntoStore,
  removeIfPresent,
  storedPath,
  toFileUri,
} from './file-system';
import type {Scratch} from './scratch';

export function createFiles(scratch: Scratch): FileStore {
  return {
    copyIn: (sourceUri, path) =>
      scratch.withFolder(async folder => {
        await copyFile(fromFileUri(sourceUri), `${folder}/copy`);
        await moveIntoStore(`${folder}/copy`, path);
      }),
    readBytes: async path =>
      toByteArray(await readFile(storedPath(path), 'base64')),
    exists: path => exists(storedPath(path)),
    remove: path => removeIfPresent(storedPath(path)),
    uriOf: async path => toFileUri(storedPath(path)),
    readFont: async name =>
      toByteArray(
        Platform.OS === 'android'
          ? await readFileAssets(`fonts/${name}.ttf`, 'base64')
          : await readFile(`${MainBundlePath}/${name}.ttf`, 'base64'),
      ),
  };
}
