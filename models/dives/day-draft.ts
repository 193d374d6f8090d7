import type {CalendarDate} from '../calendar';
import type {Unfinished} from '../fields';
import type {Photo} from '../photo';
import {changedFields} from '../sync/edits';
import {carriedFrom, carriesSame, type StartingPoint} from './carry-over';
import type {DiveData} from './dive';
import {namedDiveFormSchema} from './dive-form';

export interface DraftDive {
  id: string;
  values: Unfinished<DiveData>;
  photos: Array<Pick<Photo, 'id' | 'width' | 'height'>>;
}

/** A day being typed. It is plain JSON, so that it survives a killed app. */
export interface DayDraft {
  date: CalendarDate;
  start: StartingPoint;
  dives: DraftDive[];
}

/** What a dive was filled from: the one before it, or the day's starting point. */
export function sourceOf(
  {start, dives}: DayDraft,
  index: number,
): Unfinished<DiveData> {
  return dives[index - 1]?.values ?? start.values;
}

export function addDive(
  draft: DayDraft,
  id: string,
  kit: Partial<DiveData> = {},
): DayDraft {
  const values = {
    ...carriedFrom(sourceOf(draft, draft.dives.length)),
    ...kit,
    date: draft.date,
  };
  return {...draft, dives: [...draft.dives, {id, values, photos: []}]};
}

export function changeDive(
  draft: DayDraft,
  id: string,
  change: Partial<DraftDive>,
): DayDraft {
  return {
    ...draft,
    dives: draft.dives.map(dive =>
      dive.id === id ? {...dive, ...change} : dive,
    ),
  };
}

export function removeDive(draft: DayDraft, id: string): DayDraft {
  return {...draft, dives: draft.dives.filter(dive => dive.id !== id)};
}

/** Carried values follow the date unless the diver changed them: a dive in 2019 was not in this week's kit. */
export function moveToDate(
  draft: DayDraft,
  date: CalendarDate,
  start: StartingPoint,
): DayDraft {
  const dives = draft.dives.map(dive => ({
    ...dive,
    values: {
      ...dive.values,
      ...(carriesSame(dive.values, draft.start.values) && start.values),
      date,
    },
  }));
  return {date, start, dives};
}

/** The dives in which the diver entered anything. One added by a slip of the thumb is not saved. */
export function startedDives(draft: DayDraft): DraftDive[] {
  return draft.dives.filter(({values, photos}, index) => {
    const untouched = {
      ...carriedFrom(sourceOf(draft, index)),
      date: draft.date,
      tags: values.tags && [],
    };
    return (
      photos.length > 0 ||
      Object.keys(changedFields(untouched, values)).length > 0
    );
  });
}

/** The first dive that keeps the day from being saved. */
export function firstIncomplete(draft: DayDraft): DraftDive | undefined {
  const started = startedDives(draft);
  return started.length === 0
    ? draft.dives[0]
    : started.find(dive => !namedDiveFormSchema.safeParse(dive.values).success);
}
