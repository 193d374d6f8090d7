import {demoAccount} from '../../../dev/demo/account';
import {generateDives} from '../../../dev/demo/large-logbook';
import {diveSchema} from '../../../models/dives/dive';
import {applyEdit} from '../../../models/sync/edits';

test.each(['2027-01-01', '2027-08-31', '2027-09-01', '2028-02-29'])(
  'the demo account of %s is valid, and all its dives are in the past',
  today => {
    const dates = demoAccount(today)
      .map(edit => applyEdit(undefined, edit, 1))
      .filter(record => record.type === 'dive')
      .map(record => record.data.date);

    expect(dates).toHaveLength(148);
    expect(dates).toEqual([...dates].sort());
    expect(dates.at(-1) < today).toBe(true);
  },
);

test('a generated logbook is valid, varied and fixed by its seed', () => {
  const dives = generateDives(1000, 7);

  expect(diveSchema.array().parse(dives)).toHaveLength(1000);
  expect(new Set(dives.map(dive => dive.site)).size).toBeGreaterThan(200);
  expect(generateDives(1000, 7)).toEqual(dives);
  expect(generateDives(1000, 8)).not.toEqual(dives);
});
