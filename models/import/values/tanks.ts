import type {Tank} from '../../dives/dive';
import {TANK_PRESETS} from '../../dives/tanks';
import {QUANTITIES, type UnitSystem} from '../../units';
import {tankWord} from '../words/value-words';
import {simplify} from '../words/vocabulary';
import {extractNumbers, extractWords, type Reading} from './free-text';
import {unitNamed} from './numbers';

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

const WORKING_PRESSURE = /\b\d{3,4} ?(?:bar|psi|бар)/;
/** "2x12" and "2 AL80". */
const COUNT_PREFIX = /(?:^|\s)([1-4])(?: ?[x×*х] ?| (?=(?:al|hp|lp) ?\d))/;
/** "12 L x2". */
const COUNT_SUFFIX = /[x×*х] ?([1-4])(?![\d.,])/;

/** Splits simplified `text` into its tank count, if it has one, and the remainder. */
function splitTankCount(text: string): {
  count: number | null;
  remainder: string;
} {
  const match = COUNT_PREFIX.exec(text) ?? COUNT_SUFFIX.exec(text);
  return match
    ? {count: Number(match[1]), remainder: text.replace(match[0], ' ')}
    : {count: null, remainder: text};
}

/** `system` says whether a bare figure is litres or cubic feet. */
export function readTank(text: string, system: UnitSystem): Reading<Tank> {
  const words = extractWords(text);
  const units = words.map(unitNamed);
  const meanings = words.filter(word => !unitNamed(word)).flatMap(tankWord);
  const tankMaterial =
    meanings.find(meaning => meaning === 'steel' || meaning === 'aluminium') ??
    null;

  const {count: statedCount, remainder} = splitTankCount(
    simplify(text).replace(WORKING_PRESSURE, ' '),
  );
  const count = statedCount ?? (meanings.includes('twin') ? 2 : 1);
  const [size = 0, ...otherNumbers] = extractNumbers(remainder);
  const statedUnit = units.find(unit => unit === 'litre' || unit === 'cuft');
  const series =
    size >= SMALLEST_CUBIC_FEET ? TRADE_NAME.exec(remainder)?.[1] : '';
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
      !WORKING_PRESSURE.test(simplify(text)) &&
      (otherNumbers.length === 0 || units.includes('cuft')),
  };
}
