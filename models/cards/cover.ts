import {addDays, addMonths, type CalendarDate} from '../calendar';
import {pick} from '../collections';
import {compareText} from '../text';
import type {InsuranceData} from './insurance';
import {type ExpiryState, expiryStateOn} from './validity';

type Term = Pick<InsuranceData, 'validFrom' | 'validTo'>;

export type PolicyState = ExpiryState | 'notStarted';

export function policyStateOn(policy: Term, day: CalendarDate): PolicyState {
  return day < policy.validFrom
    ? 'notStarted'
    : expiryStateOn(policy.validTo, day);
}

/** Null when the policies together cover every day from `from` through `to`. */
export function firstUncoveredDay(
  policies: readonly Term[],
  from: CalendarDate,
  to: CalendarDate,
): CalendarDate | null {
  const day = [...policies]
    .sort((a, b) => compareText(a.validFrom, b.validFrom))
    .reduce(
      (next, policy) => (covers(policy, next) ? dayAfter(policy) : next),
      from,
    );
  return day > to ? null : day;
}

/** Whether another policy carries on from this one without a gap. */
export function isContinued(policy: Term, policies: readonly Term[]): boolean {
  const next = dayAfter(policy);
  return policies.some(other => covers(other, next));
}

/**
 * The policy that the banner warns of: one about to end with nothing after it,
 * or the last one when all have ended.
 */
export function policyToRenew<Policy extends Term>(
  policies: readonly Policy[],
  today: CalendarDate,
): Policy | null {
  const latestFirst = [...policies].sort(latestEndFirst);
  const [last] = latestFirst;
  if (last && last.validTo < today) {
    return last;
  }
  return (
    latestFirst.find(
      policy =>
        policyStateOn(policy, today) === 'expiring' &&
        !isContinued(policy, policies),
    ) ?? null
  );
}

/** What a renewal starts from. It never reaches back into days that were not covered. */
export function renewalOf(
  policy: InsuranceData,
  today: CalendarDate,
): Partial<InsuranceData> {
  return {
    ...pick(policy, ['insurer', 'policyNumber', 'emergencyPhone']),
    validFrom: policy.validTo < today ? today : dayAfter(policy),
  };
}

export function lastDayOfYearFrom(validFrom: CalendarDate): CalendarDate {
  return addDays(addMonths(validFrom, 12), -1);
}

export function latestEndFirst(a: Term, b: Term): number {
  return compareText(b.validTo, a.validTo);
}

function covers(policy: Term, day: CalendarDate): boolean {
  return policy.validFrom <= day && day <= policy.validTo;
}

function dayAfter(policy: Term): CalendarDate {
  return addDays(policy.validTo, 1);
}
