import {splitNames, withName} from '../../../models/dives/labels';
import {editDive} from '../../../services/logbook/dive-service';
import {
  filterOfGroup,
  readGroups,
  suggestLabels,
} from '../../../services/logbook/label-service';
import {logbookWith, sitesOf} from './logbook';

const DIVES = [
  {date: '2024-12-31', site: 'reef end', buddy: 'ines', tags: ['Night']},
  {date: '2025-01-01', site: 'Reef End', buddy: 'Tom; Inès'},
  {date: '2025-12-31', site: 'House Reef', location: 'Dahab', tags: ['night']},
  {date: '2026-01-01', site: 'Canyon'},
];

test.each([
  ['Marta, Jonas', ['Marta', 'Jonas']],
  [' Inès ;ines,, INES ', ['Inès']],
  [' , ', []],
])('“%s” names %j', (text, names) => {
  expect(splitNames(text)).toEqual(names);
});

test.each([
  ['', 'Marta', 'Marta'],
  ['ine', 'Inès', 'Inès'],
  ['Marta, jo', 'Jonas', 'Marta, Jonas'],
  ['Marta', 'Jonas', 'Marta, Jonas'],
  ['Tom', 'Tomas', 'Tomas'],
  ['Tom, ', 'Tomas', 'Tom, Tomas'],
])('after “%s”, picking %s gives “%s”', (text, name, result) => {
  expect(withName(text, name)).toBe(result);
});

test.each([
  ['site', '', ['Canyon', 'House Reef', 'Reef End']],
  ['site', 'REEF ', ['Reef End', 'House Reef']],
  ['site', '%', []],
  ['buddy', 'ine', ['Inès']],
  ['location', '', ['Dahab']],
  ['tag', 'n', ['night']],
])('a %s “%s” suggests %j', async (kind, typed, names) => {
  const {data} = await logbookWith(DIVES);
  expect(await suggestLabels(data, kind, typed)).toEqual(names);
});

test.each([
  ['year', ['2026: 1', '2025: 2', '2024: 1']],
  ['site', ['Reef End: 2', 'Canyon: 1', 'House Reef: 1']],
  ['location', ['Dahab: 1']],
  ['buddy', ['Inès: 2', 'Tom: 1']],
  ['tag', ['night: 2']],
])(
  'browsing by %s lists %j, and opens that many dives',
  async (grouping, lines) => {
    const {data} = await logbookWith(DIVES);
    const groups = await readGroups(data, grouping);
    expect(groups.map(({name, diveCount}) => `${name}: ${diveCount}`)).toEqual(
      lines,
    );
    for (const {name, diveCount} of groups) {
      expect(await sitesOf(data, filterOfGroup(grouping, name))).toHaveLength(
        diveCount,
      );
    }
  },
);

test('a name goes with the last dive that has it', async () => {
  const {data, ids} = await logbookWith([{site: 'Canyno'}, {site: 'Bells'}]);
  await editDive(data, ids[0], {site: 'Canyon'});
  await data.records.save([{type: 'dive', id: ids[1], remove: true}]);
  expect(await suggestLabels(data, 'site', '')).toEqual(['Canyon']);
  expect(await sitesOf(data, {search: 'canyno'})).toEqual([]);
});
