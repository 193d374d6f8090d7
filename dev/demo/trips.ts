import {addDays, type CalendarDate} from '../../models/calendar';
import {earlierHolidays} from './dives';
import {PLACES} from './places';
import {type DemoEdit, demoRecord} from './records';

export function demoTrips(today: CalendarDate): DemoEdit[] {
  const past = earlierHolidays(today)
    .slice(-4)
    .map(({place, firstDay, diveCount, divesPerDay}) =>
      demoRecord('trip', {
        destination: place.location,
        startDate: addDays(firstDay, -1),
        endDate: addDays(firstDay, Math.ceil(diveCount / divesPerDay)),
      }),
    );
  return [
    ...past,
    demoRecord('trip', {
      destination: PLACES.marsaAlam.location,
      startDate: addDays(today, -7),
      endDate: addDays(today, 2),
      shopName: 'Dugong Bay Divers',
      plannedDives: 22,
      plannedMaxDepthM: 30,
      waterTempC: 25,
      rentals: [{category: 'tank', size: '12 L'}],
    }),
    demoRecord('trip', {
      destination: 'Azores',
      startDate: addDays(today, 44),
      endDate: addDays(today, 51),
      shopName: 'Pico Blue Water',
      plannedDives: 10,
      plannedMaxDepthM: 30,
      waterTempC: 17,
      rentals: [{category: 'wetsuit'}, {category: 'tank', size: '15 L'}],
      packed: {cards: true, insurance: true, passport: true, buoy: true},
      ownItems: {camera: 'Camera and housing', hood: 'Hood and gloves'},
    }),
  ];
}
