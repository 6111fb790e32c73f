import type { ReactNode } from 'react';
import { type FlexStyle, StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING, type Spacing } from '@ui/shared/theme/metrics';

export type FlexProps = ViewProps & {
  gap?: Spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  fill?: boolean;
};

export function Column({
  gap = 'sm',
  align,
  justify,
  fill,
  style,
  ...props
}: FlexProps): ReactNode {
  const layout = { gap: SPACING[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, fill && styles.fill, style]} {...props} />;
}

export function Row({
  align = 'center',
  wrap,
  style,
  ...props
}: FlexProps & { wrap?: boolean }): ReactNode {
  return <Column align={align} style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap', rowGap: SPACING.xs },
});
