import { defineScreenshots, matchPrefix, scrollToTop } from './defineScreenshots';
import { confirmDialog, fillField, getButton, openTab, pressButtons } from '../support/actions';
import { buildReplayFeed } from '../support/feeds';
import { SIGN_IN_CODE } from '../support/testServer';

function startMatchNight(server) {
  return server.start(buildReplayFeed('2022-12-01T20:15:00Z'), { hasSampleData: true });
}

defineScreenshots(
  'a player follows the matches',
  async ({ server, openPhone, takeScreenshot, text }) => {
    await startMatchNight(server);
    const page = await openPhone({ tokens: await server.signIn('Robin') });
    await takeScreenshot('now-live');
    await openTab(page, text.home.results);
    await takeScreenshot('results');
    await getButton(page, / 1–2 /).first().click();
    await takeScreenshot('match-finished');
    await pressButtons(page, text.common.back);
    await pressButtons(page, text.calendar.title);
    await takeScreenshot('calendar');
    await page.getByRole('radio', { name: text.rounds.r16 }).click();
    await takeScreenshot('calendar-filtered');
    await pressButtons(page, text.common.back, text.standings.title);
    await scrollToTop(page.getByRole('heading', { name: / D$/ }));
    await takeScreenshot('standings');
    await pressButtons(page, text.common.back, text.menu.title, text.team.myTeam);
    await takeScreenshot('favourite-team');

    await page.goto(`/match/${await server.getMatchId('E-ESP-JPN')}`);
    await takeScreenshot('match-live');
    await scrollToTop(page.getByRole('heading', { name: text.prediction.everyone }));
    await takeScreenshot('match-live-predictions');
    await page.goto(`/match/${await server.getMatchId('H-KOR-POR')}`);
    await takeScreenshot('match-upcoming');
    await pressButtons(page, text.prediction.edit);
    await page.getByRole('radio', { name: '1 – 2' }).click();
    await takeScreenshot('predict-single');
    await page.goto('/predict');
    await page.getByRole('slider').first().getByRole('button').last().click();
    await page.getByText(text.prediction.saved).waitFor();
    await takeScreenshot('predict-batch');
    await page.getByRole('switch').click();
    await takeScreenshot('predict-batch-with-predicted');
  },
);

defineScreenshots('an owner runs a party', async ({ server, openPhone, takeScreenshot, text }) => {
  await startMatchNight(server);
  const page = await openPhone({ tokens: await server.signIn('Robin') });
  await openTab(page, text.home.challenge);
  await takeScreenshot('challenge');
  await getButton(page, text.join.title).scrollIntoViewIfNeeded();
  await takeScreenshot('challenge-parties');
  await pressButtons(page, matchPrefix(text.challenge.globalRank));
  await takeScreenshot('global-ranking');
  await pressButtons(page, text.common.back, text.party.create, text.common.save);
  await takeScreenshot('create-party-invalid');
  await pressButtons(page, text.common.back, text.join.title);
  await takeScreenshot('join-party');
  await pressButtons(page, text.common.back, /^Third Floor/);
  await takeScreenshot('leaderboard');
  await page.getByRole('switch').click();
  await takeScreenshot('leaderboard-as-it-stands');
  await pressButtons(page, /Daan/);
  await takeScreenshot('member-predictions');
  await pressButtons(page, text.common.back, text.party.manage);
  await takeScreenshot('manage-party');
  await pressButtons(page, /Daan/);
  await takeScreenshot('remove-member-dialog');
  await confirmDialog(page, text.common.cancel);
  await pressButtons(page, /^Third Floor/);
  await takeScreenshot('rename-party');
  await pressButtons(page, text.common.back, text.invite.action);
  await fillField(
    page,
    text.invite.addresses,
    'ana@example.com; Joris <joris@example.org>, sam@example',
  );
  await takeScreenshot('invite');
  await pressButtons(page, text.join.create);
  await getButton(page, text.join.disable).scrollIntoViewIfNeeded();
  await takeScreenshot('invite-join-code');

  await page.goto('/menu');
  await takeScreenshot('menu');
  await getButton(page, text.account.delete).scrollIntoViewIfNeeded();
  await takeScreenshot('menu-preferences');
  await pressButtons(page, text.account.delete);
  await takeScreenshot('delete-account-dialog');
  await confirmDialog(page, text.common.cancel);
  await pressButtons(page, `${text.account.title}, Robin`);
  await takeScreenshot('account');
  await pressButtons(page, matchPrefix(text.account.displayName));
  await takeScreenshot('display-name');
  await pressButtons(page, text.common.back, text.account.changePassword);
  await takeScreenshot('set-password');
});

defineScreenshots('a fan signs up', async ({ server, openPhone, takeScreenshot, text }) => {
  await startMatchNight(server);
  const { joinCode } = await server.createParty('Friday Pub Quiz', [await server.signIn('Noor')]);
  const page = await openPhone();
  await getButton(page, text.team.choose).scrollIntoViewIfNeeded();
  await takeScreenshot('now-choose-team');
  await openTab(page, text.home.challenge);
  await takeScreenshot('challenge-signed-out');
  await pressButtons(page, text.menu.title);
  await takeScreenshot('menu-signed-out');
  await pressButtons(page, matchPrefix(text.menu.language));
  await takeScreenshot('language');
  await pressButtons(page, text.common.back, text.team.myTeam);
  await takeScreenshot('favourite-team-empty');
  await pressButtons(page, text.team.choose);
  await takeScreenshot('choose-team');
  await fillField(page, text.team.search, 'Italia');
  await takeScreenshot('choose-team-empty');

  await page.goto('/menu?notifications=denied');
  await page.getByRole('radio', { name: text.alerts.all }).click();
  await takeScreenshot('menu-alerts-denied');

  await page.goto(`/join/${joinCode}`);
  await takeScreenshot('sign-in-required');
  await pressButtons(page, text.signIn.title);
  await takeScreenshot('sign-in');
  await fillField(page, text.signIn.email, 'ana@example.com');
  await pressButtons(page, text.signIn.usePassword);
  await fillField(page, text.signIn.password, 'wrong password');
  await pressButtons(page, text.signIn.title);
  await takeScreenshot('sign-in-password-wrong');
  await pressButtons(page, text.common.back, text.signIn.sendCode);
  await fillField(page, text.signIn.code, '482');
  await takeScreenshot('sign-in-code');
  await fillField(page, text.signIn.code, '482000');
  await takeScreenshot('sign-in-code-wrong');
  await fillField(page, text.signIn.code, SIGN_IN_CODE);
  await fillField(page, text.account.displayName, 'Ana');
  await takeScreenshot('sign-in-name');
  await pressButtons(page, text.signIn.continue);
  await getButton(page, text.join.confirm).waitFor();
  await takeScreenshot('join-party-preview');
});
