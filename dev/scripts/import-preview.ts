import {readFileSync, statSync} from 'node:fs';
import {resolve} from 'node:path';
import {parseArgs} from 'node:util';
import {localDateAt} from '../../models/calendar';
import {statusOf} from '../../models/import/candidate';
import {openQuestions} from '../../models/import/mapping';
import {openFile, readDives} from '../../models/import/reader';
import {
  FileRefusal,
  MAX_FILE_BYTES,
  STATED_LIMITS,
} from '../../models/import/refusal';
import {runJobSync} from '../../models/job';
import {i18n} from '../../translation';

function preview(): object {
  const {values, positionals} = parseArgs({
    options: {imperial: {type: 'boolean'}},
    allowPositionals: true,
  });
  const [name, ...others] = positionals;
  if (!name || others.length > 0) {
    throw new Error('Usage: npm run -s import:preview -- FILE [--imperial]');
  }
  // npm runs scripts from the project's root, wherever it was called.
  const path = resolve(process.env.INIT_CWD ?? '', name);
  if (statSync(path).size > MAX_FILE_BYTES) {
    throw new FileRefusal('tooLarge');
  }

  const file = runJobSync(
    openFile(
      readFileSync(path, 'utf8'),
      values.imperial ? 'imperial' : 'metric',
    ),
  );
  const {candidates} = runJobSync(readDives(file, [], localDateAt(Date.now())));
  return {
    dives: candidates.map(candidate => ({
      number: candidate.number,
      ...candidate.dive,
      status: statusOf(candidate),
      problems: candidate.problems,
    })),
    questions: openQuestions(file.mapping),
  };
}

try {
  console.log(JSON.stringify(preview(), null, 2));
} catch (error) {
  console.error(
    error instanceof FileRefusal
      ? i18n.t(`transfer.refusals.${error.reason}`, STATED_LIMITS)
      : (error as Error).message,
  );
  process.exitCode = 1;
}
