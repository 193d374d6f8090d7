import {DIVE_COLUMNS} from '../export/dives-csv';
import {forEachInChunks, type Job} from '../job';
import {deriveColumns} from './derived-columns';
import {
  findAnyTable,
  findHeader,
  hasRecordedCell,
  type TableStart,
} from './find-header';
import type {Header} from './headers';
import {FileRefusal, MAX_FILE_BYTES, type RefusalReason} from './refusal';
import {type Row, splitRows} from './rows';
import {DITTO, divingWord, NOT_RECORDED} from './words/value-words';
import {wordsOf} from './words/vocabulary';

/** A file's dive table. A cell that says "not recorded" is empty. */
export interface Table {
  headers: Header[];
  rows: Row[];
  /** Leadline's own export, whose cells mean exactly what they say. */
  isBackup: boolean;
  /** Runs, rides and the like, which are not among the rows. */
  otherActivities: number;
}

/** Rows whose first cells repeat a header's are that header again. */
const COMPARED_TITLES = 3;

function whyNoTable(text: string): RefusalReason {
  const start = text.slice(0, 2000);
  if (!/[^\s,;"]/.test(text)) {
    return 'empty';
  }
  if (/^\s*(<|\{|\[\s*\{)/.test(start)) {
    return 'notCsv';
  }
  if (/[\0\ufffd]|^%PDF/.test(start)) {
    return 'notText';
  }
  return findAnyTable(text) ? 'noDiveTable' : 'notCsv';
}

function repeats(headers: readonly Header[]): (row: Row) => boolean {
  const plain = (text = ''): string => text.toLowerCase().replace(/\s+/g, ' ');
  const titles = [...headers.map(({title}) => plain(title)).entries()]
    .filter(([, title]) => title)
    .slice(0, COMPARED_TITLES);
  return ({cells}) =>
    titles.length > 0 &&
    titles.every(([index, title]) => plain(cells[index]) === title);
}

/**
 * Selects the rows under the header. Samples move to columns of their own,
 * after their summary's, and any table between the two is dropped.
 */
function createBodySelector({
  line,
  headers,
  sampleHeaders,
}: TableStart): (row: Row) => Row | null {
  const isHeader = repeats(headers);
  const isSampleHeader = repeats(sampleHeaders);
  const emptySummary = headers.map(() => '');
  let section: 'dives' | 'metadata' | 'samples' = 'dives';
  return row => {
    if (row.line <= line || isHeader(row) || isSampleHeader(row)) {
      section = isSampleHeader(row) ? 'samples' : 'dives';
      return null;
    }
    if (section === 'samples') {
      return {...row, cells: [...emptySummary, ...row.cells]};
    }
    if (section === 'metadata') {
      return null;
    }
    if (sampleHeaders.length > 0 && hasRecordedCell(row.cells)) {
      section = 'metadata';
    }
    return row;
  };
}

function plainCell(cell: string, above = ''): string {
  if (DITTO.test(cell)) {
    return above;
  }
  return NOT_RECORDED.test(cell) ? '' : cell;
}

/** A row with a depth is a dive whatever its activity is called: "Wreck", "Photo". */
function otherActivityTest(headers: readonly Header[]): (row: Row) => boolean {
  const activity = headers.findIndex(
    ({terms}) =>
      terms.has('activity') &&
      [...terms].every(term => term === 'activity' || term === 'type'),
  );
  const depths = headers.flatMap(({matches}, index) =>
    matches.maxDepth ? [index] : [],
  );
  return ({cells}) => {
    const name = cells[activity];
    return (
      !!name &&
      !depths.some(index => /[1-9]/.test(cells[index] ?? '')) &&
      !wordsOf(name).flatMap(divingWord).includes('diving')
    );
  };
}

/** With `anyTable`, a table whose headers are missing or unknown is taken too. */
export function* readTable(file: string, anyTable: boolean): Job<Table> {
  if (file.length > MAX_FILE_BYTES) {
    throw new FileRefusal('tooLarge');
  }
  const endsLinesWithReturn = /\r\n?|\n/.exec(file)?.[0] === '\r';
  const text = endsLinesWithReturn ? file.replace(/\r\n?/g, '\n') : file;
  const start = findHeader(text) ?? (anyTable ? findAnyTable(text) : null);
  if (!start) {
    throw new FileRefusal(whyNoTable(text));
  }

  const {delimiter, isSpaced, sampleHeaders} = start;
  const allRows = yield* splitRows(
    // A quote opens a cell only directly after the separator.
    isSpaced
      ? text.replace(
          new RegExp(`[${delimiter}] "(?!"[^"${delimiter}\r\n])`, 'g'),
          `${delimiter}"`,
        )
      : text,
    {delimiter, width: Math.max(start.headers.length, sampleHeaders.length)},
  );

  const headers = [...start.headers, ...sampleHeaders];
  const isBackup = DIVE_COLUMNS.every(
    ({title}, index) =>
      headers[index]?.title.toLowerCase() === title.toLowerCase(),
  );
  const table: Table = {headers, rows: [], isBackup, otherActivities: 0};
  const selectBodyRow = createBodySelector(start);
  const isOtherActivity = otherActivityTest(headers);
  yield* forEachInChunks(allRows, [0.7, 0.9], fileRow => {
    const row = selectBodyRow(fileRow);
    if (row && !isBackup) {
      const above = table.rows.at(-1)?.cells;
      row.cells = row.cells.map((cell, index) =>
        plainCell(cell, above?.[index]),
      );
    }
    if (row && isOtherActivity(row)) {
      table.otherActivities++;
    } else if (row?.cells.some(Boolean)) {
      table.rows.push(row);
    }
  });
  if (table.rows.length === 0) {
    throw new FileRefusal('noDives');
  }
  return {...table, ...deriveColumns(table)};
}

/** A column's first filled cells. */
export function valuesOf({rows}: Table, column: number, limit = 200): string[] {
  const values: string[] = [];
  for (let index = 0; index < rows.length && values.length < limit; index++) {
    const cell = rows[index]?.cells[column];
    if (cell) {
      values.push(cell);
    }
  }
  return values;
}
