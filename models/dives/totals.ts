import type {CalendarDate} from '../calendar';
import {isPresent} from '../collections';
import type {Profile} from '../profile';

export interface Totals {
  diveCount: number;
  /** Of logged dives only: the time of earlier ones is not known. */
  bottomTimeMin: number;
  deepestM: number | null;
  lastDiveOn: CalendarDate | null;
}

export function lastDiveWithPrior(
  lastLoggedOn: CalendarDate | null,
  {priorLastDiveOn}: Profile,
): CalendarDate | null {
  return (
    [lastLoggedOn, priorLastDiveOn].filter(isPresent).sort().at(-1) ?? null
  );
}

/** Adds the dives that the diver made before this logbook. */
export function withPriorDives(logged: Totals, profile: Profile): Totals {
  const depths = [logged.deepestM, profile.priorDeepestM].filter(isPresent);
  return {
    diveCount: logged.diveCount + (profile.priorDiveCount ?? 0),
    bottomTimeMin: logged.bottomTimeMin,
    deepestM: depths.length > 0 ? Math.max(...depths) : null,
    lastDiveOn: lastDiveWithPrior(logged.lastDiveOn, profile),
  };
}
