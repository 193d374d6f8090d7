import fc from 'fast-check';
import {advise} from '../../../models/advice';
import {distinctPersonalLead} from '../../../models/advice/lead';
import {
  stepOfSuit,
  SUIT_OF_STEP,
  SUIT_STEPS,
  warmthOf,
} from '../../../models/advice/steps';
import cases from '../../fixtures/advice-cases.json';
import {diveFields, questionFields} from './arbitraries';

test.each(cases)('$name', ({question, dives, expect: expected}) => {
  expect(advise(question, dives)).toMatchObject(expected);
});

const felt = (comfort, step, waterTempC) => ({
  id: 'a',
  comfort,
  waterTempC,
  ...SUIT_OF_STEP[step],
});

test.each([
  ['noData', []],
  ['movedUp', [felt('cold', '5', 24)]],
  ['confirmedByCold', [felt('cold', '3', 24)]],
  ['coldInDrysuit', [felt('cold', 'drysuit', 24)]],
  ['movedDown', [felt('warm', '5', 24)]],
  ['confirmedByOk', [felt('ok', '5', 24)]],
  ['unchanged', [felt('ok', '7', 24)]],
])('the reason at 24 °C is %s', (reason, dives) => {
  expect(advise({waterTempC: 24}, dives).reason).toBe(reason);
});

test.each([
  ['the suggested suit in warmer water', felt('cold', '5', 27), 'a'],
  ['a thinner suit in warmer water', felt('cold', '3', 27), null],
  ['the suggested suit in colder water', felt('cold', '5', 21), null],
])('caution after being cold in %s', (_, dive, cautionDiveId) => {
  expect(advise({waterTempC: 24}, [dive])).toMatchObject({
    suggestedStep: '5',
    cautionDiveId,
  });
});

test.each([
  [10, false],
  [9.9, true],
])('%d °C is drysuit water: %s', (waterTempC, expected) => {
  expect(advise({waterTempC}, []).isDrysuitWater).toBe(expected);
});

test.each(SUIT_STEPS)(
  'the usual suit of step %s is logged as that step',
  step => {
    expect(stepOfSuit(SUIT_OF_STEP[step])).toBe(step);
  },
);

describe('for any logbook', () => {
  const anyDive = fc.record({id: fc.uuid(), ...diveFields});
  const logbook = fc.array(anyDive, {maxLength: 40, size: 'max'});
  const anyQuestion = fc.record(questionFields);
  const holds = check =>
    fc.assert(fc.property(anyQuestion, logbook, anyDive, check));

  test('adding a cold dive never thins the suit', () =>
    holds((question, dives, dive) => {
      const before = advise(question, dives).suggestedStep;
      const after = advise(question, [
        {...dive, comfort: 'cold'},
        ...dives,
      ]).suggestedStep;
      expect(warmthOf(after)).toBeGreaterThanOrEqual(warmthOf(before));
    }));

  test('short of a drysuit, the suit is thicker than every cold one in the window', () =>
    holds((question, dives) => {
      const suggested = warmthOf(advise(question, dives).suggestedStep);
      const asThickOrThicker = dives
        .filter(
          dive =>
            dive.comfort === 'cold' &&
            dive.waterTempC !== null &&
            Math.abs(dive.waterTempC - question.waterTempC) < 2.05,
        )
        .map(stepOfSuit)
        .filter(
          step => step && step !== 'drysuit' && warmthOf(step) >= suggested,
        );
      expect(asThickOrThicker).toEqual([]);
    }));

  test('lead is a non-negative multiple of 0.5', () =>
    holds((question, dives) => {
      const {leadKg, personalLeadKg} = advise(question, dives);
      for (const kg of [leadKg, personalLeadKg ?? 0]) {
        expect(kg).toBeGreaterThanOrEqual(0);
        expect(kg % 0.5).toBe(0);
      }
    }));

  test.each([{waterType: 'fresh'}, {tankMaterial: 'steel'}])(
    '%o never adds lead',
    change =>
      holds((question, dives) => {
        const [before, after] = [question, {...question, ...change}].map(
          asked => advise(asked, dives),
        );
        expect(after.leadKg).toBeLessThanOrEqual(before.leadKg);
        expect(after.personalLeadKg ?? 0).toBeLessThanOrEqual(
          before.personalLeadKg ?? 0,
        );
      }),
  );
});

test.each([
  ['the formula', {leadKg: 5.5}, null],
  ['the logged weight', {leadKg: 7}, null],
  ['neither', {leadKg: 7, leadFeel: 'light'}, 8],
])(
  'the figure from the log is shown apart unless it equals another: %s',
  (_, dive, shown) => {
    const advice = advise({waterTempC: 24, bodyWeightKg: 80}, [
      {...felt('ok', '5', 24), ...dive},
    ]);
    expect(distinctPersonalLead(advice)).toBe(shown);
  },
);
