import AsyncStorage from '@react-native-async-storage/async-storage';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';

import { createFakeNotifier } from '@dev/standIns/fakeNotifier';
import { createFakeHaptics, createFakeShareSheet } from '@dev/standIns/fakeOutputs';
import { createFakeSecureStore } from '@dev/standIns/fakeStorage';
import type { AppServices } from '@domain/services';
import { createExpoHornPlayer } from '@platform/expoHornPlayer';
import { nativeDevice } from '@platform/nativeDevice';
import { netInfoMonitor } from '@platform/netInfoMonitor';
import { createSocketPushGateway } from '@platform/socketPushGateway';
import { App } from '@ui/app/App';

import { SystemOverlay } from './SystemOverlay';

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:8000';
const notifier = createFakeNotifier();
const shareSheet = createFakeShareSheet();
const options = new URLSearchParams(globalThis.location?.search);

if (options.get('notifications') === 'denied') {
  notifier.store.setState({ isGranted: false, grantsOnRequest: false });
}

const services: AppServices = {
  apiUrl,
  fetch,
  device: {
    ...nativeDevice,
    getFontScale: () => Number(options.get('fontScale') ?? nativeDevice.getFontScale()),
  },
  haptics: createFakeHaptics(),
  hornPlayer: createExpoHornPlayer(),
  networkMonitor: netInfoMonitor,
  notifier,
  pushGateway: createSocketPushGateway(apiUrl),
  secureStore: createFakeSecureStore(AsyncStorage),
  shareSheet,
  storage: AsyncStorage,
};

export function DevApp(): ReactNode {
  // Native builds link this font, and a browser has to load it.
  const [isIconFontLoaded] = useFonts({
    MaterialDesignIcons: require('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
  });
  return (
    isIconFontLoaded && (
      <>
        <App services={services} />
        <SystemOverlay notifier={notifier} shareSheet={shareSheet} />
      </>
    )
  );
}
