import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Match, Prediction } from '@data/api/generated/types.gen';
import { selectResults } from '@domain/schedule';
import type { BadgeProps } from '@ui/shared/components/Badge';
import { ListCardSegment } from '@ui/shared/components/Card';
import { formatEarnedPoints } from '@ui/shared/i18n/formatText';
import { useLocale } from '@ui/shared/i18n/LocaleProvider';

import { MatchDayList } from './MatchDayList';
import { MatchRow } from './MatchRow';

type ResultListProps = {
  matches: Match[];
  /** The predictions whose points are added up beside each day. */
  predictions: Prediction[];
  buildBadge?(match: Match): BadgeProps;
  emptyState: ReactElement;
};

/** The finished `matches`, newest first. */
export function ResultList({
  matches,
  predictions,
  buildBadge,
  emptyState,
}: ResultListProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatStage } = useLocale();
  const pointsByMatchId = new Map(predictions.map(({ matchId, points }) => [matchId, points]));

  function formatDayPoints(dayMatches: Match[]): string | undefined {
    const total = dayMatches.reduce((sum, match) => sum + (pointsByMatchId.get(match.id) ?? 0), 0);
    return total > 0 ? formatEarnedPoints(t, total) : undefined;
  }

  return (
    <MatchDayList
      matches={selectResults(matches)}
      formatDayTitle={formatDay}
      formatDayDetail={formatDayPoints}
      emptyState={emptyState}
      renderMatch={(match, position) => (
        <ListCardSegment {...position}>
          <MatchRow match={match} caption={formatStage(match)} badge={buildBadge?.(match)} />
        </ListCardSegment>
      )}
    />
  );
}
