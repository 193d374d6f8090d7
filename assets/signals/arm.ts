import {
  type Drawing,
  type Point,
  circle,
  flat,
  heading,
  inked,
  place,
  stack,
} from './drawing';
import {HANDS, type Hand} from './hands';

/** The sleeve's width at the elbow, for a hand at full size. */
export const ELBOW_WIDTH = 46;

export interface Pose {
  hand: Hand;
  elbow: Point;
  wrist: Point;
  /** Degrees clockwise between the forearm and the hand. */
  bend?: number;
  /** Swaps the thumb's side. */
  mirror?: boolean;
}

const CUFF = inked('sky', 'M-18 1Q0 -2 18 1L18.5 13Q0 10 -18.5 13Z');

/** A hand in its wetsuit sleeve, left open at the elbow to join an upper arm. */
export function forearm(
  {hand, elbow, wrist, bend, mirror}: Pose,
  scale = 1,
): Drawing {
  const length = Math.round(
    Math.hypot(wrist[0] - elbow[0], wrist[1] - elbow[1]) / scale,
  );
  const half = ELBOW_WIDTH / 2;
  return place(
    stack(
      place(HANDS[hand], {at: [0, 0], turn: bend, mirror}),
      inked('suit', `M${-half} ${length}L-18 10H18L${half} ${length}`),
      flat('suit', circle([0, length], half)),
      CUFF,
    ),
    {at: wrist, turn: heading(elbow, wrist), scale},
  );
}
