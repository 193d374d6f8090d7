import {type Drawing, type Point, type Shape, flat, inked} from './drawing';

const SHAFT_WIDTH = 5.5;
const HEAD_LENGTH = 13;
const HEAD_SPREAD = 8.5;

function arrowhead([fromX, fromY]: Point, [x, y]: Point): Shape {
  const distance = Math.hypot(x - fromX, y - fromY);
  const alongX = (x - fromX) / distance;
  const alongY = (y - fromY) / distance;
  const corner = (ahead: number, aside: number): string =>
    [x + alongX * ahead - alongY * aside, y + alongY * ahead + alongX * aside]
      .map(value => value.toFixed(1))
      .join(' ');
  return `M${corner(0, HEAD_SPREAD)}L${corner(HEAD_LENGTH, 0)}L${corner(0, -HEAD_SPREAD)}Z`;
}

function shaft(from: Point, to: Point, via?: Point): Shape {
  const course = via ? `Q${via.join(' ')} ` : 'L';
  return [`M${from.join(' ')}${course}${to.join(' ')}`, SHAFT_WIDTH];
}

/** A movement one way, bowed towards `via` if that is given. */
export function arrow(from: Point, to: Point, via?: Point): Drawing {
  return inked('amber', shaft(from, to, via), arrowhead(via ?? from, to));
}

/** A movement back and forth. */
export function swing(from: Point, to: Point, via?: Point): Drawing {
  return inked(
    'amber',
    shaft(from, to, via),
    arrowhead(via ?? from, to),
    arrowhead(via ?? to, from),
  );
}

/** A level circle around the origin. */
export const ORBIT = inked(
  'amber',
  ['M-20 -13C-58 -7 -52 15 0 15C46 15 56 -3 30 -11', SHAFT_WIDTH],
  arrowhead([56, -3], [30, -11]),
);

/** Short strokes for a tap or a shiver. */
export function ticks(d: string): Drawing {
  return flat('ink', [d, 2.5]);
}
