import {type ReactElement, useEffect} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {SUIT_TYPES} from '../../../models/dives/dive';
import {ChoiceField} from '../form/ChoiceField';
import {QuantityField} from '../form/NumberField';
import {SideBySide} from '../Layout';
import {type DiveFormProps, useDiveField} from './dive-field';

export function SuitFields({form}: DiveFormProps): ReactElement {
  const {t} = useTranslation();
  const field = useDiveField(form);
  const hasSuit =
    useWatch({control: form.control, name: 'suitType'}) !== 'none';

  useEffect(() => {
    const {unsubscribe} = form.watch(({suitType, suitThicknessMm}, {name}) => {
      // A thickness alone would teach the calculator nothing, and nearly always means a full suit.
      if (name === 'suitThicknessMm' && suitThicknessMm && !suitType) {
        form.setValue('suitType', 'full');
      } else if (
        name === 'suitType' &&
        (!suitType || suitType === 'none' || suitType === 'drysuit')
      ) {
        form.setValue('suitThicknessMm', null);
      }
    });
    return unsubscribe;
  }, [form]);

  return (
    <SideBySide>
      <ChoiceField
        {...field('suitType')}
        clearable
        options={SUIT_TYPES.map(value => ({
          value,
          label: t(`dive.suitTypes.${value}`),
        }))}
      />
      {hasSuit && (
        <QuantityField
          {...field('suitThicknessMm')}
          quantity="thickness"
          next="leadKg"
        />
      )}
    </SideBySide>
  );
}
