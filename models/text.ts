/** Letters that Unicode does not split into a base letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
  // iOS curls quotation marks as they are typed.
  '‘': "'",
  '’': "'",
  ʻ: "'",
  '“': '"',
  '”': '"',
};
const SPECIAL_LETTER = new RegExp(
  `[${Object.keys(PLAIN_LETTERS).join('')}]`,
  'g',
);
const ACCENT = /[\u0300-\u036f]/g;

/** Drops case and accents, so that "lodz" finds "Łódź". */
export function fold(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(ACCENT, '')
    .replace(SPECIAL_LETTER, letter => PLAIN_LETTERS[letter] ?? letter);
}

// With the `u` flag, a surrogate range matches only unpaired halves.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** PostgreSQL refuses a NUL or half an emoji anywhere in a JSON value. */
export function isStorable(text: string): boolean {
  return !UNSTORABLE.test(text);
}

/** Orders ids, dates and times the same way on every device, which `localeCompare` does not. */
export function compareText(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

/** Cuts text to a length without leaving half an emoji. */
export function clip(text: string, maxLength: number): string {
  const cut = text.slice(0, maxLength);
  return isStorable(cut) ? cut : cut.slice(0, -1);
}

/** The `names` that contain `query`, ignoring case and accents. */
export function filterNames(names: readonly string[], query: string): string[] {
  return names.filter(name => fold(name).includes(fold(query.trim())));
}
