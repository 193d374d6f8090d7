import sharp, {type Sharp} from 'sharp';
import {createQueue} from '../../models/queue';
import {ApiError} from '../errors';

interface CleanImage {
  format: 'jpeg' | 'png';
  encoder: Sharp;
}

/** Optimised coding would hold the whole picture in memory to save a few percent. */
const JPEG_OPTIONS = {quality: 85, optimiseCoding: false};

/** Keeps uploads away from every other decoder, and out of the cache, for the whole process. */
export function restrictImageLibrary(): void {
  sharp.block({operation: ['VipsForeignLoad']});
  sharp.unblock({operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng']});
  sharp.cache(false);
}

export function throwUnsupported(): never {
  throw new ApiError(
    'unsupported_photo',
    'The file is not a whole JPEG or PNG.',
  );
}

/** Checks a file or its bytes, and readies an upright copy without location or other metadata. */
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
  return {format, encoder};
}

const inTurn = createQueue();

/**
 * Returns the copy's size. Encoding one picture at a time, straight to disk,
 * bounds memory and leaves Node's threads free for files and compression.
 */
export async function writeImage(
  {encoder}: CleanImage,
  file: string,
): Promise<number> {
  const {size} = await inTurn(() =>
    encoder.toFile(file).catch(async error => {
      // sharp's errors have no codes. If the picture can be read, the disk failed.
      await encoder.toBuffer().catch(throwUnsupported);
      throw error;
    }),
  );
  return size;
}
