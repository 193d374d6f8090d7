import type {Quantity} from '../units';

/** What a column can hold, in the order that the mapping screen offers. */
export const IMPORT_FIELDS = [
  'date',
  'entryTime',
  'site',
  'location',
  'maxDepth',
  'duration',
  'waterTemp',
  'waterType',
  'suit',
  'comfort',
  'lead',
  'leadFeel',
  'tank',
  'gas',
  'helium',
  'startPressure',
  'endPressure',
  'buddy',
  'notes',
  'tags',
  'number',
  'exitTime',
  'sampleTime',
  'unitSystem',
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

/** Fields that files spread over several columns, such as town and country. */
export const JOINED_FIELDS: readonly ImportField[] = [
  'location',
  'suit',
  'tank',
  'gas',
  'buddy',
  'notes',
  'tags',
];

export const MEASURED_FIELDS = {
  maxDepth: 'depth',
  waterTemp: 'temperature',
  lead: 'lead',
  startPressure: 'pressure',
  endPressure: 'pressure',
} as const satisfies Partial<Record<ImportField, Quantity>>;
export type MeasuredField = keyof typeof MEASURED_FIELDS;

export function isMeasured(field: ImportField | null): field is MeasuredField {
  return field !== null && field in MEASURED_FIELDS;
}

export function isTimeSpan(field: ImportField | null): boolean {
  return field === 'duration' || field === 'sampleTime';
}
