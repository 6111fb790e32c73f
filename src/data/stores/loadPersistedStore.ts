import { createStore, type Mutate, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { KeyValueStorage } from '@domain/services';

const STORAGE_FORMAT_VERSION = 1;

/** Awaiting the result of `setState` waits until the state is written to storage. */
export type PersistedStore<State> = Mutate<StoreApi<State>, [['zustand/persist', State]]>;

export async function loadPersistedStore<State>(
  storage: KeyValueStorage,
  name: string,
  initialState: State,
): Promise<PersistedStore<State>> {
  // On a full disk the app keeps working from memory, and the next change writes everything.
  const setItem: KeyValueStorage['setItem'] = (key, value) =>
    storage
      .setItem(key, value)
      .catch((error: unknown) => console.warn(`Cannot write key=${key} to storage`, error));
  const store = createStore<State>()(
    persist(() => initialState, {
      name: `fanfare.${name}`,
      version: STORAGE_FORMAT_VERSION,
      storage: createJSONStorage<State>(() => ({ ...storage, setItem })),
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();
  return store;
}
