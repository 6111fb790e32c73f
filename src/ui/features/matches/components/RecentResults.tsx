import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMatchesQuery } from '@data/queries/tournament';
import { selectResults, selectTeamMatches } from '@domain/schedule';
import { joinDetails } from '@ui/shared/i18n/formatText';
import { useLocale } from '@ui/shared/i18n/LocaleProvider';
import { MatchSection } from '@ui/shared/matches/MatchSection';

const MAX_RESULT_COUNT = 3;

/** A team's latest results, as a help for predicting its next match. */
export function RecentResults({ teamId }: { teamId: string | null }): ReactNode {
  const { t } = useTranslation();
  const { formatDay, getTeamName } = useLocale();
  const { data: matches = [] } = useMatchesQuery();
  const results = selectResults(selectTeamMatches(matches, teamId)).slice(0, MAX_RESULT_COUNT);
  return (
    <MatchSection
      title={joinDetails(t('match.form'), getTeamName(teamId))}
      matches={results}
      formatCaption={match => formatDay(match.kickoffUtc)}
    />
  );
}
