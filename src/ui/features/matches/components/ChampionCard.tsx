import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Match } from '@data/api/generated/types.gen';
import { useMatchSnapshotQuery } from '@data/queries/tournament';
import { getWinningSide } from '@domain/match';
import { Row } from '@ui/shared/components/Flex';
import { Icon } from '@ui/shared/components/Icon';
import { Typography } from '@ui/shared/components/Typography';
import { useLocale } from '@ui/shared/i18n/LocaleProvider';
import { MatchSection } from '@ui/shared/matches/MatchSection';

import { TeamHero } from './TeamHero';

export function ChampionCard({ final }: { final: Match }): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatShootoutResult, formatStage } = useLocale();
  const { data: tournamentName } = useMatchSnapshotQuery({
    select: snapshot => snapshot.tournamentName,
  });
  const teamId = getWinningSide(final) === 'home' ? final.homeTeamId : final.awayTeamId;
  const shootoutResult = formatShootoutResult(final);

  return (
    <>
      <TeamHero teamId={teamId} overline={tournamentName}>
        <Row>
          <Icon name="trophy" size="lg" color="horn" />
          <Typography variant="title" color="accent">
            {t('now.champions')}
          </Typography>
        </Row>
        {shootoutResult !== '' && (
          <Typography variant="caption" color="onGlowMuted" align="center">
            {shootoutResult}
          </Typography>
        )}
      </TeamHero>
      <MatchSection
        title={formatStage(final)}
        matches={[final]}
        formatCaption={match => formatDay(match.kickoffUtc)}
      />
    </>
  );
}
