import { screen } from '@testing-library/react-native';

import {
  getPageTab,
  enterText,
  getButtonLabels,
  pressButtons,
  pressControl,
  signInWithPassword,
} from '@dev/testing/actions';
import { buildProfile, buildTokens } from '@dev/testing/builders';
import { renderApp } from '@dev/testing/renderApp';
import { DEFAULT_PREFERENCES } from '@domain/preferences';

async function chooseDutch() {
  await pressButtons(/^Language/);
  await pressControl('radio', 'Nederlands');
}

async function chooseJapan() {
  await pressButtons(/^Favourite team/);
  await pressControl('radio', 'Japan');
}

test('switches the language without a restart', async () => {
  await renderApp({ link: 'menu' });

  await chooseDutch();
  await pressButtons('Terug', 'Terug');

  expect(getButtonLabels(/Japan/)).toEqual(['Japan tegen Spanje, 20:00, Groep E, Voorspel']);
});

test('follows the first supported language of the device', async () => {
  const phone = await renderApp();
  phone.deviceLocale.languageCodes = ['ca', 'es', 'en'];

  await phone.returnToForeground();

  expect(getPageTab('Resultados')).toBeOnTheScreen();
});

test('keeps a fan’s preferences across a restart', async () => {
  const phone = await renderApp({ link: 'menu' });
  await chooseJapan();
  phone.killApp();

  await phone.launchApp('menu');

  expect(getButtonLabels(/^Favourite team/)).toEqual(['Favourite team, Japan']);
});

test('sends a change made offline after a restart', async () => {
  const phone = await renderApp({
    isSignedIn: true,
    link: 'menu',
    responses: { 'PATCH /me': buildProfile({ language: 'nl' }) },
  });
  await phone.setConnected(false);
  await chooseDutch();
  phone.killApp();
  await phone.setConnected(true);

  await phone.launchApp();

  expect(phone.api.getBodies('PATCH /me')).toEqual([{ language: 'nl' }]);
});

test('an existing account’s preferences win over the device’s', async () => {
  await renderApp({
    link: 'menu',
    responses: { 'GET /me': buildProfile({ favouriteTeamId: 'ESP' }) },
  });
  await chooseJapan();

  await signInWithPassword();

  expect(getButtonLabels(/^Favourite team/)).toEqual(['Favourite team, Spain']);
});

test('a new account adopts the device’s preferences', async () => {
  const responses = {
    'POST /auth/code/verify': { ...buildTokens(), isNewAccount: true },
    'PATCH /me': buildProfile(),
  };
  const phone = await renderApp({ link: 'menu', responses });
  await chooseJapan();
  await pressButtons(/^Sign in/);
  await enterText('E-mail address', 'robin@example.com');
  await pressButtons('Send code');

  await enterText('Sign-in code', '123456');

  expect(phone.api.getBodies('PATCH /me')).toEqual([
    { ...DEFAULT_PREFERENCES, favouriteTeamId: 'JPN' },
  ]);
});

test('forgets a favourite team that is not in the tournament', async () => {
  const phone = await renderApp({ link: 'menu' });
  await chooseJapan();
  phone.api.responses['GET /teams'] = { teams: [{ id: 'ESP', name: 'Spain' }] };

  await phone.returnToForeground();

  expect(getButtonLabels(/^Favourite team/)).toEqual(['Favourite team, None']);
});

test('searches the teams', async () => {
  await renderApp({ link: 'menu' });
  await pressButtons(/^Favourite team/);

  await enterText('Search teams', 'JÁP');

  expect(screen.getByRole('radio')).toHaveAccessibleName('Japan');
});

describe('notification permission', () => {
  let phone;

  beforeEach(async () => {
    phone = await renderApp({
      link: 'menu',
      notifierState: { isGranted: false, grantsOnRequest: false },
    });
  });

  test('is not requested at launch', () => {
    expect(phone.notifier.store.getState().requestCount).toBe(0);
  });

  test.each([
    ['a team is chosen', chooseJapan],
    ['alerts are switched on', () => pressControl('radio', 'All teams')],
  ])('is requested when %s', async (_description, performAction) => {
    await performAction();

    expect(phone.notifier.store.getState().requestCount).toBe(1);
  });

  test('granting it removes the banner', async () => {
    phone.notifier.store.setState({ grantsOnRequest: true });

    await chooseJapan();

    expect(getButtonLabels(/^(Allow|Open)$/)).toEqual([]);
  });

  test('a refusal offers the system settings', async () => {
    await chooseJapan();

    await pressButtons('Open');

    expect(phone.notifier.store.getState().settingsOpenCount).toBe(1);
  });

  test('is checked again on foreground', async () => {
    await chooseJapan();
    const warning = screen.getByText('Alerts are off in system settings');
    phone.notifier.store.setState({ isGranted: true });

    await phone.returnToForeground();

    expect(warning).not.toBeOnTheScreen();
  });
});
