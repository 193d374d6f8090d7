import {carriesSame} from '../../models/dives/carry-over';
import type {DayDraft, DraftDive} from '../../models/dives/day-draft';
import type {DiveData} from '../../models/dives/dive';
import type {Unfinished} from '../../models/fields';
import type {Quantity} from '../../models/units';
import {type Formatter, joinFacts} from '../../translation/formatter';

type Values = Unfinished<DiveData>;

/** A field may hold half-typed text, which is left out. */
const numeric = (value: unknown): number | null =>
  typeof value === 'number' ? value : null;

function measured(
  format: Formatter,
  quantity: Quantity,
  value: unknown,
): string | null {
  return format.quantity(quantity, numeric(value));
}

export function essentialsSummary(
  format: Formatter,
  {maxDepthM, bottomTimeMin, comfort}: Values,
): string {
  return joinFacts(
    measured(format, 'depth', maxDepthM),
    measured(format, 'duration', bottomTimeMin),
    comfort && format.t(`diveForm.felt.${comfort}`),
  );
}

export function carriedSummary(format: Formatter, values: Values): string {
  const {
    location,
    waterType,
    suitType = null,
    tankMaterial = null,
    gas = null,
    buddy,
  } = values;
  const lines = [
    joinFacts(
      location,
      measured(format, 'temperature', values.waterTempC),
      waterType && format.t(`dive.waters.${waterType}`),
    ),
    joinFacts(
      format.suit({suitType, suitThicknessMm: numeric(values.suitThicknessMm)}),
      measured(format, 'lead', values.leadKg),
    ),
    joinFacts(
      format.tank({tankMaterial, tankLitres: numeric(values.tankLitres)}),
      format.gas(gas),
      buddy && format.t('dive.withBuddy', {buddy}),
    ),
  ];
  return lines.filter(Boolean).join('\n');
}

/** Where a dive's carried values came from, for as long as they are unchanged. */
export function carriedTitle(
  format: Formatter,
  draft: DayDraft,
  {id, carried, values}: DraftDive,
  previousOrdinal: number,
): string {
  const {t} = format;
  if (carriesSame(carried, {}) || !carriesSame(carried, values)) {
    return t('diveForm.waterAndKit');
  }
  const origin = id === draft.entries[0]?.id ? draft.start.origin : null;
  if (origin?.kind === 'trip') {
    return t('diveForm.fromTrip', {destination: origin.destination});
  }
  return origin && origin.date !== draft.date
    ? t('diveForm.sameAsDay', {date: format.date(origin.date, 'dayAndMonth')})
    : t('diveForm.sameAsDive', {number: previousOrdinal});
}
