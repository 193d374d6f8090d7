import {groupBy, isPresent} from '../collections';
import {compareText, fold} from '../text';
import {
  type Gear,
  GEAR_CATEGORIES,
  type GearCategory,
  type GearData,
} from './gear';

/** Make and model, or null for an item known only by its category. */
export function gearName({
  make,
  model,
}: Pick<GearData, 'make' | 'model'>): string | null {
  return [make, model].filter(isPresent).join(' ') || null;
}

/** By category, then by name. */
export function compareGear(a: Gear, b: Gear): number {
  return (
    GEAR_CATEGORIES.indexOf(a.category) - GEAR_CATEGORIES.indexOf(b.category) ||
    compareText(fold(gearName(a) ?? ''), fold(gearName(b) ?? ''))
  );
}

export function ownedWetsuits<Item extends GearData>(
  gear: readonly Item[],
): Item[] {
  return gear.filter(item => item.category === 'wetsuit' && !item.retired);
}

interface GearGroup<Item> {
  key: GearCategory | 'retired';
  data: Item[];
}

/** One group for each category in use, then the retired items. */
export function groupGear<Item extends GearData>(
  gear: readonly Item[],
): Array<GearGroup<Item>> {
  const groups = groupBy(gear, item =>
    item.retired ? 'retired' : item.category,
  );
  return [...GEAR_CATEGORIES, 'retired' as const].flatMap(key => {
    const data = groups.get(key);
    return data ? {key, data} : [];
  });
}
