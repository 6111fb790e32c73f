import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { runAndSettle, openPage, advanceTime } from '@dev/testing/actions';
import {
  buildChallenge,
  buildFinishedMatch,
  buildLiveMatch,
  buildMatchList,
  buildPrediction,
  buildRankingRow,
  buildTimestamp,
} from '@dev/testing/builders';
import { renderApp } from '@dev/testing/renderApp';
import { failToConnect, hangUntilAborted, respondWithMatches } from '@dev/testing/stubApi';

const LIVE_LABEL = /^Japan 2–1 Spain, LIVE 59′/;

function renderLiveMatch(options = {}) {
  return renderApp({
    responses: { 'GET /matches': respondWithMatches(buildLiveMatch()) },
    ...options,
  });
}

async function restartApp(phone, link = '') {
  await advanceTime(2000);
  phone.killApp();
  await phone.launchApp(link);
}

test('polls with the cursor of the previous response', async () => {
  const phone = await renderLiveMatch();

  await advanceTime(10_000);

  expect(phone.api.getRequests('GET /matches').map(request => request.query)).toEqual([
    undefined,
    'since=cursor-1',
  ]);
});

test('keeps the matches when a poll reports no change', async () => {
  const phone = await renderLiveMatch();
  phone.api.responses['GET /matches'] = () => buildMatchList(null);

  await advanceTime(10_000);

  expect(screen.getByRole('button', { name: LIVE_LABEL })).toBeOnTheScreen();
});

test.each([
  ['in the background', phone => phone.setAppState('background')],
  ['offline', phone => phone.setConnected(false)],
])('does not poll %s', async (_description, changeState) => {
  const phone = await renderLiveMatch();
  await changeState(phone);

  await advanceTime(60_000);

  expect(phone.api.getRequests('GET /matches')).toHaveLength(1);
});

test('polls after Android recreates a backgrounded activity', async () => {
  const phone = await renderLiveMatch();
  await phone.setAppState('background');
  await restartApp(phone);
  phone.api.responses['GET /matches'] = respondWithMatches(
    buildLiveMatch('JPN-ESP', { homeScore: 3 }),
  );

  await advanceTime(10_000);

  expect(screen.getByText('3 – 1')).toBeOnTheScreen();
});

test('refreshes at once on foreground', async () => {
  const phone = await renderLiveMatch();

  await phone.returnToForeground();

  expect(phone.api.getRequests('GET /matches')).toHaveLength(2);
});

test('refreshes points when the scoring of a result ends', async () => {
  const unscoredList = buildMatchList([buildFinishedMatch()], { isScoringPending: true });
  const phone = await renderApp({ isSignedIn: true, responses: { 'GET /matches': unscoredList } });
  await openPage('Challenge');
  phone.api.responses['GET /matches'] = () => buildMatchList(null);
  phone.api.responses['GET /me/challenge'] = buildChallenge({ points: 41 });

  await advanceTime(2000);

  expect(screen.getByText('41')).toBeOnTheScreen();
});

test('a cold start shows cached matches before any response', async () => {
  const phone = await renderLiveMatch();
  phone.api.responses['GET /matches'] = hangUntilAborted;

  await restartApp(phone);

  expect(screen.getByRole('button', { name: LIVE_LABEL })).toBeOnTheScreen();
});

test('an unreachable server is shown like offline', async () => {
  const phone = await renderLiveMatch();
  phone.api.responses['GET /matches'] = failToConnect;

  await advanceTime(12_000);

  expect(screen.getByText('You’re offline. Last updated 13:00')).toBeOnTheScreen();
});

test('the cache persists through failed polls and a month without a connection', async () => {
  const phone = await renderLiveMatch();
  phone.api.responses['GET /matches'] = failToConnect;
  await advanceTime(12_000);
  await phone.setConnected(false);
  jest.setSystemTime(Date.parse('2023-01-01T12:00Z'));

  await restartApp(phone);

  expect(screen.getByText('You’re offline. Last updated Thu 1 Dec, 13:00')).toBeOnTheScreen();
});

test('an offline start shows a cached leaderboard', async () => {
  const phone = await renderLiveMatch({ isSignedIn: true, link: 'party/office' });
  await phone.setConnected(false);

  await restartApp(phone, 'party/office');

  expect(screen.getByRole('button', { name: /^1\. Daan, 41 points/ })).toBeOnTheScreen();
});

test('an offline start shows cached predictions', async () => {
  const phone = await renderApp({
    isSignedIn: true,
    responses: { 'GET /predictions': { predictions: [buildPrediction(2, 1)] } },
  });
  await phone.setConnected(false);

  await restartApp(phone);

  expect(screen.getByText('You: 2–1')).toBeOnTheScreen();
});

test('warns when the feed has stopped during play', async () => {
  const matchList = buildMatchList([buildLiveMatch()], { feedUpdatedAt: buildTimestamp(-6) });

  await renderApp({ responses: { 'GET /matches': matchList } });

  expect(screen.getByText('Scores may be delayed. Last update 12:54')).toBeOnTheScreen();
});

test('repeats a failed refresh of a leaderboard', async () => {
  const phone = await renderLiveMatch({ isSignedIn: true, link: 'party/office' });
  phone.api.responses['GET /parties/office/leaderboard'] = failToConnect;
  await phone.returnToForeground();
  await advanceTime(2000);
  phone.api.responses['GET /parties/office/leaderboard'] = {
    rows: [buildRankingRow('Robin', 1, 44)],
  };

  await advanceTime(10_000);

  expect(screen.getByRole('button', { name: /44 points/ })).toBeOnTheScreen();
});

test('refreshes at once on a pull', async () => {
  const phone = await renderLiveMatch();

  await runAndSettle(() => fireEvent(screen.UNSAFE_getAllByType(RefreshControl)[0], 'refresh'));

  expect(phone.api.getRequests('GET /matches')).toHaveLength(2);
});
