import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { isClientError } from '@data/api/ApiError';
import * as api from '@data/api/generated/sdk.gen';
import type { Alert } from '@data/api/generated/types.gen';
import { useAppData } from '@data/appData';
import { computeRetryDelayMs } from '@domain/backoff';
import type { Preferences } from '@domain/preferences';

import { cacheKeys } from './cacheKeys';
import { useProfileQuery } from './profile';
import { useUserId } from './session';

const NO_ALERTS: Alert[] = [];

/**
 * Keeps the server's record of this device current, and connects the push gateway.
 * Returns the kickoff alerts to schedule, or undefined while they are unknown.
 */
export function useDeviceRegistration(): Alert[] | undefined {
  const { alertStore, client, queryClient, services, settingsStore } = useAppData();
  const { installId, pushToken } = alertStore.getState();
  const headers = { 'X-Install-Id': installId };
  const userId = useUserId();
  const settings = useStore(
    settingsStore,
    useShallow(({ preferences: { language: _language, ...alertSettings } }) => alertSettings),
  );

  const { mutate: registerDevice, isSuccess: isRegistered } = useMutation({
    mutationFn: (alertSettings: Omit<Preferences, 'language'>) => {
      const body = { ...alertSettings, token: pushToken, platform: services.device.platform };
      return api.registerDevice({ client, headers, body });
    },
    onSuccess: () => {
      services.pushGateway.register(pushToken, installId);
      void queryClient.invalidateQueries({ queryKey: cacheKeys.kickoffAlerts });
    },
    // Registrations wait for a connection and run in order, so the last settings win.
    scope: { id: 'device' },
    networkMode: 'online',
    retry: (_previousFailureCount, error) => !isClientError(error),
    retryDelay: computeRetryDelayMs,
  });
  // Another phone may have changed the account's settings, which this one must not overwrite.
  const areSettingsCurrent = useProfileQuery().isFetchedAfterMount || userId === null;
  useEffect(() => {
    if (areSettingsCurrent) {
      registerDevice(settings);
    }
  }, [areSettingsCurrent, registerDevice, settings, userId]);
  // Deleting an account deletes its devices, so the socket must authenticate again.
  useEffect(() => () => services.pushGateway.unregister(), [services, userId]);

  const { data: kickoffAlerts } = useQuery({
    queryKey: cacheKeys.kickoffAlerts,
    queryFn: async () => (await api.listKickoffAlerts({ client, headers })).alerts,
    enabled: isRegistered,
  });
  // Switching off also works offline, when the server's list cannot be refreshed.
  return settings.alertScope === 'off' || !settings.alertKickoff ? NO_ALERTS : kickoffAlerts;
}
