import fc from 'fast-check';
import {addDays} from '../../../models/calendar';
import {GEAR_CATEGORIES} from '../../../models/gear/gear';
import {LEVELS} from '../../../models/trips/findings';
import {assessReadiness} from '../../../models/trips/readiness';
import {toMetric} from '../../../models/units';
import {card, essentials, gearItem, policy, tripFacts} from './facts';

const rowOf = (subject, changes) =>
  assessReadiness(tripFacts(changes)).find(row => row.subject === subject);

function table(subject, cases) {
  describe(subject, () => {
    test.each(cases)('%s', (_name, changes, expected) => {
      const row = rowOf(subject, changes);
      const reasons = row?.findings.map(finding => finding.reason).join(', ');
      expect(row ? `${row.level}: ${reasons}` : 'no row').toBe(expected);
    });
  });
}

const planning = (plannedMaxDepthM, ...cards) => ({
  trip: {plannedMaxDepthM},
  certifications: cards.map(card),
});
const advanced = depthLimitM => ({aboveEntryLevel: true, depthLimitM});

table('certifications', [
  ['no card', planning(12), 'red: noCard'],
  ['no planned depth', planning(null, {}), 'green: certified'],
  ['18 m at entry level', planning(18, {}), 'green: certified'],
  [
    '60 ft at entry level',
    planning(toMetric(60, 'ft'), {depthLimitM: 18}),
    'green: certified',
  ],
  ['19 m at entry level', planning(19, {}), 'amber: entryLevelOnly'],
  [
    '20 m on an entry card to 20 m',
    planning(20, {depthLimitM: 20}),
    'amber: entryLevelOnly',
  ],
  [
    '16 m on an entry card to 12 m',
    planning(16, {depthLimitM: 12}),
    'amber: beyondLimit',
  ],
  [
    '100 ft on a card to 30 m',
    planning(toMetric(100, 'ft'), advanced(30)),
    'green: certified',
  ],
  [
    '31 m on a card to 30 m',
    planning(31, {}, advanced(30)),
    'amber: beyondLimit',
  ],
  [
    'the deepest limit counts',
    planning(40, advanced(40), advanced(30)),
    'green: certified',
  ],
  [
    'a flagged card with no limit',
    planning(50, advanced(30), advanced(null)),
    'green: certified',
  ],
  [
    'a card that expires on the last day',
    planning(12, {expiresOn: '2027-01-23'}),
    'green: certified',
  ],
  [
    'a card that expires before it',
    planning(12, {expiresOn: '2027-01-22'}),
    'amber: cardExpires',
  ],
  [
    'too deep and expired',
    planning(30, {expiresOn: '2026-01-01'}),
    'amber: entryLevelOnly, cardExpires',
  ],
]);

const covered = (...terms) => ({
  policies: terms.map(([from, to]) =>
    policy(`2027-01-${from}`, `2027-01-${to}`),
  ),
});

table('insurance', [
  ['no policy', covered(), 'red: noPolicy'],
  ['exactly the trip', covered([16, 23]), 'green: insured'],
  ['starts a day late', covered([17, 31]), 'red: uncovered'],
  ['ends a day early', covered([10, 22]), 'red: uncovered'],
  ['two policies back to back', covered([20, 31], [10, 19]), 'green: insured'],
  ['two policies a day apart', covered([10, 18], [20, 31]), 'red: uncovered'],
]);

const owning = (fields, trip = {}, logged = {}) => ({
  gear: [...essentials(), gearItem('computer', fields)],
  trip,
  logged,
});
const overdue = gearItem('regulator', {dueOn: '2026-11-12'});
const rented = (...categories) =>
  categories.map(category => ({category, size: 'M'}));

table('gear', [
  ['overdue', owning({dueOn: '2026-11-12'}), 'red: serviceDueByDate'],
  [
    'due on the last day',
    owning({dueOn: '2027-01-23'}),
    'red: serviceDueByDate',
  ],
  ['due the day after', owning({dueOn: '2027-01-24'}), 'green: serviced'],
  [
    'out of dives',
    owning({dueOn: '2028-01-01', divesLeft: 0}),
    'red: serviceDueByDives',
  ],
  [
    'planned dives reach the interval',
    owning({divesLeft: 10}, {plannedDives: 10}),
    'amber: serviceDuringTrip',
  ],
  [
    'planned dives stay under it',
    owning({divesLeft: 11}, {plannedDives: 10}),
    'green: serviced',
  ],
  [
    'logged dives count once',
    owning({divesLeft: 7}, {plannedDives: 10}, {diveCount: 4}),
    'green: serviced',
  ],
  [
    'overdue but retired',
    owning({dueOn: '2026-11-12', retired: true}),
    'green: serviced',
  ],
  [
    'overdue but left at home',
    {gear: [...essentials(), overdue], trip: {notTaking: {[overdue.id]: true}}},
    'green: serviced',
  ],
  ['no fins', {gear: essentials().slice(0, 3)}, 'amber: essentialsMissing'],
  [
    'everything rented',
    {gear: [], trip: {rentals: rented('regulator', 'bcd', 'mask', 'fins')}},
    'green: allRented',
  ],
  [
    'red comes before amber',
    {gear: [overdue]},
    'red: serviceDueByDate, essentialsMissing',
  ],
]);

