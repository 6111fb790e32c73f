import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAppData } from '@data/appData';
import { useUserId } from '@data/queries/session';
import { useMatchQuery } from '@data/queries/tournament';
import { formatScore } from '@domain/match';
import { Notice } from '@ui/shared/components/Notice';
import { useLocale } from '@ui/shared/i18n/LocaleProvider';

/** Stays on screen, also across restarts, until the user dismisses it. */
export function DiscardedEditNotice(): ReactNode {
  const { t } = useTranslation();
  const { getTeamName } = useLocale();
  const { predictionQueue } = useAppData();
  const userId = useUserId();
  const edit = useStore(predictionQueue.store, state =>
    state.discardedEdits.find(item => item.userId === userId),
  );
  const { data: match } = useMatchQuery(edit?.matchId ?? '');
  if (!edit || match === undefined) {
    return null;
  }

  const score = formatScore(edit.homeGoals, edit.awayGoals);
  const message = match
    ? t(match.status === 'cancelled' ? 'prediction.discardedCancelled' : 'prediction.discarded', {
        score,
        home: getTeamName(match.homeTeamId),
        away: getTeamName(match.awayTeamId),
      })
    : t('prediction.discardedUnknown', { score });
  return (
    <Notice
      icon="lock-outline"
      title={t('prediction.closed')}
      message={message}
      onDismiss={() => predictionQueue.dismissDiscardedEdit(edit)}
    />
  );
}
