import sharp from 'sharp';
import {ApiError} from '../errors';

export interface CleanImage {
  format: 'jpeg' | 'png';
  content: Buffer;
}

const JPEG_QUALITY = 85;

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
  const encoder =
    format === 'jpeg' ? image.jpeg({quality: JPEG_QUALITY}) : image.png();
  return {format, content: await encoder.toBuffer().catch(throwUnsupported)};
}
