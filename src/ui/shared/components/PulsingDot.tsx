import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { RADII } from '@ui/shared/theme/metrics';
import { useTheme } from '@ui/shared/theme/useTheme';

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.3 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

export function PulsingDot(): ReactNode {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[styles.dot, { backgroundColor: colors.live }, !isMotionReduced && PULSE_ANIMATION]}
    />
  );
}

const styles = StyleSheet.create({
  dot: { width: 6, height: 6, borderRadius: RADII.round },
});
