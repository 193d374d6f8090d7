import {describeFinding} from '../../../components/trips/wording';
import {formatterFor} from '../../../translation/formatter';

const apeks = {category: 'regulator', make: 'Apeks', model: 'XTX50'};

test.each([
  [{category: 'bcd'}, 'Regulator'],
  [{category: 'regulator', retired: true}, 'Regulator'],
  [{category: 'regulator'}, 'Apeks XTX50'],
])('beside %j, a regulator that is due is called %s', (other, name) => {
  const words = describeFinding(
    {level: 'red', reason: 'serviceDueByDives', item: apeks},
    {gear: [apeks, other]},
    formatterFor('en', 'metric'),
    '2027-01-07',
  );
  expect(words).toBe(`${name}: service is due by its number of dives`);
});

test.each([
  [null, null, 'Suggested suit: 5 mm'],
  [5.5, null, 'Suggested suit: 5 mm. Start with 5.5 kg'],
  [5.5, 9, 'Suggested suit: 5 mm. From your log, start with 9 kg'],
  [5.5, 0, 'Suggested suit: 5 mm. From your log, start with 0 kg'],
])(
  'leadKg %p and personalLeadKg %p read "%s"',
  (leadKg, personalLeadKg, expected) => {
    const text = describeFinding(
      {level: 'green', reason: 'suited', step: '5', leadKg, personalLeadKg},
      {gear: []},
      formatterFor('en', 'metric'),
      '2027-01-07',
    );
    expect(text.replaceAll('\u00a0', ' ')).toBe(expected);
  },
);
