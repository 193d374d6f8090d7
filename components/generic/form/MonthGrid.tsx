import dayjs from 'dayjs';
import type {ReactElement} from 'react';
import DateTimePicker from 'react-native-ui-datepicker';
import {type CalendarDate, localDateAt} from '../../../models/calendar';
import {
  fonts,
  radius,
  TOUCH_SIZE,
  typeScale,
} from '../../../stylesheets/tokens';
import {themedStyles} from '../../../stylesheets/use-theme';
import {useFormat} from '../hooks/use-format';

export interface DateChoice {
  value: CalendarDate | null;
  min?: CalendarDate | null;
  max?: CalendarDate | null;
  onPick: (date: CalendarDate) => void;
}

interface Props extends DateChoice {
  /** Any day of the month to show. */
  month: CalendarDate;
}

export function MonthGrid({
  month,
  value,
  min,
  max,
  onPick,
}: Props): ReactElement {
  const {selected, selected_label, ...unselected} = useStyles();
  const {language} = useFormat();
  const dateOf = (picked: dayjs.ConfigType): CalendarDate =>
    localDateAt(dayjs(picked).valueOf());
  // The picker shows the month of its selected date, so other months get an unmarked one.
  const isMonthOfValue = month.slice(0, 7) === value?.slice(0, 7);
  return (
    <DateTimePicker
      key={month}
      hideHeader
      mode="single"
      date={isMonthOfValue ? value : month}
      styles={
        isMonthOfValue ? {...unselected, selected, selected_label} : unselected
      }
      disabledDates={day =>
        Boolean((min && dateOf(day) < min) || (max && dateOf(day) > max))
      }
      locale={language}
      firstDayOfWeek={1}
      containerHeight={TOUCH_SIZE * 6.5}
      onChange={({date}) => onPick(dateOf(date))}
    />
  );
}

const useStyles = themedStyles(theme => ({
  weekday_label: {...typeScale.caption, color: theme.quiet},
  day: {borderRadius: radius.control},
  day_label: {
    fontFamily: fonts.semibold,
    fontSize: typeScale.body.fontSize,
    color: theme.text,
  },
  today: {borderWidth: 1, borderColor: theme.action},
  selected: {backgroundColor: theme.action},
  selected_label: {color: theme.onAction},
  disabled: {opacity: 0.3},
}));
