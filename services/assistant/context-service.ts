import {
  buildContext,
  type DiverContext,
  type RecentSite,
} from '../../models/assistant/context';
import type {CalendarDate} from '../../models/calendar';
import {QUANTITIES} from '../../models/units';
import {readByTemperature} from '../advice-service';
import type {Topic} from '../database/database';
import type {LocalData} from '../database/local-data';
import {readCareer} from '../logbook/logbook-service';

export const CONTEXT_TOPICS: Topic[] = ['dive', 'certification', 'profile'];

/** Sites count as recent within this many dives. */
const RECENT_DIVES = 50;

export async function readDiverContext(
  data: LocalData,
  today: CalendarDate,
): Promise<DiverContext> {
  const [certifications, career, groups, sites] = await Promise.all([
    data.records.all('certification'),
    readCareer(data),
    readByTemperature(data, QUANTITIES.temperature),
    data.db.query<RecentSite>(
      `SELECT DISTINCT site, location FROM (
        SELECT site, location FROM dives WHERE site IS NOT NULL
        ORDER BY date DESC, day_order DESC LIMIT ${RECENT_DIVES})`,
    ),
  ]);
  return buildContext({certifications, career, groups, sites, today});
}
