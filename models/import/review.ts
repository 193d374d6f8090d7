import type {CalendarDate} from '../calendar';
import {isPresent} from '../collections';
import {diveSchema} from '../dives/dive';
import {runJobSync} from '../job';
import {compareText} from '../text';
import {type Candidate, type ReadDive, statusOf} from './candidate';
import {type DiveIdentity, markDuplicates} from './duplicates';
import type {FileDives} from './reader';

export type Decision = 'accepted' | 'skipped';

/** Null until the diver decides. Only an accepted dive is ever saved. */
export type ReviewRow = Candidate & {decision: Decision | null};

export interface Review {
  rows: ReviewRow[];
  leftOut: number;
}

export interface Tally {
  accepted: number;
  duplicates: number;
  /** Skipped by the diver, or never decided. */
  passedOver: number;
  leftOut: number;
}

export function startReview({candidates, leftOut}: FileDives): Review {
  return {
    rows: candidates.map(candidate => ({
      ...candidate,
      decision: candidate.duplicateOf ? 'skipped' : null,
    })),
    leftOut,
  };
}

/** False while the dive lacks something that it cannot be saved without. */
export function canAccept({dive}: Candidate): boolean {
  return diveSchema.safeParse(dive).success;
}

export function withRow(review: Review, changed: ReviewRow): Review {
  return {
    ...review,
    rows: review.rows.map(row => (row.line === changed.line ? changed : row)),
  };
}

export function isWaitingAndReady(row: ReviewRow): boolean {
  return row.decision === null && statusOf(row) === 'ready';
}

export function withReadyAccepted(review: Review): Review {
  return {
    ...review,
    rows: review.rows.map(row =>
      isWaitingAndReady(row) ? {...row, decision: 'accepted'} : row,
    ),
  };
}

/** Editing a dive accepts it, unless the edit reveals that the logbook has it already. */
export function editedRow(
  row: ReviewRow,
  dive: ReadDive,
  logbook: readonly DiveIdentity[],
): ReviewRow {
  const edited = {...row, dive, problems: []};
  const sameDay = logbook.filter(({date}) => date === dive.date);
  const duplicateOf =
    runJobSync(markDuplicates([edited], sameDay, false))[0]?.duplicateOf ??
    null;
  return {
    ...edited,
    duplicateOf,
    decision: duplicateOf && !row.duplicateOf ? 'skipped' : 'accepted',
  };
}

/** Positive when neighbours mostly rise, negative when they mostly fall. */
function trend<Value>(
  values: readonly Value[],
  compare: (a: Value, b: Value) => number,
): number {
  return values.reduce(
    (sum, value, index) =>
      sum + Math.sign(compare(value, values[index - 1] ?? value)),
    0,
  );
}

/** Oldest first, so that a day's untimed dives keep their order when a file lists the newest first. */
export function acceptedDives({rows}: Review): ReadDive[] {
  const direction =
    trend(rows.map(row => row.dive.date).filter(isPresent), compareText) ||
    trend(rows.map(row => row.number).filter(isPresent), (a, b) => a - b);
  const dives = rows
    .filter(row => row.decision === 'accepted')
    .map(row => row.dive);
  return direction < 0 ? dives.reverse() : dives;
}

export function tallyOf({rows, leftOut}: Review): Tally {
  const notAdded = rows.filter(row => row.decision !== 'accepted');
  const duplicates = notAdded.filter(row => row.duplicateOf).length;
  return {
    accepted: rows.length - notAdded.length,
    duplicates,
    passedOver: notAdded.length - duplicates,
    leftOut,
  };
}

export interface NumberedDay {
  number: number;
  date: CalendarDate;
}

/** The dated dive with the file's lowest number. */
export function firstNumbered({rows}: Review): NumberedDay | null {
  let first: NumberedDay | null = null;
  for (const {number, dive} of rows) {
    if (number && dive.date && number < (first?.number ?? Infinity)) {
      first = {number, date: dive.date};
    }
  }
  return first;
}
