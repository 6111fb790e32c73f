import { trigger } from 'react-native-haptic-feedback';

import type { Haptics } from '@domain/services';

export const nativeHaptics: Haptics = {
  playSelection: () => trigger('impactLight'),
  playSuccess: () => trigger('notificationSuccess'),
};
