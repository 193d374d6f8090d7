import {z} from 'zod';
import {calendarDate, measure, optional, text} from './fields';
import {LANGUAGES} from './language';
import {UNIT_SYSTEMS} from './units';

/** One id on every device, so that two new phones edit the same record. */
export const PROFILE_ID = '00000000-0000-4000-8000-000000000001';

export const SHOE_SIZES_EU = {min: 25, max: 55};
export const PRIOR_DIVE_COUNTS = {min: 0, max: 50_000};

/** Null settings mean "follow this phone". Defaults are never stored. */
export const profileSchema = z.object({
  displayName: optional(text()),
  birthDate: optional(calendarDate),
  bodyWeightKg: optional(measure('bodyWeight')),
  heightCm: optional(measure('height')),
  shoeSizeEU: optional(
    z.number().min(SHOE_SIZES_EU.min).max(SHOE_SIZES_EU.max),
  ),
  suitSize: optional(text()),
  phone: optional(text()),
  nationality: optional(text()),
  emergencyName: optional(text()),
  emergencyPhone: optional(text()),
  medicalOn: optional(calendarDate),
  priorDiveCount: optional(
    z.int().min(PRIOR_DIVE_COUNTS.min).max(PRIOR_DIVE_COUNTS.max),
  ),
  priorDeepestM: optional(measure('depth')),
  priorLastDiveOn: optional(calendarDate),
  units: optional(z.enum(UNIT_SYSTEMS)),
  language: optional(z.enum(LANGUAGES)),
  insuranceReminders: optional(z.boolean()),
});
export type Profile = z.output<typeof profileSchema>;
