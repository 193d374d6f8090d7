import type {LoggedDive} from '../../models/advice/question';
import type {Formatter} from '../../translation/formatter';

/** The suit and water of a dive, in words. */
export function circumstancesOf(
  format: Formatter,
  dive: Partial<LoggedDive> = {},
): {suit: string; temperature: string} {
  const {suitType = null, suitThicknessMm = null, waterTempC = null} = dive;
  return {
    suit: format.suit({suitType, suitThicknessMm}) ?? '',
    temperature: format.quantity('temperature', waterTempC) ?? '',
  };
}
