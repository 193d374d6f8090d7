import type {PassVerifier} from '../../server/assistant/ports';
import {LOCAL_TRANSACTION_PREFIX} from '../local-pass-store';

export const localPassVerifier: PassVerifier = {
  isGenuine: async id => id.startsWith(LOCAL_TRANSACTION_PREFIX),
};
