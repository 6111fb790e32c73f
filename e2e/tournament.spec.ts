import { expect } from '@playwright/test';

import {
  fillField,
  getButton,
  getSelectedTab,
  getVisibleText,
  openTab,
  pressButtons,
  swipeHorizontally,
} from './support/actions';
import { buildFeed, buildFinishedMatch, buildLiveMatch, buildMatch } from './support/feeds';
import { test } from './support/fixtures';

const FULLY_VISIBLE = { ratio: 1 };

function buildMatchDay() {
  return buildFeed(
    buildFinishedMatch('GER-JPN', 1, 2, 3000),
    buildFinishedMatch('ESP-CRC', 7, 0, 200),
    buildLiveMatch('JPN-ESP', 2, 1),
    buildLiveMatch('CRC-GER', 1, 1),
    buildMatch('KOR-POR', 30),
    buildMatch('GHA-URU', 31),
  );
}

test('acceptance 1: the calendar shows an 18:00 UTC kickoff as 20:00 at UTC+2', async ({
  server,
  openApp,
}) => {
  await server.start(buildFeed(buildMatch('JPN-ESP', 0, { kickoffUtc: '2040-06-14T18:00:00Z' })));
  const page = await openApp({ timezoneId: 'Africa/Johannesburg' });

  await pressButtons(page, 'Calendar');

  await expect(getButton(page, /^Japan against Spain/)).toContainText('20:00');
});

test('acceptance 2: Now shows a live and an upcoming match without scrolling', async ({
  server,
  openApp,
}) => {
  await server.start(buildFeed(buildLiveMatch('JPN-ESP', 2, 1), buildMatch('KOR-POR', 30)));

  const page = await openApp({ viewport: { width: 360, height: 640 } });

  await expect(getButton(page, /^Japan 2–1 Spain, LIVE 59′/)).toBeInViewport(FULLY_VISIBLE);
  await expect(getButton(page, /^South Korea against Portugal/)).toBeInViewport(FULLY_VISIBLE);
});

test('Now shows two live and two upcoming matches at 390×844', async ({ server, openApp }) => {
  await server.start(buildMatchDay());

  const page = await openApp();

  for (const name of [/^Japan 2–1/, /^Costa Rica 1–1/, /^South Korea against/, /^Ghana against/]) {
    await expect(getButton(page, name)).toBeInViewport(FULLY_VISIBLE);
  }
});

test.describe('pager', () => {
  let page;

  test.beforeEach(async ({ server, openApp }) => {
    await server.start(buildMatchDay());
    page = await openApp();
    await getButton(page, /^Japan 2–1/).waitFor();
  });

  test('acceptance 3: swipes lead to Results, newest first, and then to Challenge', async () => {
    await swipeHorizontally(page, -200);
    await expect(getButton(page, /Group E/)).toHaveText([/^Spain7 – 0/, /^Germany1 – 2/]);
    await expect(getSelectedTab(page)).toHaveText('Results');

    await swipeHorizontally(page, -200);
    await expect(getButton(page, 'Sign in to play')).toBeInViewport(FULLY_VISIBLE);
  });

  test('a fast swipe moves one page', async () => {
    await swipeHorizontally(page, -320, { frameCount: 4 });

    await expect(getSelectedTab(page)).toHaveText('Results');
  });

  test('a long drag released at rest moves to the next page', async () => {
    await swipeHorizontally(page, -290, { frameCount: 30, restFrameCount: 30 });

    await expect(getButton(page, /^Spain 7–0/)).toBeInViewport(FULLY_VISIBLE);
    await expect(getSelectedTab(page)).toHaveText('Results');
  });

  test('pressing a tab changes the page after a long drag', async () => {
    await swipeHorizontally(page, -290, { frameCount: 30, restFrameCount: 30 });
    await expect(getButton(page, /^Spain 7–0/)).toBeInViewport(FULLY_VISIBLE);

    await openTab(page, 'Now');

    await expect(getButton(page, /^Japan 2–1/)).toBeInViewport(FULLY_VISIBLE);
  });

  test('the first page does not loop to the last', async () => {
    await swipeHorizontally(page, 300);

    await expect(getButton(page, /^Japan 2–1/)).toBeInViewport(FULLY_VISIBLE);
  });
});

