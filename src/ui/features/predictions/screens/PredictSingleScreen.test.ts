import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { advanceTime, pressButtons, pressControl } from '@dev/testing/actions';
import { buildMatch, buildPrediction, buildTimestamp } from '@dev/testing/builders';
import { SAVE } from '@dev/testing/queuedEdit';
import { renderApp } from '@dev/testing/renderApp';
import { respondWithMatches } from '@dev/testing/stubApi';

async function openPrediction(predictions = []) {
  const phone = await renderApp({
    isSignedIn: true,
    link: 'match/JPN-ESP',
    responses: {
      'GET /matches': respondWithMatches(buildMatch('JPN-ESP', { kickoffUtc: buildTimestamp(1) })),
      'GET /predictions': { predictions },
      [SAVE]: { savedPredictions: [buildPrediction(2, 1)], rejected: [] },
    },
  });
  await pressButtons(/Predict this match|Edit prediction/);
  return phone;
}

test('cannot save before a score is chosen', async () => {
  await openPrediction();

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('steps from the stored prediction', async () => {
  const phone = await openPrediction([buildPrediction(1, 2)]);

  await pressButtons('Increase: Japan', 'Decrease: Spain', 'Save');

  expect(phone.api.getBodies(SAVE)).toMatchObject([
    { predictions: [{ homeGoals: 2, awayGoals: 1 }] },
  ]);
});

test('saving a one-tap score returns to the match', async () => {
  await openPrediction();
  await pressControl('radio', '2 – 1');

  await pressButtons('Save');

  expect(screen.getByRole('button', { name: 'Edit prediction' })).toBeOnTheScreen();
});

test.each([
  ['Increase: Japan', 'selection'],
  ['Save', 'success'],
])('pressing %s plays the %s haptic effect', async (buttonName, expectedEffect) => {
  const phone = await openPrediction([buildPrediction(1, 2)]);

  await pressButtons(buttonName);

  expect(phone.haptics.playedEffects).toEqual([expectedEffect]);
});

test('a screen reader can adjust a stepper', async () => {
  await openPrediction();
  const stepper = screen.getByRole('adjustable', { name: 'Spain' });

  fireEvent(stepper, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(stepper).toHaveAccessibilityValue({ text: '1' });
});

describe('Save after kickoff', () => {
  let phone;

  beforeEach(async () => {
    phone = await openPrediction([buildPrediction(1, 2)]);
    await advanceTime(61_000);
    await pressButtons('Save');
  });

  test('answers "Predictions closed"', () => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Predictions closed');
  });

  test('sends nothing', () => {
    expect(phone.api.getRequests(SAVE)).toEqual([]);
  });
});

test('Save answers "Predictions closed" after kickoff although no score is chosen', async () => {
  await openPrediction();
  await advanceTime(61_000);

  await pressButtons('Save');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Predictions closed');
});
