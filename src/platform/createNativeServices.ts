import AsyncStorage from '@react-native-async-storage/async-storage';

import type { AppServices } from '@domain/services';

import { createExpoHornPlayer } from './expoHornPlayer';
import { keychainStore } from './keychainStore';
import { nativeDevice } from './nativeDevice';
import { nativeHaptics } from './nativeHaptics';
import { nativeShareSheet } from './nativeShareSheet';
import { netInfoMonitor } from './netInfoMonitor';
import { createNotifeeNotifier } from './notifeeNotifier';
import { createSocketPushGateway } from './socketPushGateway';

export function createNativeServices(apiUrl: string | undefined): AppServices {
  if (!apiUrl) {
    throw new Error('EXPO_PUBLIC_API_URL is not set');
  }
  return {
    apiUrl,
    fetch,
    device: nativeDevice,
    haptics: nativeHaptics,
    hornPlayer: createExpoHornPlayer(),
    networkMonitor: netInfoMonitor,
    notifier: createNotifeeNotifier(),
    pushGateway: createSocketPushGateway(apiUrl),
    secureStore: keychainStore,
    shareSheet: nativeShareSheet,
    storage: AsyncStorage,
  };
}
