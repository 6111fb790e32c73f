import { screen } from '@testing-library/react-native';

import { advanceTime, pressControl, runAndSettle, signOut } from '@dev/testing/actions';
import {
  buildMatchList,
  buildAlert,
  buildGoal,
  buildLiveMatch,
  buildMatch,
  buildPrediction,
  buildProfile,
  buildTimestamp,
  NOW,
} from '@dev/testing/builders';
import { renderApp } from '@dev/testing/renderApp';
import { respondWithMatches } from '@dev/testing/stubApi';

const KICKOFF_LIST = 'GET /device/kickoff-alerts';
const KICKOFF_ALERT = buildAlert('kickoff', {
  dueAt: buildTimestamp(1),
  expiresAt: buildTimestamp(16),
});

function emitAlert(phone, alert) {
  return runAndSettle(() => phone.pushGateway.emitAlert(alert));
}

function getDisplayed(phone) {
  return phone.notifier.store.getState().displayed;
}

function getScheduled(phone) {
  return phone.notifier.store.getState().scheduled;
}

describe('an incoming alert', () => {
  test.each([
    ['goal', {}, 'goal', 'Goal! Japan 2–1 Spain', 'Ao Tanaka 51′'],
    ['goal', { goal: buildGoal({ scorer: null }) }, 'goal', 'Goal! Japan 2–1 Spain', 'Japan 51′'],
    [
      'goalDisallowed',
      { homeScore: 1 },
      'goal',
      'Goal disallowed: Japan 1–1 Spain',
      'Ao Tanaka 51′',
    ],
    ['fullTime', {}, 'fullTime', 'Full time: Japan 2–1 Spain', 'Japan win'],
    [
      'fullTime',
      { homeScore: 1, homeShootoutScore: 2, awayShootoutScore: 4 },
      'fullTime',
      'Full time: Japan 1–1 Spain',
      'Spain win 4–2 on penalties',
    ],
    ['kickoff', {}, 'kickoff', 'Japan – Spain', 'Kickoff at 20:00.'],
  ])(
    'of type %s with %j is formatted for its channel',
    async (type, overrides, channelId, title, body) => {
      const phone = await renderApp();

      await emitAlert(phone, buildAlert(type, overrides));

      expect(getDisplayed(phone)).toMatchObject([{ channel: { id: channelId }, title, body }]);
    },
  );

  test('is formatted in the app’s language', async () => {
    const phone = await renderApp({
      isSignedIn: true,
      responses: { 'GET /me': buildProfile({ language: 'es' }) },
    });

    await emitAlert(phone, buildAlert('goal'));

    expect(getDisplayed(phone)).toMatchObject([{ title: '¡Gol! Japón 2–1 España' }]);
  });

  test('is displayed once, also across a restart', async () => {
    const phone = await renderApp();
    await emitAlert(phone, buildAlert('goal'));
    phone.killApp();
    await phone.launchApp();

    await emitAlert(phone, buildAlert('goal'));

    expect(getDisplayed(phone)).toHaveLength(1);
  });

  test('still arrives after signing out', async () => {
    const phone = await renderApp({ isSignedIn: true, link: 'menu' });
    await signOut();

    await emitAlert(phone, buildAlert('goal'));

    expect(getDisplayed(phone)).toHaveLength(1);
  });

  test('is not displayed after it expired', async () => {
    const phone = await renderApp();

    await emitAlert(phone, buildAlert('goal', { expiresAt: NOW }));

    expect(getDisplayed(phone)).toEqual([]);
  });

  test('refreshes the score at once', async () => {
    const phone = await renderApp();
    phone.api.responses['GET /matches'] = respondWithMatches(buildLiveMatch());

    await emitAlert(phone, buildAlert('goal'));

    expect(screen.getByText('2 – 1')).toBeOnTheScreen();
  });

  test('opens its match when a tap on it starts the app', async () => {
    const phone = await renderApp();
    phone.killApp();
    phone.notifier.pressNotification('JPN-ESP');

    await phone.launchApp();

    expect(screen.getByRole('heading', { name: 'Group E' })).toBeOnTheScreen();
  });
});

describe('a kickoff alert', () => {
  let phone;

  beforeEach(async () => {
    phone = await renderApp({
      isSignedIn: true,
      link: 'menu',
      responses: { [KICKOFF_LIST]: { alerts: [KICKOFF_ALERT] } },
    });
  });

  test('is scheduled for its due time', () => {
    expect(getScheduled(phone)).toMatchObject([
      { id: 'kickoff-1', timestampMs: Date.parse('2022-12-01T12:01:00Z') },
    ]);
  });

  test('is scheduled earlier on a phone whose clock is behind', async () => {
    phone.api.responses['GET /matches'] = () =>
      buildMatchList([buildMatch()], { serverTime: new Date(Date.now() + 30_000).toISOString() });
    await phone.returnToForeground();
    phone.killApp();

    await phone.launchApp();

    expect(getScheduled(phone)).toMatchObject([
      { timestampMs: Date.parse('2022-12-01T12:00:30Z') },
    ]);
  });

  test('tells a player who has not predicted', () => {
    expect(getScheduled(phone)).toMatchObject([
      { body: 'Kickoff at 20:00. You haven’t predicted this match yet.' },
    ]);
  });

  test('drops the reminder once the player has predicted', async () => {
    phone.api.responses['GET /predictions'] = { predictions: [buildPrediction(2, 1)] };

    await phone.returnToForeground();

    expect(getScheduled(phone)).toMatchObject([{ body: 'Kickoff at 20:00.' }]);
  });

  test('is replaced when the kickoff moves', async () => {
    phone.api.responses['GET /matches'] = respondWithMatches(
      buildMatch('JPN-ESP', { kickoffUtc: buildTimestamp(600) }),
    );
    phone.api.responses[KICKOFF_LIST] = {
      alerts: [buildAlert('kickoff', { key: 'moved', dueAt: buildTimestamp(585) })],
    };

    await phone.returnToForeground();

    expect(getScheduled(phone)).toMatchObject([{ id: 'moved' }]);
  });

  test('is cancelled when kickoff alerts are switched off offline', async () => {
    await phone.setConnected(false);

    await pressControl('switch', 'Kickoff');

    expect(getScheduled(phone)).toEqual([]);
  });

  test('is limited to the first 50', async () => {
    phone.api.responses[KICKOFF_LIST] = {
      alerts: Array.from({ length: 72 }, (_, index) => ({
        ...KICKOFF_ALERT,
        key: `kickoff-${index}`,
      })),
    };

    await phone.returnToForeground();

    expect(getScheduled(phone)).toHaveLength(50);
  });

  test('that the system has delivered is not repeated by the socket', async () => {
    await advanceTime(60_000);
    phone.notifier.store.setState({ scheduled: [] });

    await emitAlert(phone, KICKOFF_ALERT);

    expect(getDisplayed(phone)).toEqual([]);
  });

  test('that the socket delivers first leaves the schedule', async () => {
    await advanceTime(60_000);

    await emitAlert(phone, KICKOFF_ALERT);

    expect(phone.notifier.store.getState()).toMatchObject({
      displayed: [{ id: 'kickoff-1' }],
      scheduled: [],
    });
  });
});
