import { screen } from '@testing-library/react-native';

import {
  getPageTab,
  confirmDialog,
  getButtonLabels,
  pressButtons,
  pressControl,
} from '@dev/testing/actions';
import {
  buildFinishedMatch,
  buildLiveMatch,
  buildParty,
  buildPrediction,
  buildRankingRow,
} from '@dev/testing/builders';
import { renderApp } from '@dev/testing/renderApp';
import { respondWithNoContent, respondWithError, respondWithMatches } from '@dev/testing/stubApi';

const ROWS = 'GET /parties/office/leaderboard';

function renderLeaderboard(responses = {}) {
  return renderApp({ isSignedIn: true, link: 'party/office', responses });
}

test('shows each member’s rank, points and hits', async () => {
  await renderLeaderboard();

  expect(getButtonLabels(/exact/)).toEqual([
    '1. Daan, 41 points, 0 exact · 41 right results',
    '2. You, 38 points, 0 exact · 38 right results',
  ]);
});

test('"Rank as it stands" orders by live rank', async () => {
  const rows = [
    buildRankingRow('Daan', 1, 40, { liveRank: 2 }),
    buildRankingRow('Robin', 2, 38, { livePoints: 3, liveRank: 1 }),
  ];
  await renderLeaderboard({
    [ROWS]: { rows },
    'GET /matches': respondWithMatches(buildLiveMatch()),
  });

  await pressControl('switch', 'Rank as it stands');

  expect(getButtonLabels(/exact/)[0]).toBe(
    '1. You, 41 points, 0 exact · 38 right results, +3 as it stands',
  );
});

test('invites the only member to add people', async () => {
  await renderLeaderboard({ [ROWS]: { rows: [buildRankingRow('Robin', null, 0)] } });

  expect(screen.getByRole('button', { name: 'Invite people' })).toBeOnTheScreen();
});

test.each([
  ['robin', 'Manage'],
  ['daan', 'Leave party'],
])('with %s as owner, offers only %s', async (ownerId, expectedLabel) => {
  await renderLeaderboard({ 'GET /parties/office': buildParty({ ownerId }) });

  expect(getButtonLabels(/Manage|Leave/)).toEqual([expectedLabel]);
});

test('leaving returns to the pager', async () => {
  await renderLeaderboard({
    'GET /parties/office': buildParty({ ownerId: 'daan' }),
    'DELETE /parties/office/members/robin': respondWithNoContent,
  });
  await pressButtons('Leave party');

  await confirmDialog('Leave Third Floor?', 'Leave party');

  expect(getPageTab('Challenge')).toBeOnTheScreen();
});

test('a row opens that member’s predictions', async () => {
  await renderLeaderboard({
    'GET /matches': respondWithMatches(buildFinishedMatch('CRC-GER'), buildFinishedMatch()),
    'GET /parties/office/members/daan/predictions': {
      predictions: [buildPrediction(2, 1, { points: 3 })],
    },
  });

  await pressButtons(/Daan/);

  expect(getButtonLabels(/Group E/)).toEqual([
    'Japan 2–1 Spain, Group E, Predicted 2–1 · +3',
    'Costa Rica 2–1 Germany, Group E, No prediction',
  ]);
});

test('replaces cached rows when the member has been removed', async () => {
  const phone = await renderLeaderboard();
  phone.api.responses[ROWS] = respondWithError(404, 'party_not_found');

  await phone.returnToForeground();

  expect(screen.getByText('This party was deleted, or you’re no longer in it.')).toBeOnTheScreen();
});

test('offers a way back from a deleted party', async () => {
  await renderLeaderboard({ [ROWS]: respondWithError(404, 'party_not_found') });

  await pressButtons('Go back');

  expect(getPageTab('Challenge')).toBeOnTheScreen();
});

test('shows a dash for a rank before any result', async () => {
  await renderLeaderboard({ [ROWS]: { rows: [buildRankingRow('Robin', null, 0)] } });

  expect(screen.getByRole('button', { name: /^You/ })).toHaveTextContent(/^–/);
});

test('disables "Leave party" while offline', async () => {
  const phone = await renderLeaderboard({ 'GET /parties/office': buildParty({ ownerId: 'daan' }) });

  await phone.setConnected(false);

  expect(screen.getByRole('button', { name: 'Leave party' })).toBeDisabled();
});
