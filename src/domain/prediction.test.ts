import { stepScore } from './prediction';

test.each([
  [undefined, 'home', -1, { homeGoals: 0, awayGoals: 0 }],
  [undefined, 'home', 1, { homeGoals: 1, awayGoals: 0 }],
  [undefined, 'away', 1, { homeGoals: 0, awayGoals: 1 }],
  [{ homeGoals: 2, awayGoals: 1 }, 'away', -1, { homeGoals: 2, awayGoals: 0 }],
  [{ homeGoals: 20, awayGoals: 1 }, 'home', 1, { homeGoals: 20, awayGoals: 1 }],
])('stepping %j on the %s side by %d gives %j', (score, side, step, expected) => {
  expect(stepScore(score, side, step)).toEqual(expected);
});
