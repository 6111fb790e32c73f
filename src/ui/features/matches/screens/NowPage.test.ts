import { screen } from '@testing-library/react-native';

import { advanceTime, getButtonLabels, pressButtons, pressControl } from '@dev/testing/actions';
import {
  buildMatchList,
  buildFinishedMatch,
  buildLiveMatch,
  buildMatch,
  buildPrediction,
  buildShootoutFinal,
  buildTimestamp,
} from '@dev/testing/builders';
import { renderApp } from '@dev/testing/renderApp';
import { failToConnect, hangUntilAborted, respondWithMatches } from '@dev/testing/stubApi';

function renderMatches(...matches) {
  return renderApp({ responses: { 'GET /matches': respondWithMatches(...matches) } });
}

test('gives each match one sentence, live before upcoming', async () => {
  await renderMatches(buildFinishedMatch('CAN-MAR'), buildLiveMatch(), buildMatch('KOR-POR'));

  expect(getButtonLabels(/Group E/)).toEqual([
    'Japan 2–1 Spain, LIVE 59′, Group E · 11:45',
    'South Korea against Portugal, 20:00, Group E, Predict',
  ]);
});

test.each([
  ['a card', ['JPN-ESP']],
  ['a row', ['JPN-ESP', 'CRC-GER', 'KOR-POR']],
])('%s shows what the prediction earns as it stands', async (_layout, fixtures) => {
  const responses = {
    'GET /matches': respondWithMatches(...fixtures.map(fixture => buildLiveMatch(fixture))),
    'GET /predictions': { predictions: [buildPrediction(2, 1, { livePoints: 3 })] },
  };

  await renderApp({ isSignedIn: true, responses });

  expect(screen.getByText(/\+3 as it stands$/)).toBeOnTheScreen();
});

test('a live card opens its match', async () => {
  await renderMatches(buildLiveMatch());

  await pressButtons(/^Japan 2–1 Spain/);

  expect(screen.getByRole('heading', { name: 'Group E' })).toBeOnTheScreen();
});

test('keeps a match at half-time', async () => {
  await renderMatches(buildLiveMatch('JPN-ESP', { status: 'halftime' }));

  expect(getButtonLabels(/Japan/)).toEqual(['Japan 2–1 Spain, Half-time, Group E · 11:45']);
});

test('lists the matches in play that would hide the next match after it', async () => {
  const liveMatches = Array.from({ length: 5 }, (_, index) =>
    buildLiveMatch('JPN-ESP', { id: `live-${index}` }),
  );

  await renderMatches(...liveMatches, buildMatch('KOR-POR'));

  expect(getButtonLabels(/Group E/).slice(-2)).toEqual([
    'South Korea against Portugal, 20:00, Group E, Predict',
    'Japan 2–1 Spain, Group E · 11:45, LIVE 59′',
  ]);
});

test('keeps a match that passes its kickoff as "Awaiting score"', async () => {
  await renderMatches(buildMatch('JPN-ESP', { kickoffUtc: buildTimestamp(1) }));

  await advanceTime(61_000);

  expect(screen.getByText('Awaiting score')).toBeOnTheScreen();
});

test('counts down when no match is due within 24 hours', async () => {
  await renderMatches(buildMatch('JPN-ESP', { kickoffUtc: buildTimestamp(2564) }));

  expect(screen.getByRole('timer')).toHaveTextContent('01day18hours44min');
});

test('the countdown has the heading "Next match"', async () => {
  await renderMatches(buildMatch('JPN-ESP', { kickoffUtc: buildTimestamp(2564) }));

  expect(screen.getByRole('heading', { name: 'Next match · Group E' })).toBeOnTheScreen();
});

test('counts down by the server’s clock', async () => {
  const match = buildMatch('JPN-ESP', { kickoffUtc: buildTimestamp(2564) });
  const matchList = buildMatchList([match], { serverTime: buildTimestamp(180) });

  await renderApp({ responses: { 'GET /matches': matchList } });

  expect(screen.getByRole('timer')).toHaveTextContent('01day15hours44min');
});

test('lists a match due in 24 hours under "Up next"', async () => {
  await renderMatches(buildMatch('JPN-ESP', { kickoffUtc: buildTimestamp(1440) }));

  expect(screen.getByRole('heading', { name: 'Up next · Tomorrow' })).toBeOnTheScreen();
});

test('shows the champion after the final', async () => {
  await renderMatches(buildShootoutFinal());

  expect(screen.getByRole('heading', { name: 'Argentina' })).toBeOnTheScreen();
});

test('does not offer to predict a match with an undecided team', async () => {
  await renderMatches(buildMatch('MAR-ESP', { stage: 'r16', awayTeamId: null }));

  expect(getButtonLabels(/Morocco/)).toEqual(['Morocco against To be decided, 20:00, Round of 16']);
});

test('shows a skeleton while loading', async () => {
  await renderApp({ responses: { 'GET /matches': hangUntilAborted } });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('says so when the first start is offline', async () => {
  await renderApp({ isConnected: false });

  await advanceTime(1000);

  expect(screen.getByRole('heading', { name: 'You’re offline' })).toBeOnTheScreen();
});

test('keeps the error in place during an automatic retry', async () => {
  const phone = await renderApp({ responses: { 'GET /matches': failToConnect } });
  await advanceTime(2000);
  phone.api.responses['GET /matches'] = hangUntilAborted;

  await advanceTime(10_000);

  expect(screen.getByRole('button', { name: 'Try again' })).toBeBusy();
});

test('loads the matches on a retry after an error', async () => {
  const phone = await renderApp({ responses: { 'GET /matches': failToConnect } });
  await advanceTime(2000);
  phone.api.responses['GET /matches'] = respondWithMatches(buildLiveMatch());

  await pressButtons('Try again');

  expect(screen.getByText('LIVE 59′')).toBeOnTheScreen();
});

describe('horn', () => {
  async function renderWithFavourite() {
    const phone = await renderMatches(buildLiveMatch());
    await pressButtons('Choose team');
    await pressControl('radio', 'Japan');
    return phone;
  }

  test('is absent without a favourite team', async () => {
    await renderApp();

    expect(getButtonLabels(/horn|Choose team/)).toEqual(['Choose team']);
  });

  test('plays at the chosen volume on every tap', async () => {
    const phone = await renderWithFavourite();
    await pressButtons('Menu', 'Increase: Horn volume', 'Back');

    await pressButtons('Play the horn', 'Play the horn');

    expect(phone.hornPlayer.playedVolumes).toEqual([0.8, 0.8]);
  });

  test('stays silent when the favourite scores', async () => {
    const phone = await renderWithFavourite();
    phone.api.responses['GET /matches'] = respondWithMatches(
      buildLiveMatch('JPN-ESP', { homeScore: 3 }),
    );

    await advanceTime(10_000);

    expect(screen.getByText('3 – 1')).toBeOnTheScreen();
    expect(phone.hornPlayer.playedVolumes).toEqual([]);
  });
});
