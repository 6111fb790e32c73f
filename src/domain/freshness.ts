import type { Match, MatchList } from '@data/api/generated/types.gen';

import { isInPlay } from './match';
import { MINUTE_MS, SECOND_MS } from './time';

export const FAST_POLL_INTERVAL_MS = 10 * SECOND_MS;
export const SLOW_POLL_INTERVAL_MS = 60 * SECOND_MS;
const SCORING_POLL_INTERVAL_MS = 2 * SECOND_MS;
const FAST_POLL_LEAD_MS = 5 * MINUTE_MS;
const MAX_FEED_AGE_MS = 5 * MINUTE_MS;

export function getPollIntervalMs(
  matches: Match[],
  isScoringPending: boolean,
  nowMs: number,
): number {
  if (isScoringPending) {
    return SCORING_POLL_INTERVAL_MS;
  }
  const isPlayImminent = matches.some(match => isInPlay(match, nowMs + FAST_POLL_LEAD_MS));
  return isPlayImminent ? FAST_POLL_INTERVAL_MS : SLOW_POLL_INTERVAL_MS;
}

/** Compares with `serverTime`, so that an old cached response does not count as a stale feed. */
export function isFeedStale({ matches, feedUpdatedAt, serverTime }: MatchList): boolean {
  const nowMs = Date.parse(serverTime);
  const isOld = feedUpdatedAt !== null && nowMs - Date.parse(feedUpdatedAt) > MAX_FEED_AGE_MS;
  return isOld && (matches ?? []).some(match => isInPlay(match, nowMs));
}

/** Whether anything differs that points or standings depend on. The match minute does not count. */
export function haveMatchesChanged(previous: Match[], next: Match[]): boolean {
  const fields: (keyof Match)[] = [
    'id',
    'status',
    'kickoffUtc',
    'homeTeamId',
    'awayTeamId',
    'homeScore',
    'awayScore',
  ];
  return JSON.stringify(previous, fields) !== JSON.stringify(next, fields);
}
