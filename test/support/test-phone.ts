import {randomUUID} from 'node:crypto';
import sharp from 'sharp';
import type {PhotoOwnerType} from '../../models/photo';
import type {Edit} from '../../models/sync/edits';
import {readSignIn} from '../../services/backend/saved-sign-in';
import {
  createSessionService,
  type Session,
} from '../../services/session/session-service';
import {readQueueStatus} from '../../services/sync/queue-status';
import {newEmail} from './api-client';
import {createDisk, portsOf} from './memory-ports';
import {deliver, FAULTS, openTestLink} from './test-link';

/** The real server or the in-memory fake. */
interface Backend {
  url: string;
  codeFor(email: string): string;
}

export type TestPhone = Awaited<ReturnType<typeof createTestPhone>>;

/**
 * The app's real services over SQLite and files in memory. It has no timers,
 * so it syncs only when told to, and needs no closing.
 */
export async function createTestPhone(
  backend: Backend,
  trueTime: () => number = Date.now,
) {
  const link = await openTestLink(backend.url);
  const disk = createDisk();
  let launches = 0;

  const phone = {
    link,
    disk,
    clockErrorMs: 0,
    /** Runs before every write to the disk, and throws to fail it. */
    beforeWrite: () => {},
    state: undefined as Session,
    ...launch(),

    now: (): number => trueTime() + phone.clockErrorMs,

    get account() {
      if (phone.state.phase !== 'signedIn') {
        throw new Error(`The phone is ${phone.state.phase}.`);
      }
      return phone.state.account;
    },

    grant: async () => (await readSignIn(phone.adapters.secrets))?.grant,

    async signIn(email: string) {
      await phone.session.requestCode(email, 'en');
      await phone.session.verifyCode(email, backend.codeFor(email));
    },

    /** Kills the app and starts it again. What was running can write no more. */
    async restart() {
      Object.assign(phone, launch());
      await phone.session.restore();
    },

    setOnline(isOnline: boolean) {
      link.route = isOnline ? deliver : FAULTS.lostRequest;
    },

    save: (...edits: Edit[]) => phone.account.records.save(edits),
    queue: () => readQueueStatus(phone.account),

    /** Tells whether the run finished. */
    async trySync() {
      const {sync} = phone.account;
      await sync.syncNow();
      if (link.errors.length > 0) {
        throw link.errors.shift();
      }
      return !sync.status().failed;
    },

    async sync() {
      if (!(await phone.trySync())) {
        throw new Error('The sync failed.');
      }
    },

    /** Puts a real JPEG in the picker's cache. */
    async pickPhoto({width = 64, height = 48} = {}) {
      const uri = `cache:///${randomUUID()}.jpg`;
      const image = sharp({
        create: {width, height, channels: 3, background: 'teal'},
      });
      disk.pickerCache.set(uri, Uint8Array.from(await image.jpeg().toBuffer()));
      return {uri, width, height};
    },

    /** Picks, keeps and saves a photo, and gives its id. */
    async addPhoto(owner: {type: PhotoOwnerType; id: string}) {
      const {id, ...size} = await phone.account.photos.keep(
        await phone.pickPhoto(),
      );
      const createdAt = new Date(phone.now()).toISOString();
      await phone.save({
        type: 'photo',
        id,
        create: {ownerType: owner.type, ownerId: owner.id, ...size, createdAt},
      });
      return id;
    },
  };

  function launch() {
    const launched = ++launches;
    const adapters = {
      apiUrl: link.url,
      ...portsOf(disk, () => {
        phone.beforeWrite();
        if (launched !== launches) {
          throw new Error('The app was killed.');
        }
      }),
    };
    const session = createSessionService({
      adapters,
      now: () => phone.now(),
      onChange(state) {
        if (launched === launches) {
          phone.state = state;
        }
      },
    });
    return {adapters, session};
  }

  await phone.session.restore();
  return phone;
}

/** A new phone, signed in and synced. */
export async function signedInPhone(
  backend: Backend,
  email = newEmail(),
  trueTime?: () => number,
) {
  const phone = await createTestPhone(backend, trueTime);
  await phone.signIn(email);
  await phone.sync();
  return phone;
}

/** Two phones of one new account. */
export async function twoPhones(backend: Backend, trueTime?: () => number) {
  const email = newEmail();
  return [
    await signedInPhone(backend, email, trueTime),
    await signedInPhone(backend, email, trueTime),
  ] as const;
}

/** Syncs each phone in turn, twice, after which all have everything. */
export async function syncAll(...phones: TestPhone[]) {
  for (const phone of [...phones, ...phones]) {
    await phone.sync();
  }
}

export function failWrite(): never {
  throw new Error('The disk is full.');
}
