import Papa from 'papaparse';
import type {Job} from '../job';
import {FileRefusal, MAX_ROWS} from './refusal';

export interface Row {
  /** As a spreadsheet numbers it. */
  line: number;
  cells: string[];
  /** A stray quote or separator may have moved values into the wrong columns. */
  isMisshapen: boolean;
}

export interface Layout {
  delimiter: string;
  /** The number of columns. */
  width: number;
}

/** The text parsed in one go, and so also the longest row. */
const SLICE_LENGTH = 256 * 1024;
const MAX_BROKEN_ROWS = 200;

/** Surplus cells are put back into the last column, where they most often belong. */
function shapeRow(
  raw: string[],
  line: number,
  {delimiter, width}: Layout,
): Row {
  const cells = raw.slice(0, width).map(cell => cell.trim());
  const surplus = raw.slice(width).filter(cell => cell.trim() !== '');
  if (surplus.length === 0) {
    return {line, cells, isMisshapen: false};
  }
  const last = raw[width - 1] ?? '';
  const joined = [last, ...surplus].join(delimiter).trim();
  cells[width - 1] = joined;
  const isList = joined.startsWith('[') && joined.endsWith(']');
  const isProse =
    /^[^\s\d]/.test(last) && surplus.every(cell => cell.startsWith(' '));
  return {line, cells, isMisshapen: !isList && !isProse};
}

/** A quote that is never closed takes the following rows into its cell. */
function hasRunawayQuote(
  {data, errors}: Papa.ParseStepResult<string[]>,
  {delimiter, width}: Layout,
): boolean {
  return (
    errors.length > 0 &&
    (errors.some(error => error.code === 'MissingQuotes') ||
      data.some(
        cell =>
          cell.includes('\n') &&
          cell.split(delimiter, width).length >= width - 1,
      ))
  );
}

/** The whole rows at the start of a slice, up to the first with a runaway quote. */
function parseSlice(
  slice: string,
  layout: Layout,
): {rows: string[][]; length: number} {
  const rows: string[][] = [];
  let length = 0;
  Papa.parse<string[]>(slice, {
    delimiter: layout.delimiter,
    newline: '\n',
    step(result, parser) {
      const isCutOff = result.meta.cursor >= SLICE_LENGTH;
      if (isCutOff || hasRunawayQuote(result, layout)) {
        parser.abort();
      } else {
        rows.push(result.data);
        length = result.meta.cursor;
      }
    },
  });
  return {rows, length};
}

/** Every row that holds something, with its cells trimmed. */
export function* splitRows(text: string, layout: Layout): Job<Row[]> {
  const rows: Row[] = [];
  let line = 0;
  let brokenRows = 0;
  let position = 0;

  while (position < text.length) {
    yield (0.7 * position) / text.length;
    // Papa Parse drops a leading byte-order mark without counting it.
    position += Number(text[position] === '\ufeff');
    const parsed = parseSlice(
      text.slice(position, position + SLICE_LENGTH),
      layout,
    );
    for (const raw of parsed.rows) {
      const row = shapeRow(raw, ++line, layout);
      if (row.cells.some(Boolean)) {
        rows.push(row);
      }
    }
    position += parsed.length;

    if (parsed.length === 0) {
      const end = text.indexOf('\n', position) + 1 || text.length;
      const raw = text
        .slice(position, end)
        .replace(/"/g, '')
        .split(layout.delimiter);
      rows.push({...shapeRow(raw, ++line, layout), isMisshapen: true});
      position = end;
      brokenRows++;
    }
    if (brokenRows > MAX_BROKEN_ROWS) {
      throw new FileRefusal('brokenQuotes');
    }
    if (line > MAX_ROWS) {
      throw new FileRefusal('tooManyRows');
    }
  }
  return rows;
}
