import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, TONES } from '@ui/shared/theme/colors';
import { RADII, TOUCH_SIZE } from '@ui/shared/theme/metrics';
import { useTheme } from '@ui/shared/theme/useTheme';

type TileProps = PropsWithChildren<{ tone: Tone; isLarge?: boolean; isRound?: boolean }>;

/** A tinted background for an icon or a short label. */
export function Tile({ tone, isLarge, isRound, children }: TileProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.tile,
        isLarge && styles.large,
        isRound && styles.round,
        { backgroundColor: colors[TONES[tone].background] },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: RADII.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: 64, height: 64, borderRadius: RADII.card },
  round: { borderRadius: RADII.round },
});
