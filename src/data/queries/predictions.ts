import type { UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import * as api from '@data/api/generated/sdk.gen';
import type { MatchPredictions, Prediction, PredictionList } from '@data/api/generated/types.gen';
import { useAppData } from '@data/appData';
import type { PredictedScore } from '@domain/prediction';

import { cacheKeys } from './cacheKeys';
import { useIsOffline } from './connection';
import { useUserId } from './session';
import { usePrivateQuery } from './usePrivateQuery';

export type OwnPrediction = PredictedScore &
  Pick<Prediction, 'points' | 'livePoints'> & { isQueued: boolean };

/** The predictions that the server has confirmed. */
export function usePredictionsQuery<Data>(
  selectData: (predictions: Prediction[]) => Data,
): UseQueryResult<Data> {
  return usePrivateQuery(cacheKeys.predictions, client => api.listPredictions({ client }), {
    select: (list: PredictionList) => selectData(list.predictions),
    // Every match row reads this query, and scrolling must not request it again.
    staleTime: Infinity,
  });
}

/** The user's queued edit for the match, or else the confirmed prediction. */
export function useOwnPrediction(matchId: string): OwnPrediction | undefined {
  const userId = useUserId();
  const { data: prediction } = usePredictionsQuery(
    predictions => predictions.find(item => item.matchId === matchId) ?? null,
  );
  const edit = useStore(useAppData().predictionQueue.store, state =>
    state.edits.find(item => item.userId === userId && item.matchId === matchId),
  );
  if (edit) {
    return { ...edit, points: null, livePoints: null, isQueued: true };
  }
  return prediction ? { ...prediction, isQueued: false } : undefined;
}

export function useQueuedMatchIds(): string[] {
  const userId = useUserId();
  return useStore(
    useAppData().predictionQueue.store,
    useShallow(state =>
      state.edits.filter(edit => edit.userId === userId).map(edit => edit.matchId),
    ),
  );
}

/** The ids of the matches with a confirmed prediction or a queued edit. */
export function usePredictedMatchIdsQuery(): UseQueryResult<string[]> {
  const queuedMatchIds = useQueuedMatchIds();
  return usePredictionsQuery(predictions => [
    ...predictions.map(item => item.matchId),
    ...queuedMatchIds,
  ]);
}

/** True while offline and after a failed send. */
export function useIsQueueBlocked(): boolean {
  const hasFailed = useStore(
    useAppData().predictionQueue.failureStore,
    state => state.failureCount > 0,
  );
  return useIsOffline() || hasFailed;
}

export function useMatchPredictionsQuery(matchId: string): UseQueryResult<MatchPredictions> {
  return usePrivateQuery(
    userId => cacheKeys.matchPredictions(userId, matchId),
    client => api.getMatchPredictions({ client, path: { matchId } }),
  );
}

export function useMemberPredictionsQuery(
  partyId: string,
  memberId: string,
): UseQueryResult<PredictionList> {
  return usePrivateQuery(
    userId => cacheKeys.memberPredictions(userId, partyId, memberId),
    client => api.listMemberPredictions({ client, path: { partyId, userId: memberId } }),
  );
}
