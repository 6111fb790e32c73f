import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type Match } from '@data/api/generated/types.gen';
import { usePredictionsQuery } from '@data/queries/predictions';
import { useMatchQuery } from '@data/queries/tournament';
import { useIsOpen } from '@data/stores/useServerTime';
import { areTeamsKnown, hasStarted, SIDES } from '@domain/match';
import { Screen } from '@ui/shared/components/Screen';
import { Footnote } from '@ui/shared/components/Section';
import { useLocale } from '@ui/shared/i18n/LocaleProvider';
import { MatchQueryView } from '@ui/shared/matches/MatchQueryView';
import { PredictionsLoaded } from '@ui/shared/matches/PredictionsLoaded';
import type { ScreenProps } from '@ui/shared/routes';

import { GoalTimeline } from '../components/GoalTimeline';
import { MatchHero } from '../components/MatchHero';
import { OwnPredictionCard } from '../components/OwnPredictionCard';
import { RecentResults } from '../components/RecentResults';
import { RevealedPredictions } from '../components/RevealedPredictions';

export function MatchDetailScreen({ route }: ScreenProps<'MatchDetail'>): ReactNode {
  const { t } = useTranslation();
  const { formatStage } = useLocale();
  const matchQuery = useMatchQuery(route.params.matchId);
  // Until these load, PredictionsLoaded shows the screen's only skeleton or error.
  const { data: areOwnPredictionsLoaded } = usePredictionsQuery(() => true);

  return (
    <Screen title={matchQuery.data ? formatStage(matchQuery.data) : t('match.title')}>
      <MatchQueryView query={matchQuery}>
        {match => (
          <>
            <MatchHero match={match} />
            <PredictionsLoaded>
              <OwnPredictionCard match={match} />
            </PredictionsLoaded>
            {match.goals.length > 0 && <GoalTimeline match={match} />}
            {areOwnPredictionsLoaded && hasStarted(match) && <RevealedPredictions match={match} />}
            <PredictionNote match={match} />
            {!hasStarted(match) &&
              SIDES.map(side => <RecentResults key={side} teamId={match[`${side}TeamId`]} />)}
          </>
        )}
      </MatchQueryView>
    </Screen>
  );
}

/** Says what has to happen before the match can be predicted, or its predictions be seen. */
function PredictionNote({ match }: { match: Match }): ReactNode {
  const { t } = useTranslation();
  const canPredict = useIsOpen(match);
  if (hasStarted(match) || match.status === 'cancelled') {
    return null;
  }
  if (!areTeamsKnown(match)) {
    return <Footnote>{t('prediction.needsTeams')}</Footnote>;
  }
  const needsKickoff = match.status === 'postponed' && !canPredict;
  return <Footnote>{t(needsKickoff ? 'prediction.needsKickoff' : 'prediction.hidden')}</Footnote>;
}
