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

export type WaterAndTank = Partial<
  Pick<DiveData, 'waterType' | 'tankMaterial' | 'tankLitres'>
>;

export interface Question extends WaterAndTank {
  waterTempC: number;
  bodyWeightKg?: number | null;
  /** The suit to weight for. Without it, the suggested one. */
  suitStep?: SuitStep | null;
}
