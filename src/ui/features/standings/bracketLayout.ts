import type { Match } from '@data/api/generated/types.gen';
import type { BracketRound } from '@domain/bracket';

export const BRACKET_COLUMN_GAP = 20;
const ROW_GAP = 12;

type BracketSize = { cardWidth: number; cardHeight: number };
type BracketCard = { match: Match; left: number; top: number };
/** Runs from the right edge of a match to the match in which its winner plays. */
export type BracketConnector = { matchId: string; left: number; startY: number; endY: number };
type BracketLayout = {
  cards: BracketCard[];
  connectors: BracketConnector[];
  width: number;
  height: number;
};

/**
 * Spreads each round over the height of the first visible one, so that later rounds move into
 * view as the user scrolls towards the final.
 */
export function computeBracketLayout(
  rounds: BracketRound[],
  firstVisibleIndex: number,
  { cardWidth, cardHeight }: BracketSize,
): BracketLayout {
  const minRowHeight = cardHeight + ROW_GAP;
  const height =
    minRowHeight * Math.max(...rounds.slice(firstVisibleIndex).map(round => round.matches.length));
  const cards = rounds.flatMap(({ matches }, roundIndex) => {
    const rowHeight = Math.max(minRowHeight, height / matches.length);
    return matches.map((match, index) => ({
      match,
      left: roundIndex * (cardWidth + BRACKET_COLUMN_GAP),
      top: index * rowHeight + (rowHeight - minRowHeight) / 2,
    }));
  });

  const connectors = cards.flatMap(card => {
    const nextCard = cards.find(({ match }) => match.providerId === card.match.nextMatchProviderId);
    if (!nextCard) {
      return [];
    }
    const [startY, endY] = [card.top + cardHeight / 2, nextCard.top + cardHeight / 2];
    return { matchId: card.match.id, left: card.left + cardWidth, startY, endY };
  });
  const width = rounds.length * (cardWidth + BRACKET_COLUMN_GAP) - BRACKET_COLUMN_GAP;
  return { cards, connectors: connectors.filter(({ startY }) => startY < height), width, height };
}
