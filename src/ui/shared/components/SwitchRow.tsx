import type { PropsWithChildren, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { RADII, SPACING, TRANSITION_MS } from '@ui/shared/theme/metrics';
import { useTheme } from '@ui/shared/theme/useTheme';

import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

type SwitchRowProps = PropsWithChildren<{
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
  style?: StyleProp<ViewStyle>;
}>;

/** `children` are drawn before the switch, and tapping them toggles it too. */
export function SwitchRow({ label, isOn, onChange, style, children }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: TRANSITION_MS }) }],
  }));
  const thumbColors = {
    backgroundColor: colors.switchThumb,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  };
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={[styles.row, style]}
    >
      {children}
      <View style={[styles.track, { backgroundColor: isOn ? colors.switchTrack : colors.divider }]}>
        <Animated.View style={[styles.thumb, thumbColors, thumbPosition]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  track: { width: 50, padding: 3, borderRadius: RADII.round },
  thumb: { width: 24, height: 24, borderRadius: RADII.round },
});
