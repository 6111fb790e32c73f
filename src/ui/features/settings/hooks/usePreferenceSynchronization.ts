import { useEffect } from 'react';

import { useChangePreferences, usePreference, useProfileQuery } from '@data/queries/profile';
import { useTeamsQuery } from '@data/queries/tournament';

/** Keeps the device's preferences and the player's profile equal for as long as the app runs. */
export function usePreferenceSynchronization(): void {
  useProfileQuery();

  // The server refuses settings whose favourite team is from an earlier tournament.
  const changePreferences = useChangePreferences();
  const teamId = usePreference('favouriteTeamId');
  const { data: teams = [], isFetchedAfterMount, isSuccess } = useTeamsQuery();
  const isTeamUnknown =
    teamId !== null &&
    isFetchedAfterMount &&
    isSuccess &&
    teams.length > 0 &&
    !teams.some(team => team.id === teamId);
  useEffect(() => {
    if (isTeamUnknown) {
      changePreferences({ favouriteTeamId: null });
    }
  }, [changePreferences, isTeamUnknown]);
}
