import {addMonths, type CalendarDate, daysBetween} from '../calendar';
import type {Gear, GearData} from './gear';

const DUE_SOON_DAYS = 30;

/** How far an item is from its next service. */
export interface ServiceCountdown {
  /** The day from which months and dives count. */
  since: CalendarDate | null;
  /** Null without an interval in months. */
  dueOn: CalendarDate | null;
  /** Null without an interval in dives. Stops at 0. */
  divesLeft: number | null;
}

export type GearStatus = Gear & {service: ServiceCountdown};

type ServiceState = 'untracked' | 'ok' | 'soon' | 'due';

export function serviceStart(
  item: GearData,
  lastServiceOn: CalendarDate | null,
): CalendarDate | null {
  return lastServiceOn ?? item.purchasedOn ?? item.addedOn;
}

export function serviceCountdown(
  item: GearData,
  lastServiceOn: CalendarDate | null,
  countDivesAfter: (date: CalendarDate) => number,
): ServiceCountdown {
  const since = serviceStart(item, lastServiceOn);
  if (since === null || item.retired) {
    return {since, dueOn: null, divesLeft: null};
  }
  const {serviceIntervalMonths: months, serviceIntervalDives: dives} = item;
  return {
    since,
    dueOn: months === null ? null : addMonths(since, months),
    divesLeft:
      dives === null ? null : Math.max(0, dives - countDivesAfter(since)),
  };
}

/** `plannedDives` are dives that will have been made by that day but are not logged yet. */
export function serviceStateOn(
  {dueOn, divesLeft}: ServiceCountdown,
  day: CalendarDate,
  plannedDives: number = 0,
): ServiceState {
  if (divesLeft !== null && divesLeft <= plannedDives) {
    return 'due';
  }
  if (dueOn === null) {
    return divesLeft === null ? 'untracked' : 'ok';
  }
  if (dueOn <= day) {
    return 'due';
  }
  return daysBetween(day, dueOn) <= DUE_SOON_DAYS ? 'soon' : 'ok';
}

export function countDue(
  gear: readonly GearStatus[],
  day: CalendarDate,
): number {
  return gear.filter(item => serviceStateOn(item.service, day) === 'due')
    .length;
}
