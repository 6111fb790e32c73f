import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from '@ui/shared/theme/colors';
import { TEXT_VARIANTS, type TextVariant } from '@ui/shared/theme/typography';
import { useTheme } from '@ui/shared/theme/useTheme';

export type TypographyProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Takes the remaining width of a row. */
  fill?: boolean;
};

export function Typography({
  variant = 'body',
  color = 'text',
  align,
  fill,
  style,
  ...props
}: TypographyProps): ReactNode {
  const { colors } = useTheme();
  const { maxScale, style: variantStyle } = TEXT_VARIANTS[variant];
  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      style={[
        variantStyle,
        { color: colors[color], textAlign: align },
        fill ? styles.fill : styles.shrink,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
});
