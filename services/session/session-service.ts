import {z} from 'zod';
import {emailSchema, type Grant} from '../../models/api';
import type {Language} from '../../models/language';
import {createQueue} from '../../models/queue';
import {type Account, openAccount} from '../account';
import {ApiError} from '../backend/api-error';
import {redeemCode, revokeGrant, sendCode} from '../backend/auth-api';
import {forgetSignIn, readSignIn, saveSignIn} from '../backend/saved-sign-in';
import {NO_COMMIT} from '../database/database';
import type {Adapters} from '../ports';
import {claimDatabase, eraseStorage, handOverDatabase} from './account-storage';

export type Session =
  | {phase: 'signedOut'; email: string | null; expired: boolean}
  /** The email's account on the server is not the one whose data this phone holds. */
  | {phase: 'accountChanged'; email: string}
  | {phase: 'signedIn'; email: string; account: Account}
  /** The keychain or the database would not open. */
  | {phase: 'failed'; email: null};

export type AccountChangeChoice = 'upload' | 'erase';

export interface SessionService {
  /** Picks up the saved sign-in, without the network. */
  restore(): Promise<void>;
  /** Lets queued writes finish, then aborts the account's requests and rejects its later writes. */
  close(): Promise<void>;
  requestCode(email: string, language: Language): Promise<void>;
  verifyCode(email: string, code: string): Promise<void>;
  resolveAccountChange(choice: AccountChangeChoice): Promise<void>;
  /** Clears this phone, whether or not everything has synced. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
}

interface Options {
  adapters: Pick<
    Adapters,
    'apiUrl' | 'databases' | 'files' | 'notifier' | 'secrets' | 'transfer'
  >;
  now(): number;
  /** Awaited, so a call resolves only when its outcome is in place. */
  onChange(session: Session): void | Promise<void>;
}

interface Opened {
  account: Account;
  accountId: string;
}

function normalised(email: string): string {
  const address = emailSchema.safeParse(email);
  if (!address.success) {
    throw new ApiError('invalid_request', 'That is not an email address.');
  }
  return address.data;
}

export function createSessionService({
  adapters,
  now,
  onChange,
}: Options): SessionService {
  const {apiUrl, secrets, notifier} = adapters;
  // One change of session at a time, so that an expiry can't cut into a sign-out.
  const inTurn = createQueue();
  let opened: Opened | null = null;
  let lifetime = new AbortController();

  function close(): void {
    lifetime.abort();
    lifetime = new AbortController();
    opened = null;
  }

  async function expire(email: string, signal: AbortSignal): Promise<void> {
    if (opened && !signal.aborted) {
      // The database stays writable, so that a form on its way out can keep its draft.
      opened = null;
      // If this is not saved, the next start meets the same refusal.
      await saveSignIn(secrets, {email, grant: null}).catch(() => {});
      await onChange({phase: 'signedOut', email, expired: true});
    }
  }

  async function open(email: string, grant: Grant): Promise<Session> {
    const {signal} = lifetime;
    const account = await openAccount({
      adapters,
      email,
      grant,
      signal,
      now,
      saveGrant: renewed => saveSignIn(secrets, {email, grant: renewed}),
      onExpired: () => inTurn(() => expire(email, signal)),
    });
    opened = {account, accountId: grant.accountId};
    return (await claimDatabase(account.db, grant.accountId))
      ? {phase: 'signedIn', email, account}
      : {phase: 'accountChanged', email};
  }

  async function restore(): Promise<void> {
    close();
    try {
      const saved = await readSignIn(secrets);
      await onChange(
        saved?.grant
          ? await open(saved.email, saved.grant)
          : {
              phase: 'signedOut',
              email: saved?.email ?? null,
              expired: saved !== null,
            },
      );
    } catch {
      close();
      await onChange({phase: 'failed', email: null});
    }
  }

  /** Closes the account for `change`, then shows whatever is left, also after a failure. */
  async function whileClosed(change: () => Promise<void>): Promise<void> {
    close();
    await change().finally(restore);
  }

  async function clearPhone(email: string | undefined): Promise<void> {
    if (email) {
      await eraseStorage(adapters, email);
    }
    await notifier.cancelAll();
    await forgetSignIn(secrets);
  }

  async function signOut(): Promise<void> {
    // Signing out is the only way to remove an unreadable keychain entry.
    const saved = await readSignIn(secrets).catch(() => null);
    const email = opened?.account.email ?? saved?.email;
    // Local data goes first, as the app may be killed during the request.
    await whileClosed(() => clearPhone(email));
    if (saved?.grant) {
      // Offline, the tokens are not revoked, and expire on the server unused.
      await revokeGrant(apiUrl, saved.grant).catch(() => {});
    }
  }

  function withOpened(task: (current: Opened) => Promise<void>): Promise<void> {
    return inTurn(async () => {
      if (opened) {
        await task(opened);
      }
    });
  }

  return {
    restore: () => inTurn(restore),

    close: () =>
      withOpened(async ({account}) => {
        await account.db.write(async () => NO_COMMIT);
        close();
      }),

    requestCode: async (email, language) =>
      sendCode(apiUrl, {email: normalised(email), language}),

    verifyCode: (typedEmail, code) =>
      inTurn(async () => {
        const email = normalised(typedEmail);
        const grant = await redeemCode(apiUrl, {email, code});
        await whileClosed(async () => {
          const previous = await readSignIn(secrets);
          if (previous && previous.email !== email) {
            await notifier.cancelAll();
          }
          await saveSignIn(secrets, {email, grant});
        });
      }),

    resolveAccountChange: choice =>
      withOpened(({account, accountId}) =>
        choice === 'upload'
          ? handOverDatabase(account.db, accountId).then(restore)
          : whileClosed(() => eraseStorage(adapters, account.email)),
      ),

    signOut: () => inTurn(signOut),

    deleteAccount: () =>
      withOpened(async ({account}) => {
        await account.api.delete('/account', z.null());
        await whileClosed(() => clearPhone(account.email));
      }),
  };
}
