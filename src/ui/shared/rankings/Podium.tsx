import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { RankingRow } from '@data/api/generated/types.gen';
import { Avatar } from '@ui/shared/components/Avatar';
import { Column, Row } from '@ui/shared/components/Flex';
import { HeroCard } from '@ui/shared/components/HeroCard';
import { HeroMessage } from '@ui/shared/components/HeroMessage';
import { Icon } from '@ui/shared/components/Icon';
import { Typography } from '@ui/shared/components/Typography';
import { usePlayerName } from '@ui/shared/hooks/usePlayerName';
import { SPACING } from '@ui/shared/theme/metrics';
import { DENSE_TEXT_MAX_SCALE } from '@ui/shared/theme/typography';

// Left to right: second, first, third.
const PODIUM_ORDER = [1, 0, 2];

/** The first three of `rows`. Decorative: the table below it has the same figures. */
export function Podium({ rows }: { rows: RankingRow[] }): ReactNode {
  const { t } = useTranslation();
  if (!rows.some(row => row.points > 0)) {
    return (
      <HeroMessage
        icon="podium"
        title={t('leaderboard.waitingTitle')}
        message={t('leaderboard.waitingHint')}
      />
    );
  }
  return (
    <HeroCard aria-hidden style={styles.card}>
      <Row align="flex-end" justify="center">
        {PODIUM_ORDER.map(index => rows[index] && <PodiumColumn key={index} row={rows[index]} />)}
      </Row>
    </HeroCard>
  );
}

function PodiumColumn({ row }: { row: RankingRow }): ReactNode {
  const { t } = useTranslation();
  const { name } = usePlayerName(row);
  const isLeader = row.rank === 1;
  return (
    <Column fill align="center" gap="xs">
      {isLeader && <Icon name="crown" color="horn" />}
      <Avatar userId={row.userId} name={row.displayName} size={isLeader ? 'xl' : 'lg'} />
      <Typography
        variant="label"
        color="onHero"
        maxScale={DENSE_TEXT_MAX_SCALE}
        numberOfLines={1}
      >{`${row.rank}. ${name}`}</Typography>
      <Row gap="xs" align="baseline">
        <Typography variant="number" color="onHero">
          {row.points}
        </Typography>
        <Typography variant="cell" color="onHeroMuted">
          {t('leaderboard.pointsUnit', { count: row.points })}
        </Typography>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md },
});
