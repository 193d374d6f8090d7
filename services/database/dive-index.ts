import {groupBy} from '../../models/collections';
import {type DayEntry, orderDay} from '../../models/dives/day-order';
import type {Dive} from '../../models/dives/dive';
import {labelsOf, searchTextOf} from '../../models/dives/labels';
import {
  forEachInChunks,
  runJob,
  mapInChunks,
  type Checkpoint,
  scaleProgress,
} from '../../models/job';
import {fromFields, isDeleted} from '../../models/sync/fields';
import type {SyncRecord} from '../../models/sync/protocol';
import {fold} from '../../models/text';
import type {SqlValue, Statement} from '../ports';
import {insertRows, queryWhereIn, type Reader, whereIn} from './sql';

const COLUMNS = {
  id: 'id',
  date: 'date',
  dayPosition: 'day_position',
  entryTime: 'entry_time',
  maxDepthM: 'max_depth_m',
  bottomTimeMin: 'bottom_time_min',
  waterTempC: 'water_temp_c',
  waterType: 'water_type',
  suitType: 'suit_type',
  suitThicknessMm: 'suit_thickness_mm',
  leadKg: 'lead_kg',
  leadFeel: 'lead_feel',
  tankMaterial: 'tank_material',
  tankLitres: 'tank_litres',
  comfort: 'comfort',
  site: 'site',
  location: 'location',
  buddy: 'buddy',
} as const satisfies Partial<Record<keyof Dive, string>>;

export type IndexedField = keyof typeof COLUMNS;
const FIELDS = Object.keys(COLUMNS) as IndexedField[];

/** A select list that gives rows of the `dives` table the field names of `Dive`. */
export function diveColumns(fields: readonly IndexedField[]): string {
  return fields.map(field => `dives.${COLUMNS[field]} AS ${field}`).join(', ');
}

type Placed = DayEntry & {date: string; dayOrder: number};

/** The unchanged dives of every day that a changed dive leaves or joins. */
async function readNeighbours(
  db: Reader,
  changedIds: string[],
  dives: Dive[],
): Promise<Placed[]> {
  const formerDays = await queryWhereIn<{date: string}>(
    db,
    'SELECT DISTINCT date FROM dives WHERE id',
    changedIds,
  );
  const dates = new Set([...formerDays, ...dives].map(({date}) => date));
  const rows = await queryWhereIn<Placed>(
    db,
    `SELECT ${diveColumns(['id', 'date', 'dayPosition', 'entryTime'])}, day_order AS dayOrder FROM dives WHERE date`,
    [...dates],
  );
  const changed = new Set(changedIds);
  return rows.filter(row => !changed.has(row.id));
}

function labelRows(dive: Dive): SqlValue[][] {
  return Object.entries(labelsOf(dive)).flatMap(([kind, labels]) =>
    labels.map(label => [dive.id, kind, fold(label), label, dive.date]),
  );
}

/** Keeps `dives` and `dive_labels` equal to the dive records that are not deleted. */
export async function indexDives(
  db: Reader,
  records: readonly SyncRecord[],
  checkpoint: Checkpoint,
): Promise<Statement[]> {
  const ids = records.map(record => record.id);
  const dives: Dive[] = await mapInChunks(
    records.filter(record => !isDeleted(record)),
    scaleProgress(checkpoint, 0, 0.2),
    ({id, data}) => Object.assign(fromFields('dive', data), {id}),
  );
  const labels = await mapInChunks(
    dives,
    scaleProgress(checkpoint, 0.2, 0.6),
    labelRows,
  );
  const neighbours = await readNeighbours(db, ids, dives);

  const rows: SqlValue[][] = [];
  const moves: Statement[] = [];
  const days = groupBy([...neighbours, ...dives], dive => dive.date);
  const orderingJob = forEachInChunks([...days.values()], [0.6, 1], day => {
    orderDay(day).forEach((dive, order) => {
      if (!('dayOrder' in dive)) {
        rows.push([
          ...FIELDS.map(field => dive[field]),
          order,
          searchTextOf(dive),
        ]);
      } else if (dive.dayOrder !== order) {
        moves.push([
          'UPDATE dives SET day_order = ? WHERE id = ?',
          [order, dive.id],
        ]);
      }
    });
  });
  await runJob(orderingJob, checkpoint);

  return [
    ...whereIn('DELETE FROM dives WHERE id', ids),
    ...whereIn('DELETE FROM dive_labels WHERE dive_id', ids),
    ...moves,
    ...insertRows(
      `INSERT INTO dives (${Object.values(COLUMNS).join(', ')}, day_order, search_text)`,
      rows,
    ),
    ...insertRows(
      'INSERT OR IGNORE INTO dive_labels (dive_id, kind, folded, label, date)',
      labels.flat(),
    ),
  ];
}
