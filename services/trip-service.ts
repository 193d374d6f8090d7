import {OPENING_INPUTS} from '../models/advice/calculator';
import {adviseLead} from '../models/advice/lead';
import type {CalendarDate} from '../models/calendar';
import {lastDiveWithPrior} from '../models/dives/totals';
import type {Profile} from '../models/profile';
import {compareText} from '../models/text';
import type {
  DiverFacts,
  PaperworkFacts,
  TripAdvice,
  TripFacts,
} from '../models/trips/facts';
import {splitTrips} from '../models/trips/timeline';
import type {Trip} from '../models/trips/trip';
import {
  readLoggedLead,
  readRecentLeadDives,
  readSuggestedStep,
} from './advice-service';
import type {Topic} from './database/database';
import type {LocalData} from './database/local-data';
import {queryRow} from './database/sql';
import {GEAR_STATUS_TOPICS, readGearStatuses} from './gear-service';
import {
  type DiveFilter,
  readCareer,
  readDiveIds,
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
  const [profile, certifications, policies, gear, latest] = await Promise.all([
    data.records.profile(),
    data.records.all('certification'),
    data.records.all('insurance'),
    readGearStatuses(data),
    queryRow<{date: CalendarDate | null}>(
      data.db,
      'SELECT MAX(date) AS date FROM dives',
    ),
  ]);
  return {
    profile,
    certifications,
    policies,
    gear,
    lastDiveOn: lastDiveWithPrior(latest.date, profile),
  };
}

/** For the kit on which the calculator opens, so that both give the same lead. */
async function readTripAdvice(
  data: LocalData,
  waterTempC: number,
  {bodyWeightKg}: Profile,
): Promise<TripAdvice> {
  const [suggestedStep, recentDives] = await Promise.all([
    readSuggestedStep(data, waterTempC),
    readRecentLeadDives(data),
  ]);
  return {
    suggestedStep,
    ...adviseLead(
      {...OPENING_INPUTS, bodyWeightKg},
      suggestedStep,
      recentDives,
    ),
  };
}

async function withTrip(
  data: LocalData,
  diver: DiverFacts,
  trip: Trip,
): Promise<TripFacts> {
  const {waterTempC} = trip;
  const [logged, advice] = await Promise.all([
    readTotals(data, divesOf(trip)),
    waterTempC === null
      ? null
      : readTripAdvice(data, waterTempC, diver.profile),
  ]);
  return {...diver, trip, logged, advice};
}

export async function readPaperworkFacts(
  data: LocalData,
  facts: TripFacts,
): Promise<PaperworkFacts> {
  const [career, loggedLeadKg] = await Promise.all([
    readCareer(data),
    facts.advice && readLoggedLead(data, facts.advice.suggestedStep),
  ]);
  return {...facts, career, loggedLeadKg};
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
  return trip && withTrip(data, diver, trip);
}

/** A past trip needs no facts, so the list costs the same however many there are. */
export async function readTripList(
  data: LocalData,
  today: CalendarDate,
): Promise<{upcoming: TripFacts[]; past: Trip[]}> {
  const [trips, diver] = await Promise.all([
    data.records.all('trip'),
    readDiverFacts(data),
  ]);
  const {upcoming, past} = splitTrips(trips, today);
  return {
    upcoming: await Promise.all(
      upcoming.map(trip => withTrip(data, diver, trip)),
    ),
    past,
  };
}

/** The photos of a trip's dives, in the order in which they were added. */
export async function readTripPhotoIds(
  data: LocalData,
  trip: Trip,
): Promise<string[]> {
  const photos = await data.records.childrenOf(
    'photo',
    await readDiveIds(data, divesOf(trip)),
  );
  return photos
    .sort((a, b) => compareText(a.createdAt, b.createdAt))
    .map(photo => photo.id);
}
