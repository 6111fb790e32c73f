import { screen } from '@testing-library/react-native';

import { advanceTime, getButtonLabels, pressControl } from '@dev/testing/actions';
import { buildProfile, buildShootoutFinal } from '@dev/testing/builders';
import { renderApp } from '@dev/testing/renderApp';
import { respondWithMatches } from '@dev/testing/stubApi';

const STANDING = {
  groupCode: 'E',
  teamId: 'JPN',
  position: 1,
  played: 3,
  won: 2,
  drawn: 0,
  lost: 1,
  goalsFor: 4,
  goalsAgainst: 3,
  points: 6,
  isQualified: true,
};

let phone;

beforeEach(async () => {
  phone = await renderApp({
    link: 'standings',
    isSignedIn: true,
    responses: {
      'GET /standings': { standings: [STANDING] },
      'GET /matches': respondWithMatches(buildShootoutFinal()),
      'GET /me': buildProfile({ favouriteTeamId: 'JPN' }),
    },
  });
});

test('describes a row, its qualification and the favourite in words', () => {
  const label =
    '1. Japan: played 3, won 2, drawn 0, lost 1, goals for 4, goals against 3, points 6, Through to the knockout stage, Favourite team';

  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

test('shows the goal difference with its sign', () => {
  expect(screen.getByText('+1')).toBeOnTheScreen();
});

test('the Knockout tab shows the bracket', async () => {
  await pressControl('radio', 'Knockout');

  expect(getButtonLabels(/Argentina/)).toEqual([
    'Argentina 3–3 France, After penalties, Argentina win 4–2 on penalties',
  ]);
});

test('a corrected result refreshes the table', async () => {
  phone.api.responses['GET /matches'] = respondWithMatches({
    ...buildShootoutFinal(),
    homeScore: 4,
  });
  phone.api.responses['GET /standings'] = { standings: [{ ...STANDING, goalsFor: 5 }] };

  await advanceTime(60_000);

  expect(screen.getByText('+2')).toBeOnTheScreen();
});
