import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@ui/shared/theme/metrics';
import { useTheme } from '@ui/shared/theme/useTheme';

import { Column, type FlexProps } from './Flex';

export function Card({ style, ...props }: FlexProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Column
      gap="md"
      style={[styles.card, { backgroundColor: colors.card, borderColor: colors.divider }, style]}
      {...props}
    />
  );
}

/** A card whose children are rows with a divider between them. */
export function ListCard({ children }: PropsWithChildren): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card gap="none" style={styles.unpadded}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/** One row of a ListCard, for a virtualized list that renders the rows separately. */
export function ListCardSegment({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<{ isFirst: boolean; isLast: boolean }>): ReactNode {
  return (
    <Card style={[styles.unpadded, !isFirst && styles.openTop, !isLast && styles.openBottom]}>
      {children}
    </Card>
  );
}

export function Divider(): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.divider }]} />;
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, borderWidth: 1, borderRadius: RADII.card, overflow: 'hidden' },
  unpadded: { padding: 0 },
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  divider: { height: 1 },
});
