import {generateDives} from '../../../dev/demo/large-logbook';
import {carriedFrom} from '../../../models/dives/carry-over';
import {readStartingPoint} from '../../../services/logbook/day-service';
import {creation} from '../../support/local-data';
import {logbookWith} from './logbook';

const trip = creation('trip', {
  destination: 'Palau',
  startDate: '2026-05-10',
  endDate: '2026-05-20',
  waterTempC: 29,
});
const fromDive = {location: 'Gozo', waterTempC: 0, leadKg: 0};
const fromTrip = {location: 'Palau', waterTempC: 29, leadKg: null};
const empty = {location: null, waterTempC: null, leadKg: null};

test.each([
  ['the same day', '2026-04-01', '2026-04-01', undefined, fromDive],
  ['7 days after a dive', '2026-04-01', '2026-04-08', undefined, fromDive],
  ['8 days after a dive', '2026-04-01', '2026-04-09', undefined, empty],
  ['the day before a dive', '2026-04-01', '2026-03-31', undefined, empty],
  ['the day before a trip', '2026-04-01', '2026-05-09', undefined, empty],
  ['a trip’s first day', '2026-04-01', '2026-05-10', undefined, fromTrip],
  ['a trip’s last day', '2026-04-01', '2026-05-20', undefined, fromTrip],
  ['the day after a trip', '2026-04-01', '2026-05-21', trip.id, empty],
  ['a trip just after a dive', '2026-05-09', '2026-05-10', undefined, fromDive],
  ['the same, from its page', '2026-05-09', '2026-05-10', trip.id, fromTrip],
  ['a trip’s second day', '2026-05-10', '2026-05-11', trip.id, fromDive],
])('the starting point on %s', async (_, divedOn, date, tripId, values) => {
  const {data} = await logbookWith([{date: divedOn, ...fromDive}]);
  await data.records.save([trip]);
  expect(await readStartingPoint(data, date, tripId)).toMatchObject({values});
});

test('a day starts from the last dive made, not the last one entered', async () => {
  const date = '2026-04-01';
  const {data} = await logbookWith([
    {date, entryTime: '19:00', buddy: 'Jonas'},
    {date, entryTime: '08:00', buddy: 'Marta'},
  ]);
  expect(await readStartingPoint(data, '2026-04-02')).toMatchObject({
    values: {buddy: 'Jonas'},
    origin: {kind: 'dive', date},
  });
});

test('only place, water, kit and buddy are carried', () => {
  expect(Object.keys(carriedFrom(generateDives(1)[0])).join(' ')).toBe(
    'location waterTempC waterType suitType suitThicknessMm leadKg tankMaterial tankLitres gas buddy',
  );
});
