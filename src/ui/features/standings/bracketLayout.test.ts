import { buildMatch } from '@dev/testing/builders';

import { computeBracketLayout } from './bracketLayout';

const SIZE = { cardWidth: 100, cardHeight: 88 };
const ROUNDS = [
  {
    stage: 'sf',
    matches: [buildMatch('ARG-CRO', { nextMatchProviderId: 'ARG-FRA' }), buildMatch('FRA-MAR')],
  },
  { stage: 'final', matches: [buildMatch('ARG-FRA')] },
];

test('centres a match between the two before it', () => {
  expect(computeBracketLayout(ROUNDS, 0, SIZE).cards.map(card => card.top)).toEqual([0, 100, 50]);
});

test('moves a later round to the top once it is the first visible', () => {
  expect(computeBracketLayout(ROUNDS, 1, SIZE).cards.at(-1).top).toBe(0);
});

test('connects only a match that names its next match', () => {
  expect(computeBracketLayout(ROUNDS, 0, SIZE).connectors).toEqual([
    { matchId: 'ARG-CRO', left: 100, startY: 44, endY: 94 },
  ]);
});
