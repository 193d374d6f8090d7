import type {Commit} from './database';
import type {Reader} from './sql';

/** Values that never leave this device, such as drafts and the sync cursor. Null removes one. */
export type LocalValues = Record<string, unknown>;

export async function readLocalValue<Value>(
  db: Reader,
  key: string,
): Promise<Value | null> {
  const [row] = await db.query<{value: string}>(
    'SELECT value FROM local_values WHERE key = ?',
    [key],
  );
  return row ? JSON.parse(row.value) : null;
}

export function setLocalValues(values: LocalValues): Commit {
  const entries = Object.entries(values);
  return {
    statements: entries.map(([key, value]) =>
      value === null
        ? ['DELETE FROM local_values WHERE key = ?', [key]]
        : [
            'INSERT OR REPLACE INTO local_values (key, value) VALUES (?, ?)',
            [key, JSON.stringify(value)],
          ],
    ),
    topics: entries.length > 0 ? ['localValue'] : [],
  };
}
