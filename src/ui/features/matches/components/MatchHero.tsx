import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Match } from '@data/api/generated/types.gen';
import { isLive, isFinished } from '@domain/match';
import { Badge } from '@ui/shared/components/Badge';
import { Column } from '@ui/shared/components/Flex';
import { Typography } from '@ui/shared/components/Typography';
import { useBreakpoints } from '@ui/shared/hooks/useBreakpoints';
import { joinDetails, joinPhrases } from '@ui/shared/i18n/formatText';
import { useLocale } from '@ui/shared/i18n/LocaleProvider';
import { useStatusBadge } from '@ui/shared/matches/badges';
import { GlowCard } from '@ui/shared/matches/GlowCard';
import { Scoreboard } from '@ui/shared/matches/Scoreboard';
import { SPACING } from '@ui/shared/theme/metrics';

export function MatchHero({ match }: { match: Match }): ReactNode {
  const { formatDayAndTime, formatResult, formatShootoutResult } = useLocale();
  const statusBadge = useStatusBadge(match);
  const { isCompact } = useBreakpoints();
  const fitsBetweenTeams =
    !isCompact && (isLive(match) || (isFinished(match) && !match.hasExtraTime));
  const shootoutResult = isFinished(match) ? formatShootoutResult(match) : '';
  const details = joinDetails(formatDayAndTime(match.kickoffUtc), match.venue);

  return (
    <GlowCard
      accessible
      aria-label={joinPhrases(formatResult(match), statusBadge?.label, shootoutResult, details)}
      teams={match}
      style={styles.hero}
    >
      <Scoreboard match={match} flagSize="lg">
        {statusBadge && fitsBetweenTeams && <Badge {...statusBadge} />}
      </Scoreboard>
      <Column align="center">
        {statusBadge && !fitsBetweenTeams && <Badge {...statusBadge} />}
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
  hero: { paddingTop: SPACING.xl },
});
