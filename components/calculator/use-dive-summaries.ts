import {
  type DiveSummary,
  PAGE_SIZE,
  readDivePage,
} from '../../services/logbook/logbook-service';
import {useLiveQuery} from '../generic/hooks/use-live-query';

/** Number, site and date for the first page of these dives, newest first. */
export function useDiveSummaries(diveIds: readonly string[]): DiveSummary[] {
  const ids = diveIds.slice(0, PAGE_SIZE);
  const summaries = useLiveQuery({
    key: ['diveSummaries', ids],
    topics: ['dive', 'profile', 'outbox'],
    read: data => readDivePage(data, {ids}),
    keepPrevious: true,
  });
  return summaries?.filter(dive => ids.includes(dive.id)) ?? [];
}
