import {existsSync, rmSync} from 'node:fs';
import Sqlite from 'better-sqlite3';
import {Platform} from 'react-native';
import {SANDBOX} from './native-fs';
import {installNative} from './phone';

const connections = new Map<string, Sqlite.Database>();

/** SQLitePlugin.java goes by a statement's first word. SQLite.m gets every number as a double. */
function bind(sql: string, params: unknown[]) {
  if (Platform.OS === 'ios') {
    return params;
  }
  return /^\s*(insert|update|delete)\s/i.test(sql)
    ? params.map(value => (Number.isInteger(value) ? BigInt(value) : value))
    : params.map(value => String(value ?? ''));
}

function execute(connection: Sqlite.Database, {sql, params}) {
  const statement = connection.prepare(sql).bind(...bind(sql, params));
  if (!statement.reader) {
    return {rowsAffected: statement.run().changes};
  }
  const rows = statement.all();
  return rows.length > 0 ? {rows} : {};
}

/** Answers on a later turn, and fails with plain text. */
function bridged(method) {
  return (args, success, error) =>
    setImmediate(() => {
      let result;
      try {
        result = method(args);
      } catch (failure) {
        return error(failure.message);
      }
      success(result);
    });
}

installNative('SQLite', {
  open: bridged(({name}) => {
    const connection = new Sqlite(`${SANDBOX}/${name}`);
    connection.pragma('journal_mode = WAL');
    connections.set(name, connection);
  }),
  close: bridged(({path}) => connections.get(path).close()),
  delete: bridged(({path}) => {
    if (!existsSync(`${SANDBOX}/${path}`)) {
      throw new Error("couldn't delete database");
    }
    rmSync(`${SANDBOX}/${path}`);
  }),
  // As patched: nothing runs after a failed statement.
  backgroundExecuteSqlBatch: bridged(({dbargs, executes}) => {
    const connection = connections.get(dbargs.dbname);
    let failure;
    return executes.map(request => {
      try {
        return (
          failure ?? {type: 'success', result: execute(connection, request)}
        );
      } catch ({message}) {
        return (failure = {type: 'error', result: {message}});
      }
    });
  }),
});

afterEach(() => connections.forEach(connection => connection.close()));
