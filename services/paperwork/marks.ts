/** A4, in points. */
export const PAGE = {width: 595.28, height: 841.89, margin: 40};
export const CONTENT_WIDTH = PAGE.width - 2 * PAGE.margin;

/** The app's colours, in tints that survive an office printer. */
export const INKS = {
  text: [6, 40, 61],
  quiet: [81, 104, 122],
  accent: [10, 111, 174],
  sky: [63, 185, 242],
  rule: [124, 147, 163],
  hairline: [213, 226, 234],
  panel: [234, 244, 250],
} as const;
export type Ink = keyof typeof INKS;

export type Weight = 'Regular' | 'Semibold';

export interface TextStyle {
  weight: Weight;
  size: number;
  lineHeight: number;
  ink: Ink;
}

export const STYLES = {
  title: {weight: 'Semibold', size: 24, lineHeight: 29, ink: 'accent'},
  subtitle: {weight: 'Regular', size: 12, lineHeight: 16, ink: 'text'},
  heading: {weight: 'Semibold', size: 12, lineHeight: 16, ink: 'accent'},
  figure: {weight: 'Semibold', size: 14, lineHeight: 18, ink: 'text'},
  value: {weight: 'Semibold', size: 10.5, lineHeight: 14, ink: 'text'},
  body: {weight: 'Regular', size: 9.5, lineHeight: 13, ink: 'text'},
  label: {weight: 'Regular', size: 8.5, lineHeight: 11, ink: 'quiet'},
} satisfies Record<string, TextStyle>;

export interface Size {
  width: number;
  height: number;
}

/** In points, from the top left. */
export type Frame = Size & {x: number; y: number};

/** One thing drawn on a page. A text's `y` is its baseline. */
export type Mark =
  | {kind: 'text'; x: number; y: number; text: string; style: TextStyle}
  | ({kind: 'fill' | 'outline'; ink: Ink} & Frame)
  | ({kind: 'photo'; photoId: string} & Frame);

/** What laying out a form needs to know of its fonts and photos. */
export interface Materials {
  /** The text as the fonts can print it. */
  printable(text: string): string;
  widthOf(text: string, style: TextStyle): number;
  /** Upright. Null for a photo that cannot be printed. */
  sizeOf(photoId: string): Size | null;
}

/** Marks that stay together, placed from their own top left corner. */
export interface Box {
  height: number;
  marks: Mark[];
}

export function moved({height, marks}: Box, x: number, y: number): Box {
  return {
    height: height + y,
    marks: marks.map(mark => ({...mark, x: mark.x + x, y: mark.y + y})),
  };
}

export function overlaid(boxes: Box[]): Box {
  return {
    height: Math.max(0, ...boxes.map(box => box.height)),
    marks: boxes.flatMap(box => box.marks),
  };
}

export function stacked(boxes: Box[]): Box {
  let top = 0;
  return overlaid(
    boxes.map(box => {
      const placed = moved(box, 0, top);
      top = placed.height;
      return placed;
    }),
  );
}

export function space(height: number): Box {
  return {height, marks: []};
}

export function filled(width: number, height: number, ink: Ink): Box {
  return {height, marks: [{kind: 'fill', x: 0, y: 0, width, height, ink}]};
}

/** Breaks between words, and inside a word that is wider than the line. */
function wrap(text: string, fits: (line: string) => boolean): string[] {
  const lines: string[] = [];
  let line = '';
  for (const word of text.split(' ')) {
    if (line !== '' && fits(`${line} ${word}`)) {
      line += ` ${word}`;
      continue;
    }
    [...word].forEach((letter, index) => {
      if (line !== '' && (index === 0 || !fits(line + letter))) {
        lines.push(line);
        line = '';
      }
      line += letter;
    });
  }
  return [...lines, line];
}

export function paragraph(
  text: string,
  style: TextStyle,
  width: number,
  {printable, widthOf}: Materials,
): Box {
  const baseline = style.lineHeight / 2 + style.size / 3;
  return stacked(
    wrap(printable(text), line => widthOf(line, style) <= width).map(line => ({
      height: style.lineHeight,
      marks: [{kind: 'text', x: 0, y: baseline, text: line, style}],
    })),
  );
}
