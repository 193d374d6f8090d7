import type {SuitStep} from '../advice/steps';
import type {CalendarDate} from '../calendar';
import type {Certification} from '../cards/certification';
import type {Gear, GearCategory} from '../gear/gear';

/** Worst first. */
export const LEVELS = ['red', 'amber', 'green'] as const;
export type Level = (typeof LEVELS)[number];

type RedFinding =
  | {reason: 'noCard'}
  | {reason: 'noPolicy'}
  | {reason: 'uncovered'; day: CalendarDate}
  | {reason: 'serviceDueByDate'; item: Gear; day: CalendarDate}
  | {reason: 'serviceDueByDives'; item: Gear}
  | {reason: 'unsized'; categories: GearCategory[]}
  | {reason: 'noName' | 'noBirthDate' | 'noNameOrBirthDate'};

type AmberFinding =
  | {reason: 'entryLevelOnly'; plannedM: number}
  | {reason: 'beyondLimit'; plannedM: number; limitM: number}
  | {reason: 'cardExpires'; card: Certification; day: CalendarDate}
  | {reason: 'serviceDuringTrip'; item: Gear; divesLeft: number}
  | {reason: 'essentialsMissing'; categories: GearCategory[]}
  | {reason: 'noSuit'; step: SuitStep}
  | {reason: 'suitTooThin'; step: SuitStep; takenMm: number}
  | {reason: 'longBreak'; day: CalendarDate};

type GreenFinding =
  | {reason: 'certified'; card: Certification}
  | {
      reason:
        | 'insured'
        | 'serviced'
        | 'allRented'
        | 'sized'
        | 'noRentals'
        | 'identified';
    }
  | {
      reason: 'suited';
      step: SuitStep;
      leadKg: number | null;
      personalLeadKg: number | null;
    };

/** One thing that a readiness row has to say. */
export type Finding =
  | ({level: 'red'} & RedFinding)
  | ({level: 'amber'} & AmberFinding)
  | ({level: 'green'} & GreenFinding);
