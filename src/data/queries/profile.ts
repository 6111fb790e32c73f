import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import * as api from '@data/api/generated/sdk.gen';
import type { UserProfile } from '@data/api/generated/types.gen';
import { type AppData, useAppData } from '@data/appData';
import { type Preferences, selectPreferences } from '@domain/preferences';

import { cacheKeys } from './cacheKeys';
import { type Mutation, useUserId } from './session';

export function useProfileQuery(): UseQueryResult<UserProfile> {
  const appData = useAppData();
  const userId = useUserId();
  return useQuery({
    queryKey: cacheKeys.profile(userId),
    queryFn: ({ signal }) => synchronizeProfile(appData, signal),
    enabled: userId !== null,
  });
}

/** Sends the device's unsent changes, then adopts the preferences of the resulting profile. */
async function synchronizeProfile(appData: AppData, signal: AbortSignal): Promise<UserProfile> {
  const { client, session, settingsStore } = appData;
  const body = settingsStore.getState().unsentChanges;
  const profile = await (body ? api.updateProfile({ client, body }) : api.getProfile({ client }));
  if (signal.aborted || profile.id !== session.getUserId()) {
    return profile;
  }
  if (settingsStore.getState().unsentChanges !== body) {
    return synchronizeProfile(appData, signal);
  }
  settingsStore.setState({ preferences: selectPreferences(profile), unsentChanges: null });
  return profile;
}

export function usePreference<Name extends keyof Preferences>(name: Name): Preferences[Name] {
  return useStore(useAppData().settingsStore, state => state.preferences[name]);
}

/** The change applies at once. It reaches the profile when the server can be reached. */
export function useChangePreferences(): (changes: Partial<Preferences>) => void {
  const { queryClient, session, settingsStore } = useAppData();
  return changes => {
    settingsStore.setState(({ preferences, unsentChanges }) => ({
      preferences: { ...preferences, ...changes },
      unsentChanges: { ...unsentChanges, ...changes },
    }));
    // A running synchronization sends this change next, which keeps the requests in order.
    const queryKey = cacheKeys.profile(session.getUserId());
    void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
  };
}

export function useChangeDisplayName(): Mutation<string> {
  const { client, queryClient, session } = useAppData();
  return useMutation({
    mutationFn: displayName => api.updateProfile({ client, body: { displayName } }),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: cacheKeys.user(session.getUserId()) }),
  });
}

export function useSetPassword(): Mutation<string> {
  const { client, queryClient, session } = useAppData();
  return useMutation({
    mutationFn: password => api.setPassword({ client, body: { password } }),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: cacheKeys.profile(session.getUserId()) }),
  });
}
