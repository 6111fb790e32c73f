import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Match } from '@data/api/generated/types.gen';
import { useMemberPredictionsQuery } from '@data/queries/predictions';
import { useMatchesQuery } from '@data/queries/tournament';
import { formatScore } from '@domain/match';
import type { BadgeProps } from '@ui/shared/components/Badge';
import { QueryView } from '@ui/shared/components/QueryView';
import { Screen } from '@ui/shared/components/Screen';
import { MatchListSkeleton } from '@ui/shared/components/Skeleton';
import { StateView } from '@ui/shared/components/StateView';
import { useCalendarAction } from '@ui/shared/hooks/useCalendarAction';
import { buildScoredPredictionBadge } from '@ui/shared/matches/badges';
import { ResultList } from '@ui/shared/matches/ResultList';
import type { ScreenProps } from '@ui/shared/routes';

export function MemberPredictionsScreen({ route }: ScreenProps<'MemberPredictions'>): ReactNode {
  const { partyId, userId, displayName } = route.params;
  const { t } = useTranslation();
  const { data: matches = [] } = useMatchesQuery();
  const predictionsQuery = useMemberPredictionsQuery(partyId, userId);
  const calendarAction = useCalendarAction();
  const emptyState = (
    <StateView
      icon="whistle-outline"
      title={t('results.emptyTitle')}
      message={t('leaderboard.memberEmptyHint')}
      action={calendarAction}
    />
  );

  function buildBadge(match: Match): BadgeProps {
    const prediction = predictionsQuery.data?.predictions.find(
      ({ matchId }) => matchId === match.id,
    );
    if (!prediction) {
      return { label: t('prediction.none') };
    }
    const label = t('prediction.other', {
      score: formatScore(prediction.homeGoals, prediction.awayGoals),
    });
    return prediction.points === null
      ? { label }
      : buildScoredPredictionBadge(t, label, prediction.points);
  }

  return (
    <Screen title={displayName}>
      <QueryView query={predictionsQuery} skeleton={<MatchListSkeleton />}>
        {({ predictions }) => (
          <ResultList
            matches={matches}
            predictions={predictions}
            buildBadge={buildBadge}
            emptyState={emptyState}
          />
        )}
      </QueryView>
    </Screen>
  );
}
