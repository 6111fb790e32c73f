import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import * as api from '@data/api/generated/sdk.gen';
import type { GroupStanding, Match, MatchList, Team } from '@data/api/generated/types.gen';
import { type AppData, useAppData } from '@data/appData';
import { FAST_POLL_INTERVAL_MS, getPollIntervalMs, haveMatchesChanged } from '@domain/freshness';

import { cacheKeys } from './cacheKeys';

type MatchSnapshot = MatchList & { matches: Match[] };

async function fetchMatchSnapshot({
  client,
  clock,
  predictionQueue,
  queryClient,
  session,
}: AppData): Promise<MatchSnapshot> {
  const previousState = queryClient.getQueryState<MatchSnapshot>(cacheKeys.matches);
  const previous = previousState?.data;
  const requestStartMs = Date.now();
  const response = await api.listMatches({ client, query: { since: previous?.cursor } });
  clock.synchronize(response.serverTime, requestStartMs);
  const matches = response.matches ?? previous?.matches ?? [];

  const hasReconnected =
    previousState && previousState.errorUpdatedAt > previousState.dataUpdatedAt;
  const hasScoringEnded = previous?.isScoringPending && !response.isScoringPending;
  if (
    hasReconnected ||
    hasScoringEnded ||
    (previous && haveMatchesChanged(previous.matches, matches))
  ) {
    const { teams, standings, kickoffAlerts } = cacheKeys;
    for (const queryKey of [teams, standings, kickoffAlerts, cacheKeys.game(session.getUserId())]) {
      void queryClient.invalidateQueries({ queryKey });
    }
  }
  if (predictionQueue.failureStore.getState().failureCount > 0) {
    predictionQueue.sendAllEdits();
  }
  return { ...response, matches };
}

/** Reads the match list without requesting it again: `useMatchPolling` keeps it current. */
export function useMatchSnapshotQuery<Data = MatchSnapshot>(
  options: Pick<
    UseQueryOptions<MatchSnapshot, Error, Data>,
    'select' | 'refetchInterval' | 'notifyOnChangeProps'
  >,
): UseQueryResult<Data> {
  const appData = useAppData();
  return useQuery({
    queryKey: cacheKeys.matches,
    queryFn: () => fetchMatchSnapshot(appData),
    staleTime: Infinity,
    retryOnMount: false,
    refetchInterval: false,
    ...options,
  });
}

export function useMatchPolling(): void {
  const { clock } = useAppData();
  useMatchSnapshotQuery({
    notifyOnChangeProps: [],
    refetchInterval: ({ state: { data, status } }) =>
      data && status === 'success'
        ? getPollIntervalMs(data.matches, data.isScoringPending, clock.getNowMs())
        : FAST_POLL_INTERVAL_MS,
  });
}

/** In kickoff order. A match keeps its identity for as long as it is unchanged. */
export function useMatchesQuery(): UseQueryResult<Match[]> {
  return useMatchSnapshotQuery({ select: snapshot => snapshot.matches });
}

export function useMatchQuery(matchId: string): UseQueryResult<Match | null> {
  return useMatchSnapshotQuery({
    select: snapshot => snapshot.matches.find(match => match.id === matchId) ?? null,
  });
}

export function useTeamsQuery(): UseQueryResult<Team[]> {
  const { client } = useAppData();
  return useQuery({
    queryKey: cacheKeys.teams,
    queryFn: async () => (await api.listTeams({ client })).teams,
  });
}

export function useStandingsQuery(): UseQueryResult<GroupStanding[]> {
  const { client } = useAppData();
  return useQuery({
    queryKey: cacheKeys.standings,
    queryFn: async () => (await api.listStandings({ client })).standings,
  });
}
