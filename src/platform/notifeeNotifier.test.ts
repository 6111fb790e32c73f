import notifee, { AlarmType, AuthorizationStatus, EventType } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import { createNotifeeNotifier } from './notifeeNotifier';

const NOTIFICATION = {
  id: 'goal-1',
  matchId: 'JPN-ESP',
  channel: { id: 'goal', name: 'Goals' },
  title: 'Goal!',
  body: 'Ao Tanaka 51′',
};
const PRESSED_NOTIFICATION = { notification: { data: { matchId: 'JPN-ESP' } } };

beforeEach(() => notifee.getInitialNotification.mockResolvedValue(null));

test('displays on a channel that it creates', async () => {
  await createNotifeeNotifier().displayNotification(NOTIFICATION);

  expect(notifee.createChannel.mock.calls).toMatchObject([[{ id: 'goal', name: 'Goals' }]]);
  expect(notifee.displayNotification.mock.calls).toMatchObject([
    [{ id: 'goal-1', data: { matchId: 'JPN-ESP' }, android: { channelId: 'goal' } }],
  ]);
});

test('schedules an inexact alarm', async () => {
  await createNotifeeNotifier().scheduleNotification(NOTIFICATION, 1_700_000_000_000);

  expect(notifee.createTriggerNotification.mock.calls[0][1]).toMatchObject({
    timestamp: 1_700_000_000_000,
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

test.each([
  ['NOT_DETERMINED', false],
  ['DENIED', false],
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
])('status %s is a permission: %s', async (status, expected) => {
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[status],
  });

  expect(await createNotifeeNotifier().hasPermission()).toBe(expected);
});

test('opens the system settings in the way that works on this platform', async () => {
  await createNotifeeNotifier().openSystemSettings();

  expect(
    Platform.select({ ios: Linking.openSettings, android: notifee.openNotificationSettings }),
  ).toHaveBeenCalled();
});

test.each([
  ['onForegroundEvent', 'PRESS', [['JPN-ESP']]],
  ['onBackgroundEvent', 'PRESS', [['JPN-ESP']]],
  ['onForegroundEvent', 'DISMISSED', []],
])('%s with %s reports the presses %j', async (listenerName, eventType, expectedCalls) => {
  const handlePress = jest.fn();
  createNotifeeNotifier().onPress(handlePress);

  await notifee[listenerName].mock.calls[0][0]({
    type: EventType[eventType],
    detail: PRESSED_NOTIFICATION,
  });

  expect(handlePress.mock.calls).toEqual(expectedCalls);
});

test('reads the launching press on Android only, because iOS sends it as an event', async () => {
  notifee.getInitialNotification.mockResolvedValue(PRESSED_NOTIFICATION);
  const notifier = createNotifeeNotifier();
  await jest.advanceTimersByTimeAsync(0);
  const handlePress = jest.fn();

  notifier.onPress(handlePress);

  expect(handlePress.mock.calls).toEqual(Platform.select({ android: [['JPN-ESP']], ios: [] }));
});
