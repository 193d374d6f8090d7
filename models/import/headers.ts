import type {ImportField} from './fields';
import type {DateOrder} from './values/dates';
import {unitNamed} from './values/numbers';
import {HEADER_PATTERNS} from './words/header-patterns';
import {type Concept, headerWord} from './words/header-words';
import type {WrittenUnit} from './words/value-words';
import {wordsOf} from './words/vocabulary';

interface HeaderMatch {
  /** Lower is better. */
  rank: number;
  needsValues: boolean;
}

/** What a column's header says about it. */
export interface Header {
  title: string;
  terms: ReadonlySet<Term>;
  units: WrittenUnit[];
  dateOrder: DateOrder | null;
  matches: Partial<Record<ImportField, HeaderMatch>>;
}

/** `second` stands for the 2 and up of "Tank 2". */
type Term = Concept | 'second' | 'unknown';

const MAX_HEADER_LENGTH = 100;
const LOOSE_RANK = 100;

/** One of these, or any two concepts, may stand beside words that no table knows. */
const TELLING_TERMS: readonly Term[] = [
  'date',
  'clock',
  'depth',
  'duration',
  'site',
  'buddy',
  'notes',
];

const PATTERNS = Object.entries(HEADER_PATTERNS).flatMap(([field, patterns]) =>
  patterns.split(', ').map((pattern, rank) => ({
    field: field as ImportField,
    terms: pattern.replace('?', '').split(' ') as Term[],
    rank,
    needsValues: pattern.endsWith('?'),
  })),
);

const DATE_FORMATS: Array<[DateOrder, RegExp]> = [
  ['ymd', /(yy|jjjj|aa|rr|гг)+\W?(mm|мм)\W?(dd|tt|jj|дд)/i],
  ['dmy', /(dd?|tt|jj|дд)\W(mm?|мм)\W[yjarг]+/i],
  ['mdy', /mm?\Wdd?\Wy+/i],
];

/** Signs and formats, as the words that they stand for. */
const SPELLINGS: Array<[RegExp, string]> = [
  ...DATE_FORMATS.map(([, format]): [RegExp, string] => [format, ' ']),
  [/\bh+:mm?(in)?(:ss?)?/i, ' hours '],
  [/\bm+(in)?:s+(e[ck])?/i, ' minutes '],
  [/\b(12|24) ?-?h[a-z]*/i, ' '],
  [/[#№]/g, ' number '],
  [/[Øø⌀](?![a-z])/g, ' average '],
  [/\bh[2₂]o/i, ' water '],
  [/^PresS$/, 'start pressure'],
  [/^PresE$/, 'end pressure'],
  [/(\bf)?o[2₂]/gi, ' oxygen '],
  [/\bt ?[°ºª]/i, ' temp '],
];

/** "Start (bar)" is a pressure, though it does not say so. */
const UNIT_SUBJECTS: Partial<Record<WrittenUnit, Concept>> = {
  m: 'depth',
  ft: 'depth',
  celsius: 'temperature',
  fahrenheit: 'temperature',
  kg: 'weight',
  lb: 'weight',
  bar: 'pressure',
  psi: 'pressure',
  minutes: 'time',
  seconds: 'time',
};
const QUALIFIERS: readonly Term[] = [
  'dive',
  'start',
  'end',
  'max',
  'min',
  'bottom',
  'runtime',
  'total',
  'water',
  'air',
  'tank',
];

function readWords(title: string): {terms: Set<Term>; units: WrittenUnit[]} {
  const words = wordsOf(
    SPELLINGS.reduce((text, [sign, word]) => text.replace(sign, word), title),
  );
  const terms = new Set<Term>();
  const units: WrittenUnit[] = [];
  words.forEach((word, index) => {
    const meanings = headerWord(word);
    const unit = meanings.includes('unknown') ? unitNamed(word) : null;
    if (unit) {
      units.push(unit);
    } else if (/^\d/.test(word)) {
      terms.add(Number(word) > 1 ? 'second' : 'filler');
    } else if (
      word !== 'in' ||
      !(terms.has('end') || isUnitAfterIn(words[index + 1]))
    ) {
      meanings.forEach(meaning => terms.add(meaning));
    }
  });
  terms.delete('filler');

  const isMinimum =
    terms.has('temperature') || terms.has('depth') || units.length > 0;
  if (!isMinimum && terms.delete('min')) {
    units.push('minutes');
  }
  const subject = units.map(unit => UNIT_SUBJECTS[unit]).find(Boolean);
  if (subject && [...terms].every(term => QUALIFIERS.includes(term))) {
    terms.add(subject);
  }
  return {terms, units};
}

/** Tells "Depth in m" from "Pressure in (bar)" and "Time in (hh:mm)", where "in" is the start. */
function isUnitAfterIn(word = ''): boolean {
  const unit = unitNamed(word);
  return unit !== null && !['bar', 'psi', 'hours'].includes(unit);
}

function matchesOf(terms: ReadonlySet<Term>): Header['matches'] {
  const matches: Header['matches'] = {};
  for (const {field, terms: required, rank, needsValues} of PATTERNS) {
    if (!required.every(term => terms.has(term))) {
      continue;
    }
    const extra = [...terms].filter(
      term => !required.includes(term) && term !== 'dive' && term !== 'name',
    );
    const isLoose =
      extra.join() === 'unknown' &&
      !needsValues &&
      (required.length > 1 ||
        required.some(term => TELLING_TERMS.includes(term)));
    const match = isLoose
      ? {rank: LOOSE_RANK + rank, needsValues: true}
      : {rank, needsValues};
    if (
      (extra.length === 0 || isLoose) &&
      match.rank < (matches[field]?.rank ?? Infinity)
    ) {
      matches[field] = match;
    }
  }
  return matches;
}

/** `context` is what the header's place in the file adds to its words. */
export function readHeader(title: string, context?: Concept): Header {
  const text = title.length > MAX_HEADER_LENGTH ? '' : title;
  const {terms, units} = readWords(text);

  if (context) {
    terms.add(context);
  }
  return {
    title,
    terms,
    units,
    dateOrder:
      DATE_FORMATS.find(([, format]) => format.test(text))?.[0] ?? null,
    matches: matchesOf(terms),
  };
}

/** `header` as if its title lacked `term`. */
export function omitTerm(header: Header, term: Term): Header {
  const terms = new Set(header.terms);
  terms.delete(term);
  return {...header, terms, matches: matchesOf(terms)};
}
