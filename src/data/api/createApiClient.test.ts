import { loadSessionStore } from '@data/stores/sessionStore';
import { createFakeSecureStore, createMemoryStorage } from '@dev/standIns/fakeStorage';
import { buildProfile, buildTokens, NOW } from '@dev/testing/builders';
import {
  createStubApi,
  failToConnect,
  hangUntilAborted,
  respondAfterRefresh,
  respondWithError,
} from '@dev/testing/stubApi';

import { createApiClient } from './createApiClient';
import { getProfile, signInWithCode } from './generated/sdk.gen';

async function createSignedInClient(responses = {}) {
  const api = createStubApi({
    'GET /me': respondAfterRefresh(buildProfile()),
    'POST /auth/refresh': buildTokens('robin', 2),
    ...responses,
  });
  const secureStore = createFakeSecureStore(createMemoryStorage());
  const session = await loadSessionStore(secureStore);
  await session.setTokens(buildTokens());
  return {
    api,
    secureStore,
    session,
    client: createApiClient({ apiUrl: 'https://api.test', fetch: api.fetch }, session),
  };
}

test('repeats a request after refreshing an expired token', async () => {
  const { client } = await createSignedInClient();

  await expect(getProfile({ client })).resolves.toMatchObject({ displayName: 'Robin' });
});

test('keeps refreshed tokens in the secure store', async () => {
  const { client, secureStore } = await createSignedInClient();

  await getProfile({ client });

  expect(await secureStore.readSecret()).toContain('robin-refresh-2');
});

test('concurrent requests share one refresh', async () => {
  const { api, client } = await createSignedInClient();

  await Promise.all([getProfile({ client }), getProfile({ client }), getProfile({ client })]);

  expect(api.getBodies('POST /auth/refresh')).toEqual([{ refreshToken: 'robin-refresh-1' }]);
});

test.each([
  ['a 401', respondWithError(401, 'invalid_token'), null],
  ['a 503', respondWithError(503, 'database_unavailable'), 'robin'],
  ['a network error', failToConnect, 'robin'],
])('only a 401 from refresh signs out: %s', async (_description, response, expectedUserId) => {
  const { client, session } = await createSignedInClient({ 'POST /auth/refresh': response });

  await expect(getProfile({ client })).rejects.toThrow();

  expect(session.getUserId()).toBe(expectedUserId);
});

test('does not repeat a request as a user who signed in during its refresh', async () => {
  const { api, client, session } = await createSignedInClient();
  api.responses['POST /auth/refresh'] = () =>
    session.setTokens(buildTokens('ana', 2)).then(() => buildTokens('robin', 2));

  await expect(getProfile({ client })).rejects.toMatchObject({ status: 401 });

  expect(session.getUserId()).toBe('ana');
});

test('a wrong code causes no refresh', async () => {
  const { api, client } = await createSignedInClient({
    'POST /auth/code/verify': respondWithError(401, 'wrong_code'),
  });

  await expect(signInWithCode({ client, body: {} })).rejects.toMatchObject({ code: 'wrong_code' });

  expect(api.getRequests('POST /auth/refresh')).toEqual([]);
});

test('aborts a request after 10 seconds', async () => {
  const { client } = await createSignedInClient({ 'GET /me': hangUntilAborted });
  const handleFailure = jest.fn(() => Date.now() - Date.parse(NOW));

  getProfile({ client }).catch(handleFailure);
  await jest.advanceTimersByTimeAsync(11_000);

  expect(handleFailure).toHaveReturnedWith(10_000);
});

test.each([
  ['empty', '', 'application/json'],
  ['a proxy’s page', '<h1>Welcome</h1>', 'text/html'],
])('rejects a 200 whose body is %s', async (_description, body, contentType) => {
  const { client } = await createSignedInClient({
    'GET /me': () => new Response(body, { headers: { 'Content-Type': contentType } }),
  });

  await expect(getProfile({ client })).rejects.toThrow();
});
