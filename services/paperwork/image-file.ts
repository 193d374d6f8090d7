import {buf as crc32} from 'crc-32';

interface ImageFile {
  format: 'jpeg' | 'png';
  /** EXIF's code for how the stored pixels are turned and mirrored, 1 to 8. */
  orientation: number;
}

const UPRIGHT = 1;
const JPEG = {start: 0xffd8, exif: 0xffe1, pixels: 0xffda, end: 0xffd9};
const PNG = {start: 0x89504e47, firstChunk: 8, end: 0x49454e44};
const EXIF = {name: 0x45786966, littleEndian: 0x4949, orientationTag: 0x0112};
const EXIF_ENTRY_BYTES = 12;

function orientationIn(tiff: DataView): number {
  const little = tiff.getUint16(0) === EXIF.littleEndian;
  const directory = tiff.getUint32(4, little);
  for (let index = 0; index < tiff.getUint16(directory, little); index++) {
    const entry = directory + 2 + index * EXIF_ENTRY_BYTES;
    if (tiff.getUint16(entry, little) === EXIF.orientationTag) {
      return tiff.getUint16(entry + 8, little);
    }
  }
  return UPRIGHT;
}

function inspectJpeg(view: DataView): ImageFile {
  let orientation = UPRIGHT;
  let segment = 2;
  while (view.getUint16(segment) !== JPEG.pixels) {
    if (
      view.getUint16(segment) === JPEG.exif &&
      view.getUint32(segment + 4) === EXIF.name
    ) {
      orientation = orientationIn(
        new DataView(view.buffer, view.byteOffset + segment + 10),
      );
    }
    segment += 2 + view.getUint16(segment + 2);
  }
  // Some cameras append their own data after the image's end.
  for (let at = view.byteLength - 2; at > segment; at--) {
    if (view.getUint16(at) === JPEG.end) {
      return {format: 'jpeg', orientation};
    }
  }
  throw new Error('The JPEG is cut off.');
}

/** pdf-lib's decoder can loop for ever on a damaged PNG, so every chunk is checked first. */
function inspectPng(bytes: Uint8Array, view: DataView): ImageFile {
  for (let chunk = PNG.firstChunk; ;) {
    const type = chunk + 4;
    const checksum = type + 4 + view.getUint32(chunk);
    if (view.getInt32(checksum) !== crc32(bytes.subarray(type, checksum))) {
      throw new Error('The PNG is damaged.');
    }
    if (view.getUint32(type) === PNG.end) {
      return {format: 'png', orientation: UPRIGHT};
    }
    chunk = checksum + 4;
  }
}

/**
 * Reads what pdf-lib ignores: which way up a photo is, and whether the file is
 * whole. Throws for a file that is not a whole JPEG or PNG.
 */
export function inspectImage(bytes: Uint8Array): ImageFile {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  if (view.getUint16(0) === JPEG.start) {
    return inspectJpeg(view);
  }
  if (view.getUint32(0) === PNG.start) {
    return inspectPng(bytes, view);
  }
  throw new Error('The file is neither a JPEG nor a PNG.');
}
