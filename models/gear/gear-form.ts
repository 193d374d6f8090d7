import type {z} from 'zod';
import type {CalendarDate} from '../calendar';
import {isPresent} from '../collections';
import {dateUpTo, optional, problem} from '../fields';
import type {Edit} from '../sync/edits';
import {
  type GearCategory,
  type GearData,
  gearSchema,
  type ServiceRecordData,
  serviceRecordSchema,
} from './gear';
import {gearName} from './inventory';

const DETAILS = ['size', 'thicknessMm', 'serial'] as const;
type Detail = (typeof DETAILS)[number];

const CATEGORY_DETAILS: Record<GearCategory, readonly Detail[]> = {
  regulator: ['serial'],
  bcd: ['size', 'serial'],
  computer: ['serial'],
  wetsuit: ['size', 'thicknessMm'],
  mask: ['size'],
  fins: ['size'],
  tank: ['size', 'serial'],
  torch: ['serial'],
  other: DETAILS,
};

const USUALLY_SERVICED: readonly GearCategory[] = [
  'regulator',
  'bcd',
  'computer',
  'tank',
];

/** The details that fit a category, and any others that already hold a value. */
export function detailsToAsk(
  category: GearCategory,
  values: Partial<GearData>,
): Detail[] {
  return DETAILS.filter(
    detail =>
      CATEGORY_DETAILS[category].includes(detail) || isPresent(values[detail]),
  );
}

export function isUsuallyServiced(category: GearCategory): boolean {
  return USUALLY_SERVICED.includes(category);
}

export function hasInterval(item: Partial<GearData>): boolean {
  return isPresent(item.serviceIntervalMonths ?? item.serviceIntervalDives);
}

/** Such an item can never show as due, which its owner may not expect. */
export function lacksUsualInterval(item: GearData): boolean {
  return (
    !item.retired && isUsuallyServiced(item.category) && !hasInterval(item)
  );
}

/** `lastServiceOn` becomes a new item's first service record. */
export type GearFormValues = GearData & {lastServiceOn: CalendarDate | null};

export function gearFormSchema(
  today: CalendarDate,
): z.ZodType<GearFormValues, object> {
  const pastDate = optional(dateUpTo(today));
  return gearSchema
    .extend({purchasedOn: pastDate, lastServiceOn: pastDate})
    .refine(
      // "Other" alone would say nothing in a packing list.
      item => item.category !== 'other' || gearName(item) !== null,
      problem('required', 'model'),
    );
}

export function newGearEdits(
  {lastServiceOn, ...item}: GearFormValues,
  newId: () => string,
): Edit[] {
  const gearId = newId();
  const edits: Edit[] = [{type: 'gear', id: gearId, create: item}];
  if (lastServiceOn !== null) {
    edits.push({
      type: 'service',
      id: newId(),
      create: {gearId, date: lastServiceOn},
    });
  }
  return edits;
}

export function serviceFormSchema(
  today: CalendarDate,
): z.ZodType<ServiceRecordData, object> {
  return serviceRecordSchema.extend({date: dateUpTo(today)});
}
