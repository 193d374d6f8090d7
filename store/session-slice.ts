import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {
  AccountChangeChoice,
  Session,
} from '../services/session/session-service';
import {syncStatusChanged} from './sync-slice';
import {createThunk, WITH_CODE} from './thunk';

export interface SessionState {
  /** `downloading` follows a sign-in on a new phone, until a sync finishes or the diver skips it. */
  phase: Session['phase'] | 'starting' | 'downloading';
  email: string | null;
  /** The diver did not sign out: the server ended the sign-in. */
  expired: boolean;
}

const initialState: SessionState = {
  phase: 'starting',
  email: null,
  expired: false,
};

function endDownload(state: SessionState): void {
  if (state.phase === 'downloading') {
    state.phase = 'signedIn';
  }
}

export const startSession = createThunk(
  'session/start',
  (_: void, {extra}) => extra.session.restore(),
  WITH_CODE,
);

export const requestCode = createThunk(
  'session/requestCode',
  (email: string, {extra, getState}) =>
    extra.session.requestCode(email, getState().settings.language),
  WITH_CODE,
);

export const verifyCode = createThunk(
  'session/verifyCode',
  ({email, code}: {email: string; code: string}, {extra}) =>
    extra.session.verifyCode(email, code),
  WITH_CODE,
);

export const resolveAccountChange = createThunk(
  'session/resolveAccountChange',
  (choice: AccountChangeChoice, {extra}) =>
    extra.session.resolveAccountChange(choice),
  WITH_CODE,
);

/** Opens the app while the download goes on behind it. */
export const skipDownload = createThunk('session/skipDownload', () => {});

export const signOut = createThunk(
  'session/signOut',
  (_: void, {extra}) => extra.session.signOut(),
  WITH_CODE,
);

export const deleteAccount = createThunk(
  'session/deleteAccount',
  (_: void, {extra}) => extra.session.deleteAccount(),
  WITH_CODE,
);

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionChanged: (_, {payload}: PayloadAction<SessionState>) => payload,
  },
  extraReducers: builder =>
    builder
      .addCase(skipDownload.fulfilled, endDownload)
      .addCase(syncStatusChanged, (state, {payload}) => {
        if (!payload.isSyncing && payload.lastSyncedAt !== null) {
          endDownload(state);
        }
      }),
});

export const {sessionChanged} = sessionSlice.actions;
