import {createQueue} from '../../models/queue';
import type {RecordType} from '../../models/sync/record-types';
import type {SqlDriver, Statement, Unsubscribe} from '../ports';
import {migrate} from './migrations';
import type {Reader} from './sql';

/**
 * What a commit changed, so that only the screens that show it read again.
 * `edit` marks the diver's own changes to records, as against pulled ones.
 */
export type Topic = RecordType | 'edit' | 'outbox' | 'photoFile' | 'localValue';

export interface Commit {
  statements: Statement[];
  topics: Topic[];
}

export const NO_COMMIT: Commit = {statements: [], topics: []};

export interface Database extends Reader {
  /** Runs `prepare`, then its statements as one batch. No other write comes between the two. */
  write(prepare: () => Commit | Promise<Commit>): Promise<void>;
  subscribe(listener: (topics: readonly Topic[]) => void): Unsubscribe;
}

export async function openDatabase(driver: SqlDriver): Promise<Database> {
  await migrate(driver);
  const listeners = new Set<(topics: readonly Topic[]) => void>();
  const enqueue = createQueue();

  return {
    query: (sql, params) => driver.query(sql, params),

    write: prepare =>
      enqueue(async () => {
        const {statements, topics} = await prepare();
        if (statements.length > 0) {
          await driver.batch(statements);
          listeners.forEach(listener => listener(topics));
        }
      }),

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
