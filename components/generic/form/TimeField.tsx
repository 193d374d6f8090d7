import Clock from 'lucide-react-native/icons/clock';
import {type ReactElement, useState} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {ClockTime} from '../../../models/calendar';
import {Button} from '../Button';
import {countTo} from './NumberGrid';
import {PickerBox} from './PickerBox';
import {TwoPartSheet} from './TwoPartSheet';
import {type FieldProps, useField} from './use-field';

const MINUTE_STEP = 5;

const twoDigits = (value: number): string => String(value).padStart(2, '0');

export function TimeField<Values extends FieldValues>(
  field: FieldProps<Values>,
): ReactElement {
  const {t} = useTranslation();
  const {value, onChange, labelling} = useField<ClockTime, Values>(field);
  const [hour, minute] = value?.split(':').map(Number) ?? [];
  const [isExact, setExact] = useState((minute ?? 0) % MINUTE_STEP !== 0);
  return (
    <PickerBox
      {...labelling}
      icon={Clock}
      value={value}
      renderSheet={close => (
        <TwoPartSheet
          title={field.label}
          major={{
            label: t('common.hour'),
            values: countTo(24),
            chosen: hour,
            show: twoDigits,
          }}
          minor={{
            label: t('common.minute'),
            values: countTo(60, isExact ? 1 : MINUTE_STEP),
            chosen: minute,
            show: twoDigits,
          }}
          onPick={(...parts) => onChange(parts.map(twoDigits).join(':'))}
          onClear={() => onChange(null)}
          onClose={close}>
          {!isExact && (
            <Button
              kind="plain"
              label={t('common.everyMinute')}
              onPress={() => setExact(true)}
            />
          )}
        </TwoPartSheet>
      )}
    />
  );
}
