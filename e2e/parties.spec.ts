import { expect } from '@playwright/test';

import {
  confirmDialog,
  expectLeaderboard,
  fillField,
  getButton,
  getVisibleText,
  openTab,
  pressButtons,
  signUp,
} from './support/actions';
import { buildFeed, buildFinishedMatch, buildLiveMatch, buildMatch } from './support/feeds';
import { test } from './support/fixtures';

test.beforeEach(({ server }) => server.start(buildFeed(buildMatch('JPN-ESP', 60))));

async function createParty(page, name) {
  await openTab(page, 'Challenge');
  await pressButtons(page, 'Create party');
  await fillField(page, 'Party name', name);
  await pressButtons(page, 'Save');
}

test('acceptance 8: an invitee signs up, accepts and appears on the leaderboard', async ({
  server,
  openApp,
}) => {
  const ownerPage = await openApp({ tokens: await server.signIn('Robin') });
  await createParty(ownerPage, 'Third Floor');
  await fillField(ownerPage, 'E-mail addresses', '"Ruiz, Ana" <Ana@example.com>');
  await pressButtons(ownerPage, 'Send 1 invitation');
  await expect
    .poll(() => server.log)
    .toContain('Mail to ana@example.com: Robin invited you to Third Floor');

  const inviteePage = await openApp();
  await openTab(inviteePage, 'Challenge');
  await pressButtons(inviteePage, 'Sign in to play');
  await signUp(inviteePage, 'Ana');
  await pressButtons(inviteePage, 'Accept', /^Third Floor/);

  await expectLeaderboard(inviteePage, [/^Robin/, /^You/]);
  await pressButtons(ownerPage, 'Done', /^Third Floor/);
  await expectLeaderboard(ownerPage, [/^You/, /^Ana/]);
});

test('a second player joins by typing the code', async ({ server, openApp }) => {
  const ownerPage = await openApp({ tokens: await server.signIn('Robin') });
  await createParty(ownerPage, 'Family');
  await pressButtons(ownerPage, 'Create a join code');
  const joinCode = await ownerPage.getByText(/^\w{5}-\w{5}$/).textContent();
  const page = await openApp({ tokens: await server.signIn('Ana') });

  await openTab(page, 'Challenge');
  await pressButtons(page, 'Join with a code');
  await fillField(page, 'Join code', joinCode.toLowerCase());
  await pressButtons(page, 'Find party', 'Join party');

  await expectLeaderboard(page, [/^Robin/, /^You/]);
});

test('a join link survives signing up and asks before joining', async ({ server, openApp }) => {
  const { joinCode } = await server.createParty('Family', [await server.signIn('Robin')]);
  const page = await openApp({ link: `/join/${joinCode}` });

  await pressButtons(page, 'Sign in');
  await signUp(page, 'Ana');

  await expect(page.getByRole('heading', { name: 'Family' })).toBeVisible();
  await expect(getButton(page, 'Join party')).toBeEnabled();
});

test.describe('with "Rank as it stands" on two phones', () => {
  let robinPage;
  let anaPage;

  test.beforeEach(async ({ server, openApp }) => {
    const [robin, ana] = [await server.signIn('Robin'), await server.signIn('Ana')];
    const party = await server.createParty('Family', [robin, ana]);
    await server.savePrediction(robin, 'JPN-ESP', 0, 0);
    await server.savePrediction(ana, 'JPN-ESP', 2, 1);
    await server.updateFeed(buildFeed(buildLiveMatch('JPN-ESP', 1, 1)));
    robinPage = await openApp({ tokens: robin, link: `/party/${party.id}` });
    anaPage = await openApp({ tokens: ana, link: `/party/${party.id}` });
    for (const page of [robinPage, anaPage]) {
      await page.getByRole('switch', { name: 'Rank as it stands' }).click();
    }
    await expectLeaderboard(anaPage, [
      /^1\. Robin, 1 point.*\+1 as it stands$/,
      /^2\. You, 0 points/,
    ]);
  });

  test('a goal changes the ranking', async ({ server }) => {
    await server.updateFeed(buildFeed(buildLiveMatch('JPN-ESP', 2, 1)));

    await expectLeaderboard(robinPage, [
      /^1\. Ana, 3 points, 0 exact.*\+3 as it stands$/,
      /^2\. You, 0 points/,
    ]);
    await expectLeaderboard(anaPage, [
      /^1\. You, 3 points, 0 exact.*\+3 as it stands$/,
      /^2\. Robin, 0 points/,
    ]);
  });

  test('full time makes the ranking final', async ({ server }) => {
    await server.updateFeed(buildFeed(buildFinishedMatch('JPN-ESP', 2, 1)));

    await expectLeaderboard(robinPage, [
      /^1\. Ana, 3 points, 1 exact · 0 right results$/,
      /^2\. You, 0 points/,
    ]);
    await expectLeaderboard(anaPage, [
      /^1\. You, 3 points, 1 exact · 0 right results$/,
      /^2\. Robin, 0 points/,
    ]);
  });
});

test('deleting the owner’s account removes the party for its members', async ({
  server,
  openApp,
}) => {
  const [robin, ana] = [await server.signIn('Robin'), await server.signIn('Ana')];
  const party = await server.createParty('Family', [robin, ana]);
  const ownerPage = await openApp({ tokens: robin, link: '/menu' });

  await pressButtons(ownerPage, 'Delete account');
  await confirmDialog(ownerPage, 'Delete account');
  await ownerPage.getByText('Your account has been deleted').waitFor();

  const memberPage = await openApp({ tokens: ana, link: `/party/${party.id}` });
  await expect(getVisibleText(memberPage, 'This party was deleted')).toBeVisible();
});
