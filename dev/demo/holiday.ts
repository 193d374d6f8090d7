import {addDays, addMinutes, type CalendarDate} from '../../models/calendar';
import type {Comfort} from '../../models/dives/dive';
import {AIR} from '../../models/dives/tanks';
import type {InputOf} from '../../models/sync/record-types';
import type {Chance} from './chance';
import type {Place, Site} from './places';

export interface Holiday {
  place: Place;
  firstDay: CalendarDate;
  diveCount: number;
  divesPerDay: number;
  buddies: readonly string[];
  depthLimitM?: number;
  /** Values that hold for every dive, in place of the usual ones. */
  always?: Partial<InputOf<'dive'>>;
}

const DRYSUIT = {
  fromC: 4,
  suitType: 'drysuit',
  suitThicknessMm: null,
  leadKg: 11,
} as const;

/** What this diver wears from each temperature up, and the lead that it takes with an aluminium tank. */
const WARDROBE = [
  {fromC: 30, suitType: 'shorty', suitThicknessMm: 3, leadKg: 3},
  {fromC: 26, suitType: 'full', suitThicknessMm: 3, leadKg: 4},
  {fromC: 22, suitType: 'full', suitThicknessMm: 5, leadKg: 6},
  {fromC: 18, suitType: 'full', suitThicknessMm: 7, leadKg: 8},
  {fromC: 14, suitType: 'semidry', suitThicknessMm: 7, leadKg: 9},
  DRYSUIT,
] as const;

/** This diver feels the cold at the low end of each suit's range. */
function comfortAt(degreesToSpare: number): Comfort {
  if (degreesToSpare < 1) {
    return 'cold';
  }
  return degreesToSpare > 3 ? 'warm' : 'ok';
}

export function holidayDives(
  {
    place,
    firstDay,
    diveCount,
    divesPerDay,
    buddies,
    depthLimitM = 30,
    always,
  }: Holiday,
  chance: Chance,
): Array<InputOf<'dive'>> {
  const {location, waterType, monthlyTempC, sites} = place;
  const usualTempC = monthlyTempC[Number(firstDay.slice(5, 7)) - 1] as number;
  const {fromC, leadKg, ...suit} =
    WARDROBE.find(choice => usualTempC >= choice.fromC) ?? DRYSUIT;
  const unusedNotes = [...place.notes];

  return Array.from({length: diveCount}, (_, index) => {
    const [site, depthM, ...tags] = sites[index % sites.length] as Site;
    const dayPosition = index % divesPerDay;
    const reachedM = Math.min(depthM + 1, depthLimitM) - chance.between(0, 3);
    const waterTempC = usualTempC + chance.oneOf([0, 1, 1]);
    return {
      date: addDays(firstDay, Math.floor(index / divesPerDay)),
      entryTime: addMinutes(
        '08:15',
        dayPosition * 190 + chance.whole(0, 12) * 5,
      ),
      dayPosition,
      site,
      location,
      maxDepthM: Number(reachedM.toFixed(1)),
      bottomTimeMin: Math.round(68 - reachedM + chance.between(-4, 4)),
      waterTempC,
      waterType,
      ...suit,
      leadKg: always?.tankMaterial === 'steel' ? leadKg - 2 : leadKg,
      leadFeel: chance.happens(0.3) ? 'right' : null,
      tankMaterial: 'aluminium',
      tankLitres: 11.1,
      gas: AIR,
      startPressureBar: chance.oneOf([195, 200, 200, 205, 210]),
      endPressureBar: chance.whole(10, 16) * 5,
      buddy: chance.oneOf(buddies),
      comfort: chance.happens(0.85) ? comfortAt(waterTempC - fromC) : null,
      notes: chance.happens(0.35) ? unusedNotes.shift() : null,
      tags,
      ...always,
    };
  });
}
