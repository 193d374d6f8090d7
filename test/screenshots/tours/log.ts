import {localDateAt} from '../../../models/calendar';
import {PROFILE_ID} from '../../../models/profile';
import {newDive} from '../../support/local-data';
import type {Tour} from '../support/tour';

export const firstDay: Tour = async ({phone, page, t, button, shot}) => {
  const field = name =>
    page.getByRole('textbox', {name: t(`dive.fields.${name}`), exact: true});
  const picker = name =>
    page.getByRole('button', {name: `${t(`dive.fields.${name}`)}:`});
  const choose = name => page.getByRole('radio', {name}).last().click();

  await phone.signIn();
  await page.getByText(t('log.emptyTitle')).waitFor();
  await shot('empty');

  await button(t('log.logDive')).click();
  await field('maxDepthM').fill('400');
  await button(t('diveForm.saveDive')).click();
  await page.getByText(t('errors.required')).first().waitFor();
  await shot('day-errors');

  await field('site').fill('Elphinstone North');
  await field('maxDepthM').fill('29,8');
  await field('bottomTimeMin').fill('44');
  await field('waterTempC').fill('25');
  await field('suitThicknessMm').fill('5');
  await picker('tankMaterial').click();
  await shot('tank-sheet');
  await choose('AL80');
  await button(t('diveForm.extras')).click();
  await picker('entryTime').click();
  await choose('08');
  await shot('time-sheet');
  await choose('05');
  await picker('date').click();
  await shot('date-sheet');
  await page.keyboard.press('Escape');

  await phone.set({diskFull: true});
  await button(t('diveForm.saveDive')).click();
  await page.getByText(t('common.saveFailed')).waitFor();
  await shot('day-disk-full');
  await button(t('actions.close')).click();
  await shot('day-leave');
  await button(t('common.finishLater')).click();
  await page.getByText(t('log.emptyTitle')).waitFor();
  await shot('unsaved-day');
};

export const fullLogbook: Tour = async ({phone, page, t, button, shot}) => {
  const row = name => page.getByRole('button', {name}).first();
  const field = name =>
    page.getByRole('textbox', {name: t(`dive.fields.${name}`), exact: true});

  await phone.signInAsDemo();
  await row('Elphinstone North').click();
  await page.locator('img').first().waitFor({state: 'attached'});
  await shot('dive');
  await page.locator('img').first().click({force: true});
  await shot('photo');
  await button(t('actions.close')).click();
  await button(t('log.editDive')).click();
  await field('site').waitFor();
  await shot('dive-edit');
  await button(t('actions.close')).click();
  await button(t('actions.back')).click();

  await phone.setAirplaneMode(true);
  await button(t('log.logDive')).click();
  await field('site').fill('House Reef');
  await field('maxDepthM').fill('11.2');
  await field('bottomTimeMin').fill('58');
  await button(t('diveForm.addDive')).click();
  await field('site').fill('Ab');
  await row('Abu').waitFor();
  await shot('day-second-dive');
  await field('site').clear();
  await button(t('diveForm.saveDive')).click();
  await page.getByText(t('log.pending')).waitFor();
  await shot('saved');
  await page.getByText(t('diveForm.saved')).waitFor({state: 'hidden'});
  await shot('list');

  await page.getByRole('searchbox').fill('kraken');
  await page.getByText(t('log.noResultsTitle')).waitFor();
  await shot('no-results');
  await button(t('log.showAll')).click();

  await button(t('log.select')).click();
  await page.getByRole('checkbox').nth(1).click();
  await page.getByRole('checkbox').nth(2).click();
  await shot('selection');
  await button(t('actions.change')).click();
  await page.getByRole('checkbox').first().click();
  await page.getByRole('checkbox').last().click();
  await shot('bulk-edit');
  await button(t('actions.close')).click();
  await button(t('actions.cancel')).click();

  await button(t('log.browse')).click();
  await shot('browse');
  await button(t('log.groupings.location')).click();
  await row('Marsa Alam').waitFor();
  await shot('locations');
  await row('Marsa Alam').click();
  await row('House Reef').waitFor();
  await shot('location-dives');
  await button(t('actions.back')).click();
  await button(t('actions.back')).click();
  await row(t('log.statistics.title')).click();
  await page.getByText(t('log.statistics.perYear')).waitFor();
  await shot('statistics');
};

export const longNames: Tour = async ({phone, page, t, button, shot}) => {
  const dive = newDive({
    date: localDateAt(Date.now()),
    entryTime: '23:40',
    site: 'Unterwasserpark Störmthal, from the old jetty to the second platform',
    location: 'Störmthaler See, Leipziger Neuseenland, Sachsen',
    buddy: 'Aleksandra Przybyszewska, Константин Рождественский',
    maxDepthM: 102,
    bottomTimeMin: 240,
    waterTempC: -1.5,
    suitType: 'drysuit',
    leadKg: 12,
    leadFeel: 'heavy',
    tags: ['under the ice with a line tender on the surface', 'night'],
  });
  const profile = {units: 'imperial', priorDiveCount: 10_000} as const;
  await phone.seed([dive, {type: 'profile', id: PROFILE_ID, create: profile}]);
  await phone.signIn();
  const row = page.getByRole('button', {name: 'Unterwasserpark'});
  await row.waitFor();
  await shot('long-list');
  await row.click();
  await button(t('log.deleteDive')).waitFor();
  await shot('long-dive');
  await button(t('actions.back')).click();
  await button(t('log.logDive')).click();
  await row.waitFor();
  await page.getByText(t('diveForm.ordinals.second')).waitFor();
  await shot('long-day');
};
