import {keepPreviousData, useInfiniteQuery} from '@tanstack/react-query';
import {
  type DiveFilter,
  type DiveSummary,
  PAGE_SIZE,
  type Place,
  readDivePage,
} from '../../../services/logbook/logbook-service';
import {useAccount} from '../../../store/hooks';

interface DivePages {
  dives: DiveSummary[] | undefined;
  /** The dives are still those of the previous filter. */
  isOutdated: boolean;
  loadMore: () => void;
}

const flatten = ({pages}: {pages: DiveSummary[][]}): DiveSummary[] =>
  pages.flat();

export function useDivePages(filter: DiveFilter): DivePages {
  const account = useAccount();
  const {data, isPlaceholderData, fetchNextPage} = useInfiniteQuery({
    queryKey: ['divePages', filter],
    meta: {topics: ['dive', 'profile', 'outbox']},
    queryFn: ({pageParam}) => readDivePage(account, filter, pageParam),
    initialPageParam: undefined as Place | undefined,
    getNextPageParam: (page): Place | undefined => page[PAGE_SIZE - 1],
    select: flatten,
    placeholderData: keepPreviousData,
  });

  async function loadMore(): Promise<void> {
    // Cancelling a refresh would leave the earlier pages out of date, so the request waits its turn.
    const after = await fetchNextPage({cancelRefetch: false});
    if (
      after.isSuccess &&
      after.hasNextPage &&
      after.data.length === data?.length
    ) {
      await loadMore();
    }
  }

  return {dives: data, isOutdated: isPlaceholderData, loadMore};
}
