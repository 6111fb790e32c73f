import { useEffect, useState } from 'react';

import { useAppData } from '@data/appData';
import { useNotificationPermission } from '@data/queries/notificationPermission';
import { enablesAlerts } from '@domain/preferences';

/** Asks for permission when a setting or a sign-in switches alerts on, but never at launch. */
export function usePermissionPrompt(): void {
  const { session, settingsStore } = useAppData();
  const [launchUserId] = useState(session.getUserId);
  const { requestPermission } = useNotificationPermission();
  useEffect(
    () =>
      settingsStore.subscribe((state, previousState) => {
        const followsUserAction =
          state.unsentChanges !== null || session.getUserId() !== launchUserId;
        if (followsUserAction && enablesAlerts(previousState.preferences, state.preferences)) {
          void requestPermission();
        }
      }),
    [launchUserId, requestPermission, session, settingsStore],
  );
}
