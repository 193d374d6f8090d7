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

  await page
    .getByRole('textbox', {name: t('more.profile.fields.bodyWeightKg')})
    .clear();
  await temperature.fill('6');
  await shot('cold-water');

  await temperature.fill('55');
  await page.getByText(t('advice.needsTemperature')).waitFor();
  await shot('bad-temperature');
};
