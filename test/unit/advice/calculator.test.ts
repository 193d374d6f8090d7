import {advise} from '../../../models/advice';
import {
  answerableInputs,
  kitToWear,
  OPENING_INPUTS,
} from '../../../models/advice/calculator';
import {
  comfortPoints,
  nearestWholeDegree,
  tallyWindow,
  unratedDives,
} from '../../../models/advice/comfort-chart';
import {SUIT_OF_STEP, warmthToSpare} from '../../../models/advice/steps';
import {ratedDives} from '../../../models/advice/suit';
import {roughSuitSize} from '../../../models/advice/suit-size';
import {shownValue} from '../../../models/units';

const TYPED = {...OPENING_INPUTS, bodyWeightKg: 80, heightCm: 180};

const dive = (id, waterTempC, step, more = {}) => ({
  id,
  waterTempC,
  ...SUIT_OF_STEP[step],
  ...more,
});

test.each([null, 'warm', 41, -3])(
  'a temperature of %p has no answer',
  waterTempC => {
    expect(answerableInputs({...TYPED, waterTempC})).toBeNull();
  },
);

test.each([
  [{}, 5.5],
  [{heightCm: 18}, 5.5],
  [{bodyWeightKg: null}, null],
  [{bodyWeightKg: 8}, null],
  [{bodyWeightKg: 'heavy'}, null],
  [{tankLitres: 500}, null],
])('typing %o keeps the suit, and gives %p kg of lead', (change, leadKg) => {
  expect(advise(answerableInputs({...TYPED, ...change}), [])).toMatchObject({
    suggestedStep: '5',
    leadKg,
  });
});

test('the breakdown has each term that applies', () => {
  const question = {
    ...TYPED,
    suitStep: 'drysuit',
    waterType: 'fresh',
    tankLitres: 12,
  };

  expect(advise(question, [])).toMatchObject({
    leadKg: 9,
    leadTerms: [
      {kind: 'body', kg: 8},
      {kind: 'drysuit', kg: 2},
      {kind: 'freshWater', kg: -2},
      {kind: 'largeAluminiumTank', kg: 1},
    ],
  });
});

describe('the kit to wear', () => {
  test.each([
    ['the formula’s lead', TYPED, [], 5.5],
    [
      'the log’s lead before the formula’s',
      TYPED,
      [dive('a', 24, '5', {leadKg: 7})],
      7,
    ],
    ['no lead without a body weight', OPENING_INPUTS, [], null],
  ])('has %s', (_, question, dives, leadKg) => {
    expect(kitToWear(advise(question, dives), 'metric')).toEqual({
      suitType: 'full',
      suitThicknessMm: 5,
      leadKg,
    });
  });

  test('has whole pounds in imperial', () => {
    const {leadKg} = kitToWear(advise(TYPED, []), 'imperial');
    expect(shownValue('lead', leadKg, 'imperial')).toBe(12);
  });
});

test.each([
  [50, 155, 'XS'],
  [60, 165, 'S'],
  [80, 180, 'L'],
  [95, 170, 'L'],
  [60, 190, 'M'],
  [130, 200, '3XL'],
])('%d kg and %d cm is about size %s', (bodyWeightKg, heightCm, size) => {
  expect(roughSuitSize(bodyWeightKg, heightCm)).toBe(size);
});

test.each([
  [5, '5', 0],
  [3, '7', -2],
  [7, '5', 1],
  [7, 'semidry', 0],
  [7, 'drysuit', -2],
])(
  'an own %d mm suit, against step %s, has %d steps to spare',
  (thicknessMm, step, spare) => {
    expect(warmthToSpare(thicknessMm, step)).toBe(spare);
  },
);

describe('the comfort chart', () => {
  const dives = [
    dive('a', 24, '5', {comfort: 'ok', count: 3}),
    dive('b', 24.4, '5', {comfort: 'ok'}),
    dive('c', 22, '3', {comfort: 'cold'}),
    dive('d', 26.1, '5', {comfort: 'warm'}),
    dive('far', 0, 'drysuit', {count: 2}),
    dive('near', 25, '5'),
    dive('no temperature', null, '5'),
    dive('no thickness', 24, '5', {suitThicknessMm: null}),
  ];

  test('has one point for each degree, suit and feeling', () => {
    expect(comfortPoints(ratedDives(dives), 'metric')).toEqual([
      {celsius: 24, step: '5', comfort: 'ok'},
      {celsius: 22, step: '3', comfort: 'cold'},
      {celsius: 26, step: '5', comfort: 'warm'},
    ]);
  });

  test('plots whole degrees Fahrenheit in imperial', () => {
    const rated = ratedDives([
      dive('a', 25.6, '5', {comfort: 'cold'}),
      dive('b', 26.1, '5', {comfort: 'cold'}),
    ]);
    const fahrenheit = comfortPoints(rated, 'imperial').map(point =>
      shownValue('temperature', point.celsius, 'imperial'),
    );
    expect(fahrenheit).toEqual([78, 79]);
  });

  test('counts the dives in the window', () => {
    expect(tallyWindow(24, ratedDives(dives))).toEqual([
      {step: '3', cold: 1, ok: 0, warm: 0},
      {step: '5', cold: 0, ok: 4, warm: 0},
    ]);
  });

  test('asks about the dives that lack only a rating, nearest first', () => {
    expect(unratedDives(24, dives)).toMatchObject({
      nearest: [{id: 'near'}, {id: 'far'}],
      count: 3,
    });
  });

  test.each([
    [24.4, 'metric', 24],
    [24.3, 'imperial', 76],
    [42, 'metric', 40],
    [-4, 'metric', -2],
  ])(
    'takes a tap at %d °C, in %s, as %d degrees',
    (celsius, units, degrees) => {
      expect(
        shownValue('temperature', nearestWholeDegree(celsius, units), units),
      ).toBe(degrees);
    },
  );
});
