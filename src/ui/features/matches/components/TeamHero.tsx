import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Typography } from '@ui/shared/components/Typography';
import { useLocale } from '@ui/shared/i18n/LocaleProvider';
import { Flag } from '@ui/shared/matches/Flag';
import { GlowCard } from '@ui/shared/matches/GlowCard';
import { SPACING } from '@ui/shared/theme/metrics';

type TeamHeroProps = PropsWithChildren<{ teamId: string | null; overline?: string | null }>;

export function TeamHero({ teamId, overline, children }: TeamHeroProps): ReactNode {
  const { getTeamName } = useLocale();
  return (
    <GlowCard teams={{ homeTeamId: teamId, awayTeamId: teamId }} align="center" style={styles.card}>
      {overline ? (
        <Typography variant="overline" color="onGlowMuted">
          {overline}
        </Typography>
      ) : null}
      <Flag teamId={teamId} size="xl" />
      <Typography role="heading" variant="headline" align="center">
        {getTeamName(teamId)}
      </Typography>
      {children}
    </GlowCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xl },
});
