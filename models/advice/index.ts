import {adviseLead, type LeadAdvice} from './lead';
import type {LoggedDive, Question} from './question';
import {adviseSuit, type SuitAdvice} from './suit';

export type Advice = SuitAdvice & LeadAdvice;

/** The suit and lead for a dive, given the logbook with the newest dive first. */
export function advise(
  question: Question,
  dives: readonly LoggedDive[],
): Advice {
  const suit = adviseSuit(question.waterTempC, dives);
  return {
    ...suit,
    ...adviseLead(question, question.suitStep ?? suit.suggestedStep, dives),
  };
}
