import {DAY_MS} from '../../models/calendar';
import {newEmail} from '../support/api-client';
import {newDive} from '../support/local-data';
import {FAULTS} from '../support/test-link';
import {
  createTestPhone,
  failWrite,
  signedInPhone,
  syncAll,
} from '../support/test-phone';
import {countDives, withTwoPhones} from './fixture';

const fixture = withTwoPhones();
const {edit, later, diveOn, agreedDive} = fixture;

const SIGNED_OUT = {phase: 'signedOut', email: null, expired: false};
const REMINDER = {
  id: 'policy',
  title: 'Insurance',
  body: 'Ends soon',
  atEpochMs: 1,
};

const leftOn = ({disk}) => [
  ...disk.databases.keys(),
  ...disk.files.keys(),
  ...disk.secrets.keys(),
  ...disk.reminders,
];

async function expire(phone) {
  later(181 * DAY_MS);
  await phone.trySync();
}

test('an address is the same diver however it is typed', async () => {
  const {a, server} = fixture;
  const {email} = a.account;
  const phone = await createTestPhone(server);
  const typed = ` ${email.toUpperCase()} `;
  await phone.session.requestCode(typed, 'en');
  await phone.session.verifyCode(typed, server.codeFor(email));
  expect(phone.account.email).toBe(email);
  expect([...phone.disk.databases.keys()]).toEqual([
    ...a.disk.databases.keys(),
  ]);
});

test('renewed tokens survive a restart', async () => {
  const {a} = fixture;
  for (let day = 0; day < 3; day += 1) {
    later(DAY_MS);
    expect(await a.trySync()).toBe(true);
    await a.restart();
  }
});

test('a database that will not open can be tried again', async () => {
  const {a} = fixture;
  jest
    .spyOn(a.adapters.databases, 'open')
    .mockRejectedValueOnce(new Error('Locked'));
  await a.session.restore();
  expect(a.state.phase).toBe('failed');
  await a.session.restore();
  expect(await countDives(a)).toBe(1);
});

test('the logbook opens on a full disk', async () => {
  const {a} = fixture;
  a.beforeWrite = failWrite;
  await a.restart();
  expect(await countDives(a)).toBe(1);
});

describe('an expired sign-in', () => {
  test('hides the data until the same email resumes it', async () => {
    const {a, b} = fixture;
    const {email} = a.account;
    await edit(a, {notes: 'Unsynced'});
    await expire(a);
    expect(a.state).toEqual({phase: 'signedOut', email, expired: true});
    await a.restart();
    expect(a.state).toEqual({phase: 'signedOut', email, expired: true});

    await a.signIn(email);
    await b.signIn(email);
    expect(await agreedDive()).toMatchObject({notes: 'Unsynced'});
  });

  test('shows another email nothing, and outlasts its sign-out', async () => {
    const {a, dive} = fixture;
    const {email} = a.account;
    const photoId = await a.addPhoto(dive);
    a.disk.reminders = [REMINDER];
    await expire(a);

    await a.signIn(newEmail());
    await a.sync();
    expect([
      await countDives(a),
      await a.account.photos.uriOf(photoId),
      a.disk.reminders,
    ]).toEqual([0, null, []]);

    await a.session.signOut();
    await a.signIn(email);
    expect(await a.account.photos.bytesOf(photoId)).not.toBeNull();
  });

  test('that the last sync before a sign-out meets does not stop the sign-out', async () => {
    const {a} = fixture;
    await expire(a);
    await a.session.signOut();
    expect([a.state, leftOn(a)]).toEqual([SIGNED_OUT, []]);
  });
});

