import type { Match, Stage } from '@data/api/generated/types.gen';

import { isFinished } from './match';
import { KNOCKOUT_STAGES } from './schedule';

export type BracketRound = { stage: Stage; matches: Match[] };

/**
 * Returns the rounds that lead to the final. Matches whose winners meet are adjacent, and
 * matches without a known next match come last.
 */
export function buildBracketRounds(matches: Match[]): BracketRound[] {
  const rounds: BracketRound[] = [];
  for (const stage of KNOCKOUT_STAGES.filter(name => name !== 'third').reverse()) {
    const nextIds = rounds[0]?.matches.map(match => match.providerId) ?? [];
    const getNextIndex = (match: Match): number => {
      const index = nextIds.findIndex(id => id === match.nextMatchProviderId);
      return index === -1 ? nextIds.length : index;
    };
    const roundMatches = matches
      .filter(match => match.stage === stage && match.status !== 'cancelled')
      .sort((first, second) => getNextIndex(first) - getNextIndex(second));
    if (roundMatches.length > 0) {
      rounds.unshift({ stage, matches: roundMatches });
    }
  }
  return rounds;
}

/** The first round that has a match to finish, or else the last round. */
export function findCurrentRoundIndex(rounds: BracketRound[]): number {
  const index = rounds.findIndex(round => !round.matches.every(isFinished));
  return index === -1 ? rounds.length - 1 : index;
}
