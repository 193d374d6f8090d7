import {isPresent, median} from '../collections';
import type {LeadFeel} from '../dives/dive';
import {roundTo} from '../units';
import type {Digest, LoggedDive, Question, WaterAndTank} from './question';
import {stepOfSuit, type SuitStep} from './steps';

/** The share of body weight that each suit needs in salt water. */
export const BODY_SHARE: Record<SuitStep, number> = {
  '0': 0.02,
  '3': 0.05,
  '5': 0.07,
  '7': 0.1,
  semidry: 0.1,
  drysuit: 0.1,
};
const LARGE_TANK_LITRES = 12;
const FEEL_CORRECTION_KG: Record<LeadFeel, number> = {
  light: 1,
  right: 0,
  heavy: -1,
};
export const RECENT_DIVES = 10;

export interface LeadTerm {
  kind: 'body' | 'drysuit' | 'freshWater' | 'steelTank' | 'largeAluminiumTank';
  kg: number;
}

export interface LeadAdvice {
  leadStep: SuitStep;
  /** The formula's answer. Null without a body weight, as are its terms. */
  leadKg: number | null;
  leadTerms: LeadTerm[];
  /** The formula, moved by how far recent dives were from it. */
  personalLeadKg: number | null;
  personalDiveCount: number;
}

export interface LoggedLead {
  /** The median lead of dives that felt OK in this suit. */
  loggedLeadKg: number | null;
  loggedDiveCount: number;
}

interface WeightedDive {
  dive: LoggedDive;
  leadKg: number;
  step: SuitStep;
}

function termsFor(
  bodyWeightKg: number,
  step: SuitStep,
  {waterType, tankMaterial, tankLitres}: WaterAndTank,
): LeadTerm[] {
  const terms: LeadTerm[] = [
    {kind: 'body', kg: bodyWeightKg * BODY_SHARE[step]},
  ];
  if (step === 'drysuit') {
    terms.push({kind: 'drysuit', kg: 2});
  }
  if (waterType === 'fresh') {
    terms.push({kind: 'freshWater', kg: -2});
  }
  if (tankMaterial === 'steel') {
    terms.push({kind: 'steelTank', kg: -2});
  }
  if (tankMaterial === 'aluminium' && (tankLitres ?? 0) >= LARGE_TANK_LITRES) {
    terms.push({kind: 'largeAluminiumTank', kg: 1});
  }
  return terms;
}

function sumOf(terms: LeadTerm[]): number {
  return terms.reduce((sum, term) => sum + term.kg, 0);
}

function toHalfKg(kg: number): number {
  return Math.max(0, roundTo(kg * 2, 0) / 2);
}

function weightedDives(dives: readonly LoggedDive[]): WeightedDive[] {
  return dives.flatMap(dive => {
    const step = stepOfSuit(dive);
    return step && isPresent(dive.leadKg)
      ? {dive, leadKg: dive.leadKg, step}
      : [];
  });
}

/** How much more lead the diver needed on a dive than the formula says. */
function offsetKg(
  {dive, leadKg, step}: WeightedDive,
  bodyWeightKg: number,
): number {
  const neededKg = leadKg + FEEL_CORRECTION_KG[dive.leadFeel ?? 'right'];
  return neededKg - sumOf(termsFor(bodyWeightKg, step, dive));
}

export function adviseLead(
  question: Omit<Question, 'waterTempC'>,
  step: SuitStep,
  dives: readonly LoggedDive[],
): LeadAdvice {
  const {bodyWeightKg} = question;
  if (!isPresent(bodyWeightKg)) {
    return {
      leadStep: step,
      leadKg: null,
      leadTerms: [],
      personalLeadKg: null,
      personalDiveCount: 0,
    };
  }

  const leadTerms = termsFor(bodyWeightKg, step, question);
  const weighted = weightedDives(dives);
  const sameSuit = weighted.filter(dive => dive.step === step);
  const recent = (sameSuit.length > 0 ? sameSuit : weighted).slice(
    0,
    RECENT_DIVES,
  );
  const offset = median(recent.map(dive => offsetKg(dive, bodyWeightKg)));
  return {
    leadStep: step,
    leadKg: toHalfKg(sumOf(leadTerms)),
    leadTerms,
    personalLeadKg:
      offset === null ? null : toHalfKg(sumOf(leadTerms) + offset),
    personalDiveCount: recent.length,
  };
}

export function loggedLead(
  step: SuitStep,
  groups: Digest['byLead'],
): LoggedLead {
  const leads = groups
    .filter(group => group.comfort === 'ok' && stepOfSuit(group) === step)
    .flatMap(({leadKg, count = 1}) =>
      isPresent(leadKg) ? Array<number>(count).fill(leadKg) : [],
    );
  return {loggedLeadKg: median(leads), loggedDiveCount: leads.length};
}

/** The figure from the log, when it says something that the other two do not. */
export function distinctPersonalLead({
  leadKg,
  loggedLeadKg,
  personalLeadKg,
}: LeadAdvice & LoggedLead): number | null {
  return personalLeadKg === leadKg || personalLeadKg === loggedLeadKg
    ? null
    : personalLeadKg;
}
