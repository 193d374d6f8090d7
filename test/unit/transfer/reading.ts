import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {statusOf} from '../../../models/import/candidate';
import {openQuestions} from '../../../models/import/mapping';
import {openFile, readDives} from '../../../models/import/reader';
import {runJobSync} from '../../../models/job';

export const TODAY = '2026-12-11';

export function fixture(path) {
  return readFileSync(join(__dirname, '../../fixtures', path), 'utf8');
}

export function open(text, {units = 'metric', anyTable = false} = {}) {
  return runJobSync(openFile(text, units, {anyTable}));
}

export function readOpened(file, logbook = []) {
  const result = runJobSync(readDives(file, logbook, TODAY));
  return {
    ...result,
    questions: openQuestions(file.mapping),
    dives: result.candidates.map(candidate => ({
      ...candidate.dive,
      status: statusOf(candidate),
      problems: candidate.problems,
    })),
  };
}

/** A file as the reader takes it, with its own guesses. */
export function read(text, {logbook = [], ...options} = {}) {
  return readOpened(open(text, options), logbook);
}

/** A plain dive with other or further columns. */
export function readOne(cells, options = {}) {
  const row = {Date: '2024-05-01', Depth: '18 m', Duration: '45', ...cells};
  const line = values =>
    values.map(value => `"${value.replaceAll('"', '""')}"`).join();
  return read(`${line(Object.keys(row))}\n${line(Object.values(row))}`, options)
    .dives[0];
}
