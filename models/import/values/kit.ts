import type {Suit, Tank} from '../../dives/dive';
import {AIR, TANK_PRESETS} from '../../dives/tanks';
import {QUANTITIES, roundTo, type UnitSystem} from '../../units';
import {gasWord, suitWord, tankWord} from '../words/value-words';
import {simplify, type Vocabulary, wordsOf} from '../words/vocabulary';
import {readNumber, unitNamed} from './numbers';

/** What is clear in a free text. Unless that is all of it, the text goes into the notes. */
export interface Reading<Value> {
  value: Value;
  isWhole: boolean;
}

const FIGURE = /\d+(?:[.,]\d+)?(?:e[-+]?\d+)?/g;

function figuresIn(text: string): number[] {
  return (simplify(text).match(FIGURE) ?? []).map(
    figure => readNumber(figure) ?? Infinity,
  );
}

function lettersIn(text: string): string[] {
  return wordsOf(text.replace(FIGURE, ' '));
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

/** "Semi dry" is not dry, and "wet, shorty" is not full. */
const SUITS_BY_PRECEDENCE = ['semidry', 'drysuit', 'shorty', 'full'] as const;
const KIT_SEPARATOR =
  /,(?!\d)|[;+&]| (?:with|w\/|and|mit|und|con|avec|et|met|z|с) /i;
/** The first figure of "5/4 mm" is the one on the body. */
const THICKNESS = /(\d{1,3}(?:[.,]\d{1,2})?)(?: ?[/-] ?\d){0,2} ?(?:mm|mil|мм)/;

function isAccessory(part: string): boolean {
  const meanings = lettersIn(part).flatMap(suitWord);
  return (
    meanings.includes('accessory') &&
    !SUITS_BY_PRECEDENCE.some(type => meanings.includes(type))
  );
}

export function readSuit(text: string): Reading<Suit> {
  const parts = text.split(KIT_SEPARATOR);
  const suitParts = parts.filter(part => !isAccessory(part));
  const suit = suitParts.join(' ; ');
  const meanings = lettersIn(suit).flatMap(suitWord);
  const isKnown = !meanings.includes('unknown');

  // Beside a brand name, a figure without "mm" may be a model number.
  const figures = figuresIn(suit);
  const figure =
    readNumber(THICKNESS.exec(simplify(suit))?.[1] ?? '') ??
    (isKnown ? figures[0] : null) ??
    Infinity;
  const suitThicknessMm = figure <= QUANTITIES.thickness.max ? figure : null;

  const isBare =
    meanings.includes('swimwear') || (isKnown && meanings.includes('without'));
  const unnamed = suitThicknessMm ? 'full' : null;
  const suitType =
    SUITS_BY_PRECEDENCE.find(type => meanings.includes(type)) ??
    (isBare ? 'none' : unnamed);
  return {
    value: {suitType, suitThicknessMm},
    isWhole:
      isKnown &&
      suitParts.length === parts.length &&
      !meanings.includes('accessory') &&
      figures.every(other => other === suitThicknessMm),
  };
}

/** An AL80 is also sold by its true 77.4 cubic feet. */
const CUBIC_FEET_TOLERANCE = 0.05;
const TRADE_NAME = /\b(al|hp|lp) ?-?(\d{2,3})\b/;
/** No single tank holds this many litres, and none for the back so few cubic feet. */
export const SMALLEST_CUBIC_FEET = 30;

function litresOfCubicFeet(
  cubicFeet: number,
  material: Tank['tankMaterial'],
  series = '',
): number | null {
  const preset = TANK_PRESETS.find(
    ({name, tankMaterial}) =>
      name?.toLowerCase().startsWith(series) &&
      tankMaterial === (material ?? tankMaterial) &&
      Math.abs(cubicFeet / Number(name.slice(2)) - 1) <= CUBIC_FEET_TOLERANCE,
  );
  return preset?.tankLitres ?? null;
}

/** `system` says whether a bare figure is litres or cubic feet. */
export function readTank(text: string, system: UnitSystem): Reading<Tank> {
  const words = lettersIn(text);
  const units = words.map(unitNamed);
  const meanings = words.filter(word => !unitNamed(word)).flatMap(tankWord);
  const tankMaterial =
    meanings.find(meaning => meaning === 'steel' || meaning === 'aluminium') ??
    null;

  const simple = simplify(text);
  const single = simple.replace(/^2 ?[x×*х] ?/, '');
  const count = single !== simple || meanings.includes('twin') ? 2 : 1;
  const [size = 0, ...otherFigures] = figuresIn(single);
  const statedUnit = units.find(unit => unit === 'litre' || unit === 'cuft');
  const series =
    size >= SMALLEST_CUBIC_FEET ? TRADE_NAME.exec(simple)?.[1] : '';
  const isCubicFeet = statedUnit
    ? statedUnit === 'cuft'
    : !!series || size > QUANTITIES.tankVolume.max || system === 'imperial';
  const litres =
    count *
    ((isCubicFeet ? litresOfCubicFeet(size, tankMaterial, series) : size) ?? 0);

  const {min, max} = QUANTITIES.tankVolume;
  const tankLitres = litres >= min && litres <= max ? litres : null;
  return {
    value: {tankMaterial, tankLitres},
    isWhole:
      !meanings.includes('unknown') &&
      (tankLitres !== null || size === 0) &&
      (otherFigures.length === 0 || units.includes('cuft')),
  };
}

const AIR_OXYGEN = 21;
const LEANEST_OXYGEN = 5;

function percentOf(figure: number): number {
  return roundTo(figure < 1 ? figure * 100 : figure, 0);
}

/** Reads "air", "0", "21%", "0.32", "Nitrox (30)" and "18/45". */
export function readGas(text: string, heliumCell = ''): Reading<string | null> {
  const spelled = text.replace(/o[2₂]/gi, ' oxygen ');
  const meanings = lettersIn(spelled).flatMap(gasWord);
  const isKnown = !meanings.includes('unknown');
  const isNitrox = meanings.includes('nitrox');
  const [oxygen, second = 0] = figuresIn(spelled)
    .filter(figure => figure > 0)
    .map(percentOf);

  if (oxygen === undefined) {
    const isAir = meanings.includes('air') || (isKnown && /0/.test(text));
    const plain = isAir ? AIR : null;
    return {value: isNitrox ? 'Nitrox' : plain, isWhole: isKnown};
  }
  // The second figure of "32/68" is nitrogen, and that of "EAN32/50" another tank.
  const isTrimix =
    !isNitrox && /\d ?\/ ?\d/.test(text) && oxygen + second < 100;
  const helium = isTrimix ? second : percentOf(figuresIn(heliumCell)[0] ?? 0);
  const leanest = helium > 0 ? LEANEST_OXYGEN : AIR_OXYGEN;
  if (oxygen < leanest || oxygen + helium > 100 || !(isKnown || isNitrox)) {
    return {value: null, isWhole: false};
  }
  const nitrox = oxygen === AIR_OXYGEN ? AIR : `EAN${oxygen}`;
  return {
    value: helium > 0 ? `Tx${oxygen}/${helium}` : nitrox,
    isWhole: isKnown && (isTrimix || second === 0 || second === oxygen),
  };
}
