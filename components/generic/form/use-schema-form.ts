import {zodResolver} from '@hookform/resolvers/zod';
import {
  type DefaultValues,
  type FieldValues,
  type Resolver,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type {z} from 'zod';
import type {Unfinished} from '../../../models/fields';

export type Form<Values extends FieldValues> = UseFormReturn<Values>;

/** A form that holds stored (metric) values and checks them with the record's own schema. */
export function useSchemaForm<Values extends FieldValues>(
  schema: z.ZodType<Values, FieldValues>,
  initial: Unfinished<NoInfer<Values>>,
  mode: 'onSubmit' | 'onChange' = 'onSubmit',
): Form<Values> {
  return useForm<Values>({
    mode,
    resolver: zodResolver(schema) as Resolver<Values>,
    defaultValues: initial as DefaultValues<Values>,
  });
}
