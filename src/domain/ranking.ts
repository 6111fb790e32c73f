import type { OutcomeCounts, PartyLeaderboardRow } from '@data/api/generated/types.gen';

/** Rank 212 of 5,004 players is in the top 5%. Null without a rank, and in the lower half. */
export function getTopPercent(rank: number | null, playerCount: number): number | null {
  return rank !== null && rank <= playerCount / 2 ? Math.ceil((100 * rank) / playerCount) : null;
}

/** Shows the server's live rank and live points as each row's rank and total. */
export function applyLiveRanking(rows: PartyLeaderboardRow[]): PartyLeaderboardRow[] {
  return rows
    .map(row => ({ ...row, rank: row.liveRank, points: row.points + row.livePoints }))
    .sort((first, second) => (first.rank ?? 0) - (second.rank ?? 0));
}

/** Whole percentages that add up to 100. `counts` must not be all zero. */
export function getOutcomePercentages(counts: OutcomeCounts): OutcomeCounts {
  const total = counts.home + counts.draw + counts.away;
  const home = Math.round((100 * counts.home) / total);
  const homeOrDraw = Math.round((100 * (counts.home + counts.draw)) / total);
  return { home, draw: homeOrDraw - home, away: 100 - homeOrDraw };
}
