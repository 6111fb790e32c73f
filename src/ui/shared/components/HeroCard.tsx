import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

import { useTheme } from '@ui/shared/theme/useTheme';

import { Card } from './Card';
import type { FlexProps } from './Flex';

/** The emerald card. Its text uses the `onHero` colours in both themes. */
export function HeroCard({ children, style, ...props }: FlexProps): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <Card style={[styles.card, style]} {...props}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={1}>
              <Stop offset={0} stopColor={colors.heroStart} />
              <Stop offset={0.6} stopColor={colors.heroMiddle} />
              <Stop offset={1} stopColor={colors.heroEnd} />
            </LinearGradient>
          </Defs>
          <Rect width={100} height={100} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 0 },
});
