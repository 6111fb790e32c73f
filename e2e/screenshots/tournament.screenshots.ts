import { defineScreenshots, scrollToTop } from './defineScreenshots';
import { getButton, openTab, pressButtons } from '../support/actions';
import { buildReplayFeed } from '../support/feeds';

const LONG_PARTY_NAME = 'Wednesday Night Five-a-side Veterans XI!';

defineScreenshots(
  'from the opening match to the final',
  async ({ server, openPhone, takeScreenshot, text }) => {
    await server.start(buildReplayFeed('2022-11-18T21:16:00Z'));
    const members = [await server.signIn('Robin')];
    for (let index = 1; index < 50; index += 1) {
      members.push(await server.signIn(`Maximiliaan van Dijk ${index}`));
      await server.savePrediction(members[index], 'A-ECU-QAT', index % 5, index % 4);
    }
    const page = await openPhone({ tokens: members[0] });
    await takeScreenshot('now-countdown');
    await pressButtons(page, text.prediction.predictMatch);
    await takeScreenshot('predict-single-empty');
    await page.getByRole('radio', { name: '0 – 1' }).click();
    await pressButtons(page, text.common.save);
    await openTab(page, text.home.results);
    await takeScreenshot('results-empty');
    await openTab(page, text.home.challenge);
    await takeScreenshot('challenge-new-player');
    await page.goto(`/party/${(await server.createParty('Family', members.slice(0, 1))).id}`);
    await takeScreenshot('leaderboard-one-member');
    await page.goto(`/party/${(await server.createParty(LONG_PARTY_NAME, members)).id}`);
    await takeScreenshot('leaderboard-before-results');

    await server.updateFeed(buildReplayFeed('2022-12-05T18:00:00Z'));
    await page.reload();
    await getButton(page, /^1\. Maximiliaan van Dijk 10/).waitFor();
    await takeScreenshot('leaderboard-50-members');
    await page.goto('/standings');
    await page.getByRole('radio', { name: text.standings.knockout }).click();
    await takeScreenshot('bracket');
    await page.goto(`/match/${await server.getMatchId('qf-1')}`);
    await takeScreenshot('match-undecided');

    await server.updateFeed(buildReplayFeed('2022-12-18T19:00:00Z'));
    await page.goto('/');
    await page.getByText(text.now.champions).waitFor();
    await takeScreenshot('now-champion');
    await pressButtons(page, /3–3/);
    await takeScreenshot('match-shootout');
    await scrollToTop(page.getByRole('heading', { name: text.match.goals }));
    await takeScreenshot('match-goals');
    await pressButtons(page, text.common.back, text.standings.title);
    await page.getByRole('radio', { name: text.standings.knockout }).click();
    await page
      .getByRole('heading', { name: text.stages.final, exact: true })
      .scrollIntoViewIfNeeded();
    await takeScreenshot('bracket-final');
    await page.goto('/predict');
    await takeScreenshot('predict-batch-empty');
  },
);
