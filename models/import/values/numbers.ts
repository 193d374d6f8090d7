import {
  type Quantity,
  UNIT_SYSTEMS,
  unitOf,
  type UnitSystem,
} from '../../units';
import {unitWord, type WrittenUnit} from '../words/value-words';
import {simplify} from '../words/vocabulary';

interface Measure {
  value: number;
  /** Null when the cell names no unit. */
  system: UnitSystem | null;
}

/** No number, date or time is longer, so longer cells never reach a pattern. */
export const MAX_VALUE_LENGTH = 80;

const NUMBER = /^[-+]?(?:\d+[.,]?\d*|[.,]\d+)(?:e[-+]?\d+)?$/i;
const THOUSANDS = /^([1-9])[,.' ](\d{3})(?!\d)/;
const DEGREES = /°|\ufffd|\b(?:degrees?|deg|grad|grados|degres|graden)\b/g;
const NUMBER_AND_UNIT =
  /^['~]?\s*([-+]?[\d.,]+)\s*([a-zа-я]*)\.?\s*(?:[(/|=]\s*(.+?)\)?)?$/;

export function readNumber(cell: string): number | null {
  return cell.length <= MAX_VALUE_LENGTH && NUMBER.test(cell)
    ? Number(cell.replace(',', '.'))
    : null;
}

/** For psi and seconds, where "3,000" is never three. */
export function withoutThousandsMark(text: string): string {
  return text.replace(THOUSANDS, '$1$2');
}

export function unitNamed(word: string): WrittenUnit | null {
  const [unit = 'unknown', ...rest] = unitWord(word);
  return unit === 'unknown' || rest.length > 0 ? null : unit;
}

export function systemOf(
  quantity: Quantity,
  units: ReadonlyArray<string | null>,
): UnitSystem | null {
  const named = UNIT_SYSTEMS.filter(system =>
    units.includes(unitOf(quantity, system)),
  );
  // "Depth (m/ft)" leaves it open.
  return named.length === 1 ? (named[0] ?? null) : null;
}

/** Reads "18,5", "60 ft" and "25.5 m (84 ft)", where the first figure counts. */
export function readMeasure(cell: string, quantity: Quantity): Measure | null {
  if (cell.length > MAX_VALUE_LENGTH) {
    return null;
  }
  const text =
    quantity === 'pressure'
      ? withoutThousandsMark(simplify(cell))
      : simplify(cell);
  const bare = readNumber(text);
  if (bare !== null) {
    return {value: bare, system: null};
  }

  const spelled = text
    .replace(DEGREES, '')
    .replace(/(\d) ?'/, '$1ft')
    .replace(/(\d) ?#/, '$1lb');
  const [, digits = '', word, repeat] = NUMBER_AND_UNIT.exec(spelled) ?? [];
  const value = readNumber(digits);
  const system = word ? systemOf(quantity, [unitNamed(word)]) : null;
  if (value === null || (word && !system)) {
    return null;
  }
  if (repeat) {
    const other = readMeasure(repeat, quantity)?.system;
    return system && other && other !== system ? {value, system} : null;
  }
  return {value, system};
}
