import type {Dive, DiveData} from '../dives/dive';
import type {SuitStep} from './steps';

export const TEACHING_FIELDS = [
  'waterTempC',
  'waterType',
  'suitType',
  'suitThicknessMm',
  'leadKg',
  'leadFeel',
  'tankMaterial',
  'tankLitres',
  'comfort',
] as const;

/** What the advice can learn from a dive. An unrecorded value teaches nothing. */
export type LoggedDive = Pick<Dive, 'id'> &
  Partial<Pick<Dive, (typeof TEACHING_FIELDS)[number]>>;

/** The newest of `count` dives that a rule cannot tell apart. Without a count, one dive. */
export type DiveGroup = LoggedDive & {count?: number};

/** As much of a logbook as the rules need. It grows with the variety of the diving, not its amount. */
export interface Digest {
  /** Alike in temperature, suit and comfort. Newest first. */
  byTemperature: readonly DiveGroup[];
  /** Alike in lead, suit and comfort. */
  byLead: ReadonlyArray<Omit<DiveGroup, 'id'>>;
  /** At least the last `RECENT_DIVES` with a lead in each suit. Newest first. */
  recent: readonly LoggedDive[];
}

export type WaterAndTank = Partial<
  Pick<DiveData, 'waterType' | 'tankMaterial' | 'tankLitres'>
>;

export interface Question extends WaterAndTank {
  waterTempC: number;
  bodyWeightKg?: number | null;
  /** The suit to weight for. Without it, the suggested one. */
  suitStep?: SuitStep | null;
}
