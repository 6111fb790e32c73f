import { useEffect } from 'react';

import { useAppData } from '@data/appData';
import { useNotificationPermission } from '@data/queries/notificationPermission';
import { enablesAlerts } from '@domain/preferences';

/** Asks for permission when a team is chosen or alerts are switched on, here or in the profile. */
export function usePermissionPrompt(): void {
  const { settingsStore } = useAppData();
  const { requestPermission } = useNotificationPermission();
  useEffect(
    () =>
      settingsStore.subscribe((state, previousState) => {
        if (enablesAlerts(previousState.preferences, state.preferences)) {
          void requestPermission();
        }
      }),
    [requestPermission, settingsStore],
  );
}
