import { screen } from '@testing-library/react-native';

import { getButtonLabels, pressButtons } from '@dev/testing/actions';
import { buildChallenge } from '@dev/testing/builders';
import { renderApp } from '@dev/testing/renderApp';

let phone;

beforeEach(async () => {
  console.error.mockImplementation(() => {});
  phone = await renderApp({
    isSignedIn: true,
    responses: { 'GET /me/challenge': buildChallenge({ invitations: null }) },
  });
  console.error.mockClear();
});

test('replaces a crashed screen with a retry', () => {
  expect(getButtonLabels(/./)).toEqual(['Try again']);
});

test('the retry discards the cached response that caused the crash', async () => {
  phone.api.responses['GET /me/challenge'] = buildChallenge();

  await pressButtons('Try again');

  expect(screen.getByRole('button', { name: /^Japan against Spain/ })).toBeOnTheScreen();
});
