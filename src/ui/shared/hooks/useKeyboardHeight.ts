import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

import type { Unsubscribe } from '@domain/services';

function subscribeToKeyboard(listener: () => void): Unsubscribe {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
}

function getKeyboardHeight(): number {
  return Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0;
}

/** Includes a keyboard that was already open when the component mounted. */
export function useKeyboardHeight(): number {
  return useSyncExternalStore(subscribeToKeyboard, getKeyboardHeight);
}
