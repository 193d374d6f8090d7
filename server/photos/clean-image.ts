import sharp from 'sharp';
import {createQueue} from '../../models/queue';
import {ApiError} from '../errors';

export interface CleanImage {
  format: 'jpeg' | 'png';
  content: Buffer;
}

/** Optimised coding would hold the whole picture in memory to save a few percent. */
const JPEG_OPTIONS = {quality: 85, optimiseCoding: false};

/** One picture at a time bounds memory, and leaves Node's threads free for files and compression. */
const inTurn = createQueue();

/** Keeps uploads away from every other decoder, and out of the cache, for the whole process. */
export function restrictImageLibrary(): void {
  sharp.block({operation: ['VipsForeignLoad']});
  sharp.unblock({operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng']});
  sharp.cache(false);
}

function throwUnsupported(): never {
  throw new ApiError(
    'unsupported_photo',
    'The file is not a whole JPEG or PNG.',
  );
}

/** Encodes a file or its bytes afresh: upright, and without location or other metadata. */
export async function cleanImage(
  source: string | Uint8Array,
  maxPixels: number,
): Promise<CleanImage> {
  if (source.length === 0) {
    throwUnsupported();
  }
  // Cameras write files that draw well but raise warnings.
  const image = sharp(source, {
    autoOrient: true,
    failOn: 'error',
    limitInputPixels: false,
  });
  const {format, width, height} = await image
    .metadata()
    .catch(throwUnsupported);
  if (format !== 'jpeg' && format !== 'png') {
    throwUnsupported();
  }
  if (width * height > maxPixels) {
    throw new ApiError(
      'too_large',
      `A photo may have ${maxPixels} pixels at most.`,
    );
  }
  const encoder = format === 'jpeg' ? image.jpeg(JPEG_OPTIONS) : image.png();
  const content = await inTurn(() => encoder.toBuffer()).catch(
    throwUnsupported,
  );
  return {format, content};
}
