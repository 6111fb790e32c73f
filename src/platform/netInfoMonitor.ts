import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { NetworkMonitor } from '@domain/services';

export const netInfoMonitor: NetworkMonitor = {
  subscribe(listener) {
    // NetInfo would otherwise probe a Google address. Match polling detects an unreachable server.
    configure({ reachabilityShouldRun: () => false });
    const unsubscribe = addEventListener(state => listener(state.isConnected !== false));
    // iOS reports no network changes to an app in the background.
    const appStateSubscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        void refresh();
      }
    });
    return () => {
      unsubscribe();
      appStateSubscription.remove();
    };
  },
};
