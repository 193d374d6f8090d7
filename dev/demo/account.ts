import type {CalendarDate} from '../../models/calendar';
import {demoDives} from './dives';
import {demoProfile} from './profile';
import type {DemoEdit} from './records';

/** One entry for each feature. */
const PARTS: Array<(today: CalendarDate) => DemoEdit[]> = [
  demoProfile,
  demoDives,
];

export function demoAccount(today: CalendarDate): DemoEdit[] {
  return PARTS.flatMap(part => part(today));
}
