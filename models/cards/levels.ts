import {filterNames, fold} from '../text';
import type {CertificationData} from './certification';

/** What picking a level fills in. The diver can change both values. */
type KnownLevel = Pick<
  CertificationData,
  'level' | 'aboveEntryLevel' | 'depthLimitM'
>;

/** Depth limits in metres, by level. */
interface Ladder {
  upToEntry: Record<string, number>;
  aboveEntry: Record<string, number>;
}

// Model-compiled from school and operator pages, not from the agencies' standards.
const LADDERS: Record<string, Ladder> = {
  PADI: {
    upToEntry: {'Open Water Diver': 18, 'Scuba Diver': 12},
    aboveEntry: {
      'Advanced Open Water': 30,
      'Rescue Diver': 30,
      'Deep Diver': 40,
      Divemaster: 40,
    },
  },
  SSI: {
    upToEntry: {'Open Water Diver': 18, 'Scuba Diver': 12},
    aboveEntry: {'Advanced Adventurer': 30, 'Deep Diving': 40},
  },
  CMAS: {
    upToEntry: {'One Star': 20},
    aboveEntry: {'Two Star': 30, 'Three Star': 40},
  },
  NAUI: {
    upToEntry: {'Open Water': 18},
    aboveEntry: {Advanced: 30, Master: 40},
  },
  SDI: {
    upToEntry: {'Open Water': 18},
    aboveEntry: {'Advanced Adventure': 30, Deep: 40},
  },
  BSAC: {
    upToEntry: {'Ocean Diver': 20},
    aboveEntry: {
      'Advanced Ocean Diver': 30,
      'Sports Diver': 35,
      'Dive Leader': 50,
    },
  },
  RAID: {
    upToEntry: {'Open Water': 20},
    aboveEntry: {Explorer: 30, Advanced: 35, Deep: 40},
  },
  FFESSM: {
    upToEntry: {'Niveau 1': 20},
    aboveEntry: {'Niveau 2': 40, 'Niveau 3': 60},
  },
};

/** Every agency has these, and they allow no greater depth. */
const SPECIALTIES: KnownLevel[] = ['Nitrox', 'Drysuit'].map(level => ({
  level,
  aboveEntryLevel: false,
  depthLimitM: null,
}));

export const KNOWN_AGENCIES = Object.keys(LADDERS);

function isSameName(known: string, typed: string): boolean {
  return fold(known) === fold(typed.trim());
}

function rungs(
  limits: Record<string, number> = {},
  aboveEntryLevel: boolean,
): KnownLevel[] {
  return Object.entries(limits).map(([level, depthLimitM]) => ({
    level,
    aboveEntryLevel,
    depthLimitM,
  }));
}

export function knownLevelsOf(agency: string): KnownLevel[] {
  const [, ladder] =
    Object.entries(LADDERS).find(([name]) => isSameName(name, agency)) ?? [];
  return [
    ...rungs(ladder?.upToEntry, false),
    ...rungs(ladder?.aboveEntry, true),
    ...SPECIALTIES,
  ];
}

export function findKnownLevel(
  agency: string,
  level: string,
): KnownLevel | null {
  return (
    knownLevelsOf(agency).find(known => isSameName(known.level, level)) ?? null
  );
}

/** The names to offer for what is typed so far. None once it is one of them. */
export function namesMatching(
  names: readonly string[],
  typed: string,
): string[] {
  return names.some(name => isSameName(name, typed))
    ? []
    : filterNames(names, typed);
}
