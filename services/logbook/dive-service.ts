import type {CalendarDate} from '../../models/calendar';
import {type BulkChange, bulkPatch} from '../../models/dives/bulk-edit';
import {type Dive, type DiveData, MAX_TAGS} from '../../models/dives/dive';
import type {Edit} from '../../models/sync/edits';
import {fromFields, isDeleted} from '../../models/sync/fields';
import {compareText} from '../../models/text';
import type {LocalData} from '../database/local-data';
import {loadRecords} from '../database/record-rows';
import {queryRow} from '../database/sql';
import type {KeptPhoto} from '../photos/photo-service';
import {type DiveSummary, type Place, readDivePage} from './logbook-service';

export interface DiveDetails {
  dive: Dive & DiveSummary;
  photoIds: string[];
  previousId: string | null;
  nextId: string | null;
}

function readNeighbours(
  {db}: LocalData,
  {date, dayOrder}: Place,
): Promise<Pick<DiveDetails, 'previousId' | 'nextId'>> {
  return queryRow(
    db,
    `SELECT
      (SELECT id FROM dives WHERE (date, day_order) < (?, CAST(? AS INTEGER))
        ORDER BY date DESC, day_order DESC LIMIT 1) AS previousId,
      (SELECT id FROM dives WHERE (date, day_order) > (?, CAST(? AS INTEGER))
        ORDER BY date, day_order LIMIT 1) AS nextId`,
    [date, dayOrder, date, dayOrder],
  );
}

export async function readDiveDetails(
  data: LocalData,
  id: string,
): Promise<DiveDetails | null> {
  const [dive, [summary], photos] = await Promise.all([
    data.records.find('dive', id),
    readDivePage(data, {ids: [id]}),
    data.records.childrenOf('photo', [id]),
  ]);
  if (!dive || !summary) {
    return null;
  }
  return {
    dive: {...dive, ...summary},
    photoIds: photos
      .sort((a, b) => compareText(a.createdAt + a.id, b.createdAt + b.id))
      .map(photo => photo.id),
    ...(await readNeighbours(data, summary)),
  };
}

export async function nextDayPosition(
  {db}: LocalData,
  date: CalendarDate,
): Promise<number> {
  const {next} = await queryRow<{next: number}>(
    db,
    'SELECT COALESCE(MAX(day_position) + 1, 0) AS next FROM dives WHERE date = ?',
    [date],
  );
  return next;
}

/** A millisecond apart, so that the photos keep the order in which they were picked. */
export function attachPhotos(
  diveId: string,
  photos: readonly KeptPhoto[],
  now: number,
): Edit[] {
  return photos.map(({id, width, height}, index) => ({
    type: 'photo',
    id,
    create: {
      ownerType: 'dive',
      ownerId: diveId,
      width,
      height,
      createdAt: new Date(now + index).toISOString(),
    },
  }));
}

/** A dive that moves to another date goes after the dives already there. */
export async function editDive(
  data: LocalData,
  id: string,
  changes: Partial<DiveData>,
): Promise<void> {
  const update = changes.date
    ? {...changes, dayPosition: await nextDayPosition(data, changes.date)}
    : changes;
  await data.records.save([{type: 'dive', id, update}]);
}

async function readDives(
  {db}: LocalData,
  ids: readonly string[],
): Promise<Dive[]> {
  return [...(await loadRecords(db, ids)).values()]
    .filter(record => !isDeleted(record))
    .map(({id, data}) => ({...fromFields('dive', data), id}));
}

export async function haveRoomForTags(
  data: LocalData,
  ids: readonly string[],
  change: BulkChange,
): Promise<boolean> {
  const dives = change.parts.includes('tags') ? await readDives(data, ids) : [];
  return dives.every(
    dive => (bulkPatch(dive, change).tags ?? []).length <= MAX_TAGS,
  );
}

export async function editDivesTogether(
  data: LocalData,
  ids: readonly string[],
  change: BulkChange,
): Promise<void> {
  const dives = await readDives(data, ids);
  await data.records.save(
    dives.map(dive => ({
      type: 'dive',
      id: dive.id,
      update: bulkPatch(dive, change),
    })),
  );
}
