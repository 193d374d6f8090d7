import {isPresent, median} from '../collections';
import type {UnitSystem} from '../units';
import {type ImportField, isMeasured, MEASURED_FIELDS} from './fields';
import type {Guess} from './guess';
import type {Header} from './headers';
import {readMeasure, readNumber, systemOf} from './values/numbers';
import {SMALLEST_CUBIC_FEET} from './values/tanks';

export interface ColumnFacts {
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
    others.some(system => system !== setting) ||
    SUSPECT[field]?.[setting](typicalValue(column) ?? 0);
  return {value: setting, isSure: !hasBareValues || !isSuspect};
}
