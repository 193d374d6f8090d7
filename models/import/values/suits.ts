import type {Suit} from '../../dives/dive';
import {QUANTITIES} from '../../units';
import {suitWord} from '../words/value-words';
import {simplify} from '../words/vocabulary';
import {extractNumbers, extractWords, type Reading} from './free-text';
import {readNumber} from './numbers';

/** "Semi dry" is not dry, and "wet, shorty" is not full. */
const SUITS_BY_PRECEDENCE = ['semidry', 'drysuit', 'shorty', 'full'] as const;
const KIT_SEPARATOR =
  /,(?!\d)|[;+&]| (?:with|w\/|and|mit|und|con|avec|et|met|z|с) /i;
/** The first figure of "5/4 mm" is the one on the body. */
const THICKNESS = /(\d{1,3}(?:[.,]\d{1,2})?)(?: ?[/-] ?\d){0,2} ?(?:mm|mil|мм)/;

function isAccessory(part: string): boolean {
  const meanings = extractWords(part).flatMap(suitWord);
  return (
    meanings.includes('accessory') &&
    !SUITS_BY_PRECEDENCE.some(type => meanings.includes(type))
  );
}

function readThickness(text: string): number | null {
  return readNumber(THICKNESS.exec(simplify(text))?.[1] ?? '');
}

/** Of "5 mm full + 3 mm shorty", only the first part describes the suit. */
function dropThinnerLayers(parts: readonly string[]): string[] {
  const maxThickness = Math.max(...parts.map(part => readThickness(part) ?? 0));
  return parts.filter(
    part => (readThickness(part) ?? maxThickness) === maxThickness,
  );
}

export function readSuit(text: string): Reading<Suit> {
  const parts = text.split(KIT_SEPARATOR);
  const suitParts = dropThinnerLayers(parts.filter(part => !isAccessory(part)));
  const suit = suitParts.join(' ; ');
  const meanings = extractWords(suit).flatMap(suitWord);
  const isKnown = !meanings.includes('unknown');

  // Beside a brand name, a figure without "mm" may be a model number.
  const figures = extractNumbers(suit);
  const figure =
    readThickness(suit) ?? (isKnown ? figures[0] : null) ?? Infinity;
  const suitThicknessMm = figure <= QUANTITIES.thickness.max ? figure : null;

  const isNegated = isKnown && meanings[0] === 'without';
  const namedType = SUITS_BY_PRECEDENCE.find(type => meanings.includes(type));
  const defaultType = suitThicknessMm ? 'full' : null;
  const hasNoSuit = isNegated || (!namedType && meanings.includes('swimwear'));
  const suitType = hasNoSuit ? 'none' : (namedType ?? defaultType);
  return {
    value: {suitType, suitThicknessMm},
    isWhole:
      isKnown &&
      suitParts.length === parts.length &&
      !meanings.includes('accessory') &&
      figures.every(other => other === suitThicknessMm),
  };
}
