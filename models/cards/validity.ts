import {type CalendarDate, daysBetween} from '../calendar';

const EXPIRING_DAYS = 30;

export type ExpiryState = 'valid' | 'expiring' | 'expired';

/** A card or policy is good through the whole of its last day. */
export function expiryStateOn(
  lastDay: CalendarDate | null,
  day: CalendarDate,
): ExpiryState {
  if (lastDay === null || daysBetween(day, lastDay) > EXPIRING_DAYS) {
    return 'valid';
  }
  return lastDay < day ? 'expired' : 'expiring';
}
