import {isPresent} from '../collections';
import type {Comfort} from '../dives/dive';
import {roundTo} from '../units';
import type {DiveGroup} from './question';
import {shiftStep, stepOfSuit, type SuitStep, warmthOf} from './steps';

/** Dives this close to the asked temperature shape the suggestion. */
export const WINDOW_C = 2;
const WINDOW_TENTHS = WINDOW_C * 10;
const DRYSUIT_WATER_BELOW_C = 10;

export type SuitReason =
  | 'movedUp'
  | 'coldInDrysuit'
  | 'confirmedByCold'
  | 'movedDown'
  | 'confirmedByOk'
  /** There are rated dives in the window, but none that bears on this suit. */
  | 'unchanged'
  | 'noData';

export interface SuitAdvice {
  baseStep: SuitStep;
  suggestedStep: SuitStep;
  reason: SuitReason;
  /** The dives behind the reason, newest first. A group is named by its newest dive. */
  citedDiveIds: string[];
  citedDiveCount: number;
  /** A dive in warmer water that was cold in this suit or a thicker one. */
  cautionDiveId: string | null;
  isDrysuitWater: boolean;
}

export interface RatedDive {
  id: string;
  count: number;
  tenths: number;
  step: SuitStep;
  comfort: Comfort;
}

/** Temperatures compare in whole tenths, so that 76 °F is 24.4 °C. */
function tenthsOf(celsius: number): number {
  return roundTo(celsius * 10, 0);
}

export function baseStepAt(waterTempC: number): SuitStep {
  const celsius = tenthsOf(waterTempC) / 10;
  if (celsius > 29) {
    return '0';
  }
  if (celsius >= 26) {
    return '3';
  }
  if (celsius >= 22) {
    return '5';
  }
  return celsius >= 18 ? '7' : 'semidry';
}

export function ratedDives(dives: readonly DiveGroup[]): RatedDive[] {
  const rated: RatedDive[] = [];
  for (const dive of dives) {
    const step = stepOfSuit(dive);
    if (step && dive.comfort && isPresent(dive.waterTempC)) {
      rated.push({
        id: dive.id,
        count: dive.count ?? 1,
        tenths: tenthsOf(dive.waterTempC),
        step,
        comfort: dive.comfort,
      });
    }
  }
  return rated;
}

export function divesInWindow(
  waterTempC: number,
  dives: readonly RatedDive[],
): RatedDive[] {
  const asked = tenthsOf(waterTempC);
  return dives.filter(dive => Math.abs(dive.tenths - asked) <= WINDOW_TENTHS);
}

function thicker(a: SuitStep, b: SuitStep): SuitStep {
  return warmthOf(a) >= warmthOf(b) ? a : b;
}

interface Adjustment {
  step: SuitStep;
  reason: SuitReason;
  cited: RatedDive[];
}

/** Never repeats a suit that the diver froze in, unless there is none warmer. */
function adjustForCold(base: SuitStep, cold: RatedDive[]): Adjustment {
  const thickest = cold.map(dive => dive.step).reduce(thicker);
  const step = thicker(base, shiftStep(thickest, 1));
  const cited = cold.filter(dive => dive.step === thickest);
  if (thickest === 'drysuit') {
    return {step, cited, reason: 'coldInDrysuit'};
  }
  return {step, cited, reason: step === base ? 'confirmedByCold' : 'movedUp'};
}

function adjust(base: SuitStep, nearby: RatedDive[]): Adjustment {
  const cold = nearby.filter(dive => dive.comfort === 'cold');
  if (cold.length > 0) {
    return adjustForCold(base, cold);
  }
  // Being warm in a thicker suit says nothing about the standard one.
  const warm = nearby.filter(
    dive => dive.comfort === 'warm' && warmthOf(dive.step) <= warmthOf(base),
  );
  if (warm.length > 0 && base !== '0') {
    return {step: shiftStep(base, -1), reason: 'movedDown', cited: warm};
  }
  const fine = nearby.filter(
    dive => dive.comfort === 'ok' && dive.step === base,
  );
  if (fine.length > 0) {
    return {step: base, reason: 'confirmedByOk', cited: fine};
  }
  return {
    step: base,
    reason: nearby.length > 0 ? 'unchanged' : 'noData',
    cited: [],
  };
}

export function adviseSuit(
  waterTempC: number,
  dives: readonly DiveGroup[],
): SuitAdvice {
  const asked = tenthsOf(waterTempC);
  const rated = ratedDives(dives);
  const baseStep = baseStepAt(waterTempC);
  const {step, reason, cited} = adjust(
    baseStep,
    divesInWindow(waterTempC, rated),
  );
  const caution = rated.find(
    dive =>
      dive.comfort === 'cold' &&
      dive.tenths > asked + WINDOW_TENTHS &&
      warmthOf(dive.step) >= warmthOf(step),
  );
  return {
    baseStep,
    suggestedStep: step,
    reason,
    citedDiveIds: cited.map(dive => dive.id),
    citedDiveCount: cited.reduce((sum, dive) => sum + dive.count, 0),
    cautionDiveId: caution?.id ?? null,
    isDrysuitWater: asked < tenthsOf(DRYSUIT_WATER_BELOW_C),
  };
}
