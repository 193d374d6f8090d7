import type {CalendarDate} from '../../models/calendar';
import {demoCards} from './cards';
import {demoChat} from './chat';
import {demoDives} from './dives';
import {demoGear} from './gear';
import {demoProfile} from './profile';
import type {DemoEdit} from './records';
import {demoTrips} from './trips';

/** One entry for each feature. */
const PARTS: Array<(today: CalendarDate) => DemoEdit[]> = [
  demoProfile,
  demoDives,
  demoTrips,
  demoChat,
  demoGear,
  demoCards,
];

export function demoAccount(today: CalendarDate): DemoEdit[] {
  return PARTS.flatMap(part => part(today));
}
