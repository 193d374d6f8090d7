import {z} from 'zod';
import {isStorable} from './text';
import {QUANTITIES, type Quantity} from './units';

/** Messages of the product's own rules. Each is a key under `errors` in the translations. */
export type FieldProblem =
  | 'required'
  | 'unstorableText'
  | 'endBeforeStart'
  | 'inFuture'
  | 'noRoomForTags'
  | 'endAboveStart';

/** Values that are still being typed: any of them may be empty. */
export type Unfinished<Values> = {
  [Field in keyof Values]?: Values[Field] | null;
};

export const MAX_NAME_LENGTH = 200;
export const MAX_NOTES_LENGTH = 10_000;

export function problem(
  message: FieldProblem,
  field?: string,
): {message: string; path: string[]} {
  return {message, path: field ? [field] : []};
}

/** "Not recorded" is null everywhere: absent input becomes null, and null clears. */
export function optional<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}

export function text(maxLength: number = MAX_NAME_LENGTH): z.ZodString {
  return z
    .string()
    .trim()
    .min(1)
    .max(maxLength)
    .refine(isStorable, problem('unstorableText'));
}

export function measure(quantity: Quantity): z.ZodNumber {
  return z.number().min(QUANTITIES[quantity].min).max(QUANTITIES[quantity].max);
}

export const recordId = z.guid().lowercase();
export const calendarDate = z.iso.date().regex(/^(19|2\d)/);
export const clockTime = z.iso.time({precision: -1});
export const instant = z.iso.datetime();

/** For forms. Stored records take any date, as another phone's today may be this one's tomorrow. */
export function dateUpTo(today: string): typeof calendarDate {
  return calendarDate.refine(date => date <= today, problem('inFuture'));
}

/** True unless both dates are there and the end comes first. */
export function isInOrder(start: string | null, end: string | null): boolean {
  return start === null || end === null || start <= end;
}
