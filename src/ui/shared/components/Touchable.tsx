import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { TOUCH_SIZE } from '@ui/shared/theme/metrics';

export type TouchableProps = Omit<PressableProps, 'style' | 'role'> & {
  role: Role;
  label: string;
  style?: StyleProp<ViewStyle>;
};

/** The base of everything that can be tapped: labelled, 44 dp, and with a pressed state. */
export function Touchable({ label, style, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      aria-label={label}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
