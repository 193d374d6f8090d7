import type {CalendarDate} from '../calendar';
import type {Unfinished} from '../fields';
import type {Photo} from '../photo';
import {changedFields} from '../sync/edits';
import {type Carried, carriedFrom, type StartingPoint} from './carry-over';
import type {DiveData} from './dive';
import {namedDiveFormSchema} from './dive-form';

type Values = Unfinished<DiveData>;

interface Entry {
  id: string;
  /** Only what the diver set on this dive, so the rest follows a change of date or of an earlier dive. */
  typed: Values;
  /** Values from the calculator. They override carried values, but do not set `isStarted`. */
  prefilled?: Values;
  photos: Array<Pick<Photo, 'id' | 'width' | 'height'>>;
}

/** A day being typed. It is plain JSON, so that it survives a killed app. */
export interface DayDraft {
  date: CalendarDate;
  start: StartingPoint;
  entries: Entry[];
}

export interface DraftDive extends Entry {
  /** From the dive before, or from the day's starting point. */
  carried: Carried;
  values: Values;
  /** False for a dive added by a slip of the thumb, which is not saved. */
  isStarted: boolean;
}

export type DiveChange = Partial<Pick<DraftDive, 'values' | 'photos'>>;

export function divesOf({date, start, entries}: DayDraft): DraftDive[] {
  let previous: Values = start.values;
  return entries.map(entry => {
    const carried = carriedFrom(previous);
    const blank: Values = {...carried, ...entry.prefilled, date, tags: []};
    const values: Values = {...blank, ...entry.typed, date};
    const isStarted =
      entry.photos.length > 0 ||
      Object.keys(changedFields(blank, values)).length > 0;
    previous = values;
    return {...entry, carried, values, isStarted};
  });
}

export function startedDives(draft: DayDraft): DraftDive[] {
  return divesOf(draft).filter(dive => dive.isStarted);
}

/** Replaces the last dive if it is not started, so that repeated calls add one empty dive. */
export function addDive(
  draft: DayDraft,
  id: string,
  prefilled: Values = {},
): DayDraft {
  const lastDive = divesOf(draft).at(-1);
  const replaced = lastDive?.isStarted ? undefined : lastDive;
  const added: Entry = {
    id,
    typed: {},
    prefilled: {...replaced?.prefilled, ...prefilled},
    photos: [],
  };
  return {
    ...draft,
    entries: [
      ...draft.entries.filter(entry => entry.id !== replaced?.id),
      added,
    ],
  };
}

export function changeDive(
  draft: DayDraft,
  changedId: string,
  change: DiveChange,
): DayDraft {
  const entries = divesOf(draft).map(
    ({id, typed, prefilled, photos, values}) =>
      id === changedId
        ? {
            id,
            typed: {...typed, ...changedFields(values, change.values ?? {})},
            prefilled,
            photos: change.photos ?? photos,
          }
        : {id, typed, prefilled, photos},
  );
  return {...draft, entries};
}

/** The next dive keeps what it carried from the removed one. */
export function removeDive(draft: DayDraft, id: string): DayDraft {
  const next =
    divesOf(draft)[draft.entries.findIndex(entry => entry.id === id) + 1];
  const rest = {
    ...draft,
    entries: draft.entries.filter(entry => entry.id !== id),
  };
  return next ? changeDive(rest, next.id, next) : rest;
}

/** The first dive that keeps the day from being saved. */
export function firstIncomplete(draft: DayDraft): DraftDive | undefined {
  const started = startedDives(draft);
  return started.length === 0
    ? divesOf(draft)[0]
    : started.find(dive => !namedDiveFormSchema.safeParse(dive.values).success);
}
