import type {Pool} from 'pg';
import {transaction} from '../../server/database';

/** Each table's rows as JSON text, parents before the tables that refer to them. */
export type Dump = Record<string, string>;

export async function dumpDatabase(pool: Pool): Promise<Dump> {
  const {rows: tables} = await pool.query(
    `SELECT relname FROM pg_class
     WHERE relkind = 'r' AND relnamespace = 'public'::regnamespace AND relname <> 'migrations'
     ORDER BY oid`,
  );
  const columns = tables.map(
    ({relname}) =>
      `(SELECT coalesce(json_agg(t), '[]')::text FROM ${relname} t) AS ${relname}`,
  );
  return (await pool.query(`SELECT ${columns.join()}`)).rows[0];
}

export function restoreDatabase(pool: Pool, dump: Dump): Promise<void> {
  return transaction(pool, async db => {
    for (const [table, rows] of Object.entries(dump)) {
      await db.query(`DELETE FROM ${table}`);
      await db.query(
        `INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, $1)`,
        [rows],
      );
    }
  });
}
