import { useUserId } from '@data/queries/session';
import { useAppNavigation } from '@ui/shared/routes';

/** Opens Predict Single, after signing in if needed. */
export function useOpenPrediction(matchId: string): () => void {
  const navigation = useAppNavigation();
  const isSignedIn = useUserId() !== null;
  return () =>
    isSignedIn
      ? navigation.navigate('PredictSingle', { matchId })
      : navigation.navigate('SignIn', { next: { name: 'PredictSingle', params: { matchId } } });
}
