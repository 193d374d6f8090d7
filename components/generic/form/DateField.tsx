import CalendarIcon from 'lucide-react-native/icons/calendar';
import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {CalendarDate} from '../../../models/calendar';
import {Button} from '../Button';
import {useFormat} from '../hooks/use-format';
import {Sheet} from '../Sheet';
import {Calendar, type CalendarProps} from './Calendar';
import {PickerBox} from './PickerBox';
import {type FieldProps, useField} from './use-field';

interface Props<Values extends FieldValues>
  extends FieldProps<Values>, Omit<CalendarProps, 'value' | 'onPick'> {
  clearable?: boolean;
}

export function DateField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  clearable,
  ...options
}: Props<Values>): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const {value, onChange, labelling} = useField<CalendarDate, Values>({
    form,
    name,
    label,
    hint,
  });

  function renderSheet(close: () => void): ReactElement {
    function pick(date: CalendarDate | null): void {
      onChange(date);
      close();
    }
    return (
      <Sheet title={label} onClose={close}>
        <Calendar {...options} value={value} onPick={pick} />
        {clearable && value !== null && (
          <Button
            kind="secondary"
            label={t('actions.clear')}
            onPress={() => pick(null)}
          />
        )}
      </Sheet>
    );
  }

  return (
    <PickerBox
      {...labelling}
      icon={CalendarIcon}
      value={value && format.date(value)}
      renderSheet={renderSheet}
    />
  );
}
