import type {UnitSystem} from '../units';
import type {Guess} from './guess';
import {type Table, valuesOf} from './table';
import {
  DATE_ORDERS,
  type DateOrder,
  type DateReadings,
  readDate,
} from './values/dates';

type DateCell = DateReadings & {cell: string};

export interface DateMapping {
  dateOrder: Guess<DateOrder>;
  /** A cell that shows what the order changes, or null where it changes nothing. */
  dateExample: DateCell | null;
}

const STARTS_WITH_YEAR = /^\d{4}/;

/** The different cells of a date column that depend on the order. */
function orderedDates(table: Table, column: number): DateCell[] {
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
): DateMapping {
  const dates = orderedDates(table, column);
  const dateExample =
    dates.find(({dmy, mdy}) => dmy && mdy) ?? dates[0] ?? null;
  const readable = (order: DateOrder): number =>
    dates.filter(date => date[order]).length;
  const years = (order: DateOrder): number =>
    new Set(dates.map(date => date[order]?.slice(0, 4))).size;
  const possible = DATE_ORDERS.filter(
    order => readable(order) === dates.length,
  );

  const stated = table.headers[column]?.dateOrder;
  if (stated && possible.includes(stated)) {
    return {dateOrder: {value: stated, isSure: true}, dateExample};
  }
  const looksAmerican = dates.some(
    ({cell}) =>
      cell.includes('/') &&
      (setting === 'imperial' || /^\d\/|[ap]m$/i.test(cell)),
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
  // Year first is always asked, as one slip such as 32/05/24 would seem to prove it.
  const isProven =
    possible.includes(value) && rivals.length === 0 && value !== 'ymd';
  return {dateOrder: {value, isSure: isProven || !dateExample}, dateExample};
}
