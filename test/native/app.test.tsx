/**
 * Resolves the CommonJS builds of Redux, uuid and the icons, which need no transform.
 * @jest-environment node
 */
import 'react-native-gesture-handler/jestSetup';
import {configure, screen, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {i18n} from '../../translation';
import {
  fireLayoutEvents,
  pressControls,
  renderDemoApp,
  renderSignedOutApp,
} from './support/demo-app';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configure({asyncUtilTimeout: 15_000});

const t = i18n.getFixedT('en');
const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});

const documentPicker = {
  pickText: async () => ({
    outcome: 'picked',
    name: 'log.csv',
    text: 'Date,Site,Depth (m),Duration (min)\n2021-04-23,Karpata,24,49',
  }),
};

/** Includes errors that an error boundary caught. Omits `act` warnings from background queries. */
function getLoggedErrors() {
  return consoleError.mock.calls.filter(
    ([message]) => !String(message).includes('act(...)'),
  );
}

beforeEach(() => {
  consoleError.mockClear();
});

const SCREENS = [
  {
    name: 'dive detail',
    controls: ['Elphinstone North'],
    expectedText: t('dive.fields.buddy'),
  },
  {
    name: 'photo viewer',
    controls: ['Elphinstone North', /^Photo 1 of/],
    expectedText: /^Photo 1 of/,
  },
  {
    name: 'dive form with its calendar',
    controls: ['Elphinstone North', t('log.editDive'), /^Date: /],
    expectedText: 'Mo',
  },
  {
    name: 'day form',
    controls: [t('log.logDive'), t('diveForm.extras')],
    expectedText: t('dive.fields.notes'),
  },
  {
    name: 'calculator',
    controls: [t('log.calculator')],
    expectedText: t('advice.comfort'),
  },
  {
    name: 'location list',
    controls: [t('log.browse'), t('log.groupings.location')],
    expectedText: /Marsa Alam/,
  },
  {
    name: 'statistics',
    controls: [t('log.browse'), t('log.statistics.title')],
    expectedText: t('log.statistics.perYear'),
  },
  {
    name: 'assistant',
    controls: [t('tabs.trips'), t('trips.assistant')],
    expectedText: t('assistant.card.plan'),
  },
  {
    name: 'trip form',
    controls: [t('tabs.trips'), 'Azores', t('actions.edit')],
    expectedText: t('trips.form.editTitle'),
  },
  {
    name: 'paperwork sheet',
    controls: [t('tabs.trips'), 'Azores', t('paperwork.sheet.title')],
    expectedText: t('paperwork.sheet.shareAnyway'),
  },
  {
    name: 'packing list',
    controls: [t('tabs.trips'), 'Azores', /^Pack/],
    expectedText: 'Hood and gloves',
  },
  {
    name: 'gear form',
    controls: [t('tabs.gear'), /^Apeks/, t('gear.edit')],
    expectedText: t('gear.interval.hint'),
  },
  {
    name: 'service form',
    controls: [t('tabs.gear'), /^Apeks/, t('gear.service.add')],
    expectedText: t('gear.service.shop'),
  },
  {
    name: 'certification form',
    controls: [
      t('tabs.cards'),
      /^Advanced Open Water/,
      t('cards.certification.edit'),
    ],
    expectedText: t('actions.save'),
  },
  {
    name: 'insurance form',
    controls: [t('tabs.cards'), /^Bluewater/, t('cards.insurance.edit')],
    expectedText: t('actions.save'),
  },
  {
    name: 'counter view',
    controls: [t('tabs.cards'), t('cards.counter.open')],
    expectedText: t('cards.fields.cardNumber'),
  },
  {
    name: 'profile form',
    controls: [t('tabs.more'), t('more.profile.title')],
    expectedText: t('more.profile.nameHint'),
  },
  {
    name: 'sync status',
    controls: [t('tabs.more'), t('more.sync.title')],
    expectedText: t('more.sync.explanation'),
  },
  {
    name: 'about page',
    controls: [t('tabs.more'), t('more.about.title')],
    expectedText: 'MIT',
  },
  {
    name: 'export page',
    controls: [t('tabs.more'), t('more.export')],
    expectedText: t('transfer.export.share'),
  },
  {
    name: 'hand signal detail',
    controls: [t('tabs.more'), t('signals.title'), t('signals.chart.ok.name')],
    expectedText: t('signals.chart.ok.how'),
  },
  {
    name: 'import row editor',
    controls: [
      t('tabs.more'),
      t('log.importCsv'),
      t('transfer.pick.choose'),
      t('transfer.columns.next'),
      t('actions.edit'),
    ],
    expectedText: t('transfer.review.acceptEdit'),
  },
];

test.each(SCREENS)(
  'renders the $name without errors',
  async ({controls, expectedText}) => {
    await renderDemoApp({documentPicker});
    await pressControls(...controls);

    await waitFor(() => {
      fireLayoutEvents();
      expect(screen.getAllByText(expectedText)[0]).toBeOnTheScreen();
    });
    expect(getLoggedErrors()).toEqual([]);
  },
);

test('announces a sign-in error to the screen reader', async () => {
  renderSignedOutApp();
  await pressControls(t('signIn.sendCode'));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    t('signIn.invalidEmail'),
  );
});

test('labels the accessory button of the iOS number pad', async () => {
  await renderDemoApp();
  await pressControls(t('log.logDive'));

  expect(await screen.findByLabelText(t('dive.fields.maxDepthM'))).toHaveProp(
    'inputAccessoryViewButtonLabel',
    t('actions.next'),
  );
});

// The native Switch ignores `aria-label`.
test('sets accessibilityLabel on the notifications switch', async () => {
  await renderDemoApp();
  await pressControls(t('tabs.more'));

  expect(await screen.findByLabelText(t('more.notifications'))).toHaveProp(
    'accessibilityLabel',
    t('more.notifications'),
  );
});
