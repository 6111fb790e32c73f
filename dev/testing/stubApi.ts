import {
  buildChallenge,
  buildMatch,
  buildMatchList,
  buildParty,
  buildProfile,
  buildRankingRow,
  buildTokens,
} from './builders';

function buildDefaultResponses() {
  return {
    'GET /matches': respondWithMatches(buildMatch()),
    'GET /teams': { teams: ['CIV', 'ESP', 'JPN'].map(id => ({ id, name: id })) },
    'GET /standings': { standings: [] },
    'PUT /device': respondWithNoContent,
    'GET /device/kickoff-alerts': { alerts: [] },
    'GET /me': buildProfile(),
    'GET /me/challenge': buildChallenge(),
    'GET /predictions': { predictions: [] },
    'GET /parties/office': buildParty(),
    'GET /parties/office/leaderboard': {
      rows: [buildRankingRow('Daan', 1, 41), buildRankingRow('Robin', 2, 38)],
    },
    'GET /parties/office/invites': { invitations: [], rejected: [] },
    'POST /auth/code/request': respondWithNoContent,
    'POST /auth/password': buildTokens(),
    'POST /auth/sign-out': respondWithNoContent,
  };
}

/**
 * A `fetch` with canned responses, keyed by request line. A response is a JSON body, or a
 * function of the request that returns a body or a Response.
 */
export function createStubApi(overrides = {}) {
  const responses = { ...buildDefaultResponses(), ...overrides };
  const requests = [];

  async function fetch(request, { signal }) {
    const [path, query] = request.url.replace('https://api.test', '').split('?');
    const text = await request.text();
    const record = {
      line: `${request.method} ${path}`,
      query,
      authorization: request.headers.get('Authorization'),
      body: text ? JSON.parse(text) : undefined,
      signal,
    };
    requests.push(record);

    const stub = responses[record.line] ?? respondWithError(404, 'not_found');
    const result = typeof stub === 'function' ? await stub(record) : stub;
    return result instanceof Response ? result : Response.json(result);
  }

  const getRequests = line => requests.filter(request => request.line === line);
  return {
    fetch,
    responses,
    getRequests,
    getBodies: line => getRequests(line).map(request => request.body),
  };
}

export function respondWithError(status, code, headers = {}) {
  return () => Response.json({ code, message: code }, { status, headers });
}

export function respondWithNoContent() {
  return new Response(null, { status: 204 });
}

export function respondWithMatches(...matches) {
  return () => buildMatchList(matches);
}

/** Accepts only the access token of a refresh. */
export function respondAfterRefresh(body) {
  return request =>
    request.authorization.endsWith('access-2') ? body : respondWithError(401, 'invalid_token')();
}

export function failToConnect() {
  throw new TypeError('Network request failed');
}

export function hangUntilAborted({ signal }) {
  return new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(signal.reason)),
  );
}
