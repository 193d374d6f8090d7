import {addDays, localDateAt} from '../../models/calendar';
import {newDive} from '../support/local-data';
import {expect, test} from './support/fixtures';
import {logbookOn} from './support/logbook';

const today = () => localDateAt(Date.now());

test('check 2: a second dive carries suit, lead and temperature, but not site, depth or time', async ({
  phone,
  page,
}) => {
  const {field, fill, fillDive, press} = logbookOn(page);
  await phone.signIn();
  await press('Log a dive');
  await fillDive('Blue Corner');
  await fill({Thickness: '5', Lead: '6', 'Water temperature': '27'});
  await press('Add another dive');

  for (const name of ['Site', 'Max depth', 'Bottom time']) {
    await expect(field(name)).toHaveValue('');
  }
  const carried = page.getByRole('button', {name: 'Same as dive 1'});
  await expect(carried).toContainText('27 °C 5 mm full suit · 6 kg');
  await carried.click();
  await expect(field('Thickness')).toHaveValue('5');
  await expect(field('Lead')).toHaveValue('6');
  await expect(field('Water temperature')).toHaveValue('27');
});

test('three dives on a trip’s second day take 9 typed values and 10 taps', async ({
  phone,
  page,
}) => {
  const {field, press, rows} = logbookOn(page);
  await phone.seed([
    newDive({date: addDays(today(), -1), leadKg: 6, buddy: 'Marta'}),
  ]);
  await phone.signIn();
  await page.evaluate(() => {
    window.taps = 0;
    document.addEventListener('pointerdown', () => window.taps++, true);
    document.addEventListener(
      'keydown',
      ({key}) => key === 'Enter' && window.taps++,
      true,
    );
  });

  async function typeDive(site, depth, minutes) {
    await expect(field('Site')).toBeFocused();
    await page.keyboard.type(`${site}\n`);
    await expect(field('Max depth')).toBeFocused();
    await page.keyboard.type(`${depth}\n`);
    await expect(field('Bottom time')).toBeFocused();
    await page.keyboard.type(minutes);
  }
  await press('Log a dive');
  await typeDive('Elphinstone', '29,8', '44');
  await press('Add another dive');
  await typeDive('Abu Dabbab', '17.5', '61');
  await press('Add another dive');
  await typeDive('Marsa Egla', '11', '58');
  await press('Save 3 dives');

  await expect(rows).toHaveText([
    /^4Marsa Egla.*Marta.*11\sm58/,
    /^3Abu Dabbab.*Marta.*17.5\sm61/,
    /^2Elphinstone.*Marta.*29.8\sm44/,
    /^1House Reef/,
  ]);
  expect(await page.evaluate(() => window.taps)).toBe(10);
});

test('a day saved offline survives a restart, then reaches a second phone', async ({
  phone,
  page,
  secondPhone,
}) => {
  const {fillDive, press, row} = logbookOn(page);
  await phone.signIn();
  await phone.setAirplaneMode(true);
  await press('Log a dive');
  await fillDive('Blue Corner');
  await press('Add another dive');
  await fillDive('German Channel');
  await press('Save 2 dives');
  await row('Blue Corner').waitFor();

  await page.reload();
  await expect(page.getByText('Pending')).toHaveCount(2);
  await phone.setAirplaneMode(false);
  await expect(page.getByText('Pending')).toHaveCount(0);

  const other = logbookOn((await secondPhone()).page);
  await expect(other.rows).toHaveText([/^2German Channel/, /^1Blue Corner/]);
});

test('a second sitting adds to the day’s dives', async ({phone, page}) => {
  const {fillDive, press, rows} = logbookOn(page);
  await phone.seed([newDive({date: today(), leadKg: 6})]);
  await phone.signIn();
  await press('Log a dive');
  await expect(page.getByRole('heading', {name: 'Second dive'})).toBeVisible();
  await expect(
    page.getByRole('button', {name: 'Same as dive 1'}),
  ).toContainText('6 kg');
  await fillDive('Blue Corner');
  await press('Save dive');
  await expect(rows).toHaveText([/^2Blue Corner/, /^1House Reef/]);
});

