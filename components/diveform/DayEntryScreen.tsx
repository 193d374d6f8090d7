import type {ReactElement} from 'react';
import {v4 as newId} from 'uuid';
import {localDateAt} from '../../models/calendar';
import {addDive, type DayDraft} from '../../models/dives/day-draft';
import type {LocalData} from '../../services/database/local-data';
import {
  readDayDraft,
  readStartingPoint,
} from '../../services/logbook/day-service';
import {Absent} from '../generic/Absent';
import {useLiveQuery} from '../generic/hooks/use-live-query';
import type {RouteProps, TaskRoutes} from '../routes';
import {DayForm} from './DayForm';

/** An unsaved day comes back as it was left; otherwise today starts with one dive. */
async function openDay(
  data: LocalData,
  {tripId, kit, date = localDateAt(Date.now())}: TaskRoutes['DayEntry'] = {},
): Promise<{draft: DayDraft; isRestored: boolean}> {
  const kept = await readDayDraft(data);
  if (kept) {
    return {draft: kit ? addDive(kept, newId(), kit) : kept, isRestored: true};
  }
  const start = await readStartingPoint(data, date, tripId);
  return {
    draft: addDive({date, start, entries: []}, newId(), kit),
    isRestored: false,
  };
}

export function DayEntryScreen({route}: RouteProps<'DayEntry'>): ReactElement {
  const day = useLiveQuery({
    key: ['openDay', route.key],
    topics: [],
    read: data => openDay(data, route.params),
  });
  return day ? (
    <DayForm
      initial={day.draft}
      isRestored={day.isRestored}
      tripId={route.params?.tripId}
    />
  ) : (
    <Absent />
  );
}
