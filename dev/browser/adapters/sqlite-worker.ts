import type {
  Database,
  PreparedStatement,
  SAHPoolUtil,
} from '@sqlite.org/sqlite-wasm';
import type {SqlValue, Statement} from '../../../services/ports';
import {openPool} from './sqlite-pool';

export type SqliteRequest = {name: string} & (
  | {action: 'open' | 'remove'}
  | {action: 'query'; sql: string; params: readonly SqlValue[]}
  | {action: 'batch'; statements: readonly Statement[]}
);
export type SqliteAnswer = {result: unknown} | {failure: string};

const FILE_SUFFIXES = ['', '-wal', '-journal'];

// The pool has no shared memory, so its write-ahead log needs the exclusive
// lock. The log stays short because each start reads all of it.
const SETTINGS = `
  PRAGMA locking_mode = EXCLUSIVE;
  PRAGMA journal_mode = WAL;
  PRAGMA wal_autocheckpoint = 200;
  PRAGMA cache_size = -32768;
  PRAGMA temp_store = MEMORY`;

const connections = new Map<string, Database>();

async function open(pool: SAHPoolUtil, name: string): Promise<void> {
  if (!connections.has(name)) {
    await pool.reserveMinimumCapacity(
      pool.getFileCount() + FILE_SUFFIXES.length * (connections.size + 1),
    );
    connections.set(name, new pool.OpfsSAHPoolDb(`/${name}`).exec(SETTINGS));
  }
}

function remove(pool: SAHPoolUtil, name: string): void {
  connections.get(name)?.close();
  connections.delete(name);
  FILE_SUFFIXES.forEach(suffix => pool.unlink(`/${name}${suffix}`));
}

function connectionTo(name: string): Database {
  const connection = connections.get(name);
  if (!connection) {
    throw new Error(`The database ${name} is not open.`);
  }
  return connection;
}

function runBatch(db: Database, statements: readonly Statement[]): void {
  const prepared = new Map<string, PreparedStatement>();
  db.transaction(() => {
    try {
      for (const [sql, params = []] of statements) {
        const statement = prepared.get(sql) ?? db.prepare(sql);
        prepared.set(sql, statement);
        if (params.length > 0) {
          statement.bind(params);
        }
        statement.stepReset().clearBindings();
      }
    } finally {
      prepared.forEach(statement => statement.finalize());
    }
  });
}

function perform(pool: SAHPoolUtil, request: SqliteRequest): unknown {
  switch (request.action) {
    case 'open':
      return open(pool, request.name);
    case 'remove':
      return remove(pool, request.name);
    case 'query':
      return connectionTo(request.name).selectObjects(
        request.sql,
        request.params,
      );
    case 'batch':
      return runBatch(connectionTo(request.name), request.statements);
  }
}

const poolOpened = openPool();

async function answer(request: SqliteRequest): Promise<SqliteAnswer> {
  try {
    return {result: await perform(await poolOpened, request)};
  } catch (error) {
    return {failure: (error as Error).message};
  }
}

let queue = Promise.resolve();
self.onmessage = ({data}: MessageEvent<SqliteRequest>) => {
  queue = queue.then(async () => self.postMessage(await answer(data)));
};
