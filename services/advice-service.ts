import {type Advice, advise} from '../models/advice';
import {
  type LoggedDive,
  type Question,
  TEACHING_FIELDS,
} from '../models/advice/question';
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
