import {
  openAssistant,
  overrideStatus,
  stallNextQuestion,
} from '../../browser/support/assistant';
import type {Tour} from '../support/tour';

export const firstQuestion: Tour = async ({phone, page, t, button, shot}) => {
  await phone.signIn();
  await overrideStatus(page, {available: false, sellsPasses: false});
  await openAssistant(phone, t);
  await page.getByText(t('assistant.unavailableBody')).waitFor();
  await shot('unavailable');

  await page.unrouteAll();
  await button(t('actions.close')).click();
  await openAssistant(phone, t);
  await page.getByText(t('assistant.access.unused')).waitFor();
  await shot('empty');

  const fail = await stallNextQuestion(page);
  await button(t('assistant.starters.warm')).click();
  await page.getByText(t('assistant.thinking')).waitFor();
  await shot('thinking');
  fail();
  await page.getByText(t('assistant.failed')).waitFor();
  await shot('failed');

  await page.getByRole('textbox').fill('Scapa Flow?');
  await button(t('assistant.send')).click();
  await button(t('assistant.card.plan')).waitFor();
  await shot('out-of-reach');
};

export const demoChat: Tour = async ({phone, page, t, button, shot}) => {
  await phone.signInAsDemo();
  await openAssistant(phone, t);
  await button(t('assistant.pass.short')).waitFor();
  await shot('chat');

  await button(t('assistant.sent.title')).click();
  await page.getByText(t('assistant.sent.never')).waitFor();
  await shot('sent');
  await page.keyboard.press('Escape');

  await page
    .getByRole('textbox')
    .fill(`${t('assistant.starters.wrecks')} ${t('assistant.starters.warm')}`);
  await phone.setAirplaneMode(true);
  await page.getByText(t('assistant.offline')).waitFor();
  await shot('offline');

  await phone.ageFreeDay();
  await overrideStatus(page, {sellsPasses: false});
  await phone.setAirplaneMode(false);
  await page.getByText(t('assistant.pass.noStore')).waitFor();
  await shot('no-store');

  await page.unrouteAll();
  await phone.sync();
  await button(t('assistant.pass.buy')).click({trial: true});
  await shot('locked');

  await button(t('assistant.pass.buy')).click();
  await button(t('assistant.pass.short')).click();
  await button(t('assistant.pass.extend')).waitFor();
  await shot('pass');
};
