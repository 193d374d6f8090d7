import {AIR} from '../../dives/tanks';
import {roundTo} from '../../units';
import {gasWord} from '../words/value-words';
import {extractNumbers, extractWords, type Reading} from './free-text';

const AIR_OXYGEN = 21;
const LEANEST_OXYGEN = 5;

function percentOf(figure: number): number {
  return roundTo(figure < 1 ? figure * 100 : figure, 0);
}

/** In "Air + EAN50", air is the main gas and the mix belongs to another tank. */
function listsAirFirst(text: string): boolean {
  const [, firstGas = ''] = /^([^\d;+,/&]+)[+,/&]/.exec(text) ?? [];
  return extractWords(firstGas).flatMap(gasWord).join() === 'air';
}

/** Reads "air", "0", "21%", "0.32", "Nitrox (30)" and "18/45". */
export function readGas(text: string, heliumCell = ''): Reading<string | null> {
  if (listsAirFirst(text)) {
    return {value: AIR, isWhole: false};
  }
  const spelled = text.replace(/o[2₂]/gi, ' oxygen ');
  const meanings = extractWords(spelled).flatMap(gasWord);
  const isKnown = !meanings.includes('unknown');
  const isNitrox = meanings.includes('nitrox');
  const [oxygen, second = 0] = extractNumbers(spelled)
    .filter(figure => figure > 0)
    .map(percentOf);

  if (oxygen === undefined) {
    const isAir = meanings.includes('air') || (isKnown && /0/.test(text));
    const plain = isAir ? AIR : null;
    const value = isNitrox ? 'Nitrox' : plain;
    return {value, isWhole: isKnown && value !== null};
  }
  // The second figure of "32/68" is nitrogen, and that of "EAN32/50" another tank.
  const isTrimix =
    !isNitrox && /\d ?\/ ?\d/.test(text) && oxygen + second < 100;
  const helium = isTrimix
    ? second
    : percentOf(extractNumbers(heliumCell)[0] ?? 0);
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
