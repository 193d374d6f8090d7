import CalendarIcon from 'lucide-react-native/icons/calendar';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {CalendarDate} from '../../models/calendar';
import {Chip} from '../generic/Chip';
import {Calendar} from '../generic/form/Calendar';
import {useFormat} from '../generic/hooks/use-format';
import {useToday} from '../generic/hooks/use-today';
import {Sheet} from '../generic/Sheet';

interface Props {
  date: CalendarDate;
  onChange: (date: CalendarDate) => void;
}

export function DayPicker({date, onChange}: Props): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [isOpen, setOpen] = useState(false);
  const title = t('dive.fields.date');
  const label =
    date === today
      ? t('diveForm.today', {date: format.date(date, 'dayAndMonth')})
      : format.date(date);

  function pick(picked: CalendarDate): void {
    setOpen(false);
    onChange(picked);
  }

  return (
    <>
      <Chip
        icon={CalendarIcon}
        label={label}
        spokenLabel={`${title}: ${label}`}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <Calendar value={date} max={today} onPick={pick} />
        </Sheet>
      )}
    </>
  );
}
