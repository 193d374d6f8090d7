import type {DatabaseFiles, SqlDriver} from '../../../services/ports';
import {requireDiskSpace} from '../device';
import type {SqliteAnswer, SqliteRequest} from './sqlite-worker';

export function createDatabaseFiles(): DatabaseFiles & {
  opened: ReadonlyMap<string, SqlDriver>;
} {
  const worker = new Worker(new URL('./sqlite-worker.ts', import.meta.url), {
    type: 'module',
  });
  const opened = new Map<string, SqlDriver>();

  // The worker answers in the order in which it was asked.
  const waiting: Array<(answer: SqliteAnswer) => void> = [];
  worker.onmessage = ({data}) => waiting.shift()?.(data);

  async function ask<Result>(request: SqliteRequest): Promise<Result> {
    worker.postMessage(request);
    const answer = await new Promise<SqliteAnswer>(resolve => {
      waiting.push(resolve);
    });
    if ('failure' in answer) {
      throw new Error(answer.failure);
    }
    return answer.result as Result;
  }

  return {
    opened,

    async open(name) {
      await ask({name, action: 'open'});
      const driver: SqlDriver = {
        query: (sql, params = []) => ask({name, action: 'query', sql, params}),
        async batch(statements) {
          requireDiskSpace();
          await ask({name, action: 'batch', statements});
        },
      };
      opened.set(name, driver);
      return driver;
    },

    async remove(name) {
      opened.delete(name);
      await ask({name, action: 'remove'});
    },
  };
}
