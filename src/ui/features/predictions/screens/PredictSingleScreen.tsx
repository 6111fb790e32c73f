import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppData } from '@data/appData';
import { useOwnPrediction } from '@data/queries/predictions';
import { useMatchQuery } from '@data/queries/tournament';
import { useServerTime } from '@data/stores/useServerTime';
import { isOpen } from '@domain/match';
import type { PredictedScore } from '@domain/prediction';
import { Button } from '@ui/shared/components/Button';
import { Screen } from '@ui/shared/components/Screen';
import { Footnote } from '@ui/shared/components/Section';
import { useShowToast } from '@ui/shared/components/ToastProvider';
import { MatchQueryView } from '@ui/shared/matches/MatchQueryView';
import { PredictionsLoaded } from '@ui/shared/matches/PredictionsLoaded';
import type { ScreenProps } from '@ui/shared/routes';

import { QuickScores } from '../components/QuickScores';
import { ScoreEditor } from '../components/ScoreEditor';

export function PredictSingleScreen({
  navigation,
  route,
}: ScreenProps<'PredictSingle'>): ReactNode {
  const { matchId } = route.params;
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { clock, predictionQueue, services } = useAppData();
  const matchQuery = useMatchQuery(matchId);
  const storedScore = useOwnPrediction(matchId);
  const [draftScore, setDraftScore] = useState<PredictedScore>();
  const [isSaving, setIsSaving] = useState(false);
  const score = draftScore ?? storedScore;
  const isClosedAt = (nowMs: number): boolean =>
    !!matchQuery.data && !isOpen(matchQuery.data, nowMs);
  const needsScore = !useServerTime(isClosedAt) && !score;

  async function saveScore(): Promise<void> {
    if (!score || isClosedAt(clock.getNowMs())) {
      showToast({ icon: 'lock-outline', title: t('prediction.closed') });
      return;
    }
    setIsSaving(true);
    await predictionQueue.enqueueEdit(matchId, score, 0);
    services.haptics.playSuccess();
    navigation.goBack();
  }

  return (
    <Screen
      title={t('prediction.title')}
      footer={
        <>
          <Footnote>{t(needsScore ? 'prediction.chooseScore' : 'prediction.rules')}</Footnote>
          <Button
            label={t('common.save')}
            isDisabled={needsScore}
            isBusy={isSaving}
            onPress={saveScore}
          />
        </>
      }
    >
      <MatchQueryView query={matchQuery}>
        {match => (
          <PredictionsLoaded>
            <ScoreEditor match={match} score={score} onChange={setDraftScore} />
            <QuickScores match={match} score={score} onChange={setDraftScore} />
          </PredictionsLoaded>
        )}
      </MatchQueryView>
    </Screen>
  );
}
