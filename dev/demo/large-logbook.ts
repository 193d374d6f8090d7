import {addDays, localDateAt} from '../../models/calendar';
import {GAS_PRESETS, TANK_PRESETS} from '../../models/dives/tanks';
import type {Edit} from '../../models/sync/edits';
import type {InputOf} from '../../models/sync/record-types';
import {seededChance} from './chance';
import {holidayDives} from './holiday';
import {PLACES} from './places';
import {demoRecord} from './records';

const FIRST_NAMES =
  'Marta Jonas Łucja Сергей Inès Wayan Femke José Aiko Tom'.split(' ');
const INITIALS = [...'ABDEGHKLMNPRSTVW'];
const SITE_PARTS = [
  'North',
  'South',
  'East',
  'West',
  'Plateau',
  'Corner',
  'Outer',
  'Inner',
  'Slope',
  'Channel',
];

/** Varied dives up to yesterday, oldest first. 10,000 of them span about 25 years. */
export function generateDives(count: number, seed = 1): Array<InputOf<'dive'>> {
  const chance = seededChance(seed);
  const holidays: Array<Array<InputOf<'dive'>>> = [];
  let firstDay = localDateAt(Date.now());

  for (let left = count; left > 0;) {
    const diveCount = Math.min(left, chance.whole(4, 20));
    const divesPerDay = chance.whole(2, 4);
    const {tankMaterial, tankLitres} = chance.oneOf(TANK_PRESETS);
    firstDay = addDays(
      firstDay,
      -Math.ceil(diveCount / divesPerDay) - chance.whole(0, 12),
    );
    const dives = holidayDives(
      {
        place: chance.oneOf(Object.values(PLACES)),
        firstDay,
        diveCount,
        divesPerDay,
        buddies: [
          chance.oneOf(FIRST_NAMES),
          `${chance.oneOf(FIRST_NAMES)} ${chance.oneOf(INITIALS)}.`,
        ],
        always: {tankMaterial, tankLitres, gas: chance.oneOf(GAS_PRESETS)},
      },
      chance,
    );
    holidays.unshift(
      dives.map(dive =>
        chance.happens(0.5)
          ? {...dive, site: `${dive.site} ${chance.oneOf(SITE_PARTS)}`}
          : dive,
      ),
    );
    left -= diveCount;
  }
  return holidays.flat();
}

export function largeLogbook(count: number, seed?: number): Edit[] {
  return generateDives(count, seed).map(dive => demoRecord('dive', dive));
}
