import { screen } from '@testing-library/react-native';

import { getButtonLabels, openPage, pressButtons } from '@dev/testing/actions';
import {
  buildFinishedMatch,
  buildLiveMatch,
  buildPrediction,
  buildShootoutFinal,
} from '@dev/testing/builders';
import { renderApp } from '@dev/testing/renderApp';
import { respondWithMatches } from '@dev/testing/stubApi';

async function renderResults(responses = {}) {
  await renderApp({ isSignedIn: true, responses });
  await openPage('Results');
}

const RESPONSES = {
  'GET /matches': respondWithMatches(
    buildFinishedMatch('CAN-MAR'),
    buildShootoutFinal(),
    buildLiveMatch(),
  ),
  'GET /predictions': {
    predictions: [
      buildPrediction(2, 1, { matchId: 'CAN-MAR', points: 3 }),
      buildPrediction(0, 0, { matchId: 'ARG-FRA', points: 1 }),
    ],
  },
};

test('lists finished matches, newest first', async () => {
  await renderResults(RESPONSES);

  expect(getButtonLabels(/\d–\d/)).toEqual([
    'Argentina 3–3 France, Final · Pens 4–2, You: 0–0 · +1',
    'Canada 2–1 Morocco, Group E, You: 2–1 · +3',
  ]);
});

test('adds up the points of each day', async () => {
  await renderResults(RESPONSES);

  expect(screen.getByText('+4 points')).toBeOnTheScreen();
});

test('offers the calendar before the first result', async () => {
  await renderResults();

  await pressButtons('Open the calendar');

  expect(screen.getByRole('heading', { name: 'Calendar' })).toBeOnTheScreen();
});
