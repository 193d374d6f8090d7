import {readFile, stat} from '@dr.pogodin/react-native-fs';
import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import type {DocumentPick, DocumentPicker} from '../services/ports';
import {getParentDirectory, fromFileUri, removeIfPresent} from './file-system';

async function readPicked(
  file: DocumentPickerResponse,
  maxBytes: number,
): Promise<DocumentPick> {
  const name = file.name ?? '';
  if (file.size !== null && file.size > maxBytes) {
    return {outcome: 'tooLarge', name};
  }

  const [copy] = await keepLocalCopy({
    files: [{uri: file.uri, fileName: 'picked'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    // Android takes an empty file for a failed copy.
    if (file.size === 0) {
      return {outcome: 'picked', name, text: ''};
    }
    throw new Error(copy.copyError);
  }

  const path = fromFileUri(copy.localUri);
  try {
    // A cloud drive may not tell the size beforehand.
    if ((await stat(path)).size > maxBytes) {
      return {outcome: 'tooLarge', name};
    }
    // react-native-fs decodes in JavaScript, so bad bytes read alike on both platforms.
    return {outcome: 'picked', name, text: await readFile(path, 'utf8')};
  } finally {
    // Each copy has a folder of its own.
    await removeIfPresent(getParentDirectory(path));
  }
}

export const documentPicker: DocumentPicker = {
  async pickText({maxBytes}) {
    try {
      // Mail apps and drives give CSV files all sorts of types; a filter would grey some out.
      const [file] = await pick({type: types.allFiles});
      return await readPicked(file, maxBytes);
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return {outcome: 'cancelled'};
      }
      throw error;
    }
  },
};
