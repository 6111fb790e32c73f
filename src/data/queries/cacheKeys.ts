import type { QueryKey } from '@tanstack/react-query';

type UserId = string | null;

export const cacheKeys = {
  matches: ['matches'],
  teams: ['teams'],
  standings: ['standings'],
  kickoffAlerts: ['kickoffAlerts'],
  notificationPermission: ['notificationPermission'],

  /** The prefix of all private data. */
  user: (userId: UserId): QueryKey => ['user', userId],
  profile: (userId: UserId): QueryKey => [...cacheKeys.user(userId), 'profile'],
  /** The prefix of everything that changes with a score or a membership. */
  game: (userId: UserId): QueryKey => [...cacheKeys.user(userId), 'game'],
  predictions: (userId: UserId): QueryKey => [...cacheKeys.game(userId), 'predictions'],
  challenge: (userId: UserId): QueryKey => [...cacheKeys.game(userId), 'challenge'],
  globalLeaderboard: (userId: UserId): QueryKey => [...cacheKeys.game(userId), 'globalLeaderboard'],
  matchPredictions: (userId: UserId, matchId: string): QueryKey => [
    ...cacheKeys.game(userId),
    'match',
    matchId,
  ],
  party: (userId: UserId, partyId: string): QueryKey => [
    ...cacheKeys.game(userId),
    'party',
    partyId,
  ],
  leaderboard: (userId: UserId, partyId: string): QueryKey => [
    ...cacheKeys.party(userId, partyId),
    'rows',
  ],
  invitations: (userId: UserId, partyId: string): QueryKey => [
    ...cacheKeys.party(userId, partyId),
    'invites',
  ],
  memberPredictions: (userId: UserId, partyId: string, memberId: string): QueryKey => [
    ...cacheKeys.party(userId, partyId),
    'member',
    memberId,
  ],
};

/** Null for a key that belongs to no user. */
export function getKeyUserId([scope, userId]: QueryKey): UserId {
  return scope === 'user' && typeof userId === 'string' ? userId : null;
}
