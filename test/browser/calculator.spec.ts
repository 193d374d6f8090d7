import {PROFILE_ID} from '../../models/profile';
import {creation, newDive} from '../support/local-data';
import {expect, test} from './support/fixtures';
import {kitOn} from './support/kit';

const profile = create => ({type: 'profile', id: PROFILE_ID, create});
const DIVER = profile({bodyWeightKg: 80, heightCm: 180});

const diveIn = (suitThicknessMm, waterTempC, comfort, more = {}) =>
  newDive({suitType: 'full', suitThicknessMm, waterTempC, comfort, ...more});

async function openCalculator(phone, edits = []) {
  const steps = kitOn(phone);
  const figure = name => phone.page.getByRole('group', {name, exact: true});
  await phone.seed(edits);
  await phone.signIn();
  await steps.press('Suit & weight');
  return {
    ...steps,
    figure,
    suit: figure('Suit'),
    lead: figure('Starting lead'),
    temperature: steps.field('Water temperature'),
    async pick(label, option) {
      await steps.row(`${label}:`).click();
      await steps.choose(option);
    },
  };
}

test('check 5: cold in 3 mm at 24.4 °C gives 5 mm at 76 °F, and cites that dive', async ({
  phone,
  page,
}) => {
  const {row, suit, temperature} = await openCalculator(phone, [
    profile({units: 'imperial'}),
    diveIn(3, 24.4, 'cold', {site: 'Blue Hole'}),
  ]);
  await temperature.fill('76');

  await expect(suit).toContainText('Suit5 mm');
  await expect(row('Dive 1 · Blue Hole')).toContainText(
    'you were cold at 76 °F (3 mm full suit)',
  );
  await row('Dive 1 · Blue Hole').click();
  await expect(page.getByRole('heading', {name: 'Blue Hole'})).toBeVisible();
});

test('check 6: 80 kg in 5 mm, salt water and an aluminium tank gives 5.5 kg', async ({
  phone,
}) => {
  const {choose, figure, fill, lead, pick} = await openCalculator(phone);
  await fill({'Body weight': '80'});
  await pick('Suit to wear', /^5\smm/);
  await choose('Salt');
  await pick('Tank', 'AL80');

  await expect(lead).toContainText('5.5 kg');
  await expect(figure('5 mm: 7% of your weight')).toContainText('5.6 kg');
});

test('cold in 5 mm at 24 °C moves the suit to 7 mm, until that dive is deleted', async ({
  phone,
}) => {
  const {lead, press, row, suit, text} = await openCalculator(phone, [
    DIVER,
    diveIn(5, 24, 'cold'),
  ]);
  await expect(suit).toHaveText('Suit7 mmStandard is 5 mm');
  await expect(lead).toContainText('8 kg');

  await row('Thicker for you').click();
  await press('Delete dive');
  await press('Delete');
  await expect(suit).toHaveText('Suit5 mmThe standard choice');
  await expect(text(/^No rated dives in water like this/)).toBeVisible();
});

test('the why line follows the temperature, and the stepper stays under the thumb', async ({
  phone,
}) => {
  const {button, press, row, suit, temperature, text} = await openCalculator(
    phone,
    [
      diveIn(3, 29, 'cold', {site: 'Manta Point'}),
      diveIn(7, 18, 'warm', {site: 'Old Quarry', date: '2026-05-01'}),
      diveIn(7, 18, 'warm', {site: 'New Quarry', date: '2026-06-01'}),
      diveIn(5, 24, 'ok'),
    ],
  );
  await expect(row('Your log agrees')).toContainText('House Reef');
  const place = await button('One degree warmer').boundingBox();

  await press('One degree warmer');
  await press('One degree warmer');
  await expect(text(/no reason to change/)).toBeVisible();
  await expect(row('cold in warmer water')).toContainText('Manta Point');
  expect(await button('One degree warmer').boundingBox()).toEqual(place);

  await temperature.fill('9');
  await expect(suit).toContainText('Semidry7 mm or drysuit');
  await expect(text(/^This is drysuit water/)).toBeVisible();

  await temperature.fill('19,5');
  await expect(row('Thinner for you')).toContainText('New Quarry');
  await press('2 dives behind this advice');
  await expect(row('Old Quarry')).toBeVisible();
});

test('offline, the lead follows the kit and the log, and fills in a new dive', async ({
  phone,
}) => {
  const {choose, field, figure, lead, pick, press, row} = await openCalculator(
    phone,
    [DIVER, diveIn(5, 24, 'ok', {leadKg: 7}), diveIn(5, 25, 'ok', {leadKg: 8})],
  );
  await phone.setAirplaneMode(true);
  await choose('Fresh');
  await pick('Tank', /Steel 12/);

  await expect(lead).toContainText('1.5 kg5 mm · fresh water');
  await expect(figure('Fresh water')).toContainText('−2 kg');
  await expect(figure('Steel tank')).toContainText('−2 kg');
  await expect(figure('Your logged weight (2 dives)')).toContainText('7.5 kg');
  await expect(figure('From your log, for this kit')).toContainText('3.5 kg');

  await press('Log a dive with this kit');
  await expect(row(/Steel 12/)).toBeVisible();
  await field('Site').fill('Lake');
  await field('Max depth').fill('12');
  await field('Bottom time').fill('40');
  await press('Save dive');
  await expect
    .poll(() => phone.query("SELECT * FROM dives WHERE site = 'Lake'"))
    .toMatchObject([
      {
        water_temp_c: 24,
        water_type: 'fresh',
        suit_thickness_mm: 5,
        lead_kg: 3.5,
        tank_material: 'steel',
        comfort: null,
      },
    ]);
});

