import {simplify} from '../words/vocabulary';
import {
  MAX_VALUE_LENGTH,
  readNumber,
  unitNamed,
  withoutThousandsMark,
} from './numbers';
import {MINUTES_PER_DAY} from './times';

/** The unit of a bare number. With `hours`, "1:05" is h:mm; otherwise it is m:ss. */
export const TIME_UNITS = ['minutes', 'hours', 'seconds', 'days'] as const;
export type TimeUnit = (typeof TIME_UNITS)[number];

const MINUTES: Record<TimeUnit, number> = {
  seconds: 1 / 60,
  minutes: 1,
  hours: 60,
  days: MINUTES_PER_DAY,
};

/** A first part from here up counts minutes, since holiday dives are shorter. */
export const TOO_MANY_HOURS = 4;

const WITH_COLONS =
  /^(\d+):([0-5]?\d(?:[.,]\d+)?)(?::([0-5]?\d(?:[.,]\d+)?))? ?([a-zа-я]*)\.?$/;
const PART = /(\d+(?:[.,]\d+)?) ?([a-zа-я]+|''|'|"|)\.? ?/g;
const SIGNS: Record<string, TimeUnit> = {
  m: 'minutes',
  м: 'minutes',
  "'": 'minutes',
  "''": 'seconds',
  '"': 'seconds',
};

function timeUnitNamed(word: string): TimeUnit | undefined {
  return TIME_UNITS.find(
    unit => unit === SIGNS[word] || unit === unitNamed(word),
  );
}

function fromColons(
  [, head = '', middle = '', tail, word]: string[],
  columnUnit: TimeUnit,
): number | null {
  const [first = 0, second = 0, third = 0] = [head, middle, tail].map(
    part => readNumber(part ?? '') ?? 0,
  );
  if (word === 'am') {
    // A spreadsheet shows 0:48 as the time of day 12:48 AM.
    return first % 12 < TOO_MANY_HOURS
      ? (first % 12) * 60 + second + third / 60
      : null;
  }
  const unit = word ? timeUnitNamed(word) : columnUnit;
  if (!unit) {
    return null;
  }
  // A spreadsheet turns 58:25 into 58:25:00.
  const startsWithHours = tail
    ? first < TOO_MANY_HOURS || third > 0
    : unit === 'hours';
  return startsWithHours
    ? first * 60 + second + third / 60
    : first + second / 60;
}

/** "51 min", "1h05", "00h38'", "45m 30s" and "PT45M". */
function fromParts(text: string): number | null {
  let total: number | null = null;
  let previous = Infinity;
  for (const [, digits = '', word = ''] of text.matchAll(PART)) {
    const unit = timeUnitNamed(word);
    const size = unit ? MINUTES[unit] : previous / 60;
    if ((word && !unit) || size >= previous) {
      return null;
    }
    total = (total ?? 0) + (readNumber(digits) ?? 0) * size;
    previous = size;
  }
  return /^(pt|~ ?)?$/.test(text.replace(PART, '')) ? total : null;
}

/** Minutes, not rounded. */
export function readDuration(cell: string, unit: TimeUnit): number | null {
  if (cell.length > MAX_VALUE_LENGTH) {
    return null;
  }
  const text = simplify(cell);
  const bare = readNumber(
    unit === 'seconds' ? withoutThousandsMark(text) : text,
  );
  if (bare !== null) {
    // Among times such as 1:05, a bare 55 is minutes.
    return unit === 'hours' && bare >= TOO_MANY_HOURS
      ? bare
      : bare * MINUTES[unit];
  }
  const match = WITH_COLONS.exec(text);
  return match ? fromColons(match, unit) : fromParts(text);
}
