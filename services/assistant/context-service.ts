import {
  buildContext,
  type DiverContext,
  type RecentSite,
  type SuitTally,
} from '../../models/assistant/context';
import type {CalendarDate} from '../../models/calendar';
import type {Topic} from '../database/database';
import {diveColumns} from '../database/dive-index';
import type {LocalData} from '../database/local-data';
import {readCareer} from '../logbook/logbook-service';

export const CONTEXT_TOPICS: Topic[] = ['dive', 'certification', 'profile'];

/** Sites count as recent within this many dives. */
const RECENT_DIVES = 50;

export async function readDiverContext(
  data: LocalData,
  today: CalendarDate,
): Promise<DiverContext> {
  const [certifications, career, tallies, sites] = await Promise.all([
    data.records.all('certification'),
    readCareer(data),
    data.db.query<SuitTally>(
      `SELECT '' AS id, ${diveColumns(['waterTempC', 'suitType', 'suitThicknessMm', 'comfort'])}, COUNT(*) AS dives
      FROM dives WHERE suit_type IS NOT NULL AND water_temp_c IS NOT NULL
      GROUP BY water_temp_c, suit_type, suit_thickness_mm, comfort`,
    ),
    data.db.query<RecentSite>(
      `SELECT DISTINCT site, location FROM (
        SELECT site, location FROM dives WHERE site IS NOT NULL
        ORDER BY date DESC, day_order DESC LIMIT ${RECENT_DIVES})`,
    ),
  ]);
  return buildContext({certifications, career, tallies, sites, today});
}
