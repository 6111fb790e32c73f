import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Match } from '@data/api/generated/types.gen';
import { useServerTime } from '@data/stores/useServerTime';
import { areTeamsKnown } from '@domain/match';
import { countMinutesUntil, splitMinutes } from '@domain/time';
import { Badge } from '@ui/shared/components/Badge';
import { Button } from '@ui/shared/components/Button';
import { Column, Row } from '@ui/shared/components/Flex';
import { Touchable } from '@ui/shared/components/Touchable';
import { Typography } from '@ui/shared/components/Typography';
import { useOpenPrediction } from '@ui/shared/hooks/useOpenPrediction';
import { joinDetails } from '@ui/shared/i18n/formatText';
import { useLocale } from '@ui/shared/i18n/LocaleProvider';
import { usePredictionBadge } from '@ui/shared/matches/badges';
import { GlowCard } from '@ui/shared/matches/GlowCard';
import { Scoreboard } from '@ui/shared/matches/Scoreboard';
import { useAppNavigation } from '@ui/shared/routes';
import { RADII, SPACING } from '@ui/shared/theme/metrics';
import { useTheme } from '@ui/shared/theme/useTheme';

export function CountdownCard({ match }: { match: Match }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDayAndTime, formatResult, formatStage } = useLocale();
  const openPrediction = useOpenPrediction(match.id);
  const predictionBadge = usePredictionBadge(match, false);

  return (
    <GlowCard teams={match} gap="lg">
      <Typography role="heading" variant="overline" color="onGlowMuted" align="center">
        {joinDetails(t('now.nextMatch'), formatStage(match))}
      </Typography>
      <Touchable
        role="button"
        label={formatResult(match)}
        onPress={() => navigation.navigate('MatchDetail', { matchId: match.id })}
      >
        <Scoreboard match={match} flagSize="lg" />
      </Touchable>
      <Countdown kickoffUtc={match.kickoffUtc} />
      <Column align="center">
        <Typography variant="caption" color="onGlowMuted" align="center">
          {joinDetails(formatDayAndTime(match.kickoffUtc), match.venue)}
        </Typography>
        {predictionBadge && <Badge {...predictionBadge} />}
      </Column>
      {areTeamsKnown(match) && (
        <Button
          label={t(predictionBadge ? 'prediction.edit' : 'prediction.predictMatch')}
          onPress={openPrediction}
        />
      )}
    </GlowCard>
  );
}

function Countdown({ kickoffUtc }: { kickoffUtc: string }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDuration } = useLocale();
  const totalMinutes = useServerTime(nowMs => countMinutesUntil(kickoffUtc, nowMs));
  const { days, hours, minutes } = splitMinutes(totalMinutes);
  const cells = [
    { value: days, unit: t('time.days', { count: days }) },
    { value: hours, unit: t('time.hours', { count: hours }) },
    { value: minutes, unit: t('time.minutes') },
  ];

  return (
    <Row
      accessible
      role="timer"
      aria-label={t('now.startsIn', { duration: formatDuration(totalMinutes) })}
      justify="center"
    >
      {cells.map(({ value, unit }) => (
        <Column
          key={unit}
          fill
          gap="none"
          align="center"
          style={[styles.cell, { backgroundColor: colors.control }]}
        >
          <Typography variant="display">{String(value).padStart(2, '0')}</Typography>
          <Typography variant="cell" color="muted">
            {unit}
          </Typography>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: {
    maxWidth: 84,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
    borderRadius: RADII.control,
  },
});
