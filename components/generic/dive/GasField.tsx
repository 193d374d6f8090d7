import {type ReactElement, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {GAS_PRESETS} from '../../../models/dives/tanks';
import {FieldFrame} from '../form/FieldFrame';
import {TextField} from '../form/TextField';
import {useFormat} from '../hooks/use-format';
import {Segments} from '../Segments';
import type {DiveFormProps} from './dive-field';

const OTHER = 'other';

export function GasField({form}: DiveFormProps): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const gas = useWatch({control: form.control, name: 'gas'});
  const [isOther, setOther] = useState(
    Boolean(gas) && !GAS_PRESETS.some(preset => preset === gas),
  );
  const chosen = isOther ? OTHER : gas;
  const label = t('dive.fields.gas');
  const options = [
    ...GAS_PRESETS.map(value => ({value, label: format.gas(value) ?? value})),
    {value: OTHER, label: t('diveForm.otherGas')},
  ];

  function choose(choice: string): void {
    setOther(choice === OTHER && !isOther);
    form.setValue(
      'gas',
      choice === OTHER || choice === chosen ? null : choice,
      {shouldValidate: true},
    );
  }

  return (
    <>
      <FieldFrame label={label}>
        <Segments
          label={label}
          options={options}
          value={chosen}
          onChange={choose}
        />
      </FieldFrame>
      {isOther && (
        <TextField
          form={form}
          name="gas"
          label={t('diveForm.gasMix')}
          placeholder="EAN28"
          autoCapitalize="characters"
        />
      )}
    </>
  );
}
