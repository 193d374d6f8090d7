import {MINUTE_MS} from '../../../models/calendar';
import {scheduleSync} from '../../../services/sync/scheduler';
import {newDive, openTestData} from '../../support/local-data';
import {createTestNetwork} from '../../support/memory-ports';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createEvent() {
  const listeners = new Set<(value) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (value?) => listeners.forEach(listener => listener(value)),
  };
}

async function start({isOnline}) {
  const {db, records} = await openTestData();
  const network = createTestNetwork(isOnline);
  const [foreground, status] = [createEvent(), createEvent()];
  const syncNow = jest.fn();
  const stop = scheduleSync({
    db,
    network,
    sync: {syncNow, subscribe: status.subscribe},
    watchForeground: foreground.subscribe,
  });
  /** How many runs began since the last call, once this much more time has passed. */
  function runsAfter(ms: number) {
    jest.advanceTimersByTime(ms);
    return syncNow.mock.calls.splice(0).length;
  }
  return {
    records,
    network,
    foreground,
    status,
    stop,
    runsAfter,
    runsAtStart: runsAfter(0),
  };
}

test('syncs at the start, and every 5 minutes', async () => {
  const {runsAtStart, runsAfter} = await start({isOnline: true});
  expect([
    runsAtStart,
    runsAfter(5 * MINUTE_MS - 1),
    runsAfter(1),
    runsAfter(10 * MINUTE_MS),
  ]).toEqual([1, 0, 1, 2]);
});

test('syncs once on reconnecting', async () => {
  const {runsAtStart, network, runsAfter} = await start({isOnline: false});
  network.report(true);
  network.report(true);
  expect([runsAtStart, runsAfter(0)]).toEqual([0, 1]);
});

test('tries on foreground and on the interval even if the phone says it is offline', async () => {
  const {foreground, runsAfter} = await start({isOnline: false});
  foreground.emit();
  expect([runsAfter(0), runsAfter(5 * MINUTE_MS)]).toEqual([1, 1]);
});

test('syncs 2 seconds after the first of a burst of saves', async () => {
  const {records, runsAfter} = await start({isOnline: true});
  await records.save([newDive()]);
  expect(runsAfter(1999)).toBe(0);
  await records.save([newDive()]);
  expect([runsAfter(1), runsAfter(MINUTE_MS)]).toEqual([1, 0]);
  await records.save([newDive()]);
  expect(runsAfter(2000)).toBe(1);
});

test('does not sync for a draft, or for a save while offline', async () => {
  const {records, network, runsAfter} = await start({isOnline: true});
  await records.save([], {draft: {site: 'Blue'}});
  expect(runsAfter(MINUTE_MS)).toBe(0);
  network.report(false);
  await records.save([newDive()]);
  expect(runsAfter(MINUTE_MS)).toBe(0);
});

test('comes back when a run asks, unless another run came first', async () => {
  const {status, runsAfter} = await start({isOnline: true});
  status.emit({isSyncing: false, retryInMs: 5000});
  expect([runsAfter(4999), runsAfter(1)]).toEqual([0, 1]);
  status.emit({isSyncing: false, retryInMs: 5000});
  status.emit({isSyncing: true, retryInMs: 5000});
  expect(runsAfter(MINUTE_MS)).toBe(0);
});

test('does nothing once stopped', async () => {
  const {records, network, foreground, status, stop, runsAfter} = await start({
    isOnline: true,
  });
  await records.save([newDive()]);
  status.emit({isSyncing: false, retryInMs: 5000});
  stop();
  network.report(false);
  network.report(true);
  foreground.emit();
  expect([runsAfter(60 * MINUTE_MS), jest.getTimerCount()]).toEqual([0, 0]);
});
