import Papa from 'papaparse';
import {type Header, readHeader} from './headers';
import {isDate} from './values/dates';
import {readNumber, unitNamed} from './values/numbers';
import {NOT_RECORDED} from './words/value-words';
import {wordsOf} from './words/vocabulary';

/** Where a file's table starts, and how it is separated. */
export interface TableStart {
  delimiter: string;
  /** The file puts a space after each separator. */
  isSpaced: boolean;
  /** The last row of the header, counted from 1. */
  line: number;
  headers: Header[];
  /** Those of a sample table under a one-row summary. */
  sampleHeaders: Header[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const SEARCHED_LENGTH = 64 * 1024;
const SEARCHED_ROWS = 100;
const MAX_COLUMNS = 400;

function topRows(text: string, delimiter: string): string[][] {
  return Papa.parse<string[]>(text.slice(0, SEARCHED_LENGTH), {
    delimiter,
    newline: '\n',
    preview: SEARCHED_ROWS,
  }).data.map(row => row.slice(0, MAX_COLUMNS));
}

function filled(row: readonly string[]): string[] {
  return row.map(cell => cell.trim()).filter(Boolean);
}

function isNumberOrDate(cell: string): boolean {
  return readNumber(cell) !== null || isDate(cell);
}

function isWords(row: readonly string[]): boolean {
  const cells = filled(row);
  const values = cells.filter(isNumberOrDate);
  return cells.length >= 2 && values.length * 5 < cells.length;
}

function isUnits(row: readonly string[]): boolean {
  const cells = filled(row);
  return (
    cells.every(cell => !/\d/.test(cell)) &&
    cells.some(cell => {
      const words = wordsOf(cell);
      return words.length > 0 && words.every(unitNamed);
    })
  );
}

/** How much a row looks like the header of a dive table; 0 if not at all. */
function scoreOf(headers: readonly Header[]): number {
  const fields = new Set(headers.flatMap(({matches}) => Object.keys(matches)));
  const known = headers.filter(({matches}) => Object.keys(matches).length > 0);
  const hasDate = known.some(
    ({terms}) => terms.has('date') || terms.has('day'),
  );
  const speaksOfDives = known.some(
    ({terms}) => terms.has('dive') || terms.has('site') || terms.has('bottom'),
  );
  const isDiveTable = fields.has('maxDepth')
    ? ['date', 'duration', 'sampleTime', 'site'].some(field =>
        fields.has(field),
      )
    : hasDate && speaksOfDives;
  const essentials = Number(hasDate) + Number(fields.has('maxDepth'));
  return isDiveTable && known.length >= 2
    ? essentials * MAX_COLUMNS + known.length
    : 0;
}

/** Joins "Depth" over "Max" and "Average", where a group's name spans blank cells. */
function underGroups(
  groups: readonly string[],
  row: readonly string[],
): string[] {
  let group = '';
  return row.map((cell, index) => {
    group = groups[index]?.trim() || (cell.trim() && group);
    return `${group} ${cell.trim()}`;
  });
}

function headersOf(titles: readonly string[], context?: 'sample'): Header[] {
  return titles.map(title =>
    readHeader(title.trim().replace(/\s+/g, ' '), context),
  );
}

export function hasRecordedCell(cells: readonly string[]): boolean {
  return cells.some(cell => !NOT_RECORDED.test(cell));
}

/** `rowsBelow` starts with a summary's only row. Further one-row tables are skipped. */
function findSampleHeaders(rowsBelow: readonly string[][]): Header[] {
  const [, nextRow = [], ...remainingRows] = rowsBelow.filter(hasRecordedCell);
  if (!isWords(nextRow) || filled(nextRow).some(isNumberOrDate)) {
    return [];
  }
  const headers = headersOf(nextRow, 'sample');
  if (headers.some(({terms}) => terms.has('date'))) {
    return [];
  }
  const isSampleTable =
    headers.some(({matches}) => matches.sampleTime) &&
    headers.some(({matches}) => matches.maxDepth);
  return isSampleTable ? headers : findSampleHeaders(remainingRows);
}

/** The ways to read one row as a header: alone, with the groups above it, and with the units below. */
function readingsOf(
  rows: readonly string[][],
  index: number,
): Array<Pick<TableStart, 'line' | 'headers'>> {
  const [above = [], row = [], below = []] = [
    rows[index - 1],
    rows[index],
    rows[index + 1],
  ];
  if (
    !isWords(row) ||
    (isUnits(row) && isWords(above) && scoreOf(headersOf(above)) > 0)
  ) {
    return [];
  }
  const units = isUnits(below) ? below : null;
  return (isWords(above) ? [row, underGroups(above, row)] : [row]).map(
    titles => ({
      line: index + (units ? 2 : 1),
      headers: headersOf(
        titles.map((title, column) => `${title} ${units?.[column] ?? ''}`),
      ),
    }),
  );
}

/** The best header among the first rows, under any separator. */
export function findHeader(text: string): TableStart | null {
  let best: TableStart | null = null;
  let bestScore = 0;
  for (const delimiter of DELIMITERS) {
    const rows = topRows(text, delimiter);
    for (const [index, row] of rows.entries()) {
      for (const {line, headers} of readingsOf(rows, index)) {
        const score = scoreOf(headers);
        if (score > bestScore) {
          bestScore = score;
          best = {
            delimiter,
            isSpaced: row.slice(1).every(cell => cell.startsWith(' ')),
            line,
            headers,
            sampleHeaders: findSampleHeaders(rows.slice(line)),
          };
        }
      }
    }
  }
  return best;
}

/** The widest table, whatever it holds, for a diver who will name the columns. */
export function findAnyTable(text: string): TableStart | null {
  let best: TableStart | null = null;
  for (const delimiter of DELIMITERS) {
    const rows = topRows(text, delimiter);
    const index = rows.findIndex(row => filled(row).length >= 3);
    const row = rows[index];
    if (row && row.length > (best?.headers.length ?? 0)) {
      const hasHeader = isWords(row) && !filled(row).some(isDate);
      best = {
        delimiter,
        isSpaced: false,
        line: index + Number(hasHeader),
        headers: headersOf(hasHeader ? row : row.map(() => '')),
        sampleHeaders: [],
      };
    }
  }
  return best;
}
