import type {Tour} from '../support/tour';

export const firstTrip: Tour = async ({phone, page, t, button, shot}) => {
  await phone.signIn();
  await phone.openTab(t('tabs.trips'));
  await button(t('trips.add')).waitFor();
  await shot('empty');

  await button(t('trips.add')).click();
  await button(t('actions.save')).click();
  await shot('form-errors');

  await page
    .getByRole('textbox', {name: t('trips.form.destination')})
    .fill('Raja Ampat and the Banda Sea crossing');
  await page.getByRole('button', {name: t('trips.form.startDate')}).click();
  await button(t('actions.next')).click();
  await button('10').click();
  await page.getByRole('button', {name: t('trips.form.endDate')}).click();
  await button('21').click();
  await page
    .getByRole('textbox', {name: t('dive.fields.waterTempC')})
    .fill('28');
  for (const category of ['regulator', 'wetsuit']) {
    await page
      .getByRole('checkbox', {name: t(`gear.categories.${category}`)})
      .click();
  }
  await phone.set({diskFull: true});
  await button(t('actions.save')).click();
  await page.getByText(t('common.saveFailed')).waitFor();
  await shot('form-failed');

  await phone.set({diskFull: false});
  await button(t('actions.save')).click();
  await button(t('paperwork.sheet.title')).waitFor();
  await shot('new');

  await page.route(/\.ttf$/, route => route.abort());
  await button(t('paperwork.sheet.title')).click();
  await button(t('actions.retry')).waitFor();
  await shot('paperwork-failed');
  await page.unrouteAll();
  await button(t('actions.retry')).click();
  await button(t('paperwork.sheet.shareAnyway')).waitFor();
  await shot('paperwork-blank');
};

export const demoTrips: Tour = async ({phone, page, t, button, shot}) => {
  async function openTrip(name) {
    await page.getByRole('button', {name}).click();
    await page.getByRole('heading', {name}).waitFor();
  }
  const back = () => button(t('actions.back')).click();

  await phone.signInAsDemo();
  await phone.openTab(t('tabs.trips'));
  await page.getByRole('heading', {name: t('trips.past')}).waitFor();
  await shot('list');

  await openTrip('Marsa Alam');
  await shot('under-way');
  await back();
  await openTrip('Bonaire');
  await shot('past');
  await back();
  await openTrip('Azores');
  await shot('ahead');

  await button(t('paperwork.sheet.title')).click();
  await button(t('paperwork.sheet.shareAnyway')).waitFor();
  await shot('paperwork');
  await page
    .getByRole('dialog')
    .getByText(t('trips.readiness.subjects.rentals'), {exact: true})
    .click();
  await button(t('actions.save')).waitFor();
  await shot('rentals');
  await button(t('actions.close')).click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: t('actions.close')})
    .click();

  await page.getByRole('button', {name: /4\/\d+/}).click();
  await page.getByRole('checkbox').first().click();
  await page
    .getByRole('button', {name: t('trips.packing.leave', {item: ''})})
    .nth(3)
    .click();
  await shot('packing');
};
