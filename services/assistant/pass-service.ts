import {
  accessOf,
  type AssistantStatus,
  passSchema,
  statusSchema,
} from '../../models/assistant/access';
import type {Account} from '../account';
import {isApiError} from '../backend/api-error';
import {readLocalValue, setLocalValues} from '../database/local-values';
import type {PassStore} from '../ports';

const PURCHASE_KEY = 'openPurchase';

export type PassOutcome =
  'recorded' | 'notRecorded' | 'refused' | 'nothingToRestore';

/** Null when nothing was bought. Rejects if the store or this phone's disk fails. */
export type PassAction = (
  account: Account,
  store: PassStore,
) => Promise<PassOutcome | null>;

/** Kept from before the store opens until the server has answered. */
type OpenPurchase = {latestIdBefore: string | null} | {transactionId: string};

export function fetchStatus({api}: Account): Promise<AssistantStatus> {
  return api.get('/assistant/status', statusSchema);
}

function remember({db}: Account, purchase: OpenPurchase | null): Promise<void> {
  return db.write(() => setLocalValues({[PURCHASE_KEY]: purchase}));
}

async function latestIdIn(store: PassStore): Promise<string | null> {
  return (await store.getStatus())?.transactionId ?? null;
}

function report({api}: Account, transactionId: string): Promise<PassOutcome> {
  return api.post('/passes', {transactionId}, passSchema).then(
    () => 'recorded',
    error => (isApiError(error, 'pass_refused') ? 'refused' : 'notRecorded'),
  );
}

/** If the app was closed while the store was open, only the store knows whether it sold a pass. */
async function transactionOf(
  purchase: OpenPurchase,
  store: PassStore,
): Promise<string | null> {
  if ('transactionId' in purchase) {
    return purchase.transactionId;
  }
  const latestId = await latestIdIn(store);
  return latestId === purchase.latestIdBefore ? null : latestId;
}

/** Records a purchase that has not reached the server yet. */
export const finishPurchase: PassAction = async (account, store) => {
  const purchase = await readLocalValue<OpenPurchase>(account.db, PURCHASE_KEY);
  if (!purchase) {
    return null;
  }
  const transactionId = await transactionOf(purchase, store);
  const outcome =
    transactionId === null ? null : await report(account, transactionId);
  if (outcome !== 'notRecorded') {
    await remember(account, null);
  }
  return outcome;
};

/** Opens the store only once no earlier purchase is waiting, so that nobody pays twice. */
export const buyPass: PassAction = async (account, store) => {
  const earlier = await finishPurchase(account, store);
  if (earlier) {
    return earlier;
  }
  await remember(account, {latestIdBefore: await latestIdIn(store)});
  const pass = await store.purchase();
  await remember(account, pass && {transactionId: pass.transactionId});
  return finishPurchase(account, store);
};

export const restorePasses: PassAction = async (account, store) => {
  const outcomes: PassOutcome[] = [];
  for (const {transactionId} of await store.restore()) {
    outcomes.push(await report(account, transactionId));
  }
  if (outcomes.includes('notRecorded')) {
    return 'notRecorded';
  }
  const hasPass =
    outcomes.includes('recorded') &&
    accessOf(await fetchStatus(account)).kind === 'pass';
  return hasPass ? 'recorded' : 'nothingToRestore';
};
