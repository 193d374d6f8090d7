import {v4 as randomId} from 'uuid';
import type {DiveIdentity} from '../models/import/duplicates';
import {
  acceptedDives,
  type NumberedDay,
  type Review,
} from '../models/import/review';
import {
  mapInChunks,
  NOOP_CHECKPOINT,
  type Checkpoint,
  scaleProgress,
} from '../models/job';
import {PRIOR_DIVE_COUNTS} from '../models/profile';
import type {Edit} from '../models/sync/edits';
import {diveColumns} from './database/dive-index';
import type {LocalData} from './database/local-data';
import {queryRow} from './database/sql';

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
  checkpoint: Checkpoint = NOOP_CHECKPOINT,
): Promise<void> {
  const days = await db.query<{date: string; next: number}>(
    'SELECT date, MAX(day_position) + 1 AS next FROM dives GROUP BY date',
  );
  const nextPosition = new Map(days.map(({date, next}) => [date, next]));
  const edits = await mapInChunks(
    acceptedDives(review),
    scaleProgress(checkpoint, 0, 0.1),
    (dive): Edit => {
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
    },
  );
  await records.save(edits, {}, scaleProgress(checkpoint, 0.1, 1));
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
