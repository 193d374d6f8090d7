import type {TFunction} from 'i18next';
import type {Problem, ReadDive} from '../../models/import/candidate';
import type {ImportField} from '../../models/import/fields';
import {FileRefusal, STATED_LIMITS} from '../../models/import/refusal';
import {type Table, valuesOf} from '../../models/import/table';
import {type Formatter, joinFacts} from '../../translation/formatter';

const FIELD_LABELS = {
  date: 'dive.fields.date',
  entryTime: 'dive.fields.entryTime',
  site: 'dive.fields.site',
  location: 'dive.fields.location',
  maxDepth: 'dive.fields.maxDepthM',
  duration: 'dive.fields.bottomTimeMin',
  waterTemp: 'dive.fields.waterTempC',
  waterType: 'transfer.fields.waterType',
  suit: 'dive.fields.suitType',
  comfort: 'transfer.fields.comfort',
  lead: 'dive.fields.leadKg',
  leadFeel: 'transfer.fields.leadFeel',
  tank: 'dive.fields.tankMaterial',
  gas: 'dive.fields.gas',
  helium: 'transfer.fields.helium',
  startPressure: 'dive.fields.startPressureBar',
  endPressure: 'dive.fields.endPressureBar',
  buddy: 'dive.fields.buddy',
  notes: 'dive.fields.notes',
  tags: 'dive.fields.tags',
  number: 'transfer.fields.number',
  exitTime: 'transfer.fields.exitTime',
  sampleTime: 'transfer.fields.sampleTime',
  unitSystem: 'transfer.fields.unitSystem',
} as const satisfies Record<ImportField, string>;

const EXCERPT_LENGTH = 32;
const SAMPLE_COUNT = 3;

function excerpt(text: string): string {
  const letters = [...text.slice(0, EXCERPT_LENGTH * 4).replace(/\s+/g, ' ')];
  return (
    letters.slice(0, EXCERPT_LENGTH).join('') +
    (letters.length > EXCERPT_LENGTH ? '…' : '')
  );
}

export function fieldLabel(t: TFunction, field: ImportField): string {
  return t(FIELD_LABELS[field]);
}

export function columnTitle(t: TFunction, table: Table, index: number): string {
  return (
    excerpt(table.headers[index]?.title ?? '') ||
    t('transfer.columns.unnamed', {number: index + 1})
  );
}

export function sampleValues(table: Table, index: number): string {
  return joinFacts(
    ...[...new Set(valuesOf(table, index, 20))]
      .slice(0, SAMPLE_COUNT)
      .map(excerpt),
  );
}

export function problemText(t: TFunction, problem: Problem): string {
  return problem.kind === 'misshapen'
    ? t('transfer.problems.misshapen')
    : t(`transfer.problems.${problem.kind}`, {
        field: fieldLabel(t, problem.field),
        cell: excerpt(problem.cell),
      });
}

export function failureText(t: TFunction, error: unknown): string {
  return error instanceof FileRefusal
    ? t(`transfer.refusals.${error.reason}`, STATED_LIMITS)
    : t('transfer.openFailed');
}

/** All that a dive holds besides its site, date, depth and time. */
export function diveDetails(format: Formatter, dive: ReadDive): string {
  const {t} = format;
  const pressures = [dive.startPressureBar, dive.endPressureBar].map(bar =>
    format.quantity('pressure', bar),
  );
  return joinFacts(
    dive.location !== dive.site && dive.location && excerpt(dive.location),
    format.quantity('temperature', dive.waterTempC),
    dive.waterType && t(`dive.waters.${dive.waterType}`),
    format.suit(dive),
    dive.comfort && t(`dive.comforts.${dive.comfort}`),
    format.quantity('lead', dive.leadKg),
    format.tank(dive),
    format.gas(dive.gas),
    pressures.filter(Boolean).join(' → '),
    dive.buddy && t('dive.withBuddy', {buddy: excerpt(dive.buddy)}),
    excerpt(dive.tags.join(', ')),
    excerpt(dive.notes ?? ''),
  );
}