describe('signing out', () => {
  test('revokes the tokens and clears the phone; signing in brings all back', async () => {
    const {a, dive, server} = fixture;
    const {email} = a.account;
    const photoId = await a.addPhoto(dive);
    a.disk.reminders = [REMINDER];
    await a.sync();
    const grant = await a.grant();

    await a.session.signOut();
    expect([a.state, leftOn(a)]).toEqual([SIGNED_OUT, []]);
    expect((await server.post('/auth/refresh', grant)).status).toBe(401);

    await a.signIn(email);
    await a.sync();
    expect(await diveOn(a)).toMatchObject(dive.create);
    expect(await a.account.photos.uriOf(photoId)).not.toBeNull();
  });

  test('works offline', async () => {
    const {a} = fixture;
    a.setOnline(false);
    await a.session.signOut();
    expect([a.state, leftOn(a)]).toEqual([SIGNED_OUT, []]);
  });

  test('clears the phone before it waits for the server', async () => {
    const {a, dive} = fixture;
    await a.addPhoto(dive);
    let stateDuringRequest;
    a.link.route = call => {
      stateDuringRequest = [a.state, leftOn(a)];
      return call.forward();
    };
    await a.session.signOut();
    expect(stateDuringRequest).toEqual([SIGNED_OUT, []]);
  });

  test('that cannot erase the database leaves a working sign-in', async () => {
    const {a} = fixture;
    jest
      .spyOn(a.adapters.databases, 'remove')
      .mockRejectedValueOnce(new Error('Locked'));
    await expect(a.session.signOut()).rejects.toThrow('Locked');
    expect(await a.trySync()).toBe(true);
  });

  test('clears an open account although the keychain cannot be read', async () => {
    const {a} = fixture;
    a.disk.secrets.set('signIn', 'not JSON');
    await a.session.signOut();
    expect([a.state, leftOn(a)]).toEqual([SIGNED_OUT, []]);
  });

  test('recovers from a start with an unreadable keychain, and keeps unsynced edits', async () => {
    const {a} = fixture;
    const {email} = a.account;
    await edit(a, {notes: 'Unsynced'});
    a.disk.secrets.set('signIn', 'not JSON');
    await a.restart();
    expect(a.state.phase).toBe('failed');

    await a.session.signOut();
    await a.signIn(email);
    expect(await diveOn(a)).toMatchObject({notes: 'Unsynced'});
  });

  test.each(['/sync', '/auth/refresh', '/photos/'])(
    'while %s answers leaves nothing behind',
    async path => {
      const {a, b, dive} = fixture;
      const photoId = await a.addPhoto(dive);
      await syncAll(a, b);
      later(DAY_MS);
      const {sync, photos} = b.account;
      let signingOut;
      b.link.once(
        call => call.path.startsWith(path),
        call =>
          call.forward().finally(() => (signingOut = b.session.signOut())),
      );
      await sync.syncNow();
      await photos.uriOf(photoId);
      await signingOut;
      expect([b.state, leftOn(b)]).toEqual([SIGNED_OUT, []]);
    },
  );
});

describe('deleting the account', () => {
  test.each(['lostRequest', 'hotelPage'])(
    'keeps everything after %s',
    async fault => {
      const {a} = fixture;
      a.link.route = FAULTS[fault];
      await expect(a.session.deleteAccount()).rejects.toMatchObject({
        code: 'unreachable',
      });
      expect(await countDives(a)).toBe(1);
    },
  );

  test.each([
    ['upload', 2],
    ['erase', 0],
  ] as const)(
    'clears that phone, and another may then %s its copy',
    async (choice, diveCount) => {
      const {a, b, dive, server} = fixture;
      const {email} = a.account;
      const photoId = await b.addPhoto(dive);
      await b.sync();
      await b.save(newDive());
      await a.session.deleteAccount();
      expect([a.state, leftOn(a)]).toEqual([SIGNED_OUT, []]);

      await b.trySync();
      await b.signIn(email);
      await b.restart();
      expect(b.state).toEqual({phase: 'accountChanged', email});

      await b.session.resolveAccountChange(choice);
      await b.sync();
      for (const phone of [b, await signedInPhone(server, email)]) {
        expect(await countDives(phone)).toBe(diveCount);
        expect(Boolean(await phone.account.photos.uriOf(photoId))).toBe(
          choice === 'upload',
        );
      }
    },
  );
});
