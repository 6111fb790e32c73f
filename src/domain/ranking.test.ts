import { getOutcomePercentages, getTopPercent } from './ranking';

test.each([
  [1, 1_000_000, 1],
  [212, 5004, 5],
  [1, 2, 50],
  [2, 3, null],
  [null, 2, null],
])('the top percentage of rank %s of %d is %s', (rank, playerCount, expected) => {
  expect(getTopPercent(rank, playerCount)).toBe(expected);
});

test.each([
  [
    { home: 1, draw: 1, away: 1 },
    { home: 33, draw: 34, away: 33 },
  ],
  [
    { home: 1, draw: 0, away: 7 },
    { home: 13, draw: 0, away: 87 },
  ],
])('the percentages of %j add up to 100', (counts, expected) => {
  expect(getOutcomePercentages(counts)).toEqual(expected);
});
