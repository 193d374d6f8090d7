import type {Tour} from '../support/tour';

export const settings: Tour = async ({phone, page, t, button, shot}) => {
  const open = name => page.getByRole('button', {name}).first().click();
  await phone.signInAsDemo();
  await phone.openTab(t('tabs.more'));
  await page.getByText(t('more.sync.states.synced')).waitFor();
  await shot('menu');

  await open(t('more.profile.title'));
  await open(t('more.profile.sections.paperwork'));
  await open(t('more.profile.sections.experience'));
  await shot('profile');
  await button(t('actions.close')).click();

  await button(t('more.about.title')).click();
  await page.getByText('@babel/runtime').waitFor();
  await shot('about');
  await button(t('actions.back')).click();

  await phone.setAirplaneMode(true);
  await open(t('more.units'));
  await shot('units');
  await page.getByRole('radio').last().click();
  await open(t('more.sync.states.offline'));
  await page.getByText(t('more.sync.onlyHere')).waitFor();
  await shot('sync');
  await button(t('actions.back')).click();

  await button(t('more.signOut.action')).click();
  await button(t('more.signOut.anyway')).waitFor();
  await shot('sign-out-warning');
  await button(t('actions.cancel')).click();

  await button(t('more.deleteAccount.title')).click();
  await shot('delete-account');
};
