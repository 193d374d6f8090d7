import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Language} from '../models/language';
import {PROFILE_ID} from '../models/profile';
import type {UnitSystem} from '../models/units';
import type {Account} from '../services/account';
import {createThunk, WITH_CODE} from './thunk';

export interface Settings {
  units: UnitSystem;
  language: Language;
}

/** `createStore` replaces these with the phone's. */
const initialState: Settings = {units: 'metric', language: 'en'};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged(state, {payload}: PayloadAction<Settings>) {
      Object.assign(state, payload);
    },
  },
});

/** Takes each setting from the profile, else the sign-in screen, else the phone. */
export const refreshSettings = createThunk(
  'settings/refresh',
  async (_: void, {extra, dispatch}) => {
    const {account, adapters} = extra;
    const profile = await account?.records.profile();
    if (account === extra.account) {
      dispatch(
        settingsSlice.actions.settingsChanged({
          units: profile?.units ?? adapters.locale.units,
          language:
            profile?.language ??
            extra.signInLanguage ??
            adapters.locale.language,
        }),
      );
    }
  },
);

function saveToProfile(
  {records}: Account,
  update: Partial<Settings>,
): Promise<void> {
  return records.save([{type: 'profile', id: PROFILE_ID, update}]);
}

export const chooseLanguage = createThunk(
  'settings/chooseLanguage',
  async (language: Language, {extra, dispatch}) => {
    if (extra.account) {
      await saveToProfile(extra.account, {language});
      extra.signInLanguage = null;
    } else {
      extra.signInLanguage = language;
    }
    await dispatch(refreshSettings());
  },
  WITH_CODE,
);

export const chooseUnits = createThunk(
  'settings/chooseUnits',
  async (units: UnitSystem, {extra, dispatch}) => {
    if (extra.account) {
      await saveToProfile(extra.account, {units});
      await dispatch(refreshSettings());
    }
  },
  WITH_CODE,
);
