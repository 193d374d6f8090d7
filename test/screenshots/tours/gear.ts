import type {Tour} from '../support/tour';

export const firstItem: Tour = async ({phone, page, t, button, shot}) => {
  const field = name => page.getByRole('textbox', {name, exact: true});
  await phone.signIn();
  await phone.openTab(t('tabs.gear'));
  await page.getByText(t('gear.emptyTitle')).waitFor();
  await shot('empty');

  await button(t('gear.add')).click();
  const tank = page.getByRole('radio', {name: t('gear.categories.tank')});
  await tank.waitFor();
  await shot('categories');

  await tank.click();
  await field(t('gear.fields.make')).fill('Faber');
  await field(t('gear.fields.model')).fill(
    'Steel 232 bar with twin valve and boot',
  );
  await field(t('gear.fields.serviceIntervalMonths')).fill('0');
  await button(t('actions.save')).click();
  await page.getByText(t('errors.checkFields')).waitFor();
  await shot('form-errors');

  await field(t('gear.fields.serviceIntervalMonths')).clear();
  await phone.set({diskFull: true});
  await button(t('actions.save')).click();
  await page.getByText(t('common.saveFailed')).waitFor();
  await shot('save-failed');

  await phone.set({diskFull: false});
  await button(t('actions.save')).click();
  await page.getByRole('button', {name: /^Faber/}).click();
  await button(t('gear.interval.set')).waitFor();
  await shot('no-interval');
};

export const fullKit: Tour = async ({phone, page, t, button, shot}) => {
  const row = name => page.getByRole('button', {name});
  await phone.signInAsDemo();
  await phone.openTab(t('tabs.gear'));
  await row('Apeks').waitFor();
  await shot('list');

  for (const [name, state] of [
    ['Cressi F1', 'retired'],
    ['Suunto', 'soon'],
    ['Scubapro', 'ready'],
  ]) {
    await row(name).click();
    await button(t('gear.edit')).waitFor();
    await shot(state);
    await button(t('actions.back')).click();
  }

  await row('Apeks').click();
  await button(t('gear.edit')).waitFor();
  await shot('due');

  await button(t('gear.service.add')).click();
  await button(t('actions.save')).waitFor();
  await shot('service-form');

  await button(t('actions.close')).click();
  await button(t('gear.delete')).click();
  await shot('delete');
};
