import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {App} from '../../../App';
import {demoAccount} from '../../../dev/demo/account';
import {localDateAt} from '../../../models/calendar';
import {saveSignIn} from '../../../services/backend/saved-sign-in';
import {openLocalData} from '../../../services/database/local-data';
import type {Adapters} from '../../../services/ports';
import {storageOf} from '../../../services/session/account-storage';
import {
  createDisk,
  createTestNetwork,
  portsOf,
} from '../../support/memory-ports';

const EMAIL = 'ada@example.com';
const SCREEN_LAYOUT = {x: 0, y: 0, width: 390, height: 844};

function createOfflineAdapters() {
  const ports = portsOf(createDisk(), () => {});
  return {
    ...ports,
    // Every photo counts as downloaded, so no screen starts a request.
    files: {...ports.files, exists: async () => true},
    network: createTestNetwork(false),
    locale: {language: 'en', units: 'metric'},
  };
}

function renderApp(adapters: Adapters) {
  // A string outside <Text> renders in a browser, but throws on a phone.
  render(<App adapters={adapters} />, {
    unstable_validateStringsRenderedWithinText: true,
  });
}

export function renderSignedOutApp() {
  renderApp(createOfflineAdapters());
}

/** Renders `App` offline, signed in to the demo account. */
export async function renderDemoApp(overrides: Partial<Adapters> = {}) {
  const adapters = {...createOfflineAdapters(), ...overrides};
  const driver = await adapters.databases.open(storageOf(EMAIL).databaseName);
  const {records} = await openLocalData(driver, Date.now);
  await records.save(demoAccount(localDateAt(Date.now())));
  await saveSignIn(adapters.secrets, {
    email: EMAIL,
    grant: {accountId: 'demo', accessToken: 'access', refreshToken: 'refresh'},
  });
  renderApp(adapters);
}

/** Presses each control in order. Matches by label or text, as role queries are much slower. */
export async function pressControls(...names: Array<string | RegExp>) {
  for (const name of names) {
    const control = await waitFor(
      () => screen.queryAllByLabelText(name)[0] ?? screen.getAllByText(name)[0],
    );
    fireEvent.press(control);
  }
}

/** The test renderer computes no layout, and a `Pager` renders no page without one. */
export function fireLayoutEvents() {
  const views = screen.root.findAll(
    ({type, props}) => type === 'View' && props.onLayout,
  );
  for (const view of views) {
    fireEvent(view, 'layout', {
      persist() {},
      nativeEvent: {layout: SCREEN_LAYOUT},
    });
  }
}
