import {adviseLead, type LeadAdvice, type LoggedLead, loggedLead} from './lead';
import type {Digest, Question} from './question';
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
