import { expect } from '@playwright/test';

import { SIGN_IN_CODE } from './testServer';

const FRAME_SECONDS = 0.016;

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export async function pressButtons(scope, ...names) {
  for (const name of names) {
    await getButton(scope, name).click();
  }
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export function getSelectedTab(page) {
  return page.getByRole('tab', { selected: true });
}

/** Ignores the screens that lie below the current one in the stack. */
export function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true });
}

export function fillField(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

export function confirmDialog(page, name) {
  return pressButtons(page.getByRole('alertdialog'), name);
}

/** Completes the sign-in screens as a new user. */
export async function signUp(page, displayName) {
  await fillField(page, 'E-mail address', `${displayName.toLowerCase()}@example.com`);
  await pressButtons(page, 'Send code');
  await fillField(page, 'Sign-in code', SIGN_IN_CODE);
  await fillField(page, 'Display name', displayName);
  await pressButtons(page, 'Continue');
}

/** Moves a finger by `distance` in `frameCount` frames. A negative distance moves it left. */
export async function swipeHorizontally(
  page,
  distance,
  { frameCount = 10, restFrameCount = 0 } = {},
) {
  const session = await page.context().newCDPSession(page);
  const startX = distance < 0 ? 350 : 40;
  let timestamp = Date.now() / 1000;
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints,
      timestamp: (timestamp += FRAME_SECONDS),
    });

  await dispatchTouch('touchStart', [{ x: startX, y: 400 }]);
  for (let frame = 1; frame <= frameCount + restFrameCount; frame += 1) {
    const x = startX + distance * Math.min(frame / frameCount, 1);
    // Chromium drops a touchMove to the same point, so y alternates by 1 px.
    await dispatchTouch('touchMove', [{ x, y: 400 + (frame % 2) }]);
  }
  await dispatchTouch('touchEnd', []);
}

export function expectLeaderboard(page, expectedLabels) {
  const readLabels = () =>
    getButton(page, / exact · /).evaluateAll(rows => rows.map(row => row.ariaLabel));
  return expect.poll(readLabels).toEqual(expectedLabels.map(label => expect.stringMatching(label)));
}
