import {groupBy} from '../collections';
import {forEachInChunks, type Job} from '../job';
import {fold} from '../text';
import type {Candidate, ReadDive} from './candidate';

/** What tells one dive from another. */
export type DiveIdentity = Pick<
  ReadDive,
  'date' | 'entryTime' | 'site' | 'maxDepthM' | 'bottomTimeMin'
>;

/** Another log may have rounded a depth to whole feet. The rest absorbs binary fractions. */
const DEPTH_TOLERANCE_M = 0.3 + 1e-9;

function siteKey({site}: DiveIdentity): string {
  return site ? fold(site).replace(/\s+/g, ' ') : '';
}

/** Logs that insist on a time give midnight to every dive without one. */
function isTimed({entryTime}: DiveIdentity): boolean {
  return entryTime !== null && entryTime !== '00:00';
}

/** For two dives of one day whose sites do not tell them apart. */
function isSameDive(
  a: DiveIdentity,
  b: DiveIdentity,
  toleranceM: number,
): boolean {
  if (isTimed(a) && isTimed(b)) {
    return a.entryTime === b.entryTime;
  }
  return (
    a.bottomTimeMin === b.bottomTimeMin &&
    Math.abs((a.maxDepthM ?? NaN) - (b.maxDepthM ?? NaN)) <= toleranceM
  );
}

/** No folded site is in capitals. */
const ANY_SITE = 'ANY';

/** Two records of one dive share their entry time or their minutes. */
function keysOf(
  {entryTime, bottomTimeMin}: DiveIdentity,
  sites: readonly string[],
): string[] {
  const byMinutes = sites.map(site => `${bottomTimeMin} ${site}`);
  return entryTime
    ? byMinutes.concat(sites.map(site => `${entryTime} ${site}`))
    : byMinutes;
}

/** Dives filed so that a look-up meets only a few, however many share a day. */
class DiveSet {
  private readonly days = new Map<string | null, Map<string, DiveIdentity[]>>();

  add(dive: DiveIdentity): void {
    const day = this.days.get(dive.date) ?? new Map<string, DiveIdentity[]>();
    this.days.set(dive.date, day);
    for (const key of keysOf(dive, [siteKey(dive), ANY_SITE])) {
      const dives = day.get(key);
      if (dives) {
        dives.push(dive);
      } else {
        day.set(key, [dive]);
      }
    }
  }

  has(dive: DiveIdentity, toleranceM: number): boolean {
    const day = this.days.get(dive.date);
    return (
      day !== undefined &&
      keysOf(dive, dive.site ? [siteKey(dive), ''] : [ANY_SITE]).some(key =>
        day.get(key)?.some(other => isSameDive(dive, other, toleranceM)),
      )
    );
  }
}

/**
 * A backup may hold two dives that look alike, so each logged dive answers for
 * one row only. Returns the rows that found theirs, and the dives left over.
 */
function pairExactly(
  candidates: readonly Candidate[],
  logbook: readonly DiveIdentity[],
): [Set<Candidate>, DiveIdentity[]] {
  const keyOf = (dive: DiveIdentity): string =>
    [
      dive.date,
      dive.entryTime,
      dive.maxDepthM,
      dive.bottomTimeMin,
      dive.site,
    ].join();
  const unpaired = groupBy(logbook, keyOf);
  const paired = candidates.filter(({dive}) =>
    unpaired.get(keyOf(dive))?.pop(),
  );
  return [new Set(paired), [...unpaired.values()].flat()];
}

/** Marks the dives that the logbook or an earlier row already has. */
export function* markDuplicates(
  candidates: readonly Candidate[],
  logbook: readonly DiveIdentity[],
  isBackup: boolean,
): Job<Candidate[]> {
  const [paired, unpaired] = isBackup
    ? pairExactly(candidates, logbook)
    : [null, logbook];
  const logged = new DiveSet();
  yield* forEachInChunks(unpaired, [0.8, 0.9], dive => logged.add(dive));

  const earlier = new DiveSet();
  const marked: Candidate[] = [];
  yield* forEachInChunks(candidates, [0.9, 1], candidate => {
    const {dive, problems} = candidate;
    let duplicateOf: Candidate['duplicateOf'] = null;
    if (paired?.has(candidate) || logged.has(dive, DEPTH_TOLERANCE_M)) {
      duplicateOf = 'logbook';
    } else if (earlier.has(dive, 0)) {
      duplicateOf = 'file';
    } else if (!isBackup && problems.length === 0) {
      earlier.add(dive);
    }
    marked.push(
      duplicateOf === candidate.duplicateOf
        ? candidate
        : {...candidate, duplicateOf},
    );
  });
  return marked;
}
