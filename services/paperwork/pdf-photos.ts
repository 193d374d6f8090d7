import {
  concatTransformationMatrix,
  type PDFDocument,
  type PDFImage,
  type PDFPage,
  popGraphicsState,
  pushGraphicsState,
} from 'pdf-lib';
import {inspectImage} from './image-file';
import type {Frame, Size} from './marks';

type Matrix = [number, number, number, number, number, number];

const AS_STORED: Matrix = [1, 0, 0, 1, 0, 0];

/** For each EXIF orientation, the map of the unit square that sets it upright. */
const TURNS: Record<number, Matrix> = {
  2: [-1, 0, 0, 1, 1, 0],
  3: [-1, 0, 0, -1, 1, 1],
  4: [1, 0, 0, -1, 0, 1],
  5: [0, -1, -1, 0, 1, 1],
  6: [0, -1, 1, 0, 0, 1],
  7: [0, 1, 1, 0, 0, 0],
  8: [0, 1, -1, 0, 1, 0],
};

export interface EmbeddedPhoto {
  image: PDFImage;
  turn: Matrix;
  uprightSize: Size;
}

/** Null for a broken file. A JPEG goes in as it is, without being decoded. */
export async function embedPhoto(
  pdf: PDFDocument,
  bytes: Uint8Array,
): Promise<EmbeddedPhoto | null> {
  try {
    const {format, orientation} = inspectImage(bytes);
    // pdf-lib reads from the start of the underlying buffer, which a view may not share.
    const copy = new Uint8Array(bytes);
    const image = await (format === 'jpeg'
      ? pdf.embedJpg(copy)
      : pdf.embedPng(copy));
    const turn = TURNS[orientation] ?? AS_STORED;
    const {width, height} = image;
    const isOnItsSide = turn[0] === 0;
    return {
      image,
      turn,
      uprightSize: isOnItsSide
        ? {width: height, height: width}
        : {width, height},
    };
  } catch {
    return null;
  }
}

/** `frame` is in the PDF's own coordinates, from the bottom left. */
export function drawPhoto(
  page: PDFPage,
  {image, turn}: EmbeddedPhoto,
  {x, y, width, height}: Frame,
): void {
  page.pushOperators(
    pushGraphicsState(),
    concatTransformationMatrix(width, 0, 0, height, x, y),
    concatTransformationMatrix(...turn),
  );
  page.drawImage(image, {x: 0, y: 0, width: 1, height: 1});
  page.pushOperators(popGraphicsState());
}
