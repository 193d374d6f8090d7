import {type Color, PDFDocument, type PDFPage, rgb} from 'pdf-lib';
import type {Language} from '../../models/language';
import type {FileStore} from '../ports';
import type {Form} from './form';
import {type Ink, INKS, type Mark, PAGE} from './marks';
import {layOut} from './pages';
import {embedTypeface, type Typeface} from './pdf-fonts';
import {drawPhoto, type EmbeddedPhoto, embedPhoto} from './pdf-photos';

interface Sources {
  language: Language;
  /** Image files by photo id. */
  photos: ReadonlyMap<string, Uint8Array>;
  readFont: FileStore['readFont'];
}

interface PrintedForm {
  bytes: Uint8Array;
  pageCount: number;
  printedPhotoIds: ReadonlySet<string>;
  missingLetters: string[];
}

function colorOf(ink: Ink): Color {
  const [red, green, blue] = INKS[ink];
  return rgb(red / 255, green / 255, blue / 255);
}

function draw(
  page: PDFPage,
  mark: Mark,
  {fonts}: Typeface,
  photos: ReadonlyMap<string, EmbeddedPhoto>,
): void {
  // A PDF measures up from the foot of the page.
  const y = PAGE.height - mark.y;
  if (mark.kind === 'text') {
    const {weight, size, ink} = mark.style;
    page.drawText(mark.text, {
      x: mark.x,
      y,
      size,
      font: fonts[weight],
      color: colorOf(ink),
    });
    return;
  }
  const {x, width, height} = mark;
  const frame = {x, y: y - height, width, height};
  if (mark.kind === 'photo') {
    const photo = photos.get(mark.photoId);
    if (photo) {
      drawPhoto(page, photo, frame);
    }
  } else if (mark.kind === 'fill') {
    page.drawRectangle({...frame, color: colorOf(mark.ink)});
  } else {
    page.drawRectangle({
      ...frame,
      borderColor: colorOf(mark.ink),
      borderWidth: 0.5,
    });
  }
}

/** Prints what it can: a broken photo leaves a frame, and an unknown letter a question mark. */
export async function printForm(
  form: Form,
  sources: Sources,
): Promise<PrintedForm> {
  const pdf = await PDFDocument.create();
  pdf.setTitle(`${form.title}: ${form.subtitle}`);
  pdf.setLanguage(sources.language);
  pdf.setCreator('Leadline');

  const typeface = await embedTypeface(pdf, sources.readFont);
  const photos = new Map<string, EmbeddedPhoto>();
  for (const [id, bytes] of sources.photos) {
    const photo = await embedPhoto(pdf, bytes);
    if (photo) {
      photos.set(id, photo);
    }
  }

  const pages = layOut(form, {
    ...typeface,
    sizeOf: id => photos.get(id)?.uprightSize ?? null,
  });
  for (const marks of pages) {
    const page = pdf.addPage([PAGE.width, PAGE.height]);
    marks.forEach(mark => draw(page, mark, typeface, photos));
  }
  return {
    bytes: await pdf.save(),
    pageCount: pages.length,
    printedPhotoIds: new Set(photos.keys()),
    missingLetters: [...typeface.missingLetters],
  };
}
