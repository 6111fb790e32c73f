import { screen } from '@testing-library/react-native';

import { confirmDialog, enterText, getButtonLabels, pressButtons } from '@dev/testing/actions';
import { buildParty, buildTimestamp } from '@dev/testing/builders';
import { renderApp } from '@dev/testing/renderApp';
import { respondWithNoContent, hangUntilAborted, respondWithError } from '@dev/testing/stubApi';

const SEND = 'POST /parties/office/invites';
const INVITATION = { id: 'invitation', email: 'eva@example.com', createdAt: buildTimestamp(-1440) };

async function renderInvite(responses = {}) {
  const phone = await renderApp({
    isSignedIn: true,
    link: 'party/office',
    responses: { [SEND]: { invitations: [INVITATION], rejected: [] }, ...responses },
  });
  await pressButtons('Manage', 'Invite people');
  return phone;
}

test('sends the valid addresses of a pasted list', async () => {
  const phone = await renderInvite();
  await enterText('E-mail addresses', 'Eva <eva@example.com>; sam@example\nana@example.com');

  await pressButtons('Send 2 invitations');

  expect(phone.api.getBodies(SEND)).toEqual([
    { emails: ['eva@example.com', 'ana@example.com'], language: 'en' },
  ]);
});

test('sends an address typed without a separator', async () => {
  const phone = await renderInvite();
  await enterText('E-mail addresses', 'eva@example.com');

  await pressButtons('Send 1 invitation');

  expect(phone.api.getBodies(SEND)).toMatchObject([{ emails: ['eva@example.com'] }]);
});

test('confirms a sent invitation', async () => {
  await renderInvite();
  await enterText('E-mail addresses', 'eva@example.com');

  await pressButtons('Send 1 invitation');

  expect(screen.getByText('1 invitation sent')).toBeOnTheScreen();
});

test('names an incomplete address', async () => {
  await renderInvite();

  await enterText('E-mail addresses', 'sam@example,');

  expect(screen.getByText('sam@example isn’t a complete e-mail address.')).toBeOnTheScreen();
});

test('keeps only a rejected address, with its reason', async () => {
  await renderInvite({
    [SEND]: {
      invitations: [INVITATION],
      rejected: [{ email: 'daan@example.com', code: 'already_member' }],
    },
  });
  await enterText('E-mail addresses', 'eva@example.com, daan@example.com');

  await pressButtons('Send 2 invitations');

  expect(getButtonLabels(/^Remove/)).toEqual(['Remove daan@example.com']);
  expect(screen.getByText('daan@example.com: Already a member')).toBeOnTheScreen();
});

test('leaves unsent addresses only after a confirmation', async () => {
  await renderInvite();
  await enterText('E-mail addresses', 'eva@example.com,');

  await pressButtons('Back');
  await confirmDialog('Leave without sending?', 'Discard');

  expect(screen.getByRole('heading', { name: 'Manage party' })).toBeOnTheScreen();
});

test('revokes a pending invitation', async () => {
  const phone = await renderInvite({
    'GET /parties/office/invites': { invitations: [INVITATION] },
    'POST /invites/invitation/revoke': respondWithNoContent,
  });
  await pressButtons('Revoke, eva@example.com');

  await confirmDialog('Revoke this invitation?', 'Revoke');

  expect(phone.api.getRequests('POST /invites/invitation/revoke')).toHaveLength(1);
});

describe('with a join code', () => {
  const RESPONSES = { 'GET /parties/office': buildParty({ joinCode: 'ABCDE23456' }) };

  test('shares the code and its link', async () => {
    const phone = await renderInvite(RESPONSES);

    await pressButtons('Share code');

    expect(phone.shareSheet.store.getState().texts).toEqual([
      expect.stringContaining('Code: ABCDE-23456\nfanfare://join/ABCDE23456'),
    ]);
  });

  test.each([
    ['New code', 'Replace the join code?', 'POST /parties/office/join-code'],
    ['Turn off', 'Turn off the join code?', 'DELETE /parties/office/join-code'],
  ])('"%s" is sent after a confirmation', async (action, dialogTitle, requestLine) => {
    const phone = await renderInvite({ ...RESPONSES, [requestLine]: respondWithNoContent });
    await pressButtons(action);

    await confirmDialog(dialogTitle, action);

    expect(phone.api.getRequests(requestLine)).toHaveLength(1);
  });
});

test('gives each address its reason when all are rejected', async () => {
  const response = jest
    .fn()
    .mockImplementationOnce(respondWithError(422, 'already_member'))
    .mockImplementationOnce(respondWithError(422, 'already_invited'));
  await renderInvite({ [SEND]: response });
  await enterText('E-mail addresses', 'daan@example.com, eva@example.com');

  await pressButtons('Send 2 invitations');

  expect(screen.getByText('daan@example.com: Already a member')).toBeOnTheScreen();
  expect(screen.getByText('eva@example.com: Already invited')).toBeOnTheScreen();
});

test('shows a new join code without waiting for a refresh', async () => {
  const phone = await renderInvite({
    'POST /parties/office/join-code': { joinCode: 'ABCDE23456' },
  });
  phone.api.responses['GET /parties/office'] = hangUntilAborted;

  await pressButtons('Create a join code');

  expect(screen.getByText('ABCDE-23456')).toBeOnTheScreen();
});

test('sends invitations in the app’s language', async () => {
  const phone = await renderInvite();
  await enterText('E-mail addresses', 'eva@example.com');
  phone.deviceLocale.languageCodes = ['nl'];
  await phone.returnToForeground();

  await pressButtons('1 uitnodiging sturen');

  expect(phone.api.getBodies(SEND)).toMatchObject([{ language: 'nl' }]);
});

test.each(['Send 1 invitation', 'Revoke, eva@example.com', 'New code', 'Turn off'])(
  'disables %s while offline',
  async name => {
    const phone = await renderInvite({
      'GET /parties/office': buildParty({ joinCode: 'ABCDE23456' }),
      'GET /parties/office/invites': { invitations: [INVITATION] },
    });
    await enterText('E-mail addresses', 'ana@example.com');

    await phone.setConnected(false);

    expect(screen.getByRole('button', { name })).toBeDisabled();
  },
);
