import fc from 'fast-check';
import {packingList} from '../../../models/trips/packing';
import {gearItem} from './facts';

const mask = gearItem('mask');
const fins = gearItem('fins');
const listOf = (choices, gear = [mask, fins]) =>
  packingList({packed: {}, notTaking: {}, ownItems: {}, ...choices}, gear);
const itemsOf = list => list.groups.flatMap(group => group.items);
const keysOf = items => items.map(item => item.key);

test('lists owned gear, the standard items and the diver’s own', () => {
  const list = listOf({ownItems: {b: 'Ear drops', a: 'Camera'}}, [
    mask,
    gearItem('torch', {retired: true}),
  ]);

  expect(list.groups.map(group => group.name)).toEqual([
    'gear',
    'documents',
    'boat',
    'power',
    'own',
  ]);
  expect(keysOf(list.groups[0].items)).toEqual([mask.id]);
  expect(keysOf(itemsOf(list))).toEqual(
    expect.arrayContaining(['logbook', 'cards', 'defog', 'charger']),
  );
  expect(list.groups[4].items.map(item => item.name)).toEqual([
    'Camera',
    'Ear drops',
  ]);
});

test('a tick for gear that is gone counts for nothing', () => {
  const choices = {packed: {[mask.id]: true, defog: true}};

  expect(listOf(choices)).toMatchObject({packedCount: 2, itemCount: 15});
  expect(listOf(choices, [])).toMatchObject({packedCount: 1, itemCount: 13});
});

test('every item keeps its place, and only taken ones count', () => {
  const keys = keysOf(itemsOf(listOf({})));
  const flags = fc.dictionary(fc.constantFrom(...keys, 'gone'), fc.boolean());
  fc.assert(
    fc.property(flags, flags, (packed, notTaking) => {
      const list = listOf({packed, notTaking});
      const taken = keys.filter(key => !notTaking[key]);

      expect(keysOf(itemsOf(list))).toEqual(keys);
      expect(keysOf(itemsOf(list).filter(item => item.isTaken))).toEqual(taken);
      expect(list.itemCount).toBe(taken.length);
      expect(list.packedCount).toBe(taken.filter(key => packed[key]).length);
    }),
  );
});
