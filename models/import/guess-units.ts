import {isPresent, median} from '../collections';
import type {UnitSystem} from '../units';
import {type ImportField, isMeasured, MEASURED_FIELDS} from './fields';
import type {Guess} from './guess';
import type {Header} from './headers';
import {TIME_UNITS, type TimeUnit, TOO_MANY_HOURS} from './values/durations';
import {readMeasure, readNumber, systemOf} from './values/numbers';
import {SMALLEST_CUBIC_FEET} from './values/tanks';

interface ColumnFacts {
  field: ImportField | null;
  header: Header;
  values: readonly string[];
}

/** A typical value below the first bound can only be metric, and above the second only imperial. */
const TELLING_VALUES: Partial<Record<ImportField, [number, number]>> = {
  waterTemp: [32, 40],
  startPressure: [350, 350],
  endPressure: [200, 350],
  tank: [SMALLEST_CUBIC_FEET, SMALLEST_CUBIC_FEET],
};

/** Typical values that are possible in the diver's own units, but likelier in the others. */
const SUSPECT: Partial<
  Record<ImportField, Record<UnitSystem, (typical: number) => boolean>>
> = {
  maxDepth: {metric: depth => depth > 45, imperial: depth => depth < 25},
  lead: {metric: lead => lead > 16, imperial: () => false},
};

function typicalValue({field, values}: ColumnFacts): number | null {
  return median(
    values
      .map(cell =>
        isMeasured(field)
          ? readMeasure(cell, MEASURED_FIELDS[field])?.value
          : readNumber(cell),
      )
      .filter((value): value is number => Boolean(value))
      .map(Math.abs),
  );
}

/** The system that a column's header, cells or sizes give away. */
function evidentSystem(column: ColumnFacts): UnitSystem | null {
  const {field, header, values} = column;
  if (
    field === 'tank' &&
    header.units.some(unit => unit === 'cuft' || unit === 'litre')
  ) {
    return header.units.includes('cuft') ? 'imperial' : 'metric';
  }
  if (isMeasured(field)) {
    const quantity = MEASURED_FIELDS[field];
    const inCells = values
      .map(cell => readMeasure(cell, quantity)?.system)
      .filter(isPresent);
    // A unit on only a few cells marks the exceptions.
    const isUsual =
      new Set(inCells).size === 1 && inCells.length * 2 > values.length;
    const stated =
      systemOf(quantity, header.units) ?? (isUsual ? inCells[0] : null);
    if (stated) {
      return stated;
    }
  }
  const bounds = field && TELLING_VALUES[field];
  const typical = bounds ? typicalValue(column) : null;
  if (!bounds || typical === null) {
    return null;
  }
  if (typical > bounds[1]) {
    return 'imperial';
  }
  return typical < bounds[0] ? 'metric' : null;
}

/** A column that gives nothing away is in the diver's units, and in doubt if the file suggests otherwise. */
export function guessSystem(
  column: ColumnFacts,
  columns: readonly ColumnFacts[],
  setting: UnitSystem,
): Guess<UnitSystem> {
  const {field, values} = column;
  const evident = evidentSystem(column);
  if (evident || !isMeasured(field)) {
    return {value: evident ?? setting, isSure: true};
  }
  const hasBareValues = values.some(cell => {
    const measure = readMeasure(cell, MEASURED_FIELDS[field]);
    return measure?.system === null && measure.value !== 0;
  });
  const others = columns
    .filter(other => other.field !== 'tank')
    .map(evidentSystem)
    .filter(isPresent);
  const isSuspect =
    others.length > 0
      ? others.some(system => system !== setting)
      : SUSPECT[field]?.[setting](typicalValue(column) ?? 0);
  return {value: setting, isSure: !hasBareValues || !isSuspect};
}

/** What a column of bare numbers counts, by the size that its typical value stays under. */
const UNITS_BY_SIZE: Array<[under: number, Guess<TimeUnit>]> = [
  [0.2, {value: 'days', isSure: true}],
  [2, {value: 'hours', isSure: false}],
  [TOO_MANY_HOURS, {value: 'minutes', isSure: false}],
  [240, {value: 'minutes', isSure: true}],
  [900, {value: 'minutes', isSure: false}],
];

export function guessTimeUnit({
  field,
  header,
  values,
}: ColumnFacts): Guess<TimeUnit> {
  const numbers = values
    .map(cell => readNumber(cell.replace(/\s(?=\d{3}$)/, '')))
    .filter((value): value is number => Boolean(value));
  const typical = median(numbers) ?? 0;
  const bySize = UNITS_BY_SIZE.find(([under]) => typical < under)?.[1] ?? {
    value: 'seconds',
    isSure: true,
  };
  const stated = TIME_UNITS.find(unit =>
    header.units.some(named => named === unit),
  );

  if (field === 'sampleTime') {
    const isSeconds = numbers.length > 0 && numbers.every(Number.isInteger);
    return {
      value: stated ?? (isSeconds ? 'seconds' : 'minutes'),
      isSure: !!stated || numbers.length === 0,
    };
  }
  if (numbers.length > 0 && bySize.value === 'days') {
    return bySize;
  }
  if (stated) {
    return {value: stated, isSure: true};
  }
  if (numbers.length * 2 > values.length) {
    // Shearwater's "Max Time" counts seconds without saying so.
    return header.terms.has('max') && !bySize.isSure
      ? {value: 'seconds', isSure: true}
      : bySize;
  }
  const firstParts = values
    .filter(cell => /^\d+:\d+$/.test(cell))
    .map(cell => parseInt(cell, 10));
  const short = firstParts.filter(part => part < TOO_MANY_HOURS).length;
  return short > 0 && short === firstParts.length
    ? {value: 'hours', isSure: true}
    : {value: 'minutes', isSure: short * 2 <= firstParts.length};
}
