import {DAY_MS} from '../../models/calendar';
import {PROFILE_ID} from '../../models/profile';
import {createStore} from '../../store';
import {
  deleteAccount,
  requestCode,
  resolveAccountChange,
  signOut,
  skipDownload,
  startSession,
  verifyCode,
} from '../../store/session-slice';
import {chooseLanguage, chooseUnits} from '../../store/settings-slice';
import {deliver} from '../support/test-link';
import {createTestPhone, failWrite} from '../support/test-phone';
import {countDives, withTwoPhones} from './fixture';

const fixture = withTwoPhones();
const PHONE_SETTINGS = {language: 'de', units: 'metric'};

const failSyncs = call => (call.path === '/sync' ? null : deliver(call));

/** The app's store on a third phone, or on the given one after a restart. */
async function launch(samePhone?) {
  const {a, server} = fixture;
  const {email} = a.account;
  const phone = samePhone ?? (await createTestPhone(server));
  const store = createStore({...phone.adapters, locale: PHONE_SETTINGS});
  const states = [store.getState()];
  store.subscribe(() => states.push(store.getState()));
  const run = thunk => store.dispatch(thunk).unwrap();
  await run(startSession());

  async function signIn() {
    await run(requestCode(email));
    await run(verifyCode({email, code: server.codeFor(email)}));
    await sync();
  }
  const sync = () => store.services.account?.sync.syncNow();
  const phases = () => [
    ...new Set(states.splice(0).map(({session}) => session.phase)),
  ];
  return {phone, email, store, states, phases, run, signIn, sync};
}

async function chooseElsewhere(update) {
  await fixture.a.save({type: 'profile', id: PROFILE_ID, update});
  await fixture.a.sync();
}

describe('the session', () => {
  test('downloads after a sign-in, and never at a later start', async () => {
    const {phone, email, store, phases, signIn} = await launch();
    await signIn();
    expect(phases()).toEqual([
      'starting',
      'signedOut',
      'downloading',
      'signedIn',
    ]);
    expect(store.getState().session).toEqual({
      phase: 'signedIn',
      email,
      expired: false,
    });
    expect(await countDives(store.services)).toBe(1);

    phone.link.calls.length = 0;
    const again = await launch(phone);
    expect([again.phases(), phone.link.calls]).toEqual([
      ['starting', 'signedIn'],
      [],
    ]);
    expect(again.store.getState().sync).toEqual(store.getState().sync);
  });

  test.each([
    ['skipped', app => app.run(skipDownload())],
    [
      'tried again',
      app => {
        app.phone.setOnline(true);
        return app.sync();
      },
    ],
  ])('waits in a failed download until it is %s', async (_, proceed) => {
    const app = await launch();
    app.phone.link.route = failSyncs;
    await app.signIn();
    expect(app.store.getState()).toMatchObject({
      session: {phase: 'downloading'},
      sync: {failed: true, isSyncing: false},
    });
    expect((await launch(app.phone)).phases()).toEqual([
      'starting',
      'signedIn',
    ]);
    await proceed(app);
    expect(app.store.getState().session.phase).toBe('signedIn');
  });

  test('rejects with a code that a screen can word', async () => {
    const {phone, email, run, signIn} = await launch();
    const codeOf = thunk => run(thunk).catch(error => error.code);
    expect(await codeOf(requestCode('nobody'))).toBe('invalid_request');
    await run(requestCode(email));
    const code = fixture.server
      .codeFor(email)
      .replace(/^\d/, digit => `${9 - Number(digit)}`);
    expect(await codeOf(verifyCode({email, code}))).toBe('wrong_code');
    await signIn();
    phone.setOnline(false);
    expect(await codeOf(deleteAccount())).toBe('unreachable');
    phone.beforeWrite = failWrite;
    expect(await codeOf(chooseUnits('imperial'))).toBe('internal');
  });

  test('tells an expiry from a sign-out', async () => {
    const {email, store, run, signIn, sync} = await launch();
    await signIn();
    fixture.later(181 * DAY_MS);
    await sync();
    await new Promise(setImmediate);
    expect(store.getState().session).toEqual({
      phase: 'signedOut',
      email,
      expired: true,
    });
    await signIn();
    await run(signOut());
    expect(store.getState()).toMatchObject({
      session: {phase: 'signedOut', email: null, expired: false},
      sync: {lastSyncedAt: null},
    });
  });

  test('offers no account until a changed one is resolved', async () => {
    const {store, phases, run, signIn, sync} = await launch();
    await signIn();
    await fixture.b.session.deleteAccount();
    await sync();
    await signIn();
    expect([phases().at(-1), store.services.account]).toEqual([
      'accountChanged',
      null,
    ]);
    await run(resolveAccountChange('upload'));
    expect([phases().at(-1), await countDives(store.services)]).toEqual([
      'signedIn',
      1,
    ]);
  });
});

describe('the settings', () => {
  test("are the phone's until the diver chooses, and those are never written", async () => {
    const {store, signIn} = await launch();
    await signIn();
    expect(store.getState().settings).toEqual(PHONE_SETTINGS);
    expect(
      await store.services.account.records.find('profile', PROFILE_ID),
    ).toBeNull();
  });

  test('follow a choice made on another phone, and are in place before any screen', async () => {
    const {phone, store, signIn, sync} = await launch();
    await signIn();
    const chosen = {language: 'pl', units: 'imperial'};
    await chooseElsewhere(chosen);
    await sync();
    expect(store.getState().settings).toEqual(chosen);
    const {states} = await launch(phone);
    expect(
      states.find(({session}) => session.phase === 'signedIn').settings,
    ).toEqual(chosen);
  });

  test('are saved to the profile, and leave with it', async () => {
    const {store, run, signIn} = await launch();
    await signIn();
    await run(chooseUnits('imperial'));
    await run(chooseLanguage('ru'));
    const chosen = {language: 'ru', units: 'imperial'};
    expect(store.getState().settings).toEqual(chosen);
    expect(await store.services.account.records.profile()).toMatchObject(
      chosen,
    );
    await run(signOut());
    expect(store.getState().settings).toEqual(PHONE_SETTINGS);
  });

  test('take a language from the sign-in screen to the mail and the account', async () => {
    const {a, server} = fixture;
    server.clock.set(null);
    await a.signIn(a.account.email);
    await chooseElsewhere({language: 'fr', units: 'imperial'});
    const {phone, store, run, signIn} = await launch();
    await run(chooseLanguage('pl'));
    await signIn();
    expect(phone.link.calls[0].json.language).toBe('pl');
    expect(store.getState().settings).toEqual({
      language: 'pl',
      units: 'imperial',
    });
    await a.sync();
    expect(await a.account.records.profile()).toMatchObject({language: 'pl'});
  });
});
