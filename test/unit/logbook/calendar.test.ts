import fc from 'fast-check';
import {
  addDays,
  addMinutes,
  addMonths,
  daysBetween,
  localDateAt,
  localInstant,
  localTimeAt,
  wholeMonthsBetween,
} from '../../../models/calendar';
import {compareText} from '../../../models/text';

const anyDate = fc.nat(20_000).map(days => addDays('1990-01-01', days));

test.each([
  ['2026-12-31', 1, '2027-01-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-03-01', -1, '2027-02-28'],
])('%s plus %d days is %s', (date, days, result) => {
  expect(addDays(date, days)).toBe(result);
});

test.each([
  ['2026-08-31', 6, '2027-02-28'],
  ['2028-02-29', 12, '2029-02-28'],
  ['2027-03-31', -1, '2027-02-28'],
])('%s plus %d months is %s', (date, months, result) => {
  expect(addMonths(date, months)).toBe(result);
});

test.each([
  ['2026-01-15', '2026-07-14', 5],
  ['2026-01-15', '2026-07-15', 6],
  ['2026-08-31', '2027-02-28', 6],
])('from %s to %s are %d whole months', (from, to, months) => {
  expect(wholeMonthsBetween(from, to)).toBe(months);
});

test.each([
  ['08:05', 44, '08:49'],
  ['23:30', 30, '00:00'],
  ['23:40', 55, '00:35'],
])('%s plus %d minutes is %s', (time, minutes, result) => {
  expect(addMinutes(time, minutes)).toBe(result);
});

test('counting days undoes adding them, and dates sort as text', () => {
  fc.assert(
    fc.property(anyDate, fc.integer({min: -5000, max: 5000}), (date, days) => {
      const moved = addDays(date, days);
      expect(daysBetween(date, moved)).toBe(days);
      expect(compareText(moved, date)).toBe(Math.sign(days));
    }),
  );
});

test('a month is whole on its day, and not the day before', () => {
  fc.assert(
    fc.property(anyDate, fc.integer({min: 1, max: 60}), (date, months) => {
      const due = addMonths(date, months);
      expect(wholeMonthsBetween(date, due)).toBe(months);
      expect(wholeMonthsBetween(date, addDays(due, -1))).toBe(months - 1);
    }),
  );
});

test('the clock shows a date and time at their instant', () => {
  fc.assert(
    fc.property(anyDate, date => {
      const instant = localInstant(date, '09:00');
      expect([localDateAt(instant), localTimeAt(instant)]).toEqual([
        date,
        '09:00',
      ]);
    }),
  );
});
