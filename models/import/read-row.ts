import {addDays, type CalendarDate} from '../calendar';
import {MAX_TAGS} from '../dives/dive';
import {splitNames} from '../dives/labels';
import {splitList} from '../export/csv';
import {MAX_NAME_LENGTH, MAX_NOTES_LENGTH} from '../fields';
import {fold} from '../text';
import {roundTo} from '../units';
import type {Candidate, ReadDive} from './candidate';
import type {ImportField} from './fields';
import type {Mapping} from './mapping';
import {kitReader} from './read-kit';
import {columnsByField, RowCells} from './row-cells';
import type {Row} from './rows';
import type {Table} from './table';
import {type DateOrder, isDate, readDate} from './values/dates';
import {readDuration} from './values/durations';
import {readNumber} from './values/numbers';
import {minutesBetween, readTime} from './values/times';
import {footerWord} from './words/value-words';
import {simplify, wordsOf} from './words/vocabulary';

function readStart(
  cells: RowCells,
  order: DateOrder,
  latest: CalendarDate,
): Pick<ReadDive, 'date' | 'entryTime'> {
  const {[order]: date, time} = readDate(cells.cell('date'));
  if (!date) {
    cells.flag('date', cells.cell('date') ? 'unreadable' : 'missing');
  } else if (date > latest && !cells.isLiteral) {
    cells.flag('date', 'inFuture');
  }
  const timeCell = cells.cell('entryTime');
  return {
    date,
    entryTime: timeCell
      ? (readTime(timeCell) ?? cells.flag('entryTime', 'unreadable'))
      : time,
  };
}

/** The stated duration, else the last sample's time, else the time from entry to exit. */
function readMinutes(cells: RowCells, entryTime: string | null): number | null {
  const field = cells.cell('duration') ? 'duration' : 'sampleTime';
  const cell = cells.cell(field);
  const exitTime = cell ? null : readTime(cells.cell('exitTime'));
  const minutes =
    entryTime && exitTime
      ? minutesBetween(entryTime, exitTime)
      : readDuration(cell, cells.column(field)?.timeUnit?.value ?? 'minutes');
  return minutes === null
    ? cells.flag('duration', cell ? 'unreadable' : 'missing', cell)
    : cells.inRange(
        'duration',
        'duration',
        roundTo(minutes, 0),
        cell || `${entryTime}–${exitTime}`,
      );
}

function textsOf(cells: RowCells, field: ImportField): string[] {
  return cells.texts(field).map(({text}) => text);
}

/** "Dahab" and "Egypt" are joined, while "Dahab, Egypt" and "Egypt" need not be. */
function joinPlaces(a: string, b: string): string {
  const [shorter, longer] = a.length < b.length ? [a, b] : [b, a];
  return !shorter || fold(longer).includes(fold(shorter))
    ? longer
    : `${a}, ${b}`;
}

function readPlace(cells: RowCells): Pick<ReadDive, 'site' | 'location'> {
  const location = cells.limited(
    'location',
    textsOf(cells, 'location').reduce(joinPlaces, ''),
  );
  const site = cells.limited('site', textsOf(cells, 'site').join());
  return {site: site ?? (cells.isLiteral ? null : location), location};
}

function readNames(cells: RowCells): Pick<ReadDive, 'buddy' | 'tags'> {
  const buddies = textsOf(cells, 'buddy').join(', ');
  const isKept = cells.isLiteral || buddies.length > MAX_NOTES_LENGTH;
  const tagList = textsOf(cells, 'tags').join(', ');
  const split =
    cells.isLiteral || tagList.length > MAX_NOTES_LENGTH
      ? splitList
      : splitNames;
  const tags = tagList ? split(tagList) : [];
  if (
    tags.length > MAX_TAGS ||
    tags.some(tag => tag.length > MAX_NAME_LENGTH)
  ) {
    cells.flag('tags', 'tooLong', tagList);
  }
  return {
    buddy: cells.limited(
      'buddy',
      isKept ? buddies : splitNames(buddies).join(', '),
    ),
    tags,
  };
}

/** A column that the diver sent to the notes keeps its header: "Visibility: 20 m". */
function readNotes(cells: RowCells, remarks: readonly string[]): string | null {
  const texts = cells.texts('notes');
  const lines = [
    ...texts
      .filter(({header}) => header.matches.notes || !header.title)
      .map(({text}) => text),
    ...texts
      .filter(({header}) => !header.matches.notes && header.title)
      .map(({text, header}) => `${header.title}: ${text}`),
    ...remarks,
  ];
  return cells.limited('notes', lines.join('\n'), MAX_NOTES_LENGTH);
}

/** Totals, headings between trips, and numbered rows that were never filled in. */
function isFiller(row: Row, dive: ReadDive, cells: RowCells): boolean {
  if (dive.date || isDate(cells.cell('date'))) {
    return false;
  }
  const filled = row.cells.filter(Boolean);
  const label = filled.find(cell => !/^[\d\s.,:]+$/.test(cell)) ?? '';
  const [firstWord = ''] = wordsOf(label.slice(0, MAX_NAME_LENGTH));
  if (footerWord(firstWord).includes('footer')) {
    return true;
  }
  // A row typed with another separator lands in one cell, and is still a dive.
  const isUnsplit =
    filled.length === 1 &&
    /\d[,;\t].*[,;\t]\d/.test(label.slice(0, MAX_NAME_LENGTH));
  return !(
    dive.maxDepthM ||
    dive.bottomTimeMin ||
    (dive.site && filled.length > 1) ||
    isUnsplit
  );
}

/** Reads rows under one mapping. A row that is no dive at all gives null. */
export function rowReader(
  table: Table,
  mapping: Mapping,
  today: CalendarDate,
): (row: Row) => Candidate | null {
  const columns = columnsByField(table, mapping);
  const readKit = kitReader(columns);
  // Across the date line it is already tomorrow.
  const latest = addDays(today, 1);

  return row => {
    const cells = new RowCells(row, columns, table.isBackup);
    const {date, entryTime} = readStart(cells, mapping.dateOrder.value, latest);
    const remarks: string[] = [];
    const dive: ReadDive = {
      date,
      entryTime,
      maxDepthM: cells.measure('maxDepth'),
      bottomTimeMin: readMinutes(cells, entryTime),
      waterTempC: cells.measure('waterTemp'),
      leadKg: cells.measure('lead'),
      startPressureBar: cells.measure('startPressure'),
      endPressureBar: cells.measure('endPressure'),
      ...readPlace(cells),
      ...readKit(cells, remarks),
      ...readNames(cells),
      notes: readNotes(cells, remarks),
    };
    if (isFiller(row, dive, cells)) {
      return null;
    }
    const number = readNumber(simplify(cells.cell('number')).replace('#', ''));
    return {
      line: row.line,
      number: number && number > 0 && Number.isInteger(number) ? number : null,
      dive,
      problems: cells.problems,
      duplicateOf: null,
    };
  };
}
