import fc from 'fast-check';
import {findDestinations, GUIDE} from '../../../models/assistant/guide';
import {
  depthLimitOf,
  fitOf,
  rankGuide,
} from '../../../models/assistant/ranking';
import {
  isInSeason,
  monthOf,
  MONTHS,
  nextGoodMonth,
  shiftMonth,
  waterTempIn,
} from '../../../models/assistant/seasons';
import {planTrip} from '../../../models/assistant/trip-plan';
import {addDays} from '../../../models/calendar';
import {tripSchema} from '../../../models/trips/trip';
import {toMetric, UNIT_SYSTEMS} from '../../../models/units';
import {ADVANCED, diverWith, OPEN_WATER} from '../../support/assistant';

const place = (id: string) => findDestinations([id])[0];
const idsFor = fields =>
  rankGuide(diverWith(fields)).map(({destination}) => destination.id);
const worn = (suit, comfort, celsius) => ({
  suit,
  comfort,
  fromC: celsius,
  toC: celsius,
  dives: 3,
});
const DRYSUIT = {...OPEN_WATER, level: 'Dry Suit Diver', depthLimitM: null};
const SCUBA_DIVER = {...OPEN_WATER, depthLimitM: 12};

const divers = fc
  .record({
    certifications: fc.subarray([ADVANCED, OPEN_WATER, SCUBA_DIVER, DRYSUIT]),
    totalDives: fc.nat(200),
  })
  .map(diverWith);

test('the guide has 40 places, whose water changes gradually through the year', () => {
  expect(new Set(GUIDE.map(({id}) => id)).size).toBe(40);
  const jumpy = GUIDE.filter(destination =>
    MONTHS.some(
      month =>
        Math.abs(
          waterTempIn(destination, month) -
            waterTempIn(destination, shiftMonth(month, -1)),
        ) > 4,
    ),
  );
  expect(jumpy).toEqual([]);
});

test('a season may run over New Year', () => {
  expect(MONTHS.filter(month => isInSeason(place('similan'), month))).toEqual([
    1, 2, 3, 4, 11, 12,
  ]);
  expect(nextGoodMonth(place('similan'), '2026-12-31')).toBe(1);
  expect(nextGoodMonth(place('similan'), '2027-04-01')).toBe(11);
});

test.each([
  ['bonaire', {certifications: []}, 'certification'],
  ['bonaire', {}, 'fits'],
  ['maldives', {totalDives: 9}, 'experience'],
  ['maldives', {totalDives: 10}, 'fits'],
  ['malapascua', {certifications: [SCUBA_DIVER], totalDives: 99}, 'training'],
  ['galapagos', {totalDives: 500, deepestM: 45}, 'training'],
  ['galapagos', {certifications: [ADVANCED], totalDives: 49}, 'experience'],
  ['galapagos', {certifications: [ADVANCED], totalDives: 50}, 'fits'],
  ['silfra', {totalDives: 20}, 'drysuit'],
  ['silfra', {certifications: [OPEN_WATER, DRYSUIT], totalDives: 20}, 'fits'],
  ['silfra', {suitHistory: [worn('drysuit', null, 8)], totalDives: 20}, 'fits'],
])('%s for %j: %s', (id, fields, fit) => {
  expect(fitOf(place(id), diverWith(fields))).toBe(fit);
});

test('cool water ranks lower for a diver who has not enjoyed it', () => {
  const seasoned = {certifications: [ADVANCED], totalDives: 90};
  const hardy = idsFor({...seasoned, suitHistory: [worn('7', 'ok', 18)]});
  const chilly = idsFor({...seasoned, suitHistory: [worn('5', 'cold', 25)]});
  expect(hardy.indexOf('azores')).toBeLessThan(hardy.indexOf('bonaire'));
  expect(chilly.indexOf('azores')).toBeGreaterThan(chilly.indexOf('bonaire'));
});

test.each([
  [5, 0],
  [50, 20],
  [300, 50],
])('with %i dives, the first place needs %i', (totalDives, needed) => {
  expect(
    place(idsFor({certifications: [ADVANCED], totalDives})[0]).minDives,
  ).toBe(needed);
});

test('every place is ranked, and none out of reach comes before one within it', () => {
  fc.assert(
    fc.property(divers, diver => {
      const marks = rankGuide(diver).map(({fit}) =>
        fit === 'fits' ? '+' : '-',
      );
      expect(marks.join('')).toMatch(/^(?=.{40}$)\+*-*$/);
    }),
  );
});

test('a 60 ft card reaches no deeper than an 18 m one', () => {
  const certifications = [{depthLimitM: toMetric(60, 'ft')}];
  expect(depthLimitOf({certifications})).toBe(18);
});

test('a planned trip is valid, lies ahead in its month, and is within the diver’s limit', () => {
  fc.assert(
    fc.property(
      divers,
      fc.constantFrom(...GUIDE),
      fc.constantFrom(...MONTHS),
      fc.nat(800),
      fc.constantFrom(...UNIT_SYSTEMS),
      (diver, destination, month, days, units) => {
        const today = addDays('2027-01-01', days);
        const trip = tripSchema.parse({
          ...planTrip(destination, diver, month, today, units),
          destination: 'There',
        });
        expect(monthOf(trip.startDate)).toBe(month);
        expect(
          trip.startDate > today && trip.startDate < addDays(today, 366),
        ).toBe(true);
        expect(Math.round(trip.plannedMaxDepthM)).toBeLessThanOrEqual(
          depthLimitOf(diver),
        );
      },
    ),
  );
});
