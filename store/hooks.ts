import {createContext, useContext} from 'react';
import {useDispatch, useSelector, useStore} from 'react-redux';
import type {Account} from '../services/account';
import type {Adapters} from '../services/ports';
import type {AppDispatch, AppStore, RootState} from './index';

export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
const useAppStore = useStore.withTypes<AppStore>();

export const AccountContext = createContext<Account | null>(null);

export function useAdapters(): Adapters {
  return useAppStore().services.adapters;
}

/** For screens behind the sign-in gate, and the first download. */
export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) {
    throw new Error('useAccount needs a signed-in diver.');
  }
  return account;
}
