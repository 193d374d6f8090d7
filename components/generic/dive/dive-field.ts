import {useTranslation} from 'react-i18next';
import type {DiveData} from '../../../models/dives/dive';
import type {FieldProps} from '../form/use-field';
import type {Form} from '../form/use-schema-form';

export interface DiveFormProps {
  form: Form<DiveData>;
}

type Name = Exclude<keyof DiveData, 'dayPosition' | 'source'>;

/** Gives each field of a dive its label. */
export function useDiveField(
  form: Form<DiveData>,
): (name: Name) => FieldProps<DiveData> {
  const {t} = useTranslation();
  return name => ({form, name, label: t(`dive.fields.${name}`)});
}
