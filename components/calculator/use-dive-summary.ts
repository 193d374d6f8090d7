import {
  type DiveSummary,
  readDivePage,
} from '../../services/logbook/logbook-service';
import {useLiveQuery} from '../generic/hooks/use-live-query';

/** Null until it is read. */
export function useDiveSummary(diveId: string): DiveSummary | null {
  const page = useLiveQuery({
    key: ['diveSummary', diveId],
    topics: ['dive', 'profile'],
    read: data => readDivePage(data, {ids: [diveId]}),
  });
  return page?.[0] ?? null;
}
