import {useQuery} from '@tanstack/react-query';
import type {AssistantStatus} from '../../models/assistant/access';
import {MINUTE_MS} from '../../models/calendar';
import {fetchStatus} from '../../services/assistant/pass-service';
import {useAccount, useAppSelector} from '../../store/hooks';

export const STATUS_QUERY = {queryKey: ['assistantStatus']};

/** The server's last word. Until there is one, the diver may ask and the server decides. */
export function useStatus(): AssistantStatus | undefined {
  const account = useAccount();
  return useQuery({
    ...STATUS_QUERY,
    queryFn: () => fetchStatus(account),
    enabled: useAppSelector(state => state.sync.isOnline),
    staleTime: 0,
    gcTime: Infinity,
    refetchInterval: MINUTE_MS,
    retry: 2,
    throwOnError: false,
  }).data;
}
