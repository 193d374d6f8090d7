import {type Strip, stripsOf} from './blocks';
import type {Form, Section} from './form';
import {
  type Box,
  CONTENT_WIDTH,
  filled,
  type Mark,
  type Materials,
  moved,
  overlaid,
  PAGE,
  paragraph,
  space,
  stacked,
  STYLES,
} from './marks';

const BAND_HEIGHT = 10;
const SECTION_GAP = 12;
const FOOTER_GAP = 8;
const FOOTER_MARGIN = 24;
const FOOTER_WIDTH = CONTENT_WIDTH * 0.8;

function sectionStrips(
  {heading, blocks}: Section,
  materials: Materials,
): Strip[] {
  const [first, ...rest] = blocks.flatMap(block => stripsOf(block, materials));
  if (!first) {
    return [];
  }
  // One strip with what follows it, so that no page ends on a heading.
  const opening = stacked([
    space(SECTION_GAP),
    paragraph(heading, STYLES.heading, CONTENT_WIDTH, materials),
    space(1),
    filled(CONTENT_WIDTH, 1, 'sky'),
    first,
  ]);
  return [opening, ...rest];
}

function paginate(strips: Strip[], pageHeight: number): Box[] {
  const pages: Box[][] = [];
  let free = 0;
  for (const strip of strips) {
    if (strip.height > free) {
      const head = strip.head ?? space(0);
      pages.push([head]);
      free = pageHeight - head.height;
    }
    pages.at(-1)?.push(strip);
    free -= strip.height;
  }
  return pages.map(stacked);
}

/** Flows a form onto as many A4 pages as it needs. */
export function layOut(form: Form, materials: Materials): Mark[][] {
  const title = stacked([
    paragraph(form.title, STYLES.title, CONTENT_WIDTH, materials),
    paragraph(form.subtitle, STYLES.subtitle, CONTENT_WIDTH, materials),
  ]);
  const footer = paragraph(form.footer, STYLES.label, FOOTER_WIDTH, materials);
  const footerTop = PAGE.height - FOOTER_MARGIN - footer.height;
  const bodies = paginate(
    [title, ...form.sections.flatMap(part => sectionStrips(part, materials))],
    footerTop - FOOTER_GAP - PAGE.margin,
  );

  return bodies.map((body, index) => {
    const label = form.pageLabel(index + 1, bodies.length);
    return overlaid([
      filled(PAGE.width, BAND_HEIGHT, 'sky'),
      moved(body, PAGE.margin, PAGE.margin),
      moved(footer, PAGE.margin, footerTop),
      moved(
        paragraph(label, STYLES.label, CONTENT_WIDTH, materials),
        PAGE.width - PAGE.margin - materials.widthOf(label, STYLES.label),
        footerTop,
      ),
    ]).marks;
  });
}
