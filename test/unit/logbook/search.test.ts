import fc from 'fast-check';
import {clip, fold, isStorable} from '../../../models/text';
import {
  readDiveIds,
  readTotals,
} from '../../../services/logbook/logbook-service';
import {logbookWith, sitesOf} from './logbook';

test.each([
  ['Łódź', 'lodz'],
  ['Açores', 'acores'],
  ['РИФ Ёлка', 'риф елка'],
  ['Großer Ærø', 'grosser aero'],
  ['İZMİR Kaş', 'izmir kas'],
  ['ΝΑΞΟΣ', 'ναξοσ'],
  ['Molokaʻi', "moloka'i"],
])('“%s” folds to “%s”', (text, folded) => {
  expect(fold(text)).toBe(folded);
});

test('folded text stays as it is, and clipped text can be stored', () => {
  fc.assert(
    fc.property(fc.string({unit: 'grapheme'}), fc.nat(10), (text, length) => {
      expect(fold(fold(text))).toBe(fold(text));
      expect(isStorable(clip(text, length))).toBe(true);
    }),
  );
});

test.each([
  ['corner', ['Blue Corner']],
  ['  BLUE  ', ['Blue Corner', 'Blue Hole']],
  ['blue marta', ['Blue Corner']],
  ['blue kraken', []],
  ['night, drift', ['Blue Corner']],
  ['риф', ['Рифовая стена']],
  ['acores', ['Devil’s Throat']],
  ["devil's", ['Devil’s Throat']],
  ['lucja', ['Рифовая стена']],
  ['%', ['Blue Hole']],
  ['_', []],
  ['cornermarta', []],
])('searching “%s” finds %j', async (search, sites) => {
  const {data} = await logbookWith([
    {site: 'Blue Corner', buddy: 'Marta', tags: ['drift', 'night']},
    {site: 'Blue Hole', notes: '100% worth it'},
    {site: 'Рифовая стена', buddy: 'Łucja'},
    {site: 'Devil’s Throat', location: 'Açores'},
  ]);
  expect(await sitesOf(data, {search})).toEqual(sites);
});

test('rows, totals and “select all” agree with reading every dive', async () => {
  const word = fc.string({
    unit: fc.constantFrom(..."aÁłLяЯ%_'\\"),
    minLength: 1,
    maxLength: 3,
  });
  const dive = fc.record({
    site: word,
    location: word,
    buddy: word,
    notes: word,
    tags: fc.array(word, {maxLength: 2}),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(dive),
      fc.array(word, {maxLength: 2}),
      async (dives, words) => {
        const {data} = await logbookWith(dives);
        const filter = {search: words.join(' ')};
        const found = dives.filter(fields =>
          words.every(typed =>
            Object.values(fields)
              .flat()
              .some(text => fold(text).includes(fold(typed))),
          ),
        );
        expect(await sitesOf(data, filter)).toEqual(
          found.map(({site}) => site),
        );
        expect(await readDiveIds(data, filter)).toHaveLength(found.length);
        expect((await readTotals(data, filter)).diveCount).toBe(found.length);
      },
    ),
    {numRuns: 60},
  );
});
