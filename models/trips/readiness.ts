import {warmthToSpare} from '../advice/steps';
import {addMonths} from '../calendar';
import {type Certification, highestFirst} from '../cards/certification';
import {firstUncoveredDay} from '../cards/cover';
import {isPresent} from '../collections';
import type {GearCategory} from '../gear/gear';
import {ownedWetsuits} from '../gear/inventory';
import {type GearStatus, serviceStateOn} from '../gear/servicing';
import {roundTo} from '../units';
import type {TripFacts} from './facts';
import {type Finding, type Level, LEVELS} from './findings';
import {takenGear} from './packing';
import {isRented, isSized} from './rentals';

const ENTRY_LEVEL_LIMIT_M = 18;
const LONG_BREAK_MONTHS = 6;
const ESSENTIALS: GearCategory[] = ['regulator', 'bcd', 'mask', 'fins'];

/** In whole metres, since agencies call 18 m and 60 ft the same limit. */
function isDeeper(depthM: number, limitM: number): boolean {
  return roundTo(depthM, 0) > roundTo(limitM, 0);
}

function checkDepth(
  cards: Certification[],
  plannedM: number | null,
): Finding[] {
  if (plannedM === null) {
    return [];
  }
  const advanced = cards.filter(card => card.aboveEntryLevel);
  if (advanced.length === 0 && isDeeper(plannedM, ENTRY_LEVEL_LIMIT_M)) {
    return [{level: 'amber', reason: 'entryLevelOnly', plannedM}];
  }
  const limits = cards.map(card => card.depthLimitM).filter(isPresent);
  const isLimitKnown =
    limits.length > 0 && advanced.every(card => card.depthLimitM !== null);
  const limitM = Math.max(...limits);
  return isLimitKnown && isDeeper(plannedM, limitM)
    ? [{level: 'amber', reason: 'beyondLimit', plannedM, limitM}]
    : [];
}

function orElse(problems: Finding[], allClear: Finding): Finding[] {
  return problems.length > 0 ? problems : [allClear];
}

function checkCertifications({certifications, trip}: TripFacts): Finding[] {
  const [highest] = highestFirst(certifications);
  if (!highest) {
    return [{level: 'red', reason: 'noCard'}];
  }
  const expiries = certifications.flatMap((card): Finding[] =>
    card.expiresOn !== null && card.expiresOn < trip.endDate
      ? [{level: 'amber', reason: 'cardExpires', card, day: card.expiresOn}]
      : [],
  );
  return orElse(
    [...checkDepth(certifications, trip.plannedMaxDepthM), ...expiries],
    {
      level: 'green',
      reason: 'certified',
      card: highest,
    },
  );
}

function checkInsurance({policies, trip}: TripFacts): Finding[] {
  if (policies.length === 0) {
    return [{level: 'red', reason: 'noPolicy'}];
  }
  const day = firstUncoveredDay(policies, trip.startDate, trip.endDate);
  return day === null
    ? [{level: 'green', reason: 'insured'}]
    : [{level: 'red', reason: 'uncovered', day}];
}

function checkService(item: GearStatus, {trip, logged}: TripFacts): Finding[] {
  const {dueOn, divesLeft} = item.service;
  if (serviceStateOn(item.service, trip.endDate) === 'due') {
    return dueOn === null || divesLeft === 0
      ? [{level: 'red', reason: 'serviceDueByDives', item}]
      : [{level: 'red', reason: 'serviceDueByDate', item, day: dueOn}];
  }
  // The trip's logged dives are already off the countdown.
  const divesToCome = (trip.plannedDives ?? 0) - logged.diveCount;
  return divesLeft !== null &&
    serviceStateOn(item.service, trip.endDate, divesToCome) === 'due'
    ? [{level: 'amber', reason: 'serviceDuringTrip', item, divesLeft}]
    : [];
}

function checkGear(facts: TripFacts): Finding[] {
  const taken = takenGear(facts.gear, facts.trip);
  const problems = taken.flatMap(item => checkService(item, facts));
  const categories = ESSENTIALS.filter(
    category =>
      !taken.some(item => item.category === category) &&
      !isRented(facts.trip, category),
  );
  if (categories.length > 0) {
    problems.push({level: 'amber', reason: 'essentialsMissing', categories});
  }
  return orElse(problems, {
    level: 'green',
    reason: taken.length > 0 ? 'serviced' : 'allRented',
  });
}

function checkRentals({trip: {rentals}}: TripFacts): Finding[] {
  const unsized = rentals.filter(rental => !isSized(rental));
  const categories = [...new Set(unsized.map(rental => rental.category))];
  return categories.length > 0
    ? [{level: 'red', reason: 'unsized', categories}]
    : [{level: 'green', reason: rentals.length > 0 ? 'sized' : 'noRentals'}];
}

function checkComfort({advice, gear, trip}: TripFacts): Finding[] {
  if (advice === null) {
    return [];
  }
  const {suggestedStep: step, leadKg, personalLeadKg} = advice;
  const suitsMm = ownedWetsuits(takenGear(gear, trip)).map(
    suit => suit.thicknessMm,
  );
  // A suit of unrecorded thickness may be the warm one.
  if (!isRented(trip, 'wetsuit') && suitsMm.every(isPresent)) {
    const takenMm = Math.max(0, ...suitsMm);
    if (!(warmthToSpare(takenMm, step) >= 0)) {
      return suitsMm.length > 0
        ? [{level: 'amber', reason: 'suitTooThin', step, takenMm}]
        : [{level: 'amber', reason: 'noSuit', step}];
    }
  }
  return [{level: 'green', reason: 'suited', step, leadKg, personalLeadKg}];
}

function checkProfile({
  profile: {displayName, birthDate},
}: TripFacts): Finding[] {
  if (displayName === null) {
    return [
      {
        level: 'red',
        reason: birthDate === null ? 'noNameOrBirthDate' : 'noName',
      },
    ];
  }
  return birthDate === null
    ? [{level: 'red', reason: 'noBirthDate'}]
    : [{level: 'green', reason: 'identified'}];
}

function checkExperience({lastDiveOn: day, trip}: TripFacts): Finding[] {
  return day !== null && addMonths(day, LONG_BREAK_MONTHS) < trip.startDate
    ? [{level: 'amber', reason: 'longBreak', day}]
    : [];
}

/** A check that finds nothing does not apply, and gets no row. */
const CHECKS = {
  certifications: checkCertifications,
  insurance: checkInsurance,
  gear: checkGear,
  rentals: checkRentals,
  comfort: checkComfort,
  profile: checkProfile,
  experience: checkExperience,
};
export type Subject = keyof typeof CHECKS;

export interface ReadinessRow {
  subject: Subject;
  level: Level;
  /** Worst first. */
  findings: [Finding, ...Finding[]];
}

function worstFirst(a: {level: Level}, b: {level: Level}): number {
  return LEVELS.indexOf(a.level) - LEVELS.indexOf(b.level);
}

/** A trip's readiness rows, worst first. */
export function assessReadiness(facts: TripFacts): ReadinessRow[] {
  return (Object.keys(CHECKS) as Subject[])
    .flatMap((subject): ReadinessRow[] => {
      const [worst, ...others] = CHECKS[subject](facts).sort(worstFirst);
      return worst
        ? [{subject, level: worst.level, findings: [worst, ...others]}]
        : [];
    })
    .sort(worstFirst);
}
