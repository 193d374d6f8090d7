import type {Advice} from '../../models/advice';
import type {LoggedDive} from '../../models/advice/question';
import type {DiveSummary} from '../../services/logbook/logbook-service';
import {type Formatter, joinFacts} from '../../translation/formatter';

const NO_ANSWER = '–';

export function figuresOf(
  format: Formatter,
  advice: Advice | null,
): {suit: string; lead: string} {
  const leadKg = advice?.leadKg ?? null;
  return {
    suit: advice ? format.suitStep(advice.suggestedStep) : NO_ANSWER,
    lead: leadKg === null ? NO_ANSWER : format.advisedLead(leadKg),
  };
}

/** "Dive 131 · Blue Hole". An ellipsis holds the line while the dive is read. */
export function nameOf({t}: Formatter, dive: DiveSummary | null): string {
  return dive
    ? joinFacts(t('dive.numbered', {number: dive.number}), dive.site)
    : '…';
}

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
