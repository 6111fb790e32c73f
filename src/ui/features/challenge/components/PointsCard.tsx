import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Challenge, Match } from '@data/api/generated/types.gen';
import { usePredictedMatchIdsQuery } from '@data/queries/predictions';
import { useMatchesQuery } from '@data/queries/tournament';
import { useScheduleTime, useServerTime } from '@data/stores/useServerTime';
import { isOpen } from '@domain/match';
import { getTopPercent } from '@domain/ranking';
import { countMinutesUntil } from '@domain/time';
import { Button } from '@ui/shared/components/Button';
import { Column, Row } from '@ui/shared/components/Flex';
import { HeroCard } from '@ui/shared/components/HeroCard';
import { Icon } from '@ui/shared/components/Icon';
import { ProgressBar } from '@ui/shared/components/ProgressBar';
import { Touchable } from '@ui/shared/components/Touchable';
import { Typography } from '@ui/shared/components/Typography';
import { formatHits, joinDetails, joinPhrases } from '@ui/shared/i18n/formatText';
import { useLocale } from '@ui/shared/i18n/LocaleProvider';
import { useAppNavigation } from '@ui/shared/routes';
import { RADII, SPACING } from '@ui/shared/theme/metrics';
import { TEXT_VARIANTS } from '@ui/shared/theme/typography';
import { useTheme } from '@ui/shared/theme/useTheme';

export function PointsCard({ challenge }: { challenge: Challenge }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const unpredictedMatches = useUnpredictedMatches();
  const [nextMatch] = unpredictedMatches;

  return (
    <HeroCard>
      <Row align="flex-start">
        <Column accessible fill gap="none">
          <Typography variant="overline" color="onHeroMuted">
            {t('challenge.yourPoints')}
          </Typography>
          <Typography variant="display" color="onHero">
            {challenge.points}
          </Typography>
          <Typography variant="caption" color="onHeroMuted">
            {formatHits(t, challenge)}
          </Typography>
        </Column>
        <GlobalRankButton challenge={challenge} />
      </Row>
      <Column>
        <ProgressBar isOnHero value={challenge.predictedCount} max={challenge.matchCount} />
        <Row wrap justify="space-between">
          <Typography variant="caption" color="onHeroMuted">
            {t('challenge.predictedCount', challenge)}
          </Typography>
          {nextMatch && <NextDeadline kickoffUtc={nextMatch.kickoffUtc} />}
        </Row>
      </Column>
      <Button
        variant="onHero"
        label={t('batch.title')}
        onPress={() => navigation.navigate('PredictBatch')}
      >
        {nextMatch && (
          <View style={[styles.openCount, { backgroundColor: colors.heroMiddle }]}>
            <Typography variant="badge" color="onHero">
              {t('challenge.openCount', { count: unpredictedMatches.length })}
            </Typography>
          </View>
        )}
      </Button>
    </HeroCard>
  );
}

function useUnpredictedMatches(): Match[] {
  const { data: matches = [] } = useMatchesQuery();
  const { data: predictedIds } = usePredictedMatchIdsQuery();
  const nowMs = useScheduleTime(matches);
  return predictedIds
    ? matches.filter(match => isOpen(match, nowMs) && !predictedIds.includes(match.id))
    : [];
}

function GlobalRankButton({
  challenge: { globalRank, playerCount },
}: {
  challenge: Challenge;
}): ReactNode {
  const { t } = useTranslation();
  const { language } = useLocale();
  const navigation = useAppNavigation();
  const rank = globalRank === null ? '–' : `#${globalRank.toLocaleString(language)}`;
  const percent = getTopPercent(globalRank, playerCount);
  const details = joinDetails(
    t('challenge.ofPlayers', { total: playerCount.toLocaleString(language) }),
    percent !== null && t('challenge.topPercent', { percent }),
  );

  return (
    <Touchable
      role="button"
      label={joinPhrases(t('challenge.globalRank'), `${rank} ${details}`)}
      onPress={() => navigation.navigate('GlobalRanking')}
      style={styles.rank}
    >
      <Typography variant="overline" color="onHeroMuted" align="right">
        {t('challenge.globalRank')}
      </Typography>
      <Row gap="none" style={styles.rankValue}>
        <Typography variant="headline" color="onHero" numberOfLines={1}>
          {rank}
        </Typography>
        <Icon name="chevron-right" color="onHeroMuted" />
      </Row>
      <Typography variant="caption" color="onHeroMuted" align="right">
        {details}
      </Typography>
    </Touchable>
  );
}

function NextDeadline({ kickoffUtc }: { kickoffUtc: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useLocale();
  const duration = useServerTime(nowMs => formatDuration(countMinutesUntil(kickoffUtc, nowMs)));
  return (
    <Typography variant="caption" color="onHeroMuted">
      {t('challenge.nextCloses', { duration })}
    </Typography>
  );
}

const styles = StyleSheet.create({
  rank: { maxWidth: '55%', alignItems: 'flex-end' },
  rankValue: { minHeight: TEXT_VARIANTS.display.lineHeight, marginRight: -SPACING.sm },
  openCount: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.round,
  },
});
