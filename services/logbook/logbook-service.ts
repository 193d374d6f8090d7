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
const END_OF_TIME = '9999-12-31';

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
 * How many dives precede each of these sorted dates. They are counted back from
 * the newest dive, so the top of the list costs the same in any logbook.
 */
async function countEarlierDives(
  {db}: LocalData,
  dates: readonly CalendarDate[],
): Promise<Map<CalendarDate, number>> {
  const spans = dates.map((date, index) => [
    date,
    dates[index + 1] ?? END_OF_TIME,
  ]);
  const days = await db.query<{date: CalendarDate; earlier: number}>(
    `SELECT date, (SELECT COUNT(*) FROM dives) - SUM(inSpan) OVER (ORDER BY date DESC) AS earlier
    FROM (
      SELECT column1 AS date,
        (SELECT COUNT(*) FROM dives WHERE date >= column1 AND date < column2) AS inSpan
      FROM (VALUES ${spans.map(() => '(?, ?)').join(', ')})
    )`,
    spans.flat(),
  );
  return new Map(days.map(day => [day.date, day.earlier]));
}

async function numberDives<Row extends Place>(
  data: LocalData,
  rows: readonly Row[],
): Promise<Array<Row & {number: number}>> {
  if (rows.length === 0) {
    return [];
  }
  const [profile, earlier] = await Promise.all([
    data.records.profile(),
    countEarlierDives(data, [...new Set(rows.map(row => row.date))].sort()),
  ]);
  const first = (profile.priorDiveCount ?? 0) + 1;
  return rows.map(row => ({
    ...row,
    number: first + (earlier.get(row.date) ?? 0) + row.dayOrder,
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
