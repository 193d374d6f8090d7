import dayjs from 'dayjs';
import type {ReactElement} from 'react';
import DateTimePicker, {
  type CalendarComponents,
} from 'react-native-ui-datepicker';
import {type CalendarDate, localDateAt} from '../../../models/calendar';
import {radius, TOUCH_SIZE} from '../../../stylesheets/tokens';
import {themedStyles} from '../../../stylesheets/use-theme';
import {useFormat} from '../hooks/use-format';
import {Text} from '../Text';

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

/** The picker's own labels outgrow their cells in iOS's largest text. */
function labels(marksSelection: boolean): CalendarComponents {
  return {
    Weekday: ({name}) => (
      <Text variant="caption" color="quiet" maxFontSizeMultiplier={1.3}>
        {name.min}
      </Text>
    ),
    Day: ({text, isSelected}) => (
      <Text
        weight="semibold"
        color={marksSelection && isSelected ? 'onAction' : 'text'}>
        {text}
      </Text>
    ),
  };
}

export function MonthGrid({
  month,
  value,
  min,
  max,
  onPick,
}: Props): ReactElement {
  const {selected, ...unselected} = useStyles();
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
      styles={isMonthOfValue ? {...unselected, selected} : unselected}
      components={labels(isMonthOfValue)}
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
  day: {borderRadius: radius.control},
  today: {borderWidth: 1, borderColor: theme.action},
  selected: {backgroundColor: theme.action},
  disabled: {opacity: 0.3},
}));
