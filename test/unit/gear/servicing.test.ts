import fc from 'fast-check';
import {addDays} from '../../../models/calendar';
import {gearSchema} from '../../../models/gear/gear';
import {serviceCountdown, serviceStateOn} from '../../../models/gear/servicing';

function countdownOf({lastServiceOn = null, dives = 0, ...fields}) {
  return serviceCountdown(
    gearSchema.parse({category: 'regulator', ...fields}),
    lastServiceOn,
    () => dives,
  );
}

const YEARLY = {purchasedOn: '2026-03-15', serviceIntervalMonths: 12};
const BY_DIVES = {purchasedOn: '2026-03-15', serviceIntervalDives: 100};

test.each([
  [31, 'ok'],
  [30, 'soon'],
  [1, 'soon'],
  [0, 'due'],
  [-1, 'due'],
])('%i days before its service, an item is %s', (daysLeft, state) => {
  expect(
    serviceStateOn(countdownOf(YEARLY), addDays('2027-03-15', -daysLeft)),
  ).toBe(state);
});

test.each([
  ['2026-08-31', '2027-02-28'],
  ['2027-08-31', '2028-02-29'],
])('%s plus 6 months is due on %s', (lastServiceOn, dueOn) => {
  expect(countdownOf({lastServiceOn, serviceIntervalMonths: 6}).dueOn).toBe(
    dueOn,
  );
});

test.each([
  [
    {
      lastServiceOn: '2026-05-01',
      purchasedOn: '2020-01-01',
      addedOn: '2026-12-01',
    },
    '2026-05-01',
  ],
  [{purchasedOn: '2020-01-01', addedOn: '2026-12-01'}, '2020-01-01'],
  [{addedOn: '2026-12-01'}, '2026-12-01'],
])('%j counts from %s', (dates, since) => {
  expect(countdownOf(dates).since).toBe(since);
});

test.each([
  ['one dive short', {...BY_DIVES, dives: 99}, 0, 'ok'],
  ['at its dives', {...BY_DIVES, dives: 100}, 0, 'due'],
  [
    'at its dives with months left',
    {...YEARLY, ...BY_DIVES, dives: 100},
    0,
    'due',
  ],
  ['one short after planned dives', {...BY_DIVES, dives: 90}, 9, 'ok'],
  ['at its dives after planned ones', {...BY_DIVES, dives: 90}, 10, 'due'],
  [
    'with no interval',
    {purchasedOn: '1999-01-01', dives: 9000},
    500,
    'untracked',
  ],
  ['that is retired', {...BY_DIVES, dives: 200, retired: true}, 0, 'untracked'],
])('an item %s', (_, fields, plannedDives, state) => {
  expect(serviceStateOn(countdownOf(fields), '2026-06-01', plannedDives)).toBe(
    state,
  );
});

test('more days and more dives never make a service less urgent', () => {
  const urgency = (days, dives) =>
    ['ok', 'soon', 'due'].indexOf(
      serviceStateOn(
        countdownOf({...YEARLY, ...BY_DIVES, dives}),
        addDays(YEARLY.purchasedOn, days),
      ),
    );
  fc.assert(
    fc.property(
      fc.nat(400),
      fc.nat(120),
      fc.nat(60),
      fc.nat(30),
      (days, dives, moreDays, moreDives) => {
        expect(
          urgency(days + moreDays, dives + moreDives),
        ).toBeGreaterThanOrEqual(urgency(days, dives));
      },
    ),
  );
});
