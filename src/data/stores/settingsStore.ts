import { DEFAULT_PREFERENCES, type Preferences } from '@domain/preferences';
import type { KeyValueStorage } from '@domain/services';

import { loadPersistedStore, type PersistedStore } from './loadPersistedStore';

type SettingsState = {
  preferences: Preferences;
  /** Changes that the profile on the server does not have yet. */
  unsentChanges: Partial<Preferences> | null;
  hornVolume: number;
  hasRequestedNotificationPermission: boolean;
};

export type SettingsStore = PersistedStore<SettingsState>;

export function loadSettingsStore(storage: KeyValueStorage): Promise<SettingsStore> {
  return loadPersistedStore<SettingsState>(storage, 'settings', {
    preferences: DEFAULT_PREFERENCES,
    unsentChanges: null,
    hornVolume: 7,
    hasRequestedNotificationPermission: false,
  });
}
