import {randomUUID} from 'node:crypto';
import {ageFreeDay} from '../../dev/assistant/age-free-day';
import {standInModel} from '../../dev/assistant/stand-in-model';
import {
  createLocalPassStore,
  type PassStoreMode,
} from '../../dev/local-pass-store';
import {accessOf} from '../../models/assistant/access';
import {DAY_MS} from '../../models/calendar';
import {
  askAssistant,
  readDraft,
  readMessages,
  saveDraft,
} from '../../services/assistant/chat-service';
import {
  buyPass,
  fetchStatus,
  finishPurchase,
  restorePasses,
} from '../../services/assistant/pass-service';
import type {PassStore} from '../../services/ports';
import {diverWith} from '../support/assistant';
import {FAULTS} from '../support/test-link';
import {
  failWrite,
  signedInPhone,
  syncAll,
  type TestPhone,
} from '../support/test-phone';
import {serverForFile} from './server-for-file';

const server = serverForFile();
let phone: TestPhone;
let store: PassStore;
let mode: PassStoreMode;

function ask(question: string, {account, now} = phone) {
  return askAssistant(
    account,
    randomUUID(),
    {question, language: 'en', units: 'metric', context: diverWith()},
    now,
  );
}

async function passDays() {
  const {passUntil, serverTime} = await fetchStatus(phone.account);
  return passUntil && Math.round((passUntil - serverTime) / DAY_MS);
}

beforeEach(async () => {
  phone = await signedInPhone(server);
  mode = 'succeed';
  store = createLocalPassStore({mode: () => mode, now: phone.now});
});

describe('the conversation', () => {
  test('keeps its order on a second phone whose clock is behind', async () => {
    await ask('First');
    await phone.sync();
    const slow = await signedInPhone(server, phone.account.email);
    slow.clockErrorMs = -DAY_MS;
    await ask('Second', slow);
    await syncAll(slow, phone);

    expect(await readMessages(phone.account)).toMatchObject([
      {text: 'First'},
      {role: 'assistant'},
      {text: 'Second'},
      {role: 'assistant'},
    ]);
  });

  test('sends the last ten messages', async () => {
    const reply = jest
      .spyOn(standInModel, 'reply')
      .mockResolvedValue(`a${'🐠'.repeat(1500)}`);
    for (const question of '1234567') {
      await ask(question);
    }
    const {history} = reply.mock.lastCall[0];
    expect(history).toHaveLength(10);
    expect(history[0]).toEqual({role: 'user', text: '2'});
  });

  test('keeps a question until it has an answer, through a restart', async () => {
    await saveDraft(phone.account, 'Fiji? ');
    phone.setOnline(false);
    await expect(ask('Fiji?')).rejects.toMatchObject({code: 'unreachable'});
    await phone.restart();
    expect(await readMessages(phone.account)).toEqual([]);
    expect(await readDraft(phone.account)).toBe('Fiji?');

    phone.setOnline(true);
    await ask('Bali?');
    expect(await readDraft(phone.account)).toBe('Fiji?');
    await ask('Fiji?');
    expect(await readDraft(phone.account)).toBe('');
  });
});

describe('a pass', () => {
  test.each([-400, 400])(
    'and the free day gain nothing from a clock that is %i days off',
    async days => {
      await ageFreeDay(server.context, phone.account.email);
      phone.clockErrorMs = days * DAY_MS;

      expect(accessOf(await fetchStatus(phone.account)).kind).toBe('locked');
      await expect(ask('Fiji?')).rejects.toMatchObject({
        code: 'assistant_locked',
      });
      expect(await buyPass(phone.account, store)).toBe('recorded');
      expect(await passDays()).toBe(30);
    },
  );

  test.each(Object.entries(FAULTS))(
    'whose recording meets %s is recorded on the next try, and paid once',
    async (_name, fault) => {
      phone.link.route = fault;
      expect(await buyPass(phone.account, store)).toBe('notRecorded');
      expect(await buyPass(phone.account, store)).toBe('notRecorded');
      await phone.restart();
      phone.setOnline(true);

      expect(await buyPass(phone.account, store)).toBe('recorded');
      expect(await store.restore()).toHaveLength(1);
      expect(await passDays()).toBe(30);
      expect(await finishPurchase(phone.account, store)).toBeNull();
    },
  );

  test('that was sold while the app was killed is recorded afterwards', async () => {
    const purchase = () => phone.restart().then(store.purchase);
    await expect(
      buyPass(phone.account, {...store, purchase}),
    ).rejects.toThrow();

    expect(await finishPurchase(phone.account, store)).toBe('recorded');
    expect(await passDays()).toBe(30);
  });

  test('is not sold when the diver cancels, the store fails or the disk is full', async () => {
    await buyPass(phone.account, store);
    mode = 'cancel';
    expect(await buyPass(phone.account, store)).toBeNull();
    mode = 'fail';
    await expect(buyPass(phone.account, store)).rejects.toThrow('fail');
    expect(await passDays()).toBe(30);

    mode = 'succeed';
    await buyPass(phone.account, store);
    phone.beforeWrite = failWrite;
    await expect(buyPass(phone.account, store)).rejects.toThrow('disk');
    expect(await store.restore()).toHaveLength(2);
    expect(await passDays()).toBe(60);
  });

  test('is restored once, and to no second account', async () => {
    expect(await restorePasses(phone.account, store)).toBe('nothingToRestore');
    await store.purchase();
    expect(await restorePasses(phone.account, store)).toBe('recorded');
    await restorePasses(phone.account, store);
    expect(await passDays()).toBe(30);

    const other = await signedInPhone(server);
    expect(await restorePasses(other.account, store)).toBe('nothingToRestore');
  });
});
