import {useMemo} from 'react';
import {arrangeWallet, type Wallet} from '../../models/cards/wallet';
import {useLiveQuery} from '../generic/hooks/use-live-query';
import {useToday} from '../generic/hooks/use-today';

export function useWallet(): Wallet | undefined {
  const today = useToday();
  const cards = useLiveQuery({
    key: ['wallet'],
    topics: ['certification', 'insurance'],
    read: ({records}) =>
      Promise.all([records.all('certification'), records.all('insurance')]),
  });
  return useMemo(() => cards && arrangeWallet(...cards, today), [cards, today]);
}
