import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import type { RankingRow } from '@data/api/generated/types.gen';
import { Avatar } from '@ui/shared/components/Avatar';
import { Badge } from '@ui/shared/components/Badge';
import { Divider, ListCard } from '@ui/shared/components/Card';
import { Row } from '@ui/shared/components/Flex';
import { Touchable } from '@ui/shared/components/Touchable';
import { Typography } from '@ui/shared/components/Typography';
import { useBreakpoints } from '@ui/shared/hooks/useBreakpoints';
import { usePlayerName } from '@ui/shared/hooks/usePlayerName';
import { formatRank, formatSigned, joinPhrases, formatHits } from '@ui/shared/i18n/formatText';
import { SPACING, TRANSITION_MS } from '@ui/shared/theme/metrics';
import { ROW_TEXT_MAX_SCALE } from '@ui/shared/theme/typography';
import { useTheme } from '@ui/shared/theme/useTheme';

const ROW_TRANSITION = LinearTransition.duration(2 * TRANSITION_MS);

type TableRow = RankingRow & { livePoints?: number };

type RankingTableProps = { title: string; rows: TableRow[]; onPressRow?(row: RankingRow): void };

export function RankingTable({ title, rows, onPressRow }: RankingTableProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListCard>
      <Row aria-hidden gap="none" style={[styles.row, styles.header]}>
        <Typography variant="cell" color="muted" fill numberOfLines={1}>
          {title}
        </Typography>
        <HitCell>{t('leaderboard.exact')}</HitCell>
        <HitCell>{t('leaderboard.result')}</HitCell>
        <Typography variant="cell" color="muted" align="right" style={styles.points}>
          {t('leaderboard.points')}
        </Typography>
      </Row>
      <View>
        {rows.map((row, index) => (
          <Animated.View key={row.userId} layout={ROW_TRANSITION}>
            {index > 0 && <Divider />}
            <RankingTableRow row={row} onPress={onPressRow} />
          </Animated.View>
        ))}
      </View>
    </ListCard>
  );
}

export function RankingTableRow({
  row,
  onPress,
}: {
  row: TableRow;
  onPress?(row: RankingRow): void;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isNarrow } = useBreakpoints();
  const { name, isOwnRow } = usePlayerName(row);
  const livePoints = row.livePoints ? formatSigned(row.livePoints) : undefined;
  const label = joinPhrases(
    row.rank === null ? name : `${row.rank}. ${name}`,
    t('common.points', { count: row.points }),
    formatHits(t, row),
    livePoints && t('prediction.asItStands', { points: livePoints }),
  );

  const content = (
    <Row gap="none" style={[styles.row, isOwnRow && { backgroundColor: colors.primaryTint }]}>
      <Row fill>
        <Typography variant="numberSmall" style={styles.rank}>
          {formatRank(row.rank)}
        </Typography>
        {!isNarrow && <Avatar userId={row.userId} name={row.displayName} />}
        <Row fill wrap style={styles.name}>
          <Typography
            variant={isNarrow ? 'label' : 'strong'}
            maxScale={ROW_TEXT_MAX_SCALE}
            numberOfLines={2}
          >
            {name}
          </Typography>
          {livePoints !== undefined && <Badge tone="live" label={livePoints} />}
        </Row>
      </Row>
      <HitCell>{row.exactHits}</HitCell>
      <HitCell>{row.resultHits}</HitCell>
      <Typography variant="number" align="right" style={styles.points}>
        {row.points}
      </Typography>
    </Row>
  );
  return onPress ? (
    <Touchable role="button" label={label} onPress={() => onPress(row)}>
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={label}>
      {content}
    </View>
  );
}

function HitCell({ children }: PropsWithChildren): ReactNode {
  return (
    <Typography variant="cell" color="muted" align="center" numberOfLines={1} style={styles.hits}>
      {children}
    </Typography>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingHorizontal: SPACING.lg },
  header: { minHeight: 36 },
  rank: { minWidth: 20, flexShrink: 0 },
  name: { paddingVertical: SPACING.xs },
  hits: { minWidth: 48, paddingHorizontal: 2 },
  points: { minWidth: 34 },
});
