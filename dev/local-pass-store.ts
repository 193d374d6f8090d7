import {v4 as uuid} from 'uuid';
import {nextPassExpiry} from '../models/assistant/access';
import type {AssistantPass, PassStore} from '../services/ports';

export const PASS_STORE_MODES = ['succeed', 'cancel', 'fail'] as const;
export type PassStoreMode = (typeof PASS_STORE_MODES)[number];

/** How the dev server's verifier knows a pass from this store. */
export const LOCAL_TRANSACTION_PREFIX = 'local-';

interface Options {
  mode?: () => PassStoreMode;
  now?: () => number;
}

/** A store that charges nothing and keeps its passes in memory. */
export function createLocalPassStore({
  mode = () => 'succeed',
  now = Date.now,
}: Options = {}): PassStore {
  const passes: AssistantPass[] = [];

  function reachStore(): void {
    if (mode() === 'fail') {
      throw new Error('The local pass store is set to fail.');
    }
  }

  return {
    getStatus: async () => passes.at(-1) ?? null,

    async purchase() {
      reachStore();
      if (mode() === 'cancel') {
        return null;
      }
      const boughtAt = now();
      const latest = passes.at(-1);
      const expiry = nextPassExpiry(
        latest ? Date.parse(latest.expiresAt) : null,
        boughtAt,
      );
      const pass = {
        transactionId: LOCAL_TRANSACTION_PREFIX + uuid(),
        purchasedAt: new Date(boughtAt).toISOString(),
        expiresAt: new Date(expiry).toISOString(),
      };
      passes.push(pass);
      return pass;
    },

    async restore() {
      reachStore();
      return [...passes];
    },
  };
}
