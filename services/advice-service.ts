import {type Advice, advise} from '../models/advice';
import {adviseLead} from '../models/advice/lead';
import {
  type LoggedDive,
  type Question,
  TEACHING_FIELDS,
} from '../models/advice/question';
import {stepOfSuit, type SuitStep} from '../models/advice/steps';
import {adviseSuit, WINDOW_C} from '../models/advice/suit';
import {diveColumns} from './database/dive-index';
import type {LocalData} from './database/local-data';

/** The dives that the advice can learn from, newest first. */
export function readTeachingDives({db}: LocalData): Promise<LoggedDive[]> {
  return db.query(
    `SELECT ${diveColumns(['id', ...TEACHING_FIELDS])} FROM dives
    WHERE suit_type IS NOT NULL ORDER BY date DESC, day_order DESC`,
  );
}

/** The advice for this diver: their profile's body weight, and their logbook. */
export async function readAdvice(
  data: LocalData,
  question: Question,
): Promise<Advice> {
  const [{bodyWeightKg}, dives] = await Promise.all([
    data.records.profile(),
    readTeachingDives(data),
  ]);
  return advise({bodyWeightKg, ...question}, dives);
}

/** The suit alone. It needs just one dive of each kind near the temperature, so is quick in any logbook. */
export async function readSuggestedStep(
  {db}: LocalData,
  waterTempC: number,
): Promise<SuitStep> {
  // Wider than the window, whose edge the rule draws after rounding.
  const reachC = WINDOW_C + 0.2;
  const kinds = await db.query<LoggedDive>(
    `SELECT '' AS id, ${diveColumns(['waterTempC', 'suitType', 'suitThicknessMm', 'comfort'])}
    FROM dives WHERE comfort IS NOT NULL AND water_temp_c BETWEEN ? AND ?
    GROUP BY water_temp_c, suit_type, suit_thickness_mm, comfort`,
    [waterTempC - reachC, waterTempC + reachC],
  );
  return adviseSuit(waterTempC, kinds).suggestedStep;
}

/** The logged lead alone, from dives that SQLite has grouped by suit and lead. */
export async function readLoggedLead(
  {db}: LocalData,
  step: SuitStep,
): Promise<number | null> {
  const kinds = await db.query<LoggedDive & {count: number}>(
    `SELECT '' AS id, COUNT(*) AS count, ${diveColumns(['suitType', 'suitThicknessMm', 'leadKg', 'comfort'])}
    FROM dives WHERE comfort = 'ok' GROUP BY suit_type, suit_thickness_mm, lead_kg`,
  );
  const dives = kinds
    .filter(kind => stepOfSuit(kind) === step)
    .flatMap(kind => Array<LoggedDive>(kind.count).fill(kind));
  return adviseLead({}, step, dives).loggedLeadKg;
}
