import type { Prediction } from '@data/api/generated/types.gen';

import type { Side } from './match';

export const MAX_GOALS = 20;
/** Only for wording and colour. The server computes all points. */
export const EXACT_HIT_POINTS = 3;
export const RESULT_HIT_POINTS = 1;

export type PredictedScore = Pick<Prediction, 'homeGoals' | 'awayGoals'>;

/** The first step on an empty prediction fills both sides. */
export function stepScore(
  score: PredictedScore | undefined,
  side: Side,
  step: number,
): PredictedScore {
  const next = { homeGoals: score?.homeGoals ?? 0, awayGoals: score?.awayGoals ?? 0 };
  next[`${side}Goals`] = Math.min(Math.max(next[`${side}Goals`] + step, 0), MAX_GOALS);
  return next;
}

export function isSameScore(first: PredictedScore, second: PredictedScore | undefined): boolean {
  return first.homeGoals === second?.homeGoals && first.awayGoals === second.awayGoals;
}
