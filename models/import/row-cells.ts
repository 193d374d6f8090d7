import {groupBy} from '../collections';
import {unescapeFormula} from '../export/csv';
import {MAX_NAME_LENGTH} from '../fields';
import {isStorable} from '../text';
import {QUANTITIES, type Quantity, storedValue} from '../units';
import type {Problem, ProblemKind} from './candidate';
import {type ImportField, MEASURED_FIELDS, type MeasuredField} from './fields';
import type {Header} from './headers';
import type {ColumnMapping, Mapping} from './mapping';
import type {Row} from './rows';
import type {Table} from './table';
import {readChoice} from './values/free-text';
import {readMeasure, systemOf} from './values/numbers';
import {unitSystemWord} from './words/value-words';

type MappedColumn = ColumnMapping & {index: number; header: Header};
export type ColumnsByField = ReadonlyMap<ImportField | null, MappedColumn[]>;

const UNUSUAL = /[^ -~]/;
const CONTROL_CHARACTER = /[^\t\n -~\u00a0-\uffff]/g;

/** Ordered by header rank: bottom time before run time, and town before country. */
const RANKED_FIELDS = ['duration', 'location'] as const;

/** Below these, a number in a column of °F or psi was probably logged in °C or bar. */
const MIN_IMPERIAL_VALUES: Partial<Record<MeasuredField, number>> = {
  waterTemp: 33,
  startPressure: 350,
  endPressure: 150,
};

export function columnsByField(
  {headers}: Table,
  {columns}: Mapping,
): ColumnsByField {
  const byField = groupBy(
    headers.map((header, index) => ({
      field: null,
      ...columns[index],
      index,
      header,
    })),
    column => column.field,
  );
  for (const field of RANKED_FIELDS) {
    const getRank = ({header}: MappedColumn): number =>
      header.matches[field]?.rank ?? 0;
    byField.get(field)?.sort((a, b) => getRank(a) - getRank(b));
  }
  return byField;
}

/** Bytes that are not UTF-8 arrive as replacement characters. */
export function hasBrokenLetters(text: string): boolean {
  return text.includes('\ufffd');
}

function normalizeText(cell: string, field: ImportField): string {
  if (!UNUSUAL.test(cell)) {
    return cell;
  }
  const text = cell
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replace(CONTROL_CHARACTER, '')
    .replace(/\u00a0/g, ' ')
    .trim();
  if (field === 'notes') {
    return text;
  }
  const isList = field === 'buddy' || field === 'tags';
  return text.replace(/\s+/g, whitespace =>
    isList && /[\t\n]/.test(whitespace) ? ', ' : ' ',
  );
}

/** One row's cells by field. It collects the problems met while they are read. */
export class RowCells {
  readonly problems: Problem[];
  readonly isLiteral: boolean;
  private readonly cells: readonly string[];
  private readonly columns: ColumnsByField;

  constructor(row: Row, columns: ColumnsByField, isLiteral: boolean) {
    this.problems = row.isMisshapen ? [{kind: 'misshapen'}] : [];
    this.isLiteral = isLiteral;
    this.cells = row.cells;
    this.columns = columns;
  }

  /** The field's first column that has a value in this row. */
  column(field: ImportField): MappedColumn | undefined {
    return this.columns.get(field)?.find(({index}) => this.cells[index]);
  }

  cell(field: ImportField): string {
    const column = this.column(field);
    return (column && this.cells[column.index]) ?? '';
  }

  /** Returns null, which the value then is. */
  flag(
    field: ImportField,
    kind: ProblemKind,
    cell: string = this.cell(field),
  ): null {
    this.problems.push({
      field,
      cell,
      kind: hasBrokenLetters(cell) ? 'brokenLetters' : kind,
    });
    return null;
  }

  /** The field's filled cells as text, each with its column's header. */
  texts(field: ImportField): Array<{text: string; header: Header}> {
    const texts = [];
    for (const {index, header} of this.columns.get(field) ?? []) {
      const cell = unescapeFormula(this.cells[index] ?? '');
      const text = this.isLiteral ? cell : normalizeText(cell, field);
      if (!isStorable(text) || (hasBrokenLetters(text) && !this.isLiteral)) {
        this.flag(field, 'brokenLetters', text);
      }
      if (text) {
        texts.push({text, header});
      }
    }
    return texts;
  }

  /** Text that is too long is flagged and kept, for the diver to shorten. */
  limited(
    field: ImportField,
    text: string,
    maxLength: number = MAX_NAME_LENGTH,
  ): string | null {
    if (text.length > maxLength) {
      this.flag(field, 'tooLong', text);
    }
    return text || null;
  }

  inRange(
    field: ImportField,
    quantity: Quantity,
    value: number,
    cell: string = this.cell(field),
  ): number | null {
    const {min, max} = QUANTITIES[quantity];
    return value >= min && value <= max
      ? value
      : this.flag(field, 'outOfRange', cell);
  }

  /** In metric units. */
  measure(field: MeasuredField): number | null {
    const cell = this.cell(field);
    if (!cell) {
      return field === 'maxDepth' ? this.flag(field, 'missing') : null;
    }
    const quantity = MEASURED_FIELDS[field];
    const measure = readMeasure(cell, quantity);
    const column = this.column(field);
    const system =
      measure?.system ??
      column?.system?.value ??
      readChoice(this.cell('unitSystem'), unitSystemWord).value;
    if (!measure || !system) {
      return this.flag(field, 'unreadable');
    }
    // Other logs write 0 for a sensor that gave no reading.
    if (
      measure.value === 0 &&
      !this.isLiteral &&
      (quantity === 'temperature' || quantity === 'pressure')
    ) {
      return null;
    }
    const isUnitInferred =
      !measure.system &&
      column?.system &&
      !systemOf(quantity, column.header.units);
    if (
      isUnitInferred &&
      system === 'imperial' &&
      measure.value < (MIN_IMPERIAL_VALUES[field] ?? -Infinity)
    ) {
      return this.flag(field, 'outOfRange');
    }
    const value = column?.isNegated ? -measure.value : measure.value;
    return this.inRange(field, quantity, storedValue(quantity, value, system));
  }
}
