import type {CalendarDate} from '../models/calendar';
import {AL80} from '../models/dives/tanks';
import type {Totals} from '../models/dives/totals';
import type {DiverFacts, TripFacts} from '../models/trips/facts';
import {assessReadiness, type ReadinessRow} from '../models/trips/readiness';
import {splitTrips} from '../models/trips/timeline';
import type {Trip} from '../models/trips/trip';
import {readAdvice} from './advice-service';
import type {Topic} from './database/database';
import type {LocalData} from './database/local-data';
import {GEAR_STATUS_TOPICS, readGearStatuses} from './gear-service';
import {
  type DiveFilter,
  readCareer,
  readTotals,
} from './logbook/logbook-service';

/** What a trip's facts are worked out from. */
export const TRIP_TOPICS: Topic[] = [
  'trip',
  'profile',
  'certification',
  'insurance',
  ...GEAR_STATUS_TOPICS,
];

/** Dives belong to a trip by their date. */
export function divesOf(trip: Trip): DiveFilter {
  return {from: trip.startDate, to: trip.endDate};
}

async function readDiverFacts(data: LocalData): Promise<DiverFacts> {
  const [profile, certifications, policies, gear, career] = await Promise.all([
    data.records.profile(),
    data.records.all('certification'),
    data.records.all('insurance'),
    readGearStatuses(data),
    readCareer(data),
  ]);
  return {profile, certifications, policies, gear, career};
}

async function addTrip(
  data: LocalData,
  diver: DiverFacts,
  trip: Trip,
): Promise<TripFacts> {
  const {waterTempC} = trip;
  const [logged, advice] = await Promise.all([
    readTotals(data, divesOf(trip)),
    // The kit on which the calculator opens, so that both give the same lead.
    waterTempC === null
      ? null
      : readAdvice(data, {waterTempC, waterType: 'salt', ...AL80}),
  ]);
  return {...diver, trip, logged, advice};
}

/** Null for a deleted trip. */
export async function readTripFacts(
  data: LocalData,
  tripId: string,
): Promise<TripFacts | null> {
  const [trip, diver] = await Promise.all([
    data.records.find('trip', tripId),
    readDiverFacts(data),
  ]);
  return trip && addTrip(data, diver, trip);
}

export interface TripSummary {
  trip: Trip;
  logged: Totals;
  /** Null once the trip is over. */
  readiness: ReadinessRow[] | null;
}

export async function readTripList(
  data: LocalData,
  today: CalendarDate,
): Promise<Record<'upcoming' | 'past', TripSummary[]>> {
  const [trips, diver] = await Promise.all([
    data.records.all('trip'),
    readDiverFacts(data),
  ]);
  const {upcoming, past} = splitTrips(trips, today);
  return {
    upcoming: await Promise.all(
      upcoming.map(async trip => {
        const facts = await addTrip(data, diver, trip);
        return {trip, logged: facts.logged, readiness: assessReadiness(facts)};
      }),
    ),
    past: await Promise.all(
      past.map(async trip => ({
        trip,
        logged: await readTotals(data, divesOf(trip)),
        readiness: null,
      })),
    ),
  };
}