test('the site of an unsaved dive is suggested for the next one', async ({
  phone,
  page,
}) => {
  const {field, fillDive, press} = logbookOn(page);
  await phone.signIn();
  await press('Log a dive');
  await fillDive('Palancar Gardens');
  await press('Add another dive');

  await field('Site').fill('pal');
  await press('Palancar Gardens');

  await expect(field('Site')).toHaveValue('Palancar Gardens');
});

test('a draft survives a killed app, until it is discarded', async ({
  phone,
  page,
}) => {
  const {field, fillDive, press} = logbookOn(page);
  await phone.signIn();
  await press('Log a dive');
  await fillDive('Blue Corner', '27.5', '52');
  await expect
    .poll(() =>
      phone.query('SELECT 1 FROM local_values WHERE instr(value, ?)', [
        '"bottomTimeMin":52',
      ]),
    )
    .toHaveLength(1);

  await page.reload();
  const reminder = page.getByRole('button', {name: 'Finish the day'});
  await reminder.click();
  await expect(field('Site')).toHaveValue('Blue Corner');
  await expect(field('Max depth')).toHaveValue('27.5');

  await press('Close');
  await press('Discard');
  await expect(reminder).toBeHidden();
  await press('Log a dive');
  await expect(field('Site')).toHaveValue('');
});

test('saving opens an earlier dive that is unfinished, and saves nothing', async ({
  phone,
  page,
}) => {
  const {field, fillDive, press} = logbookOn(page);
  await phone.signIn();
  await press('Log a dive');
  await fillDive('Blue Corner', '331', '4o');
  await press('Add another dive');
  await fillDive('German Channel');
  await press('Save 2 dives');

  await expect(field('Site')).toHaveValue('Blue Corner');
  await expect(field('Bottom time')).toHaveValue('4o');
  await expect(page.getByText('Enter 0 to 330 m.')).toBeVisible();
  await expect(
    page.getByText('Enter a whole number, 1 to 600 min.'),
  ).toBeVisible();
  expect(await phone.query('SELECT id FROM dives')).toEqual([]);
});

test('a value added to the first dive afterwards reaches the later ones, and an empty dive is left out', async ({
  phone,
  page,
}) => {
  const {fill, fillDive, press, rows} = logbookOn(page);
  await phone.signIn();
  await press('Log a dive');
  await fillDive('Blue Corner');
  await press('Add another dive');
  await fillDive('German Channel');
  await press('Add another dive');
  await page.getByRole('button', {name: '1 Blue Corner'}).click();
  await fill({'Water temperature': '28'});
  await press('Save 2 dives');

  await expect(rows).toHaveCount(2);
  expect(
    await phone.query('SELECT water_temp_c AS celsius FROM dives'),
  ).toEqual([{celsius: 28}, {celsius: 28}]);
});

test('a full disk shows an error and keeps the form', async ({phone, page}) => {
  const {field, fillDive, press, rows} = logbookOn(page);
  await phone.signIn();
  await phone.set({diskFull: true});
  await press('Log a dive');
  await fillDive('Blue Corner');
  await press('Save dive');
  await expect(page.getByRole('alert')).toHaveText(/Couldn’t save/);
  await expect(field('Site')).toHaveValue('Blue Corner');

  await phone.set({diskFull: false});
  await press('Save dive');
  await expect(rows).toHaveText([/^1Blue Corner/]);
});

test('a back-dated dive takes none of this week’s kit, and renumbers later dives without touching them', async ({
  phone,
  page,
}) => {
  const {choose, fillDive, press, rows, row} = logbookOn(page);
  await phone.seed([newDive({date: today(), buddy: 'Marta'})]);
  await phone.signIn();
  await phone.setAirplaneMode(true);
  await press('Log a dive');
  await fillDive('Blue Hole');
  await page.getByRole('button', {name: 'Date:'}).click();
  await page.getByRole('dialog').getByRole('button', {name: /\d{4}/}).click();
  await choose('2021');
  await choose('March');
  await press('14');
  await expect(page.getByRole('heading', {name: 'First dive'})).toBeVisible();
  await press('Save dive');

  await expect(page.getByRole('heading', {name: '14 Mar 2021'})).toBeVisible();
  await expect(rows).toHaveText([/^2House Reef/, /^1Blue HolePending/]);
  await expect(row('House Reef')).not.toContainText('Pending');
});
