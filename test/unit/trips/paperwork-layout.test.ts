import {readFileSync} from 'node:fs';
import fontkit from '@pdf-lib/fontkit';
import fc from 'fast-check';
import {PDFDocument} from 'pdf-lib';
import sharp from 'sharp';
import {MAX_NAME_LENGTH} from '../../../models/fields';
import {shopForm} from '../../../services/paperwork/content';
import {PAGE} from '../../../services/paperwork/marks';
import {layOut} from '../../../services/paperwork/pages';
import {embedPhoto} from '../../../services/paperwork/pdf-photos';
import {createWriter} from '../../../services/paperwork/writer';
import {card, tripFacts} from './facts';

test('however long the text, it stays on the page and never overlaps', () => {
  const widthOf = (text, {size}) => text.length * size * 0.8;
  const materials = {widthOf, printable: text => text, sizeOf: () => null};
  const anyText = fc
    .string({
      unit: fc.constantFrom(...'WWWWWWWWWWW '),
      maxLength: MAX_NAME_LENGTH - 1,
      size: 'max',
    })
    .map(text => `W${text}`);
  const overlap = (a, b) =>
    a.left < b.right &&
    b.left < a.right &&
    a.top < b.bottom &&
    b.top < a.bottom;

  fc.assert(
    fc.property(anyText, fc.array(anyText, {maxLength: 6}), (text, levels) => {
      const facts = tripFacts({
        profile: {displayName: text, suitSize: text},
        trip: {destination: text, rentals: [{category: 'bcd', size: text}]},
        certifications: levels.map(level => card({level, agency: level})),
      });
      for (const marks of layOut(
        shopForm(facts, text, createWriter('en')),
        materials,
      )) {
        const lines = marks
          .filter(mark => mark.kind === 'text')
          .map(({x, y, style, text: line}) => ({
            left: x,
            right: x + widthOf(line, style),
            top: y - style.size,
            bottom: y,
          }));
        const misplaced = lines.filter(
          line =>
            line.right > PAGE.width - PAGE.margin + 0.01 ||
            line.bottom > PAGE.height ||
            lines.some(other => other !== line && overlap(line, other)),
        );
        expect(misplaced).toEqual([]);
      }
    }),
    {numRuns: 40},
  );
});

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'EXIF orientation %d is turned as an image viewer turns it',
  async orientation => {
    const spot = {x: 0.125, y: 0.75};
    const drawing =
      '<svg width="80" height="40"><rect x="5" y="7" width="10" height="6" fill="white"/></svg>';
    const file = await sharp(Buffer.from(drawing))
      .withMetadata({orientation})
      .jpeg()
      .toBuffer();
    const viewed = await sharp(file)
      .autoOrient()
      .greyscale()
      .raw()
      .toBuffer({resolveWithObject: true});
    const {width, height} = viewed.info;

    const {turn, uprightSize} = await embedPhoto(
      await PDFDocument.create(),
      file,
    );
    const [a, b, c, d, e, f] = turn;
    const column = (a * spot.x + c * spot.y + e) * width;
    const row = (1 - (b * spot.x + d * spot.y + f)) * height;

    expect(uprightSize).toEqual({width, height});
    expect(viewed.data[row * width + column]).toBeGreaterThan(200);
  },
);

// fontkit's subsets lose letters when a font's glyphs are not padded to an even length.
test.each(['Regular', 'Semibold'])(
  'every letter of the %s font survives subsetting',
  async weight => {
    const font = fontkit.create(
      readFileSync(`assets/fonts/SourceSans3-${weight}.ttf`),
    );
    const glyphs = font.characterSet.map(code => font.glyphForCodePoint(code));
    const subset = font.createSubset();
    const ids = glyphs.map(glyph => subset.includeGlyph(glyph));
    const parts = [];
    await new Promise(done =>
      subset
        .encodeStream()
        .on('data', part => parts.push(part))
        .on('end', done),
    );
    const embedded = fontkit.create(Buffer.concat(parts));

    expect(ids.map(id => embedded.getGlyph(id).path.toSVG())).toEqual(
      glyphs.map(glyph => glyph.path.toSVG()),
    );
  },
);
