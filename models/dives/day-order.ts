import {compareText} from '../text';
import type {Dive} from './dive';

export type DayEntry = Pick<Dive, 'id' | 'dayPosition' | 'entryTime'>;

/**
 * One day's dives, first to last. Untimed dives keep the place they were
 * entered in, and timed dives fill the other places by time.
 */
export function orderDay<Entry extends DayEntry>(
  dives: readonly Entry[],
): Entry[] {
  const asEntered = [...dives].sort(
    (a, b) => a.dayPosition - b.dayPosition || compareText(a.id, b.id),
  );
  const byTime = asEntered
    .filter(dive => dive.entryTime !== null)
    .sort((a, b) => compareText(a.entryTime ?? '', b.entryTime ?? ''))
    .values();
  return asEntered.map(dive =>
    dive.entryTime === null ? dive : (byTime.next().value ?? dive),
  );
}
