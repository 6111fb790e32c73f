import { screen } from '@testing-library/react-native';

import { advanceTime, confirmDialog, enterText, pressButtons, signOut } from '@dev/testing/actions';
import {
  buildChallenge,
  buildChallengeParty,
  buildProfile,
  buildTokens,
} from '@dev/testing/builders';
import { renderApp } from '@dev/testing/renderApp';
import { respondWithNoContent, failToConnect, respondWithError } from '@dev/testing/stubApi';

function renderMenu(responses = {}) {
  return renderApp({ isSignedIn: true, link: 'menu', responses });
}

async function submitPassword(password) {
  await pressButtons('Account, Robin', 'Set a password');
  await enterText('New password', password);
  await pressButtons('Save');
}

test('changes the display name', async () => {
  const phone = await renderMenu({ 'PATCH /me': buildProfile() });
  await pressButtons('Account, Robin', /^Display name/);
  await enterText('Display name', ' Robin H. ');

  await pressButtons('Save');

  expect(phone.api.getBodies('PATCH /me')).toEqual([{ displayName: 'Robin H.' }]);
});

test('explains a password that is too short', async () => {
  await renderMenu();

  await submitPassword('short');

  expect(screen.getByText('Use 8 to 128 characters.')).toBeOnTheScreen();
});

test('saves the typed password after a code renews an old sign-in', async () => {
  const phone = await renderMenu({
    'PUT /me/password': respondWithError(403, 'recent_sign_in_required'),
    'POST /auth/code/verify': { ...buildTokens('robin', 2), isNewAccount: false },
  });
  await submitPassword('correct horse');
  await pressButtons('Send code');
  await enterText('Sign-in code', '123456');
  phone.api.responses['PUT /me/password'] = respondWithNoContent;

  await pressButtons('Save');

  expect(screen.getByText('Password saved')).toBeOnTheScreen();
  expect(phone.api.getRequests('PUT /me/password').at(-1)).toMatchObject({
    authorization: 'Bearer robin-access-2',
    body: { password: 'correct horse' },
  });
});

test('signing out removes private data from storage', async () => {
  const phone = await renderMenu();
  await advanceTime(2000);

  await signOut();
  await advanceTime(2000);

  expect(await phone.storage.getItem('fanfare.cache')).not.toContain('robin');
});

test('a start without tokens removes private data from storage', async () => {
  const phone = await renderMenu();
  await advanceTime(2000);
  phone.killApp();
  await phone.secureStore.deleteSecret();

  await phone.launchApp();
  await advanceTime(2000);

  expect(await phone.storage.getItem('fanfare.cache')).not.toContain('robin');
});

test('signing out deletes the tokens although the server is unreachable', async () => {
  const phone = await renderMenu({ 'POST /auth/sign-out': failToConnect });

  await signOut();

  expect(await phone.secureStore.readSecret()).toBeNull();
});

test('the deletion dialog lists only owned parties', async () => {
  const parties = [
    buildChallengeParty(),
    buildChallengeParty({ id: 'family', name: 'Family', isOwner: false }),
  ];
  await renderMenu({ 'GET /me/challenge': buildChallenge({ parties }) });

  await pressButtons('Delete account');

  expect(screen.getByText(/Third Floor|Family/)).toHaveTextContent('Third Floor');
});

test('deleting the account signs out', async () => {
  await renderMenu({ 'DELETE /account': respondWithNoContent });
  await pressButtons('Delete account');

  await confirmDialog('Delete your account?', 'Delete account');

  expect(screen.getByRole('button', { name: /^Sign in/ })).toBeOnTheScreen();
});
