import {
  findKnownLevel,
  KNOWN_AGENCIES,
  knownLevelsOf,
  namesMatching,
} from '../../../models/cards/levels';
import {quotedDepthM, shownValue} from '../../../models/units';

test.each([
  ['PADI', 'Open Water Diver', false, 18],
  [' padi', 'advanced open water ', true, 30],
  ['PADI', 'Scuba Diver', false, 12],
  ['CMAS', 'One Star', false, 20],
  ['NAUI', 'Advanced', true, 30],
  ['RAID', 'Advanced', true, 35],
  ['FFESSM', 'Niveau 3', true, 60],
  ['SSI', 'Nitrox', false, null],
])('%s %s', (agency, level, aboveEntryLevel, depthLimitM) => {
  expect(findKnownLevel(agency, level)).toMatchObject({
    aboveEntryLevel,
    depthLimitM,
  });
});

test.each([
  [12, 40],
  [18, 60],
  [30, 100],
  [40, 130],
  [60, 197],
])('a limit of %d m is quoted as %d ft', (metres, feet) => {
  const quoted = quotedDepthM(metres, 'imperial');
  expect(shownValue('depth', quoted, 'imperial')).toBe(feet);
  expect(quotedDepthM(metres, 'metric')).toBe(metres);
});

test('nothing is guessed for another agency or level', () => {
  expect(findKnownLevel('PADI', 'Two Star')).toBeNull();
  expect(knownLevelsOf('Harbour Club').map(known => known.level)).toEqual([
    'Nitrox',
    'Drysuit',
  ]);
});

test.each([
  ['', KNOWN_AGENCIES],
  ['di', ['PADI', 'SDI']],
  ['ssi ', []],
  ['Harbour', []],
])('typing %j offers %j', (typed, names) => {
  expect(namesMatching(KNOWN_AGENCIES, typed)).toEqual(names);
});
