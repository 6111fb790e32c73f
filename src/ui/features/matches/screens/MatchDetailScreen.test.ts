import { screen } from '@testing-library/react-native';

import { advanceTime, getButtonLabels, pressControl } from '@dev/testing/actions';
import {
  NOW,
  buildFinishedMatch,
  buildGoal,
  buildLiveMatch,
  buildMatch,
  buildPrediction,
  buildShootoutFinal,
  buildTimestamp,
} from '@dev/testing/builders';
import { renderApp } from '@dev/testing/renderApp';
import { failToConnect, hangUntilAborted, respondWithMatches } from '@dev/testing/stubApi';

const REVEAL = 'GET /matches/JPN-ESP/predictions';

function renderMatch(match, responses = {}) {
  return renderApp({
    isSignedIn: true,
    link: `match/${match.id}`,
    responses: { 'GET /matches': respondWithMatches(match), ...responses },
  });
}

test('shows the kickoff time and the venue', async () => {
  await renderMatch(buildMatch());

  expect(screen.getByText('Today, 20:00 · Khalifa International Stadium')).toBeOnTheScreen();
});

test('shows one error when no predictions can be loaded', async () => {
  await renderMatch(buildLiveMatch(), {
    'GET /predictions': failToConnect,
    [REVEAL]: failToConnect,
  });

  await advanceTime(2000);

  expect(getButtonLabels('Try again')).toHaveLength(1);
});

test('names the winner of a shoot-out', async () => {
  await renderMatch(buildShootoutFinal());

  expect(screen.getByText('Argentina win 4–2 on penalties')).toBeOnTheScreen();
});

test.each([
  [{ minute: 45, stoppageMinute: 2 }, '45+2′, Ao Tanaka, Japan'],
  [{ isPenalty: true }, '51′, Ao Tanaka (pen), Japan'],
  [{ ownGoal: true, scorer: 'Rodri' }, '51′, Rodri (own goal), Japan'],
  [{ scorer: null }, '51′, Goal, Japan'],
])('labels a goal with %j', async (overrides, expectedLabel) => {
  await renderMatch(buildLiveMatch('JPN-ESP', { goals: [buildGoal(overrides)] }));

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('shows the points earned', async () => {
  await renderMatch(buildFinishedMatch(), {
    'GET /predictions': { predictions: [buildPrediction(1, 0, { points: 1 })] },
  });

  expect(screen.getByText('+1 point')).toBeOnTheScreen();
});

test('shows "No prediction" instead of 0–0', async () => {
  await renderMatch(buildFinishedMatch());

  expect(screen.getByText('No prediction')).toBeOnTheScreen();
});

test('"Edit prediction" disappears at kickoff without a response', async () => {
  const phone = await renderMatch(buildMatch('JPN-ESP', { kickoffUtc: buildTimestamp(1) }), {
    'GET /predictions': { predictions: [buildPrediction(1, 0)] },
  });
  await phone.setConnected(false);
  const editButton = screen.getByRole('button', { name: 'Edit prediction' });

  await advanceTime(61_000);

  expect(editButton).not.toBeOnTheScreen();
});

test('shows that a match is postponed', async () => {
  await renderMatch(buildMatch('JPN-ESP', { status: 'postponed' }));

  expect(screen.getByText('Postponed')).toBeOnTheScreen();
});

test.each([
  [{ awayTeamId: null }, 'Predictions open once both teams are known.'],
  [{ status: 'postponed', kickoffUtc: NOW }, 'Predictions reopen once there’s a new date.'],
])('says why a match with %j cannot be predicted', async (overrides, expectedText) => {
  await renderMatch(buildMatch('JPN-ESP', overrides));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('does not request other predictions of a postponed match', async () => {
  const phone = await renderMatch(buildMatch('JPN-ESP', { status: 'postponed' }));

  expect(phone.api.getRequests(REVEAL)).toEqual([]);
});

describe('once predictions are revealed', () => {
  const buildPartyWithMember = (name, displayName) => ({
    id: name,
    name,
    members: [{ userId: displayName, displayName, ...buildPrediction(1, 0, { livePoints: 1 }) }],
  });

  beforeEach(() =>
    renderMatch(buildLiveMatch(), {
      [REVEAL]: {
        outcomeCounts: { home: 9, draw: 17, away: 74 },
        parties: [
          buildPartyWithMember('Third Floor', 'Daan'),
          buildPartyWithMember('Family', 'Lucía'),
        ],
      },
    }),
  );

  test('shows how all players split', () => {
    expect(screen.getByLabelText('Japan 9%, Draw 17%, Spain 74%')).toBeOnTheScreen();
  });

  test('shows the members of the selected party', async () => {
    await pressControl('radio', 'Family');

    expect(screen.getByLabelText('Lucía, 1 – 0, +1 point')).toBeOnTheScreen();
  });
});

test('explains a link to an unknown match', async () => {
  await renderApp({ link: 'match/unknown' });

  expect(screen.getByText('This match isn’t in the tournament.')).toBeOnTheScreen();
});

test('does not claim "No prediction" while predictions are loading', async () => {
  await renderMatch(buildMatch(), { 'GET /predictions': hangUntilAborted });

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  expect(screen.queryByText('No prediction')).toBeNull();
});

test('lists both teams’ earlier results before kickoff', async () => {
  const results = ['GER-JPN', 'ESP-CRC', 'CAN-MAR'].map(fixture => buildFinishedMatch(fixture));

  await renderMatch(buildMatch(), { 'GET /matches': respondWithMatches(...results, buildMatch()) });

  expect(getButtonLabels(/2–1/)).toEqual([
    'Germany 2–1 Japan, Today',
    'Spain 2–1 Costa Rica, Today',
  ]);
});
