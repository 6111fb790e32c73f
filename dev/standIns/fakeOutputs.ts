import { createStore, type StoreApi } from 'zustand';

import type { Haptics, HornPlayer, ShareSheet } from '@domain/services';

export type FakeShareSheet = ShareSheet & { store: StoreApi<{ texts: string[] }> };

export function createFakeShareSheet(): FakeShareSheet {
  const store = createStore<{ texts: string[] }>(() => ({ texts: [] }));
  return {
    store,
    shareText: async text => store.setState(({ texts }) => ({ texts: [...texts, text] })),
  };
}

export function createFakeHaptics(): Haptics & { playedEffects: string[] } {
  const playedEffects: string[] = [];
  return {
    playedEffects,
    playSelection: () => playedEffects.push('selection'),
    playSuccess: () => playedEffects.push('success'),
  };
}

export function createFakeHornPlayer(): HornPlayer & { playedVolumes: number[] } {
  const playedVolumes: number[] = [];
  return { playedVolumes, playHorn: async volume => void playedVolumes.push(volume) };
}
