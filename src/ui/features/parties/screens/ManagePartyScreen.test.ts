import { screen } from '@testing-library/react-native';

import { confirmDialog, enterText, getButtonLabels, pressButtons } from '@dev/testing/actions';
import { buildParty } from '@dev/testing/builders';
import { renderApp } from '@dev/testing/renderApp';
import { failToConnect } from '@dev/testing/stubApi';

let phone;

beforeEach(async () => {
  const responses = {
    'PATCH /parties/office': buildParty(),
    'DELETE /parties/office': {},
    'DELETE /parties/office/members/daan': {},
  };
  phone = await renderApp({ isSignedIn: true, link: 'party/office', responses });
  await pressButtons('Manage');
});

test('renaming returns to Manage with the new name', async () => {
  await pressButtons(/Rename party/);
  await enterText('Party name', 'Fourth Floor');
  phone.api.responses['GET /parties/office'] = buildParty({ name: 'Fourth Floor' });

  await pressButtons('Save');

  expect(phone.api.getBodies('PATCH /parties/office')).toEqual([{ name: 'Fourth Floor' }]);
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

  expect(screen.getByRole('tab', { name: 'Challenge' })).toBeOnTheScreen();
});

test('the dialog reports a failed deletion', async () => {
  phone.api.responses['DELETE /parties/office'] = failToConnect;
  await pressButtons('Delete party');

  await confirmDialog('Delete Third Floor?', 'Delete party');

  expect(screen.getByText(/^Couldn’t reach Fanfare/)).toBeOnTheScreen();
});