table('rentals', [
  ['none', {}, 'green: noRentals'],
  ['sized', {trip: {rentals: rented('bcd')}}, 'green: sized'],
  [
    'one size',
    {trip: {rentals: [{category: 'torch', oneSize: true}]}},
    'green: sized',
  ],
  [
    'one without a size',
    {trip: {rentals: [...rented('bcd'), {category: 'wetsuit'}]}},
    'red: unsized',
  ],
]);

const suits = (suggestedStep, thicknesses, trip = {}) => ({
  advice: {suggestedStep, leadKg: 6},
  gear: thicknesses.map(thicknessMm => ({
    ...gearItem('wetsuit', {thicknessMm}),
    id: `suit-${thicknessMm}`,
  })),
  trip,
});

table('comfort', [
  ['no water temperature', {}, 'no row'],
  ['the suggested suit', suits('5', [5]), 'green: suited'],
  ['the thickest suit counts', suits('5', [3, 7]), 'green: suited'],
  ['too thin', suits('5', [3]), 'amber: suitTooThin'],
  [
    'the thick one stays at home',
    suits('5', [3, 7], {notTaking: {'suit-7': true}}),
    'amber: suitTooThin',
  ],
  [
    'too thin, but one is rented',
    suits('7', [3], {rentals: rented('wetsuit')}),
    'green: suited',
  ],
  ['no suit', suits('3', []), 'amber: noSuit'],
  ['no suit in very warm water', suits('0', []), 'green: suited'],
  ['an unrecorded thickness', suits('7', [3, null]), 'green: suited'],
  ['7 mm where a semidry is suggested', suits('semidry', [7]), 'green: suited'],
  [
    '7 mm where a drysuit is suggested',
    suits('drysuit', [7]),
    'amber: suitTooThin',
  ],
]);

table('profile', [
  ['both set', {}, 'green: identified'],
  ['no name', {profile: {displayName: null}}, 'red: noName'],
  ['no birth date', {profile: {birthDate: null}}, 'red: noBirthDate'],
  [
    'neither',
    {profile: {displayName: null, birthDate: null}},
    'red: noNameOrBirthDate',
  ],
]);

table('experience', [
  ['no dives', {}, 'no row'],
  ['exactly 6 months before', {lastDiveOn: '2026-07-16'}, 'no row'],
  ['a day more', {lastDiveOn: '2026-07-15'}, 'amber: longBreak'],
]);

const anyDay = fc
  .integer({min: -12, max: 20})
  .map(days => addDays('2027-01-16', days));
const anyGear = fc.array(
  fc
    .tuple(
      fc.constantFrom(...GEAR_CATEGORIES),
      fc.record({
        dueOn: fc.option(anyDay),
        divesLeft: fc.option(fc.nat(20)),
        retired: fc.boolean(),
      }),
    )
    .map(([category, fields]) => gearItem(category, fields)),
);

test('insurance is green exactly when every trip day has a policy', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(anyDay, anyDay)), terms => {
      const policies = terms.map(term => policy(...term.sort()));
      const isCovered = Array.from({length: 8}, (_, days) =>
        addDays('2027-01-16', days),
      ).every(day =>
        policies.some(
          ({validFrom, validTo}) => validFrom <= day && day <= validTo,
        ),
      );
      expect(rowOf('insurance', {policies}).level).toBe(
        isCovered ? 'green' : 'red',
      );
    }),
  );
});

test('gear left at home counts as gear that is not owned', () => {
  fc.assert(
    fc.property(anyGear, anyGear, (taken, left) => {
      const trip = {
        plannedDives: 10,
        notTaking: Object.fromEntries(left.map(item => [item.id, true])),
      };
      expect(rowOf('gear', {gear: [...left, ...taken], trip})).toEqual(
        rowOf('gear', {gear: taken, trip}),
      );
    }),
  );
});

test('rows come worst first, each as bad as its worst finding', () => {
  const rank = ({level}) => LEVELS.indexOf(level);
  fc.assert(
    fc.property(anyGear, fc.nat(40), (gear, plannedMaxDepthM) => {
      const rows = assessReadiness(
        tripFacts({gear, trip: {plannedDives: 10, plannedMaxDepthM}}),
      );
      expect(rows.map(rank)).toEqual(
        rows.map(row => Math.min(...row.findings.map(rank))).sort(),
      );
    }),
  );
});
