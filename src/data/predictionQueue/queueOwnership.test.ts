import { screen } from '@testing-library/react-native';

import { pressButtons, signInWithPassword, signOut } from '@dev/testing/actions';
import { buildTokens } from '@dev/testing/builders';
import { makeEdit, SAVE, SAVED_RESULT } from '@dev/testing/queuedEdit';
import { respondWithError } from '@dev/testing/stubApi';

describe('after a forced sign-out with a queued edit', () => {
  let phone;

  function signInAsSecondUser() {
    phone.api.responses['POST /auth/password'] = buildTokens('ana');
    return signInWithPassword();
  }

  beforeEach(async () => {
    const unauthorized = respondWithError(401, 'invalid_token');
    phone = await makeEdit({
      responses: { [SAVE]: unauthorized, 'POST /auth/refresh': unauthorized },
    });
    phone.api.responses[SAVE] = SAVED_RESULT;
  });

  test('the pager asks to sign in', async () => {
    await pressButtons('Back');

    expect(
      screen.getByText('You were signed out. Sign in to send 1 prediction.'),
    ).toBeOnTheScreen();
  });

  test('the same user’s next sign-in sends it', async () => {
    await signInWithPassword();

    expect(phone.api.getRequests(SAVE)).toHaveLength(2);
  });

  test('the pager stops asking once another account has been used', async () => {
    await signInAsSecondUser();
    await pressButtons('Back', 'Menu');

    await signOut();
    await pressButtons('Back');

    expect(screen.queryByText(/^You were signed out/)).toBeNull();
  });

  test('a second account on the phone does not send it', async () => {
    await signInAsSecondUser();

    expect(phone.api.getRequests(SAVE)).toHaveLength(1);
  });

  test('a second account on the phone does not see it', async () => {
    await signInAsSecondUser();

    expect(screen.getByRole('adjustable', { name: 'Japan' })).toHaveAccessibilityValue({
      text: '–',
    });
  });
});

test('signing out warns about an unsent edit', async () => {
  await makeEdit({ isOffline: true });

  await pressButtons('Back', 'Menu', 'Sign out');

  expect(screen.getByText(/^1 prediction hasn’t been sent yet/)).toBeOnTheScreen();
});

test('signing out deletes the unsent edit', async () => {
  const phone = await makeEdit({ isOffline: true });
  await pressButtons('Back', 'Menu');

  await signOut();

  expect(await phone.storage.getItem('fanfare.predictionQueue')).not.toContain('JPN-ESP');
});
