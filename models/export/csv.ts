import Papa from 'papaparse';
import {mapInChunks, NOOP_CHECKPOINT, type Checkpoint} from '../job';

export type Cell = string | number | null;

export interface CsvColumn<Item> {
  title: string;
  cell(item: Item): Cell;
}

/** Makes spreadsheets read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

// Papa Parse's own pattern misses cells of several lines. Text that already
// starts with apostrophes gets one more, so that taking one off is always right.
const FORMULA = /^'*[=+\-@\t\r＝＋－＠]/;

/** A spreadsheet set to semicolons or tabs would otherwise start a new cell at one. */
function needsQuotes(cell: Cell): boolean {
  return typeof cell === 'string' && /[;\t]/.test(cell);
}

/** Text that a spreadsheet would run gets an apostrophe in front. Numbers stay numbers. */
function formatRow(cells: readonly Cell[]): string {
  return `${Papa.unparse([cells], {escapeFormulae: FORMULA, quotes: needsQuotes})}\r\n`;
}

export async function writeCsv<Item>(
  columns: ReadonlyArray<CsvColumn<Item>>,
  items: readonly Item[],
  checkpoint: Checkpoint = NOOP_CHECKPOINT,
): Promise<string> {
  const header = formatRow(columns.map(column => column.title));
  const lines = await mapInChunks(items, checkpoint, item =>
    formatRow(columns.map(column => column.cell(item))),
  );
  return BYTE_ORDER_MARK + header + lines.join('');
}

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;
}

/** A list in one cell is a CSV row of its own, so that an entry may hold a comma. */
export function joinList(entries: readonly string[]): string {
  return Papa.unparse([entries]);
}

export function splitList(cell: string): string[] {
  return Papa.parse<string[]>(cell, {delimiter: ',', newline: '\n'})
    .data.flat()
    .map(entry => entry.trim())
    .filter(Boolean);
}
