import {
  DatabaseError,
  Pool,
  type PoolClient,
  type QueryResultRow,
  TypeOverrides,
  types,
} from 'pg';
import type {Logger} from 'pino';
import {MINUTE_MS, SECOND_MS} from '../models/calendar';
import {ApiError} from './errors';
import {logFailure} from './logging';

/** The pool, or one connection inside a transaction. */
export type Queryable = Pool | PoolClient;

/** SQLSTATE classes: connection failure, out of resources, shutting down. */
const OUTAGE_STATE = /^(08|53|57)/;

export function createPool(databaseUrl: string, logger: Logger): Pool {
  // Versions, counts and sizes stay far below 2^53.
  const parsers = new TypeOverrides();
  parsers.setTypeParser(types.builtins.INT8, Number);

  const pool = new Pool({
    connectionString: databaseUrl,
    types: parsers,
    connectionTimeoutMillis: 10 * SECOND_MS,
    // A frozen process must not keep an account locked.
    idle_in_transaction_session_timeout: MINUTE_MS,
  });
  // A dropped connection ends the process unless both it and the pool are heard.
  pool.on('connect', client =>
    client.on('error', error => logFailure(logger, 'connection lost', error)),
  );
  pool.on('error', () => {});
  return pool;
}

export function throwUnavailable(cause: unknown): never {
  throw new ApiError('database_unavailable', 'The database is unavailable.', {
    cause,
  });
}

async function withConnection<Result>(
  pool: Pool,
  work: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect().catch(throwUnavailable);
  try {
    return await work(client);
  } finally {
    client.release();
  }
}

/** A statement with a name is planned once per connection. */
export async function query<Row extends QueryResultRow>(
  db: Queryable,
  sql: string | {name: string; text: string},
  values: unknown[] = [],
): Promise<Row[]> {
  if (db instanceof Pool) {
    return withConnection(db, client => query<Row>(client, sql, values));
  }
  try {
    return (await db.query<Row>(sql, values)).rows;
  } catch (error) {
    if (error instanceof DatabaseError && !OUTAGE_STATE.test(`${error.code}`)) {
      throw error;
    }
    throwUnavailable(error);
  }
}

export function transaction<Result>(
  pool: Pool,
  work: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  return withConnection(pool, async client => {
    try {
      await query(client, 'BEGIN');
      const result = await work(client);
      await query(client, 'COMMIT');
      return result;
    } catch (error) {
      await query(client, 'ROLLBACK');
      throw error;
    }
  });
}

/** Throws unless the database can store all of Unicode: one unsupported character would fail a whole sync page on every retry. */
export async function checkEncoding(pool: Pool): Promise<void> {
  const [row] = await query<{server_encoding: string}>(
    pool,
    'SHOW server_encoding',
  );
  const encoding = row?.server_encoding;
  // SQL_ASCII stores UTF-8 bytes without conversion.
  if (encoding !== 'UTF8' && encoding !== 'SQL_ASCII') {
    throw new Error(`the database's encoding is ${encoding}, expected UTF8`);
  }
}
