import type { SessionStore } from '@data/stores/sessionStore';
import type { AppServices } from '@domain/services';
import { SECOND_MS } from '@domain/time';

import { ApiError, hasErrorCode } from './ApiError';
import { type Client, createClient } from './generated/client';
import { refreshTokens } from './generated/sdk.gen';
import type { ErrorResponse, Tokens } from './generated/types.gen';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

/** Adds the timeout, the bearer token and its silent refresh to the generated client. */
export function createApiClient(
  { apiUrl, fetch }: Pick<AppServices, 'apiUrl' | 'fetch'>,
  session: SessionStore,
): Client {
  let pendingRefresh: Promise<void> | undefined;

  const client = createClient({
    baseUrl: apiUrl,
    throwOnError: true,
    parseAs: 'json',
    responseValidator: rejectEmptyBody,
    auth: () => session.getTokens()?.accessToken,
    // The generated client always passes one Request.
    fetch: request => fetchWithRefresh(request as Request),
  });
  client.interceptors.error.use((error, response) =>
    response && isErrorResponse(error) ? new ApiError(error, response) : error,
  );

  function fetchWithTimeout(request: Request): Promise<Response> {
    return fetch(request, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
  }

  async function fetchWithRefresh(request: Request): Promise<Response> {
    const sentTokens = request.headers.has('Authorization') ? session.getTokens() : null;
    const response = await fetchWithTimeout(request.clone());
    if (response.status !== 401 || !sentTokens) {
      return response;
    }

    if (session.getTokens() === sentTokens) {
      pendingRefresh ??= refreshSession(sentTokens).finally(() => (pendingRefresh = undefined));
      await pendingRefresh;
    }
    const currentTokens = session.getTokens();
    if (currentTokens?.userId !== sentTokens.userId) {
      return response;
    }
    request.headers.set('Authorization', `Bearer ${currentTokens.accessToken}`);
    return fetchWithTimeout(request);
  }

  async function refreshSession(expiredTokens: Tokens): Promise<void> {
    const body = { refreshToken: expiredTokens.refreshToken };
    const tokens = await refreshTokens({ client, body }).catch((error: unknown) => {
      if (hasErrorCode(error, 'invalid_token')) {
        return null;
      }
      throw error;
    });
    // The user may have signed out during the refresh.
    if (session.getTokens() === expiredTokens) {
      await session.setTokens(tokens);
    }
  }

  return client;
}

/** On Android a connection lost after the headers yields an empty body, which parses as `{}`. */
async function rejectEmptyBody(body: unknown): Promise<void> {
  if (Object.keys(body ?? {}).length === 0) {
    throw new Error('The response body is empty');
  }
}

function isErrorResponse(value: unknown): value is ErrorResponse {
  return typeof value === 'object' && value !== null && 'code' in value && 'message' in value;
}
