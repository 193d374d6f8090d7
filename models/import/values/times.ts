import type {ClockTime} from '../../calendar';
import {simplify} from '../words/vocabulary';
import {MAX_VALUE_LENGTH, readNumber} from './numbers';

export const MINUTES_PER_DAY = 24 * 60;

/** A time within a longer cell. A zone is matched to be dropped: the watch's time stands. */
const EMBEDDED_TIME =
  /(\d{1,2})[:h](\d\d)(?::\d\d(?:[.,]\d+)?)?(?: ?([ap])\.? ?m\b\.?)?(?: ?(?:z|utc|gmt)\b)?(?: ?[+-]\d\d(?::?\d\d)?\b)?/;
const WHOLE_TIME =
  /^(\d{1,2})(?: ?[:.,hu]? ?(\d\d))?(?:[:.]\d\d(?:[.,]\d+)?)? ?(?:([ap])\.? ?m?\.?|(h|hrs?|uhr|uur|u))?$/;

export function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function clockTime([, hours, minutes = '0', half]: string[]): ClockTime | null {
  const hour = Number(hours);
  if (hour > 23 || Number(minutes) > 59 || (half === 'a' && hour > 12)) {
    return null;
  }
  const fullHour = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour;
  return `${twoDigits(fullHour)}:${twoDigits(Number(minutes))}`;
}

/** Spreadsheets keep a time as a fraction of a day, often a hair short. */
export function timeOfDayFraction(fraction: number): ClockTime {
  const minutes =
    Math.floor(fraction * MINUTES_PER_DAY + 0.01) % MINUTES_PER_DAY;
  return `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
}

/** Takes the time out of simplified text. An impossible time is left in. */
export function splitOffTime(text: string): {
  time: ClockTime | null;
  rest: string;
} {
  const match = EMBEDDED_TIME.exec(text);
  const time =
    match && !/\d/.test(text.charAt(match.index - 1)) ? clockTime(match) : null;
  return {time, rest: time ? text.replace(EMBEDDED_TIME, ' ') : text};
}

/** Reads "9:05", "2:30 PM", "14h30", "0930", "0.375" and the time of a full date. */
export function readTime(cell: string): ClockTime | null {
  if (cell.length > MAX_VALUE_LENGTH) {
    return null;
  }
  const text = simplify(cell);
  const fraction = readNumber(text);
  if (fraction !== null && fraction > 0 && fraction < 1) {
    return timeOfDayFraction(fraction);
  }
  const match = WHOLE_TIME.exec(text);
  if (match) {
    const isBareNumber = /^\d\d?$/.test(text);
    return isBareNumber ? null : clockTime(match);
  }
  return splitOffTime(text).time;
}

/** Wraps past midnight, and past noon on a 12-hour clock: 12:30 to 1:15 is 45. */
export function minutesBetween(from: ClockTime, to: ClockTime): number {
  const toMinutes = (time: ClockTime): number =>
    Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
  const wrapsAtNoon = from < '13:00' && to < '03:00';
  const period = wrapsAtNoon ? MINUTES_PER_DAY / 2 : MINUTES_PER_DAY;
  return (toMinutes(to) - toMinutes(from) + MINUTES_PER_DAY) % period;
}
