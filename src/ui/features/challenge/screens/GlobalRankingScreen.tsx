import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGlobalLeaderboardQuery } from '@data/queries/rankings';
import { ListCard } from '@ui/shared/components/Card';
import { QueryView } from '@ui/shared/components/QueryView';
import { Screen } from '@ui/shared/components/Screen';
import { ScrollBody } from '@ui/shared/components/ScrollBody';
import { Podium } from '@ui/shared/rankings/Podium';
import { RankingSkeleton } from '@ui/shared/rankings/RankingSkeleton';
import { RankingTable, RankingTableRow } from '@ui/shared/rankings/RankingTable';

export function GlobalRankingScreen(): ReactNode {
  const { t } = useTranslation();
  const leaderboardQuery = useGlobalLeaderboardQuery();
  const ownRow = leaderboardQuery.data?.ownRow;

  return (
    <Screen
      title={t('leaderboard.globalTitle')}
      footer={
        ownRow && (
          <ListCard>
            <RankingTableRow row={ownRow} />
          </ListCard>
        )
      }
    >
      <QueryView query={leaderboardQuery} skeleton={<RankingSkeleton />}>
        {({ rows }) => (
          <ScrollBody>
            <Podium rows={rows} />
            <RankingTable title={t('leaderboard.top', { total: rows.length })} rows={rows} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
