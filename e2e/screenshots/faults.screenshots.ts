import { defineScreenshots } from './defineScreenshots';
import { confirmDialog, getButton, openTab, pressButtons } from '../support/actions';
import { buildFeed, buildGoal, buildLiveMatch, buildMatch } from '../support/feeds';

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
  await pressButtons(page, new RegExp(text.match.postponed));
  await takeScreenshot('match-postponed');
  await pressButtons(page, text.common.back, text.common.back);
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

defineScreenshots('interrupted entry', async ({ server, openPhone, takeScreenshot, text }) => {
  await server.start(
    buildFeed(buildMatch('JPN-ESP', 4), buildMatch('KOR-POR', 5), buildMatch('CRC-GER', 60)),
  );
  const tokens = await server.signIn('Robin');
  await server.callApi('PATCH /me', tokens, { favouriteTeamId: 'GER' });
  const page = await openPhone({ tokens, link: '/menu?notifications=denied' });
  await getButton(page, text.alerts.allow).waitFor();
  await takeScreenshot('menu-alerts-not-requested');

  await page.goto(`/match/${await server.getMatchId('KOR-POR')}`);
  await pressButtons(page, text.prediction.predictMatch);
  await page.getByRole('slider').first().getByRole('button').last().click();
  await server.updateFeed(buildFeed(buildLiveMatch('KOR-POR', 0, 0)));
  await page.getByText(text.prediction.closed).waitFor();
  await pressButtons(page, text.common.save);
  await takeScreenshot('predict-single-closed');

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

defineScreenshots('a crash', async ({ server, openPhone, takeScreenshot, text }) => {
  await server.start(buildFeed());
  const page = await openPhone({ tokens: await server.signIn('Robin'), expectsCrash: true });
  await page.route('**/me/challenge', route => route.fulfill({ json: { points: 0 } }));

  await page.reload();
  await page.getByText(text.connection.crashed).waitFor();
  await takeScreenshot('crash');
});
