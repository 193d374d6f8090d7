import {fold} from '../text';
import {roundTo} from '../units';
import type {DiverContext} from './context';
import {type Destination, GUIDE} from './guide';
import {isInSeason, MONTHS, waterTempIn} from './seasons';

/** `fits`, or what the diver lacks, from the least to the most. */
const FITS = [
  'fits',
  'experience',
  'drysuit',
  'training',
  'certification',
] as const;
export type Fit = (typeof FITS)[number];

const USUAL_LIMIT_M = {entry: 18, advanced: 30};
/** Where the water never gets this warm, dive centres expect a drysuit. */
const WETSUIT_WATER_C = 15;
/** Assumed of a diver who has rated no dive. */
const COMFORTABLE_FROM_C = 24;
const EXPERIENCE_MARGIN = 3;
const DRYSUIT_CARD = /dry|trocken|seco|etanche|droog|such|сух/;

export interface RankedDestination {
  destination: Destination;
  fit: Fit;
  /** How far its warmest water in season is below what the diver is known to enjoy. */
  chillC: number;
}

/** In whole metres, so that a 60 ft card reaches as far as an 18 m one. */
export function depthLimitOf({certifications}: DiverContext): number {
  const limits = certifications.flatMap(
    card =>
      card.depthLimitM ?? (card.aboveEntryLevel ? USUAL_LIMIT_M.advanced : []),
  );
  return limits.length > 0
    ? roundTo(Math.max(...limits), 0)
    : USUAL_LIMIT_M.entry;
}

function divesDry({certifications, suitHistory}: DiverContext): boolean {
  return (
    certifications.some(card => DRYSUIT_CARD.test(fold(card.level))) ||
    suitHistory.some(({suit}) => suit === 'drysuit')
  );
}

export function fitOf(destination: Destination, diver: DiverContext): Fit {
  const {level, depthsM, waterTempsC, minDives} = destination;
  if (diver.certifications.length === 0) {
    return 'certification';
  }
  const isAdvanced = diver.certifications.some(card => card.aboveEntryLevel);
  if (
    (level === 'advanced' && !isAdvanced) ||
    depthsM[0] >= depthLimitOf(diver)
  ) {
    return 'training';
  }
  if (Math.max(...waterTempsC) < WETSUIT_WATER_C && !divesDry(diver)) {
    return 'drysuit';
  }
  return diver.totalDives < minDives ? 'experience' : 'fits';
}

/** The coldest water that the diver was comfortable in, or else just above what they froze in. */
function comfortableFromC({suitHistory}: DiverContext): number {
  const enjoyed = suitHistory.filter(
    ({comfort}) => comfort === 'ok' || comfort === 'warm',
  );
  const cold = suitHistory.filter(({comfort}) => comfort === 'cold');
  return enjoyed.length > 0
    ? Math.min(...enjoyed.map(({fromC}) => fromC))
    : Math.max(COMFORTABLE_FROM_C, ...cold.map(({toC}) => toC + 1));
}

function chillOf(destination: Destination, diver: DiverContext): number {
  const tempsC = MONTHS.filter(month => isInSeason(destination, month)).map(
    month => waterTempIn(destination, month),
  );
  return Math.max(0, Math.round(comfortableFromC(diver) - Math.max(...tempsC)));
}

/** Within reach, a challenge with experience to spare comes first. Out of reach, the easiest does. */
function demandOrder(
  {destination: {minDives}, fit}: RankedDestination,
  {totalDives}: DiverContext,
): number {
  return fit === 'fits'
    ? Math.abs(minDives - totalDives / EXPERIENCE_MARGIN)
    : minDives;
}

/** The whole guide, best first: by training and experience, then by cold tolerance. */
export function rankGuide(diver: DiverContext): RankedDestination[] {
  return GUIDE.map(destination => ({
    destination,
    fit: fitOf(destination, diver),
    chillC: chillOf(destination, diver),
  })).sort(
    (a, b) =>
      FITS.indexOf(a.fit) - FITS.indexOf(b.fit) ||
      a.chillC - b.chillC ||
      demandOrder(a, diver) - demandOrder(b, diver),
  );
}
