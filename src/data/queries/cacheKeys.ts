type UserId = string | null;

export const cacheKeys = {
  matches: ['matches'],
  teams: ['teams'],
  standings: ['standings'],
  kickoffAlerts: ['kickoffAlerts'],
  notificationPermission: ['notificationPermission'],

  /** The prefix of all private data. */
  user: (userId: UserId) => ['user', userId],
  profile: (userId: UserId) => [...cacheKeys.user(userId), 'profile'],
  /** The prefix of everything that changes with a score or a membership. */
  game: (userId: UserId) => [...cacheKeys.user(userId), 'game'],
  predictions: (userId: UserId) => [...cacheKeys.game(userId), 'predictions'],
  challenge: (userId: UserId) => [...cacheKeys.game(userId), 'challenge'],
  globalLeaderboard: (userId: UserId) => [...cacheKeys.game(userId), 'globalLeaderboard'],
  matchPredictions: (userId: UserId, matchId: string) => [
    ...cacheKeys.game(userId),
    'match',
    matchId,
  ],
  party: (userId: UserId, partyId: string) => [...cacheKeys.game(userId), 'party', partyId],
  leaderboard: (userId: UserId, partyId: string) => [...cacheKeys.party(userId, partyId), 'rows'],
  invitations: (userId: UserId, partyId: string) => [
    ...cacheKeys.party(userId, partyId),
    'invites',
  ],
  memberPredictions: (userId: UserId, partyId: string, memberId: string) => [
    ...cacheKeys.party(userId, partyId),
    'member',
    memberId,
  ],
};
