import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/** `YYYY-MM-DD`, as on the diver's watch. Compares correctly as text. */
export type CalendarDate = string;
/** `HH:MM`, as on the diver's watch. */
export type ClockTime = string;

const DATE_FORMAT = 'YYYY-MM-DD';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The date that this device's clock shows at an instant. */
export function localDateAt(epochMs: number): CalendarDate {
  return dayjs(epochMs).format(DATE_FORMAT);
}

/** The time that this device's clock shows at an instant. */
export function localTimeAt(epochMs: number): ClockTime {
  return dayjs(epochMs).format('HH:mm');
}

/** The instant at which this device's clock shows a date and time. */
export function localInstant(date: CalendarDate, time: ClockTime): number {
  return dayjs(`${date}T${time}`).valueOf();
}

// Arithmetic runs in UTC, where no day is skipped or 23 hours long.

export function addDays(date: CalendarDate, days: number): CalendarDate {
  return dayjs.utc(date).add(days, 'day').format(DATE_FORMAT);
}

/** Clamps to the month's end: 31 August plus 6 months is 28 February. */
export function addMonths(date: CalendarDate, months: number): CalendarDate {
  return dayjs.utc(date).add(months, 'month').format(DATE_FORMAT);
}

/** Negative when `to` is the earlier date. */
export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return dayjs.utc(to).diff(dayjs.utc(from), 'day');
}

export function wholeMonthsBetween(
  from: CalendarDate,
  to: CalendarDate,
): number {
  return dayjs.utc(to).diff(dayjs.utc(from), 'month');
}

/** Wraps past midnight. */
export function addMinutes(time: ClockTime, minutes: number): ClockTime {
  return dayjs.utc(`2000-01-01T${time}`).add(minutes, 'minute').format('HH:mm');
}
