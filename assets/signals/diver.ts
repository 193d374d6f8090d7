import {ELBOW_WIDTH, type Pose, forearm} from './arm';
import {
  type Drawing,
  type Placement,
  type Point,
  type Shape,
  circle,
  flat,
  inked,
  place,
  stack,
} from './drawing';

// The diver faces us with the origin between the eyes, so the right arm is on
// the left of the picture.

const HAND_SCALE = 0.56;
const RIGHT_SHOULDER: Point = [-42, 70];
const LEFT_SHOULDER: Point = [42, 70];
const RIGHT_AT_REST: Pose = {
  hand: 'back',
  elbow: [-56, 124],
  wrist: [-56, 176],
};
const LEFT_AT_REST: Pose = {hand: 'back', elbow: [56, 124], wrist: [56, 176]};

const TORSO =
  'M-14 48Q-24 56 -43 57.2L-40 100L-36 190H36L40 100L43 57.2Q24 56 14 48Z';

const NECK = stack(
  inked('hollow', 'M-12 20V50H12V20Z'),
  inked('sky', 'M-14 46Q0 52 14 46L15 52Q0 59 -15 52Z'),
);

const VEST = stack(
  flat('ink', ['M-16 92H16', 5], ['M-16 132H16', 14]),
  inked(
    'vest',
    'M-21 54L-34 57C-31 80 -33 94 -39 106L-37 190H-12V112Q-14 80 -21 54Z',
    'M21 54L34 57C31 80 33 94 39 106L37 190H12V112Q14 80 21 54Z',
  ),
  flat(
    'steel',
    ['M-3 92H3', 7],
    ['M-32 122H-19M19 122H32M-29 78H-21M21 78H29', 2.5],
  ),
);

const HEAD = stack(
  inked('skin', ['M-27 1L-26 8M27 1L26 8', 9]),
  inked(
    'skin',
    'M-25 -8C-25 -40 25 -40 25 -8V6C25 24 12 35 0 35C-12 35 -25 24 -25 6Z',
  ),
  inked(
    'hair',
    'M-26 -8C-32 -30 -16 -41 0 -39C18 -43 32 -28 26 -8L22 -19Q4 -18 -8 -25Q-14 -19 -22 -19Z',
  ),
);

const MASK = stack(
  flat('ink', ['M-27 -5H27', 6]),
  inked(
    'amber',
    'M-16 -13H16Q25 -13 25 -4V2Q25 12 15 12Q9 12 6 6Q0 -2 -6 6Q-9 12 -15 12Q-25 12 -25 2V-4Q-25 -13 -16 -13Z',
  ),
  flat(
    'air',
    'M-15 -9.5H15Q21.5 -9.5 21.5 -3V2Q21.5 8.5 15 8.5Q11 8.5 9 4Q0 -7 -9 4Q-11 8.5 -15 8.5Q-21.5 8.5 -21.5 2V-3Q-21.5 -9.5 -15 -9.5Z',
  ),
  flat('ink', ['M-12.5 -2.5V-0.5M12.5 -2.5V-0.5', 5]),
  flat('vest', 'M0 2Q5 4 7 12Q0 15 -7 12Q-5 4 0 2Z'),
);

const REGULATOR = stack(
  inked('vest', ['M-8 26C-30 27 -42 36 -31 55', 2.5]),
  inked('vest', ['M-9 33H9', 5]),
  inked('steel', circle([0, 26], 9)),
  flat('air', circle([0, 26], 4.5)),
);

interface Figure extends Placement {
  right?: Pose;
  left?: Pose;
}

function upperArm(shoulder: Point, {elbow}: Pose): Shape {
  return [
    `M${shoulder.join(' ')}L${elbow.join(' ')}`,
    ELBOW_WIDTH * HAND_SCALE,
  ];
}

/** The diver from the waist up. An arm without a pose hangs out of the picture. */
export function diver({
  right = RIGHT_AT_REST,
  left = LEFT_AT_REST,
  ...placement
}: Figure): Drawing {
  return place(
    stack(
      inked(
        'suit',
        TORSO,
        upperArm(RIGHT_SHOULDER, right),
        upperArm(LEFT_SHOULDER, left),
      ),
      NECK,
      VEST,
      HEAD,
      MASK,
      REGULATOR,
      forearm(left, HAND_SCALE),
      forearm(right, HAND_SCALE),
    ),
    placement,
  );
}
