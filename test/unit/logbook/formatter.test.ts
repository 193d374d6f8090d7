import fc from 'fast-check';
import {LANGUAGES} from '../../../models/language';
import {parseTypedNumber} from '../../../models/units';
import {formatterFor} from '../../../translation/formatter';

const suit = (suitType, suitThicknessMm) => [{suitType, suitThicknessMm}];
const tank = (tankMaterial, tankLitres) => [{tankMaterial, tankLitres}];

const CASES = {
  'en metric': [
    ['quantity', ['depth', 29.8], '29.8 m'],
    ['quantity', ['temperature', -1.5], '−1.5 °C'],
    ['quantity', ['lead', 0], '0 kg'],
    ['quantity', ['lead', null], null],
    ['totalTime', [48], '48 min'],
    ['totalTime', [120], '2 h'],
    ['totalTime', [599], '9 h 59 min'],
    ['totalTime', [6750], '112 h'],
    ['date', ['2026-12-11', 'withWeekday'], 'Fri, 11 Dec 2026'],
    ['dateRange', ['2026-12-11', '2026-12-11'], '11 Dec 2026'],
    ['dateRange', ['2026-12-05', '2026-12-11'], '5 Dec – 11 Dec 2026'],
    ['dateRange', ['2026-12-28', '2027-01-04'], '28 Dec 2026 – 4 Jan 2027'],
    ['suit', suit('full', 5), '5 mm full suit'],
    ['suit', suit('drysuit', null), 'Drysuit'],
    ['suit', suit('none', 3), 'No suit'],
    ['suit', suit(null, 5), '5 mm'],
    ['suit', suit(null, null), null],
    ['tank', tank('aluminium', 11.1), 'AL80 · 11.1 L'],
    ['tank', tank('steel', 12), 'Steel 12 L'],
    ['tank', tank(null, 11.1), '11.1 L'],
    ['tank', tank(null, null), null],
  ],
  'en imperial': [
    ['quantity', ['depth', 18], '59 ft'],
    ['quantity', ['temperature', 24.4], '76 °F'],
    ['quantity', ['pressure', 200], '2901 psi'],
    ['quantity', ['height', 180], '5 ft 11 in'],
    ['advisedLead', [5.5], '12 lb'],
    ['suit', suit('shorty', 2.5), '2.5 mm shorty'],
  ],
  'de metric': [
    ['number', [1234.5], '1234,5'],
    ['date', ['2027-01-01', 'long'], '1. Januar 2027'],
  ],
};

describe.each(Object.entries(CASES))('in %s', (setting, cases) => {
  test.each(cases)('%s of %j is %j', (method, values, text) => {
    const result = formatterFor(...setting.split(' '))[method](...values);
    expect(result && result.replace(/\s/g, ' ')).toBe(text);
  });
});

test('a number never parts from its unit at the end of a line', () => {
  expect(formatterFor('en', 'metric').quantity('depth', 18)).toBe('18\u00a0m');
});

test('a number shown in any language can be typed back', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...LANGUAGES),
      fc.integer({min: -200, max: 500_000}),
      (language, hundredths) => {
        const shown = formatterFor(language, 'metric').number(hundredths / 100);
        expect(parseTypedNumber(shown, 5076)).toBe(hundredths / 100);
      },
    ),
  );
});
