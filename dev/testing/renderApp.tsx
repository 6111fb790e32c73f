import { render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createStore } from 'zustand';

import { createFakeNotifier } from '@dev/standIns/fakeNotifier';
import {
  createFakeHaptics,
  createFakeHornPlayer,
  createFakeShareSheet,
} from '@dev/standIns/fakeOutputs';
import { createFakePushGateway } from '@dev/standIns/fakePushGateway';
import { createFakeSecureStore, createMemoryStorage } from '@dev/standIns/fakeStorage';
import { App } from '@ui/app/App';

import { advanceTime, runAndSettle } from './actions';
import { emitAppState } from './appState';
import { buildTokens } from './builders';
import { createStubApi, failToConnect } from './stubApi';

/** Starts the whole app with stand-ins, and returns the controls of its simulated phone. */
export async function renderApp({
  link = '',
  isSignedIn = false,
  isConnected = true,
  fontScale = 1,
  responses = {},
  notifierState = {},
  wrapper = undefined,
} = {}) {
  const api = createStubApi(responses);
  const deviceLocale = {
    languageCodes: ['en'],
    timeZone: 'Europe/Amsterdam',
    uses24HourClock: true,
  };
  const network = createStore(() => isConnected);
  const services = {
    apiUrl: 'https://api.test',
    fetch: async (request, options) =>
      network.getState() ? api.fetch(request, options) : failToConnect(),
    device: {
      platform: 'ios',
      getLocale: () => ({ ...deviceLocale }),
      getFontScale: () => fontScale,
      onFontScaleChange: () => () => {},
      generateUuid: () => String(Math.random()),
    },
    haptics: createFakeHaptics(),
    hornPlayer: createFakeHornPlayer(),
    networkMonitor: {
      subscribe(listener) {
        listener(network.getState());
        return network.subscribe(listener);
      },
    },
    notifier: createFakeNotifier(),
    pushGateway: createFakePushGateway(),
    secureStore: createFakeSecureStore(createMemoryStorage()),
    shareSheet: createFakeShareSheet(),
    storage: createMemoryStorage(),
  };
  services.notifier.store.setState(notifierState);
  if (isSignedIn) {
    await services.secureStore.writeSecret(JSON.stringify(buildTokens()));
  }

  async function launchApp(initialLink = '') {
    Linking.getInitialURL.mockResolvedValue(`fanfare://${initialLink}`);
    render(<App services={services} />, { wrapper });
    await advanceTime();
  }

  await launchApp(link);
  return {
    ...services,
    api,
    deviceLocale,
    launchApp,
    killApp: () => screen.unmount(),
    setConnected: nextIsConnected => runAndSettle(() => network.setState(nextIsConnected, true)),
    setAppState: state => runAndSettle(() => emitAppState(state)),
    returnToForeground: () => runAndSettle(() => ['background', 'active'].forEach(emitAppState)),
  };
}
