import {
  type QueryKey,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Client } from '@data/api/generated/client';
import { useAppData } from '@data/appData';

import { useUserId } from './session';

/** A query that belongs to the signed-in user and does not run while signed out. */
export function usePrivateQuery<Response, Data = Response>(
  buildKey: (userId: string | null) => QueryKey,
  fetchResponse: (client: Client) => Promise<Response>,
  options?: Pick<
    UseQueryOptions<Response, Error, Data>,
    'select' | 'staleTime' | 'refetchInterval'
  >,
): UseQueryResult<Data> {
  const { client } = useAppData();
  const userId = useUserId();
  return useQuery({
    queryKey: buildKey(userId),
    queryFn: () => fetchResponse(client),
    enabled: userId !== null,
    ...options,
  });
}
