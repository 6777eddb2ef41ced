import { Platform } from 'react-native';
import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from 'react-native-notify-kit';

import type { NotificationContent, PermissionStatus, Push } from '../types';

// MainApplication.kt creates this channel.
const CHANNEL_ID = 'reminders';

function toPermissionStatus({
  authorizationStatus,
}: NotificationSettings): PermissionStatus {
  switch (authorizationStatus) {
    case AuthorizationStatus.NOT_DETERMINED:
      return 'undetermined';
    case AuthorizationStatus.DENIED:
      return 'denied';
    default:
      return 'granted';
  }
}

/** Android parses the title and body as HTML, and they contain the user's text. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}

async function schedule(
  itemId: string,
  date: Date,
  { title, body }: NotificationContent,
): Promise<void> {
  const notification: Notification = {
    id: itemId,
    title: escapeText(title),
    body: escapeText(body),
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      color: '#B24A20',
    },
    ios: { sound: 'default' },
  };
  if (date.getTime() <= Date.now()) {
    // The library rejects a trigger in the past.
    await notifee.displayNotification(notification);
    return;
  }
  await notifee.createTriggerNotification(notification, {
    type: TriggerType.TIMESTAMP,
    timestamp: date.getTime(),
    // An inexact alarm needs no special permission and still fires in Doze.
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
}

/** Call at startup: the library drops background events that arrive before their handler. */
export function createPush(): Push {
  const listeners = new Set<(itemId: string) => void>();
  let undeliveredItemId: string | undefined;
  let lastLaunchItemId: string | undefined;

  function deliverTap(itemId: string | undefined): void {
    undeliveredItemId = listeners.size === 0 ? itemId : undefined;
    if (itemId) {
      listeners.forEach(listener => listener(itemId));
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      deliverTap(detail.notification?.id);
    }
  }

  async function deliverLaunchTap(): Promise<void> {
    // iOS reports the tap that launched the app as an event.
    const launch =
      Platform.OS === 'android' ? await notifee.getInitialNotification() : null;
    // Android reads it from the activity's intent, so every later call returns it again.
    const launchItemId = launch?.notification.id;
    const isNewLaunch = launchItemId !== lastLaunchItemId;
    lastLaunchItemId = launchItemId;
    deliverTap(undeliveredItemId ?? (isNewLaunch ? launchItemId : undefined));
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    getToken: async () => null,
    getPermission: async () =>
      toPermissionStatus(await notifee.getNotificationSettings()),
    requestPermission: async () =>
      toPermissionStatus(await notifee.requestPermission()),
    schedule,
    cancel: itemId => notifee.cancelNotification(itemId),
    onReceive(listener) {
      listeners.add(listener);
      void deliverLaunchTap();
      return () => listeners.delete(listener);
    },
  };
}
