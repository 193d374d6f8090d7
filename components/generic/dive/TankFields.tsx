import {type ReactElement, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {type Tank, TANK_MATERIALS} from '../../../models/dives/dive';
import {
  presetOf,
  TANK_PRESETS,
  type TankPreset,
} from '../../../models/dives/tanks';
import {ChoiceField, Select} from '../form/ChoiceField';
import {QuantityField} from '../form/NumberField';
import type {Form} from '../form/use-schema-form';
import {useFormat} from '../hooks/use-format';
import {SideBySide} from '../Layout';
import type {Option} from '../Segments';

type Choice = TankPreset | 'other' | null;

/** A preset, or a material and litres. */
export function TankFields<Values extends Tank>(props: {
  form: Form<Values>;
}): ReactElement {
  // The form library's types cannot narrow a form to some of its fields.
  const form = props.form as unknown as Form<Tank>;
  const {t} = useTranslation();
  const format = useFormat();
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
        onClear={() => choose(null)}
      />
      {isOther && (
        <SideBySide>
          <ChoiceField
            form={form}
            name="tankMaterial"
            label={t('diveForm.material')}
            clearable
            options={TANK_MATERIALS.map(value => ({
              value,
              label: t(`dive.tankMaterials.${value}`),
            }))}
          />
          <QuantityField
            form={form}
            name="tankLitres"
            label={t('dive.fields.tankLitres')}
            quantity="tankVolume"
          />
        </SideBySide>
      )}
    </>
  );
}
