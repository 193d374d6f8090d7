import {addMonths} from '../../models/calendar';
import {creation, newDive} from '../support/local-data';
import {expect, test} from './support/fixtures';
import {inDays, kitOn, openKit} from './support/kit';

function regulator(fields = {}) {
  return creation('gear', {
    category: 'regulator',
    make: 'Apeks',
    purchasedOn: addMonths(inDays(0), -14),
    serviceIntervalMonths: 12,
    ...fields,
  });
}

test('the list groups gear, marks what is due and counts it on the tab', async ({
  phone,
  page,
}) => {
  const {row} = await openKit(phone, 'Gear', [
    creation('gear', {
      category: 'fins',
      make: 'Mares',
      purchasedOn: '2001-01-01',
    }),
    regulator({
      category: 'computer',
      make: 'Suunto',
      purchasedOn: addMonths(inDays(15), -12),
    }),
    regulator({
      category: 'bcd',
      make: 'Zeagle',
      purchasedOn: inDays(-9),
      serviceIntervalDives: 2,
    }),
    regulator({make: 'Poseidon', retired: true}),
    regulator(),
    newDive({date: inDays(-2)}),
  ]);
  await expect(row('Apeks')).toContainText('Service due');
  await expect(row('Zeagle')).toHaveText(/11 months or 1 dive left$/);
  await expect(row('Suunto')).toContainText('Service soon');
  await expect(row('Mares')).toHaveText('Mares');
  await expect(row('Poseidon')).toHaveText('Poseidon');
  await expect(page.getByRole('heading', {level: 2})).toHaveText([
    'Regulators',
    'BCDs',
    'Computers',
    'Fins',
    'Retired',
  ]);
  const tab = page.getByRole('tab', {name: 'Gear'});
  await expect(tab).toHaveAccessibleName('Gear 1 due for service');

  await phone.seed([newDive({date: inDays(-1)})]);
  await phone.sync();
  await expect(row('Zeagle')).toHaveText(/No dives left\s*Service due/);
  await expect(tab).toHaveAccessibleName('Gear 2 due for service');
});

test('the form asks what fits the category, and an edit keeps the rest', async ({
  phone,
}) => {
  const {press, choose, field, fill, row, text} = await openKit(phone, 'Gear');
  await press('Add gear');
  await choose('Regulator');
  await expect(field('Serial number')).toBeVisible();
  await expect(field('Thickness')).toBeHidden();

  await fill({Make: 'Bare'});
  await row('Change').click();
  await choose('Wetsuit');
  await expect(field('Serial number')).toBeHidden();
  await fill({Model: 'Reactive', Size: 'ML', Thickness: '5,5'});
  await press('Save');
  await expect(row('Bare Reactive')).toContainText('5.5 mm · Size ML');

  await row('Bare Reactive').click();
  await press('Edit gear');
  await fill({Size: 'L'});
  await press('Save');
  await expect(text('L')).toBeVisible();
  await expect(text('5.5 mm')).toBeVisible();
});

test('an interval under 1 and a service in the future are refused under their fields', async ({
  phone,
}) => {
  const {press, choose, fill, errorOf, pickDate, row, count} = await openKit(
    phone,
    'Gear',
  );
  await press('Add gear');
  await choose('BCD');
  await fill({Make: 'Zeagle', Months: '0', Dives: '0.5'});
  await press('Save');
  await expect(errorOf('Months')).toHaveText('Enter a whole number, 1 to 240.');
  await expect(errorOf('Dives')).toHaveText('Enter a whole number, 1 to 5000.');

  await fill({Months: '1', Dives: ''});
  await press('Save');
  await row('Zeagle').click();
  await press('Record a service');
  await pickDate('Date', inDays(1));
  await press('Save');
  await expect(errorOf('Date')).toHaveText('This date can’t be in the future.');
  expect(await count('service')).toBe(0);
});

test('a service resets the meters, can be edited, and is undone by deleting it', async ({
  phone,
  page,
}) => {
  const {press, fill, row, text, pickDate} = await openKit(phone, 'Gear', [
    regulator({serviceIntervalDives: 10}),
    ...[-3, -2].map(days => newDive({date: inDays(days)})),
  ]);
  const meter = name => page.getByRole('progressbar', {name});
  await row('Apeks').click();
  await expect(meter('Time')).toHaveAttribute('aria-valuenow', '100');
  await expect(meter('Dives')).toHaveAttribute('aria-valuenow', '20');

  await press('Record a service');
  await fill({Shop: 'Quay Workshop', Notes: 'New hose'});
  await press('Save');
  await expect(text('Not due yet')).toBeVisible();
  await expect(text('12 months left')).toBeVisible();
  await expect(text('10 dives left')).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveText([
    /Quay Workshop\s*New hose/,
    /Bought/,
  ]);

  await row('Edit service of').click();
  await pickDate('Date', inDays(-3));
  await press('Save');
  await expect(text('9 dives left')).toBeVisible();

  await row('Delete service of').click();
  await press('Delete');
  await expect(text('No service recorded yet.')).toBeVisible();
  await expect(text('Service due')).toBeVisible();
});

test('retiring drops an item from the count and keeps its history', async ({
  phone,
  page,
}) => {
  const item = regulator();
  const {press, row, text} = await openKit(phone, 'Gear', [
    item,
    creation('service', {
      gearId: item.id,
      date: inDays(-400),
      shop: 'Quay Workshop',
    }),
  ]);
  const tab = page.getByRole('tab', {name: 'Gear'});
  await row('Apeks').click();
  await press('Retire');
  await expect(tab).toHaveAccessibleName('Gear');
  await expect(text('Quay Workshop')).toBeVisible();
  await press('Use again');
  await expect(tab).toHaveAccessibleName('Gear 1 due for service');
});

test('gear and its services reach a second phone, and deleting removes them from both', async ({
  phone,
  secondPhone,
}) => {
  const first = await openKit(phone, 'Gear');
  await first.press('Add gear');
  await first.choose('Regulator');
  await first.fill({Make: 'Apeks', 'Serial number': 'A-17', Months: '12'});
  await first.pickDate('Last service', inDays(-5));
  await first.press('Save');
  await expect(first.row('Apeks')).toContainText('11 months left');
  await phone.sync();

  const other = await secondPhone();
  const second = kitOn(other);
  await other.openTab('Gear');
  await second.row('Apeks').click();
  await expect(second.text('A-17')).toBeVisible();
  await expect(second.row('Edit service of')).toBeVisible();

  await second.press('Delete item');
  await second.press('Cancel');
  expect(await second.count('service')).toBe(1);
  await second.press('Delete item');
  await second.press('Delete');
  await expect(second.text('No gear yet')).toBeVisible();
  await other.sync();
  await phone.sync();
  await expect(first.text('No gear yet')).toBeVisible();
  expect([await first.count('service'), await second.count('service')]).toEqual(
    [0, 0],
  );
});

test('typing survives a failed save and a deletion on another device', async ({
  phone,
  page,
}) => {
  const item = regulator();
  const {press, fill, row} = await openKit(phone, 'Gear', [item]);
  await row('Apeks').click();
  await press('Edit gear');
  await fill({Model: 'XTX200'});
  await phone.seed([{type: 'gear', id: item.id, remove: true}]);
  await phone.sync();

  await phone.set({diskFull: true});
  await press('Save');
  await expect(page.getByRole('alert')).toContainText('Couldn’t save');
  await phone.set({diskFull: false});
  await press('Save');
  await expect(page.getByRole('heading', {name: 'Apeks XTX200'})).toBeVisible();
});
