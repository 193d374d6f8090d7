import {type Advice, adviseFromDigest} from '../models/advice';
import {loggedLead, RECENT_DIVES} from '../models/advice/lead';
import {
  type Digest,
  type DiveGroup,
  type LoggedDive,
  type Question,
  TEACHING_FIELDS,
} from '../models/advice/question';
import type {SuitStep} from '../models/advice/steps';
import {adviseSuit, WINDOW_C} from '../models/advice/suit';
import {QUANTITIES, type Range} from '../models/units';
import {diveColumns} from './database/dive-index';
import type {LocalData} from './database/local-data';
import {marks} from './database/sql';
import {
  type DiveSummary,
  PAGE_SIZE,
  readDivePage,
} from './logbook/logbook-service';

// SQLite only groups equal values, from its indexes. What they mean is left to models/advice.
const SUIT = ['suit_type', 'suit_thickness_mm'];
const BY_TEMPERATURE = ['water_temp_c', ...SUIT, 'comfort'];
const BY_LEAD = [...SUIT, 'lead_kg', 'comfort'];
const NEWEST_FIRST = 'ORDER BY dives.date DESC, dives.day_order DESC';
const TEACHING_COLUMNS = diveColumns(['id', ...TEACHING_FIELDS]);

function matchesKind(columns: readonly string[]): string {
  return columns.map(name => `dives.${name} IS kind.${name}`).join(' AND ');
}

export function readByTemperature(
  {db}: LocalData,
  {min, max}: Range,
): Promise<DiveGroup[]> {
  return db.query(
    `SELECT ${TEACHING_COLUMNS}, count FROM (
      SELECT ${BY_TEMPERATURE.join()}, COUNT(*) AS count FROM dives
      WHERE water_temp_c BETWEEN ? AND ? GROUP BY ${BY_TEMPERATURE.join()}
    ) AS kind CROSS JOIN dives ON dives.rowid = (
      SELECT rowid FROM dives WHERE ${matchesKind(BY_TEMPERATURE)}
      ${NEWEST_FIRST} LIMIT 1
    ) ${NEWEST_FIRST}`,
    [min, max],
  );
}

function readByLead({db}: LocalData): Promise<Digest['byLead']> {
  return db.query(
    `SELECT ${diveColumns(['suitType', 'suitThicknessMm', 'leadKg', 'comfort'])}, COUNT(*) AS count
    FROM dives WHERE lead_kg IS NOT NULL GROUP BY ${BY_LEAD.join()}`,
  );
}

/** The last `RECENT_DIVES` dives with a lead in each suit, newest first. */
export function readRecentLeadDives({db}: LocalData): Promise<LoggedDive[]> {
  return db.query(
    `SELECT ${TEACHING_COLUMNS} FROM (
      SELECT DISTINCT ${SUIT.join()} FROM dives WHERE lead_kg IS NOT NULL
    ) AS kind CROSS JOIN dives ON dives.rowid IN (
      SELECT rowid FROM dives WHERE lead_kg IS NOT NULL AND ${matchesKind(SUIT)}
      ${NEWEST_FIRST} LIMIT ${RECENT_DIVES}
    ) ${NEWEST_FIRST}`,
  );
}

export async function readDigest(data: LocalData): Promise<Digest> {
  const [byTemperature, byLead, recent] = await Promise.all([
    readByTemperature(data, QUANTITIES.temperature),
    readByLead(data),
    readRecentLeadDives(data),
  ]);
  return {byTemperature, byLead, recent};
}

/** The first page of dives in some of a digest's temperature groups, which come newest first. */
export async function readGroupedDives(
  data: LocalData,
  groupIds: readonly string[],
): Promise<DiveSummary[]> {
  const newest = groupIds.slice(0, PAGE_SIZE);
  const rows = await data.db.query<{id: string}>(
    `SELECT dives.id FROM dives AS kind CROSS JOIN dives ON ${matchesKind(BY_TEMPERATURE)}
    WHERE kind.id IN (${marks(newest.length)}) ${NEWEST_FIRST} LIMIT ${PAGE_SIZE}`,
    newest,
  );
  return readDivePage(data, {ids: rows.map(row => row.id)});
}

/** The advice for this diver: their profile's body weight, and their logbook. */
export async function readAdvice(
  data: LocalData,
  question: Question,
): Promise<Advice> {
  const [{bodyWeightKg}, digest] = await Promise.all([
    data.records.profile(),
    readDigest(data),
  ]);
  return adviseFromDigest({bodyWeightKg, ...question}, digest);
}

/** The suit alone, which needs only the dives near the temperature. */
export async function readSuggestedStep(
  data: LocalData,
  waterTempC: number,
): Promise<SuitStep> {
  // Wider than the window, whose edge the rule draws after rounding.
  const reachC = WINDOW_C + 0.2;
  const nearby = await readByTemperature(data, {
    min: waterTempC - reachC,
    max: waterTempC + reachC,
  });
  return adviseSuit(waterTempC, nearby).suggestedStep;
}

export async function readLoggedLead(
  data: LocalData,
  step: SuitStep,
): Promise<number | null> {
  return loggedLead(step, await readByLead(data)).loggedLeadKg;
}
