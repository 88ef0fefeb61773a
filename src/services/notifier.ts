import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { PALETTES } from '../config/palette';
import { t } from '../i18n';
import type {
  NotificationTarget,
  ScheduledNotification,
} from '../types/notifications';
import { createMailbox } from './mailbox';

export interface Notifier {
  isAllowed(): Promise<boolean>;
  /** Shows the system's question, and resolves to the answer. */
  askPermission(): Promise<boolean>;
  pending(): Promise<ScheduledNotification[]>;
  /** Replaces a pending one with the same id. Rejects a time that has passed. */
  schedule(notification: ScheduledNotification): Promise<void>;
  cancel(ids: string[]): Promise<void>;
  /** Also reports, once, a tap that came before anyone listened. */
  onOpened(listener: (target: NotificationTarget) => void): () => void;
}

const CHANNEL_ID = 'reminders';

/** Android reads a title or body as HTML. */
const asPlainText = (text: string) =>
  Platform.OS === 'android'
    ? text
        .replace(/[&<>]/g, mark => `&#${mark.charCodeAt(0)};`)
        .replace(/\n/g, '<br>')
    : text;

/** Each notification carries the request that made it. */
const requestOf = (notification?: Notification): ScheduledNotification[] => {
  const request = notification?.data?.request;
  return typeof request === 'string' ? [JSON.parse(request)] : [];
};

const isAllowed = async () => {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return (
    authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
    !(await notifee.isChannelBlocked(CHANNEL_ID))
  );
};

const schedule = async (request: ScheduledNotification) => {
  // Making the channel again only renames it, which follows a change of language.
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: t('notifications.channel'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.createTriggerNotification(
    {
      id: request.id,
      title: asPlainText(request.title),
      body: asPlainText(request.body),
      data: { request: JSON.stringify(request) },
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        color: PALETTES.light.brand,
        sound: 'default',
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: request.at,
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
};

/** Call it once, as the bundle loads: a tap can come before any screen exists. */
export const createPhoneNotifier = (): Notifier => {
  const taps = createMailbox<NotificationTarget>();
  let lastTapped: ScheduledNotification | undefined;

  const reportTap = (notification?: Notification) => {
    const [tapped] = requestOf(notification);
    if (!tapped) return;
    // Android may report the tap that starts the app in both ways.
    if (tapped.id === lastTapped?.id && tapped.at === lastTapped.at) return;
    lastTapped = tapped;
    taps.post(tapped.target);
  };
  const onEvent = async ({ type, detail }: Event) => {
    if (type === EventType.PRESS) reportTap(detail.notification);
  };
  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);
  if (Platform.OS === 'android') {
    notifee
      .getInitialNotification()
      .then(initial => reportTap(initial?.notification));
  }

  // Android drops a force-stopped app's alarms, yet notifee goes on listing them.
  let mayHaveLostAlarms = Platform.OS === 'android';

  return {
    isAllowed,
    askPermission: async () => {
      await notifee.requestPermission();
      return isAllowed();
    },
    pending: async () => {
      const listed = await notifee.getTriggerNotifications();
      const requests = listed.flatMap(each => requestOf(each.notification));
      if (mayHaveLostAlarms) {
        // One whose time has passed is refused, and stays listed to be cancelled.
        await Promise.allSettled(requests.map(schedule));
        mayHaveLostAlarms = false;
      }
      return requests;
    },
    schedule,
    cancel: ids => notifee.cancelTriggerNotifications(ids),
    onOpened: taps.listen,
  };
};
