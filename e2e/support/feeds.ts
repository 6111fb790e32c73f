import { execFileSync } from 'node:child_process';

import { PYTHON_PATH, SERVER_OPTIONS } from './testServer';

/** `fixture` is "JPN-ESP", and also serves as the match's providerId. */
export function buildMatch(fixture, minutesUntilKickoff, overrides = {}) {
  const [homeTeam, awayTeam] = fixture.split('-');
  return {
    providerId: fixture,
    stage: 'group',
    groupCode: 'E',
    homeTeam,
    awayTeam,
    kickoffUtc: new Date(Date.now() + minutesUntilKickoff * 60_000).toISOString(),
    venue: 'Khalifa International Stadium',
    status: 'scheduled',
    ...overrides,
  };
}

export function buildLiveMatch(fixture, homeScore, awayScore, goals = []) {
  return buildMatch(fixture, -75, { status: 'live', minute: 59, homeScore, awayScore, goals });
}

export function buildFinishedMatch(fixture, homeScore, awayScore, minutesAgo = 120) {
  return buildMatch(fixture, -minutesAgo, { status: 'finished', homeScore, awayScore });
}

export function buildGoal(team, minute, scorer) {
  return { providerId: `${team}-${minute}`, team, minute, scorer };
}

export function buildFeed(...matches) {
  const teamCodes = new Set(
    matches.flatMap(match => [match.homeTeam, match.awayTeam]).filter(Boolean),
  );
  return {
    tournament: { id: 'world-cup-2022', name: 'World Cup 2022', tieBreak: 'goalDifference' },
    teams: [...teamCodes].map(shortCode => ({ shortCode, name: shortCode, groupCode: 'E' })),
    matches,
  };
}

/** The 2022 World Cup as it stood at `tournamentTime`, with its kickoffs moved to around now. */
export function buildReplayFeed(tournamentTime) {
  return JSON.parse(
    execFileSync(
      PYTHON_PATH,
      ['-m', 'dev', 'print-feed', tournamentTime],
      SERVER_OPTIONS,
    ).toString(),
  );
}
