import {generateDives} from '../../dev/demo/large-logbook';
import {PROFILE_ID} from '../../models/profile';
import {creation, newDive} from '../support/local-data';
import {expect, test} from './support/fixtures';
import {logbookOn} from './support/logbook';

const profile = create => ({type: 'profile', id: PROFILE_ID, create});
const twoDives = () => [
  newDive({
    site: 'Blue Corner',
    date: '2025-03-02',
    buddy: 'Marta, Jonas',
    tags: ['drift'],
  }),
  newDive({site: 'House Reef', buddy: 'Marta', maxDepthM: 31}),
];

async function storedDives(phone) {
  const rows = await phone.query(
    "SELECT data FROM live_records WHERE type = 'dive'",
  );
  return rows
    .map(row => JSON.parse(row.data))
    .sort((a, b) => a.site.localeCompare(b.site));
}

test('check 1: a new account’s Log offers to log or import a dive', async ({
  phone,
  page,
}) => {
  const {button} = logbookOn(page);
  await phone.signIn();
  await phone.openTab('Log');
  await expect(page.getByText('No dives yet')).toBeVisible();
  await expect(button('Log a dive')).toBeVisible();
  await expect(button('Import CSV')).toBeVisible();
});

test('check 4: searching “corner” shows only Blue Corner', async ({
  phone,
  page,
}) => {
  const {rows} = logbookOn(page);
  await phone.seed(twoDives());
  await phone.signIn();
  await expect(rows).toHaveCount(2);
  await page.getByRole('searchbox').fill('corner');
  await expect(rows).toHaveText([/^1Blue Corner/]);
});

test('the list pages down to the first dive, and keeps few rows drawn', async ({
  phone,
  page,
}) => {
  const {rows} = logbookOn(page);
  await phone.seed([
    ...generateDives(120, 1).map(dive => creation('dive', dive)),
    profile({priorDiveCount: 40}),
  ]);
  await phone.signIn();
  await expect(rows.first()).toHaveText(/^160/);
  await rows.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(rows.last()).toHaveAccessibleName(/^41 /, {timeout: 300});
  }).toPass({intervals: [0]});
  await expect.poll(() => rows.count()).toBeLessThan(60);
});

test('a dive is rated in place, paged through and deleted after a question', async ({
  phone,
  page,
}) => {
  const {button, choose, press, row, rows} = logbookOn(page);
  await phone.seed(twoDives());
  await phone.signIn();
  await row('House Reef').click();
  await expect(button('Next dive')).toBeDisabled();
  await choose('Cold');
  await expect(page.getByRole('radio', {name: 'Cold'})).toBeChecked();

  await press('Previous dive');
  await expect(page.getByRole('heading', {name: 'Blue Corner'})).toBeVisible();
  await press('Delete dive');
  await press('Delete');
  await expect(rows).toHaveText([/^1House Reef/]);
  expect(await storedDives(phone)).toMatchObject([{comfort: 'cold'}]);
});

test('a row swipes to edit or delete', async ({phone, page}) => {
  const {field, press, row, rows} = logbookOn(page);
  async function swipe(site) {
    const {y} = await row(site).boundingBox();
    await page.mouse.move(340, y + 30);
    await page.mouse.down();
    await page.mouse.move(120, y + 30, {steps: 8});
    await page.mouse.up();
  }
  await phone.seed(twoDives());
  await phone.signIn();

  await swipe('House Reef');
  await press('Edit');
  await expect(field('Site')).toHaveValue('House Reef');
  await press('Close');

  await swipe('Blue Corner');
  await press('Delete');
  await page.getByRole('dialog').getByRole('button', {name: 'Delete'}).click();
  await expect(rows).toHaveText([/House Reef/]);
});

test('several dives change together, and keep what was not ticked', async ({
  phone,
  page,
}) => {
  const {fill, press, rows} = logbookOn(page);
  await phone.seed(twoDives());
  await phone.signIn();
  await press('Select dives');
  await press('Select all');
  await press('Change');
  await press('Close');
  await expect(page.getByText('2 dives selected')).toBeVisible();
  await press('Change');
  for (const name of ['Suit', 'Lead', 'Tags']) {
    await page.getByRole('checkbox', {name}).click();
  }
  await fill({Thickness: '7', Lead: '8', Tags: 'Drift, palau'});
  await press('Save');

  await expect(rows).toHaveCount(2);
  const kit = {suitType: 'full', suitThicknessMm: 7, leadKg: 8};
  expect(await storedDives(phone)).toMatchObject([
    {...kit, buddy: 'Marta, Jonas', tags: ['drift', 'palau'], maxDepthM: 18},
    {...kit, buddy: 'Marta', tags: ['Drift', 'palau'], maxDepthM: 31},
  ]);
});

