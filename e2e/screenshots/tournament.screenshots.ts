import { defineScreenshots, matchPrefix, scrollToTop } from './defineScreenshots';
import teamCatalog from '../../assets/teams.json';
import { getButton, openTab, pressButtons } from '../support/actions';
import { buildFeed, buildFinishedMatch, buildMatch, buildReplayFeed } from '../support/feeds';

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
    await openTab(page, text.home.challenge);
    await takeScreenshot('challenge-new-player');
    await pressButtons(page, matchPrefix(text.challenge.globalRank));
    await takeScreenshot('global-ranking-before-results');
    await page.goto(`/party/${(await server.createParty('Family', members.slice(0, 1))).id}`);
    await takeScreenshot('leaderboard-one-member');
    await page.goto(`/party/${(await server.createParty(LONG_PARTY_NAME, members)).id}`);
    await takeScreenshot('leaderboard-before-results');
    await pressButtons(page, /^Maximiliaan van Dijk 1,/);
    await takeScreenshot('member-predictions-empty');
    await pressButtons(page, text.common.back);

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
    await takeScreenshot('bracket-final');
    await page.goto('/predict');
    await takeScreenshot('predict-batch-empty');
  },
);

/** Twelve groups with one result per team, and a bracket from the round of 32. */
function build48TeamFeed() {
  const teams = Object.keys(teamCatalog)
    .slice(0, 48)
    .map((shortCode, index) => ({
      shortCode,
      name: shortCode,
      groupCode: 'ABCDEFGHIJKL'[index % 12],
    }));
  const results = teams.slice(0, 24).map(({ shortCode, groupCode }, index) => ({
    ...buildFinishedMatch(`${shortCode}-${teams[index + 24].shortCode}`, index % 11, index % 3),
    groupCode,
  }));
  const stages = ['r32', 'r16', 'qf', 'sf', 'final'];
  const knockoutMatches = stages.flatMap((stage, roundIndex) =>
    Array.from({ length: 16 / 2 ** roundIndex }, (_, index) => ({
      ...buildMatch(`${stage}-${index}`, 3000 * (roundIndex + 1)),
      stage,
      groupCode: null,
      homeTeam: roundIndex === 0 ? teams[index].shortCode : null,
      awayTeam: roundIndex === 0 ? teams[index + 16].shortCode : null,
      nextMatchProviderId:
        stage === 'final' ? null : `${stages[roundIndex + 1]}-${Math.floor(index / 2)}`,
    })),
  );
  return { ...buildFeed(...results, ...knockoutMatches), teams };
}

defineScreenshots('48 teams', async ({ server, openPhone, takeScreenshot, text }) => {
  await server.start(build48TeamFeed());
  const page = await openPhone({ link: '/standings' });
  await scrollToTop(page.getByRole('heading', { name: / K$/ }));
  await takeScreenshot('standings-12-groups');
  await page.getByRole('radio', { name: text.standings.knockout }).click();
  await takeScreenshot('bracket-round-of-32');
});
