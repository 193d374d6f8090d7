import {keepPreviousData, useQuery} from '@tanstack/react-query';
import type {Profile} from '../../../models/profile';
import type {EntityOf, RecordType} from '../../../models/sync/record-types';
import type {Account} from '../../../services/account';
import type {Topic} from '../../../services/database/database';
import {useAccount} from '../../../store/hooks';

interface LiveQuery<Result> {
  /** A name, then every value that `read` depends on. */
  key: readonly [string, ...unknown[]];
  /** A commit to any of these reads it again. */
  topics: readonly Topic[];
  read: (account: Account) => Promise<Result>;
  /** Keeps the last result on screen while a new key is read, as when typing a search. */
  keepPrevious?: boolean;
  /** Puts reading off until it is false again, as for a screen that another one covers. */
  paused?: boolean;
}

/** Undefined until the first read ends. A failed read goes to the screen's error boundary. */
export function useLiveQuery<Result>({
  key,
  topics,
  read,
  keepPrevious,
  paused,
}: LiveQuery<Result>): Result | undefined {
  const account = useAccount();
  return useQuery({
    queryKey: key,
    queryFn: () => read(account),
    meta: {topics},
    enabled: !paused,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  }).data;
}

/** Null when the record is gone, or when there is no id, as in a form for a new one. */
export function useRecord<Type extends RecordType>(
  type: Type,
  id: string | undefined,
): EntityOf<Type> | null | undefined {
  return useLiveQuery({
    key: ['record', type, id],
    topics: [type],
    read: async ({records}) =>
      id === undefined ? null : records.find(type, id),
  });
}

export function useProfile(): Profile | undefined {
  return useLiveQuery({
    key: ['profile'],
    topics: ['profile'],
    read: ({records}) => records.profile(),
  });
}
