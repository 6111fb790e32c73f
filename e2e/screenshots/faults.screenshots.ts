import { defineScreenshots } from './defineScreenshots';
import { confirmDialog, getButton, openTab, pressButtons } from '../support/actions';
import { buildFeed, buildGoal, buildLiveMatch, buildMatch } from '../support/feeds';

const API_URL_PATTERN = 'http://localhost:8000/**';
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
  const handlers = {
    empty: route => route.continue(),
    loading: () => {},
    error: route => route.abort(),
  };

  for (const [state, handleRequest] of Object.entries(handlers)) {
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
