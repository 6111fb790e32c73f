import { screen } from '@testing-library/react-native';

import { enterText, pressButtons } from '@dev/testing/actions';
import { buildParty } from '@dev/testing/builders';
import { renderApp } from '@dev/testing/renderApp';
import { respondWithError } from '@dev/testing/stubApi';

function openLink(link, responses = {}) {
  const defaults = {
    'POST /parties/join-preview': { name: 'Third Floor', memberCount: 14, isMember: false },
    'POST /parties/join': buildParty(),
  };
  return renderApp({ isSignedIn: true, link, responses: { ...defaults, ...responses } });
}

test('a link shows the party', async () => {
  await openLink('join/ABCDE23456');

  expect(screen.getByRole('heading', { name: 'Third Floor' })).toBeOnTheScreen();
});

test('a link alone does not join the party', async () => {
  const phone = await openLink('join/ABCDE23456');

  expect(phone.api.getRequests('POST /parties/join')).toEqual([]);
});

test('joining opens the leaderboard', async () => {
  await openLink('join/ABCDE23456');

  await pressButtons('Join party');

  expect(screen.getByRole('button', { name: /^2\. You/ })).toBeOnTheScreen();
});

test.each([
  ['abcde', 'A join code has 10 letters and digits.'],
  ['abcde-23456', 'No party has this code. It may have been replaced.'],
])('explains why %s finds no party', async (code, expectedMessage) => {
  await openLink('join', {
    'POST /parties/join-preview': respondWithError(404, 'join_code_not_found'),
  });
  await enterText('Join code', code);

  await pressButtons('Find party');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});
