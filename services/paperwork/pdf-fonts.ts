import fontkit from '@pdf-lib/fontkit';
import type {PDFDocument, PDFFont} from 'pdf-lib';
import type {FileStore} from '../ports';
import type {Materials, Weight} from './marks';

/**
 * One glyph per letter: a ligature or a split accent would garble a name that
 * the shop copies out of the file. pdf-lib ignores positioning, so it is skipped.
 */
const PLAIN_LETTERS = {
  liga: false,
  ccmp: false,
  locl: false,
  kern: false,
  mark: false,
  mkmk: false,
};

const STAND_IN = '?';
/** Control, joining, direction and emoji-style characters, which have no shape. */
const INVISIBLE = /[\p{Cc}\p{Cf}]|[\ufe00-\ufe0f]/gu;
/** All but the no-break space, which holds a figure and its unit together. */
const SPACES = /[^\S\u00a0]+/g;

export interface Typeface extends Pick<Materials, 'printable' | 'widthOf'> {
  fonts: Record<Weight, PDFFont>;
  /** Every letter that `printable` has had to replace. */
  missingLetters: ReadonlySet<string>;
}

export async function embedTypeface(
  pdf: PDFDocument,
  readFont: FileStore['readFont'],
): Promise<Typeface> {
  pdf.registerFontkit(fontkit);
  const embed = async (weight: Weight): Promise<PDFFont> =>
    pdf.embedFont(await readFont(`SourceSans3-${weight}`), {
      subset: true,
      // fontkit writes to the object that it is given.
      features: {...PLAIN_LETTERS},
    });
  const [Regular, Semibold] = await Promise.all([
    embed('Regular'),
    embed('Semibold'),
  ]);
  const fonts = {Regular, Semibold};
  const letters = new Set(
    Regular.getCharacterSet().map(code => String.fromCodePoint(code)),
  );
  const missingLetters = new Set<string>();
  const widths = new Map<string, number>();

  function printableLetter(letter: string): string {
    if (letters.has(letter)) {
      return letter;
    }
    missingLetters.add(letter);
    return STAND_IN;
  }

  // Shaping is slow, and wrapping measures each line many times.
  function letterWidth(letter: string, weight: Weight): number {
    const width =
      widths.get(weight + letter) ?? fonts[weight].widthOfTextAtSize(letter, 1);
    widths.set(weight + letter, width);
    return width;
  }

  return {
    fonts,
    missingLetters,
    printable: text =>
      Array.from(
        text.normalize('NFC').replace(SPACES, ' ').replace(INVISIBLE, ''),
        printableLetter,
      ).join(''),
    widthOf: (text, {weight, size}) =>
      [...text].reduce(
        (sum, letter) => sum + letterWidth(letter, weight) * size,
        0,
      ),
  };
}
