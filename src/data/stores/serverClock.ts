import type { KeyValueStorage, Unsubscribe } from '@domain/services';
import { SECOND_MS } from '@domain/time';

import { loadPersistedStore } from './loadPersistedStore';

// A slower response was probably suspended with the app, which would distort the offset.
const MAX_ROUND_TRIP_MS = 10 * SECOND_MS;

/** The phone's clock, corrected by its last known offset from the server's. */
export type ServerClock = {
  getNowMs(): number;
  convertToDeviceMs(timestamp: string): number;
  synchronize(serverTime: string, requestStartMs: number): void;
  /** Calls `listener` every second and after a correction. */
  subscribe(listener: () => void): Unsubscribe;
};

export async function loadServerClock(storage: KeyValueStorage): Promise<ServerClock> {
  const store = await loadPersistedStore(storage, 'clock', { offsetMs: 0, lastServerTimeMs: 0 });
  const listeners = new Set<() => void>();
  let timer: ReturnType<typeof setInterval> | undefined;

  function notifyListeners(): void {
    listeners.forEach(listener => listener());
  }

  return {
    getNowMs() {
      const { offsetMs, lastServerTimeMs } = store.getState();
      // The phone's clock may have been set back since the last response.
      return Math.max(Date.now() + offsetMs, lastServerTimeMs);
    },
    convertToDeviceMs: timestamp => Date.parse(timestamp) - store.getState().offsetMs,
    synchronize(serverTime, requestStartMs) {
      const roundTripMs = Date.now() - requestStartMs;
      if (roundTripMs <= MAX_ROUND_TRIP_MS) {
        const lastServerTimeMs = Date.parse(serverTime);
        const offsetMs = Math.round(lastServerTimeMs - requestStartMs - roundTripMs / 2);
        store.setState({ offsetMs, lastServerTimeMs });
        notifyListeners();
      }
    },
    subscribe(listener) {
      if (listeners.size === 0) {
        timer = setInterval(notifyListeners, SECOND_MS);
      }
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) {
          clearInterval(timer);
        }
      };
    },
  };
}
