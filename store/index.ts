import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {Adapters} from '../services/ports';
import {createSessionService} from '../services/session/session-service';
import {followSession} from './follow-session';
import {sessionSlice} from './session-slice';
import {settingsSlice} from './settings-slice';
import {syncSlice} from './sync-slice';
import type {Services} from './thunk';

const reducer = combineSlices(sessionSlice, settingsSlice, syncSlice);

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;

export interface AppStore extends Store<RootState> {
  dispatch: AppDispatch;
  services: Readonly<Services>;
}

export function createStore(adapters: Adapters): AppStore {
  const services: Services = {
    adapters,
    session: createSessionService({
      adapters,
      now: () => Date.now(),
      onChange: session => follow(session),
    }),
    account: null,
    signInLanguage: null,
  };
  const store = configureStore({
    reducer,
    preloadedState: {settings: {...adapters.locale}},
    middleware: defaults => defaults({thunk: {extraArgument: services}}),
  });
  const follow = followSession(store, services);
  return {...store, services};
}
