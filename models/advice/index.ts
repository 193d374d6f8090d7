import {adviseLead, type LeadAdvice, type LoggedLead, loggedLead} from './lead';
import type {Digest, LoggedDive, Question} from './question';
import {adviseSuit, type SuitAdvice} from './suit';

export type Advice = SuitAdvice & LeadAdvice & LoggedLead;

export function adviseFromDigest(question: Question, digest: Digest): Advice {
  const suit = adviseSuit(question.waterTempC, digest.byTemperature);
  const step = question.suitStep ?? suit.suggestedStep;
  return {
    ...suit,
    ...adviseLead(question, step, digest.recent),
    ...loggedLead(step, digest.byLead),
  };
}

/** The suit and lead for a dive, given the logbook with the newest dive first. */
export function advise(
  question: Question,
  dives: readonly LoggedDive[],
): Advice {
  return adviseFromDigest(question, {
    byTemperature: dives,
    byLead: dives,
    recent: dives,
  });
}
