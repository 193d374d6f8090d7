import type {Tour} from '../support/tour';

export const signingIn: Tour = async ({phone, page, t, button, shot}) => {
  const email = page.getByRole('textbox', {name: t('signIn.email')});
  await email.waitFor();
  await shot('email');

  await email.fill(phone.email);
  await phone.setAirplaneMode(true);
  await button(t('signIn.sendCode')).click();
  await page.getByText(t('signIn.problems.unreachable')).waitFor();
  await shot('offline');

  await phone.setAirplaneMode(false);
  await button(t('signIn.sendCode')).click();
  await page.getByRole('textbox', {name: t('signIn.code')}).fill('12345678');
  await page.getByText(t('signIn.problems.wrong_code')).waitFor();
  await shot('wrong-code');
};
