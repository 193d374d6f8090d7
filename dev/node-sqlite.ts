import Sqlite from 'better-sqlite3';
import type {SqlDriver, Statement} from '../services/ports';

/** Runs the app's own SQL in Node, for tests, benchmarks and scripts. */
export function openNodeSqlite(
  source: string | Buffer = ':memory:',
): SqlDriver & {connection: Sqlite.Database} {
  const connection = new Sqlite(source);
  const runAll = connection.transaction((statements: readonly Statement[]) => {
    for (const [sql, params = []] of statements) {
      connection.prepare(sql).run(...params);
    }
  });
  return {
    connection,
    // Android binds a query's parameters as text, so SQL that passes here passes there.
    query: async <Row>(sql: string, params: Statement[1] = []) =>
      connection
        .prepare<string[], Row>(sql)
        .all(...params.map(value => String(value ?? ''))),
    batch: async statements => runAll(statements),
  };
}
