import { defineScreenshots, matchPrefix } from './defineScreenshots';
import { confirmDialog, fillField, getButton, openTab, pressButtons } from '../support/actions';
import { buildFeed, buildMatch } from '../support/feeds';

async function startWithParty(server) {
  await server.start(buildFeed(buildMatch('JPN-ESP', 60)));
  const [owner, member] = [await server.signIn('Robin'), await server.signIn('Daan')];
  return { owner, member, party: await server.createParty('Family', [owner, member]) };
}

defineScreenshots(
  'an owner confirms changes',
  async ({ server, openPhone, takeScreenshot, text }) => {
    const { owner, party } = await startWithParty(server);
    const page = await openPhone({ tokens: owner, link: `/party/${party.id}` });
    await pressButtons(page, text.party.manage, text.party.delete);
    await takeScreenshot('delete-party-dialog');
    await page.context().setOffline(true);
    await confirmDialog(page, text.party.delete);
    await takeScreenshot('delete-party-failed');
    await confirmDialog(page, text.common.cancel);
    await takeScreenshot('manage-party-offline');
    await pressButtons(page, text.invite.action);
    await fillField(page, text.invite.addresses, 'eva@example.com, daan@example.com');
    await takeScreenshot('invite-offline');
    await pressButtons(page, text.common.back);
    await takeScreenshot('invite-discard-dialog');
    await confirmDialog(page, text.common.cancel);

    await page.context().setOffline(false);
    await pressButtons(page, text.invite.send_other.replace('{{count}}', '2'));
    await takeScreenshot('invite-sent');
    const dialogButtons = {
      'revoke-invitation-dialog': matchPrefix(text.invite.revoke),
      'replace-join-code-dialog': text.join.replace,
      'disable-join-code-dialog': text.join.disable,
    };
    for (const [screenshotName, buttonName] of Object.entries(dialogButtons)) {
      await pressButtons(page, buttonName);
      await takeScreenshot(screenshotName);
      await confirmDialog(page, text.common.cancel);
    }
  },
);

defineScreenshots('a member leaves', async ({ server, openPhone, takeScreenshot, text }) => {
  const { member, party } = await startWithParty(server);
  const page = await openPhone({ tokens: member, link: '/join/ABCDE23456' });
  await page.getByRole('alert').waitFor();
  await takeScreenshot('join-party-unknown-code');
  await fillField(page, text.join.code, party.joinCode);
  await pressButtons(page, text.join.find);
  await takeScreenshot('join-party-already-member');
  await pressButtons(page, text.join.open);
  await getButton(page, text.party.leave).scrollIntoViewIfNeeded();
  await takeScreenshot('leaderboard-as-member');
  await pressButtons(page, text.party.leave);
  await takeScreenshot('leave-party-dialog');
  await confirmDialog(page, text.party.leave);

  await openTab(page, text.home.challenge);
  await pressButtons(page, text.party.create);
  await takeScreenshot('create-party');
  await pressButtons(
    page,
    text.common.back,
    text.menu.title,
    matchPrefix(`${text.account.title},`),
    text.account.setPassword,
  );
  await page.route('**/me/password', route =>
    route.fulfill({ status: 403, json: { code: 'recent_sign_in_required', message: '' } }),
  );
  await fillField(page, text.account.newPassword, 'correct horse');
  await pressButtons(page, text.common.save);
  await takeScreenshot('set-password-needs-code');
  await pressButtons(page, text.common.back, text.common.back, text.account.signOut);
  await takeScreenshot('sign-out-dialog');
  await confirmDialog(page, text.common.cancel);
  await pressButtons(page, text.account.delete);
  await confirmDialog(page, text.account.delete);
  await takeScreenshot('account-deleted');
});
