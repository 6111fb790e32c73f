import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMatchesQuery } from '@data/queries/tournament';
import { getStageKey, listStageFilters } from '@domain/schedule';
import { ListCardSegment } from '@ui/shared/components/Card';
import { Chip, ChipScroller } from '@ui/shared/components/Chip';
import { QueryView } from '@ui/shared/components/QueryView';
import { Screen } from '@ui/shared/components/Screen';
import { MatchListSkeleton } from '@ui/shared/components/Skeleton';
import { StateView } from '@ui/shared/components/StateView';
import { useLocale } from '@ui/shared/i18n/LocaleProvider';
import { MatchDayList, type MatchDayListHandle } from '@ui/shared/matches/MatchDayList';
import { MatchRow } from '@ui/shared/matches/MatchRow';

import { useStageCaptionFormatter } from '../hooks/useStageCaptionFormatter';

export function CalendarScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDayWithDate, formatRound } = useLocale();
  const formatStageCaption = useStageCaptionFormatter();
  const matchesQuery = useMatchesQuery();
  const listRef = useRef<MatchDayListHandle>(null);
  const [stageKey, setStageKey] = useState<string>();
  const filters = listStageFilters(matchesQuery.data ?? []);

  const filterChips = (
    <ChipScroller>
      <Chip
        label={t('calendar.all')}
        isSelected={!stageKey}
        onPress={() => setStageKey(undefined)}
      />
      {filters.map(filter => {
        const key = getStageKey(filter);
        return (
          <Chip
            key={key}
            label={formatRound(filter)}
            isSelected={key === stageKey}
            onPress={() => setStageKey(key)}
          />
        );
      })}
    </ChipScroller>
  );
  const emptyState = (
    <StateView
      icon="calendar-blank-outline"
      title={t('calendar.emptyTitle')}
      message={t('now.emptyHint')}
      action={{ label: t('common.tryAgain'), onPress: matchesQuery.refetch }}
    />
  );

  return (
    <Screen
      title={t('calendar.title')}
      headerAction={
        filters.length > 0 && {
          label: t('time.today'),
          onPress: () => listRef.current?.scrollToToday(),
        }
      }
      toolbar={filters.length > 1 && filterChips}
    >
      <QueryView query={matchesQuery} skeleton={<MatchListSkeleton />}>
        {matches => (
          <MatchDayList
            key={stageKey}
            ref={listRef}
            opensAtToday={!stageKey}
            matches={matches.filter(match => !stageKey || getStageKey(match) === stageKey)}
            formatDayTitle={formatDayWithDate}
            emptyState={emptyState}
            renderMatch={(match, position) => (
              <ListCardSegment {...position}>
                <MatchRow match={match} caption={formatStageCaption(match)} />
              </ListCardSegment>
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
