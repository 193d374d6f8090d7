import {MINUTE_MS, SECOND_MS} from '../../models/calendar';
import type {Database} from '../database/database';
import type {Network, Unsubscribe} from '../ports';
import type {SyncService} from './sync-service';

const INTERVAL_MS = 5 * MINUTE_MS;
/** Long enough for a burst of packing ticks to travel together. */
const AFTER_SAVE_MS = 2 * SECOND_MS;

interface Options {
  db: Pick<Database, 'subscribe'>;
  sync: Pick<SyncService, 'syncNow' | 'subscribe'>;
  network: Network;
  watchForeground(listener: () => void): Unsubscribe;
}

type Timer = ReturnType<typeof setTimeout> | undefined;

/** Decides when to sync, until it is stopped. */
export function scheduleSync({
  db,
  sync,
  network,
  watchForeground,
}: Options): Unsubscribe {
  let isOnline = false;
  let afterSave: Timer;
  let retry: Timer;

  function run(): void {
    void sync.syncNow();
  }

  function runIfOnline(): void {
    if (isOnline) {
      run();
    }
  }

  // The interval and the foreground try even offline, as a phone can be wrong about that.
  const interval = setInterval(run, INTERVAL_MS);
  const subscriptions = [
    watchForeground(run),

    db.subscribe(topics => {
      if (topics.includes('edit')) {
        afterSave ??= setTimeout(() => {
          afterSave = undefined;
          runIfOnline();
        }, AFTER_SAVE_MS);
      }
    }),

    sync.subscribe(({isSyncing, retryInMs}) => {
      clearTimeout(retry);
      if (!isSyncing && retryInMs !== null) {
        retry = setTimeout(runIfOnline, retryInMs);
      }
    }),

    network.watch(isOnlineNow => {
      if (isOnlineNow !== isOnline) {
        isOnline = isOnlineNow;
        runIfOnline();
      }
    }),
  ];

  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    clearInterval(interval);
    clearTimeout(afterSave);
    clearTimeout(retry);
  };
}
