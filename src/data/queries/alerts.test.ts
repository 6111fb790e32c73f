import { pressControl, signOut } from '@dev/testing/actions';
import { buildProfile } from '@dev/testing/builders';
import { renderApp } from '@dev/testing/renderApp';

test('keeps the device’s identity across a restart', async () => {
  const phone = await renderApp();
  phone.killApp();

  await phone.launchApp();

  const [firstRegistration] = phone.pushGateway.registrations;
  expect(phone.pushGateway.registrations).toEqual([firstRegistration, firstRegistration]);
});

test('sends a fan’s changed settings once back online', async () => {
  const phone = await renderApp({ link: 'menu' });
  await phone.setConnected(false);
  await pressControl('radio', 'All teams');
  await pressControl('switch', 'Goals');

  await phone.setConnected(true);

  expect(phone.api.getBodies('PUT /device').at(-1)).toMatchObject({
    alertScope: 'all',
    alertGoal: false,
  });
});

test('signing out registers the device again as a fan’s', async () => {
  const phone = await renderApp({ isSignedIn: true, link: 'menu' });

  await signOut();

  expect(phone.api.getRequests('PUT /device').map(request => request.authorization)).toEqual([
    'Bearer robin-access-1',
    null,
  ]);
});

test('does not register settings that another phone has replaced', async () => {
  const phone = await renderApp({
    isSignedIn: true,
    responses: { 'GET /me': buildProfile({ favouriteTeamId: 'ESP' }) },
  });

  expect(phone.api.getBodies('PUT /device')).toMatchObject([{ favouriteTeamId: 'ESP' }]);
});
