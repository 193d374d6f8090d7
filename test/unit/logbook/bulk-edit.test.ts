import {bulkPatch} from '../../../models/dives/bulk-edit';
import {diveSchema, MAX_TAGS} from '../../../models/dives/dive';
import {
  editDivesTogether,
  haveRoomForTags,
} from '../../../services/logbook/dive-service';
import {newDive} from '../../support/local-data';
import {logbookWith} from './logbook';

const dive = fields => diveSchema.parse(newDive(fields).create);
const change = (parts, values, tagMode = 'add') => ({
  parts,
  values: dive(values),
  tagMode,
});

test.each([
  ['add', ['WRECK', 'deep'], ['night', 'wreck', 'deep']],
  ['add', [], ['night', 'wreck']],
  ['remove', ['WRECK', 'deep'], ['night']],
  ['replace', ['deep'], ['deep']],
  ['replace', [], []],
])('%s %j on night and wreck gives %j', (mode, named, tags) => {
  expect(
    bulkPatch(
      dive({tags: ['night', 'wreck']}),
      change(['tags'], {tags: named}, mode),
    ),
  ).toEqual({tags});
});

test('ticked parts are set or cleared, the rest stays, and a deleted dive stays deleted', async () => {
  const kit = {
    suitType: 'full',
    suitThicknessMm: 5,
    leadKg: 6,
    buddy: 'Marta',
    location: 'Gozo',
  };
  const {data, ids} = await logbookWith([kit, kit]);
  await data.records.save([{type: 'dive', id: ids[1], remove: true}]);
  await editDivesTogether(
    data,
    ids,
    change(['suit', 'lead', 'buddy'], {
      suitType: 'none',
      leadKg: 0,
      location: 'Dahab',
    }),
  );

  expect(await data.records.find('dive', ids[0])).toMatchObject({
    suitType: 'none',
    suitThicknessMm: null,
    leadKg: 0,
    buddy: null,
    location: 'Gozo',
  });
  expect(await data.records.find('dive', ids[1])).toBeNull();
});

test.each([
  ['add', ['new'], false],
  ['add', ['tag 3'], true],
  ['replace', ['new'], true],
])('%s %j fits a dive that is full of tags: %s', async (mode, tags, fits) => {
  const {data, ids} = await logbookWith([
    {},
    {tags: Array.from({length: MAX_TAGS}, (_, index) => `tag ${index}`)},
  ]);
  expect(await haveRoomForTags(data, ids, change(['tags'], {tags}, mode))).toBe(
    fits,
  );
});
