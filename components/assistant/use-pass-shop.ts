import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import type {AssistantStatus} from '../../models/assistant/access';
import {
  buyPass,
  finishPurchase,
  type PassAction,
  type PassOutcome,
  restorePasses,
} from '../../services/assistant/pass-service';
import {useAccount, useAdapters, useAppSelector} from '../../store/hooks';
import {STATUS_QUERY} from './use-status';

const PASS_ACTIONS = {mutationKey: ['pass']};

export interface PassShop {
  buy(): void;
  restore(): void;
  /** Reports again what did not reach the server. It never buys. */
  retry(): void;
  isBuying: boolean;
  isRestoring: boolean;
  problem: Exclude<PassOutcome, 'recorded'> | 'storeFailed' | null;
}

/** Null if the app has no store or the server would not honour a purchase. */
export function usePassShop(
  status: AssistantStatus | undefined,
): PassShop | null {
  const account = useAccount();
  const client = useQueryClient();
  const {passStore} = useAdapters();
  const isOnline = useAppSelector(state => state.sync.isOnline);
  const store = status?.sellsPasses ? passStore : undefined;
  const {
    mutate,
    data: outcome = null,
    isError,
    isPending,
    variables,
  } = useMutation({
    ...PASS_ACTIONS,
    mutationFn: async (action: PassAction) => store && action(account, store),
    onSuccess: result => result && client.invalidateQueries(STATUS_QUERY),
    // Actions in one scope take turns.
    scope: {id: 'pass'},
  });

  useEffect(() => {
    if (store && isOnline) {
      mutate(finishPurchase);
    }
  }, [store, isOnline, mutate]);

  function buy(): void {
    // A second tap can come before the button is drawn as busy.
    if (client.isMutating(PASS_ACTIONS) === 0) {
      mutate(buyPass);
    }
  }

  if (!store) {
    return null;
  }
  const ending = isError ? 'storeFailed' : outcome;
  return {
    buy,
    restore: () => mutate(restorePasses),
    retry: () =>
      mutate(variables === restorePasses ? restorePasses : finishPurchase),
    isBuying: isPending && variables === buyPass,
    isRestoring: isPending && variables !== buyPass,
    problem: ending === 'recorded' ? null : ending,
  };
}
