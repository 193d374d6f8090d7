import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import {AppState} from 'react-native';
import {Provider} from 'react-redux';
import type {Adapters, Unsubscribe} from '../services/ports';
import {scheduleSync} from '../services/sync/scheduler';
import {AccountContext} from './hooks';
import {startSession} from './session-slice';
import {networkChanged} from './sync-slice';
import {createStore} from './index';

interface Props {
  adapters: Adapters;
  children: ReactNode;
}

function watchForeground(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      listener();
    }
  });
  return () => subscription.remove();
}

export function StoreProvider({adapters, children}: Props): ReactElement {
  const [store] = useState(() => createStore(adapters));
  const {network} = store.services.adapters;
  const account = useSyncExternalStore(
    store.subscribe,
    () => store.services.account,
  );

  // Screens on their way out after a sign-out still get the account that they had.
  const [latestAccount, setLatestAccount] = useState(account);
  if (account && account !== latestAccount) {
    setLatestAccount(account);
  }

  useEffect(() => {
    void store.dispatch(startSession());
    // Android can recreate the activity, and mount a second session in the same runtime.
    return () => {
      void store.services.session.close();
    };
  }, [store]);

  useEffect(
    () => network.watch(isOnline => store.dispatch(networkChanged(isOnline))),
    [store, network],
  );

  useEffect(
    () =>
      account
        ? scheduleSync({...account, network, watchForeground})
        : undefined,
    [account, network],
  );

  return (
    <Provider store={store}>
      <AccountContext value={latestAccount}>{children}</AccountContext>
    </Provider>
  );
}
