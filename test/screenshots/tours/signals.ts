import type {Tour} from '../support/tour';

export const signals: Tour = async ({phone, page, t, button, shot}) => {
  await phone.signIn();
  await phone.openTab(t('tabs.more'));
  await page.getByRole('button', {name: t('signals.title')}).click();
  await button(t('signals.chart.boat.name')).waitFor();
  await shot('chart');

  await button(t('signals.chart.somethingWrong.name')).click();
  await page.getByText(t('signals.chart.somethingWrong.how')).waitFor();
  await shot('detail');
};
