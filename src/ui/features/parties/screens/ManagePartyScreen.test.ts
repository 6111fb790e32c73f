import { fireEvent, screen } from '@testing-library/react-native';

import {
  runAndSettle,
  getPageTab,
  confirmDialog,
  enterText,
  getButtonLabels,
  pressButtons,
} from '@dev/testing/actions';
import { buildParty } from '@dev/testing/builders';
import { renderApp } from '@dev/testing/renderApp';
import { respondWithNoContent, failToConnect } from '@dev/testing/stubApi';

let phone;

beforeEach(async () => {
  const responses = {
    'PATCH /parties/office': buildParty(),
    'DELETE /parties/office': respondWithNoContent,
    'DELETE /parties/office/members/daan': respondWithNoContent,
  };
  phone = await renderApp({ isSignedIn: true, link: 'party/office', responses });
  await pressButtons('Manage');
});

test.each([
  [true, [{ name: 'Fourth Floor' }]],
  [false, []],
])('with isConnected=%s the return key sends the names %j', async (isConnected, expectedBodies) => {
  await pressButtons(/Rename party/);
  await enterText('Party name', 'Fourth Floor');
  await phone.setConnected(isConnected);

  await runAndSettle(() => fireEvent(screen.getByLabelText('Party name'), 'submitEditing'));

  expect(phone.api.getBodies('PATCH /parties/office')).toEqual(expectedBodies);
});

test('renaming returns to Manage with the new name', async () => {
  await pressButtons(/Rename party/);
  await enterText('Party name', 'Fourth Floor');
  phone.api.responses['GET /parties/office'] = buildParty({ name: 'Fourth Floor' });

  await pressButtons('Save');

  expect(getButtonLabels(/Rename party/)).toEqual(['Fourth Floor, Rename party']);
});

test.each([
  ['Remove', 1],
  ['Cancel', 0],
])('answering the removal dialog with %s sends %d requests', async (answer, expectedCount) => {
  await pressButtons('Remove, Daan');

  await confirmDialog('Remove Daan?', answer);

  expect(phone.api.getRequests('DELETE /parties/office/members/daan')).toHaveLength(expectedCount);
});

test('deleting returns to the pager', async () => {
  await pressButtons('Delete party');

  await confirmDialog('Delete Third Floor?', 'Delete party');

  expect(getPageTab('Challenge')).toBeOnTheScreen();
});

test('the dialog reports a failed deletion', async () => {
  phone.api.responses['DELETE /parties/office'] = failToConnect;
  await pressButtons('Delete party');

  await confirmDialog('Delete Third Floor?', 'Delete party');

  expect(screen.getByText(/^Couldn’t reach Fanfare/)).toBeOnTheScreen();
});

test.each([/Rename party/, 'Delete party', 'Remove, Daan'])(
  'disables %s while offline',
  async name => {
    await phone.setConnected(false);

    expect(screen.getByRole('button', { name })).toBeDisabled();
  },
);
