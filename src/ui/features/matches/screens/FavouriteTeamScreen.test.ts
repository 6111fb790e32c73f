import { screen } from '@testing-library/react-native';

import { getButtonLabels, pressButtons, pressControl } from '@dev/testing/actions';
import { buildFinishedMatch, buildMatch } from '@dev/testing/builders';
import { renderApp } from '@dev/testing/renderApp';
import { respondWithMatches } from '@dev/testing/stubApi';

beforeEach(async () => {
  const matches = [
    buildFinishedMatch('GER-JPN'),
    buildFinishedMatch('ESP-CRC'),
    buildMatch('JPN-ESP'),
    buildMatch('CRC-GER'),
  ];
  await renderApp({ link: 'team', responses: { 'GET /matches': respondWithMatches(...matches) } });
  await pressButtons('Choose team');
  await pressControl('radio', 'Japan');
});

test('lists only the chosen team’s matches', () => {
  expect(getButtonLabels(/Today/)).toEqual([
    'Japan against Spain, 20:00, Today, Predict',
    'Germany 2–1 Japan, Today',
  ]);
});

test('counts goals from the team’s side', () => {
  expect(screen.getByLabelText('Goals, 1–2')).toBeOnTheScreen();
});
