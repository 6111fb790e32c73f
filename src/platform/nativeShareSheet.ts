import { Share } from 'react-native';

import type { ShareSheet } from '@domain/services';

export const nativeShareSheet: ShareSheet = {
  async shareText(text) {
    await Share.share({ message: text });
  },
};