test('acceptance 10: Favourite Team lists only that team’s matches', async ({
  server,
  openApp,
}) => {
  await server.start(
    buildFeed(
      buildFinishedMatch('GER-JPN', 1, 2),
      buildFinishedMatch('ESP-CRC', 7, 0),
      buildMatch('JPN-ESP', 600),
      buildMatch('CRC-GER', 600),
    ),
  );
  const page = await openApp();
  await pressButtons(page, 'Menu', 'My team', 'Choose team');

  await fillField(page, 'Search teams', 'JAP');
  await page.getByRole('radio', { name: 'Japan' }).click();

  await expect(getButton(page, /against|\d–\d/)).toHaveText([
    /^Japan.*Spain/,
    /^Germany1 – 2Japan/,
  ]);
});

test('acceptance 11: choosing Dutch translates the interface', async ({ server, openApp }) => {
  await server.start(buildMatchDay());
  const page = await openApp();
  await pressButtons(page, 'Menu', /^Language/);

  await page.getByRole('radio', { name: 'Nederlands' }).click();

  await pressButtons(page, 'Terug');
  await expect(page.getByRole('heading')).toHaveText(['Menu', 'Meldingen', 'Voorkeuren']);
  await pressButtons(page, 'Terug');
  await expect(page.getByRole('tab')).toHaveText(['Nu', 'Uitslagen', 'Uitdaging']);
  await expect(getButton(page, /^Zuid-Korea tegen Portugal.*Groep E, Voorspel$/)).toBeVisible();
});

test('the horn plays the bundled sound', async ({ server, openApp }) => {
  await server.start(buildMatchDay());
  const page = await openApp();
  await pressButtons(page, 'Choose team');
  await page.getByRole('radio', { name: 'Japan' }).click();
  const soundResponse = page.waitForResponse(/horn.*\.wav/);

  await pressButtons(page, 'Play the horn');

  expect((await soundResponse).ok()).toBe(true);
});

test('acceptance 12: an offline start shows cached matches and disables Create party', async ({
  server,
  openApp,
}) => {
  await server.start(buildMatchDay());
  const page = await openApp({ tokens: await server.signIn('Robin') });
  await page.waitForFunction(() =>
    ['cursor', 'playerCount'].every(key => localStorage.getItem('fanfare.cache')?.includes(key)),
  );

  await page.context().setOffline(true);
  await page.reload();

  await expect(getButton(page, /^Japan 2–1 Spain/)).toBeVisible();
  await expect(getVisibleText(page, /Last updated .*\d\d:\d\d/)).toBeVisible();
  await openTab(page, 'Challenge');
  await expect(getButton(page, 'Create party')).toBeDisabled();
});

test('a banner does not push the bottom of a page off the screen', async ({ server, openApp }) => {
  await server.start(buildMatchDay());
  const tokens = await server.signIn('Robin');
  await server.callApi('PATCH /me', tokens, { favouriteTeamId: 'JPN' });
  const page = await openApp({ tokens });
  await getButton(page, 'Play the horn').waitFor();

  await page.context().setOffline(true);
  await page.getByRole('alert').waitFor();

  await expect(getButton(page, 'Play the horn')).toBeInViewport(FULLY_VISIBLE);
});

test('on a desktop the preview lays the app out at phone width', async ({ server, openApp }) => {
  await server.start(buildMatchDay());

  const page = await openApp({ viewport: { width: 1280, height: 920 }, isMobile: false });

  await expect
    .poll(() => getButton(page, /^Japan 2–1/).boundingBox())
    .toMatchObject({ x: 461, width: 358 });
});
