import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePredictionsQuery } from '@data/queries/predictions';
import { useMatchesQuery } from '@data/queries/tournament';
import { QueryView } from '@ui/shared/components/QueryView';
import { MatchListSkeleton } from '@ui/shared/components/Skeleton';
import { StateView } from '@ui/shared/components/StateView';
import { useCalendarAction } from '@ui/shared/hooks/useCalendarAction';
import { ResultList } from '@ui/shared/matches/ResultList';

export function ResultsPage(): ReactNode {
  const { t } = useTranslation();
  const calendarAction = useCalendarAction();
  const matchesQuery = useMatchesQuery();
  const { data: predictions = [] } = usePredictionsQuery(allPredictions => allPredictions);
  const emptyState = (
    <StateView
      icon="whistle-outline"
      title={t('results.emptyTitle')}
      message={t('results.emptyHint')}
      action={calendarAction}
    />
  );

  return (
    <QueryView query={matchesQuery} skeleton={<MatchListSkeleton />}>
      {matches => (
        <ResultList matches={matches} predictions={predictions} emptyState={emptyState} />
      )}
    </QueryView>
  );
}
