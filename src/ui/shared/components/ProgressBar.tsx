import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@ui/shared/theme/metrics';
import { useTheme } from '@ui/shared/theme/useTheme';

type ProgressBarProps = { value: number; max: number; isOnHero?: boolean };

/** Decorative: the text beside it gives the same figures. */
export function ProgressBar({ value, max, isOnHero }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.track, { backgroundColor: isOnHero ? colors.heroTint : colors.control }]}>
      <View
        style={{
          flexGrow: value,
          backgroundColor: isOnHero ? colors.heroProgress : colors.primary,
        }}
      />
      <View style={{ flexGrow: max - value }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: RADII.round, flexDirection: 'row', overflow: 'hidden' },
});
