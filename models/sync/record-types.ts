import type {z} from 'zod';
import {messageSchema} from '../assistant/message';
import {certificationSchema} from '../cards/certification';
import {insuranceSchema} from '../cards/insurance';
import {diveSchema} from '../dives/dive';
import {gearSchema, serviceRecordSchema} from '../gear/gear';
import {photoSchema} from '../photo';
import {profileSchema} from '../profile';
import {tripSchema} from '../trips/trip';

export interface RecordDefinition<Schema = z.ZodObject, Field = string> {
  schema: Schema;
  /** Fields that are valid only together, so are stamped and merged as one. */
  together?: Field[][];
  /** The field that names the record with which this one disappears. */
  parentField?: Field;
}

function define<Schema extends z.ZodObject>(
  definition: RecordDefinition<Schema, keyof Schema['shape'] & string>,
): RecordDefinition<Schema> {
  return definition;
}

/** Everything that syncs. A new entry here needs no new sync code. */
const RECORD_TYPES = {
  profile: define({schema: profileSchema}),
  dive: define({
    schema: diveSchema,
    together: [
      ['suitType', 'suitThicknessMm'],
      ['tankMaterial', 'tankLitres'],
    ],
  }),
  photo: define({schema: photoSchema, parentField: 'ownerId'}),
  gear: define({schema: gearSchema}),
  service: define({schema: serviceRecordSchema, parentField: 'gearId'}),
  certification: define({
    schema: certificationSchema,
    together: [['issuedOn', 'expiresOn']],
  }),
  insurance: define({
    schema: insuranceSchema,
    together: [['validFrom', 'validTo']],
  }),
  trip: define({schema: tripSchema, together: [['startDate', 'endDate']]}),
  message: define({schema: messageSchema}),
};

export type RecordType = keyof typeof RECORD_TYPES;
type SchemaOf<Type extends RecordType> = (typeof RECORD_TYPES)[Type]['schema'];

/** What creating a record takes: optional fields may be left out. */
export type InputOf<Type extends RecordType> = z.input<SchemaOf<Type>>;
export type DataOf<Type extends RecordType> = z.output<SchemaOf<Type>>;
export type EntityOf<Type extends RecordType> = DataOf<Type> & {id: string};

/** Changed fields. A keyed field (packing ticks) names only its changed keys; null drops one. */
export type PatchOf<Type extends RecordType> = {
  [Field in keyof DataOf<Type>]?: string extends keyof DataOf<Type>[Field]
    ? Record<string, DataOf<Type>[Field][keyof DataOf<Type>[Field]] | null>
    : DataOf<Type>[Field];
};

export function isRecordType(type: string): type is RecordType {
  return Object.hasOwn(RECORD_TYPES, type);
}

export function definitionOf(type: RecordType): RecordDefinition {
  return RECORD_TYPES[type];
}

/** The fields that share a stamp with this one, itself included. */
export function fieldsStampedWith(
  type: string,
  field: string,
): readonly string[] {
  const groups = isRecordType(type) ? definitionOf(type).together : undefined;
  return groups?.find(group => group.includes(field)) ?? [field];
}
