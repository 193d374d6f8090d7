import {moveFile} from '@dr.pogodin/react-native-fs';
import {
  type ErrorCode,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';
import type {PhotoPick, PhotoPicker, PickedPhoto} from '../services/ports';
import {fromFileUri, toFileUri} from './file-system';
import type {Scratch} from './scratch';

const PROBLEMS: Record<ErrorCode, PhotoPick['problem']> = {
  camera_unavailable: 'noCamera',
  permission: 'denied',
  others: 'unreadable',
};

export function createPhotoPicker(scratch: Scratch): PhotoPicker {
  /** The library never removes its files, and they may show a card. */
  async function adopt(uri: string): Promise<string> {
    const from = fromFileUri(uri);
    const path = `${await scratch.newFolder()}/${from.split('/').pop()}`;
    await moveFile(from, path);
    return toFileUri(path);
  }

  return {
    async pick({source, maxSidePx, limit}) {
      const options = {
        mediaType: 'photo',
        maxWidth: maxSidePx,
        maxHeight: maxSidePx,
        // Below 1, even a small photo is encoded again, which drops HEIC and the location.
        quality: 0.8,
        assetRepresentationMode: 'compatible',
      } as const;
      const {assets = [], errorCode} =
        source === 'camera'
          ? await launchCamera({...options, presentationStyle: 'fullScreen'})
          : await launchImageLibrary({...options, selectionLimit: limit});
      if (errorCode) {
        return {photos: [], problem: PROBLEMS[errorCode]};
      }

      const photos: PickedPhoto[] = [];
      for (const {uri, width = 0, height = 0} of assets) {
        // A photo that could not be decoded comes with no size and no error.
        if (uri && width > 0 && height > 0) {
          photos.push({uri: await adopt(uri), width, height});
        }
      }
      return {
        // Android's older picker knows no limit.
        photos: photos.slice(0, limit),
        problem: photos.length < assets.length ? 'unreadable' : null,
      };
    },
  };
}
