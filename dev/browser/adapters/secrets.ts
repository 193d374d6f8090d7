import type {SecretStore} from '../../../services/ports';

const PREFIX = 'secret:';

export const secrets: SecretStore = {
  read: async key => localStorage.getItem(PREFIX + key),
  write: async (key, value) => localStorage.setItem(PREFIX + key, value),
  remove: async key => localStorage.removeItem(PREFIX + key),
};
