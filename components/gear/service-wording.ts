import {
  type CalendarDate,
  daysBetween,
  wholeMonthsBetween,
} from '../../models/calendar';
import type {ServiceCountdown} from '../../models/gear/servicing';
import type {Formatter} from '../../translation/formatter';

function timeUntil(
  dueOn: CalendarDate,
  today: CalendarDate,
  {t}: Formatter,
): string {
  const months = wholeMonthsBetween(today, dueOn);
  return months >= 2
    ? t('gear.months', {count: months})
    : t('gear.days', {count: daysBetween(today, dueOn)});
}

/** "5 months or 38 dives left", or why service is due. Null without an interval. */
export function describeCountdown(
  {dueOn, divesLeft}: ServiceCountdown,
  today: CalendarDate,
  format: Formatter,
): string | null {
  const {t} = format;
  if (dueOn !== null && dueOn <= today) {
    return dueOn === today
      ? t('gear.dueToday')
      : t('gear.dueSince', {date: format.date(dueOn)});
  }
  if (divesLeft === 0) {
    return t('gear.noDivesLeft');
  }
  const time = dueOn === null ? null : timeUntil(dueOn, today, format);
  const dives = divesLeft === null ? null : t('dive.count', {count: divesLeft});
  if (time && dives) {
    return t('gear.bothLeft', {time, dives});
  }
  const amount = time ?? dives;
  return amount && t('gear.left', {amount});
}
