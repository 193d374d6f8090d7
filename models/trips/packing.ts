import type {Gear} from '../gear/gear';
import {compareText} from '../text';
import type {TripData} from './trip';

/** Ticks are stored under these keys, so none is ever renamed. */
const STANDARD_ITEMS = {
  documents: ['cards', 'insurance', 'logbook', 'medical', 'passport'],
  boat: ['defog', 'buoy', 'spares', 'swimwear', 'sunscreen', 'seasickness'],
  power: ['charger', 'adapter'],
} as const;

type StandardGroup = keyof typeof STANDARD_ITEMS;
export type StandardItem = (typeof STANDARD_ITEMS)[StandardGroup][number];

type Thing =
  | {kind: 'gear'; key: string; gear: Gear}
  | {kind: 'standard'; key: StandardItem}
  | {kind: 'own'; key: string; name: string};

export type PackingItem = Thing & {packed: boolean};

export interface PackingGroup {
  name: 'gear' | StandardGroup | 'own';
  items: PackingItem[];
}

export interface PackingList {
  groups: PackingGroup[];
  notTaking: PackingItem[];
  packedCount: number;
  itemCount: number;
}

export type PackingChoices = Pick<
  TripData,
  'packed' | 'notTaking' | 'ownItems'
>;

/** Everything that is not retired goes, unless the diver says otherwise. */
export function takenGear<Item extends Gear>(
  gear: readonly Item[],
  {notTaking}: Pick<TripData, 'notTaking'>,
): Item[] {
  return gear.filter(item => !item.retired && !notTaking[item.id]);
}

/** Built from today's gear, so a tick for gear that is gone counts for nothing. */
export function packingList(
  choices: PackingChoices,
  gear: readonly Gear[],
): PackingList {
  const group = (
    name: PackingGroup['name'],
    things: Thing[],
  ): PackingGroup => ({
    name,
    items: things.map(thing => ({
      ...thing,
      packed: choices.packed[thing.key] === true,
    })),
  });
  const everything = [
    group(
      'gear',
      gear
        .filter(item => !item.retired)
        .map(item => ({kind: 'gear', key: item.id, gear: item})),
    ),
    ...(Object.keys(STANDARD_ITEMS) as StandardGroup[]).map(name =>
      group(
        name,
        STANDARD_ITEMS[name].map(key => ({kind: 'standard', key})),
      ),
    ),
    group(
      'own',
      Object.entries(choices.ownItems)
        .sort(([a], [b]) => compareText(a, b))
        .map(([key, name]) => ({kind: 'own', key, name})),
    ),
  ];

  const isTaken = ({key}: PackingItem): boolean => !choices.notTaking[key];
  const items = everything.flatMap(each => each.items);
  const taken = items.filter(isTaken);
  return {
    groups: everything
      .map(each => ({...each, items: each.items.filter(isTaken)}))
      .filter(each => each.items.length > 0),
    notTaking: items.filter(item => !isTaken(item)),
    packedCount: taken.filter(item => item.packed).length,
    itemCount: taken.length,
  };
}
