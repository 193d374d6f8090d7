import {type ReactElement, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {TANK_MATERIALS} from '../../../models/dives/dive';
import {
  presetOf,
  TANK_PRESETS,
  type TankPreset,
} from '../../../models/dives/tanks';
import {ChoiceField, Select} from '../form/ChoiceField';
import {QuantityField} from '../form/NumberField';
import {useFormat} from '../hooks/use-format';
import {SideBySide} from '../Layout';
import type {Option} from '../Segments';
import {type DiveFormProps, useDiveField} from './dive-field';

type Choice = TankPreset | 'other' | null;

/** A preset, or a material and litres. */
export function TankFields({form}: DiveFormProps): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const field = useDiveField(form);
  const [tankMaterial, tankLitres] = useWatch({
    control: form.control,
    name: ['tankMaterial', 'tankLitres'],
  });
  const preset = presetOf({tankMaterial, tankLitres}) ?? null;
  const [isOther, setOther] = useState(
    !preset && Boolean(tankMaterial ?? tankLitres),
  );

  const options: Array<Option<Choice>> = [
    ...TANK_PRESETS.map(value => ({
      value,
      label: format.tank(value) ?? '',
      detail: value.name
        ? t(`dive.tankMaterials.${value.tankMaterial}`)
        : undefined,
    })),
    {value: 'other', label: t('diveForm.otherTank')},
    {value: null, label: t('common.notRecorded')},
  ];

  function choose(choice: Choice): void {
    setOther(choice === 'other');
    if (choice !== 'other') {
      form.setValue('tankMaterial', choice?.tankMaterial ?? null);
      form.setValue('tankLitres', choice?.tankLitres ?? null, {
        shouldValidate: true,
      });
    }
  }

  return (
    <>
      <Select
        label={t('dive.fields.tankMaterial')}
        options={options}
        value={isOther ? 'other' : preset}
        onChange={choose}
      />
      {isOther && (
        <SideBySide>
          <ChoiceField
            {...field('tankMaterial')}
            label={t('diveForm.material')}
            clearable
            options={TANK_MATERIALS.map(value => ({
              value,
              label: t(`dive.tankMaterials.${value}`),
            }))}
          />
          <QuantityField {...field('tankLitres')} quantity="tankVolume" />
        </SideBySide>
      )}
    </>
  );
}
