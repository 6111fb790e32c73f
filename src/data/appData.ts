import { focusManager, onlineManager } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { AppState } from 'react-native';

import { getKeyUserId } from '@data/queries/cacheKeys';
import type { AppServices, Unsubscribe } from '@domain/services';

import { type AlertPresenter, createAlertPresenter } from './alertPresenter';
import { createApiClient } from './api/createApiClient';
import type { Client } from './api/generated/client';
import { loadPredictionQueue, type PredictionQueue } from './predictionQueue/predictionQueue';
import { loadQueryCache, type QueryCache } from './queries/loadQueryCache';
import { type AlertStore, loadAlertStore } from './stores/alertStore';
import { loadServerClock, type ServerClock } from './stores/serverClock';
import { loadSessionStore, type SessionStore } from './stores/sessionStore';
import { loadSettingsStore, type SettingsStore } from './stores/settingsStore';

/** The state and clients of one running app. */
export type AppData = QueryCache & {
  services: AppServices;
  client: Client;
  clock: ServerClock;
  session: SessionStore;
  settingsStore: SettingsStore;
  alertStore: AlertStore;
  alertPresenter: AlertPresenter;
  predictionQueue: PredictionQueue;
};

/** Reads the device's storage and makes no request. */
export async function loadAppData(services: AppServices): Promise<AppData> {
  const { storage } = services;
  const [queryCache, clock, session, settingsStore, alertStore] = await Promise.all([
    loadQueryCache(storage),
    loadServerClock(storage),
    loadSessionStore(services.secureStore),
    loadSettingsStore(storage),
    loadAlertStore(services),
  ]);
  const client = createApiClient(services, session);
  const { queryClient } = queryCache;
  return {
    ...queryCache,
    services,
    client,
    clock,
    session,
    settingsStore,
    alertStore,
    alertPresenter: createAlertPresenter(services.notifier, alertStore, clock),
    predictionQueue: await loadPredictionQueue(storage, clock, { client, queryClient, session }),
  };
}

/** Connects `appData` to the network state, the app state and the device's storage. */
export function startAppData(appData: AppData): Unsubscribe {
  const { services, session } = appData;
  // Android can restart the app's views in a process whose focusManager last saw the background.
  focusManager.setFocused(AppState.currentState !== 'background');
  const appStateSubscription = AppState.addEventListener('change', state =>
    focusManager.setFocused(state === 'active'),
  );
  const subscriptions = [
    () => appStateSubscription.remove(),
    services.networkMonitor.subscribe(isConnected => onlineManager.setOnline(isConnected)),
    session.store.subscribe(() => removeOtherUsersQueries(appData)),
    appData.startPersisting(),
    appData.predictionQueue.startSending(),
  ];
  // The app may have been killed between a sign-out and the next write of the cache.
  removeOtherUsersQueries(appData);
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}

function removeOtherUsersQueries({ queryClient, session }: AppData): void {
  queryClient.removeQueries({
    predicate: query => ![null, session.getUserId()].includes(getKeyUserId(query.queryKey)),
  });
}

export const AppDataContext = createContext<AppData | null>(null);

export function useAppData(): AppData {
  const appData = use(AppDataContext);
  if (!appData) {
    throw new Error('useAppData was called outside AppDataContext');
  }
  return appData;
}
