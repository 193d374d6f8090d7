import {z} from 'zod';
import type {Fields, Json, SyncRecord} from './protocol';
import {
  type DataOf,
  definitionOf,
  isRecordType,
  type RecordType,
} from './record-types';

/** Deletion is a field like any other, so the later of an edit and a deletion wins. */
export const DELETED_AT = 'deletedAt';

/** `packed: {mask: true}` travels as `packed.mask`, so that each tick merges alone. */
const KEY_SEPARATOR = '.';

interface Layout {
  /** Each plain field, with what it reads as when absent. */
  defaults: Array<[field: string, value: unknown]>;
  keyedFields: string[];
}

const layouts = new Map<RecordType, Layout>();

function layoutOf(type: RecordType): Layout {
  let layout = layouts.get(type);
  if (!layout) {
    layout = {defaults: [], keyedFields: []};
    for (const [field, schema] of Object.entries(
      definitionOf(type).schema.shape,
    )) {
      if (
        schema instanceof z.ZodDefault &&
        schema.unwrap() instanceof z.ZodRecord
      ) {
        layout.keyedFields.push(field);
      } else {
        layout.defaults.push([field, z.safeParse(schema, undefined).data]);
      }
    }
    layouts.set(type, layout);
  }
  return layout;
}

/** The app's view of a record, or of a patch, as the fields that sync. */
export function toFields(type: RecordType, data: object): Fields {
  const {keyedFields} = layoutOf(type);
  const fields: Fields = {};
  for (const [field, value] of Object.entries(data)) {
    if (keyedFields.includes(field)) {
      for (const [key, entry] of Object.entries<Json>(value ?? {})) {
        fields[field + KEY_SEPARATOR + key] = entry;
      }
    } else if (value !== undefined) {
      fields[field] = value;
    }
  }
  return fields;
}

/** Synced fields as the app sees them: defaults filled in, unknown fields left out. */
export function fromFields<Type extends RecordType>(
  type: Type,
  fields: Fields,
): DataOf<Type> {
  const {defaults, keyedFields} = layoutOf(type);
  const data: Record<string, unknown> = {};
  for (const [field, fallback] of defaults) {
    data[field] = fields[field] ?? fallback;
  }
  for (const field of keyedFields) {
    const prefix = field + KEY_SEPARATOR;
    data[field] = Object.fromEntries(
      Object.entries(fields)
        .filter(([name, value]) => name.startsWith(prefix) && value !== null)
        .map(([name, value]) => [name.slice(prefix.length), value]),
    );
  }
  return data as DataOf<Type>;
}

export function isDeleted({data}: Pick<SyncRecord, 'data'>): boolean {
  return Boolean(data[DELETED_AT]);
}

export function parentIdOf({type, data}: SyncRecord): string | null {
  const field = isRecordType(type) ? definitionOf(type).parentField : undefined;
  const parentId = field && data[field];
  return typeof parentId === 'string' ? parentId : null;
}
