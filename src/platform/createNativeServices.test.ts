import * as NetInfo from '@react-native-community/netinfo';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Dimensions, Share } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import { emitAppState } from '@dev/testing/appState';

import { createNativeServices } from './createNativeServices';

let services;

beforeEach(() => {
  services = createNativeServices('https://api.test');
});

test('refuses to start without an API address', () => {
  expect(() => createNativeServices(undefined)).toThrow('EXPO_PUBLIC_API_URL is not set');
});

describe('secure store', () => {
  test.each([
    [false, null],
    [{ password: 'secret' }, 'secret'],
  ])('reads the keychain entry %j as %s', async (entry, expected) => {
    getGenericPassword.mockResolvedValue(entry);

    expect(await services.secureStore.readSecret()).toBe(expected);
  });

  test('writes an entry that stays on this device', async () => {
    await services.secureStore.writeSecret('secret');

    expect(setGenericPassword.mock.calls).toMatchObject([
      [
        'tokens',
        'secret',
        { service: 'app.fanfare.session', accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
      ],
    ]);
  });

  test('deletes the same entry', async () => {
    await services.secureStore.deleteSecret();

    expect(resetGenericPassword).toHaveBeenCalledWith({ service: 'app.fanfare.session' });
  });
});

describe('horn', () => {
  let playerCalls;

  beforeEach(() => {
    playerCalls = [];
    const player = {
      seekTo: async seconds => playerCalls.push(`seek to ${seconds}`),
      play: () => playerCalls.push(`play at ${player.volume}`),
    };
    createAudioPlayer.mockReturnValueOnce(player);
  });

  test('obeys silent mode and leaves other audio playing', async () => {
    await services.hornPlayer.playHorn(1);

    expect(setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: false,
      interruptionMode: 'mixWithOthers',
    });
  });

  test('restarts one player at the given volume', async () => {
    await services.hornPlayer.playHorn(0.7);
    await services.hornPlayer.playHorn(0.2);

    expect(playerCalls).toEqual(['seek to 0', 'play at 0.7', 'seek to 0', 'play at 0.2']);
  });
});

describe('network monitor', () => {
  test('never probes a third party', () => {
    services.networkMonitor.subscribe(jest.fn());

    expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
  });

  test.each([
    [true, true],
    [false, false],
    [null, true],
  ])('reports isConnected=%s as %s', (isConnected, expected) => {
    const listener = jest.fn();
    services.networkMonitor.subscribe(listener);

    NetInfo.addEventListener.mock.calls[0][0]({ isConnected });

    expect(listener).toHaveBeenCalledWith(expected);
  });

  test('refreshes on foreground', () => {
    services.networkMonitor.subscribe(jest.fn());

    emitAppState('active');

    expect(NetInfo.refresh).toHaveBeenCalled();
  });
});

test('reads the device’s locale', () => {
  expect(services.device.getLocale()).toEqual({
    languageCodes: ['en', 'fr'],
    timeZone: 'Europe/Paris',
    uses24HourClock: true,
  });
});

test('reports a change of the system’s text size', () => {
  const listener = jest.fn(services.device.getFontScale);
  services.device.onFontScaleChange(listener);

  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1.5 } });

  expect(listener).toHaveReturnedWith(1.5);
});

test.each([
  ['playSelection', 'impactLight'],
  ['playSuccess', 'notificationSuccess'],
])('%s triggers the haptic effect %s', (methodName, expectedEffect) => {
  services.haptics[methodName]();

  expect(trigger).toHaveBeenCalledWith(expectedEffect);
});

test('shares text through the system’s sheet', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await services.shareSheet.shareText('Join us');

  expect(Share.share).toHaveBeenCalledWith({ message: 'Join us' });
});
