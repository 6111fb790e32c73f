import {
  expectLeaderboard,
  getButton,
  getVisibleText,
  openTab,
  pressButtons,
  signUp,
} from './support/actions';
import { buildReplayFeed } from './support/feeds';
import { test } from './support/fixtures';

const BEFORE_OPENING_MATCH = '2022-11-19T10:00:00Z';
// During the opening match, the last group matches, extra time and a semi-final.
const LIVE_TIMES = [
  '2022-11-20T16:20:00Z',
  '2022-12-02T20:10:00Z',
  '2022-12-09T16:55:00Z',
  '2022-12-14T19:10:00Z',
];
const BEFORE_FINAL = '2022-12-18T10:00:00Z';
const AFTER_FINAL = '2022-12-18T19:00:00Z';

/** Moves the tournament to `time` and returns each app to the foreground. */
async function advanceTournament(server, time, pages) {
  await server.updateFeed(buildReplayFeed(time));
  for (const page of pages) {
    await page.evaluate(() => {
      for (const value of ['hidden', 'visible']) {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      }
    });
  }
}

/** Presses stepper buttons in the first row of Predict Batch. */
async function predictNextMatch(page, ...buttonNames) {
  await openTab(page, 'Challenge');
  await pressButtons(page, 'Predict matches');
  for (const name of buttonNames) {
    await getButton(page, name).first().click();
  }
  await getVisibleText(page, 'Saved').waitFor();
  await pressButtons(page, 'Back');
}

async function browseLiveMatch(page) {
  await openTab(page, 'Now');
  await getButton(page, /LIVE|Half-time/)
    .first()
    .click();
  await pressButtons(page, 'Back', 'Calendar', 'Today', 'Back', 'Standings');
  await page.getByRole('radio', { name: 'Knockout' }).click();
  await pressButtons(page, 'Back', 'Menu', 'My team', 'Back', 'Back');
  await openTab(page, 'Results');
}

test('four phones follow a tournament to its final ranking without a restart', async ({
  server,
  openApp,
}) => {
  test.slow();
  await server.start(buildReplayFeed(BEFORE_OPENING_MATCH));
  const fanPage = await openApp();
  await pressButtons(fanPage, 'Choose team');
  await fanPage.getByRole('radio', { name: 'Croatia' }).click();
  const owner = await server.signIn('Robin');
  const player = await server.signIn('Daan');
  const party = await server.createParty('Family', [owner, player]);
  await server.callApi(`POST /parties/${party.id}/invites`, owner, { emails: ['ana@example.com'] });
  const ownerPage = await openApp({ tokens: owner });
  const playerPage = await openApp({ tokens: player });
  const inviteePage = await openApp();
  await openTab(inviteePage, 'Challenge');
  await pressButtons(inviteePage, 'Sign in to play');
  await signUp(inviteePage, 'Ana');
  await pressButtons(inviteePage, 'Accept');
  const pages = [fanPage, ownerPage, playerPage, inviteePage];

  // Qatar lose 0–2 to Ecuador, and the final ends 3–3.
  await predictNextMatch(ownerPage, 'Increase: Ecuador');
  await predictNextMatch(playerPage, 'Increase: Qatar');
  await predictNextMatch(inviteePage, 'Increase: Ecuador', 'Increase: Ecuador');
  for (const time of LIVE_TIMES) {
    await advanceTournament(server, time, pages);
    await Promise.all(pages.map(browseLiveMatch));
  }
  await advanceTournament(server, BEFORE_FINAL, pages);
  await predictNextMatch(ownerPage, 'Decrease: France');
  await predictNextMatch(playerPage, 'Increase: Argentina');
  await advanceTournament(server, AFTER_FINAL, pages);
  await openTab(fanPage, 'Now');
  await fanPage.getByText('Champions').waitFor();
  await pressButtons(ownerPage, /^Family/);

  await expectLeaderboard(ownerPage, [
    /^1\. Ana, 3 points/,
    /^2\. You, 2 points/,
    /^3\. Daan, 0 points/,
  ]);
});
