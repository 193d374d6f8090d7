import {groupBy} from '../collections';
import {forEachInChunks, type Job} from '../job';
import {fold} from '../text';
import type {Candidate, ReadDive} from './candidate';

/** What tells one dive from another. */
export type DiveIdentity = Pick<
  ReadDive,
  'date' | 'entryTime' | 'site' | 'maxDepthM' | 'bottomTimeMin'
>;

/** Another log may have rounded a depth to whole feet. */
const DEPTH_TOLERANCE_CM = 30;

function siteKey({site}: DiveIdentity): string {
  return site ? fold(site).replace(/\s+/g, ' ') : '';
}

/** Logs that insist on a time give midnight to every dive without one. */
function isTimed({entryTime}: DiveIdentity): boolean {
  return entryTime !== null && entryTime !== '00:00';
}

/** Cannot collide with a `siteKey`, which is lower case. */
const ANY_SITE = 'ANY';

function toCentimetres(depthM: number): number {
  return Math.round(depthM * 100);
}

function getEntryTimeKey(dive: DiveIdentity, site: string): string {
  return `${dive.date} ${dive.entryTime} ${site}`;
}

function getDurationKey(dive: DiveIdentity, site: string): string {
  return `${dive.date} ${dive.bottomTimeMin} ${site}`;
}

/** Depths by date, duration and site. */
class DepthIndex {
  private readonly depthsCmByKey = new Map<string, Set<number>>();

  add(dive: DiveIdentity, site: string): void {
    if (dive.maxDepthM !== null) {
      const key = getDurationKey(dive, site);
      const depthsCm = this.depthsCmByKey.get(key) ?? new Set<number>();
      this.depthsCmByKey.set(key, depthsCm.add(toCentimetres(dive.maxDepthM)));
    }
  }

  has(dive: DiveIdentity, site: string, toleranceCm: number): boolean {
    const depthsCm = this.depthsCmByKey.get(getDurationKey(dive, site));
    if (!depthsCm || dive.maxDepthM === null) {
      return false;
    }
    const depthCm = toCentimetres(dive.maxDepthM);
    for (let offset = -toleranceCm; offset <= toleranceCm; offset++) {
      if (depthsCm.has(depthCm + offset)) {
        return true;
      }
    }
    return false;
  }
}

/**
 * Finds a duplicate in constant time. Two timed dives match on entry time;
 * if either is untimed, they match on duration and depth.
 */
class DiveSet {
  private readonly entryTimeKeys = new Set<string>();
  private readonly timedDepths = new DepthIndex();
  private readonly untimedDepths = new DepthIndex();

  add(dive: DiveIdentity): void {
    for (const site of [siteKey(dive), ANY_SITE]) {
      if (isTimed(dive)) {
        this.entryTimeKeys.add(getEntryTimeKey(dive, site));
        this.timedDepths.add(dive, site);
      } else {
        this.untimedDepths.add(dive, site);
      }
    }
  }

  has(dive: DiveIdentity, toleranceCm: number): boolean {
    const sites = dive.site ? [siteKey(dive), ''] : [ANY_SITE];
    return sites.some(site => {
      const matchesTimedDive = isTimed(dive)
        ? this.entryTimeKeys.has(getEntryTimeKey(dive, site))
        : this.timedDepths.has(dive, site, toleranceCm);
      return (
        matchesTimedDive || this.untimedDepths.has(dive, site, toleranceCm)
      );
    });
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
    if (paired?.has(candidate) || logged.has(dive, DEPTH_TOLERANCE_CM)) {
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
