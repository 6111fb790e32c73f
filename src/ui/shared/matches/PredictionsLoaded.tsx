import type { PropsWithChildren, ReactNode } from 'react';

import { usePredictionsQuery } from '@data/queries/predictions';
import { useUserId } from '@data/queries/session';
import { QueryFallback } from '@ui/shared/components/QueryView';
import { ListSkeleton } from '@ui/shared/components/Skeleton';

/** Keeps "No prediction" off the screen while a player's stored predictions are still unknown. */
export function PredictionsLoaded({ children }: PropsWithChildren): ReactNode {
  const query = usePredictionsQuery(() => true);
  const isSignedIn = useUserId() !== null;
  return isSignedIn && !query.data ? (
    <QueryFallback query={query} skeleton={<ListSkeleton rowCount={1} />} />
  ) : (
    children
  );
}
