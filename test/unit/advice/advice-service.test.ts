import fc from 'fast-check';
import {largeLogbook} from '../../../dev/demo/large-logbook';
import {advise} from '../../../models/advice';
import {
  comfortPoints,
  tallyWindow,
  unratedDives,
} from '../../../models/advice/comfort-chart';
import {SUIT_STEPS} from '../../../models/advice/steps';
import {ratedDives} from '../../../models/advice/suit';
import {addDays} from '../../../models/calendar';
import {PROFILE_ID} from '../../../models/profile';
import {
  readAdvice,
  readDigest,
  readGroupedDives,
  readLoggedLead,
  readSuggestedStep,
} from '../../../services/advice-service';
import {PAGE_SIZE} from '../../../services/logbook/logbook-service';
import {newDive, openTestData} from '../../support/local-data';
import {diveFields, maybe, questionFields} from './arbitraries';

// The limits, and both sides of the edges of the window around 24 °C.
const edgeTemperature = fc.constantFrom(-2, 21.94, 21.95, 24, 26.04, 26.05, 40);

const logbookOf = fields =>
  fc.array(fc.record({day: fc.nat(30), ...diveFields, ...fields}), {
    maxLength: 150,
    size: 'max',
  });

/** Saves dives in no order of date, and lists them newest first. */
async function store(logbook) {
  const data = await openTestData();
  const edits = logbook.map(({day, ...dive}, dayPosition) =>
    newDive({...dive, date: addDays('2026-01-01', day), dayPosition}),
  );
  await data.records.save(edits);
  const dives = edits
    .map(({id, create}) => ({id, ...create}))
    .sort((a, b) => a.date.localeCompare(b.date))
    .reverse();
  return {data, dives};
}

describe.each([
  ['varied dives', {}, {}],
  [
    'many alike dives',
    {
      waterTempC: fc.option(edgeTemperature),
      suitType: fc.constantFrom('full', 'drysuit'),
      suitThicknessMm: maybe([4, 5]),
    },
    {waterTempC: edgeTemperature},
  ],
])('the digest of %s', (_, logged, asked) => {
  const anyQuestion = fc.record({
    ...questionFields,
    suitStep: maybe([null, ...SUIT_STEPS]),
    ...asked,
  });
  const holds = check =>
    fc.assert(
      fc.asyncProperty(
        logbookOf(logged),
        fc.array(anyQuestion, {minLength: 5}),
        async (logbook, questions) => {
          const {data, dives} = await store(logbook);
          for (const question of questions) {
            await check(question, data, dives);
          }
        },
      ),
      {numRuns: 40},
    );

  test('gives the same advice as the whole logbook', () =>
    holds(async (question, data, dives) => {
      const {citedDiveIds, ...expected} = advise(question, dives);
      const {citedDiveIds: groupIds, ...advice} = await readAdvice(
        data,
        question,
      );
      const cited = await readGroupedDives(data, groupIds);

      expect(advice).toEqual(expected);
      expect(groupIds[0]).toBe(citedDiveIds[0]);
      expect(cited.map(dive => dive.id)).toEqual(
        citedDiveIds.slice(0, PAGE_SIZE),
      );
      expect(await readSuggestedStep(data, question.waterTempC)).toBe(
        expected.suggestedStep,
      );
      expect(await readLoggedLead(data, expected.leadStep)).toBe(
        expected.loggedLeadKg,
      );
    }));

  test('gives the same chart and the same dive to rate', () =>
    holds(async ({waterTempC}, data, dives) => {
      const shownFor = source => {
        const {nearest, count} = unratedDives(waterTempC, source);
        const rated = ratedDives(source);
        return [
          comfortPoints(rated, 'metric'),
          tallyWindow(waterTempC, rated),
          nearest[0]?.id,
          count,
        ];
      };
      expect(shownFor((await readDigest(data)).byTemperature)).toEqual(
        shownFor(dives),
      );
    }));
});

test('the body weight comes from the profile', async () => {
  const data = await openTestData();
  await data.records.save([
    {type: 'profile', id: PROFILE_ID, update: {bodyWeightKg: 80}},
  ]);

  expect((await readAdvice(data, {waterTempC: 24})).leadKg).toBe(5.5);
});

test('a long logbook has a short digest', async () => {
  const data = await openTestData();
  await data.records.save(largeLogbook(3000));

  expect(Object.values(await readDigest(data)).flat().length).toBeLessThan(250);
});
