import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { TRANSITION_MS } from '@ui/shared/theme/metrics';

/** Advances the fake clock and lets requests, storage and rendering finish. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  // A render can start the request whose response causes the next render.
  for (let round = 0; round < 5; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(10));
  }
}

export async function runAndSettle(action) {
  await act(async () => void action());
  await advanceTime();
}

export async function pressControl(role, name, scope = screen) {
  const element = scope.getByRole(role, { name });
  await runAndSettle(() => fireEvent.press(element));
}

export async function pressButtons(...names) {
  for (const name of names) {
    await pressControl('button', name);
  }
}

export function getPageTab(name) {
  return screen.getByRole(Platform.select({ ios: 'button', android: 'tab' }), { name });
}

export async function openPage(name) {
  const tab = getPageTab(name);
  await runAndSettle(() => fireEvent.press(tab));
  await advanceTime(TRANSITION_MS);
}

export function confirmDialog(title, buttonName) {
  return pressControl('button', buttonName, within(screen.getByLabelText(title)));
}

export function enterText(label, text) {
  const field = screen.getByLabelText(label);
  return runAndSettle(() => fireEvent.changeText(field, text));
}

export function getButtonLabels(pattern) {
  return screen
    .queryAllByRole('button', { name: pattern })
    .map(button => button.props.accessibilityLabel);
}

/** From any screen with a "Sign in" button. */
export async function signInWithPassword() {
  await pressButtons(/^Sign in/, 'Use a password instead');
  await enterText('E-mail address', 'robin@example.com');
  await enterText('Password', 'correct horse');
  await pressButtons('Sign in');
}

/** From the Menu. */
export async function signOut() {
  await pressButtons('Sign out');
  await confirmDialog('Sign out?', 'Sign out');
}
