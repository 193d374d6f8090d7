import {isPresent} from '../collections';
import {fold} from '../text';
import type {DiveData} from './dive';

/** What the logbook can be browsed by, and suggests while typing. */
export const LABEL_KINDS = ['location', 'site', 'buddy', 'tag'] as const;
export type LabelKind = (typeof LABEL_KINDS)[number];
export type Grouping = LabelKind | 'year';

/** "Marta, Jonas" is two names. Repeats are dropped, whatever their case. */
export function splitNames(text: string): string[] {
  return withoutRepeats(
    text
      .split(/[,;]/)
      .map(name => name.trim())
      .filter(name => name !== ''),
  );
}

export function withoutRepeats(names: readonly string[]): string[] {
  const folded = names.map(fold);
  return names.filter((name, index) => folded.indexOf(fold(name)) === index);
}

export function labelsOf(dive: DiveData): Record<LabelKind, string[]> {
  return {
    location: [dive.location].filter(isPresent),
    site: [dive.site].filter(isPresent),
    buddy: splitNames(dive.buddy ?? ''),
    tag: dive.tags,
  };
}

export function searchTextOf(dive: DiveData): string {
  return fold(
    [dive.site, dive.location, dive.buddy, ...dive.tags, dive.notes]
      .filter(isPresent)
      .join('\n'),
  );
}

const MAX_SEARCH_WORDS = 50;

/** A dive matches when its search text holds every one of these. */
export function searchWords(query: string): string[] {
  return [...new Set(fold(query).split(/[\s,;]+/))]
    .filter(word => word !== '')
    .slice(0, MAX_SEARCH_WORDS);
}

/** Parts a list that is being typed into its finished names and the one after the last comma. */
export function splitLastName(text: string): {
  finished: string[];
  last: string;
} {
  const start = text.search(/[^,;]*$/);
  return {
    finished: splitNames(text.slice(0, start)),
    last: text.slice(start).trim(),
  };
}

/** A picked name completes the one being typed, or else joins the list. */
export function withName(text: string, name: string): string {
  const {finished, last} = splitLastName(text);
  const kept = fold(name).includes(fold(last)) ? finished : [...finished, last];
  return withoutRepeats([...kept, name]).join(', ');
}
