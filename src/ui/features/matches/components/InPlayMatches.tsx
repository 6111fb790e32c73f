import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Match } from '@data/api/generated/types.gen';
import { usePreference } from '@data/queries/profile';
import { selectTeamMatches } from '@domain/schedule';
import { useAppSize } from '@ui/shared/components/AppSizeProvider';

import { LiveMatchCard } from './LiveMatchCard';
import { MatchSection } from './MatchSection';
import { useStageAndTimeFormatter } from '../hooks/useStageAndTimeFormatter';

// The height of one card, and of the header, a banner and one upcoming match together.
const CARD_HEIGHT = 176;
const RESERVED_HEIGHT = 310;

/** Large cards while they leave an upcoming match in view, otherwise compact rows. */
export function InPlayMatches({ matches }: { matches: Match[] }): ReactNode {
  const { t } = useTranslation();
  const formatCaption = useStageAndTimeFormatter();
  const { height } = useAppSize();
  const favouriteMatches = selectTeamMatches(matches, usePreference('favouriteTeamId'));
  const orderedMatches = [...new Set([...favouriteMatches, ...matches])];

  if (matches.length > 2 || matches.length * CARD_HEIGHT > height - RESERVED_HEIGHT) {
    return (
      <MatchSection
        title={t('team.playingNow')}
        matches={orderedMatches}
        formatCaption={formatCaption}
      />
    );
  }
  return orderedMatches.map(match => <LiveMatchCard key={match.id} match={match} />);
}
