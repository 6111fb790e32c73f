import { screen } from '@testing-library/react-native';

import { getButtonLabels, openPage, pressButtons } from '@dev/testing/actions';
import { buildChallenge, buildChallengeParty, buildRankingRow } from '@dev/testing/builders';
import { renderApp } from '@dev/testing/renderApp';
import { respondWithNoContent, respondWithError } from '@dev/testing/stubApi';

const INVITATION = {
  id: 'invitation',
  partyName: 'Sunday Five-a-side',
  inviterName: 'Noor',
  memberCount: 9,
};

async function renderChallenge(overrides = {}, responses = {}) {
  const phone = await renderApp({
    isSignedIn: true,
    responses: { 'GET /me/challenge': buildChallenge(overrides), ...responses },
  });
  await openPage('Challenge');
  return phone;
}

test('asks a fan to sign in', async () => {
  await renderApp();

  await openPage('Challenge');

  expect(screen.getByRole('button', { name: 'Sign in to play' })).toBeOnTheScreen();
});

test('shows how many matches are predicted', async () => {
  await renderChallenge();

  expect(screen.getByText('46 of 52 predicted')).toBeOnTheScreen();
});

test.each([
  [212, 'Global rank, #212 of 5,004 · top 5%'],
  [null, 'Global rank, – of 5,004'],
])('shows the global rank %s', async (globalRank, expectedLabel) => {
  await renderChallenge({ globalRank });

  expect(getButtonLabels(/^Global rank/)).toEqual([expectedLabel]);
});

test.each([
  [{ bestOpponentPoints: 41 }, '3 points behind Lucía'],
  [{ bestOpponentPoints: 37 }, 'You lead by 1 point'],
  [{ bestOpponentPoints: 38 }, 'Level on points with Lucía'],
  [{ bestOpponentPoints: null, bestOpponentName: null }, 'Just you so far'],
])('formats the gap in a party with %j', async (overrides, expectedText) => {
  await renderChallenge({ points: 38, parties: [buildChallengeParty(overrides)] });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each(['Accept', 'Decline'])('tapping %s twice sends one answer', async action => {
  const requestLine = `POST /invites/invitation/${action.toLowerCase()}`;
  const phone = await renderChallenge(
    { invitations: [INVITATION] },
    { [requestLine]: respondWithNoContent },
  );

  await pressButtons(action, action);

  expect(phone.api.getRequests(requestLine)).toHaveLength(1);
});

test('says why an invitation cannot be accepted', async () => {
  await renderChallenge(
    { invitations: [INVITATION] },
    { 'POST /invites/invitation/accept': respondWithError(422, 'party_full') },
  );

  await pressButtons('Accept');

  expect(screen.getByText('This party is full: it has 50 members.')).toBeOnTheScreen();
});

test.each(['Create party', 'Join with a code', 'Accept', 'Decline'])(
  'disables %s while offline',
  async name => {
    const phone = await renderChallenge({ invitations: [INVITATION] });

    await phone.setConnected(false);

    expect(screen.getByRole('button', { name })).toBeDisabled();
  },
);

test('the global ranking pins a row that is outside its list', async () => {
  const leaderboard = {
    rows: [buildRankingRow('Daan', 1, 60)],
    ownRow: buildRankingRow('Robin', 212, 38),
  };
  await renderChallenge({}, { 'GET /leaderboard': leaderboard });

  await pressButtons(/^Global rank/);

  expect(screen.getByLabelText(/^212\. You, 38 points/)).toBeOnTheScreen();
});
