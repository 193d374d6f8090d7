import {isPresent} from '../collections';
import {type ImportField, isMeasured, MEASURED_FIELDS} from './fields';
import type {Header} from './headers';
import {isDate, readDate} from './values/dates';
import {readDuration, TOO_MANY_HOURS} from './values/durations';
import {readChoice} from './values/free-text';
import {readGas} from './values/gases';
import {readMeasure, readNumber} from './values/numbers';
import {readSuit} from './values/suits';
import {readTank} from './values/tanks';
import {readTime} from './values/times';
import {comfortWord, unitSystemWord, waterWord} from './words/value-words';

export interface Column {
  index: number;
  header: Header;
  values: string[];
  field: ImportField | null;
}

/** A "Tank" column of ones and twos counts tanks. */
const SMALLEST_TANK_LITRES = 5;
const SHORTEST_PROFILE = 10;
const TESTED_LENGTH = 200;

const hasLetters = (cell: string): boolean => /[^\d\s.,:;/°'"+-]/.test(cell);

const VALUE_TESTS: Partial<Record<ImportField, (cell: string) => boolean>> = {
  date: isDate,
  exitTime: cell => readTime(cell) !== null,
  duration: cell => Boolean(readDuration(cell, 'minutes')),
  number: cell => readNumber(cell.replace('#', '')) !== null,
  helium: cell => /^\d/.test(cell),
  waterType: cell => readChoice(cell, waterWord).isWhole,
  comfort: cell => readChoice(cell, comfortWord).isWhole,
  unitSystem: cell => readChoice(cell, unitSystemWord).isWhole,
  suit: cell => readSuit(cell).value.suitType !== null,
  gas: cell => readGas(cell).value !== null,
  tank(cell) {
    const {tankMaterial, tankLitres} = readTank(cell, 'metric').value;
    return tankMaterial !== null || (tankLitres ?? 0) >= SMALLEST_TANK_LITRES;
  },
};

const MIN_FULL_TANK_PSI = 1800;

/** Under a bare "In" or "Start", 2200 is a pressure rather than 22:00. */
function holdsStartPsi({header, values}: Column): boolean {
  return (
    header.terms.size === 1 &&
    header.terms.has('start') &&
    values.every(cell => (readNumber(cell) ?? 0) >= MIN_FULL_TANK_PSI)
  );
}

/** A bare "Time" is the time of day, unless its values look more like durations. */
function holdsEntryTimes(column: Column, columns: readonly Column[]): boolean {
  const {header, values} = column;
  const times = values.map(readTime).filter(isPresent);
  const spans = values.filter(
    cell => !readTime(cell) && readDuration(cell, 'minutes'),
  );
  if (
    times.length <= spans.length * 4 ||
    holdsStartPsi(column) ||
    header.units.some(unit => unit === 'minutes' || unit === 'seconds')
  ) {
    return false;
  }
  const hasOtherDuration = columns.some(
    other =>
      other !== column && other.header.matches.duration?.needsValues === false,
  );
  // "Dive time" of 0.75 or 1800 also parses as 18:00.
  if (
    header.matches.duration?.needsValues === false &&
    !hasOtherDuration &&
    values.every(cell => readNumber(cell) !== null)
  ) {
    return false;
  }
  const dateHasTime = columns.some(
    other =>
      other.field === 'date' && other.values.some(cell => readDate(cell).time),
  );
  const daytimes = times.filter(time => parseInt(time, 10) >= TOO_MANY_HOURS);
  return (
    daytimes.length * 2 >= times.length ||
    (hasOtherDuration &&
      !dateHasTime &&
      !header.terms.has('dive') &&
      values.some(cell => cell.includes(':')))
  );
}

/** A profile's clock starts near zero and climbs, all on one date. */
function holdsSampleTimes(
  {values}: Column,
  columns: readonly Column[],
): boolean {
  const times = values
    .slice(0, SHORTEST_PROFILE)
    .map(cell => readDuration(cell, 'seconds') ?? NaN);
  const dates = columns
    .find(({field}) => field === 'date')
    ?.values.slice(0, SHORTEST_PROFILE);
  return (
    new Set(times).size > SHORTEST_PROFILE / 2 &&
    times.every((time, index) =>
      index === 0 ? time <= 1 : time >= (times[index - 1] ?? 0),
    ) &&
    new Set(dates?.map(cell => readDate(cell).dmy ?? readDate(cell).mdy))
      .size <= 1
  );
}

export function valuesAgree(
  field: ImportField,
  column: Column,
  columns: readonly Column[],
): boolean {
  if (field === 'entryTime') {
    return holdsEntryTimes(column, columns);
  }
  if (field === 'sampleTime') {
    return holdsSampleTimes(column, columns);
  }
  const test = isMeasured(field)
    ? (cell: string) =>
        Boolean(readMeasure(cell, MEASURED_FIELDS[field])?.value)
    : (VALUE_TESTS[field] ?? hasLetters);
  const agreeing = column.values.filter(cell =>
    test(cell.slice(0, TESTED_LENGTH)),
  );
  return agreeing.length * 4 > column.values.length;
}

/** Dates are plain enough to need no header. A bare number could be anything. */
export function holdsOnlyDates({header, values}: Column): boolean {
  return (
    !header.terms.has('other') &&
    values.length > 0 &&
    values.every(cell => readNumber(cell) === null && isDate(cell))
  );
}

/** Fewer durations than this may be sorted by chance. */
const MIN_RUNNING_TOTAL_ROWS = 6;

/**
 * True for a "Total time" column that accumulates over the rows, in either
 * direction. With `hasAlternative`, a false positive is harmless, so two rows suffice.
 */
export function holdsRunningTotal(
  column: Column,
  hasAlternative: boolean,
): boolean {
  if (!column.header.terms.has('total')) {
    return false;
  }
  // The leading number gives the order in every format: 95, 1.58, 1:35:00, 1h35.
  const totals = column.values
    .map(cell => parseFloat(cell))
    .filter(Number.isFinite);
  const deltas = totals
    .slice(1)
    .map((total, index) => total - (totals[index] ?? 0));
  const isMonotonic =
    deltas.every(delta => delta >= 0) || deltas.every(delta => delta <= 0);
  const minRowCount = hasAlternative ? 2 : MIN_RUNNING_TOTAL_ROWS;
  return isMonotonic && new Set(totals).size >= minRowCount;
}
