import {forEachInChunks, type Job} from '../job';
import type {ImportField} from './fields';
import {columnOf, type Mapping} from './mapping';
import type {Row} from './rows';
import {readDuration} from './values/durations';
import {readMeasure} from './values/numbers';

interface Group {
  row: Row;
  /** The best score so far of each extreme. */
  scores: number[];
}

/**
 * Folds a row per sample into a row per dive, which holds the deepest depth,
 * the coldest temperature, the last sample time and the first of all else.
 */
export function* groupSamples(
  rows: readonly Row[],
  mapping: Mapping,
): Job<readonly Row[]> {
  const at = (field: ImportField): number => columnOf(mapping, field);
  const [clock, number, date, entryTime] = [
    at('sampleTime'),
    at('number'),
    at('date'),
    at('entryTime'),
  ];
  const unit = mapping.columns[clock]?.timeUnit?.value;
  if (!unit) {
    return rows;
  }

  const elapsed = (cell = ''): number => readDuration(cell, unit) ?? NaN;
  const extremes: Array<[column: number, score: (cell: string) => number]> = [
    [clock, elapsed],
    [
      at('maxDepth'),
      cell => Math.abs(readMeasure(cell, 'depth')?.value ?? NaN),
    ],
    // A sensor reads 0 until it has a temperature.
    [
      at('waterTemp'),
      cell => -(readMeasure(cell, 'temperature')?.value || NaN),
    ],
  ];

  // Some files stamp each sample with its own time of day. There, as in files
  // that name no dives, the next dive begins where the clock starts again.
  const startOf = ({cells}: Row): string =>
    `${cells[date] ?? ''}${cells[entryTime] ?? ''}`;
  const changes = rows.slice(1, 500).flatMap((row, index) => {
    const before = rows[index] ?? row;
    return startOf(row) && startOf(row) !== startOf(before)
      ? [elapsed(row.cells[clock]) > elapsed(before.cells[clock])]
      : [];
  });
  const ticks = changes.filter(Boolean).length;
  const startNamesDive = date >= 0 && ticks <= Math.max(2, changes.length / 2);

  const groups = new Map<string, Group>();
  let name = '';
  let restarts = 0;
  let previous = NaN;
  yield* forEachInChunks(rows, [0, 0.3], row => {
    const ownName =
      `${row.cells[number] ?? ''} ${startNamesDive ? startOf(row) : ''}`.trim();
    name = ownName || name;
    if (!startNamesDive) {
      const time = elapsed(row.cells[clock]);
      restarts += Number(time < previous);
      previous = time;
    }
    const key = `${restarts} ${name}`;
    const group = groups.get(key) ?? {row: {...row, cells: []}, scores: []};
    groups.set(key, group);

    group.row.isMisshapen ||= row.isMisshapen;
    row.cells.forEach((cell, column) => {
      group.row.cells[column] ||= cell;
    });
    extremes.forEach(([column, scoreOf], index) => {
      const cell = row.cells[column];
      const score = cell ? scoreOf(cell) : NaN;
      if (cell && score > (group.scores[index] ?? -Infinity)) {
        group.scores[index] = score;
        group.row.cells[column] = cell;
      }
    });
  });
  return [...groups.values()].map(group => group.row);
}
