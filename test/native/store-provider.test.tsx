/**
 * Takes the CommonJS builds of Redux and uuid, which Jest need not transform.
 * @jest-environment node
 */
import {act, render, screen} from '@testing-library/react-native';
import {AppState, Text} from 'react-native';
import {ApiError} from '../../services/backend/api-error';
import {sendJson} from '../../services/backend/http';
import {saveSignIn} from '../../services/backend/saved-sign-in';
import {useAccount, useAppDispatch, useAppSelector} from '../../store/hooks';
import {signOut} from '../../store/session-slice';
import {StoreProvider} from '../../store/StoreProvider';
import {newDive} from '../support/local-data';
import {createDisk, createTestNetwork, portsOf} from '../support/memory-ports';

jest.mock('../../services/backend/http', () => ({sendJson: jest.fn()}));

const EMAIL = 'ada@example.com';
const requests = jest.mocked(sendJson);
let account;
let dispatch;

function Logbook() {
  account = useAccount();
  const {email} = account;
  const {phase} = useAppSelector(state => state.session);
  const {isOnline} = useAppSelector(state => state.sync);
  dispatch = useAppDispatch();
  return <Text>{`${email} ${phase} ${isOnline ? 'online' : 'offline'}`}</Text>;
}

/** Keeps the screen after a sign-out, as a closing animation would. */
function Gate() {
  const {phase} = useAppSelector(state => state.session);
  return phase === 'starting' ? null : <Logbook />;
}

async function start({isOnline}) {
  const ports = portsOf(createDisk(), () => {});
  const network = createTestNetwork(isOnline);
  await saveSignIn(ports.secrets, {
    email: EMAIL,
    grant: {
      accountId: 'account',
      accessToken: 'access',
      refreshToken: 'refresh',
    },
  });
  const locale = {language: 'en', units: 'metric'};
  render(
    <StoreProvider adapters={{...ports, network, locale, apiUrl: ''}}>
      <Gate />
    </StoreProvider>,
  );
  await act(async () => {});
  return network;
}

beforeEach(() => {
  requests.mockReset().mockRejectedValue(new ApiError('unreachable'));
});

test('the logbook opens while the server never answers', async () => {
  requests.mockReturnValue(new Promise(() => {}));
  await start({isOnline: true});
  expect(screen.getByText(`${EMAIL} signedIn online`)).toBeTruthy();
  expect(requests).toHaveBeenCalledTimes(1);
});

test('reconnecting and coming to the foreground each start a sync', async () => {
  const network = await start({isOnline: false});
  expect(screen.getByText(`${EMAIL} signedIn offline`)).toBeTruthy();
  expect(requests).toHaveBeenCalledTimes(0);

  await act(async () => network.report(true));
  expect(requests).toHaveBeenCalledTimes(1);

  const [, onChange] = jest.mocked(AppState.addEventListener).mock.lastCall;
  await act(async () => onChange('background'));
  await act(async () => onChange('active'));
  expect(requests).toHaveBeenCalledTimes(2);
});

test('a screen on its way out after a sign-out still has its account', async () => {
  await start({isOnline: true});
  await act(() => dispatch(signOut()).unwrap());
  expect(screen.getByText(`${EMAIL} signedOut online`)).toBeTruthy();
});

test('a write queued before unmounting is committed', async () => {
  await start({isOnline: false});
  const save = account.records.save([newDive()]);
  screen.unmount();

  await expect(save).resolves.toBeUndefined();
});

test('a write after unmounting is rejected', async () => {
  await start({isOnline: false});
  await screen.unmountAsync();

  await expect(account.records.save([newDive()])).rejects.toThrow('closed');
});
