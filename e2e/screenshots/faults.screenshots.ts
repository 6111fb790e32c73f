import { defineScreenshots } from './defineScreenshots';
import { confirmDialog, getButton, openTab, pressButtons } from '../support/actions';
import { buildFeed, buildGoal, buildLiveMatch, buildMatch } from '../support/feeds';

const API_URL_PATTERN = 'http://localhost:8000/**';
const PRIVATE_URL_PATTERN = /:8000\/(me|parties|.*predictions)/;
const REQUEST_HANDLERS = {
  empty: route => route.continue(),
  loading: () => {},
  error: route => route.abort(),
};
const FIRST_START_LINKS = {
  now: '/',
  calendar: '/calendar',
  standings: '/standings',
  match: '/match/1',
};

defineScreenshots('without data', async ({ server, openPhone, takeScreenshot, text }) => {
  await server.start(buildFeed());
  const page = await openPhone();
  await page.addInitScript(() => localStorage.clear());

  for (const [state, handleRequest] of Object.entries(REQUEST_HANDLERS)) {
    await page.route(API_URL_PATTERN, handleRequest);
    for (const [screenName, link] of Object.entries(FIRST_START_LINKS)) {
      await page.goto(link);
      await takeScreenshot(`${screenName}-${state}`, { isLoading: state === 'loading' });
    }
  }
  await page.goto('/');
  await getButton(page, text.common.tryAgain).waitFor();
  await page.context().setOffline(true);
  await pressButtons(page, text.common.tryAgain);
  await takeScreenshot('now-offline-first-start');
});

defineScreenshots('disruptions', async ({ server, openPhone, takeScreenshot, text }) => {
  await server.start(
    buildFeed(
      buildMatch('BIH-SUI', -50, { status: 'halftime', homeScore: 0, awayScore: 0 }),
      buildMatch('COD-UZB', -2),
      buildMatch('KSA-NZL', -200, { status: 'postponed' }),
      buildMatch('CIV-CPV', 100, { status: 'cancelled' }),
      buildMatch('GHA-URU', 60),
      buildMatch('USA-BIH', 200),
    ),
  );
  const tokens = await server.signIn('Robin');
  await server.callApi('PATCH /me', tokens, { favouriteTeamId: 'BIH' });
  const page = await openPhone({ tokens });
  await takeScreenshot('now-halftime-awaiting-score');
  await pressButtons(page, text.calendar.title);
  await takeScreenshot('calendar-postponed-cancelled');
  await pressButtons(page, text.common.back);
  await server.updateFeed(
    buildFeed(buildLiveMatch('BIH-SUI', 1, 0, [buildGoal('BIH', 59, 'Edin Džeko')])),
  );
  await takeScreenshot('goal-alert');
  server.backdateFeed(6);
  await page.getByRole('alert').waitFor();
  await takeScreenshot('now-stale');

  await page.context().setOffline(true);
  await openTab(page, text.home.challenge);
  await getButton(page, text.join.title).scrollIntoViewIfNeeded();
  await takeScreenshot('challenge-offline');
  await pressButtons(page, text.batch.title);
  await page.getByRole('slider').first().getByRole('button').last().click();
  await takeScreenshot('predict-batch-offline');
  await pressButtons(page, text.common.back, text.menu.title, text.account.signOut);
  await takeScreenshot('sign-out-unsent-dialog');
  await confirmDialog(page, text.common.cancel);
  await pressButtons(page, text.common.back);
  await page.getByRole('tab').first().click();
  await takeScreenshot('now-offline');

  await server.updateFeed(buildFeed(buildLiveMatch('GHA-URU', 0, 0)));
  await page.context().setOffline(false);
  await page.getByText(text.prediction.closed).waitFor();
  await takeScreenshot('discarded-edit-notice');
});

defineScreenshots('without private data', async ({ server, openPhone, takeScreenshot, text }) => {
  await server.start(buildFeed(buildLiveMatch('JPN-ESP', 2, 1)));
  const tokens = await server.signIn('Robin');
  const party = await server.createParty('Family', [tokens]);
  const page = await openPhone({ tokens });
  await page.addInitScript(() => localStorage.removeItem('fanfare.cache'));

  for (const state of ['loading', 'error']) {
    const options = { isLoading: state === 'loading' };
    await page.route(PRIVATE_URL_PATTERN, REQUEST_HANDLERS[state]);
    await page.goto('/');
    await openTab(page, text.home.challenge);
    await takeScreenshot(`challenge-${state}`, options);
    await pressButtons(page, text.menu.title, text.account.title);
    await takeScreenshot(`account-${state}`, options);
    await page.goto('/predict');
    await takeScreenshot(`predict-batch-${state}`, options);
    await page.goto(`/party/${party.id}`);
    await takeScreenshot(`leaderboard-${state}`, options);
    await page.goto(`/match/${await server.getMatchId('JPN-ESP')}`);
    await takeScreenshot(`match-predictions-${state}`, options);
  }
  await page.unrouteAll();
  await server.callApi(`DELETE /parties/${party.id}`, tokens);
  await page.goto(`/party/${party.id}`);
  await takeScreenshot('leaderboard-deleted');
});

defineScreenshots('interrupted entry', async ({ server, openPhone, takeScreenshot, text }) => {
  await server.start(buildFeed(buildMatch('JPN-ESP', 4), buildMatch('CRC-GER', 60)));
  const tokens = await server.signIn('Robin');
  await server.callApi('PATCH /me', tokens, { favouriteTeamId: 'GER' });
  const page = await openPhone({ tokens, link: '/menu?notifications=denied' });
  await getButton(page, text.alerts.allow).waitFor();
  await takeScreenshot('menu-alerts-not-requested');

  await page.goto('/predict');
  await page.getByRole('slider').first().waitFor();
  await server.updateFeed(buildFeed(buildLiveMatch('JPN-ESP', 0, 0)));
  await page.getByText(text.prediction.closed).waitFor();
  await takeScreenshot('predict-batch-closed-row');

  await server.callApi('POST /auth/sign-out', tokens);
  await page.getByRole('slider').last().getByRole('button').last().click();
  await page.getByText(text.signIn.required).waitFor();
  await pressButtons(page, text.common.back);
  await takeScreenshot('now-signed-out-with-edit');
});
