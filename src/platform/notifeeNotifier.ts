import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import type { MatchNotification, Notifier } from '@domain/services';

import { createPressChannel } from './pressChannel';

/** Must be called while the bundle loads, which is when Notifee needs its background handler. */
export function createNotifeeNotifier(): Notifier {
  const pressChannel = createPressChannel();

  function reportPress(notification: Notification | undefined): void {
    const matchId = notification?.data?.matchId;
    if (typeof matchId === 'string') {
      pressChannel.reportPress(matchId);
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      reportPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS reports the press that launched the app as an ordinary event.
  if (Platform.OS === 'android') {
    void notifee.getInitialNotification().then(initial => reportPress(initial?.notification));
  }

  return {
    async hasPermission() {
      const { authorizationStatus } = await notifee.getNotificationSettings();
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },
    async requestPermission() {
      await notifee.requestPermission({ badge: false });
    },
    // Notifee's function does nothing on iOS.
    openSystemSettings: () =>
      Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings(),
    async displayNotification(notification) {
      await notifee.displayNotification(await prepareNotification(notification));
    },
    async scheduleNotification(notification, timestampMs) {
      await notifee.createTriggerNotification(await prepareNotification(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp: timestampMs,
        // An exact alarm needs a special permission and is dropped silently without it.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      });
    },
    listScheduledIds: () => notifee.getTriggerNotificationIds(),
    cancelScheduledNotification: id => notifee.cancelTriggerNotification(id),
    onPress: pressChannel.onPress,
  };
}

/** Creates the Android channel, or renames it to the current language. */
async function prepareNotification({
  id,
  matchId,
  channel,
  title,
  body,
}: MatchNotification): Promise<Notification> {
  await notifee.createChannel({ ...channel, importance: AndroidImportance.HIGH, sound: 'default' });
  return {
    id,
    title,
    body,
    data: { matchId },
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default', threadId: matchId },
  };
}
