import { buildMatch } from '@dev/testing/builders';

import { findCurrentRoundIndex, buildBracketRounds } from './bracket';

function buildKnockoutMatch(providerId, stage, nextMatchProviderId = null) {
  return buildMatch('JPN-ESP', { providerId, stage, nextMatchProviderId });
}

test('lists the rounds that exist, without groups and third place', () => {
  const matches = ['group', 'final', 'third', 'r32'].map(stage => buildKnockoutMatch(stage, stage));

  expect(buildBracketRounds(matches).map(round => round.stage)).toEqual(['r32', 'final']);
});

test('puts matches whose winners meet next to each other', () => {
  const matches = [
    buildKnockoutMatch('unlinked', 'qf'),
    buildKnockoutMatch('a', 'qf', 'sf-2'),
    buildKnockoutMatch('b', 'qf', 'sf-1'),
    buildKnockoutMatch('c', 'qf', 'sf-1'),
    buildKnockoutMatch('sf-1', 'sf'),
    buildKnockoutMatch('sf-2', 'sf'),
  ];

  const [quarterFinals] = buildBracketRounds(matches);

  expect(quarterFinals.matches.map(match => match.providerId)).toEqual(['b', 'c', 'a', 'unlinked']);
});

test.each([
  ['live', 'scheduled', 0],
  ['finished', 'scheduled', 1],
  ['finished', 'finished', 1],
])(
  'with a %s semi-final and a %s final, the current round is %d',
  (semiFinalStatus, finalStatus, expectedIndex) => {
    const rounds = buildBracketRounds([
      buildMatch('ARG-CRO', { stage: 'sf', status: semiFinalStatus }),
      buildMatch('ARG-FRA', { stage: 'final', status: finalStatus }),
    ]);

    expect(findCurrentRoundIndex(rounds)).toBe(expectedIndex);
  },
);
