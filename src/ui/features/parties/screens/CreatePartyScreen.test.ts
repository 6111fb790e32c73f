import { screen } from '@testing-library/react-native';

import { enterText, openPage, pressButtons } from '@dev/testing/actions';
import { buildParty } from '@dev/testing/builders';
import { renderApp } from '@dev/testing/renderApp';
import { respondWithError } from '@dev/testing/stubApi';

async function submitName(name, response = buildParty()) {
  const phone = await renderApp({ isSignedIn: true, responses: { 'POST /parties': response } });
  await openPage('Challenge');
  await pressButtons('Create party');
  await enterText('Party name', name);
  await pressButtons('Save');
  return phone;
}

test('sends the trimmed name', async () => {
  const phone = await submitName('  Third Floor ');

  expect(phone.api.getBodies('POST /parties')).toEqual([{ name: 'Third Floor' }]);
});

test('saving leads to Invite', async () => {
  await submitName('Third Floor');

  expect(screen.getByRole('heading', { name: 'Invite to Third Floor' })).toBeOnTheScreen();
});

test('explains a name that is too short', async () => {
  await submitName(' ab ');

  expect(screen.getByText('Use 3 to 40 characters.')).toBeOnTheScreen();
});

test('explains a refusal', async () => {
  await submitName('Family', respondWithError(422, 'party_limit_reached'));

  expect(screen.getByText('You’re already in 20 parties. Leave one first.')).toBeOnTheScreen();
});

test('keeps the typed name after a refusal', async () => {
  await submitName('Family', respondWithError(422, 'party_limit_reached'));

  expect(screen.getByLabelText('Party name')).toHaveDisplayValue('Family');
});
