import fc from 'fast-check';
import {COMFORTS, SUIT_TYPES} from '../../../models/dives/dive';
import {PROFILE_ID} from '../../../models/profile';
import {readAdvice, readSuggestedStep} from '../../../services/advice-service';
import {
  readTripFacts,
  readTripPhotoIds,
  readPaperworkFacts,
} from '../../../services/trip-service';
import {creation, newDive, openTestData} from '../../support/local-data';

const trip = creation('trip', {
  destination: 'Azores',
  startDate: '2027-01-16',
  endDate: '2027-01-23',
  waterTempC: 24,
});

async function dataWith(...edits) {
  const data = await openTestData();
  await data.records.save([trip, ...edits]);
  return data;
}

test('dives and their photos belong to a trip from its first day through its last', async () => {
  const dives = [15, 16, 23, 24].map(day =>
    newDive({date: `2027-01-${day}`, maxDepthM: day}),
  );
  const photos = dives.map(({id, create}) =>
    creation('photo', {
      ownerType: 'dive',
      ownerId: id,
      width: 4,
      height: 3,
      createdAt: `${create.date}T12:00:00Z`,
    }),
  );
  const data = await dataWith(...dives, ...photos);
  const facts = await readTripFacts(data, trip.id);

  expect(await readPaperworkFacts(data, facts)).toMatchObject({
    logged: {diveCount: 2, deepestM: 23},
    career: {diveCount: 4, deepestM: 24},
  });
  expect(await readTripPhotoIds(data, facts.trip)).toEqual([
    photos[1].id,
    photos[2].id,
  ]);
});

test('a trip’s advice learns from the logbook', async () => {
  const data = await dataWith(
    {type: 'profile', id: PROFILE_ID, create: {bodyWeightKg: 80}},
    newDive({
      waterTempC: 25,
      suitType: 'full',
      suitThicknessMm: 5,
      comfort: 'cold',
    }),
    ...[9, 9, 9, 6, 4].map(leadKg =>
      newDive({
        waterTempC: 19,
        suitType: 'full',
        suitThicknessMm: 7,
        comfort: 'ok',
        leadKg,
      }),
    ),
  );
  const facts = await readTripFacts(data, trip.id);

  expect(facts.advice).toMatchObject({suggestedStep: '7', leadKg: 8});
  expect((await readPaperworkFacts(data, facts)).loggedLeadKg).toBe(9);
});

test('a trip’s lead follows the logged lead, adjusted to salt water and an AL80', async () => {
  const data = await dataWith(
    {type: 'profile', id: PROFILE_ID, create: {bodyWeightKg: 80}},
    newDive({
      suitType: 'full',
      suitThicknessMm: 5,
      waterType: 'fresh',
      tankMaterial: 'steel',
      leadKg: 5,
    }),
  );
  const {advice} = await readTripFacts(data, trip.id);

  expect(advice).toMatchObject({leadKg: 5.5, personalLeadKg: 9});
});

test('a trip suggests the same suit as the calculator', async () => {
  // Hundredths of a degree, close to the edges of the window.
  const near = celsius =>
    fc.integer({min: -15, max: 15}).map(offset => celsius + offset / 100);
  const anyDive = fc.record({
    waterTempC: fc.option(fc.oneof(near(22), near(26))),
    suitType: fc.option(fc.constantFrom(...SUIT_TYPES)),
    suitThicknessMm: fc.option(fc.nat(8)),
    comfort: fc.option(fc.constantFrom(...COMFORTS)),
  });
  await fc.assert(
    fc.asyncProperty(
      near(24),
      fc.array(anyDive, {maxLength: 4}),
      async (waterTempC, dives) => {
        const data = await dataWith(...dives.map(newDive));

        expect(await readSuggestedStep(data, waterTempC)).toBe(
          (await readAdvice(data, {waterTempC})).suggestedStep,
        );
      },
    ),
  );
});
