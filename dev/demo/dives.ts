import {addDays, addMonths, type CalendarDate} from '../../models/calendar';
import type {InputOf} from '../../models/sync/record-types';
import {seededChance} from './chance';
import {type Holiday, holidayDives} from './holiday';
import {PLACES} from './places';
import {type DemoEdit, demoPhoto, demoRecord} from './records';
import {drawScene, type SceneName} from './scenes';

type DemoDive = InputOf<'dive'> & {photos?: SceneName[]};

const STEEL = {tankMaterial: 'steel', tankLitres: 12} as const;
const NITROX = {gas: 'EAN32'};
const LATEST_KIT = {
  ...NITROX,
  location: PLACES.marsaAlam.location,
  waterType: 'salt',
  waterTempC: 25,
  suitType: 'full',
  suitThicknessMm: 5,
  leadKg: 6,
  tankMaterial: 'aluminium',
  tankLitres: 12,
  comfort: 'ok',
} as const;

/** Each holiday keeps its season, whatever today's date is. */
export function earlierHolidays(today: CalendarDate): Holiday[] {
  const lastYear = Number(addMonths(today, -8).slice(0, 4));
  const buddies = ['Marta', 'Marta', 'Jonas'];
  const usual = {divesPerDay: 2, buddies};
  return [
    {
      ...usual,
      place: PLACES.kohTao,
      firstDay: `${lastYear - 5}-02-08`,
      diveCount: 10,
      depthLimitM: 18,
      buddies: ['Marta'],
    },
    {
      ...usual,
      place: PLACES.gozo,
      firstDay: `${lastYear - 5}-09-13`,
      diveCount: 10,
      depthLimitM: 18,
      always: STEEL,
    },
    {
      ...usual,
      place: PLACES.dahab,
      firstDay: `${lastYear - 4}-05-09`,
      diveCount: 2,
      depthLimitM: 18,
      always: {
        waterTempC: 24.4,
        suitThicknessMm: 3,
        leadKg: 4,
        comfort: 'cold',
      },
    },
    {
      ...usual,
      place: PLACES.dahab,
      firstDay: `${lastYear - 4}-05-10`,
      diveCount: 12,
    },
    {
      ...usual,
      place: PLACES.lanzarote,
      firstDay: `${lastYear - 4}-12-05`,
      diveCount: 2,
      buddies: ['Jonas'],
      // So that the calculator opens on a suit that this diver's log has moved up.
      always: {
        ...STEEL,
        waterTempC: 22,
        suitThicknessMm: 5,
        leadKg: 4,
        comfort: 'cold',
      },
    },
    {
      ...usual,
      place: PLACES.lanzarote,
      firstDay: `${lastYear - 4}-12-06`,
      diveCount: 6,
      buddies: ['Jonas', 'Inès'],
      always: STEEL,
    },
    {
      ...usual,
      place: PLACES.cozumel,
      firstDay: `${lastYear - 3}-04-10`,
      diveCount: 14,
    },
    {
      ...usual,
      place: PLACES.attersee,
      firstDay: `${lastYear - 3}-08-19`,
      diveCount: 4,
      buddies: ['Jonas'],
      always: {...STEEL, leadKg: 5},
    },
    {
      ...usual,
      place: PLACES.bali,
      firstDay: `${lastYear - 2}-06-03`,
      diveCount: 21,
      divesPerDay: 3,
      buddies: ['Marta', 'Wayan'],
    },
    {
      ...usual,
      place: PLACES.gozo,
      firstDay: `${lastYear - 2}-09-16`,
      diveCount: 8,
      always: STEEL,
    },
    {
      ...usual,
      place: PLACES.maldives,
      firstDay: `${lastYear - 1}-03-03`,
      diveCount: 20,
      divesPerDay: 3,
      always: NITROX,
    },
    {
      ...usual,
      place: PLACES.bonaire,
      firstDay: `${lastYear}-05-11`,
      diveCount: 21,
      divesPerDay: 3,
      buddies: ['Marta', 'Femke'],
      always: NITROX,
    },
  ];
}

function lastTwoDays(lastDay: CalendarDate): DemoDive[] {
  const before = {
    ...LATEST_KIT,
    date: addDays(lastDay, -1),
    buddy: 'Jonas',
    startPressureBar: 200,
    endPressureBar: 60,
  };
  const last = {...before, date: lastDay, buddy: 'Marta'};
  return [
    {
      ...before,
      entryTime: '06:45',
      site: 'Marsa Shagra',
      maxDepthM: 18,
      bottomTimeMin: 55,
      tags: ['shore'],
    },
    {
      ...before,
      entryTime: '09:30',
      site: 'Marsa Egla',
      maxDepthM: 22.1,
      bottomTimeMin: 52,
      notes: 'Feeding trails all over the seagrass, but no dugong.',
    },
    {
      ...before,
      entryTime: '14:15',
      site: 'Shaab Samadai',
      maxDepthM: 16.4,
      bottomTimeMin: 63,
      tags: ['reef'],
      photos: ['reef'],
    },
    {
      ...last,
      entryTime: '08:05',
      site: 'Elphinstone North',
      maxDepthM: 29.8,
      bottomTimeMin: 44,
      leadFeel: 'right',
      notes: 'Oceanic whitetip on the north plateau.',
      tags: ['sharks', 'wall', 'drift'],
      photos: ['shark', 'reef', 'school'],
    },
    {
      ...last,
      entryTime: '13:40',
      site: 'Abu Dabbab',
      maxDepthM: 17.5,
      bottomTimeMin: 61,
      notes: 'Two green turtles grazing, each with its own remora.',
      tags: ['turtles', 'shore'],
      photos: ['turtle', 'school'],
    },
    {
      ...last,
      entryTime: '18:10',
      site: 'House Reef',
      maxDepthM: 11.2,
      bottomTimeMin: 58,
      notes: 'A Spanish dancer right under the jetty.',
      tags: ['night', 'shore'],
    },
  ];
}

export function demoDives(today: CalendarDate): DemoEdit[] {
  const chance = seededChance(148);
  const lastDay = addDays(today, -1);
  const latest: Holiday = {
    place: PLACES.marsaAlam,
    firstDay: addDays(lastDay, -5),
    diveCount: 12,
    divesPerDay: 3,
    buddies: ['Marta', 'Jonas'],
    always: LATEST_KIT,
  };
  const dives: DemoDive[] = [
    ...[...earlierHolidays(today), latest].flatMap(holiday =>
      holidayDives(holiday, chance),
    ),
    ...lastTwoDays(lastDay).map((dive, index) => ({
      ...dive,
      dayPosition: index % latest.divesPerDay,
    })),
  ];
  return dives.flatMap(({photos = [], ...values}) => {
    const dive = demoRecord('dive', values);
    return [
      dive,
      ...photos.map((scene, index) =>
        demoPhoto(
          {ownerType: 'dive', ownerId: dive.id},
          drawScene(scene, chance),
          `${values.date}T12:0${index}:00.000Z`,
        ),
      ),
    ];
  });
}
