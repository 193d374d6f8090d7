import {useEffect} from 'react';
import {type FieldPath, type FieldValues, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {FieldProblem} from '../../../models/fields';
import type {BareInputProps} from './BareInput';
import type {Labelling} from './FieldFrame';
import type {Form} from './use-schema-form';

export interface FieldProps<Values extends FieldValues> {
  form: Form<Values>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  /** The field that the keyboard's Next key moves to. */
  next?: FieldPath<Values>;
}

interface Field<Value> {
  value: Value | null;
  onChange: (value: Value | null) => void;
  labelling: Labelling;
  /** For fields that are typed into. */
  input: BareInputProps;
}

/** Ties a control to its form. `allowed` is the message for a value that the schema refuses. */
export function useField<Value, Values extends FieldValues>(
  {form, name, label, hint, next}: FieldProps<Values>,
  allowed?: string,
): Field<Value> {
  const {t} = useTranslation();
  const {field, fieldState, formState} = useController({
    control: form.control,
    name,
  });
  const {isSubmitted} = formState;
  const value: Value | null = field.value ?? null;

  // A rule between two fields, such as end after start, can be put right in the other one.
  const breaksRule = fieldState.error?.type === 'custom';
  useEffect(
    () =>
      breaksRule ? form.watch(() => form.trigger(name)).unsubscribe : undefined,
    [breaksRule, form, name],
  );

  function describeError(): string | undefined {
    if (!fieldState.error) {
      return undefined;
    }
    if (fieldState.error.type === 'custom') {
      return t(`errors.${fieldState.error.message as FieldProblem}`);
    }
    return value === null
      ? t('errors.required')
      : (allowed ?? t('errors.invalid'));
  }

  function onChange(changed: Value | null): void {
    field.onChange(changed);
    // An error can be mended in another field, as an end pressure's is by raising the start.
    if (isSubmitted) {
      void form.trigger();
    }
  }

  return {
    value,
    onChange,
    labelling: {label, hint, error: describeError()},
    input: {
      ref: field.ref,
      enterKeyHint: next ? 'next' : 'done',
      ...(next && {
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(next),
      }),
    },
  };
}
