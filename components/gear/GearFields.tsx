import {type ReactElement, useMemo} from 'react';
import {useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {chunk} from '../../models/collections';
import {
  type GearCategory,
  SERVICE_DIVES,
  SERVICE_MONTHS,
} from '../../models/gear/gear';
import {
  detailsToAsk,
  type GearFormValues,
  hasInterval,
  isUsuallyServiced,
} from '../../models/gear/gear-form';
import {Disclosure} from '../generic/Disclosure';
import {DateField} from '../generic/form/DateField';
import {NumberField, QuantityField} from '../generic/form/NumberField';
import {TextField} from '../generic/form/TextField';
import type {FieldProps} from '../generic/form/use-field';
import type {Form} from '../generic/form/use-schema-form';
import {SideBySide} from '../generic/Layout';
import {Text} from '../generic/Text';

interface Props {
  form: Form<GearFormValues>;
  category: GearCategory;
  isNew: boolean;
}

type Asked = Exclude<keyof GearFormValues, 'addedOn' | 'retired'>;

export function GearFields({form, category, isNew}: Props): ReactElement {
  const {t} = useTranslation();
  const {errors} = useFormState({control: form.control});
  // Settled per category, so that a field does not vanish while it is being emptied.
  const details = useMemo(
    () => detailsToAsk(category, form.getValues()),
    [category, form],
  );
  const typingOrder: Asked[] = ['make', 'model', ...details];

  function field(name: Asked): FieldProps<GearFormValues> {
    const next = typingOrder.includes(name)
      ? typingOrder[typingOrder.indexOf(name) + 1]
      : undefined;
    const label =
      name === 'model' && category === 'other' ? 'modelOrName' : name;
    return {form, name, next, label: t(`gear.fields.${label}`)};
  }

  function typedField(name: Asked): ReactElement {
    return name === 'thicknessMm' ? (
      <QuantityField key={name} {...field(name)} quantity="thickness" />
    ) : (
      <TextField
        key={name}
        {...field(name)}
        autoCapitalize={
          name === 'make' || name === 'model' ? 'words' : 'characters'
        }
      />
    );
  }

  return (
    <>
      {chunk(typingOrder, 2).map(pair => (
        <SideBySide key={pair[0]}>{pair.map(typedField)}</SideBySide>
      ))}
      <DateField {...field('purchasedOn')} clearable startsWithYear />
      <Disclosure
        key={category}
        title={t('gear.interval.title')}
        initiallyOpen={
          isUsuallyServiced(category) || hasInterval(form.getValues())
        }
        hasError={Boolean(
          errors.serviceIntervalMonths ??
          errors.serviceIntervalDives ??
          errors.lastServiceOn,
        )}>
        <Text variant="secondary" color="quiet">
          {t('gear.interval.hint')}
        </Text>
        <SideBySide>
          <NumberField
            {...field('serviceIntervalMonths')}
            next="serviceIntervalDives"
            range={SERVICE_MONTHS}
          />
          <NumberField
            {...field('serviceIntervalDives')}
            range={SERVICE_DIVES}
          />
        </SideBySide>
        {isNew && (
          <DateField
            {...field('lastServiceOn')}
            hint={t('gear.interval.lastServiceHint')}
            clearable
          />
        )}
      </Disclosure>
    </>
  );
}
