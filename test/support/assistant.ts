import {randomUUID} from 'node:crypto';
import {LOCAL_TRANSACTION_PREFIX} from '../../dev/local-pass-store';
import type {Ask} from '../../models/assistant/ask';
import type {DiverContext} from '../../models/assistant/context';
import {rankGuide} from '../../models/assistant/ranking';
import type {ApiClient} from './api-client';

export const OPEN_WATER = {
  agency: 'PADI',
  level: 'Open Water Diver',
  aboveEntryLevel: false,
  depthLimitM: 18,
};
export const ADVANCED = {
  agency: 'PADI',
  level: 'Advanced Open Water',
  aboveEntryLevel: true,
  depthLimitM: 30,
};

export function diverWith(fields: Partial<DiverContext> = {}): DiverContext {
  return {
    certifications: [OPEN_WATER],
    totalDives: 6,
    deepestM: 17,
    suitHistory: [],
    suitAdvice: [],
    recentSites: [],
    ...fields,
  };
}

function askWith(fields = {}): Ask {
  return {
    question: 'Where should I dive next?',
    history: [],
    language: 'en',
    units: 'metric',
    context: diverWith(),
    ...fields,
  };
}

export function briefingWith(fields: Partial<Ask> = {}) {
  const ask = askWith(fields);
  return {...ask, guide: rankGuide(ask.context), today: '2027-01-07'};
}

/** The assistant's routes, for one signed-in caller. */
export function assistantOf(api: ApiClient, {token}: {token: string}) {
  return {
    ask: (fields = {}) => api.post('/assistant/ask', askWith(fields), token),
    status: async () =>
      (await api.request('GET', '/assistant/status', {token})).body,
    claim: (
      transactionId = LOCAL_TRANSACTION_PREFIX + randomUUID(),
      extra = {},
    ) => api.post('/passes', {transactionId, ...extra}, token),
  };
}
