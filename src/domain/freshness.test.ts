import {
  buildFinishedMatch,
  buildLiveMatch,
  buildMatch,
  buildMatchList,
  buildTimestamp,
  NOW,
} from '@dev/testing/builders';

import { getPollIntervalMs, haveMatchesChanged, isFeedStale } from './freshness';

test.each([
  ['a live match', buildLiveMatch(), 10_000],
  ['a kickoff in 5 minutes', buildMatch('JPN-ESP', { kickoffUtc: buildTimestamp(5) }), 10_000],
  ['a kickoff in 6 minutes', buildMatch('JPN-ESP', { kickoffUtc: buildTimestamp(6) }), 60_000],
  ['a finished match', buildFinishedMatch(), 60_000],
])('chooses the polling interval for %s', (_description, match, expectedMs) => {
  expect(getPollIntervalMs([match], false, Date.parse(NOW))).toBe(expectedMs);
});

test.each([
  ['live', 5, false],
  ['live', 6, true],
  ['scheduled', 6, true],
  ['finished', 600, false],
])(
  'a %s match past kickoff with a feed %d minutes old is stale: %s',
  (status, ageMinutes, expected) => {
    const matchList = buildMatchList([buildLiveMatch('JPN-ESP', { status })], {
      feedUpdatedAt: buildTimestamp(-ageMinutes),
    });

    expect(isFeedStale(matchList)).toBe(expected);
  },
);

test.each([
  [{ minute: 60 }, false],
  [{ homeScore: 3 }, true],
  [{ status: 'finished' }, true],
])('the change %j refreshes points and standings: %s', (change, expected) => {
  expect(haveMatchesChanged([buildLiveMatch()], [buildLiveMatch('JPN-ESP', change)])).toBe(
    expected,
  );
});
