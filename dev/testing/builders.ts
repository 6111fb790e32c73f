import { DEFAULT_PREFERENCES } from '@domain/preferences';

/** 13:00 on Thursday in the test phone's zone, Europe/Amsterdam. */
export const NOW = '2022-12-01T12:00:00Z';

export function buildTimestamp(minutesFromNow) {
  return new Date(Date.parse(NOW) + minutesFromNow * 60_000).toISOString();
}

/** `fixture` is "JPN-ESP", and also serves as the match's id. */
export function buildMatch(fixture = 'JPN-ESP', overrides = {}) {
  const [homeTeamId, awayTeamId] = fixture.split('-');
  return {
    id: fixture,
    providerId: fixture,
    stage: 'group',
    groupCode: 'E',
    homeTeamId,
    awayTeamId,
    kickoffUtc: '2022-12-01T19:00:00Z',
    venue: 'Khalifa International Stadium',
    status: 'scheduled',
    homeScore: null,
    awayScore: null,
    minute: null,
    stoppageMinute: null,
    hasExtraTime: false,
    homeShootoutScore: null,
    awayShootoutScore: null,
    nextMatchProviderId: null,
    updatedAt: NOW,
    goals: [],
    ...overrides,
  };
}

export function buildLiveMatch(fixture = 'JPN-ESP', overrides = {}) {
  return buildMatch(fixture, {
    status: 'live',
    kickoffUtc: buildTimestamp(-75),
    minute: 59,
    homeScore: 2,
    awayScore: 1,
    ...overrides,
  });
}

export function buildFinishedMatch(fixture = 'JPN-ESP', overrides = {}) {
  return buildLiveMatch(fixture, { status: 'finished', minute: null, ...overrides });
}

export function buildShootoutFinal() {
  return buildFinishedMatch('ARG-FRA', {
    stage: 'final',
    homeScore: 3,
    awayScore: 3,
    homeShootoutScore: 4,
    awayShootoutScore: 2,
  });
}

export function buildGoal(overrides = {}) {
  return {
    id: 'goal',
    teamId: 'JPN',
    minute: 51,
    stoppageMinute: null,
    scorer: 'Ao Tanaka',
    ownGoal: false,
    isPenalty: false,
    ...overrides,
  };
}

export function buildMatchList(matches, overrides = {}) {
  const serverTime = new Date().toISOString();
  return {
    matches,
    cursor: 'cursor-1',
    tournamentName: 'World Cup 2022',
    feedUpdatedAt: serverTime,
    isScoringPending: false,
    serverTime,
    ...overrides,
  };
}

export function buildPrediction(homeGoals, awayGoals, overrides = {}) {
  return { matchId: 'JPN-ESP', homeGoals, awayGoals, points: null, livePoints: null, ...overrides };
}

export function buildTokens(userId = 'robin', generation = 1) {
  return {
    userId,
    accessToken: `${userId}-access-${generation}`,
    refreshToken: `${userId}-refresh-${generation}`,
  };
}

export function buildProfile(overrides = {}) {
  return {
    ...DEFAULT_PREFERENCES,
    id: 'robin',
    displayName: 'Robin',
    email: 'robin@example.com',
    hasPassword: false,
    ...overrides,
  };
}

export function buildChallenge(overrides = {}) {
  return {
    points: 38,
    exactHits: 7,
    resultHits: 17,
    predictedCount: 46,
    matchCount: 52,
    globalRank: 212,
    playerCount: 5004,
    parties: [],
    invitations: [],
    ...overrides,
  };
}

export function buildChallengeParty(overrides = {}) {
  return {
    id: 'office',
    name: 'Third Floor',
    isOwner: true,
    rank: 2,
    memberCount: 14,
    bestOpponentName: 'Lucía',
    bestOpponentPoints: 41,
    ...overrides,
  };
}

export function buildParty(overrides = {}) {
  return {
    id: 'office',
    name: 'Third Floor',
    ownerId: 'robin',
    memberCount: 2,
    memberLimit: 50,
    joinCode: null,
    ...overrides,
  };
}

export function buildRankingRow(displayName, rank, points, overrides = {}) {
  return {
    userId: displayName.toLowerCase(),
    displayName,
    rank,
    points,
    exactHits: 0,
    resultHits: points,
    livePoints: 0,
    liveRank: rank,
    ...overrides,
  };
}

export function buildAlert(type, overrides = {}) {
  const { id: matchId, homeTeamId, awayTeamId, kickoffUtc } = buildMatch();
  return {
    key: `${type}-1`,
    type,
    matchId,
    homeTeamId,
    awayTeamId,
    kickoffUtc,
    homeScore: 2,
    awayScore: 1,
    homeShootoutScore: null,
    awayShootoutScore: null,
    goal: type.startsWith('goal') ? buildGoal() : null,
    dueAt: NOW,
    expiresAt: buildTimestamp(10),
    ...overrides,
  };
}
