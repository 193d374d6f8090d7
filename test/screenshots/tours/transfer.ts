import {csvFile} from '../../browser/support/csv-files';
import {newDive} from '../../support/local-data';
import type {Tour} from '../support/tour';

const OLD_LOGBOOK = csvFile(
  `Dive #,Date,Time in,Dive site,Country,Max depth,Avg depth,Dive time,Water temp,Suit,Weight (kg),Tank,Visibility,Buddy
41,03/04/2021,09:10,Salt Pier,Bonaire,18.4,11.2,52,27,3mm full,5,AL80,25 m,Marta
42,03/04/2021,14:30,Hilma Hooker,Bonaire,deep,19,38,27,3mm full,5,AL80,20 m,Marta
43,05/04/2021,08:45,Karpata,Bonaire,24.1,14.6,49,26,3mm full,5,AL80,30 m,Jonas
44,05/04/2021,11:20,"1,000 Steps",Bonaire,16,9.8,61,27,3mm shorty,4,AL80,30 m,Jonas
45,,19:05,Something Special,Bonaire,11.5,7,55,27,3mm full,5,AL80,,Marta
Total,,,,,,,255`,
  'My old logbook.csv',
);

export const importing: Tour = async ({phone, page, t, button, shot}) => {
  const heading = (name: string) => page.getByRole('heading', {name});
  await phone.seed([
    newDive({date: '2021-04-05', entryTime: '08:45', site: 'Karpata'}),
  ]);
  await phone.signIn();
  await phone.openTab(t('tabs.more'));
  await page.getByRole('button', {name: t('log.importCsv')}).click();
  await heading(t('transfer.pick.title')).waitFor();
  await shot('pick');

  await phone.pickFiles(
    button(t('transfer.pick.choose')),
    csvFile('Date,Payee,Amount\n2021-04-03,Dive shop,80', 'Expenses.csv'),
  );
  await heading(t('transfer.refusedTitle')).waitFor();
  await shot('refused');

  await phone.pickFiles(button(t('transfer.pick.chooseAnother')), OLD_LOGBOOK);
  await button(t('transfer.columns.next')).click();
  await shot('question');
  await page.getByRole('radio').first().click();
  await shot('columns');
  await page.getByRole('button', {name: 'Visibility'}).click();
  await shot('field');
  await page.getByRole('radio', {name: t('dive.fields.notes')}).click();

  await button(t('transfer.columns.next')).click();
  await heading(t('transfer.review.title')).waitFor();
  await shot('review');
  await button(t('actions.edit')).nth(1).click();
  await button(t('transfer.review.acceptEdit')).click();
  await page.getByText(t('errors.required')).waitFor();
  await shot('edit');
  await page
    .getByRole('textbox', {name: t('dive.fields.maxDepthM')})
    .fill('29.5');
  await button(t('transfer.review.acceptEdit')).click();
  await button(t('transfer.review.acceptReady', {total: 2})).click();
  await shot('accepted');

  const add = button(t('transfer.review.add', {count: 3}));
  await phone.set({diskFull: true});
  await add.click();
  await page.getByText(t('common.saveFailed')).waitFor();
  await shot('save-failed');
  await phone.set({diskFull: false});
  await add.click();
  await page.getByText(t('transfer.summary.priorTitle')).waitFor();
  await shot('summary');
};

export const exporting: Tour = async ({phone, page, t, button, shot}) => {
  await phone.signInAsDemo();
  await phone.openTab(t('tabs.more'));
  await page.getByRole('button', {name: t('more.export')}).click();
  await button(t('transfer.export.share')).waitFor();
  await shot('export');
};

export const nothingToExport: Tour = async ({phone, page, t, shot}) => {
  await phone.signIn();
  await phone.openTab(t('tabs.more'));
  await page.getByRole('button', {name: t('more.export')}).click();
  await page.getByText(t('transfer.export.emptyTitle')).waitFor();
  await shot('export-empty');
};
