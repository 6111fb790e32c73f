import { type PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Match } from '@data/api/generated/types.gen';
import { usePreference } from '@data/queries/profile';
import { isLive } from '@domain/match';
import { selectTeamMatches } from '@domain/schedule';
import { useAppSize } from '@ui/shared/components/AppSizeProvider';
import { MatchSection } from '@ui/shared/matches/MatchSection';

import { LiveMatchCard } from './LiveMatchCard';
import { useStageCaptionFormatter } from '../hooks/useStageCaptionFormatter';

const CARD_HEIGHT = 176;
const ROW_HEIGHT = 108;
// The header, a banner, the section titles and one upcoming match.
const RESERVED_HEIGHT = 310;

/**
 * Keeps the upcoming matches in `children` in view. The matches in play are large cards while
 * those fit, and otherwise rows, of which any that do not fit follow `children`.
 */
export function InPlayMatches({
  matches,
  children,
}: PropsWithChildren<{ matches: Match[] }>): ReactNode {
  const { t } = useTranslation();
  const formatCaption = useStageCaptionFormatter();
  const availableHeight = useAppSize().height - useSafeAreaInsets().top - RESERVED_HEIGHT;
  const favouriteMatches = selectTeamMatches(matches, usePreference('favouriteTeamId'));
  const orderedMatches = [...new Set([...favouriteMatches, ...matches.filter(isLive), ...matches])];
  const showsCards = matches.length <= 2 && matches.length * CARD_HEIGHT <= availableHeight;
  const rowCount = Math.max(2, Math.floor(availableHeight / ROW_HEIGHT));

  return (
    <>
      {showsCards ? (
        orderedMatches.map(match => <LiveMatchCard key={match.id} match={match} />)
      ) : (
        <MatchSection
          showsLivePoints
          title={t('team.playingNow')}
          matches={orderedMatches.slice(0, rowCount)}
          formatCaption={formatCaption}
        />
      )}
      {children}
      <MatchSection
        showsLivePoints
        title={t('now.alsoPlaying')}
        matches={orderedMatches.slice(rowCount)}
        formatCaption={formatCaption}
      />
    </>
  );
}
