import type {CalendarDate} from '../calendar';
import {runJobSync, forEachInChunks, type Job} from '../job';
import type {UnitSystem} from '../units';
import type {Candidate} from './candidate';
import {type DiveIdentity, markDuplicates} from './duplicates';
import {columnOf, guessMapping, type Mapping} from './mapping';
import {rowReader} from './read-row';
import {FileRefusal, MAX_DIVES} from './refusal';
import {groupSamples} from './samples';
import {readTable, type Table} from './table';

export interface OpenFile {
  table: Table;
  mapping: Mapping;
}

export interface FileDives {
  candidates: Candidate[];
  /** Rows that are not dives: other sports, totals and headings. */
  leftOut: number;
}

/** Refuses before the diver has mapped anything, where the rows alone show that there are too many. */
function isPlainlyTooLong({table, mapping}: OpenFile): boolean {
  const date = columnOf(mapping, 'date');
  return (
    columnOf(mapping, 'sampleTime') < 0 &&
    table.rows.filter(({cells}) => /\d/.test(cells[date] ?? '')).length >
      MAX_DIVES
  );
}

/** Finds a file's table and guesses how to read it. Throws a `FileRefusal`. */
export function* openFile(
  text: string,
  units: UnitSystem,
  {anyTable = false}: {anyTable?: boolean} = {},
): Job<OpenFile> {
  const table = yield* readTable(text, anyTable);
  const file = {table, mapping: guessMapping(table, units)};
  if (isPlainlyTooLong(file)) {
    throw new FileRefusal('tooManyDives');
  }
  return file;
}

/** Reads every dive and checks it against the logbook. Throws a `FileRefusal`. */
export function* readDives(
  {table, mapping}: OpenFile,
  logbook: readonly DiveIdentity[],
  today: CalendarDate,
): Job<FileDives> {
  const rows = yield* groupSamples(table.rows, mapping);
  const readRow = rowReader(table, mapping, today);
  const candidates: Candidate[] = [];
  yield* forEachInChunks(rows, [rows === table.rows ? 0 : 0.3, 0.8], row => {
    const candidate = readRow(row);
    if (candidate && candidates.push(candidate) > MAX_DIVES) {
      throw new FileRefusal('tooManyDives');
    }
  });
  if (candidates.length === 0) {
    throw new FileRefusal('noDives');
  }
  return {
    candidates: yield* markDuplicates(candidates, logbook, table.isBackup),
    leftOut: table.otherActivities + rows.length - candidates.length,
  };
}

/** Over two hours of samples at one a second. */
const PREVIEW_ROWS = 8000;

/** The first dive alone, quick enough to follow each change of the mapping. */
export function previewDive(
  {table, mapping}: OpenFile,
  today: CalendarDate,
): Candidate | null {
  const readRow = rowReader(table, mapping, today);
  for (const row of runJobSync(
    groupSamples(table.rows.slice(0, PREVIEW_ROWS), mapping),
  )) {
    const candidate = readRow(row);
    if (candidate) {
      return candidate;
    }
  }
  return null;
}
