import {chunk} from '../../models/collections';
import type {SqlDriver, SqlValue, Statement} from '../ports';

/** SQLite's limit before 3.32; Android 11 ships 3.28. */
const MAX_PARAMETERS = 999;

export type Reader = Pick<SqlDriver, 'query'>;

export function marks(count: number): string {
  return Array(count).fill('?').join(', ');
}

/** `head VALUES (…), (…)`, in as few statements as the parameter limit allows. */
export function insertRows(
  head: string,
  rows: readonly SqlValue[][],
): Statement[] {
  const width = rows[0]?.length ?? 1;
  return chunk(rows, Math.floor(MAX_PARAMETERS / width)).map(part => [
    `${head} VALUES ${Array(part.length)
      .fill(`(${marks(width)})`)
      .join(', ')}`,
    part.flat(),
  ]);
}

/** `head IN (…)` for any number of values. */
export function whereIn(
  head: string,
  values: readonly SqlValue[],
): Statement[] {
  return chunk(values, MAX_PARAMETERS).map(part => [
    `${head} IN (${marks(part.length)})`,
    part,
  ]);
}

export async function queryWhereIn<Row>(
  db: Reader,
  head: string,
  values: readonly SqlValue[],
): Promise<Row[]> {
  const parts = await Promise.all(
    whereIn(head, values).map(([sql, params]) => db.query<Row>(sql, params)),
  );
  return parts.flat();
}

/** For aggregates, which always give exactly one row. */
export async function queryRow<Row>(
  db: Reader,
  sql: string,
  params?: readonly SqlValue[],
): Promise<Row> {
  const [row] = await db.query<Row>(sql, params);
  if (row === undefined) {
    throw new Error(`No row from: ${sql}`);
  }
  return row;
}
