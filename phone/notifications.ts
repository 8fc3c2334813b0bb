import Mustache from 'mustache';
import { Linking, Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationAndroid,
} from 'react-native-notify-kit';
import { t } from '../src/i18n/text';
import { TODAY_LINK } from '../src/services/links';
import type {
  Notifications,
  Permission,
  TimerMessage,
  TimerNotification,
} from '../src/services/notifications';
import { lightTheme } from '../src/ui/theme';
import { followLink } from './links';
import { oneAtATime } from './oneAtATime';

const isAndroid = Platform.OS === 'android';
const inTurn = oneAtATime(15_000);

const stopButton = { title: t('phone.notification.stop'), pressAction: { id: 'stop' } };

const channels = [
  {
    id: 'stopwatch',
    name: t('phone.notification.channels.stopwatch'),
    importance: AndroidImportance.LOW,
    badge: false,
    vibration: false,
  },
  {
    id: 'reminder',
    name: t('phone.notification.channels.reminder'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  },
];

// With the time in the id, a reminder whose time has changed is withdrawn like any other stale one.
const idOf = ({ kind, entryId, at }: TimerNotification): string => `${kind}-${entryId}-${at}`;
const alertIdOf = ({ entryId }: TimerMessage): string => `alert-${entryId}`;

// Android reads a title and a body as HTML.
const asText = (text: string): string => (isAndroid ? Mustache.escape(text) : text);

function content(id: string, message: TimerMessage, android: NotificationAndroid = {}): Notification {
  return {
    id,
    title: asText(message.title),
    body: asText(message.body),
    data: { entryId: message.entryId },
    android: { channelId: 'reminder', smallIcon: 'ic_timer', color: lightTheme.colors.primary, ...android },
    ios: { sound: 'default' },
  };
}

async function show(notification: TimerNotification): Promise<void> {
  const { kind, at } = notification;
  const id = idOf(notification);
  const actions = [stopButton];
  if (kind === 'stopwatch') {
    const staying = { ongoing: true, autoCancel: false, onlyAlertOnce: true };
    await notifee.displayNotification(
      content(id, notification, {
        channelId: kind,
        ...staying,
        showChronometer: true,
        timestamp: at,
        actions,
      }),
    );
  } else if (at > Date.now()) {
    await notifee.createTriggerNotification(content(id, notification, { actions }), {
      type: TriggerType.TIMESTAMP,
      timestamp: at,
      // An exact alarm would need a permission of its own.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  }
}

async function removeAllBut(keptIds: string[]): Promise<void> {
  const shownIds = (await notifee.getDisplayedNotifications()).flatMap(({ id }) => id ?? []);
  for (const id of [...shownIds, ...(await notifee.getTriggerNotificationIds())]) {
    if (!keptIds.includes(id)) await notifee.cancelNotification(id);
  }
}

async function permission(): Promise<Permission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'notAsked';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'refused' : 'granted';
}

export const notifications: Notifications = {
  hasStopwatch: isAndroid,
  permission,
  askPermission: async () => void (await notifee.requestPermission({ badge: false, carPlay: false })),
  openSettings: async () => (isAndroid ? notifee.openNotificationSettings() : Linking.openSettings()),
  replaceAll: (wanted) =>
    inTurn(async () => {
      await removeAllBut([...wanted.map(idOf), ...wanted.map(alertIdOf)]);
      if (wanted.length === 0 || (await permission()) !== 'granted') return;
      await notifee.createChannels(channels);
      for (const notification of wanted) await show(notification);
    }),
  alert: (message) =>
    inTurn(async () => void (await notifee.displayNotification(content(alertIdOf(message), message)))),
};

/** A tap opens Today, and the button runs `onStop`. A closed app is kept alive until that has finished. */
export function answerNotifications(onStop: (entryId: string) => Promise<void>): void {
  async function answer({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) followLink(TODAY_LINK);
    if (type === EventType.ACTION_PRESS && detail.pressAction?.id === stopButton.pressAction.id) {
      await onStop(String(detail.notification?.data?.entryId));
    }
  }
  notifee.onBackgroundEvent(answer);
  notifee.onForegroundEvent(answer);
}
