import {newRental, offeredSizes} from '../../../models/trips/rentals';
import {otherShoeSizes} from '../../../models/trips/shoe-size';
import {
  endAfterMove,
  nextDayToLog,
  splitTrips,
  stageOn,
} from '../../../models/trips/timeline';
import {tripFacts} from './facts';

const {trip, profile} = tripFacts({profile: {suitSize: 'L', shoeSizeEU: 42.5}});

test.each([
  ['2027-01-07', {stage: 'ahead', daysToGo: 9}],
  ['2027-01-16', {stage: 'underWay', day: 1, dayCount: 8}],
  ['2027-01-23', {stage: 'underWay', day: 8, dayCount: 8}],
  ['2027-01-24', {stage: 'past'}],
])('on %s the trip is %j', (today, stage) => {
  expect(stageOn(trip, today)).toEqual(stage);
});

test.each([
  [null, '2027-01-16'],
  ['2027-01-18', '2027-01-19'],
  ['2027-01-23', '2027-01-23'],
])('with the last dive on %s, the next day to log is %s', (lastDiveOn, day) => {
  expect(nextDayToLog(trip, lastDiveOn)).toBe(day);
});

test('a trip is upcoming through its last day, and the nearest comes first', () => {
  const [january, february, march, april] = ['01', '02', '03', '04'].map(
    month => ({
      startDate: `2027-${month}-01`,
      endDate: `2027-${month}-08`,
    }),
  );

  expect(splitTrips([april, january, march, february], '2027-03-08')).toEqual({
    upcoming: [march, april],
    past: [february, january],
  });
});

test.each([
  ['wetsuit', 'L', false],
  ['bcd', 'L', false],
  ['fins', 'EU 42.5', false],
  ['tank', null, false],
  ['regulator', null, true],
])('a rented %s starts with size %s', (category, size, oneSize) => {
  expect(newRental(category, profile)).toEqual({category, size, oneSize});
});

test('the diver’s own size is offered, once', () => {
  expect(offeredSizes('wetsuit', profile).join()).toBe('XS,S,M,L,XL,XXL');
  expect(offeredSizes('fins', profile)[0]).toBe('EU 42.5');
});

test.each([
  [38, {uk: 5, usMen: 6, usWomen: 7}],
  [42, {uk: 8, usMen: 9, usWomen: 10}],
  [44, {uk: 9.5, usMen: 10.5, usWomen: 11.5}],
  [30, null],
])('shoe size EU %d is %j', (sizeEU, others) => {
  expect(otherShoeSizes(sizeEU)).toEqual(others);
});

test.each([
  ['2027-01-10', '2027-01-23'],
  ['2027-01-23', '2027-01-23'],
  ['2027-02-27', '2027-03-06'],
])('moved to start on %s, the trip ends on %s', (startDate, endDate) => {
  expect(endAfterMove(trip, startDate)).toBe(endDate);
});
