import type {CalendarDate} from '../models/calendar';
import {writeCsv} from '../models/export/csv';
import {DIVE_COLUMNS, type NumberedDive} from '../models/export/dives-csv';
import {gearCsv} from '../models/export/gear-csv';
import {
  mapInChunks,
  NOOP_CHECKPOINT,
  type Checkpoint,
  scaleProgress,
} from '../models/job';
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
async function readAllDives(
  {db, records}: LocalData,
  checkpoint: Checkpoint,
): Promise<NumberedDive[]> {
  const [{priorDiveCount}, rows] = await Promise.all([
    records.profile(),
    db.query<{data: string}>(
      'SELECT data FROM dives JOIN records USING (id) ORDER BY date, day_order',
    ),
  ]);
  return mapInChunks(rows, checkpoint, ({data}, index) =>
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
  checkpoint: Checkpoint = NOOP_CHECKPOINT,
): Promise<SharedFile[]> {
  const [dives, gear] = await Promise.all([
    readAllDives(data, scaleProgress(checkpoint, 0, 0.4)),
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
      content: await writeCsv(
        DIVE_COLUMNS,
        dives,
        scaleProgress(checkpoint, 0.4, 1),
      ),
    },
    {
      name: exportFileName('gear', today),
      mimeType: 'text/csv',
      content: await gearCsv(gear, services),
    },
  ];
}
