import HapticFeedback from 'react-native-haptic-feedback';

import type { Haptics } from '@domain/services';

export const nativeHaptics: Haptics = {
  playSelection: () => HapticFeedback.trigger('impactLight'),
  playSuccess: () => HapticFeedback.trigger('notificationSuccess'),
};
