import { screen } from '@testing-library/react-native';

import { advanceTime, pressButtons, runAndSettle } from '@dev/testing/actions';
import {
  buildLiveMatch,
  buildMatch,
  buildMatchList,
  buildPrediction,
  buildTimestamp,
  buildTokens,
} from '@dev/testing/builders';
import { makeEdit, SAVE, SAVED_RESULT } from '@dev/testing/queuedEdit';
import { renderApp } from '@dev/testing/renderApp';
import {
  failToConnect,
  hangUntilAborted,
  respondAfterRefresh,
  respondWithError,
  respondWithMatches,
} from '@dev/testing/stubApi';

const CLOSED_RESULT = {
  savedPredictions: [],
  rejected: [{ matchId: 'JPN-ESP', code: 'predictions_closed' }],
};
const NOTICE = 'Your 1–0 for Japan – Spain wasn’t sent before kickoff.';

test('sends an edit that was queued when the app was killed', async () => {
  const phone = await makeEdit({ isOffline: true });
  phone.killApp();
  await phone.setConnected(true);

  await phone.launchApp();

  expect(phone.api.getBodies(SAVE)).toMatchObject([
    { predictions: [{ matchId: 'JPN-ESP', homeGoals: 1, awayGoals: 0 }] },
  ]);
});

test('does not send an edit before it is persisted', async () => {
  const phone = await renderApp({ isSignedIn: true, link: 'predict' });
  phone.storage.setItem = () => new Promise(() => {});

  await pressButtons('Increase: Japan');
  await advanceTime(2000);

  expect(phone.api.getRequests(SAVE)).toEqual([]);
});

test('starts and sends an edit on a full disk', async () => {
  console.warn.mockImplementation(() => {});
  const phone = await renderApp({ isSignedIn: true, responses: { [SAVE]: SAVED_RESULT } });
  phone.killApp();
  phone.storage.setItem = () => Promise.reject(new Error('The disk is full'));

  await phone.launchApp('predict');
  await pressButtons('Increase: Japan');
  await advanceTime(1000);

  console.warn.mockClear();
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('sends offline edits in the order they were made', async () => {
  const phone = await makeEdit({
    isOffline: true,
    responses: { 'GET /matches': respondWithMatches(buildMatch('CRC-GER'), buildMatch()) },
  });
  await pressButtons('Increase: Germany');

  await phone.setConnected(true);

  expect(phone.api.getBodies(SAVE)).toMatchObject([
    { predictions: [{ matchId: 'JPN-ESP' }, { matchId: 'CRC-GER' }] },
  ]);
});

test('sets editedAt to the server time of the edit', async () => {
  const matchList = buildMatchList([buildMatch()], { serverTime: '2022-12-01T15:00:00Z' });
  const phone = await makeEdit({ isOffline: true, responses: { 'GET /matches': matchList } });
  await advanceTime(60_000);

  await phone.setConnected(true);

  expect(phone.api.getBodies(SAVE)[0].predictions[0].editedAt).toMatch(/^2022-12-01T15:00:00/);
});

describe.each([
  ['a lost response', failToConnect],
  ['a timeout', hangUntilAborted],
  ['a server error', respondWithError(503, 'database_unavailable')],
])('after %s', (_description, response) => {
  test('the edit reads "Waiting to send"', async () => {
    await makeEdit({ responses: { [SAVE]: response } });

    await advanceTime(10_000);

    expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
  });

  test('a retry saves the edit', async () => {
    const phone = await makeEdit({ responses: { [SAVE]: response } });
    phone.api.responses[SAVE] = SAVED_RESULT;

    await advanceTime(11_000);

    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });
});

test('shows no notice when a lost response had stored the rejected edit', async () => {
  const phone = await makeEdit({ responses: { [SAVE]: failToConnect } });
  phone.api.responses[SAVE] = CLOSED_RESULT;
  phone.api.responses['GET /predictions'] = { predictions: [buildPrediction(1, 0)] };

  await advanceTime(1000);

  expect(screen.getByText('Saved')).toBeOnTheScreen();
  expect(screen.queryByText(NOTICE)).toBeNull();
});

test('keeps an edit made while the previous one is being sent', async () => {
  let finishRequest;
  await makeEdit({
    responses: { [SAVE]: () => new Promise(resolve => (finishRequest = resolve)) },
  });
  await pressButtons('Increase: Japan');

  await runAndSettle(() => finishRequest(SAVED_RESULT));

  expect(screen.getByRole('adjustable', { name: 'Japan' })).toHaveAccessibilityValue({ text: '2' });
});

test('refreshes a token that expired while the edit was queued', async () => {
  const responses = {
    [SAVE]: respondAfterRefresh(SAVED_RESULT),
    'POST /auth/refresh': buildTokens('robin', 2),
  };
  const phone = await makeEdit({ isOffline: true, responses });

  await phone.setConnected(true);

  expect(phone.api.getRequests(SAVE).map(request => request.authorization)).toEqual([
    'Bearer robin-access-1',
    'Bearer robin-access-2',
  ]);
});

describe('when kickoff passes while offline', () => {
  let phone;

  beforeEach(async () => {
    const match = buildMatch('JPN-ESP', { kickoffUtc: buildTimestamp(1) });
    phone = await makeEdit({
      isOffline: true,
      responses: { [SAVE]: CLOSED_RESULT, 'GET /matches': respondWithMatches(match) },
    });
    await advanceTime(60_000);
    await phone.setConnected(true);
  });

  test('a notice names the match', () => {
    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
  });

  test('the edit is not sent again', async () => {
    await phone.returnToForeground();

    expect(phone.api.getRequests(SAVE)).toHaveLength(1);
  });

  test('the notice survives a restart', async () => {
    phone.killApp();

    await phone.launchApp();

    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
  });

  test('the notice can be dismissed', async () => {
    await pressButtons('Dismiss');

    expect(screen.queryByText(NOTICE)).toBeNull();
  });
});

test('a successful poll ends the backoff', async () => {
  const responses = {
    [SAVE]: failToConnect,
    'GET /matches': respondWithMatches(buildLiveMatch('CRC-GER'), buildMatch()),
  };
  const phone = await makeEdit({ responses });
  await advanceTime(120_000);
  await phone.returnToForeground();
  phone.api.responses[SAVE] = SAVED_RESULT;

  await advanceTime(10_000);

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('the notice for a cancelled match names that reason', async () => {
  const phone = await makeEdit({ isOffline: true, responses: { [SAVE]: CLOSED_RESULT } });
  phone.api.responses['GET /matches'] = respondWithMatches(
    buildMatch('JPN-ESP', { status: 'cancelled' }),
  );

  await phone.setConnected(true);

  expect(screen.getByText(/wasn’t saved: the match is off/)).toBeOnTheScreen();
});
