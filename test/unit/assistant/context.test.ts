import {largeLogbook} from '../../../dev/demo/large-logbook';
import {contextSchema, suitAt} from '../../../models/assistant/context';
import {GUIDE} from '../../../models/assistant/guide';
import {PROFILE_ID} from '../../../models/profile';
import {readAdvice} from '../../../services/advice-service';
import {readDiverContext} from '../../../services/assistant/context-service';
import {ADVANCED, OPEN_WATER} from '../../support/assistant';
import {creation, newDive, openTestData} from '../../support/local-data';

async function contextOf(edits) {
  const data = await openTestData();
  await data.records.save(edits);
  return {
    data,
    context: contextSchema.parse(await readDiverContext(data, '2027-01-07')),
  };
}

test('holds valid cards, career totals, suits worn and the latest sites', async () => {
  const cold = {suitType: 'full', suitThicknessMm: 5, comfort: 'cold'};
  const {context} = await contextOf([
    {
      type: 'profile',
      id: PROFILE_ID,
      update: {priorDiveCount: 20, priorDeepestM: 31},
    },
    creation('certification', {...OPEN_WATER, cardNumber: '123'}),
    creation('certification', {...ADVANCED, expiresOn: '2027-01-06'}),
    newDive({date: '2026-01-01', site: 'Canyon', waterTempC: 23, ...cold}),
    newDive({
      date: '2026-01-02',
      site: 'Bells',
      location: 'Dahab',
      waterTempC: 24,
      ...cold,
    }),
    newDive({date: '2026-01-03', site: 'Canyon', waterTempC: 24, ...cold}),
    newDive({
      date: '2026-01-04',
      site: null,
      waterTempC: 0,
      suitType: 'drysuit',
    }),
  ]);

  expect(context).toMatchObject({
    certifications: [OPEN_WATER],
    totalDives: 24,
    deepestM: 31,
    suitHistory: [
      {suit: '5', comfort: 'cold', fromC: 23, toC: 24, dives: 3},
      {suit: 'drysuit', comfort: null, fromC: 0, toC: 0, dives: 1},
    ],
    recentSites: [
      {site: 'Canyon', location: null},
      {site: 'Bells', location: 'Dahab'},
    ],
  });
  expect(suitAt(context, 25)).toBe('7');
});

test('an empty account, and one with many long names, give contexts that the server takes', async () => {
  expect((await contextOf([])).context).toMatchObject({
    totalDives: 0,
    deepestM: null,
  });

  const names = Array.from({length: 30}, (_, index) => index + '🐠'.repeat(90));
  const {context} = await contextOf(
    names.flatMap(name => [
      creation('certification', {agency: name, level: name}),
      newDive({site: name, location: name}),
    ]),
  );
  expect([context.certifications.length, context.recentSites.length]).toEqual([
    10, 8,
  ]);
});

test('gives the calculator’s suit for every temperature in the guide', async () => {
  const {data, context} = await contextOf(largeLogbook(300));
  for (const waterTempC of new Set(
    GUIDE.flatMap(({waterTempsC}) => waterTempsC),
  )) {
    expect(suitAt(context, waterTempC)).toBe(
      (await readAdvice(data, {waterTempC})).suggestedStep,
    );
  }
});
