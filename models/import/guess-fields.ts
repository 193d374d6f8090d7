import {DIVE_COLUMNS} from '../export/dives-csv';
import {
  type Column,
  holdsOnlyDates,
  holdsRunningTotal,
  valuesAgree,
} from './column-checks';
import {type ImportField, JOINED_FIELDS} from './fields';
import {type Table, valuesOf} from './table';
import {HEADER_PATTERNS} from './words/header-patterns';

/** The free columns that could hold a field, best first. */
function candidatesFor(
  field: ImportField,
  columns: readonly Column[],
): Column[] {
  return columns
    .flatMap(column => {
      const match = column.field ? undefined : column.header.matches[field];
      const agrees = !!match && valuesAgree(field, column, columns);
      return match && (agrees || !match.needsValues)
        ? [{column, agrees, rank: match.rank}]
        : [];
    })
    .sort((a, b) => Number(b.agrees) - Number(a.agrees) || a.rank - b.rank)
    .map(({column}) => column);
}

/** The best duration column, and a second one if it fills gaps in the first. */
function selectDurationColumns(
  table: Table,
  columns: readonly Column[],
): Column[] {
  const candidates = candidatesFor('duration', columns);
  const [primary, ...others] = candidates.filter(
    (column, index) =>
      !holdsRunningTotal(column, index < candidates.length - 1),
  );
  if (!primary) {
    return [];
  }
  const fallback = others.find(
    column =>
      column.header.matches.duration?.needsValues === false &&
      !column.header.terms.has('total') &&
      table.rows.some(
        ({cells}) => cells[column.index] && !cells[primary.index],
      ),
  );
  return fallback ? [primary, fallback] : [primary];
}

function selectColumns(
  field: ImportField,
  table: Table,
  columns: readonly Column[],
): Column[] {
  if (field === 'duration') {
    return selectDurationColumns(table, columns);
  }
  const candidates = candidatesFor(field, columns);
  if (field === 'date') {
    return [...candidates, ...columns.filter(holdsOnlyDates)].slice(0, 1);
  }
  if (
    field === 'exitTime' &&
    columns.some(column => column.field === 'duration')
  ) {
    return [];
  }
  return JOINED_FIELDS.includes(field) ? candidates : candidates.slice(0, 1);
}

/** Each column's field, from its header and its values together. */
export function guessFields(table: Table): Array<ImportField | null> {
  if (table.isBackup) {
    return table.headers.map((_, index) => DIVE_COLUMNS[index]?.field ?? null);
  }
  const columns = table.headers.map((header, index): Column => ({
    index,
    header,
    values: valuesOf(table, index),
    field: null,
  }));
  for (const field of Object.keys(HEADER_PATTERNS) as ImportField[]) {
    for (const column of selectColumns(field, table, columns)) {
      column.field = field;
    }
  }
  return columns.map(column => column.field);
}
