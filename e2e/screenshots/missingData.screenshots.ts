import { defineScreenshots, matchPrefix } from './defineScreenshots';
import { getButton, openTab, pressButtons } from '../support/actions';
import { buildFeed, buildLiveMatch } from '../support/feeds';

const API_URL_PATTERN = 'http://localhost:8000/**';
const PRIVATE_URL_PATTERN = /:8000\/(me|parties|.*predictions)/;
const DETAIL_URL_PATTERN = /:8000\/(teams|leaderboard|.*members|.*invites)/;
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
    const options = { isLoading: state === 'loading' };
    await page.route(API_URL_PATTERN, handleRequest);
    for (const [screenName, link] of Object.entries(FIRST_START_LINKS)) {
      await page.goto(link);
      await takeScreenshot(`${screenName}-${state}`, options);
    }
    await pressButtons(page, text.common.back);
    await openTab(page, text.home.results);
    await takeScreenshot(`results-${state}`, options);
    await pressButtons(page, text.standings.title);
    await page.getByRole('radio', { name: text.standings.knockout }).click();
    await takeScreenshot(`bracket-${state}`, options);
  }
  await page.goto('/');
  await getButton(page, text.common.tryAgain).waitFor();
  await page.context().setOffline(true);
  await pressButtons(page, text.common.tryAgain);
  await takeScreenshot('now-offline-first-start');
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

defineScreenshots(
  'without one screen’s data',
  async ({ server, openPhone, takeScreenshot, text }) => {
    await server.start(buildFeed(buildLiveMatch('JPN-ESP', 2, 1)));
    const tokens = await server.signIn('Robin');
    await server.callApi('PATCH /me', tokens, { favouriteTeamId: 'JPN' });
    await server.createParty('Family', [tokens, await server.signIn('Daan')]);

    for (const state of ['loading', 'error']) {
      const options = { isLoading: state === 'loading' };
      const page = await openPhone({ tokens });
      await page.addInitScript(() => localStorage.removeItem('fanfare.cache'));
      await page.route(DETAIL_URL_PATTERN, REQUEST_HANDLERS[state]);
      await page.goto('/menu');
      await pressButtons(page, matchPrefix(text.team.title));
      await takeScreenshot(`choose-team-${state}`, options);
      await pressButtons(page, text.common.back, text.common.back);
      await openTab(page, text.home.challenge);
      await pressButtons(page, matchPrefix(text.challenge.globalRank));
      await takeScreenshot(`global-ranking-${state}`, options);
      await pressButtons(page, text.common.back, /^Family/, /^Daan/);
      await takeScreenshot(`member-predictions-${state}`, options);
      await pressButtons(page, text.common.back, text.party.manage, text.invite.action);
      await takeScreenshot(`invite-${state}`, options);
      await page.route(API_URL_PATTERN, REQUEST_HANDLERS[state]);
      await page.goto('/team');
      await takeScreenshot(`favourite-team-${state}`, options);
    }
  },
);
