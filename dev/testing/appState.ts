import { AppState } from 'react-native';

const listeners = new Set();

export function resetAppState() {
  listeners.clear();
  AppState.addEventListener.mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

export function emitAppState(state) {
  [...listeners].forEach(listener => listener(state));
}
