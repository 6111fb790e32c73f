import { createStore, type StoreApi } from 'zustand';

import type { MatchNotification, Notifier } from '@domain/services';
import { createPressChannel } from '@platform/pressChannel';

type FakeNotifierState = {
  isGranted: boolean;
  /** How the user answers the permission prompt. */
  grantsOnRequest: boolean;
  requestCount: number;
  settingsOpenCount: number;
  displayed: MatchNotification[];
  /** Recorded only: they are not displayed when their time comes. */
  scheduled: (MatchNotification & { timestampMs: number })[];
};

export type FakeNotifier = Notifier & {
  store: StoreApi<FakeNotifierState>;
  pressNotification(matchId: string): void;
};

export function createFakeNotifier(): FakeNotifier {
  const store = createStore<FakeNotifierState>(() => ({
    isGranted: true,
    grantsOnRequest: true,
    requestCount: 0,
    settingsOpenCount: 0,
    displayed: [],
    scheduled: [],
  }));
  const pressChannel = createPressChannel();

  async function cancelScheduledNotification(id: string): Promise<void> {
    store.setState(state => ({ scheduled: state.scheduled.filter(item => item.id !== id) }));
  }

  return {
    store,
    pressNotification: pressChannel.reportPress,
    onPress: pressChannel.onPress,
    hasPermission: async () => store.getState().isGranted,
    requestPermission: async () =>
      store.setState(state => ({
        isGranted: state.grantsOnRequest,
        requestCount: state.requestCount + 1,
      })),
    openSystemSettings: async () =>
      store.setState(state => ({ settingsOpenCount: state.settingsOpenCount + 1 })),
    displayNotification: async notification =>
      store.setState(state => ({ displayed: [...state.displayed, notification] })),
    async scheduleNotification(notification, timestampMs) {
      await cancelScheduledNotification(notification.id);
      store.setState(state => ({
        scheduled: [...state.scheduled, { ...notification, timestampMs }],
      }));
    },
    listScheduledIds: async () => store.getState().scheduled.map(item => item.id),
    cancelScheduledNotification,
  };
}
