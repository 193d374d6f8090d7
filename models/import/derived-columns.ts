import {type Header, omitTerm, readHeader} from './headers';
import type {Row} from './rows';

interface Grid {
  headers: Header[];
  rows: Row[];
}

const RANGE_SEPARATOR = /->|[-–/>→]/;

/** Prepends a date column to a table that has year, month and day columns. */
function joinDateColumns({headers, rows}: Grid): Grid {
  const parts = (['year', 'month', 'day'] as const).map(part =>
    headers.findIndex(({terms}) => terms.size === 1 && terms.has(part)),
  );
  if (parts.includes(-1) || headers.some(({terms}) => terms.has('date'))) {
    return {headers, rows};
  }
  const title = parts.map(index => headers[index]?.title).join('-');
  return {
    headers: [{...readHeader('date'), title}, ...headers],
    rows: rows.map(row => ({
      ...row,
      cells: [
        parts
          .map(index => row.cells[index])
          .filter(Boolean)
          .join('-'),
        ...row.cells,
      ],
    })),
  };
}

function isRangeHeader({terms}: Header): boolean {
  return terms.has('start') && terms.has('end');
}

/** A `cell` that is not two parts is a start value. Some apps wrap the range in brackets. */
function splitRange(cell: string): string[] {
  const parts = cell.replace(/^\[+|\].*/g, '').split(RANGE_SEPARATOR);
  return parts.length === 2 ? parts.map(part => part.trim()) : [cell, ''];
}

/** Replaces a column such as "Time in/out" with a start column and an end column. */
function splitRangeColumns({headers, rows}: Grid): Grid {
  const isRangeColumn = headers.map(isRangeHeader);
  if (!isRangeColumn.includes(true)) {
    return {headers, rows};
  }
  return {
    headers: headers.flatMap(header =>
      isRangeHeader(header)
        ? [omitTerm(header, 'end'), omitTerm(header, 'start')]
        : header,
    ),
    rows: rows.map(row => ({
      ...row,
      cells: row.cells.flatMap((cell, index) =>
        isRangeColumn[index] ? splitRange(cell) : cell,
      ),
    })),
  };
}

/** Joins and splits columns so that each holds exactly one value. */
export function deriveColumns(grid: Grid): Grid {
  return splitRangeColumns(joinDateColumns(grid));
}
