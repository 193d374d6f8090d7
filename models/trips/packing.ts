import type {Gear} from '../gear/gear';
import {compareGear} from '../gear/inventory';
import {compareText} from '../text';
import type {TripData} from './trip';

/** Ticks are stored under these keys, so none is ever renamed. */
const STANDARD_ITEMS = {
  documents: ['cards', 'insurance', 'logbook', 'medical', 'passport'],
  boat: ['defog', 'buoy', 'spares', 'swimwear', 'sunscreen', 'seasickness'],
  power: ['charger', 'adapter'],
} as const;

type StandardGroup = keyof typeof STANDARD_ITEMS;
type StandardItem = (typeof STANDARD_ITEMS)[StandardGroup][number];

type Thing =
  | {kind: 'gear'; key: string; gear: Gear}
  | {kind: 'standard'; key: StandardItem}
  | {kind: 'own'; key: string; name: string};

export type PackingItem = Thing & {isTaken: boolean; isPacked: boolean};

interface PackingGroup {
  name: 'gear' | StandardGroup | 'own';
  items: PackingItem[];
}

interface PackingList {
  groups: PackingGroup[];
  /** Both count only what is taken. */
  packedCount: number;
  itemCount: number;
}

/** Everything that is not retired goes, unless the diver says otherwise. */
export function takenGear<Item extends Gear>(
  gear: readonly Item[],
  {notTaking}: Pick<TripData, 'notTaking'>,
): Item[] {
  return gear.filter(item => !item.retired && !notTaking[item.id]);
}

/** Built from today's gear, so a tick for gear that is gone counts for nothing. */
export function packingList(
  {
    packed,
    notTaking,
    ownItems,
  }: Pick<TripData, 'packed' | 'notTaking' | 'ownItems'>,
  gear: readonly Gear[],
): PackingList {
  const group = (
    name: PackingGroup['name'],
    things: Thing[],
  ): PackingGroup => ({
    name,
    items: things.map(thing => ({
      ...thing,
      isTaken: !notTaking[thing.key],
      isPacked: packed[thing.key] === true,
    })),
  });
  const groups = [
    group(
      'gear',
      gear
        .filter(item => !item.retired)
        .sort(compareGear)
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
      Object.entries(ownItems)
        .sort(([a], [b]) => compareText(a, b))
        .map(([key, name]) => ({kind: 'own', key, name})),
    ),
  ].filter(({items}) => items.length > 0);

  const taken = groups.flatMap(({items}) => items).filter(item => item.isTaken);
  return {
    groups,
    packedCount: taken.filter(item => item.isPacked).length,
    itemCount: taken.length,
  };
}
