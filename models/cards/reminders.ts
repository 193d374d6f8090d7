import {addDays, localDateAt, localInstant} from '../calendar';
import {isContinued} from './cover';
import type {Insurance} from './insurance';

const DAYS_BEFORE_END = [30, 7];
const TIME_OF_DAY = '09:00';

interface ExpiryReminder {
  policy: Insurance;
  daysLeft: number;
  atEpochMs: number;
}

/** The reminders still to come, soonest first. None comes before its policy has started. */
export function expiryReminders(
  policies: readonly Insurance[],
  nowMs: number,
): ExpiryReminder[] {
  return policies
    .filter(policy => !isContinued(policy, policies))
    .flatMap(policy =>
      DAYS_BEFORE_END.map(daysLeft => ({
        policy,
        daysLeft,
        atEpochMs: localInstant(
          addDays(policy.validTo, -daysLeft),
          TIME_OF_DAY,
        ),
      })),
    )
    .filter(
      ({policy, atEpochMs}) =>
        atEpochMs > nowMs && localDateAt(atEpochMs) >= policy.validFrom,
    )
    .sort((a, b) => a.atEpochMs - b.atEpochMs);
}
