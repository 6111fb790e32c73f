import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { FLAG_IMAGES } from '@assets/flags/flagImages';
import { Icon } from '@ui/shared/components/Icon';
import { FLAG_SIZES, RADII } from '@ui/shared/theme/metrics';
import { useTheme } from '@ui/shared/theme/useTheme';

export type FlagSize = keyof typeof FLAG_SIZES;

export function Flag({ teamId, size }: { teamId: string | null; size: FlagSize }): ReactNode {
  const { colors } = useTheme();
  const source = teamId === null ? undefined : FLAG_IMAGES[teamId];
  const dimensions = { width: FLAG_SIZES[size], height: FLAG_SIZES[size] };
  return (
    <View
      aria-hidden
      style={[
        styles.flag,
        dimensions,
        { backgroundColor: colors.control, boxShadow: `0 0 0 1px ${colors.divider}` },
      ]}
    >
      {source ? (
        <Image source={source} fadeDuration={0} style={dimensions} />
      ) : (
        <Icon
          name={teamId === null ? 'help' : 'flag-variant'}
          size={dimensions.width < FLAG_SIZES.md ? 'sm' : 'md'}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  flag: { borderRadius: RADII.round, alignItems: 'center', justifyContent: 'center' },
});
