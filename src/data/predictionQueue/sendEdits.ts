import type { QueryClient } from '@tanstack/react-query';

import type { Client } from '@data/api/generated/client';
import { listPredictions, savePredictions } from '@data/api/generated/sdk.gen';
import type { PredictionEdit, PredictionList } from '@data/api/generated/types.gen';
import { cacheKeys } from '@data/queries/cacheKeys';
import type { SessionStore } from '@data/stores/sessionStore';
import { isSameScore } from '@domain/prediction';

export type QueuedEdit = PredictionEdit & { userId: string };

export type SendDependencies = { client: Client; queryClient: QueryClient; session: SessionStore };

/** Sends `edits`, updates the cached predictions, and returns the edits that came too late. */
export async function sendEdits(
  { client, queryClient, session }: SendDependencies,
  edits: QueuedEdit[],
): Promise<QueuedEdit[]> {
  const userId = session.getUserId();
  const queryKey = cacheKeys.predictions(userId);
  const body = { predictions: edits.map(({ userId: _userId, ...edit }) => edit) };
  const { savedPredictions, rejected } = await savePredictions({ client, body });

  // A rejected edit may equal the stored prediction, when only its first response was lost.
  const cachedList =
    rejected.length === 0 ? queryClient.getQueryData<PredictionList>(queryKey) : undefined;
  const { predictions: knownPredictions } = cachedList ?? (await listPredictions({ client }));
  const predictionsByMatchId = new Map(
    [...knownPredictions, ...savedPredictions].map(prediction => [prediction.matchId, prediction]),
  );

  if (session.getUserId() === userId) {
    queryClient.setQueryData<PredictionList>(queryKey, {
      predictions: [...predictionsByMatchId.values()],
    });
    // Restarts a request that began before the save, whose response would undo it in the cache.
    void queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' });
    void queryClient.invalidateQueries({ queryKey: cacheKeys.challenge(userId) });
  }
  return edits.filter(
    edit =>
      rejected.some(({ matchId }) => matchId === edit.matchId) &&
      !isSameScore(edit, predictionsByMatchId.get(edit.matchId)),
  );
}
