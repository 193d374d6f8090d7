import {localDateAt, localInstant, localTimeAt} from '../../../models/calendar';
import {expiryReminders} from '../../../models/cards/reminders';
import {PROFILE_ID} from '../../../models/profile';
import {keepRemindersCurrent} from '../../../services/reminder-service';
import {formatterFor} from '../../../translation/formatter';
import {creation, openTestData} from '../../support/local-data';

const POLICY = {
  insurer: 'Reef Cover',
  validFrom: '2026-04-11',
  validTo: '2027-04-10',
};
const BOTH = ['2027-03-11 09:00', '2027-04-03 09:00'];

const timesOf = reminders =>
  reminders.map(
    ({atEpochMs}) => `${localDateAt(atEpochMs)} ${localTimeAt(atEpochMs)}`,
  );

test.each([
  ['2027-03-10', '12:00', BOTH],
  ['2027-03-11', '08:59', BOTH],
  ['2027-03-11', '09:00', BOTH.slice(1)],
  ['2027-04-03', '09:01', []],
  ['2027-04-11', '08:00', []],
])('on %s at %s the reminders to come are %j', (date, time, times) => {
  expect(timesOf(expiryReminders([POLICY], localInstant(date, time)))).toEqual(
    times,
  );
});

test.each([
  ['2027-03-11', BOTH],
  ['2027-03-12', BOTH.slice(1)],
  ['2027-04-04', []],
])('a short policy that starts on %s gets %j', (validFrom, times) => {
  const now = localInstant('2027-01-07', '12:00');
  expect(timesOf(expiryReminders([{...POLICY, validFrom}], now))).toEqual(
    times,
  );
});

describe('the scheduled reminders', () => {
  const policy = creation('insurance', POLICY);
  const settle = () => new Promise(setImmediate);
  const switchTo = insuranceReminders => ({
    type: 'profile',
    id: PROFILE_ID,
    update: {insuranceReminders},
  });
  let data, notifier, scheduled, stop;

  async function timesAfter(edit) {
    await data.records.save([edit]);
    await settle();
    return timesOf(scheduled);
  }

  beforeEach(async () => {
    const now = () => localInstant('2027-01-07', '12:00');
    data = await openTestData(now);
    await data.records.save([policy]);
    notifier = {
      permission: async () => 'granted',
      replaceAll: jest.fn(async reminders => (scheduled = reminders)),
    };
    stop = keepRemindersCurrent({
      data,
      notifier,
      now,
      format: formatterFor('en', 'metric'),
    });
    await settle();
  });

  test('name the insurer and the last day', () => {
    const body =
      'Reef Cover covers you until 10 Apr 2027. Renew before your next dive.';
    expect(timesOf(scheduled)).toEqual(BOTH);
    expect(scheduled).toMatchObject([
      {
        id: `${policy.id}-30`,
        title: 'Your dive insurance ends in 30 days',
        body,
      },
      {id: `${policy.id}-7`, title: 'Your dive insurance ends in 7 days', body},
    ]);
  });

  test('are replaced when the last day changes', async () => {
    expect(
      await timesAfter({
        type: 'insurance',
        id: policy.id,
        update: {validTo: '2027-01-27'},
      }),
    ).toEqual(['2027-01-20 09:00']);
  });

  test('move to a renewal that leaves no gap', async () => {
    expect(
      await timesAfter(
        creation('insurance', {
          ...POLICY,
          validFrom: '2027-04-11',
          validTo: '2028-04-10',
        }),
      ),
    ).toEqual(['2028-03-11 09:00', '2028-04-03 09:00']);
  });

  test('stay when the next policy leaves a day uncovered', async () => {
    expect(
      await timesAfter(
        creation('insurance', {
          ...POLICY,
          validFrom: '2027-04-12',
          validTo: '2027-12-31',
        }),
      ),
    ).toEqual([...BOTH, '2027-12-01 09:00', '2027-12-24 09:00']);
  });

  test('are cancelled with their policy', async () => {
    expect(
      await timesAfter({type: 'insurance', id: policy.id, remove: true}),
    ).toEqual([]);
  });

  test('follow the switch', async () => {
    expect(await timesAfter(switchTo(false))).toEqual([]);
    expect(await timesAfter(switchTo(true))).toEqual(BOTH);
  });

  test('need permission', async () => {
    notifier.permission = async () => 'denied';
    expect(await timesAfter(switchTo(true))).toEqual([]);
  });

  test('recover after the phone refused them once', async () => {
    notifier.replaceAll.mockRejectedValueOnce(new Error('Busy'));
    await timesAfter(switchTo(true));
    expect(await timesAfter(switchTo(false))).toEqual([]);
  });

  test('are not brought back by a read that outlasts the sign-out', async () => {
    notifier.permission = async () => {
      stop();
      scheduled = [];
      return 'granted';
    };
    expect(await timesAfter(switchTo(true))).toEqual([]);
  });
});
