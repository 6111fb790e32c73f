import { focusManager, onlineManager } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { AppState } from 'react-native';

import type { AppServices, Unsubscribe } from '@domain/services';

import { type AlertPresenter, createAlertPresenter } from './alertPresenter';
import { createApiClient } from './api/createApiClient';
import type { Client } from './api/generated/client';
import { loadPredictionQueue, type PredictionQueue } from './predictionQueue/predictionQueue';
import { cacheKeys } from './queries/cacheKeys';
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
  const { queryClient, services, session } = appData;
  const appStateSubscription = AppState.addEventListener('change', state =>
    focusManager.setFocused(state === 'active'),
  );
  const subscriptions = [
    () => appStateSubscription.remove(),
    services.networkMonitor.subscribe(isConnected => onlineManager.setOnline(isConnected)),
    session.store.subscribe((state, { tokens: previousTokens }) => {
      if (previousTokens && previousTokens.userId !== state.tokens?.userId) {
        queryClient.removeQueries({ queryKey: cacheKeys.user(previousTokens.userId) });
      }
    }),
    appData.startPersisting(),
    appData.predictionQueue.startSending(),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}

export const AppDataContext = createContext<AppData | null>(null);

export function useAppData(): AppData {
  const appData = use(AppDataContext);
  if (!appData) {
    throw new Error('useAppData was called outside AppDataContext');
  }
  return appData;
}
