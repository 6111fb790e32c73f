import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Match } from '@data/api/generated/types.gen';
import { usePreference } from '@data/queries/profile';
import { useMatchesQuery } from '@data/queries/tournament';
import { useScheduleTime } from '@data/stores/useServerTime';
import { groupBy } from '@domain/groupBy';
import { selectNowMatches } from '@domain/schedule';
import { QueryView } from '@ui/shared/components/QueryView';
import { MatchHeroSkeleton, MatchListSkeleton } from '@ui/shared/components/Skeleton';
import { StateView } from '@ui/shared/components/StateView';
import { useCalendarAction } from '@ui/shared/hooks/useCalendarAction';
import { joinDetails } from '@ui/shared/i18n/formatText';
import { useLocale } from '@ui/shared/i18n/LocaleProvider';
import { MatchSection } from '@ui/shared/matches/MatchSection';

import { ChampionCard } from '../components/ChampionCard';
import { ChooseTeamPrompt } from '../components/ChooseTeamPrompt';
import { CountdownCard } from '../components/CountdownCard';
import { HornScrollBody } from '../components/HornScrollBody';
import { InPlayMatches } from '../components/InPlayMatches';

export function NowPage(): ReactNode {
  const matchesQuery = useMatchesQuery();
  const skeleton = (
    <>
      <MatchHeroSkeleton />
      <MatchListSkeleton rowCount={4} />
    </>
  );
  return (
    <QueryView query={matchesQuery} skeleton={skeleton}>
      {matches => <NowContent matches={matches} />}
    </QueryView>
  );
}

function NowContent({ matches }: { matches: Match[] }): ReactNode {
  const { t } = useTranslation();
  const calendarAction = useCalendarAction();
  const { formatDay, formatStage } = useLocale();
  const favouriteTeamId = usePreference('favouriteTeamId');
  const { inPlay, countdownMatch, upcoming, decidedFinal } = selectNowMatches(
    matches,
    useScheduleTime(matches),
  );
  const isEmpty = !decidedFinal && !countdownMatch && inPlay.length + upcoming.length === 0;

  return (
    <HornScrollBody matches={matches}>
      {decidedFinal && <ChampionCard final={decidedFinal} />}
      {countdownMatch ? (
        <>
          <CountdownCard match={countdownMatch} />
          <MatchSection
            title={t('now.later')}
            matches={upcoming}
            formatCaption={match => formatDay(match.kickoffUtc)}
          />
        </>
      ) : (
        <InPlayMatches matches={inPlay}>
          {groupBy(upcoming, match => formatDay(match.kickoffUtc)).map(([day, dayMatches]) => (
            <MatchSection
              key={day}
              title={joinDetails(t('now.upNext'), day)}
              matches={dayMatches}
              formatCaption={formatStage}
            />
          ))}
        </InPlayMatches>
      )}
      {isEmpty && (
        <StateView
          icon="soccer-field"
          title={t('now.emptyTitle')}
          message={t('now.emptyHint')}
          action={calendarAction}
        />
      )}
      {favouriteTeamId === null && matches.length > 0 && <ChooseTeamPrompt />}
    </HornScrollBody>
  );
}
