import {simplify, type Vocabulary, wordsOf} from '../words/vocabulary';
import {readNumber} from './numbers';

/** What is clear in a free text. Unless that is all of it, the text goes into the notes. */
export interface Reading<Value> {
  value: Value;
  isWhole: boolean;
}

const NUMBER = /\d+(?:[.,]\d+)?(?:e[-+]?\d+)?/g;

export function extractNumbers(text: string): number[] {
  return (simplify(text).match(NUMBER) ?? []).map(
    figure => readNumber(figure) ?? Infinity,
  );
}

export function extractWords(text: string): string[] {
  return wordsOf(text.replace(NUMBER, ' '));
}

/** One of a few choices, such as salt or fresh. "Not cold" is none of them. */
export function readChoice<Choice extends string>(
  text: string,
  words: Vocabulary<Choice | 'filler'>,
): Reading<Exclude<Choice, 'filler' | 'unknown'> | null> {
  const meanings = new Set(wordsOf(text).flatMap(words));
  meanings.delete('filler');
  const isWhole = meanings.size === 1 && !meanings.has('unknown');
  return {
    value: isWhole
      ? ([...meanings][0] as Exclude<Choice, 'filler' | 'unknown'>)
      : null,
    isWhole,
  };
}
