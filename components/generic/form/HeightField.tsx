import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {
  feetAndInches,
  INCHES_PER_FOOT,
  QUANTITIES,
  storedValue,
} from '../../../models/units';
import {useFormat} from '../hooks/use-format';
import {QuantityField} from './NumberField';
import {countTo} from './NumberGrid';
import {PickerBox} from './PickerBox';
import {TwoPartSheet} from './TwoPartSheet';
import {type FieldProps, useField} from './use-field';

const FEET = [3, 4, 5, 6, 7];

function FeetAndInchesField<Values extends FieldValues>(
  field: FieldProps<Values>,
): ReactElement {
  const format = useFormat();
  const {min, max} = QUANTITIES.height;
  const {value, onChange, labelling} = useField<number, Values>(
    field,
    format.t('errors.range', {
      min: format.quantity('height', min),
      max: format.quantity('height', max),
    }),
  );
  const height = value === null ? null : feetAndInches(value);
  return (
    <PickerBox
      {...labelling}
      value={format.quantity('height', value)}
      renderSheet={close => (
        <TwoPartSheet
          title={field.label}
          major={{
            label: format.t('common.feet'),
            values: FEET,
            chosen: height?.feet,
          }}
          minor={{
            label: format.t('common.inches'),
            values: countTo(INCHES_PER_FOOT),
            chosen: height?.inches,
          }}
          onPick={(feet, inches) =>
            onChange(
              storedValue(
                'height',
                feet * INCHES_PER_FOOT + inches,
                'imperial',
              ),
            )
          }
          onClear={() => onChange(null)}
          onClose={close}
        />
      )}
    />
  );
}

/** Centimetres, or feet and inches. */
export function HeightField<Values extends FieldValues>(
  field: FieldProps<Values>,
): ReactElement {
  return useFormat().units === 'imperial' ? (
    <FeetAndInchesField {...field} />
  ) : (
    <QuantityField {...field} quantity="height" />
  );
}
