import type {Grouping, LabelKind} from '../../models/dives/labels';
import {fold} from '../../models/text';
import type {LocalData} from '../database/local-data';
import type {DiveFilter} from './logbook-service';

const SUGGESTION_COUNT = 6;

// Beside MAX(), SQLite takes a bare column from the same row: a name is spelt as it was last.

/** Names that begin with the text come first, then the most recently used. */
export async function suggestLabels(
  {db}: LocalData,
  kind: LabelKind,
  typed: string,
): Promise<string[]> {
  const text = fold(typed.trim());
  const rows = await db.query<{label: string}>(
    `SELECT label, MAX(date) AS lastUsed FROM dive_labels
    WHERE kind = ? AND instr(folded, ?) > 0 GROUP BY folded
    ORDER BY instr(folded, ?) = 1 DESC, lastUsed DESC LIMIT ${SUGGESTION_COUNT}`,
    [kind, text, text],
  );
  return rows.map(row => row.label);
}

export interface DiveGroup {
  name: string;
  diveCount: number;
  lastDiveOn: string;
}

/** Years newest first; names with the most dives first. */
export function readGroups(
  {db}: LocalData,
  grouping: Grouping,
  search: string = '',
): Promise<DiveGroup[]> {
  if (grouping === 'year') {
    return db.query(
      `SELECT substr(date, 1, 4) AS name, COUNT(*) AS diveCount, MAX(date) AS lastDiveOn
      FROM dives GROUP BY name ORDER BY name DESC`,
    );
  }
  return db.query(
    `SELECT label AS name, COUNT(*) AS diveCount, MAX(date) AS lastDiveOn FROM dive_labels
    WHERE kind = ? AND instr(folded, ?) > 0 GROUP BY folded ORDER BY diveCount DESC, folded`,
    [grouping, fold(search.trim())],
  );
}

export function filterOfGroup(grouping: Grouping, name: string): DiveFilter {
  return grouping === 'year'
    ? {from: `${name}-01-01`, to: `${name}-12-31`}
    : {label: {kind: grouping, name}};
}
