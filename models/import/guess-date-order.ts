import type {UnitSystem} from '../units';
import type {Guess} from './guess-units';
import {type Table, valuesOf} from './table';
import {
  DATE_ORDERS,
  type DateOrder,
  type DateReadings,
  readDate,
} from './values/dates';

const STARTS_WITH_YEAR = /^\d{4}/;

/** The different cells of a date column that depend on the order. */
export function orderedDates(
  table: Table,
  column: number,
): Array<DateReadings & {cell: string}> {
  return [...new Set(valuesOf(table, column, Infinity))]
    .filter(cell => !STARTS_WITH_YEAR.test(cell))
    .map(cell => ({cell, ...readDate(cell)}))
    .filter(({dmy, mdy, ymd}) => dmy !== mdy || (dmy === null && ymd !== null));
}

/** One order for the whole file: any row may prove it, and none may contradict it. */
export function guessDateOrder(
  table: Table,
  column: number,
  setting: UnitSystem,
): Guess<DateOrder> {
  const dates = orderedDates(table, column);
  const readable = (order: DateOrder): number =>
    dates.filter(date => date[order]).length;
  const years = (order: DateOrder): number =>
    new Set(dates.map(date => date[order]?.slice(0, 4))).size;
  const possible = DATE_ORDERS.filter(
    order => readable(order) === dates.length,
  );

  const stated = table.headers[column]?.dateOrder;
  if (stated && possible.includes(stated)) {
    return {value: stated, isSure: true};
  }
  const looksAmerican = dates.some(
    ({cell}) =>
      cell.includes('/') && (setting === 'imperial' || /[ap]m$/i.test(cell)),
  );
  const value = DATE_ORDERS.reduce<DateOrder>(
    (best, order) => (readable(order) > readable(best) ? order : best),
    looksAmerican ? 'mdy' : 'dmy',
  );
  // "24-09-21, 24-09-22" could be one day of two years, but is likelier two days of one.
  const rivals = possible.filter(
    order =>
      order !== value && (order !== 'ymd' || years(order) < years(value)),
  );
  return {
    value,
    // One slip such as 32/05/24 would be enough to put the year first.
    isSure:
      dates.length === 0 ||
      (possible.includes(value) && rivals.length === 0 && value !== 'ymd'),
  };
}
