import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from '@ui/shared/theme/colors';
import { TEXT_VARIANTS, type TextVariant } from '@ui/shared/theme/typography';
import { useTheme } from '@ui/shared/theme/useTheme';

import { useTextScale } from './AppSizeProvider';

export type TypographyProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Takes the remaining width of a row. */
  fill?: boolean;
  /** Replaces the variant's limit on the system's text size. */
  maxScale?: number;
};

export function Typography({
  variant = 'body',
  color = 'text',
  align,
  fill,
  maxScale = TEXT_VARIANTS[variant].maxScale,
  style,
  ...props
}: TypographyProps): ReactNode {
  const { colors } = useTheme();
  const { fontSize, lineHeight, style: variantStyle } = TEXT_VARIANTS[variant];
  const scale = useTextScale(maxScale);
  return (
    <Text
      // Android applies `maxFontSizeMultiplier` to the font size but not to the line height.
      allowFontScaling={false}
      style={[
        variantStyle,
        { fontSize: fontSize * scale, lineHeight: lineHeight * scale },
        { color: colors[color], textAlign: align },
        fill ? styles.fill : styles.shrink,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1, minWidth: 0 },
});
