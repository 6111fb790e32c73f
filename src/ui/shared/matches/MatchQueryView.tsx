import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Match } from '@data/api/generated/types.gen';
import { QueryView } from '@ui/shared/components/QueryView';
import { ScrollBody } from '@ui/shared/components/ScrollBody';
import { ListSkeleton, MatchHeroSkeleton } from '@ui/shared/components/Skeleton';
import { StateView } from '@ui/shared/components/StateView';
import { useCalendarAction } from '@ui/shared/hooks/useCalendarAction';

type MatchQueryViewProps = {
  query: UseQueryResult<Match | null>;
  children(match: Match): ReactNode;
};

export function MatchQueryView({ query, children }: MatchQueryViewProps): ReactNode {
  const { t } = useTranslation();
  const calendarAction = useCalendarAction();
  const skeleton = (
    <>
      <MatchHeroSkeleton />
      <ListSkeleton rowCount={3} />
    </>
  );
  return (
    <QueryView query={query} skeleton={skeleton}>
      {match => (
        <ScrollBody>
          {match ? (
            children(match)
          ) : (
            <StateView
              icon="soccer-field"
              title={t('connection.unavailable')}
              message={t('errors.match_not_found')}
              action={calendarAction}
            />
          )}
        </ScrollBody>
      )}
    </QueryView>
  );
}
