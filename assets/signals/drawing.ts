import {lightTheme} from '../../stylesheets/themes';

/** Every picture is a square of this many units. */
export const CANVAS = 200;

const OUTLINE = 2;

/** A picture brings its own ground, so these hold in both themes. */
const PAINTS = {
  ink: lightTheme.navy,
  vest: lightTheme.abyss,
  suit: lightTheme.sea,
  sky: lightTheme.sky,
  ripple: '#A5DCF8',
  water: '#BFE7FB',
  air: lightTheme.panel,
  white: lightTheme.white,
  steel: lightTheme.fieldEdge,
  amber: lightTheme.amberFill,
  red: '#E5533D',
  skin: '#F0BE94',
  crease: '#C98755',
  hollow: '#E0A476',
  nail: '#FBE0C8',
  hair: '#5A3A26',
} as const;

export type Paint = keyof typeof PAINTS;
export type Point = readonly [x: number, y: number];

/** SVG path data: an area on its own, or a round-ended line with its width. */
export type Shape = string | readonly [d: string, width: number];

interface Layer {
  paint: Paint;
  shapes: readonly Shape[];
  outline: number;
  transform?: string;
}

/** Layers from back to front. */
export type Drawing = readonly Layer[];

export interface Placement {
  at: Point;
  /** Degrees clockwise. */
  turn?: number;
  scale?: number;
  mirror?: boolean;
}

export interface SvgPath {
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
  transform?: string;
}

export function flat(paint: Paint, ...shapes: Shape[]): Drawing {
  return [{paint, shapes, outline: 0}];
}

/** Shapes merged under one outline. An unclosed area has none on its open side. */
export function inked(paint: Paint, ...shapes: Shape[]): Drawing {
  return [{paint, shapes, outline: OUTLINE}];
}

export function stack(...drawings: Drawing[]): Drawing {
  return drawings.flat();
}

export function place(
  drawing: Drawing,
  {at, turn = 0, scale = 1, mirror = false}: Placement,
): Drawing {
  const outer = `translate(${at.join(' ')}) rotate(${turn}) scale(${mirror ? -scale : scale} ${scale})`;
  return drawing.map(layer => ({
    ...layer,
    // Outlines follow the scale only in part, so small and large parts match.
    outline: layer.outline / Math.sqrt(scale),
    transform: layer.transform ? `${outer} ${layer.transform}` : outer,
  }));
}

/** The drawing and its mirror image across the middle of the picture. */
export function paired(drawing: Drawing): Drawing {
  return stack(drawing, place(drawing, {at: [CANVAS, 0], mirror: true}));
}

/** The turn that aims an upright part from one point at another. */
export function heading([fromX, fromY]: Point, [toX, toY]: Point): number {
  return (
    Math.round((Math.atan2(toX - fromX, fromY - toY) * 1800) / Math.PI) / 10
  );
}

function line(d: string, paint: Paint, strokeWidth: number): SvgPath {
  return {d, fill: 'none', stroke: PAINTS[paint], strokeWidth};
}

function edge(shape: Shape, outline: number): SvgPath {
  const [d, width] = typeof shape === 'string' ? [shape, 0] : shape;
  return line(d, 'ink', width + 2 * outline);
}

function body(shape: Shape, paint: Paint): SvgPath {
  return typeof shape === 'string'
    ? {d: shape, fill: PAINTS[paint]}
    : line(shape[0], paint, shape[1]);
}

/** Plain paths, to be drawn in order with round caps and joins. */
export function toPaths(drawing: Drawing): SvgPath[] {
  return drawing.flatMap(({paint, shapes, outline, transform}) =>
    [
      ...(outline > 0 ? shapes.map(shape => edge(shape, outline)) : []),
      ...shapes.map(shape => body(shape, paint)),
    ].map(path => ({...path, transform})),
  );
}

export function circle([x, y]: Point, radius: number): string {
  const half = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${half} ${2 * radius} 0${half} ${-2 * radius} 0Z`;
}