test('day entry offers the advice for an empty suit and lead', async ({
  phone,
}) => {
  const {field, fill, press, row} = kitOn(phone);
  await phone.seed([DIVER, diveIn(5, 24, 'cold', {leadKg: 6.5})]);
  await phone.signIn();
  await press('Log a dive');
  await fill({'Water temperature': '24'});
  await press('Use the advice: 7 mm full suit · 9 kg');

  await expect(field('Lead')).toHaveValue('9');
  await expect(row('Use the advice')).toBeHidden();
});

test('in imperial, lead is in whole pounds and the weight check has round figures', async ({
  phone,
  page,
}) => {
  const {fill, lead, press, temperature} = await openCalculator(phone, [
    profile({units: 'imperial'}),
  ]);
  await expect(temperature).toHaveValue('75');
  await fill({'Body weight': '176'});
  await expect(lead).toContainText('12 lb');

  await press('Weight check');
  await expect(page.getByRole('dialog')).toContainText(
    'at 15 ft, with about 700 psi',
  );
  await expect(page.getByRole('dialog')).toContainText('A hood, gloves');
});

test('body values come from the profile, and can be saved back to it', async ({
  phone,
}) => {
  const {button, fill, lead, press, row, suit, text} = await openCalculator(
    phone,
    [
      creation('gear', {
        category: 'wetsuit',
        model: 'Reactive',
        thicknessMm: 5,
      }),
    ],
  );
  await expect(suit).toContainText('5 mm');
  await expect(row('Your own suit fits')).toContainText('Reactive');

  await press('Add your weight in profile');
  await fill({'Body weight': '80', Height: '180'});
  await press('Save');
  await expect(lead).toContainText('5.5 kg');
  await expect(text('Rental size about L')).toBeVisible();

  await fill({'Body weight': '100'});
  await press('Save to my profile');
  await expect(button('Save to my profile')).toBeHidden();
  await phone.openTab('More');
  await press('Suit & weight');
  await expect(lead).toContainText('7 kg');
});

test('a bad value gets a message, and takes away the answer that needs it', async ({
  phone,
}) => {
  const {button, errorOf, fill, lead, suit, temperature} = await openCalculator(
    phone,
    [DIVER],
  );
  await fill({Height: '18'});
  await expect(errorOf('Height')).toContainText('100 to 240 cm');
  await expect(lead).toContainText('5.5 kg');

  await fill({'Body weight': '800'});
  await expect(errorOf('Body weight')).toContainText('20 to 250 kg');
  await expect(lead).not.toContainText('kg');
  await expect(suit).toContainText('5 mm');

  for (const bad of ['41', 'warm', '']) {
    await temperature.fill(bad);
    await expect(errorOf('Water temperature')).toBeVisible();
    await expect(suit).toHaveText('Suit–');
    await expect(button('Log a dive with this kit')).toBeDisabled();
  }
});

test('an unrated dive teaches after one tap, which can be undone', async ({
  phone,
}) => {
  const {choose, press, suit, text} = await openCalculator(phone, [
    diveIn(5, 24, null),
    diveIn(5, 24, null),
  ]);
  await expect(text(/^2 dives need one tap/)).toBeVisible();
  await choose('Cold');
  await expect(suit).toContainText('Suit7 mm');
  await expect(text('1× cold')).toBeVisible();
  await expect(text(/^1 dive needs one tap/)).toBeVisible();

  await press('Undo the last rating');
  await expect(suit).toContainText('Suit5 mm');
});

test('a double tap rates one dive', async ({phone, page}) => {
  const {choose, text} = await openCalculator(phone, [
    diveIn(5, 24, null),
    diveIn(5, 24, null),
  ]);
  const firstTapAtMs = Date.now();
  async function rateAfter(delayMs, comfort) {
    await page.clock.setFixedTime(firstTapAtMs + delayMs);
    await choose(comfort);
  }

  await rateAfter(0, 'Cold');
  await expect(text(/^1 dive needs one tap/)).toBeVisible();
  await rateAfter(200, 'Cold');
  await rateAfter(1000, 'Warm');

  await expect(text('1× cold · 1× warm')).toBeVisible();
});

test('a tap on the chart tries that temperature, with the answer still in view', async ({
  phone,
  page,
}) => {
  const {figure} = await openCalculator(phone, [DIVER]);
  const tick = page.getByRole('img', {name: /^Chart/}).getByText('20°');
  await tick.scrollIntoViewIfNeeded();
  const {x, y, width} = await tick.boundingBox();
  await page.mouse.click(x + width / 2, y - 30);

  await expect(figure('Suit for 20 °C')).toBeInViewport({ratio: 1});
  await expect(figure('Suit for 20 °C')).toContainText('7 mm');
  await expect(figure('Starting lead · 7 mm')).toContainText('8 kg');
});
