import type { Match } from '@data/api/generated/types.gen';

export type Side = 'home' | 'away';

export const SIDES: Side[] = ['home', 'away'];

export type MatchScore = Pick<
  Match,
  | 'homeTeamId'
  | 'awayTeamId'
  | 'homeScore'
  | 'awayScore'
  | 'homeShootoutScore'
  | 'awayShootoutScore'
>;

export function isLive(match: Match): boolean {
  return match.status === 'live' || match.status === 'halftime';
}

export function isFinished(match: Match): boolean {
  return match.status === 'finished';
}

export function hasStarted(match: Match): boolean {
  return isLive(match) || isFinished(match);
}

export function areTeamsKnown(match: Match): boolean {
  return match.homeTeamId !== null && match.awayTeamId !== null;
}

export function isAwaitingScore(match: Match, nowMs: number): boolean {
  return match.status === 'scheduled' && Date.parse(match.kickoffUtc) <= nowMs;
}

export function isInPlay(match: Match, nowMs: number): boolean {
  return isLive(match) || isAwaitingScore(match, nowMs);
}

export function isUpcoming(match: Match, nowMs: number): boolean {
  const isUnstarted = match.status === 'scheduled' || match.status === 'postponed';
  return isUnstarted && nowMs < Date.parse(match.kickoffUtc);
}

export function isOpen(match: Match, nowMs: number): boolean {
  return isUpcoming(match, nowMs) && areTeamsKnown(match);
}

/** Counts a shoot-out. Returns null for a draw or a match without a score. */
export function getWinningSide(match: MatchScore): Side | null {
  const goalDifference = (match.homeScore ?? 0) - (match.awayScore ?? 0);
  const difference =
    goalDifference || (match.homeShootoutScore ?? 0) - (match.awayShootoutScore ?? 0);
  if (difference === 0) {
    return null;
  }
  return difference > 0 ? 'home' : 'away';
}

export function formatMinute(minute: number, stoppageMinute: number | null): string {
  return stoppageMinute ? `${minute}+${stoppageMinute}′` : `${minute}′`;
}

export function formatScore(homeGoals: number | null, awayGoals: number | null): string {
  return `${homeGoals ?? ''}–${awayGoals ?? ''}`;
}

/** For the condensed typeface, in which an unspaced score is hard to read. */
export function formatSpacedScore(homeGoals: number | null, awayGoals: number | null): string {
  return `${homeGoals} – ${awayGoals}`;
}

export function formatMatchScore(match: Match): string | undefined {
  return hasStarted(match) && match.homeScore !== null
    ? formatSpacedScore(match.homeScore, match.awayScore)
    : undefined;
}
