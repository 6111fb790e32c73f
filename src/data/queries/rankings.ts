import type { UseQueryResult } from '@tanstack/react-query';

import * as api from '@data/api/generated/sdk.gen';
import type { Challenge, GlobalLeaderboard, PartyLeaderboard } from '@data/api/generated/types.gen';
import { SLOW_POLL_INTERVAL_MS } from '@domain/freshness';

import { cacheKeys } from './cacheKeys';
import { usePrivateQuery } from './usePrivateQuery';

/** Invitations arrive without a change to any match, so a visible page sets `shouldPoll`. */
export function useChallengeQuery(shouldPoll = false): UseQueryResult<Challenge> {
  return usePrivateQuery(cacheKeys.challenge, client => api.getChallenge({ client }), {
    refetchInterval: shouldPoll && SLOW_POLL_INTERVAL_MS,
  });
}

export function useGlobalLeaderboardQuery(): UseQueryResult<GlobalLeaderboard> {
  return usePrivateQuery(cacheKeys.globalLeaderboard, client =>
    api.getGlobalLeaderboard({ client }),
  );
}

export function usePartyLeaderboardQuery(partyId: string): UseQueryResult<PartyLeaderboard> {
  return usePrivateQuery(
    userId => cacheKeys.leaderboard(userId, partyId),
    client => api.getPartyLeaderboard({ client, path: { partyId } }),
  );
}
