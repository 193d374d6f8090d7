import {writeFileSync} from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';
import {creation, newDive} from '../support/local-data';
import {csvFile} from './support/csv-files';
import {expect, test} from './support/fixtures';

const THREE_DIVES = csvFile(`Date,Time,Site,Max depth (m),Duration
2024-05-01,09:00,Blue Corner,24,48
2024-05-01,14:00,House Reef,12,61
2024-05-02,09:30,German Channel,19,52`);

const sample = name => path.join(__dirname, '../fixtures/import', name);
const button = (scope, name) => scope.getByRole('button', {name});
const radio = (scope, name) => scope.getByRole('radio', {name});
const group = (page, name) => page.getByRole('group', {name});
const logged = phone =>
  phone.query(
    'SELECT date, site, ROUND(max_depth_m, 1) AS depth FROM dives ORDER BY date, day_order',
  );

async function openFromMore(phone, name) {
  await phone.openTab('More');
  await button(phone.page, name).click();
}

function choose(phone, file) {
  return phone.pickFiles(button(phone.page, /^Choose (a|another) file/), file);
}

/** A large file reaches the browser far sooner by its path. */
function onDisk(text) {
  const file = test.info().outputPath(`${text.length}.csv`);
  writeFileSync(file, text);
  return file;
}

/** From a new account's empty Log. */
async function startImport(phone, file) {
  await phone.signIn();
  await button(phone.page, 'Import CSV').click();
  await choose(phone, file);
}

async function addAllReady(page) {
  await button(page, 'Review dives').click();
  await button(page, 'Accept all ready').click();
  await button(page, /^Add \d+ dive/).click();
  await page.getByRole('heading', {name: /added/}).waitFor();
}

test('check 10: of three dives the duplicate is pre-skipped, and only confirmed rows are added', async ({
  phone,
  page,
}) => {
  await phone.seed([newDive({date: '2024-05-01', entryTime: '14:00'})]);
  await phone.signIn();
  await openFromMore(phone, 'Import CSV');
  await choose(phone, THREE_DIVES);
  await button(page, 'Review dives').click();

  await expect(group(page, 'House Reef')).toContainText(
    'Already in your logbook',
  );
  await expect(radio(group(page, 'House Reef'), 'Skip')).toBeChecked();
  await expect(
    page.getByRole('radio', {name: /Accept|Skip/, checked: true}),
  ).toHaveCount(1);

  await radio(group(page, 'Blue Corner'), 'Accept').click();
  await expect(
    page.getByText('1 undecided dive won’t be added.'),
  ).toBeVisible();
  expect(await logged(phone)).toHaveLength(1);
  await button(page, 'Add 1 dive').click();
  await expect(page.getByRole('heading', {name: '1 dive added'})).toBeVisible();

  await button(page, 'Open the log').click();
  await expect(button(page, 'Blue Corner')).toBeVisible();
  expect(await logged(phone)).toMatchObject([
    {site: 'Blue Corner', depth: 24},
    {site: 'House Reef', depth: 18},
  ]);
  await phone.untilSynced();
});

test('check 11: two dives are shared as a CSV with a header and two rows, offline', async ({
  phone,
  page,
}) => {
  const regulator = creation('gear', {category: 'regulator', make: 'Nautil'});
  await phone.seed([
    newDive({date: '2024-05-01', site: 'Blue Corner'}),
    newDive({date: '2024-05-02'}),
    regulator,
    creation('service', {gearId: regulator.id, date: '2024-03-01'}),
  ]);
  await phone.signIn();
  await phone.setAirplaneMode(true);
  await openFromMore(phone, 'Export');
  await expect(page.getByText(/Photos.* are not in these files/)).toBeVisible();

  const [dives, gear] = await phone.sharedFiles(
    button(page, 'Share CSV files'),
  );
  const rowsOf = file =>
    Papa.parse(file.text, {header: true, skipEmptyLines: true}).data;
  expect(rowsOf(dives)).toMatchObject([
    {'Dive number': '1', Site: 'Blue Corner', 'Max depth (m)': '18'},
    {'Dive number': '2', Site: 'House Reef'},
  ]);
  expect(rowsOf(gear)).toMatchObject([
    {Make: 'Nautil', 'Serviced on': '2024-03-01'},
  ]);

  await button(page, 'Back').click();
  await button(page, 'Import CSV').click();
  await choose(phone, csvFile(dives.text));
  await expect(page.getByText('This is a Leadline backup')).toBeVisible();
  await button(page, 'Review dives').click();
  await expect(page.getByText('already has every dive')).toBeVisible();
});

test('an open date order must be answered, and a changed unit shows at once', async ({
  phone,
  page,
}) => {
  await startImport(phone, sample('unsettled-dates.csv'));
  await button(page, 'Review dives').click();
  await expect(page.getByRole('alert')).toContainText('Answer the question');

  await radio(group(page, 'Which date is 03/04/2020?'), 'Month first').click();
  await radio(page, /^ft$/).click();
  await expect(group(page, 'How the first dive is read')).toContainText(
    /4 March 2020.*3\.7\sm/,
  );
  await addAllReady(page);
  expect(await logged(phone)).toMatchObject([
    {date: '2020-03-04', depth: 3.7},
    {date: '2020-05-04', depth: 4.3},
  ]);
});

