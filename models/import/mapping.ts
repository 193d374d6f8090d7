import type {UnitSystem} from '../units';
import {
  type ImportField,
  isMeasured,
  isTimeSpan,
  JOINED_FIELDS,
  MEASURED_FIELDS,
} from './fields';
import type {Guess} from './guess';
import {type DateMapping, guessDateOrder} from './guess-date-order';
import {guessFields} from './guess-fields';
import {guessTimeUnit} from './guess-time-unit';
import {guessSystem} from './guess-units';
import {type Table, valuesOf} from './table';
import type {TimeUnit} from './values/durations';
import {readNumber, systemOf} from './values/numbers';

export interface ColumnMapping {
  /** Null for a column that is not imported. */
  field: ImportField | null;
  /** For a measure without a unit in its cell. Absent where each row names its own system. */
  system?: Guess<UnitSystem>;
  timeUnit?: Guess<TimeUnit>;
  /** The file writes its depths as heights: -18.5. */
  isNegated?: boolean;
}

/** How a table is read. It starts as a guess, and the diver can change all of it. */
export interface Mapping extends DateMapping {
  columns: ColumnMapping[];
}

export type Question = 'dateOrder' | `${ImportField}Unit`;

export function columnOf({columns}: Mapping, field: ImportField): number {
  return columns.findIndex(column => column.field === field);
}

function withUnits(
  table: Table,
  fields: ReadonlyArray<ImportField | null>,
  setting: UnitSystem,
): ColumnMapping[] {
  const facts = table.headers.map((header, index) => {
    const field = fields[index] ?? null;
    // One late "1:05" can change how a whole duration column is read.
    const limit = field === 'duration' ? Infinity : undefined;
    return {field, header, values: field ? valuesOf(table, index, limit) : []};
  });
  return facts.map((column): ColumnMapping => {
    const {field, header, values} = column;
    if (isTimeSpan(field)) {
      return {field, timeUnit: guessTimeUnit(column, facts)};
    }
    const hasSystem = isMeasured(field)
      ? !fields.includes('unitSystem') ||
        systemOf(MEASURED_FIELDS[field], header.units)
      : field === 'tank' && values.some(readNumber);
    return {
      field,
      system: hasSystem ? guessSystem(column, facts, setting) : undefined,
      isNegated:
        field === 'maxDepth' &&
        values.filter(cell => /^[-−]/.test(cell)).length * 2 >
          Math.max(values.length, 2),
    };
  });
}

export function guessMapping(table: Table, setting: UnitSystem): Mapping {
  const fields = guessFields(table);
  return {
    columns: withUnits(table, fields, setting),
    ...guessDateOrder(table, fields.indexOf('date'), setting),
  };
}

/** Gives columns another field, which its former column loses. The diver's other choices stay. */
export function withField(
  table: Table,
  mapping: Mapping,
  change: {columns: readonly number[]; field: ImportField | null},
  setting: UnitSystem,
): Mapping {
  const isExclusive =
    change.field !== null && !JOINED_FIELDS.includes(change.field);
  const fields = mapping.columns.map(({field}, index) => {
    if (change.columns.includes(index)) {
      return change.field;
    }
    return isExclusive && field === change.field ? null : field;
  });
  const date = fields.indexOf('date');
  return {
    ...(date === columnOf(mapping, 'date')
      ? mapping
      : guessDateOrder(table, date, setting)),
    columns: withUnits(table, fields, setting).map((column, index) => {
      const former = mapping.columns[index];
      return former?.field === column.field && !former.system === !column.system
        ? former
        : column;
    }),
  };
}

/** What the diver must answer before the dives are read. */
export function openQuestions({columns, dateOrder}: Mapping): Question[] {
  const units = columns.flatMap(({field, system, timeUnit}): Question[] =>
    field && (system ?? timeUnit)?.isSure === false ? [`${field}Unit`] : [],
  );
  return dateOrder.isSure ? units : ['dateOrder', ...units];
}

/** What every dive needs and no column gives. */
export function missingFields(mapping: Mapping): ImportField[] {
  const has = (field: ImportField): boolean => columnOf(mapping, field) >= 0;
  const derivesDuration = has('sampleTime') || has('exitTime');
  return (['date', 'maxDepth', 'duration'] as const).filter(
    field => !has(field) && !(field === 'duration' && derivesDuration),
  );
}
