import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {SyncStatus} from '../services/sync/sync-service';

type Shown = Omit<SyncStatus, 'retryInMs'>;

export interface SyncState extends Shown {
  isOnline: boolean;
}

export const NEVER_SYNCED: Shown = {
  isSyncing: false,
  progress: null,
  lastSyncedAt: null,
  failed: false,
};

const initialState: SyncState = {isOnline: true, ...NEVER_SYNCED};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    networkChanged(state, {payload}: PayloadAction<boolean>) {
      state.isOnline = payload;
    },
    syncStatusChanged({isOnline}, {payload}: PayloadAction<Shown>) {
      const {isSyncing, progress, lastSyncedAt, failed} = payload;
      return {isOnline, isSyncing, progress, lastSyncedAt, failed};
    },
  },
});

export const {networkChanged, syncStatusChanged} = syncSlice.actions;
