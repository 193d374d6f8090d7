import {z} from 'zod';
import {
  calendarDate,
  isInOrder,
  measure,
  optional,
  problem,
  text,
} from '../fields';
import {GEAR_CATEGORIES} from '../gear/gear';

export const PLANNED_DIVES = {min: 0, max: 500};
const MAX_RENTALS = 20;

const rentalSchema = z.object({
  category: z.enum(GEAR_CATEGORIES),
  size: optional(text()),
  oneSize: z.boolean().default(false),
});
export type Rental = z.output<typeof rentalSchema>;

const packingKey = z.string().regex(/^[\w-]{1,64}$/);

export const tripSchema = z
  .object({
    destination: text(),
    startDate: calendarDate,
    endDate: calendarDate,
    shopName: optional(text()),
    plannedDives: optional(
      z.int().min(PLANNED_DIVES.min).max(PLANNED_DIVES.max),
    ),
    plannedMaxDepthM: optional(measure('depth')),
    waterTempC: optional(measure('temperature')),
    rentals: z.array(rentalSchema).max(MAX_RENTALS).default([]),
    packed: z.record(packingKey, z.boolean()).default({}),
    notTaking: z.record(packingKey, z.boolean()).default({}),
    ownItems: z.record(packingKey, text()).default({}),
  })
  .refine(
    trip => isInOrder(trip.startDate, trip.endDate),
    problem('endBeforeStart', 'endDate'),
  );
export type TripData = z.output<typeof tripSchema>;
export type Trip = TripData & {id: string};
