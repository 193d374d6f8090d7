import type {CalendarDate} from '../models/calendar';
import {divesCsv, type NumberedDive} from '../models/export/dives-csv';
import {gearCsv} from '../models/export/gear-csv';
import {fromFields} from '../models/sync/fields';
import type {Topic} from './database/database';
import type {LocalData} from './database/local-data';
import {queryRow} from './database/sql';
import type {SharedFile} from './ports';

interface ExportContents {
  dives: number;
  gear: number;
}

export const EXPORT_TOPICS: readonly Topic[] = ['dive', 'gear', 'service'];

export function readExportContents({db}: LocalData): Promise<ExportContents> {
  return queryRow(
    db,
    `SELECT (SELECT COUNT(*) FROM dives) AS dives,
      (SELECT COUNT(*) FROM live_records WHERE type = 'gear') AS gear`,
  );
}

/** One query, so that a sync in the meantime cannot drop or double a dive. */
async function readAllDives({db, records}: LocalData): Promise<NumberedDive[]> {
  const [{priorDiveCount}, rows] = await Promise.all([
    records.profile(),
    db.query<{data: string}>(
      'SELECT data FROM dives JOIN records USING (id) ORDER BY date, day_order',
    ),
  ]);
  return rows.map(({data}, index) =>
    Object.assign(fromFields('dive', JSON.parse(data)), {
      number: (priorDiveCount ?? 0) + index + 1,
    }),
  );
}

function exportFileName(
  content: 'dives' | 'gear',
  today: CalendarDate,
): string {
  return `leadline-${content}-${today}.csv`;
}

/** The dives file and the gear file, from this device alone. */
export async function makeExport(
  data: LocalData,
  today: CalendarDate,
): Promise<SharedFile[]> {
  const [dives, gear] = await Promise.all([
    readAllDives(data),
    data.records.all('gear'),
  ]);
  const services = await data.records.childrenOf(
    'service',
    gear.map(item => item.id),
  );
  return [
    {
      name: exportFileName('dives', today),
      mimeType: 'text/csv',
      content: divesCsv(dives),
    },
    {
      name: exportFileName('gear', today),
      mimeType: 'text/csv',
      content: gearCsv(gear, services),
    },
  ];
}
