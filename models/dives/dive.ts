import {z} from 'zod';
import {
  calendarDate,
  clockTime,
  MAX_NOTES_LENGTH,
  measure,
  optional,
  text,
} from '../fields';

export const SUIT_TYPES = [
  'none',
  'shorty',
  'full',
  'semidry',
  'drysuit',
] as const;
export const WATER_TYPES = ['salt', 'fresh'] as const;
export const TANK_MATERIALS = ['aluminium', 'steel'] as const;
export const COMFORTS = ['cold', 'ok', 'warm'] as const;
export const LEAD_FEELS = ['light', 'right', 'heavy'] as const;
export const MAX_TAGS = 30;

export type TankMaterial = (typeof TANK_MATERIALS)[number];
export type Comfort = (typeof COMFORTS)[number];
export type LeadFeel = (typeof LEAD_FEELS)[number];

export const diveSchema = z.object({
  date: calendarDate,
  entryTime: optional(clockTime),
  /** The order in which a day's dives were entered. */
  dayPosition: z.int().min(0).default(0),
  site: optional(text()),
  location: optional(text()),
  maxDepthM: measure('depth'),
  bottomTimeMin: measure('duration').int(),
  waterTempC: optional(measure('temperature')),
  waterType: optional(z.enum(WATER_TYPES)),
  suitType: optional(z.enum(SUIT_TYPES)),
  suitThicknessMm: optional(measure('thickness')),
  leadKg: optional(measure('lead')),
  leadFeel: optional(z.enum(LEAD_FEELS)),
  tankMaterial: optional(z.enum(TANK_MATERIALS)),
  tankLitres: optional(measure('tankVolume')),
  gas: optional(text()),
  startPressureBar: optional(measure('pressure')),
  endPressureBar: optional(measure('pressure')),
  buddy: optional(text()),
  comfort: optional(z.enum(COMFORTS)),
  notes: optional(text(MAX_NOTES_LENGTH)),
  tags: z.array(text()).max(MAX_TAGS).default([]),
  source: z.enum(['manual', 'import']).default('manual'),
});
export type DiveData = z.output<typeof diveSchema>;
export type Dive = DiveData & {id: string};

export type Suit = Pick<DiveData, 'suitType' | 'suitThicknessMm'>;
export type Tank = Pick<DiveData, 'tankMaterial' | 'tankLitres'>;
