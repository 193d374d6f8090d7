import type {CalendarDate} from '../calendar';
import type {Destination} from './guide';

export const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

export function monthOf(date: CalendarDate): number {
  return Number(date.slice(5, 7));
}

/** A date for naming the month. Its year means nothing. */
export function dateInMonth(month: number): CalendarDate {
  return `2000-${String(month).padStart(2, '0')}-01`;
}

export function shiftMonth(month: number, by: number): number {
  return ((month + by + 11) % 12) + 1;
}

export function isInSeason(
  {season: [first, last]}: Destination,
  month: number,
): boolean {
  return first <= last
    ? month >= first && month <= last
    : month >= first || month <= last;
}

export function waterTempIn(destination: Destination, month: number): number {
  const celsius = destination.waterTempsC[month - 1];
  if (celsius === undefined) {
    throw new RangeError(`There is no month ${month}.`);
  }
  return celsius;
}

/** Next month if that is in season, else the month in which the season opens. */
export function nextGoodMonth(
  destination: Destination,
  today: CalendarDate,
): number {
  const next = shiftMonth(monthOf(today), 1);
  return isInSeason(destination, next) ? next : destination.season[0];
}
