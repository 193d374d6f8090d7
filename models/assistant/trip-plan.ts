import {addDays, addMonths, type CalendarDate} from '../calendar';
import type {TripData} from '../trips/trip';
import {quotedDepthM, type UnitSystem} from '../units';
import type {DiverContext} from './context';
import type {Destination} from './guide';
import {depthLimitOf} from './ranking';
import {monthOf, waterTempIn} from './seasons';

const NIGHTS = 7;
/** Two a day, and none on the days of travel or the day before the flight home. */
const DIVES = 10;

/** A week in the next such month, no deeper than the diver's training. */
export function planTrip(
  destination: Destination,
  diver: DiverContext,
  month: number,
  today: CalendarDate,
  units: UnitSystem,
): Partial<TripData> {
  const tomorrow = addDays(today, 1);
  const monthsAhead = (month - monthOf(tomorrow) + 12) % 12;
  const tenth = addMonths(`${tomorrow.slice(0, 7)}-10`, monthsAhead);
  const startDate = tenth > tomorrow ? tenth : tomorrow;
  return {
    startDate,
    endDate: addDays(startDate, NIGHTS),
    plannedDives: DIVES,
    plannedMaxDepthM: quotedDepthM(
      Math.min(destination.depthsM[1], depthLimitOf(diver)),
      units,
    ),
    waterTempC: waterTempIn(destination, month),
  };
}
