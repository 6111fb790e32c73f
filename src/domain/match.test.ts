import { buildMatch, NOW } from '@dev/testing/builders';

import { getWinningSide, isOpen } from './match';

const NOW_MS = Date.parse(NOW);

test.each([
  [{ status: 'scheduled' }, true],
  [{ status: 'postponed' }, true],
  [{ status: 'cancelled' }, false],
  [{ status: 'live' }, false],
  [{ awayTeamId: null }, false],
  [{ kickoffUtc: NOW }, false],
])('isOpen for a match with %j is %s', (overrides, expected) => {
  expect(isOpen(buildMatch('JPN-ESP', overrides), NOW_MS)).toBe(expected);
});

test.each([
  [{ homeScore: 2, awayScore: 1 }, 'home'],
  [{ homeScore: 1, awayScore: 1 }, null],
  [{ homeScore: 1, awayScore: 1, homeShootoutScore: 1, awayShootoutScore: 3 }, 'away'],
])('the winning side at %j is %s', (score, expected) => {
  expect(getWinningSide(buildMatch('JPN-CRO', score))).toBe(expected);
});
