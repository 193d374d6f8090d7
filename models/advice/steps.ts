import {isPresent} from '../collections';
import type {Suit} from '../dives/dive';

/** From thinnest to warmest. */
export const SUIT_STEPS = ['0', '3', '5', '7', 'semidry', 'drysuit'] as const;
export type SuitStep = (typeof SUIT_STEPS)[number];

export function warmthOf(step: SuitStep): number {
  return SUIT_STEPS.indexOf(step);
}

/** The next warmer (+1) or thinner (−1) step, stopping at either end. */
export function shiftStep(step: SuitStep, by: 1 | -1): SuitStep {
  return SUIT_STEPS[warmthOf(step) + by] ?? step;
}

function stepOfThickness(thicknessMm: number): SuitStep {
  if (thicknessMm < 2) {
    return '0';
  }
  if (thicknessMm < 4) {
    return '3';
  }
  return thicknessMm < 6 ? '5' : '7';
}

/** Null when too little of the suit was recorded to place it. */
export function stepOfSuit({
  suitType,
  suitThicknessMm,
}: Partial<Suit>): SuitStep | null {
  switch (suitType) {
    case 'none':
      return '0';
    case 'semidry':
    case 'drysuit':
      return suitType;
    case 'shorty':
    case 'full':
      return isPresent(suitThicknessMm)
        ? stepOfThickness(suitThicknessMm)
        : null;
    default:
      return null;
  }
}

/** The usual suit of each step, for filling in a dive. */
export const SUIT_OF_STEP: Record<SuitStep, Suit> = {
  '0': {suitType: 'none', suitThicknessMm: null},
  '3': {suitType: 'full', suitThicknessMm: 3},
  '5': {suitType: 'full', suitThicknessMm: 5},
  '7': {suitType: 'full', suitThicknessMm: 7},
  semidry: {suitType: 'semidry', suitThicknessMm: 7},
  drysuit: {suitType: 'drysuit', suitThicknessMm: null},
};

/**
 * How many steps warmer an owned wetsuit is than the advice; negative if thinner.
 * Gear records only a thickness, so a 7 mm suit may well be a semidry.
 */
export function warmthToSpare(thicknessMm: number, step: SuitStep): number {
  return (
    warmthOf(stepOfThickness(thicknessMm)) -
    warmthOf(step === 'semidry' ? '7' : step)
  );
}
