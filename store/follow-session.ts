import type {ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import type {Account} from '../services/account';
import type {Unsubscribe} from '../services/ports';
import type {Session} from '../services/session/session-service';
import {sessionChanged, type SessionState} from './session-slice';
import {chooseLanguage, refreshSettings, type Settings} from './settings-slice';
import {NEVER_SYNCED, syncStatusChanged} from './sync-slice';
import type {Services} from './thunk';

interface State {
  session: SessionState;
  settings: Settings;
}

interface Store {
  dispatch: ThunkDispatch<State, Services, UnknownAction>;
  getState(): State;
}

function stateOf(session: Session, previous: SessionState): SessionState {
  const isFirstDownload =
    (previous.phase === 'signedOut' || previous.phase === 'accountChanged') &&
    session.phase === 'signedIn' &&
    session.account.sync.status().lastSyncedAt === null;
  return {
    phase: isFirstDownload ? 'downloading' : session.phase,
    email: session.email,
    expired: session.phase === 'signedOut' && session.expired,
  };
}

function watchAccount({db, sync}: Account, {dispatch}: Store): Unsubscribe[] {
  return [
    sync.subscribe(status => dispatch(syncStatusChanged(status))),
    db.subscribe(topics => {
      if (topics.includes('profile')) {
        void dispatch(refreshSettings());
      }
    }),
  ];
}

/** Mirrors each session, with its account's settings and sync status, in the store. */
export function followSession(
  store: Store,
  services: Services,
): (session: Session) => Promise<void> {
  const {dispatch, getState} = store;
  let subscriptions: Unsubscribe[] = [];

  return async session => {
    const account = session.phase === 'signedIn' ? session.account : null;
    services.account = account;
    subscriptions.forEach(unsubscribe => unsubscribe());
    subscriptions = account ? watchAccount(account, store) : [];

    if (account && services.signInLanguage) {
      await dispatch(chooseLanguage(services.signInLanguage));
    }
    // Settings come before the phase, so that no screen opens in the wrong language.
    await dispatch(refreshSettings());
    dispatch(syncStatusChanged(account?.sync.status() ?? NEVER_SYNCED));
    dispatch(sessionChanged(stateOf(session, getState().session)));

    // The sign-in has just reached the server, whatever the phone says of its network.
    if (getState().session.phase === 'downloading') {
      void account?.sync.syncNow();
    }
  };
}
