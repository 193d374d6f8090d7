import {addDays, type CalendarDate, daysBetween} from '../calendar';
import {compareText} from '../text';
import type {TripData} from './trip';

type Dates = Pick<TripData, 'startDate' | 'endDate'>;

export type TripStage =
  | {stage: 'ahead'; daysToGo: number}
  | {stage: 'underWay'; day: number; dayCount: number}
  | {stage: 'past'};

export function stageOn(
  {startDate, endDate}: Dates,
  today: CalendarDate,
): TripStage {
  if (today < startDate) {
    return {stage: 'ahead', daysToGo: daysBetween(today, startDate)};
  }
  return today > endDate
    ? {stage: 'past'}
    : {
        stage: 'underWay',
        day: daysBetween(startDate, today) + 1,
        dayCount: daysBetween(startDate, endDate) + 1,
      };
}

/** A first day that is moved past the last one takes it along, so the trip keeps its length. */
export function endAfterMove(
  {startDate, endDate}: Dates,
  newStart: CalendarDate,
): CalendarDate {
  return newStart > endDate
    ? addDays(newStart, Math.max(0, daysBetween(startDate, endDate)))
    : endDate;
}

/** For catching up on a trip afterwards, one day after the other. */
export function nextDayToLog(
  {startDate, endDate}: Dates,
  lastDiveOn: CalendarDate | null,
): CalendarDate {
  if (lastDiveOn === null) {
    return startDate;
  }
  return lastDiveOn < endDate ? addDays(lastDiveOn, 1) : endDate;
}

/** Each list starts with the trip nearest to today. A trip is upcoming through its last day. */
export function splitTrips<Item extends Dates>(
  trips: readonly Item[],
  today: CalendarDate,
): {upcoming: Item[]; past: Item[]} {
  const inOrder = [...trips].sort((a, b) =>
    compareText(a.startDate, b.startDate),
  );
  return {
    upcoming: inOrder.filter(trip => trip.endDate >= today),
    past: inOrder.filter(trip => trip.endDate < today).reverse(),
  };
}
