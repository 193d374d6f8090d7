import {createAsyncThunk, miniSerializeError} from '@reduxjs/toolkit';
import type {Language} from '../models/language';
import type {Account} from '../services/account';
import {ApiError} from '../services/backend/api-error';
import type {Adapters} from '../services/ports';
import type {SessionService} from '../services/session/session-service';

/** What thunks work with, and no screen draws. */
export interface Services {
  adapters: Adapters;
  session: SessionService;
  /** Null while nobody is signed in. */
  account: Account | null;
  /** Picked on the sign-in screen, and waiting for a profile to be saved to. */
  signInLanguage: Language | null;
}

export const createThunk = createAsyncThunk.withTypes<{
  extra: Services;
  state: {settings: {language: Language}};
}>();

/** Gives every rejection an `ApiErrorCode`: `internal` for a fault on the phone itself. */
export const WITH_CODE = {
  serializeError: (error: unknown): {code: string} => ({
    ...miniSerializeError(error),
    code: error instanceof ApiError ? error.code : 'internal',
  }),
};
