import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Match } from '@data/api/generated/types.gen';
import { useUserId } from '@data/queries/session';
import { useMatchQuery } from '@data/queries/tournament';
import { areTeamsKnown, hasStarted, isFinished, SIDES } from '@domain/match';
import { Badge } from '@ui/shared/components/Badge';
import { Column } from '@ui/shared/components/Flex';
import { Screen } from '@ui/shared/components/Screen';
import { Footnote } from '@ui/shared/components/Section';
import { Typography } from '@ui/shared/components/Typography';
import { joinDetails, joinPhrases } from '@ui/shared/i18n/formatText';
import { useLocale } from '@ui/shared/i18n/LocaleProvider';
import { useStatusBadge } from '@ui/shared/matches/badges';
import { GlowCard } from '@ui/shared/matches/GlowCard';
import { MatchQueryView } from '@ui/shared/matches/MatchQueryView';
import { PredictionsLoaded } from '@ui/shared/matches/PredictionsLoaded';
import { Scoreboard } from '@ui/shared/matches/Scoreboard';
import type { ScreenProps } from '@ui/shared/routes';
import { SPACING } from '@ui/shared/theme/metrics';

import { GoalTimeline } from '../components/GoalTimeline';
import { OwnPredictionCard } from '../components/OwnPredictionCard';
import { RecentResults } from '../components/RecentResults';
import { RevealedPredictions } from '../components/RevealedPredictions';

export function MatchDetailScreen({ route }: ScreenProps<'MatchDetail'>): ReactNode {
  const { t } = useTranslation();
  const { formatStage } = useLocale();
  const matchQuery = useMatchQuery(route.params.matchId);
  const isSignedIn = useUserId() !== null;

  return (
    <Screen title={matchQuery.data ? formatStage(matchQuery.data) : t('match.title')}>
      <MatchQueryView query={matchQuery}>
        {match => (
          <>
            <MatchHero match={match} />
            <PredictionsLoaded>
              <OwnPredictionCard match={match} />
            </PredictionsLoaded>
            {match.goals.length > 0 && <GoalTimeline match={match} />}
            {isSignedIn && hasStarted(match) && <RevealedPredictions match={match} />}
            {match.status === 'scheduled' && (
              <Footnote>
                {t(areTeamsKnown(match) ? 'prediction.hidden' : 'batch.emptyHint')}
              </Footnote>
            )}
            {!hasStarted(match) &&
              SIDES.map(side => <RecentResults key={side} teamId={match[`${side}TeamId`]} />)}
          </>
        )}
      </MatchQueryView>
    </Screen>
  );
}

function MatchHero({ match }: { match: Match }): ReactNode {
  const { formatDayAndTime, formatResult, formatShootoutResult } = useLocale();
  const statusBadge = useStatusBadge(match);
  const shootoutResult = isFinished(match) ? formatShootoutResult(match) : '';
  const details = joinDetails(formatDayAndTime(match.kickoffUtc), match.venue);

  return (
    <GlowCard
      accessible
      aria-label={joinPhrases(formatResult(match), statusBadge?.label, shootoutResult, details)}
      teams={match}
      style={styles.hero}
    >
      <Scoreboard match={match} flagSize="lg" />
      <Column align="center">
        {statusBadge && <Badge {...statusBadge} />}
        {shootoutResult !== '' && (
          <Typography variant="label" align="center">
            {shootoutResult}
          </Typography>
        )}
        <Typography variant="caption" color="onGlowMuted" align="center">
          {details}
        </Typography>
      </Column>
    </GlowCard>
  );
}

const styles = StyleSheet.create({
  hero: { paddingTop: SPACING.xl, gap: SPACING.xs },
});
