import sharp from 'sharp';
import {expect, test} from './support/fixtures';
import {kitOn, openKit} from './support/kit';
import {samplePhoto} from './support/photos';

async function addPhoto(phone, slot, source = 'Choose from library') {
  const {press, button} = kitOn(phone);
  await press(slot);
  await phone.pickFiles(button(source), await samplePhoto());
  await expect(phone.page.getByRole('dialog')).toBeHidden();
}

async function expectPhotos(phone, names) {
  for (const name of names) {
    const image = kitOn(phone).button(name).locator('img');
    await expect
      .poll(() => image.evaluate(img => img.naturalWidth))
      .toBeGreaterThan(0);
  }
}

async function startCard(phone) {
  const kit = await openKit(phone, 'Cards');
  await kit.press('Add a certification');
  await kit.press('PADI');
  await kit.press('Advanced Open Water');
  return kit;
}

test('a known level fills in its flag and limit, and both stay editable', async ({
  phone,
  page,
}) => {
  const {field, fill, press, row, text} = await startCard(phone);
  const flag = page.getByRole('switch', {name: 'Above entry level'});
  await expect(field('Depth limit')).toHaveValue('30');
  await expect(flag).toBeChecked();
  await fill({'Depth limit': '21', 'Card number': '77EX1'});
  await flag.click();
  await press('Save');

  await row(/PADI.*Advanced Open Water.*77EX1/).click();
  await expect(text('21 m')).toBeVisible();
  await press('Edit certification');
  await expect(field('Depth limit')).toHaveValue('21');
  await expect(flag).not.toBeChecked();

  await fill({Agency: 'Harbour Club', Level: '<b>Wreck</b> & Ice'});
  await press('Save');
  await expect(text('<b>Wreck</b> & Ice')).toBeVisible();
  await expect(text('21 m')).toBeVisible();
});

test('replacing a known level resets its prefilled flag and limit', async ({
  phone,
  page,
}) => {
  const {field, fill} = await startCard(phone);
  await fill({Level: 'Junior Open Water'});

  await expect(field('Depth limit')).toHaveValue('');
  await expect(
    page.getByRole('switch', {name: 'Above entry level'}),
  ).not.toBeChecked();
});

test('extending a known level’s name keeps its prefilled limit', async ({
  phone,
}) => {
  const {field, fill} = await startCard(phone);
  await fill({Level: 'Advanced Open Water Diver'});

  await expect(field('Depth limit')).toHaveValue('30');
});

test('replacing a known level keeps a typed limit', async ({phone}) => {
  const {field, fill} = await startCard(phone);
  await fill({'Depth limit': '21', Level: 'Junior Advanced'});

  await expect(field('Depth limit')).toHaveValue('21');
});

test('a card cannot expire before it was issued', async ({phone}) => {
  const {row, press, choose, errorOf} = await startCard(phone);
  for (const [label, day] of [
    ['Issued:', '15'],
    ['Expires:', '14'],
  ]) {
    await row(label).click();
    await choose(String(new Date().getFullYear()));
    await choose('Jan');
    await press(day);
  }
  await press('Save');
  await expect(errorOf('Expires')).toHaveText(
    'The end can’t be before the start.',
  );
});

test('the counter shows a tall screenshot whole', async ({phone, page}) => {
  const {button, press} = await startCard(phone);
  const create = {width: 300, height: 600, channels: 3, background: 'navy'};
  await press('Add front photo');
  await phone.pickFiles(button('Choose from library'), {
    name: 'e-card.png',
    mimeType: 'image/png',
    buffer: await sharp({create}).png().toBuffer(),
  });
  await expect(page.getByRole('dialog')).toBeHidden();
  await press('Save');
  await press('Show at the counter');

  await expect(button('Front photo')).toHaveCSS('aspect-ratio', '0.5 / 1');
});

test('a card and its photos reach a second phone, and deleting removes them from both', async ({
  phone,
  secondPhone,
}) => {
  const first = await startCard(phone);
  await addPhoto(phone, 'Add front photo', 'Take a photo');
  await first.press('Save');
  await first.row('Advanced Open Water').click();
  await addPhoto(phone, 'Add back photo');
  await expectPhotos(phone, ['Front photo', 'Back photo']);
  await phone.sync();

  const other = await secondPhone();
  const second = kitOn(other);
  await other.openTab('Cards');
  await second.row('Advanced Open Water').click();
  await expectPhotos(other, ['Front photo', 'Back photo']);

  await second.press('Delete certification');
  await second.press('Delete');
  await expect(second.text('No cards yet')).toBeVisible();
  await other.sync();
  await phone.sync();
  await expect(first.text('No longer here')).toBeVisible();
  expect([await first.count('photo'), await second.count('photo')]).toEqual([
    0, 0,
  ]);
});

test('replaced, removed and abandoned photos are not kept', async ({phone}) => {
  const {press, row, button, count} = await startCard(phone);
  await addPhoto(phone, 'Add front photo');
  await addPhoto(phone, 'Add back photo');
  await press('Save');
  await row('Advanced Open Water').click();

  await press('Edit certification');
  await addPhoto(phone, 'Change front photo');
  await press('Close');
  await press('Discard');
  await expect
    .poll(() => phone.query('SELECT id FROM photo_files'))
    .toHaveLength(2);

  await press('Edit certification');
  await addPhoto(phone, 'Change front photo');
  await press('Change back photo');
  await press('Remove photo');
  await press('Save');
  await expectPhotos(phone, ['Front photo']);
  await expect(button('Add back photo')).toBeVisible();
  expect(await count('photo')).toBe(1);
});

test('the counter view works offline on a phone that has only just signed in', async ({
  phone,
  page,
}) => {
  await page.route('**/photos/*', async route => {
    await new Promise(resolve => setTimeout(resolve, 500));
    await route.continue();
  });
  await phone.signInAsDemo();
  await phone.setAirplaneMode(true);
  await page.reload();

  const {press, text} = kitOn(phone);
  await phone.openTab('Cards');
  await press('Show at the counter');
  await expect(page.getByRole('tablist')).toBeHidden();
  await expect(
    page.getByRole('heading', {name: 'Alex Lindqvist'}),
  ).toBeVisible();
  await expect(text('1105EX8207')).toBeInViewport();
  await expectPhotos(phone, ['Front photo', 'Back photo']);
  await press('Next');
  await expect(text('0402EX5531')).toBeInViewport();

  await press('Close');
  await page.getByRole('button', {name: 'Expiring'}).click();
  await press('Show at the counter');
  await expect(text('Card 4 of 4')).toBeVisible();
  await expect(text('BW-4471-0923')).toBeInViewport();
  await expectPhotos(phone, ['Front photo', 'Back photo']);
  await press('Back photo');
  await expect(text('Photo 2 of 2')).toBeVisible();
});
