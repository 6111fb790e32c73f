import { notifyManager, onlineManager } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';

import { useAppData } from '@data/appData';

import { cacheKeys } from './cacheKeys';

/** True without a network, and also while the last poll of the matches has failed. */
export function useIsOffline(): boolean {
  const { queryClient } = useAppData();
  const subscribe = useCallback(
    (listener: () => void) => {
      const subscriptions = [
        onlineManager.subscribe(listener),
        queryClient.getQueryCache().subscribe(notifyManager.batchCalls(listener)),
      ];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
    [queryClient],
  );
  return useSyncExternalStore(
    subscribe,
    () =>
      !onlineManager.isOnline() || queryClient.getQueryState(cacheKeys.matches)?.status === 'error',
  );
}
