import {fireEvent, render, screen} from '@testing-library/react-native';
import DateTimePicker from 'react-native-ui-datepicker';
import {localDateAt} from '../../models/calendar';

// Engines differ on whether midnight is 00:00 or 24:00, so Intl must play no part.
test('a tap on a day picks that day, with no help from Intl', () => {
  const formatters = jest.spyOn(Intl, 'DateTimeFormat');
  const picked = [];
  render(
    <DateTimePicker
      mode="single"
      date="2026-12-01"
      onChange={({date}) => picked.push(localDateAt(Number(date)))}
    />,
  );
  fireEvent.press(screen.getByText('11'));
  expect(picked).toEqual(['2026-12-11']);
  expect(formatters).not.toHaveBeenCalled();
});
