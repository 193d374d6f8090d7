import type {CalendarDate} from '../../models/calendar';
import type {Language} from '../../models/language';
import {type Quantity, UNIT_SYSTEMS} from '../../models/units';
import {type Formatter, formatterFor} from '../../translation/formatter';
import {type Field, GRID_COLUMNS} from './form';
import {type FieldKey, keyOf, type Source} from './gaps';

type FieldMaker = (
  key: FieldKey,
  value: string | null | undefined,
  span?: number,
) => Field;

/** Words the form's fields and notes the blank ones, so that the warning cannot miss any. */
export interface Writer {
  format: Formatter;
  /** Without a source, blanks go unnoted: another warning covers them. */
  fieldsFrom(source: Source | undefined): FieldMaker;
  blanksOf(source: Source): FieldKey[];
  date(date: CalendarDate | null): string | null;
  /** The shop may think in either system, whichever the diver uses. */
  inBothUnits(quantity: Quantity, stored: number | null): string | null;
}

export function createWriter(language: Language): Writer {
  const format = formatterFor(language, 'metric');
  const blanks = new Map<string, FieldKey[]>();
  const blanksOf = (source: Source): FieldKey[] =>
    blanks.get(keyOf(source)) ?? [];

  return {
    format,
    blanksOf,
    fieldsFrom:
      source =>
      (key, value = null, span = GRID_COLUMNS / 3) => {
        if (source && value === null) {
          blanks.set(keyOf(source), [...blanksOf(source), key]);
        }
        return {label: format.t(`paperwork.fields.${key}`), value, span};
      },
    date: date => date && format.date(date),
    inBothUnits: (quantity, stored) =>
      stored === null
        ? null
        : UNIT_SYSTEMS.map(units => formatterFor(language, units))
            .map(each =>
              quantity === 'lead'
                ? each.advisedLead(stored)
                : each.quantity(quantity, stored),
            )
            .join(' / '),
  };
}
