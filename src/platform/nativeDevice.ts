import { uuid } from 'expo-modules-core';
import { Dimensions, Platform } from 'react-native';
import { getLocales, getTimeZone, uses24HourClock } from 'react-native-localize';

import type { Device } from '@domain/services';

export const nativeDevice: Device = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  getLocale: () => ({
    languageCodes: getLocales().map(locale => locale.languageCode),
    timeZone: getTimeZone(),
    uses24HourClock: uses24HourClock(),
  }),
  getFontScale: () => Dimensions.get('window').fontScale,
  onFontScaleChange(listener) {
    const subscription = Dimensions.addEventListener('change', listener);
    return () => subscription.remove();
  },
  generateUuid: () => uuid.v4(),
};
