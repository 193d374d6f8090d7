import {PROFILE_ID} from '../../../models/profile';
import type {Tour} from '../support/tour';

export const advice: Tour = async ({phone, page, t, button, shot}) => {
  const temperature = page.getByRole('textbox', {
    name: t('dive.fields.waterTempC'),
  });
  await phone.signInAsDemo();
  await button(t('log.calculator')).click();
  await page.getByText(t('advice.comfort'), {exact: true}).waitFor();
  await shot('personal');

  await button(t('advice.check.title')).click();
  await shot('weight-check');
  await button(t('actions.close')).click();

  await page
    .getByRole('radio', {name: t('dive.comforts.ok')})
    .first()
    .click();
  await button(t('advice.undoRating')).waitFor();
  await shot('scrolled');

  await temperature.fill('55');
  await page.getByText(t('advice.needsTemperature')).waitFor();
  await shot('bad-temperature');
};

export const newcomer: Tour = async ({phone, page, t, button, shot}) => {
  await phone.seed([
    {type: 'profile', id: PROFILE_ID, create: {units: 'imperial'}},
  ]);
  await phone.signIn();
  await button(t('log.calculator')).click();
  await page
    .getByRole('textbox', {name: t('dive.fields.waterTempC')})
    .fill('45');
  await page.getByText(t('advice.drysuitWater')).waitFor();
  await shot('empty-cold-imperial');
};
