import library, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  type NotificationSettings,
  type TriggerNotification,
} from '@notifee/react-native';
import { t } from '../../src/i18n';
import { createPhoneNotifier } from '../../src/services/notifier';
import type { ScheduledNotification } from '../../src/types/notifications';
import { runOn } from '../support/platform';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
const notifee = jest.mocked(library);

const reminder: ScheduledNotification = {
  id: 'reminder',
  at: Date.parse('2099-03-15T10:00Z'),
  title: '<b>{{x}}</b> &amp; Co',
  body: 'First line\nSecond line',
  target: { kind: 'booking', id: 'booking' },
};

const triggers = (): TriggerNotification[] =>
  notifee.createTriggerNotification.mock.calls.map(
    ([notification, trigger]) => ({ notification, trigger }),
  );

/** What an earlier run of the app left with notifee. */
const scheduledEarlier = async () => {
  await createPhoneNotifier().schedule(reminder);
  const left = triggers();
  jest.clearAllMocks();
  notifee.getTriggerNotifications.mockResolvedValue(left);
  return left[0]!;
};

beforeEach(() => {
  jest.resetAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
});

test('Android gets escaped text, a channel and an alarm that needs no permission', async () => {
  runOn('android');
  await createPhoneNotifier().schedule(reminder);

  expect(notifee.createChannel.mock.calls).toMatchObject([
    [{ id: 'reminders', name: t('notifications.channel') }],
  ]);
  expect(triggers()).toMatchObject([
    {
      notification: {
        id: 'reminder',
        title: '&#60;b&#62;{{x}}&#60;/b&#62; &#38;amp; Co',
        body: 'First line<br>Second line',
        android: { channelId: 'reminders', smallIcon: 'ic_notification' },
      },
      trigger: {
        timestamp: reminder.at,
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    },
  ]);
});

test('iOS gets the text as it is', async () => {
  const { title, body } = reminder;
  expect((await scheduledEarlier()).notification).toMatchObject({
    title,
    body,
  });
});

test.each([
  ['android', 1],
  ['ios', 0],
] as const)(
  '%s lists exactly what was scheduled, and sets %i alarm again after a start',
  async (os, setAgain) => {
    runOn(os);
    await scheduledEarlier();
    const notifier = createPhoneNotifier();

    expect(await notifier.pending()).toEqual([reminder]);
    expect(await notifier.pending()).toEqual([reminder]);
    expect(triggers()).toHaveLength(setAgain);
  },
);

test('an alarm that can no longer be set stays listed, and can be cancelled', async () => {
  runOn('android');
  await scheduledEarlier();
  notifee.createTriggerNotification.mockRejectedValue(new Error('In the past'));
  const notifier = createPhoneNotifier();

  expect(await notifier.pending()).toEqual([reminder]);
  await notifier.cancel([reminder.id]);
  expect(notifee.cancelTriggerNotifications).toHaveBeenCalledWith(['reminder']);
});

test.each([
  [AuthorizationStatus.NOT_DETERMINED, false, false],
  [AuthorizationStatus.DENIED, false, false],
  [AuthorizationStatus.AUTHORIZED, false, true],
  [AuthorizationStatus.PROVISIONAL, false, true],
  [AuthorizationStatus.AUTHORIZED, true, false],
])(
  'status %i with the channel blocked: %s is allowed: %s',
  async (authorizationStatus, blocked, allowed) => {
    notifee.getNotificationSettings.mockResolvedValue({
      authorizationStatus,
    } as NotificationSettings);
    notifee.isChannelBlocked.mockResolvedValue(blocked);
    const notifier = createPhoneNotifier();

    expect(await notifier.isAllowed()).toBe(allowed);
    expect(notifee.requestPermission).not.toHaveBeenCalled();
    expect(await notifier.askPermission()).toBe(allowed);
    expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
  },
);

test.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
  'a tap from %s waits for a listener, and a delivery is no tap',
  async source => {
    const detail = await scheduledEarlier();
    const notifier = createPhoneNotifier();
    const [emit] = notifee[source].mock.calls[0]!;
    const listener = jest.fn();

    await emit({ type: EventType.DELIVERED, detail });
    notifier.onOpened(listener)();
    expect(listener).not.toHaveBeenCalled();

    await emit({ type: EventType.PRESS, detail });
    notifier.onOpened(listener);
    expect(listener.mock.calls).toEqual([[reminder.target]]);
  },
);

test('a tap that starts the app on Android is reported once', async () => {
  runOn('android');
  const { notification } = await scheduledEarlier();
  const detail = { notification, pressAction: { id: 'default' } };
  notifee.getInitialNotification.mockResolvedValue(detail);
  const notifier = createPhoneNotifier();
  expect(await new Promise(notifier.onOpened)).toEqual(reminder.target);

  const listener = jest.fn();
  notifier.onOpened(listener);
  const [emit] = notifee.onBackgroundEvent.mock.calls[0]!;
  await emit({ type: EventType.PRESS, detail });
  expect(listener).not.toHaveBeenCalled();
});
