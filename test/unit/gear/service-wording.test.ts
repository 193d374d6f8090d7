import {describeCountdown} from '../../../components/gear/service-wording';
import {formatterFor} from '../../../translation/formatter';

test.each([
  ['2027-06-20', 38, '5 months or 38 dives left'],
  ['2027-03-07', null, '2 months left'],
  ['2027-03-06', null, '58 days left'],
  ['2027-01-08', 1, '1 day or 1 dive left'],
  [null, 12, '12 dives left'],
  ['2027-06-20', 0, 'No dives left'],
  ['2027-01-07', 38, 'Due today'],
  ['2027-01-06', 0, 'Due since 6 Jan 2027'],
  [null, null, null],
])('due on %s with %s dives left reads %j', (dueOn, divesLeft, line) => {
  expect(
    describeCountdown(
      {since: null, dueOn, divesLeft},
      '2027-01-07',
      formatterFor('en', 'metric'),
    ),
  ).toBe(line);
});