test('dives are browsed by buddy, and the statistics open a record', async ({
  phone,
  page,
}) => {
  const {press, rows} = logbookOn(page);
  await phone.seed(twoDives());
  await phone.signIn();
  await press('Browse');
  await press('Buddies');
  await expect(page.getByRole('button', {name: 'Marta 2 dives'})).toBeVisible();
  await page.getByRole('button', {name: 'Jonas 1 dive'}).click();
  await expect(rows).toHaveText([/Blue Corner/]);

  await phone.openTab('Log');
  await press('Browse');
  await page.getByRole('button', {name: 'Statistics'}).click();
  await page.getByRole('button', {name: 'Deepest'}).click();
  await expect(page.getByRole('heading', {name: 'House Reef'})).toBeVisible();
});

test('in imperial, limits are stated in feet and editing notes leaves 0.65 kg alone', async ({
  phone,
  page,
}) => {
  const {field, fill, press, row} = logbookOn(page);
  await phone.seed([
    newDive({leadKg: 0.65, waterTempC: 0}),
    profile({units: 'imperial'}),
  ]);
  await phone.signIn();
  await row('House Reef').click();
  await press('Edit dive');
  await expect(field('Water temperature')).toHaveValue('32');
  await fill({Notes: 'Two turtles', 'Max depth': '1084'});
  await press('Save');
  await expect(page.getByText('Enter 0 to 1083 ft.')).toBeVisible();

  await fill({'Max depth': '1083'});
  await press('Save');
  await expect(page.getByRole('heading', {name: 'House Reef'})).toBeVisible();
  expect(await storedDives(phone)).toMatchObject([
    {leadKg: 0.65, waterTempC: 0, maxDepthM: 330, notes: 'Two turtles'},
  ]);
});

test('“3,000” psi is three thousand, and mends the end pressure’s error', async ({
  phone,
  page,
}) => {
  const {fill, press, row} = logbookOn(page);
  await phone.seed([newDive(), profile({units: 'imperial'})]);
  await phone.signIn();
  await row('House Reef').click();
  await press('Edit dive');
  await fill({'Start pressure': '300', 'End pressure': '700'});
  await press('Save');
  await expect(page.getByText('above the start pressure')).toBeVisible();

  await fill({'Start pressure': '3,000'});
  await expect(page.getByRole('alert')).toHaveCount(0);
  await press('Save');
  await expect(page.getByText('3000 psi')).toBeVisible();
});

test('a sync during an edit takes no typing away, and the save undoes none of the sync', async ({
  phone,
  page,
}) => {
  const {field, fill, press, row} = logbookOn(page);
  const dive = newDive();
  await phone.seed([dive]);
  await phone.signIn();
  await row('House Reef').click();
  await press('Edit dive');
  await fill({Notes: 'Two turtles', 'Max depth': '20'});

  await phone.seed([
    {...dive, create: {...dive.create, buddy: 'Jonas'}},
    profile({units: 'imperial'}),
  ]);
  await phone.sync();
  await expect(field('Max depth')).toHaveValue('66');
  await press('Save');
  await expect(page.getByRole('heading', {name: 'House Reef'})).toBeVisible();
  expect(await storedDives(phone)).toMatchObject([
    {buddy: 'Jonas', maxDepthM: 20, notes: 'Two turtles'},
  ]);
});

test('a dive logged at 07:30 in Manila reads the same in Los Angeles', async ({
  phone,
  page,
}) => {
  const {choose, fill, fillDive, press, row} = logbookOn(page);
  const browser = await page.context().newCDPSession(page);
  const flyTo = timezoneId =>
    browser.send('Emulation.setTimezoneOverride', {timezoneId});
  await flyTo('Asia/Manila');
  await page.clock.setSystemTime('2026-12-11T09:00:00+08:00');
  await phone.signIn();
  await press('Log a dive');
  await fillDive('Verde Island');
  await fill({Lead: '0', 'Water temperature': '0'});
  await press('Time, photos, notes and tags');
  await page.getByRole('button', {name: 'Entry time'}).click();
  await choose('07');
  await choose('30');
  await press('Save dive');
  await row('Verde Island').waitFor();

  await flyTo('America/Los_Angeles');
  await page.reload();
  await expect(
    page.getByRole('heading', {name: 'Fri, 11 Dec 2026'}),
  ).toBeVisible();
  await expect(row('Verde Island')).toContainText('07:30');
  await row('Verde Island').click();
  await expect(page.getByText('0 °C', {exact: true})).toBeVisible();
  await expect(page.getByText('0 kg', {exact: true})).toBeVisible();
});
