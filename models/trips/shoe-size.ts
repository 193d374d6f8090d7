import {fromMetric, roundTo} from '../units';

const CM_PER_EU_SIZE = 2 / 3;
const UK_SIZES_PER_INCH = 3;
const UK_ADULT_START = 25;

/** To the nearest half size, from the length of the last on which both scales are defined. */
export function otherShoeSizes(
  sizeEU: number,
): {uk: number; usMen: number; usWomen: number} | null {
  const inches = fromMetric(sizeEU * CM_PER_EU_SIZE, 'inch');
  const uk = roundTo((inches * UK_SIZES_PER_INCH - UK_ADULT_START) * 2, 0) / 2;
  // Children's sizes are on another scale.
  return uk < 1 ? null : {uk, usMen: uk + 1, usWomen: uk + 2};
}
