import type { Match, Stage } from '@data/api/generated/types.gen';

import { getWinningSide, isFinished, isInPlay, isUpcoming } from './match';
import { DAY_MS } from './time';

export const KNOCKOUT_STAGES: Stage[] = ['r32', 'r16', 'qf', 'sf', 'third', 'final'];

const MIN_UPCOMING_COUNT = 4;

type NowSelection = {
  inPlay: Match[];
  /** Set when no match is in play or due within 24 hours. */
  countdownMatch: Match | undefined;
  upcoming: Match[];
  decidedFinal: Match | undefined;
};

/** `matches` must be in kickoff order. */
export function selectNowMatches(matches: Match[], nowMs: number): NowSelection {
  const inPlay = matches.filter(match => isInPlay(match, nowMs));
  const future = matches.filter(match => match.status === 'scheduled' && isUpcoming(match, nowMs));
  const dueCount = future.filter(match => Date.parse(match.kickoffUtc) <= nowMs + DAY_MS).length;
  const countdownMatch = inPlay.length + dueCount === 0 ? future.shift() : undefined;
  return {
    inPlay,
    countdownMatch,
    upcoming: future.slice(0, Math.max(dueCount, MIN_UPCOMING_COUNT)),
    decidedFinal: matches.find(
      match => match.stage === 'final' && isFinished(match) && getWinningSide(match),
    ),
  };
}

/**
 * Returns the latest instant up to `nowMs` at which a match kicked off or became due. Selecting
 * matches at that instant gives the same result as at `nowMs`.
 */
export function getLastScheduleChangeMs(matches: Match[], nowMs: number): number {
  const kickoffTimes = matches.map(match => Date.parse(match.kickoffUtc));
  const changeTimes = kickoffTimes.flatMap(kickoffMs => [kickoffMs - DAY_MS, kickoffMs]);
  return Math.max(0, ...changeTimes.filter(changeMs => changeMs <= nowMs));
}

/** Newest first. */
export function selectResults(matches: Match[]): Match[] {
  return matches.filter(isFinished).reverse();
}

export function selectTeamMatches(matches: Match[], teamId: string | null): Match[] {
  return matches.filter(match => match.homeTeamId === teamId || match.awayTeamId === teamId);
}

export function countTeamGoals(
  matches: Match[],
  teamId: string,
): { scored: number; conceded: number } {
  const goals = { scored: 0, conceded: 0 };
  for (const match of selectTeamMatches(matches, teamId)) {
    const isHomeTeam = match.homeTeamId === teamId;
    goals.scored += (isHomeTeam ? match.homeScore : match.awayScore) ?? 0;
    goals.conceded += (isHomeTeam ? match.awayScore : match.homeScore) ?? 0;
  }
  return goals;
}

/** One group or one knockout round. */
export type StageFilter = Pick<Match, 'stage' | 'groupCode'>;

export function getStageKey({ stage, groupCode }: StageFilter): string {
  return stage === 'group' ? `group-${groupCode}` : stage;
}

export function listStageFilters(matches: Match[]): StageFilter[] {
  const groupMatches = matches.filter(match => match.stage === 'group');
  const groupCodes = [...new Set(groupMatches.map(match => match.groupCode))].sort();
  const stages = KNOCKOUT_STAGES.filter(stage => matches.some(match => match.stage === stage));
  return [
    ...groupCodes.map((groupCode): StageFilter => ({ stage: 'group', groupCode })),
    ...stages.map(stage => ({ stage, groupCode: null })),
  ];
}
