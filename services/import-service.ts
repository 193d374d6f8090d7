import {v4 as randomId} from 'uuid';
import type {DiveIdentity} from '../models/import/duplicates';
import type {Job} from '../models/import/job';
import {
  acceptedDives,
  type NumberedDay,
  type Review,
} from '../models/import/review';
import {PRIOR_DIVE_COUNTS} from '../models/profile';
import type {Edit} from '../models/sync/edits';
import {diveColumns} from './database/dive-index';
import type {LocalData} from './database/local-data';
import {queryRow} from './database/sql';

interface JobControl {
  signal: AbortSignal;
  onProgress(share: number): void;
}

/** How long a job may keep the screen waiting. A phone's timers wake only once a frame. */
const BUSY_MS = 50;

/** Runs a job with pauses in which the screen draws and takes taps. Null when it is cancelled. */
export async function runJob<Result>(
  job: Job<Result>,
  {signal, onProgress}: JobControl,
  now: () => number = Date.now,
): Promise<Result | null> {
  let busySince = now();
  while (!signal.aborted) {
    const step = job.next();
    if (step.done) {
      return step.value;
    }
    if (now() - busySince >= BUSY_MS) {
      onProgress(step.value);
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      busySince = now();
    }
  }
  return null;
}

/** Deleted dives are not among them, so a file offers those again. */
export function readDiveIdentities({db}: LocalData): Promise<DiveIdentity[]> {
  return db.query(
    `SELECT ${diveColumns(['date', 'entryTime', 'site', 'maxDepthM', 'bottomTimeMin'])} FROM dives`,
  );
}

/** Adds every accepted dive, after those already logged on its day, or none. */
export async function saveAccepted(
  {db, records}: LocalData,
  review: Review,
): Promise<void> {
  const days = await db.query<{date: string; next: number}>(
    'SELECT date, MAX(day_position) + 1 AS next FROM dives GROUP BY date',
  );
  const nextPosition = new Map(days.map(({date, next}) => [date, next]));
  await records.save(
    acceptedDives(review).map((dive): Edit => {
      const {date, maxDepthM, bottomTimeMin} = dive;
      if (date === null || maxDepthM === null || bottomTimeMin === null) {
        throw new Error('An incomplete dive was accepted.');
      }
      const dayPosition = nextPosition.get(date) ?? 0;
      nextPosition.set(date, dayPosition + 1);
      return {
        type: 'dive',
        id: randomId(),
        create: {
          ...dive,
          date,
          maxDepthM,
          bottomTimeMin,
          dayPosition,
          source: 'import',
        },
      };
    }),
  );
}

/**
 * The count of earlier dives that would make the logbook's numbers match the
 * file's, or null if there is nothing to offer. A count that the diver has set
 * is only ever lowered, when the file brought some of those very dives.
 */
export async function suggestPriorDives(
  {db, records}: LocalData,
  first: NumberedDay,
): Promise<number | null> {
  const [{priorDiveCount}, {earlier}] = await Promise.all([
    records.profile(),
    queryRow<{earlier: number}>(
      db,
      'SELECT COUNT(*) AS earlier FROM dives WHERE date < ?',
      [first.date],
    ),
  ]);
  const count = first.number - 1 - earlier;
  const isOffered = priorDiveCount
    ? earlier === 0 && count < priorDiveCount
    : count > 0 && count <= PRIOR_DIVE_COUNTS.max;
  return isOffered ? count : null;
}
