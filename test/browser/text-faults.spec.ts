import {expect, test} from './support/fixtures';
import {findTextFaults} from './support/text-faults';

test('the check of every screen finds each kind of fault, and no other', async ({
  page,
}) => {
  await page.setContent(`
    <body style="overflow: hidden; font: 16px/20px sans-serif">
      <p>signIn.missing</p>
      <p aria-label="Dive {{number}}">Sound text in gear.csv</p>
      <p style="width: 40px; overflow: hidden; white-space: nowrap; text-overflow: ellipsis">One long line</p>
      <p style="width: 40px; overflow: hidden; display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 1">Two rows</p>
      <p style="margin-left: 360px">Outside</p>
      <p style="width: 40px; overflow-wrap: break-word">Tauchgang</p>
      <p style="width: 40px; overflow-x: auto; white-space: nowrap">A strip that scrolls</p>
      <p style="width: 60px; height: 20px; overflow: hidden auto">A list of rows</p>
    </body>`);

  expect(await findTextFaults(page)).toEqual([
    'raw text: signIn.missing',
    'raw text: Dive {{number}}',
    'cut off at the side: One long line',
    'cut off below: Two rows',
    'cut off at the side: Outside',
    'broken word: Tauchgang',
  ]);
});
