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
