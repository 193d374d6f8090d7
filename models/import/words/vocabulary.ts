import {fold} from '../../text';

/** A word's meanings: one, several for a compound, or `unknown`. */
export type Vocabulary<Meaning> = (word: string) => Array<Meaning | 'unknown'>;

const MAX_ENDING = 3;
const MAX_WORD_LENGTH = 32;
const SHORTEST_HEAD = 3;
const SHORTEST_TAIL = 2;
const PRINTABLE_ASCII = /^[ -~]*$/;

/** Folds case and accents, and spells look-alike signs (℃, º, ２, −) one way. */
export function simplify(text: string): string {
  return PRINTABLE_ASCII.test(text)
    ? text.toLowerCase()
    : fold(text.replace(/[º˚]/g, '°').normalize('NFKC'))
        .replace(/[−–—]/g, '-')
        .replace(/′/g, "'")
        .replace(/° ?с/g, '°c');
}

/** "FullSuit_5mm" is full, suit, 5 and mm. */
export function wordsOf(text: string): string[] {
  const spaced = text.replace(/([A-Za-z][a-z])([A-Z])/g, '$1 $2');
  return simplify(spaced).match(/[a-zа-я]+|\d+/g) ?? [];
}

/**
 * Builds a look-up from each meaning's words. Bars only set the languages
 * apart, and a stem that ends in `*` takes any short ending.
 */
export function vocabulary<Meaning extends string>(
  table: Record<Meaning, string>,
): Vocabulary<Meaning> {
  const entries = new Map<string, Meaning>();
  for (const meaning of Object.keys(table) as Meaning[]) {
    for (const word of fold(table[meaning]).split(/[\s|]+/)) {
      entries.set(word, meaning);
    }
  }

  function simpleWord(word: string): Meaning | undefined {
    let meaning = entries.get(word);
    for (let cut = 0; !meaning && cut <= MAX_ENDING; cut++) {
      meaning = entries.get(`${word.slice(0, word.length - cut)}*`);
    }
    return meaning;
  }

  function compound(word: string): Meaning[] | null {
    const whole = simpleWord(word);
    if (whole) {
      return [whole];
    }
    for (let at = word.length - SHORTEST_TAIL; at >= SHORTEST_HEAD; at--) {
      const start = word.slice(0, at);
      const head = entries.get(start) ?? entries.get(`${start}*`);
      const tail = head && compound(word.slice(at));
      if (head && tail) {
        return [head, ...tail];
      }
    }
    return null;
  }

  return word =>
    (word.length <= MAX_WORD_LENGTH && compound(word)) || ['unknown'];
}
