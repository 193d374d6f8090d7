import type {CalendarDate} from '../../models/calendar';
import {type StartingPoint, startingPoint} from '../../models/dives/carry-over';
import {type DayDraft, startedDives} from '../../models/dives/day-draft';
import {namedDiveFormSchema} from '../../models/dives/dive-form';
import type {Edit} from '../../models/sync/edits';
import type {LocalData} from '../database/local-data';
import {readLocalValue, setLocalValues} from '../database/local-values';
import {attachPhotos, nextDayPosition} from './dive-service';
import {readDivePage} from './logbook-service';

const DRAFT_KEY = 'dayDraft';

export function readDayDraft({db}: LocalData): Promise<DayDraft | null> {
  return readLocalValue(db, DRAFT_KEY);
}

export function keepDayDraft(
  {db}: LocalData,
  draft: DayDraft | null,
): Promise<void> {
  return db.write(() => setLocalValues({[DRAFT_KEY]: draft}));
}

export async function readStartingPoint(
  data: LocalData,
  date: CalendarDate,
  tripId?: string,
): Promise<StartingPoint> {
  const [[latest], trips] = await Promise.all([
    readDivePage(data, {to: date}, undefined, 1),
    data.records.all('trip'),
  ]);
  const latestDive = latest ? await data.records.find('dive', latest.id) : null;
  return startingPoint(date, {latestDive, trips, tripId});
}

/** Adds the draft's dives and photos after those that the date has, and drops the draft, in one transaction. */
export async function saveDay(
  data: LocalData,
  draft: DayDraft,
  now: number,
): Promise<void> {
  const firstPosition = await nextDayPosition(data, draft.date);
  const edits = startedDives(draft).flatMap(
    ({id, values, photos}, index): Edit[] => [
      {
        type: 'dive',
        id,
        create: namedDiveFormSchema.parse({
          ...values,
          dayPosition: firstPosition + index,
        }),
      },
      ...attachPhotos(id, photos, now),
    ],
  );
  await data.records.save(edits, {[DRAFT_KEY]: null});
}
