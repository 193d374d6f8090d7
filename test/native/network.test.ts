import {AppState, DeviceEventEmitter} from 'react-native';
import {native, startApp} from './support/native-modules';

const settle = () => new Promise(setImmediate);
const announce = isConnected =>
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {isConnected});

function watch(isConnected) {
  native.netInfo.getCurrentState.mockResolvedValue({isConnected});
  const seen = [];
  const stop = startApp().network.watch(isOnline => seen.push(isOnline));
  return {seen, stop};
}

beforeEach(() => {
  jest.spyOn(global, 'fetch').mockRejectedValue(new Error('No request is due'));
  AppState.addEventListener.mockReturnValue({remove() {}});
});

test('reports the state, then each change once, and asks no server', async () => {
  const {seen} = watch(true);
  await settle();
  [true, false, false, true].forEach(announce);
  expect(seen).toEqual([true, false, true]);
  expect(fetch).not.toHaveBeenCalled();
});

test('an unknown state counts as online', async () => {
  const {seen} = watch(null);
  await settle();
  expect(seen).toEqual([true]);
});

test('finds a change that happened while the app was suspended', async () => {
  const {seen} = watch(false);
  await settle();
  native.netInfo.getCurrentState.mockResolvedValue({isConnected: true});
  AppState.addEventListener.mock.lastCall[1]('active');
  await settle();
  expect(seen).toEqual([false, true]);
});

test('says nothing once stopped', async () => {
  const {seen, stop} = watch(true);
  stop();
  await settle();
  announce(false);
  expect(seen).toEqual([]);
});
