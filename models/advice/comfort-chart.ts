import {isPresent} from '../collections';
import type {Comfort} from '../dives/dive';
import {
  fromMetric,
  shownRange,
  storedValue,
  unitOf,
  type UnitSystem,
} from '../units';
import type {DiveGroup} from './question';
import {stepOfSuit, SUIT_STEPS, type SuitStep} from './steps';
import {divesInWindow, type RatedDive} from './suit';

export interface ComfortPoint {
  celsius: number;
  step: SuitStep;
  comfort: Comfort;
}

/** One point for each whole degree in `units`, suit and feeling, however many dives share it. */
export function comfortPoints(
  dives: readonly RatedDive[],
  units: UnitSystem,
): ComfortPoint[] {
  const points = new Map<string, ComfortPoint>();
  for (const {tenths, step, comfort} of dives) {
    const celsius = nearestWholeDegree(tenths / 10, units);
    points.set(`${celsius} ${step} ${comfort}`, {celsius, step, comfort});
  }
  return [...points.values()];
}

/** The allowed temperature nearest to `celsius` that is a whole degree in `units`. */
export function nearestWholeDegree(celsius: number, units: UnitSystem): number {
  const {min, max} = shownRange('temperature', units);
  const whole = Math.round(fromMetric(celsius, unitOf('temperature', units)));
  return storedValue('temperature', Math.min(max, Math.max(min, whole)), units);
}

export type ComfortTally = {step: SuitStep} & Record<Comfort, number>;

/** The chart's shaded window in figures: how each suit felt there. */
export function tallyWindow(
  waterTempC: number,
  dives: readonly RatedDive[],
): ComfortTally[] {
  const nearby = divesInWindow(waterTempC, dives);
  return SUIT_STEPS.flatMap(step => {
    const tally = {step, cold: 0, ok: 0, warm: 0};
    const inSuit = nearby.filter(dive => dive.step === step);
    for (const {comfort, count} of inSuit) {
      tally[comfort] += count;
    }
    return inSuit.length > 0 ? tally : [];
  });
}

/** Dives that lack only a rating to teach the advice, nearest to a temperature first. */
export function unratedDives(
  waterTempC: number,
  dives: readonly DiveGroup[],
): {nearest: DiveGroup[]; count: number} {
  const nearest = dives
    .flatMap(dive =>
      !dive.comfort && isPresent(dive.waterTempC) && stepOfSuit(dive)
        ? {dive, distance: Math.abs(dive.waterTempC - waterTempC)}
        : [],
    )
    .sort((a, b) => a.distance - b.distance)
    .map(({dive}) => dive);
  return {nearest, count: nearest.reduce((sum, {count = 1}) => sum + count, 0)};
}
