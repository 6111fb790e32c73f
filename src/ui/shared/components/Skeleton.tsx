import type { ReactNode } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { FLAG_SIZES, SPACING } from '@ui/shared/theme/metrics';
import { useTheme } from '@ui/shared/theme/useTheme';

import { Card, ListCard } from './Card';
import { Column, Row } from './Flex';
import { LIST_ITEM_STYLE } from './ListItem';

type PlaceholderProps = { width?: DimensionValue; height: number; radius?: number };

/** Without a `width`, it takes the remaining space of a row. */
export function Placeholder({ width, height, radius = height / 2 }: PlaceholderProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width,
        height,
        flexGrow: width ? 0 : 1,
        borderRadius: radius,
        backgroundColor: colors.control,
      }}
    />
  );
}

export function MatchHeroSkeleton(): ReactNode {
  return (
    <Card gap="lg">
      <Placeholder width="35%" height={14} />
      <Row justify="space-around">
        <Placeholder width={64} height={64} />
        <Placeholder width={72} height={32} />
        <Placeholder width={64} height={64} />
      </Row>
      <Placeholder width="100%" height={14} />
    </Card>
  );
}

export function MatchListSkeleton({ rowCount = 6 }: { rowCount?: number }): ReactNode {
  return (
    <ListCard>
      {Array.from({ length: rowCount }, (_, index) => (
        <Column key={index} align="center" style={styles.matchRow}>
          <Row justify="center" style={styles.teams}>
            <Placeholder width="20%" height={14} />
            <Placeholder width={FLAG_SIZES.sm} height={FLAG_SIZES.sm} />
            <Placeholder width={56} height={22} />
            <Placeholder width={FLAG_SIZES.sm} height={FLAG_SIZES.sm} />
            <Placeholder width="20%" height={14} />
          </Row>
          <Placeholder width={120} height={12} />
        </Column>
      ))}
    </ListCard>
  );
}

export function ListSkeleton({ rowCount = 6 }: { rowCount?: number }): ReactNode {
  return (
    <ListCard>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={LIST_ITEM_STYLE}>
          <Placeholder width={32} height={32} />
          <Placeholder height={14} />
          <Placeholder width={40} height={14} />
        </View>
      ))}
    </ListCard>
  );
}

/** A flag or an avatar above a name. */
export function ProfileHeroSkeleton(): ReactNode {
  return (
    <Card align="center" style={styles.profile}>
      <Placeholder width={FLAG_SIZES.lg} height={FLAG_SIZES.lg} />
      <Placeholder width="35%" height={24} />
      <Placeholder width="55%" height={14} />
    </Card>
  );
}

const styles = StyleSheet.create({
  profile: { paddingVertical: SPACING.xl },
  teams: { alignSelf: 'stretch', paddingHorizontal: SPACING.lg },
  matchRow: { paddingVertical: SPACING.md },
});
