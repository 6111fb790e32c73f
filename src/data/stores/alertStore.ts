import type { Alert } from '@data/api/generated/types.gen';
import type { AppServices } from '@domain/services';

import { loadPersistedStore, type PersistedStore } from './loadPersistedStore';

type AlertState = {
  installId: string;
  pushToken: string;
  /** Alerts that have been displayed or scheduled, and so must not be displayed again. */
  handledAlerts: Pick<Alert, 'key' | 'dueAt' | 'expiresAt'>[];
};

export type AlertStore = PersistedStore<AlertState>;

export async function loadAlertStore({ storage, device }: AppServices): Promise<AlertStore> {
  const store = await loadPersistedStore<AlertState>(storage, 'alerts', {
    installId: device.generateUuid(),
    pushToken: device.generateUuid(),
    handledAlerts: [],
  });
  // Writes the ids that were generated on the first start.
  await store.setState({});
  return store;
}
