import { expect } from '@playwright/test';

import { getButton, getVisibleText, openTab, pressButtons, signUp } from './support/actions';
import { buildFeed, buildFinishedMatch, buildMatch } from './support/feeds';
import { test } from './support/fixtures';

// Within five minutes of kickoff the app polls every 10 s.
const MINUTES_UNTIL_KICKOFF = 4;

async function saveQuickScore(page, score) {
  await page.getByRole('radio', { name: score }).click();
  await pressButtons(page, 'Save');
  await getVisibleText(page, 'Saved').waitFor();
  await pressButtons(page, 'Back');
}

function getPointsSummary(page) {
  return page.getByText('Your points').locator('..');
}

test('acceptance 4: a new player’s exact score earns 3 points and an exact hit', async ({
  server,
  openApp,
}) => {
  await server.start(buildFeed(buildMatch('JPN-ESP', MINUTES_UNTIL_KICKOFF)));
  await server.savePrediction(await server.signIn('Daan'), 'JPN-ESP', 1, 0);
  const page = await openApp();
  await pressButtons(page, /^Japan against Spain/, 'Predict this match');
  await signUp(page, 'Robin');
  await saveQuickScore(page, '2 – 1');
  await openTab(page, 'Challenge');

  await server.updateFeed(buildFeed(buildFinishedMatch('JPN-ESP', 2, 1)));

  await expect(getPointsSummary(page)).toHaveText('YOUR POINTS 3 1 exact · 0 right results', {
    useInnerText: true,
  });
  await expect(getButton(page, /^Global rank, #1 of 2/)).toBeVisible();
});

test('acceptance 5: the right winner earns 1 point', async ({ server, openApp }) => {
  await server.start(buildFeed(buildMatch('JPN-ESP', MINUTES_UNTIL_KICKOFF)));
  const page = await openApp({ tokens: await server.signIn('Robin') });
  await pressButtons(page, /^Japan against Spain/, 'Predict this match');
  await saveQuickScore(page, '1 – 0');
  await openTab(page, 'Challenge');

  await server.updateFeed(buildFeed(buildFinishedMatch('JPN-ESP', 3, 1)));

  await expect(getPointsSummary(page)).toHaveText('YOUR POINTS 1 0 exact · 1 right result', {
    useInnerText: true,
  });
});

test('acceptance 6: Save after kickoff answers "Predictions closed"', async ({
  server,
  openApp,
}) => {
  await server.start(buildFeed(buildMatch('JPN-ESP', MINUTES_UNTIL_KICKOFF)));
  const tokens = await server.signIn('Robin');
  const page = await openApp({ tokens });
  await pressButtons(page, /^Japan against Spain/, 'Predict this match', 'Increase: Japan');
  await server.updateFeed(buildFeed(buildMatch('JPN-ESP', 1)));
  await page.getByText(/^Closes in 1 min/).waitFor();
  await page.getByText(/^Closes in/).waitFor({ state: 'hidden', timeout: 70_000 });

  await pressButtons(page, 'Save');

  await expect(page.getByRole('alert')).toContainText('Predictions closed');
  expect(await server.callApi('GET /predictions', tokens)).toEqual({ predictions: [] });
});

test('acceptance 7: filling five batch rows empties the list and raises the count', async ({
  server,
  openApp,
}) => {
  const fixtures = ['JPN-ESP', 'CRC-GER', 'KOR-POR', 'GHA-URU', 'CMR-BRA'];
  await server.start(
    buildFeed(...fixtures.map((fixture, index) => buildMatch(fixture, 600 + index))),
  );
  const page = await openApp({ tokens: await server.signIn('Robin') });
  await openTab(page, 'Challenge');
  await page.getByText('0 of 5 predicted').waitFor();
  await pressButtons(page, 'Predict matches');

  await pressButtons(
    page,
    ...['Japan', 'Germany', 'Portugal', 'Ghana', 'Brazil'].map(team => `Increase: ${team}`),
    'Back',
  );

  await expect(page.getByText('5 of 5 predicted')).toBeVisible();
  await pressButtons(page, 'Predict matches');
  await expect(page.getByText('You’re all caught up')).toBeVisible();
});

test.describe('an edit made offline', () => {
  let page;
  let tokens;

  test.beforeEach(async ({ server, openApp }) => {
    await server.start(buildFeed(buildMatch('GHA-URU', 600)));
    tokens = await server.signIn('Robin');
    page = await openApp({ tokens, link: '/predict' });
    await getButton(page, 'Increase: Uruguay').waitFor();
    await page.context().setOffline(true);
    await pressButtons(page, 'Increase: Uruguay', 'Increase: Uruguay');
    await getVisibleText(page, 'Waiting to send').waitFor();
  });

  test('survives a restart and is sent on reconnect', async ({ server }) => {
    await page.reload();

    await page.context().setOffline(false);

    await expect
      .poll(() => server.callApi('GET /predictions', tokens))
      .toMatchObject({ predictions: [{ homeGoals: 0, awayGoals: 2 }] });
  });

  test('is discarded with a notice when the match has started', async ({ server }) => {
    await server.updateFeed(buildFeed(buildMatch('GHA-URU', -1)));

    await page.context().setOffline(false);

    await expect(
      page.getByText('Your 0–2 for Ghana – Uruguay wasn’t sent before kickoff.'),
    ).toBeVisible();
  });
});
