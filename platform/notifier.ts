import notifee, {
  AuthorizationStatus,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {createQueue} from '../models/queue';
import type {
  NotificationPermission,
  Notifier,
  Reminder,
} from '../services/ports';
import {createInstallFlag} from './install-flag';

const CHANNEL_ID = 'reminders';
/** iOS holds no more for one app. */
const MAX_SCHEDULED = 64;
const ANDROID_13 = 33;

const PERMISSIONS: Record<AuthorizationStatus, NotificationPermission> = {
  [AuthorizationStatus.NOT_DETERMINED]: 'unasked',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

const promptShownFlag = createInstallFlag('notifications-asked');

async function toPermission(
  settings: NotificationSettings,
): Promise<NotificationPermission> {
  const permission = PERMISSIONS[settings.authorizationStatus];
  // Android has a prompt since version 13, and says "denied" until it was shown.
  const awaitsPrompt =
    permission === 'denied' &&
    Platform.OS === 'android' &&
    Platform.Version >= ANDROID_13 &&
    !(await promptShownFlag.isSet());
  return awaitsPrompt ? 'unasked' : permission;
}

/** Notifee throws for a time that has passed. */
function isAhead(reminder: Reminder): boolean {
  return reminder.atEpochMs > Date.now() + 1000;
}

function schedule({id, title, body, atEpochMs}: Reminder): Promise<string> {
  const asText = Platform.OS === 'android' ? escapeHtml : String;
  return notifee.createTriggerNotification(
    {
      id,
      title: asText(title),
      body: asText(body),
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        pressAction: {id: 'default'},
      },
    },
    // Without `alarmManager`, Android uses WorkManager, which needs no exact-alarm permission.
    {type: TriggerType.TIMESTAMP, timestamp: atEpochMs},
  );
}

/** On Android, Notifee reads a title and a body as HTML. */
function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

export function createNotifier(): Notifier {
  const inTurn = createQueue();
  // Notifee expects a handler, though a press needs nothing but the app to open.
  notifee.onBackgroundEvent(async () => {});

  return {
    permission: () => notifee.getNotificationSettings().then(toPermission),

    async requestPermission() {
      const settings = await notifee.requestPermission();
      await promptShownFlag.set();
      return toPermission(settings);
    },

    replaceAll: (reminders, channelName) =>
      inTurn(async () => {
        await notifee.createChannel({id: CHANNEL_ID, name: channelName});
        await notifee.cancelTriggerNotifications();
        await Promise.all(
          reminders
            .filter(isAhead)
            .sort((a, b) => a.atEpochMs - b.atEpochMs)
            .slice(0, MAX_SCHEDULED)
            .map(schedule),
        );
      }),

    cancelAll: () => inTurn(() => notifee.cancelAllNotifications()),
  };
}
