import type {Locator, Page} from '@playwright/test';
import {addDays, addMonths, localDateAt} from '../../models/calendar';
import {PROFILE_ID} from '../../models/profile';
import {creation, newDive} from '../support/local-data';
import {readPdfPages} from '../support/pdf';
import {expect, test} from './support/fixtures';
import {logbookOn} from './support/logbook';
import type {Phone} from './support/phone';

const RED = 'rgb(179, 38, 30)';
const today = localDateAt(Date.now());

const azores = (fields = {}) =>
  creation('trip', {
    destination: 'Azores',
    startDate: addDays(today, 9),
    endDate: addDays(today, 16),
    ...fields,
  });

const overdueRegulator = () =>
  creation('gear', {
    category: 'regulator',
    purchasedOn: addMonths(today, -14),
    serviceIntervalMonths: 12,
  });

const row = (within: Page | Locator, title: string) =>
  within.getByRole('button', {name: new RegExp(`^${title} `)});
const box = (page: Page, name: string) => page.getByRole('checkbox', {name});

async function openAzores(phone: Phone) {
  await phone.openTab('Trips');
  await row(phone.page, 'Azores').click();
}

/** The browser's ShareSheet adapter calls `URL.createObjectURL` for each file. */
function failNextShare(page: Page) {
  return page.evaluate(() => {
    const {createObjectURL} = URL;
    URL.createObjectURL = () => {
      URL.createObjectURL = createObjectURL;
      throw new Error('ENOSPC: no space left on device');
    };
  });
}

/** The browser's Haptics adapter calls `navigator.vibrate`. */
async function spyOnHaptics(page: Page) {
  await page.evaluate(() => {
    window.hapticCount = 0;
    navigator.vibrate = () => window.hapticCount++;
  });
  return () => page.evaluate(() => window.hapticCount);
}

test('check 8: an unsized rental and an overdue regulator are red, and the PDF warns first', async ({
  phone,
  page,
}) => {
  const {button, press} = logbookOn(page);
  await phone.seed([
    azores({rentals: [{category: 'wetsuit'}]}),
    overdueRegulator(),
  ]);
  await phone.signIn();
  await phone.setAirplaneMode(true);
  await openAzores(phone);

  await expect(row(page, 'Gear')).toContainText('Regulator: service was due');
  await expect(row(page, 'Rentals')).toContainText('No size yet: Wetsuit');
  for (const title of ['Gear', 'Rentals']) {
    await expect(row(page, title).getByText('Fix')).toHaveCSS('color', RED);
  }

  await press('Paperwork');
  const warning = page.getByRole('dialog');
  await expect(row(warning, 'Gear')).toContainText('service was due');
  await expect(row(warning, 'Rentals')).toContainText('No size yet');
  await expect(row(warning, 'Your sizes')).toContainText('Blank: Height');
  expect((await phone.device()).lastShared).toEqual([]);

  const files = await phone.sharedFiles(button('Share anyway'));
  expect(files.map(file => file.name)).toEqual([
    `Diver-information_Azores_${addDays(today, 9)}.pdf`,
  ]);
  expect(readPdfPages(files[0].bytes)).toEqual([
    expect.stringContaining('Rental gear and sizes Wetsuit'),
  ]);
});

test('the PDF keeps its language after a warning is fixed', async ({
  phone,
  page,
}) => {
  const {button, choose, press} = logbookOn(page);
  await phone.seed([azores({rentals: [{category: 'wetsuit'}]})]);
  await phone.signIn();
  await openAzores(phone);
  await press('Paperwork');
  await row(page, 'Language of the PDF:').click();
  await choose('Deutsch');

  await row(page.getByRole('dialog'), 'Rentals').click();
  await press('L');
  await press('Save');

  const [pdf] = await phone.sharedFiles(button('Share anyway'));
  expect(readPdfPages(pdf.bytes)[0]).toContain('Seite 1 von 1');
});

test('an “Other” rental is not offered “One size”, which would name no item', async ({
  phone,
  page,
}) => {
  const {button, field} = logbookOn(page);
  await phone.seed([azores({rentals: [{category: 'other'}]})]);
  await phone.signIn();
  await openAzores(phone);
  await row(page, 'Rentals').click();

  await expect(field('Other item and its size')).toBeVisible();
  await expect(button('One size')).toBeHidden();
});

