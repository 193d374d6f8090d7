import isEqual from 'fast-deep-equal';
import {backoffMs} from '../../models/sync/backoff';
import type {ApiClient} from '../backend/api-client';
import type {Database} from '../database/database';
import type {Unsubscribe} from '../ports';
import {oneAtATime} from '../tasks';
import {readBookmark, setBookmark} from './bookmark';
import {syncRecords} from './sync-records';

export interface SyncStatus {
  isSyncing: boolean;
  /** 0 to 1 while a pull of several pages runs. */
  progress: number | null;
  lastSyncedAt: number | null;
  /** The last run did not finish. */
  failed: boolean;
  /** How soon after the last run another is worth trying, if it left work behind. */
  retryInMs: number | null;
}

export interface SyncService {
  /** Syncs what is saved by now, then the photos. Never rejects: see `status().failed`. */
  syncNow(): Promise<void>;
  status(): SyncStatus;
  subscribe(listener: (status: SyncStatus) => void): Unsubscribe;
}

interface Options {
  db: Database;
  api: ApiClient;
  /** Moves the photo files that are due, both ways. Returns the delay until the next upload retry, if any. */
  syncPhotos(): Promise<number | null>;
  now(): number;
}

export async function openSyncService({
  db,
  api,
  syncPhotos,
  now,
}: Options): Promise<SyncService> {
  const listeners = new Set<(status: SyncStatus) => void>();
  let status: SyncStatus = {
    isSyncing: false,
    progress: null,
    lastSyncedAt: (await readBookmark(db)).lastSyncedAt,
    failed: false,
    retryInMs: null,
  };
  let callers = 0;
  let failures = 0;

  function report(change: Partial<SyncStatus>): void {
    const next = {...status, ...change};
    if (!isEqual(next, status)) {
      status = next;
      listeners.forEach(listener => listener(next));
    }
  }

  function reportFailure(): false {
    failures += 1;
    report({failed: true, progress: null, retryInMs: backoffMs(failures)});
    return false;
  }

  async function exchangeRecords(): Promise<true> {
    await syncRecords({db, api, onProgress: progress => report({progress})});
    const lastSyncedAt = now();
    await db.write(async () => ({
      statements: setBookmark({...(await readBookmark(db)), lastSyncedAt}),
      topics: [],
    }));
    failures = 0;
    report({failed: false, lastSyncedAt});
    return true;
  }

  async function exchangePhotos(): Promise<void> {
    const retryInMs = await syncPhotos();
    if (!status.failed) {
      report({retryInMs});
    }
  }

  // Two lanes, so that a new dive never waits behind a slow photo.
  const runRecords = oneAtATime(() => exchangeRecords().catch(reportFailure));
  const runPhotos = oneAtATime(() => exchangePhotos().catch(reportFailure));

  return {
    async syncNow() {
      callers += 1;
      report({isSyncing: true});
      if (await runRecords()) {
        await runPhotos();
      }
      callers -= 1;
      report({isSyncing: callers > 0});
    },

    status: () => status,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
