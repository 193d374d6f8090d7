import {type CalendarDate, daysBetween} from '../calendar';
import type {Unfinished} from '../fields';
import type {Trip} from '../trips/trip';
import type {DiveData} from './dive';

/** What rarely changes between two dives. How a dive felt is never carried. */
export const CARRIED_FIELDS = [
  'location',
  'waterTempC',
  'waterType',
  'suitType',
  'suitThicknessMm',
  'leadKg',
  'tankMaterial',
  'tankLitres',
  'gas',
  'buddy',
] as const;
export type Carried = Pick<DiveData, (typeof CARRIED_FIELDS)[number]>;

const CARRY_DAYS = 7;

export function carriedFrom(dive: Unfinished<DiveData>): Carried {
  return Object.fromEntries(
    CARRIED_FIELDS.map(field => [field, dive[field] ?? null]),
  ) as Carried;
}

export function carriesSame(
  a: Unfinished<DiveData>,
  b: Unfinished<DiveData>,
): boolean {
  return CARRIED_FIELDS.every(
    field => (a[field] ?? null) === (b[field] ?? null),
  );
}

export interface StartingPoint {
  values: Carried;
  origin:
    | {kind: 'dive'; date: CalendarDate}
    | {kind: 'trip'; destination: string}
    | null;
}

interface Surroundings {
  /** The last dive on or before the date. */
  latestDive: DiveData | null;
  trips: readonly Trip[];
  /** The trip from whose page the diver came. Dives from before it are not carried. */
  tripId?: string;
}

/** What the first new dive of a date starts with. */
export function startingPoint(
  date: CalendarDate,
  {latestDive, trips, tripId}: Surroundings,
): StartingPoint {
  const current = trips.filter(
    trip => trip.startDate <= date && date <= trip.endDate,
  );
  const asked = current.find(trip => trip.id === tripId);
  if (
    latestDive &&
    daysBetween(latestDive.date, date) <= CARRY_DAYS &&
    !(asked && latestDive.date < asked.startDate)
  ) {
    return {
      values: carriedFrom(latestDive),
      origin: {kind: 'dive', date: latestDive.date},
    };
  }
  const trip = asked ?? current[0];
  if (trip) {
    return {
      values: carriedFrom({
        location: trip.destination,
        waterTempC: trip.waterTempC,
      }),
      origin: {kind: 'trip', destination: trip.destination},
    };
  }
  return {values: carriedFrom({}), origin: null};
}