test('a failed share shows an error and can be retried', async ({
  phone,
  page,
}) => {
  const {button, press} = logbookOn(page);
  await phone.seed([azores()]);
  await phone.signIn();
  await openAzores(phone);
  await press('Paperwork');
  await failNextShare(page);

  await press('Share anyway');
  await expect(page.getByText('Couldn’t share the PDF.')).toBeVisible();

  expect(await phone.sharedFiles(button('Share anyway'))).toHaveLength(1);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('each packing tick gives one haptic', async ({phone, page}) => {
  await phone.seed([azores()]);
  await phone.signIn();
  await openAzores(phone);
  await row(page, 'Packing').click();
  const getHapticCount = await spyOnHaptics(page);

  await box(page, 'Logbook').click();
  await box(page, 'Charger').click();

  expect(await getHapticCount()).toBe(2);
});

test('two offline phones that tick different items end with both ticks', async ({
  phone,
  secondPhone,
}) => {
  await phone.seed([azores(), overdueRegulator()]);
  await phone.signIn();
  const other = await secondPhone();

  for (const [device, item] of [
    [phone, 'Regulator'],
    [other, 'Charger'],
  ]) {
    await device.setAirplaneMode(true);
    await openAzores(device);
    await row(device.page, 'Packing').click();
    await box(device.page, item).click();
    await expect(device.page.getByText('1 of 14 packed')).toBeVisible();
  }
  for (const device of [phone, other, phone]) {
    await device.sync();
  }

  for (const {page} of [phone, other]) {
    await expect(page.getByRole('checkbox', {checked: true})).toHaveText([
      'Regulator',
      'Charger',
    ]);
  }
});

test('packing is kept per trip, and gear that stays at home is not checked', async ({
  phone,
  page,
}) => {
  const {button, field, press} = logbookOn(page);
  await phone.seed([
    azores(),
    azores({destination: 'Gozo'}),
    overdueRegulator(),
  ]);
  await phone.signIn();
  await openAzores(phone);
  await press('Packing 0/14');

  await phone.set({diskFull: true});
  await field('Add your own item').fill('Ear drops');
  await press('Add');
  await expect(page.getByRole('alert')).toContainText('Couldn’t save');
  await expect(field('Add your own item')).toHaveValue('Ear drops');
  await phone.set({diskFull: false});
  await press('Add');
  await box(page, 'Ear drops').click();
  await press('Don’t take: Regulator');
  await expect(page.getByText('1 of 14 packed')).toBeVisible();

  await page.reload();
  await openAzores(phone);
  await expect(row(page, 'Gear')).toHaveText(
    /^GearNeither taken nor rented: Regulator.*Check$/,
  );
  await press('Packing 1/14');
  await press('Remove: Ear drops');
  await box(page, 'Logbook').click();
  await expect(page.getByText('1 of 13 packed')).toBeVisible();

  await press('Back');
  await press('Back');
  await row(page, 'Gozo').click();
  await expect(button('Packing 0/14')).toBeVisible();
});

test('a trip is edited, and deleting it keeps its dives', async ({
  phone,
  page,
}) => {
  const {fill, press, rows} = logbookOn(page);
  const startDate = addDays(today, -30);
  await phone.seed([
    azores({startDate, endDate: addDays(startDate, 7)}),
    newDive({date: startDate, site: 'Princess Alice Bank'}),
    newDive({date: addDays(startDate, -1)}),
  ]);
  await phone.signIn();
  await openAzores(phone);
  await expect(rows).toHaveText([/Princess Alice Bank/]);

  await press('Edit');
  await fill({'Planned dives': '2.5'});
  await press('Save');
  await expect(page.getByText('Enter a whole number, 0 to 500.')).toBeVisible();
  await fill({'Planned dives': '12'});
  await press('Save');
  await expect(page.getByText('1 of 12 dives')).toBeVisible();

  await press('Delete trip');
  await press('Delete');
  await expect(
    page.getByRole('heading', {name: 'Add your first trip'}),
  ).toBeVisible();
  await phone.openTab('Log');
  await expect(rows).toHaveCount(2);
});

test('a whole trip: plan it, turn each red row green, pack, share, log two days', async ({
  phone,
  page,
}) => {
  test.slow();
  const {button, field, fill, fillDive, press, rows} = logbookOn(page);
  const dayNextMonth = (day: number) => addMonths(today, 1).slice(0, 8) + day;
  await phone.seed([
    overdueRegulator(),
    creation('gear', {category: 'mask'}),
    {
      type: 'profile',
      id: PROFILE_ID,
      create: {birthDate: '1988-04-02', bodyWeightKg: 80, shoeSizeEU: 42},
    },
  ]);
  await phone.signIn();
  await phone.setAirplaneMode(true);

  async function pickDate(label: string, ...steps: string[]) {
    await row(page, `${label}:`).click();
    for (const step of steps) {
      await press(step);
    }
  }

  async function fix(title: string, steps: () => Promise<void>) {
    await test.step(`fix ${title}`, async () => {
      await expect(row(page, title)).toHaveText(/Fix$/);
      await row(page, title).click();
      await steps();
      await expect(row(page, title)).toHaveText(/Ready$/);
    });
  }

  await phone.openTab('Trips');
  await press('Add a trip');
  await fill({
    Destination: 'Azores',
    'Dive shop': 'Pico Blue',
    'Planned dives': '10',
    'Max depth': '18',
    'Water temperature': '23',
  });
  await pickDate('First day', 'Next', '10');
  await pickDate('Last day', '17');
  for (const rental of ['BCD', 'Wetsuit', 'Fins']) {
    await box(page, rental).click();
  }
  await expect(field('Fins size')).toHaveValue('EU 42');
  await press('Save');

  await fix('Rentals', async () => {
    await press('L');
    await fill({'BCD size': 'ML'});
    await press('Save');
  });
  await fix('Certifications', async () => {
    await fill({
      Agency: 'PADI',
      Level: 'Open Water Diver',
      'Card number': '1904EX0000',
    });
    await press('Save');
  });
  await fix('Insurance', async () => {
    await fill({Insurer: 'Blue Cover'});
    await pickDate('Valid until', 'Next', '28');
    await press('Save');
  });
  await fix('Gear', async () => {
    await press('Record a service');
    await press('Save');
    await press('Back');
  });
  await fix('Profile', async () => {
    await page.getByRole('textbox').first().fill('Łucja Фёдорова');
    await press('Save');
  });

  await expect(row(page, 'Comfort')).toContainText('5 mm. Start with 5.5 kg');
  await row(page, 'Comfort').click();
  await expect(field('Water temperature')).toHaveValue('23');
  await press('Back');

  await press('Packing 0/15');
  await expect(page.getByRole('checkbox')).toHaveCount(15);
  for (const item of await page.getByRole('checkbox').all()) {
    await item.click();
  }
  await expect(page.getByText('All packed')).toBeVisible();
  await press('Back');

  await press('Paperwork');
  const [pdf] = await phone.sharedFiles(button('Share anyway'));
  expect(readPdfPages(pdf.bytes)[0]).toMatch(
    /Łucja Фёдорова.*1904EX0000.*Blue Cover.*Pico Blue.*BCD ML Wetsuit L Fins EU 42/,
  );

  for (const [day, site] of [
    [10, 'Baixa do Sul'],
    [11, 'Princess Alice Bank'],
  ]) {
    await page.clock.setSystemTime(`${dayNextMonth(day)}T12:00`);
    await page.reload();
    await openAzores(phone);
    await press('Log today');
    await fillDive(site);
    await press('Save dive');
    await expect(rows.first()).toContainText(site);
  }
  expect(
    await phone.query('SELECT DISTINCT location, water_temp_c FROM dives'),
  ).toEqual([{location: 'Azores', water_temp_c: 23}]);
  await expect(page.getByText('2 of 10 dives', {exact: true})).toBeVisible();
  await expect(page.getByText('1 h 30 min', {exact: true})).toBeVisible();
});
