import {addDays, type CalendarDate, type ClockTime} from '../../calendar';
import {monthWord} from '../words/value-words';
import {simplify} from '../words/vocabulary';
import {MAX_VALUE_LENGTH, readNumber} from './numbers';
import {splitOffTime, timeOfDayFraction, twoDigits} from './times';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The date that a cell means in each order, and its time if it has one. */
export type DateReadings = Record<DateOrder, CalendarDate | null> & {
  time: ClockTime | null;
};

const SERIAL_EPOCH = '1899-12-30';
/** Spreadsheet serials from 1950 to 2099. */
const SERIALS = {min: 18_264, max: 73_050};
const FIRST_YEAR = 1900;
const LAST_YEAR = 2999;
const CENTURY_PIVOT = 50;

function dateOf(years = '', months = '', days = ''): CalendarDate | null {
  const century = Number(years) < CENTURY_PIVOT ? 2000 : 1900;
  const year = Number(years) + (years.length === 2 ? century : 0);
  const [month, day] = [Number(months), Number(days)];
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return exists && year >= FIRST_YEAR && year <= LAST_YEAR
    ? `${year}-${twoDigits(month)}-${twoDigits(day)}`
    : null;
}

function inAnyOrder(
  date: CalendarDate | null,
  time: ClockTime | null = null,
): DateReadings {
  return {dmy: date, mdy: date, ymd: date, time};
}

/** The last one counts, since "mar" may also be a Tuesday in front. */
function namedMonth(text: string): string | undefined {
  return text
    .match(/[a-zа-я]{3,}/g)
    ?.flatMap(monthWord)
    .filter(month => month !== 'unknown')
    .at(-1);
}

export function readDate(cell: string): DateReadings {
  const text = cell.length > MAX_VALUE_LENGTH ? '' : simplify(cell);
  const serial = readNumber(text);
  if (serial !== null && serial >= SERIALS.min && serial <= SERIALS.max) {
    return inAnyOrder(
      addDays(SERIAL_EPOCH, Math.floor(serial)),
      Number.isInteger(serial) ? null : timeOfDayFraction(serial % 1),
    );
  }

  const {time: written, rest} = splitOffTime(
    text
      .replace(/^(\d{8})[t _]?(\d\d)(\d\d)(\d\d)?z?$/, '$1 $2:$3')
      .replace(/^(\d{4})(\d\d)(\d\d)(\.0)?(?!\d)/, '$1-$2-$3')
      .replace(/(\d{4},? \d\d?)\.(\d\d)(\.\d\d)?$/, '$1:$2'),
  );
  // Spreadsheets and databases pad a bare date with midnight.
  const time = written === '00:00' ? null : written;
  const numbers = rest.match(/\d+/g) ?? [];
  const [first = '', second = '', third = ''] = numbers;

  if (numbers.length === 2) {
    const [year, day] = first.length === 4 ? [first, second] : [second, first];
    return inAnyOrder(dateOf(year, namedMonth(rest), day), time);
  }
  if (numbers.length !== 3) {
    return inAnyOrder(null);
  }
  if (first.length === 4) {
    return inAnyOrder(dateOf(first, second, third), time);
  }
  return {
    dmy: dateOf(third, second, first),
    mdy: dateOf(third, first, second),
    ymd: dateOf(first, second, third),
    time,
  };
}

export function isDate(cell: string): boolean {
  const readings = readDate(cell);
  return DATE_ORDERS.some(order => readings[order] !== null);
}
