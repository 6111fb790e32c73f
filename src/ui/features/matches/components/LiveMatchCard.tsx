import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Match } from '@data/api/generated/types.gen';
import { useOwnPrediction } from '@data/queries/predictions';
import { formatScore } from '@domain/match';
import { Badge } from '@ui/shared/components/Badge';
import { Row } from '@ui/shared/components/Flex';
import { Touchable } from '@ui/shared/components/Touchable';
import { Typography } from '@ui/shared/components/Typography';
import { joinDetails, joinPhrases } from '@ui/shared/i18n/formatText';
import { useLocale } from '@ui/shared/i18n/LocaleProvider';
import { usePredictionStateBadge, useStatusBadge } from '@ui/shared/matches/badges';
import { GlowCard } from '@ui/shared/matches/GlowCard';
import { Scoreboard } from '@ui/shared/matches/Scoreboard';
import { useAppNavigation } from '@ui/shared/routes';
import { SPACING } from '@ui/shared/theme/metrics';

export const LiveMatchCard = memo(function LiveMatchCard({ match }: { match: Match }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatResult, formatStage, formatTime } = useLocale();
  const caption = joinDetails(formatStage(match), formatTime(match.kickoffUtc));
  const statusBadge = useStatusBadge(match);
  const prediction = useOwnPrediction(match.id);
  const stateBadge = usePredictionStateBadge(prediction);
  const predictedScore = prediction && formatScore(prediction.homeGoals, prediction.awayGoals);
  const predictionPhrase = predictedScore && t('prediction.own', { score: predictedScore });

  return (
    <Touchable
      role="button"
      label={joinPhrases(
        formatResult(match),
        statusBadge?.label,
        caption,
        predictionPhrase,
        stateBadge?.label,
      )}
      onPress={() => navigation.navigate('MatchDetail', { matchId: match.id })}
    >
      <GlowCard teams={match} gap="xs" style={styles.card}>
        <Row wrap justify="space-between">
          <Typography variant="caption" color="onGlowMuted">
            {caption}
          </Typography>
          {statusBadge && <Badge {...statusBadge} />}
        </Row>
        <View style={styles.scoreboard}>
          <Scoreboard match={match} flagSize="md" />
        </View>
        {stateBadge && (
          <Row wrap justify="space-between">
            <Typography variant="caption" color="onGlowMuted">
              {t('prediction.title')}{' '}
              <Typography variant="captionStrong">{predictedScore}</Typography>
            </Typography>
            <Badge {...stateBadge} />
          </Row>
        )}
      </GlowCard>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md },
  scoreboard: { paddingVertical: SPACING.xs },
});
