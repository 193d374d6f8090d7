import {inDays} from '../../browser/support/kit';
import {creation} from '../../support/local-data';
import type {Tour} from '../support/tour';

export const firstCards: Tour = async ({phone, page, t, button, shot}) => {
  await phone.signIn();
  await phone.openTab(t('tabs.cards'));
  await page.getByText(t('cards.emptyTitle')).waitFor();
  await shot('empty');

  await button(t('cards.certification.add')).click();
  await button('BSAC').click();
  await button('Ocean Diver').waitFor();
  await shot('certification-form');

  await button('Advanced Ocean Diver').click();
  await phone.set({camera: 'denied'});
  await button(t('cards.photos.frontPhotoId.add')).click();
  await button(t('photos.camera')).click();
  await page.getByText(t('photos.problems.denied')).waitFor();
  await shot('camera-denied');

  await page.getByRole('dialog').getByLabel(t('actions.close')).click();
  await button(t('actions.save')).click();
  await button(t('cards.add')).click();
  await shot('add');

  await page.getByRole('dialog').getByText(t('cards.insurance.add')).click();
  await button(t('actions.save')).click();
  await page.getByText(t('errors.checkFields')).waitFor();
  await shot('insurance-form');
};

export const fullWallet: Tour = async ({phone, page, t, button, shot}) => {
  const row = name => page.getByRole('button', {name}).first();
  await phone.signInAsDemo();
  await phone.openTab(t('tabs.cards'));
  await row('Nitrox').waitFor();
  await shot('list');

  await row('Bluewater').click();
  await button(t('cards.renew')).waitFor();
  await shot('insurance');

  await button(t('actions.back')).click();
  await row('Advanced Open Water').click();
  await button(t('cards.certification.edit')).waitFor();
  await shot('certification');

  await button(t('cards.counter.open')).click();
  await button(t('actions.next')).waitFor();
  await shot('counter');

  await button(t('actions.next')).click();
  await button(t('actions.next')).click();
  await shot('counter-no-photo');

  await button(t('actions.next')).click();
  await shot('counter-insurance');
};

export const longAndLapsed: Tour = async ({phone, page, t, shot}) => {
  const longName = 'Internationale Wassersport Versicherung AG';
  await phone.seed([
    creation('certification', {
      agency: 'Fédération Française d’Études et de Sports Sous-Marins',
      level: 'Plongeur autonome à 40 mètres, mention nitrox confirmé',
      cardNumber: 'A-03-1234567-2019-00042-FR',
      issuedOn: inDays(-700),
      expiresOn: inDays(12),
    }),
    creation('certification', {
      agency: 'Emergency First Response',
      level: 'Primary and Secondary Care',
      expiresOn: inDays(-3),
    }),
    creation('insurance', {
      insurer: longName,
      validFrom: inDays(-400),
      validTo: inDays(-35),
    }),
  ]);
  await phone.signIn();
  await phone.openTab(t('tabs.cards'));
  await page.getByText(longName).waitFor();
  await shot('lapsed');

  await phone.set({notifications: 'denied'});
  await phone.seed([
    creation('insurance', {
      insurer: longName,
      validFrom: inDays(9),
      validTo: inDays(40),
    }),
  ]);
  await phone.sync();
  const coming = page.getByRole('button', {name: t('cards.states.notStarted')});
  await coming.waitFor();
  await shot('not-started');

  await coming.click();
  await page.getByText(t('cards.reminders.off')).waitFor();
  await shot('notifications-denied');
};
