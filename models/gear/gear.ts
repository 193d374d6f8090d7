import {z} from 'zod';
import {
  calendarDate,
  MAX_NOTES_LENGTH,
  measure,
  optional,
  recordId,
  text,
} from '../fields';

export const GEAR_CATEGORIES = [
  'regulator',
  'bcd',
  'computer',
  'wetsuit',
  'mask',
  'fins',
  'tank',
  'torch',
  'other',
] as const;
export type GearCategory = (typeof GEAR_CATEGORIES)[number];

export const SERVICE_MONTHS = {min: 1, max: 240};
export const SERVICE_DIVES = {min: 1, max: 5000};

export const gearSchema = z.object({
  category: z.enum(GEAR_CATEGORIES),
  make: optional(text()),
  model: optional(text()),
  serial: optional(text()),
  size: optional(text()),
  thicknessMm: optional(measure('thickness')),
  purchasedOn: optional(calendarDate),
  addedOn: optional(calendarDate),
  serviceIntervalMonths: optional(
    z.int().min(SERVICE_MONTHS.min).max(SERVICE_MONTHS.max),
  ),
  serviceIntervalDives: optional(
    z.int().min(SERVICE_DIVES.min).max(SERVICE_DIVES.max),
  ),
  retired: z.boolean().default(false),
});
export type GearData = z.output<typeof gearSchema>;
export type Gear = GearData & {id: string};

export const serviceRecordSchema = z.object({
  gearId: recordId,
  date: calendarDate,
  shop: optional(text()),
  notes: optional(text(MAX_NOTES_LENGTH)),
});
export type ServiceRecordData = z.output<typeof serviceRecordSchema>;
export type ServiceRecord = ServiceRecordData & {id: string};
