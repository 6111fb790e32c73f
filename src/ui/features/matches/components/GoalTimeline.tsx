import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { GoalEvent, Match } from '@data/api/generated/types.gen';
import { formatMinute } from '@domain/match';
import { Badge } from '@ui/shared/components/Badge';
import { Card } from '@ui/shared/components/Card';
import { Column, Row } from '@ui/shared/components/Flex';
import { Icon } from '@ui/shared/components/Icon';
import { Section } from '@ui/shared/components/Section';
import { Typography } from '@ui/shared/components/Typography';
import { useBreakpoints } from '@ui/shared/hooks/useBreakpoints';
import { joinPhrases } from '@ui/shared/i18n/formatText';
import { useLocale } from '@ui/shared/i18n/LocaleProvider';
import { SPACING } from '@ui/shared/theme/metrics';
import { ROW_TEXT_MAX_SCALE } from '@ui/shared/theme/typography';

export function GoalTimeline({ match }: { match: Match }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('match.goals')}>
      <Card gap="sm" style={styles.card}>
        {match.goals.map(goal => (
          <GoalRow key={goal.id} goal={goal} isHomeGoal={goal.teamId === match.homeTeamId} />
        ))}
      </Card>
    </Section>
  );
}

function GoalRow({ goal, isHomeGoal }: { goal: GoalEvent; isHomeGoal: boolean }): ReactNode {
  const { formatScorer, getTeamName } = useLocale();
  const { isNarrow } = useBreakpoints();
  const minute = formatMinute(goal.minute, goal.stoppageMinute);
  const direction = isHomeGoal && styles.reversed;
  return (
    <Row
      accessible
      aria-label={joinPhrases(minute, formatScorer(goal), getTeamName(goal.teamId))}
      gap="none"
      style={direction}
    >
      <Row fill />
      <Column align="center" style={styles.minute}>
        <Badge label={minute} />
      </Column>
      <Row fill style={direction}>
        {!isNarrow && <Icon name="soccer" size="sm" />}
        <Typography
          variant="captionStrong"
          maxScale={ROW_TEXT_MAX_SCALE}
          align={isHomeGoal ? 'right' : undefined}
        >
          {formatScorer(goal)}
        </Typography>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  minute: { minWidth: 64 },
  reversed: { flexDirection: 'row-reverse' },
});
