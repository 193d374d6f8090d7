import {native, startApp} from './support/native-modules';
import {runAsAndroid} from './support/phone';

const {notifee} = native;
let scheduled;

function reminder(inHours, body = 'Renew it') {
  const atEpochMs = Date.now() + inHours * 3_600_000;
  return {id: `in ${inHours}`, title: 'Insurance', body, atEpochMs};
}

function systemSays(authorizationStatus) {
  notifee.getNotificationSettings.mockResolvedValue({authorizationStatus});
  notifee.requestPermission.mockResolvedValue({authorizationStatus});
}

const scheduledIds = () => scheduled.map(({id}) => id);

beforeEach(() => {
  scheduled = [];
  const cancel = async () => (scheduled = []);
  notifee.cancelAllNotifications.mockImplementation(cancel);
  notifee.cancelTriggerNotifications.mockImplementation(cancel);
  notifee.createTriggerNotification.mockImplementation(
    async (notification, trigger) => scheduled.push({...notification, trigger}),
  );
});

test.each([
  [-1, 'unasked'],
  [0, 'denied'],
  [1, 'granted'],
  [2, 'granted'],
])('status %i on iOS is %s', async (status, permission) => {
  systemSays(status);
  expect(await startApp().notifier.permission()).toBe(permission);
});

test.each([
  [32, 'denied'],
  [33, 'unasked'],
])(
  'a refusal on Android API %i is %s until the app has asked',
  async (apiLevel, before) => {
    runAsAndroid(apiLevel);
    systemSays(0);
    expect(await startApp().notifier.permission()).toBe(before);
    expect(await startApp().notifier.requestPermission()).toBe('denied');
    expect(await startApp().notifier.permission()).toBe('denied');
  },
);

test('schedules the 64 soonest reminders that lie ahead, with no exact alarm', async () => {
  const reminders = Array.from({length: 80}, (_, i) => reminder(70 - i));
  await startApp().notifier.replaceAll(reminders, 'Reminders');
  expect(scheduledIds()).toEqual(
    Array.from({length: 64}, (_, i) => `in ${i + 1}`),
  );
  expect(scheduled[0].trigger.timestamp).toBe(reminders[69].atEpochMs);
  expect(scheduled[0].trigger).not.toHaveProperty('alarmManager');
});

test('of calls that overlap, the last decides', async () => {
  const {notifier} = startApp();
  const replace = hours => notifier.replaceAll([reminder(hours)], 'Reminders');
  await Promise.all([replace(1), replace(2)]);
  expect(scheduledIds()).toEqual(['in 2']);
  await Promise.all([replace(3), notifier.cancelAll()]);
  expect(scheduledIds()).toEqual([]);
});

test.each([
  ['iOS', () => {}, 'Dive <b> & Co'],
  ['Android', runAsAndroid, 'Dive &lt;b> &amp; Co'],
])("an insurer's name stays text on %s", async (_, choosePlatform, body) => {
  choosePlatform();
  await startApp().notifier.replaceAll([reminder(1, 'Dive <b> & Co')], 'Due');
  expect(scheduled[0].body).toBe(body);
});
