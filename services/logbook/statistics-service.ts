import type {Dive} from '../../models/dives/dive';
import type {Tally} from '../../models/dives/histogram';
import {type Totals, withPriorDives} from '../../models/dives/totals';
import type {LocalData} from '../database/local-data';
import {queryRow} from '../database/sql';
import {readGroups} from './label-service';
import {readTotals} from './logbook-service';

const RECORDS = {
  deepest: 'MAX(max_depth_m)',
  longest: 'MAX(bottom_time_min)',
  coldest: 'MIN(water_temp_c)',
  warmest: 'MAX(water_temp_c)',
};

export type DiveRecord = Pick<Dive, 'id' | 'site' | 'date'> & {
  kind: keyof typeof RECORDS;
  value: number;
};

export interface LogbookFigures {
  logged: Totals;
  career: Totals;
  siteCount: number;
  records: DiveRecord[];
  years: Tally[];
  depthsM: Tally[];
  temperaturesC: Tally[];
}

const RECORDS_SQL = Object.entries(RECORDS)
  .map(
    ([kind, extreme]) =>
      `SELECT '${kind}' AS kind, id, site, date, ${extreme} AS value FROM dives`,
  )
  .join(' UNION ALL ');

export async function readLogbookFigures(
  data: LocalData,
): Promise<LogbookFigures> {
  const {db} = data;
  const tally = (column: 'max_depth_m' | 'water_temp_c'): Promise<Tally[]> =>
    db.query(
      `SELECT ${column} AS value, COUNT(*) AS count FROM dives WHERE value IS NOT NULL GROUP BY value`,
    );
  const [logged, profile, {siteCount}, records, years, depthsM, temperaturesC] =
    await Promise.all([
      readTotals(data, {}),
      data.records.profile(),
      queryRow<{siteCount: number}>(
        db,
        "SELECT COUNT(DISTINCT folded) AS siteCount FROM dive_labels WHERE kind = 'site'",
      ),
      db.query<DiveRecord>(
        `SELECT * FROM (${RECORDS_SQL}) WHERE value IS NOT NULL`,
      ),
      readGroups(data, 'year'),
      tally('max_depth_m'),
      tally('water_temp_c'),
    ]);
  return {
    logged,
    career: withPriorDives(logged, profile),
    siteCount,
    records,
    years: years.map(({name, diveCount}) => ({
      value: Number(name),
      count: diveCount,
    })),
    depthsM,
    temperaturesC,
  };
}
