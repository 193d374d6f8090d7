import fc from 'fast-check';
import {addDays} from '../../../models/calendar';
import {
  gearName,
  groupGear,
  ownedWetsuits,
} from '../../../models/gear/inventory';
import {
  readGearHistory,
  readGearStatuses,
} from '../../../services/gear-service';
import {creation, newDive, openTestData} from '../../support/local-data';

async function dataWith(edits) {
  const data = await openTestData();
  await data.records.save(edits);
  return data;
}

test('the latest service restarts the count, and removing it goes back to the one before', async () => {
  const item = creation('gear', {
    category: 'regulator',
    purchasedOn: '2020-01-01',
    serviceIntervalMonths: 12,
    serviceIntervalDives: 10,
  });
  const latest = creation('service', {gearId: item.id, date: '2026-06-01'});
  const data = await dataWith([
    item,
    latest,
    creation('service', {gearId: item.id, date: '2025-06-01'}),
    ...['2026-05-31', '2026-06-01', '2026-06-02'].map(date => newDive({date})),
  ]);
  expect((await readGearStatuses(data))[0].service).toEqual({
    since: '2026-06-01',
    dueOn: '2027-06-01',
    divesLeft: 9,
  });

  await data.records.save([{type: 'service', id: latest.id, remove: true}]);
  expect((await readGearStatuses(data))[0].service).toEqual({
    since: '2025-06-01',
    dueOn: '2026-06-01',
    divesLeft: 7,
  });
});

test('gear comes by category and name, and owned wetsuits leave out retired ones', async () => {
  const gear = await readGearStatuses(
    await dataWith([
      creation('gear', {category: 'wetsuit', make: 'Zephyr'}),
      creation('gear', {category: 'wetsuit', make: 'Old', retired: true}),
      creation('gear', {category: 'wetsuit', make: 'élan', model: '5'}),
      creation('gear', {category: 'regulator'}),
    ]),
  );
  expect(gear.map(gearName)).toEqual([null, 'élan 5', 'Old', 'Zephyr']);
  expect(groupGear(gear).map(({key, data}) => [key, data.length])).toEqual([
    ['regulator', 1],
    ['wetsuit', 2],
    ['retired', 1],
  ]);
  expect(ownedWetsuits(gear).map(gearName)).toEqual(['élan 5', 'Zephyr']);
});

test('reading only the newest dives gives the same countdowns as counting them all', async () => {
  const day = fc.nat(20).map(days => addDays('2026-01-01', days));
  const item = fc.record({
    category: fc.constant('bcd'),
    purchasedOn: day,
    serviceIntervalDives: fc.integer({min: 1, max: 12}),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(item, {minLength: 1}),
      fc.array(day, {maxLength: 40, size: 'max'}),
      async (items, dates) => {
        const data = await dataWith([
          ...items.map(fields => creation('gear', fields)),
          ...dates.map(date => newDive({date})),
        ]);
        for (const status of await readGearStatuses(data)) {
          const made = dates.filter(date => date > status.purchasedOn).length;
          expect(await readGearHistory(data, status.id)).toMatchObject({
            item: status,
            divesSince: made,
          });
          expect(status.service.divesLeft).toBe(
            Math.max(0, status.serviceIntervalDives - made),
          );
        }
      },
    ),
    {numRuns: 50},
  );
});
