import { screen } from '@testing-library/react-native';

import { advanceTime, enterText, pressButtons, signInWithPassword } from '@dev/testing/actions';
import { buildProfile, buildTokens } from '@dev/testing/builders';
import { renderApp } from '@dev/testing/renderApp';
import { respondWithError } from '@dev/testing/stubApi';

const VERIFY = 'POST /auth/code/verify';
const NEW_ACCOUNT = { [VERIFY]: { ...buildTokens(), isNewAccount: true } };

async function requestCode(responses = {}, email = ' robin@example.com ') {
  const defaults = {
    [VERIFY]: { ...buildTokens(), isNewAccount: false },
    'PATCH /me': buildProfile(),
  };
  const phone = await renderApp({
    link: 'match/JPN-ESP',
    responses: { ...defaults, ...responses },
  });
  await pressButtons('Predict this match');
  await enterText('E-mail address', email);
  await pressButtons('Send code');
  return phone;
}

test('requests a code for the trimmed address in the app’s language', async () => {
  const phone = await requestCode();

  expect(phone.api.getBodies('POST /auth/code/request')).toEqual([
    { email: 'robin@example.com', language: 'en' },
  ]);
});

test('names the address that the code was sent to', async () => {
  await requestCode({}, "o'brien&co@example.com");

  expect(
    screen.getByText(/^We sent a 6-digit code to o'brien&co@example\.com\. /),
  ).toBeOnTheScreen();
});

test('explains an incomplete address', async () => {
  await requestCode({}, 'robin@example');

  expect(screen.getByText('That isn’t a valid e-mail address.')).toBeOnTheScreen();
});

test('says how long a rate limit lasts', async () => {
  await requestCode({
    'POST /auth/code/request': respondWithError(429, 'rate_limited', { 'Retry-After': '601' }),
  });

  expect(screen.getByText('Too many attempts. Try again in 11 min.')).toBeOnTheScreen();
});

test('lets the user enter a code that was sent a moment ago', async () => {
  await requestCode({
    'POST /auth/code/request': respondWithError(429, 'rate_limited', { 'Retry-After': '24' }),
  });

  expect(screen.getByLabelText('Sign-in code')).toBeOnTheScreen();
});

test('sends a new code after 30 seconds', async () => {
  const phone = await requestCode();
  await advanceTime(31_000);

  await pressButtons('Send a new code');

  expect(phone.api.getRequests('POST /auth/code/request')).toHaveLength(2);
});

test('explains a wrong code', async () => {
  await requestCode({ [VERIFY]: respondWithError(401, 'wrong_code') });

  await enterText('Sign-in code', '654321');

  expect(screen.getByText(/^That code isn’t right/)).toBeOnTheScreen();
});

test('a pasted code leads to the screen that asked for the sign-in', async () => {
  await requestCode();

  await enterText('Sign-in code', '123 456');

  expect(screen.getByRole('heading', { name: 'Your prediction' })).toBeOnTheScreen();
});

test('Back skips the completed sign-in screens', async () => {
  await requestCode(NEW_ACCOUNT);
  await enterText('Sign-in code', '123456');

  await pressButtons('Skip for now', 'Back');

  expect(screen.getByRole('heading', { name: 'Group E' })).toBeOnTheScreen();
});

test('tells a new account that other players see its name', async () => {
  await requestCode(NEW_ACCOUNT);

  await enterText('Sign-in code', '123456');

  expect(screen.getByText('Other players see this name on leaderboards.')).toBeOnTheScreen();
});

test('a new account chooses its display name', async () => {
  const phone = await requestCode(NEW_ACCOUNT);
  await enterText('Sign-in code', '123456');

  await enterText('Display name', 'Robin');
  await pressButtons('Continue');

  expect(phone.api.getBodies('PATCH /me').at(-1)).toEqual({ displayName: 'Robin' });
});

test('"Forgot password?" leads through a code to a new password', async () => {
  await requestCode();
  await pressButtons('Use a password instead', 'Forgot password?');

  await enterText('Sign-in code', '123456');

  expect(screen.getByLabelText('New password')).toBeOnTheScreen();
});

test('explains a wrong password', async () => {
  await renderApp({
    link: 'menu',
    responses: { 'POST /auth/password': respondWithError(401, 'wrong_credentials') },
  });

  await signInWithPassword();

  expect(screen.getByText('Wrong e-mail address or password.')).toBeOnTheScreen();
});
