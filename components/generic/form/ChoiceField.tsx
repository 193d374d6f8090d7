import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ChoiceSheet} from '../ChoiceSheet';
import {type Option, Segments} from '../Segments';
import {SwitchRow} from '../SwitchRow';
import {FieldFrame, type Labelling} from './FieldFrame';
import {PickerBox} from './PickerBox';
import {type FieldProps, useField} from './use-field';

interface SelectProps<Value> extends Labelling {
  options: ReadonlyArray<Option<Value>>;
  value: Value | null;
  onChange: (value: Value) => void;
  /** Adds a way back to "not recorded". */
  onClear?: () => void;
}

/** A choice from a sheet that is not tied to a form. */
export function Select<Value>({
  options,
  value,
  onChange,
  onClear,
  ...labelling
}: SelectProps<Value>): ReactElement {
  const {t} = useTranslation();
  const none = {value: null, label: t('common.notRecorded')};
  const chosen = options.find(option => option.value === value)?.label;
  return (
    <PickerBox
      {...labelling}
      value={value === null ? null : chosen}
      placeholder={chosen}
      renderSheet={close => (
        <ChoiceSheet<Value | null>
          title={labelling.label}
          options={onClear ? [...options, none] : options}
          value={value}
          onChange={choice =>
            onClear && choice === null ? onClear() : onChange(choice as Value)
          }
          onClose={close}
        />
      )}
    />
  );
}

interface Props<Values extends FieldValues, Value> extends FieldProps<Values> {
  options: ReadonlyArray<Option<Value>>;
  /** Lets the diver go back to "not recorded". */
  clearable?: boolean;
}

export function ChoiceField<Values extends FieldValues, Value>({
  options,
  clearable,
  ...field
}: Props<Values, Value>): ReactElement {
  const {value, onChange, labelling} = useField<Value, Values>(field);
  return (
    <Select
      {...labelling}
      options={options}
      onClear={clearable ? () => onChange(null) : undefined}
      value={value}
      onChange={onChange}
    />
  );
}

export function SegmentField<Values extends FieldValues, Value>({
  options,
  clearable,
  ...field
}: Props<Values, Value>): ReactElement {
  const {value, onChange, labelling} = useField<Value, Values>(field);
  return (
    <FieldFrame {...labelling}>
      <Segments
        label={field.label}
        options={options}
        value={value}
        onChange={chosen =>
          onChange(clearable && chosen === value ? null : chosen)
        }
      />
    </FieldFrame>
  );
}

export function SwitchField<Values extends FieldValues>(
  field: FieldProps<Values>,
): ReactElement {
  const {value, onChange} = useField<boolean, Values>(field);
  return (
    <SwitchRow
      title={field.label}
      subtitle={field.hint}
      value={value ?? false}
      onChange={onChange}
    />
  );
}
