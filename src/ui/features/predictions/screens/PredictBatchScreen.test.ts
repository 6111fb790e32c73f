import { screen } from '@testing-library/react-native';

import { advanceTime, getButtonLabels, pressButtons, pressControl } from '@dev/testing/actions';
import { buildLiveMatch, buildMatch, buildPrediction } from '@dev/testing/builders';
import { SAVE } from '@dev/testing/queuedEdit';
import { renderApp } from '@dev/testing/renderApp';
import { respondWithMatches } from '@dev/testing/stubApi';

let phone;

beforeEach(async () => {
  const matches = [
    buildLiveMatch('CAN-MAR'),
    buildMatch('JPN-ESP'),
    buildMatch('CRC-GER'),
    buildMatch('KOR-POR'),
    buildMatch('NED-USA', { awayTeamId: null }),
  ];
  phone = await renderApp({
    isSignedIn: true,
    link: 'predict',
    responses: {
      'GET /matches': respondWithMatches(...matches),
      'GET /predictions': { predictions: [buildPrediction(0, 2, { matchId: 'CRC-GER' })] },
      [SAVE]: { savedPredictions: [buildPrediction(2, 0)], rejected: [] },
    },
  });
});

function getListedTeams() {
  return getButtonLabels(/^Increase/).map(label => label.replace('Increase: ', ''));
}

test('lists the open matches without a prediction', () => {
  expect(getListedTeams()).toEqual(['Japan', 'Spain', 'South Korea', 'Portugal']);
});

test('"Show predicted too" adds the predicted matches', async () => {
  await pressControl('switch', 'Show predicted too');

  expect(getListedTeams()).toContain('Germany');
});

test('saves only the touched row, once, 1 s after its last change', async () => {
  await pressButtons('Increase: Japan');
  await advanceTime(800);
  await pressButtons('Increase: Japan');

  await advanceTime(1000);

  expect(phone.api.getBodies(SAVE)).toMatchObject([
    { predictions: [{ matchId: 'JPN-ESP', homeGoals: 2, awayGoals: 0 }] },
  ]);
});

test('a saved row stays in the list', async () => {
  await pressButtons('Increase: Japan');

  await advanceTime(1000);

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('a filled row counts as done', async () => {
  await pressButtons('Increase: Japan');

  expect(screen.getByText('1 of 2 done')).toBeOnTheScreen();
});

test('leaving within the second still saves', async () => {
  await pressButtons('Increase: Japan', 'Back');

  await advanceTime(1000);

  expect(phone.api.getRequests(SAVE)).toHaveLength(1);
});

test('going to the background saves at once', async () => {
  await pressButtons('Increase: Japan');

  await phone.setAppState('background');

  expect(phone.api.getRequests(SAVE)).toHaveLength(1);
});

test('a row stays in place, disabled, when its match starts', async () => {
  phone.api.responses['GET /matches'] = respondWithMatches(buildLiveMatch(), buildMatch('KOR-POR'));

  await advanceTime(10_000);

  expect(screen.getByRole('adjustable', { name: 'Japan' })).toBeDisabled();
});