test('a flagged row names its field and is fixed in the dive form', async ({
  phone,
  page,
}) => {
  await startImport(phone, sample('bad-rows.csv'));
  await button(page, 'Review dives').click();
  await radio(page, 'Flagged 4').click();
  await expect(group(page, 'Row 2')).toHaveCount(0);
  await expect(group(page, 'Row 3')).toContainText(
    'Max depth: “deep” can’t be read.',
  );

  await radio(group(page, 'Row 3'), 'Accept').click();
  await page.getByRole('textbox', {name: 'Max depth'}).fill('31,5');
  await button(page.getByRole('dialog'), 'Close').last().click();
  await button(page, 'Keep editing').click();
  await button(page, 'Accept this dive').click();
  await button(page, 'Add 1 dive').click();
  await expect
    .poll(() => logged(phone))
    .toEqual([{date: '2024-05-02', site: 'Arch', depth: 31.5}]);
});

test('each unusable file is refused with its cause', async ({phone, page}) => {
  await startImport(phone, csvFile(''));
  await expect(page.getByRole('alert')).toContainText('is empty');
  for (const [text, cause] of [
    ['PK\u0003\u0004\0\0', 'isn’t CSV text'],
    ['x'.repeat(26 * 1024 * 1024), 'larger than 25 MB'],
    ['Date,Payee,Amount\n2024-05-01,Shop,8', 'No dive table'],
  ]) {
    await choose(phone, onDisk(text));
    await expect(page.getByRole('alert')).toContainText(cause);
  }
});

test('a table with unknown headers is imported once its columns are named', async ({
  phone,
  page,
}) => {
  await startImport(phone, csvFile('Päivä;Syvyys;Kesto\n21.5.2024;18,5;47'));
  await button(page, 'Name the columns myself').click();
  await expect(
    page.getByText('Not found: Max depth, Bottom time'),
  ).toBeVisible();
  for (const [column, field] of [
    ['Syvyys', 'Max depth'],
    ['Kesto', 'Bottom time'],
  ]) {
    await button(page, column).click();
    await radio(page, field).click();
  }
  await addAllReady(page);
  expect(await logged(phone)).toEqual([
    {date: '2024-05-21', site: null, depth: 18.5},
  ]);
});

test('a failed save adds nothing and keeps the review, which is not left unasked', async ({
  phone,
  page,
}) => {
  await startImport(phone, THREE_DIVES);
  await button(page, 'Review dives').click();
  await button(page, 'Accept all ready (3)').click();
  await phone.set({diskFull: true});
  await button(page, 'Add 3 dives').click();
  await expect(page.getByRole('alert')).toContainText('Couldn’t save');
  expect(await logged(phone)).toEqual([]);

  for (const exit of ['Back', 'Close']) {
    await button(page, exit).click();
    await button(page, 'Keep editing').click();
  }
  await phone.set({diskFull: false});
  await button(page, 'Add 3 dives').click();
  await expect.poll(() => logged(phone)).toHaveLength(3);
});

test('a file that starts at dive 40 offers to keep its numbers', async ({
  phone,
  page,
}) => {
  await startImport(phone, sample('agency-web.csv'));
  await addAllReady(page);
  await button(page, 'Count 39 earlier dives').click();
  await button(page, 'Open the log').click();
  await expect(button(page, /41.*Anchor Wreck/)).toBeVisible();
});

test('a long file shows progress and can be cancelled', async ({
  phone,
  page,
}) => {
  const samples = '1,2024-05-01,10,18\n'.repeat(900_000);
  await startImport(
    phone,
    onDisk(`Dive,Date,Sample time (s),Depth\n${samples}`),
  );
  await expect(
    page.getByRole('progressbar', {name: 'Reading the file'}),
  ).toBeVisible();
  await button(page, 'Cancel').dispatchEvent('click');
  await expect(button(page, 'Choose a file')).toBeEnabled();
});

test('a long save can be cancelled, which adds nothing and keeps the review', async ({
  phone,
  page,
}) => {
  const rows = Array.from(
    {length: 10_000},
    (_, day) => `${30_000 + day},18,45`,
  );
  await startImport(phone, onDisk(`Date,Depth,Minutes\n${rows.join('\n')}`));
  await button(page, 'Review dives').click();
  await button(page, 'Accept all ready').click();
  // Pressed from inside the page, as a fast machine would finish the save first.
  await button(page, 'Add 10,000 dives').evaluate(addButton => {
    new MutationObserver(() =>
      [...document.querySelectorAll('button')]
        .find(({textContent}) => textContent === 'Cancel')
        ?.click(),
    ).observe(document.body, {childList: true, subtree: true});
    addButton.click();
  });
  await expect(button(page, 'Back')).toBeEnabled();
  await expect(button(page, 'Add 10,000 dives')).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
  expect(await logged(phone)).toEqual([]);
});
