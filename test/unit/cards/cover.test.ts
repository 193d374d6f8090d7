import fc from 'fast-check';
import {addDays} from '../../../models/calendar';
import {
  firstUncoveredDay,
  isContinued,
  lastDayOfYearFrom,
  policyStateOn,
  policyToRenew,
  renewalOf,
} from '../../../models/cards/cover';

const TODAY = '2027-01-07';
const day = offset => addDays(TODAY, offset);
const term = ([from, to]) => ({validFrom: day(from), validTo: day(to)});

test.each([
  [[-300, 31], 'valid'],
  [[-300, 30], 'expiring'],
  [[-300, 0], 'expiring'],
  [[-300, -1], 'expired'],
  [[0, 364], 'valid'],
  [[1, 365], 'notStarted'],
  [[5, 12], 'notStarted'],
])('a policy over days %j is %s', (days, state) => {
  expect(policyStateOn(term(days), TODAY)).toBe(state);
});

test.each([
  ['no policy', [], 10],
  ['exactly the trip', [[10, 17]], null],
  ['a day late', [[11, 30]], 10],
  ['a day short', [[0, 16]], 17],
  [
    'two back to back',
    [
      [14, 30],
      [0, 13],
    ],
    null,
  ],
  [
    'two with a gap',
    [
      [0, 12],
      [14, 30],
    ],
    13,
  ],
])('a trip on days 10 to 17 with %s', (_, terms, gap) => {
  expect(firstUncoveredDay(terms.map(term), day(10), day(17))).toBe(
    gap && day(gap),
  );
});

test('the first uncovered day is the one that checking each day finds', () => {
  const span = fc
    .tuple(fc.nat(30), fc.nat(12))
    .map(([from, length]) => [from, from + length]);
  fc.assert(
    fc.property(fc.array(span), span, (spans, [from, to]) => {
      const gap = Array.from(
        {length: to - from + 1},
        (_, index) => from + index,
      ).find(
        offset =>
          !spans.some(([first, last]) => first <= offset && offset <= last),
      );
      expect(firstUncoveredDay(spans.map(term), day(from), day(to))).toBe(
        gap === undefined ? null : day(gap),
      );
    }),
  );
});

test.each([
  [[21, 385], true],
  [[10, 21], true],
  [[22, 386], false],
  [[0, 20], false],
])(
  'a policy that ends on day 20, beside one over days %j, is continued: %s',
  (other, continued) => {
    const policy = term([-300, 20]);
    expect(isContinued(policy, [policy, term(other)])).toBe(continued);
  },
);

test.each([
  ['no policy', [], null],
  ['31 days left', [[-300, 31]], null],
  ['30 days left', [[-300, 30]], 0],
  [
    'a renewal without a gap',
    [
      [-300, 20],
      [21, 385],
    ],
    null,
  ],
  [
    'a renewal after a gap',
    [
      [-300, 20],
      [25, 385],
    ],
    0,
  ],
  [
    'an old policy beside a valid one',
    [
      [-700, -301],
      [-300, 65],
    ],
    null,
  ],
  [
    'only ended policies',
    [
      [-700, -301],
      [-300, -1],
    ],
    1,
  ],
  [
    'an ended policy and one to come',
    [
      [-300, -1],
      [9, 16],
    ],
    null,
  ],
])('the banner with %s', (_, terms, index) => {
  const policies = terms.map(term);
  expect(policyToRenew(policies, TODAY)).toBe(policies[index] ?? null);
});

test.each([
  [20, 21],
  [0, 1],
  [-1, 0],
  [-90, 0],
])(
  'the renewal of a policy that ends on day %i starts on day %i, without its photos',
  (end, start) => {
    const policy = {
      insurer: 'Reef Cover',
      frontPhotoId: 'old',
      ...term([-400, end]),
    };
    expect(renewalOf(policy, TODAY)).toEqual({
      insurer: 'Reef Cover',
      validFrom: day(start),
    });
  },
);

test.each([
  ['2027-01-01', '2027-12-31'],
  ['2027-03-01', '2028-02-29'],
])('a year of cover from %s ends on %s', (first, last) => {
  expect(lastDayOfYearFrom(first)).toBe(last);
});
