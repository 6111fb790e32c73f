import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useAppData } from '@data/appData';

import { cacheKeys } from './cacheKeys';

type NotificationPermission = {
  status: 'unknown' | 'granted' | 'notRequested' | 'denied';
  /** Shows the system's prompt unless it has been shown before. */
  requestPermission(): Promise<void>;
};

/** Checked again whenever the app returns to the foreground. */
export function useNotificationPermission(): NotificationPermission {
  const { queryClient, services, settingsStore } = useAppData();
  // Android does not tell a refusal from a prompt that was never shown, so the app keeps track.
  const hasRequested = useStore(settingsStore, state => state.hasRequestedNotificationPermission);
  const { data: isGranted } = useQuery({
    queryKey: cacheKeys.notificationPermission,
    queryFn: () => services.notifier.hasPermission(),
    networkMode: 'always',
  });

  async function requestPermission(): Promise<void> {
    if (!hasRequested) {
      await services.notifier.requestPermission();
      await queryClient.refetchQueries({ queryKey: cacheKeys.notificationPermission });
      settingsStore.setState({ hasRequestedNotificationPermission: true });
    }
  }

  function getStatus(): NotificationPermission['status'] {
    if (isGranted === false) {
      return hasRequested ? 'denied' : 'notRequested';
    }
    return isGranted ? 'granted' : 'unknown';
  }

  return { status: getStatus(), requestPermission };
}
