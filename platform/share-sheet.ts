import {writeFile} from '@dr.pogodin/react-native-fs';
import {fromByteArray} from 'base64-js';
import Share from 'react-native-share';
import type {SharedFile, ShareSheet} from '../services/ports';
import {removeIfPresent, toFileUri} from './file-system';
import type {Scratch} from './scratch';

/** On Android the receiving app may read a file well after the sheet has closed. */
const KEEP_MS = 10 * 60_000;

async function write(folder: string, file: SharedFile): Promise<string> {
  const path = `${folder}/${file.name.replaceAll('/', '-')}`;
  await (typeof file.content === 'string'
    ? writeFile(path, file.content, 'utf8')
    : writeFile(path, fromByteArray(file.content), 'base64'));
  return toFileUri(path);
}

export function createShareSheet(scratch: Scratch): ShareSheet {
  return {
    async share(files) {
      const folder = await scratch.newFolder();
      try {
        const {success} = await Share.open({
          urls: await Promise.all(files.map(file => write(folder, file))),
          // Android widens it when the files differ.
          type: files[0]?.mimeType,
          failOnCancel: false,
        });
        return success ? 'shared' : 'cancelled';
      } finally {
        setTimeout(() => removeIfPresent(folder), KEEP_MS);
      }
    },
  };
}
