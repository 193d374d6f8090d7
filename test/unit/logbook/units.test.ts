import fc from 'fast-check';
import {measure} from '../../../models/fields';
import {
  feetAndInches,
  parseTypedNumber,
  QUANTITIES,
  roundTo,
  shownRange,
  shownValue,
  storedValue,
  UNIT_SYSTEMS,
} from '../../../models/units';

test.each([
  ['depth', 18, 'imperial', 59],
  ['depth', 18.37, 'metric', 18.4],
  ['temperature', 24.4, 'imperial', 76],
  ['temperature', 26, 'imperial', 78.8],
  ['temperature', 0, 'imperial', 32],
  ['temperature', -0.04, 'metric', 0],
  ['lead', 0.65, 'metric', 0.65],
  ['lead', 6, 'imperial', 13.2],
  ['lead', 41 / 2.205, 'metric', 18.6],
  ['pressure', 200, 'imperial', 2901],
  ['pressure', 206.84, 'metric', 207],
  ['tankVolume', 11.1, 'imperial', 11.1],
])('%s %d is shown in %s as %d', (quantity, stored, system, shown) => {
  expect(shownValue(quantity, stored, system)).toBe(shown);
});

describe.each(UNIT_SYSTEMS)('in %s', system => {
  test.each([
    ['depth', 10],
    ['temperature', 10],
    ['lead', 10],
    ['bodyWeight', 10],
    ['pressure', 1],
    ['height', 1],
  ])(
    'every %s typed to 1/%d of a unit reads back as typed',
    (quantity, parts) => {
      const {min, max} = shownRange(quantity, system);
      const typed = Array.from(
        {length: (max - min - 2) * parts + 1},
        (_, step) => ((min + 1) * parts + step) / parts,
      );
      expect(
        typed.map(value =>
          shownValue(quantity, storedValue(quantity, value, system), system),
        ),
      ).toEqual(typed);
    },
  );

  test.each(Object.keys(QUANTITIES))(
    '%s takes its stated limits and nothing past them',
    quantity => {
      const {min, max} = shownRange(quantity, system);
      const isTaken = typed =>
        measure(quantity).safeParse(storedValue(quantity, typed, system))
          .success;
      expect([min - 1, min, max, max + 1].map(isTaken)).toEqual([
        false,
        true,
        true,
        false,
      ]);
    },
  );
});

test.each([
  ['depth', 1083, 330],
  ['temperature', 28, -2],
  ['lead', 41, 41 / 2.205],
])('an imperial %s of %d is stored as %d', (quantity, typed, stored) => {
  expect(storedValue(quantity, typed, 'imperial')).toBe(stored);
});

test.each([
  ['18,5', 330, 18.5],
  [' 18.5 ', 330, 18.5],
  ['18,', 330, 18],
  [',5', 40, 0.5],
  ['−1,5', 40, -1.5],
  ['0', 40, 0],
  ['2,250', 40, 2.25],
  ['3,000', 5076, 3000],
  ['3.000', 5076, 3000],
  ['3 000', 5076, 3000],
  ['60,5', 1083, 60.5],
  ['0,500', 1083, 0.5],
  ['', 330, null],
  ['-', 40, null],
  ['4o', 600, null],
  ['1e2', 330, null],
  ['1,2,3', 330, null],
  ['1 8', 330, null],
])('“%s” in a field up to %d is %s', (text, max, number) => {
  expect(parseTypedNumber(text, max)).toBe(number);
});

test('any typing is a finite number or none', () => {
  fc.assert(
    fc.property(fc.string({unit: fc.constantFrom(...'0159,.-+ e')}), text =>
      Number.isFinite(parseTypedNumber(text, 5076) ?? 0),
    ),
  );
});

test.each([
  [1.005, 2, 1.01],
  [18.25, 1, 18.3],
  [-0.2, 0, 0],
])('%d to %d decimals is %d', (value, decimals, rounded) => {
  expect(roundTo(value, decimals)).toBe(rounded);
});

test.each([
  [180, 5, 11],
  [182.5, 6, 0],
])('%d cm is %d ft %d in', (heightCm, feet, inches) => {
  expect(feetAndInches(heightCm)).toEqual({feet, inches});
});
