import type {CalendarDate} from '../../models/calendar';
import type {Dive} from '../../models/dives/dive';
import {type LabelKind, searchWords} from '../../models/dives/labels';
import {type Totals, withPriorDives} from '../../models/dives/totals';
import {fold} from '../../models/text';
import {diveColumns} from '../database/dive-index';
import type {LocalData} from '../database/local-data';
import {marks, queryRow} from '../database/sql';
import type {Statement} from '../ports';

export interface DiveFilter {
  /** At most a page of them. */
  ids?: readonly string[];
  search?: string;
  /** First and last date, both included. */
  from?: CalendarDate;
  to?: CalendarDate;
  label?: {kind: LabelKind; name: string};
}

/** A dive's place in the logbook. */
export interface Place {
  date: CalendarDate;
  dayOrder: number;
}

const SUMMARY_FIELDS = [
  'id',
  'date',
  'entryTime',
  'site',
  'location',
  'buddy',
  'maxDepthM',
  'bottomTimeMin',
] as const;

export type DiveSummary = Pick<Dive, (typeof SUMMARY_FIELDS)[number]> &
  Place & {number: number; syncState: 'pending' | 'synced' | 'error'};

export const PAGE_SIZE = 30;

function conditionsOf(
  {ids, search = '', from, to, label}: DiveFilter,
  before?: Place,
): Statement {
  const conditions = searchWords(search).map((word): Statement => [
    'instr(search_text, ?) > 0',
    [word],
  ]);
  if (ids) {
    conditions.push([`dives.id IN (${marks(ids.length)})`, ids]);
  }
  if (from) {
    conditions.push(['date >= ?', [from]]);
  }
  if (to) {
    conditions.push(['date <= ?', [to]]);
  }
  if (label) {
    conditions.push([
      'dives.id IN (SELECT dive_id FROM dive_labels WHERE kind = ? AND folded = ?)',
      [label.kind, fold(label.name)],
    ]);
  }
  if (before) {
    conditions.push([
      '(date, day_order) < (?, CAST(? AS INTEGER))',
      [before.date, before.dayOrder],
    ]);
  }
  return [
    conditions.map(([sql]) => sql).join(' AND ') || '1',
    conditions.flatMap(([, params = []]) => params),
  ];
}

/**
 * Gives dives, on at most a few hundred dates, their numbers. These are counted
 * back from the newest dive, so the top of the list costs the same in any logbook.
 */
export async function numberDives<Row extends Place>(
  {db, records}: LocalData,
  rows: readonly Row[],
): Promise<Array<Row & {number: number}>> {
  const dates = [...new Set(rows.map(row => row.date))].sort();
  if (dates[0] === undefined) {
    return [];
  }
  const [profile, days] = await Promise.all([
    records.profile(),
    db.query<{date: CalendarDate; earlier: number}>(
      `SELECT date, (SELECT COUNT(*) FROM dives) - since AS earlier FROM (
        SELECT date, SUM(COUNT(*)) OVER (ORDER BY date DESC) AS since
        FROM dives WHERE date >= ? GROUP BY date
      ) WHERE date IN (${marks(dates.length)})`,
      [dates[0], ...dates],
    ),
  ]);
  const earlierByDate = new Map(days.map(day => [day.date, day.earlier]));
  const first = (profile.priorDiveCount ?? 0) + 1;
  return rows.map(row => ({
    ...row,
    number: first + (earlierByDate.get(row.date) ?? 0) + row.dayOrder,
  }));
}

/** One page of dives, newest first. `before` is the last dive of the page above. */
export async function readDivePage(
  data: LocalData,
  filter: DiveFilter,
  before?: Place,
  limit: number = PAGE_SIZE,
): Promise<DiveSummary[]> {
  const [conditions, params = []] = conditionsOf(filter, before);
  const rows = await data.db.query<Omit<DiveSummary, 'number'>>(
    `SELECT ${diveColumns(SUMMARY_FIELDS)}, day_order AS dayOrder,
      CASE
        WHEN outbox.id IS NULL THEN 'synced'
        WHEN refusal_code IS NULL THEN 'pending'
        ELSE 'error'
      END AS syncState
    FROM dives LEFT JOIN outbox ON outbox.id = dives.id
    WHERE ${conditions}
    ORDER BY date DESC, day_order DESC LIMIT CAST(? AS INTEGER)`,
    [...params, limit],
  );
  return numberDives(data, rows);
}

export async function readDiveIds(
  {db}: LocalData,
  filter: DiveFilter,
): Promise<string[]> {
  const [conditions, params] = conditionsOf(filter);
  const rows = await db.query<{id: string}>(
    `SELECT id FROM dives WHERE ${conditions}`,
    params,
  );
  return rows.map(row => row.id);
}

/** Totals of the logged dives that match. */
export function readTotals(
  {db}: LocalData,
  filter: DiveFilter,
): Promise<Totals> {
  const [conditions, params] = conditionsOf(filter);
  return queryRow(
    db,
    `SELECT COUNT(*) AS diveCount, TOTAL(bottom_time_min) AS bottomTimeMin,
      MAX(max_depth_m) AS deepestM, MAX(date) AS lastDiveOn
    FROM dives WHERE ${conditions}`,
    params,
  );
}

/** The diver's whole experience, with the dives before this logbook. */
export async function readCareer(data: LocalData): Promise<Totals> {
  return withPriorDives(
    ...(await Promise.all([readTotals(data, {}), data.records.profile()])),
  );
}
