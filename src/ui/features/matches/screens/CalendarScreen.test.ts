import { screen } from '@testing-library/react-native';

import { getButtonLabels, pressControl } from '@dev/testing/actions';
import { buildMatch } from '@dev/testing/builders';
import { renderApp } from '@dev/testing/renderApp';
import { respondWithMatches } from '@dev/testing/stubApi';

const MATCHES = [
  buildMatch('ENG-GHA', { groupCode: 'L' }),
  buildMatch('JPN-ESP', { kickoffUtc: '2022-12-01T23:30:00Z' }),
  buildMatch('NED-USA', { stage: 'r32', groupCode: null, kickoffUtc: '2022-12-06T15:00:00Z' }),
];

let phone;

beforeEach(async () => {
  phone = await renderApp({
    link: 'calendar',
    responses: { 'GET /matches': respondWithMatches(...MATCHES) },
  });
});

test('groups matches by local date', () => {
  expect(screen.getAllByRole('heading').map(heading => heading.props.children)).toEqual([
    'Calendar',
    'Today · Thu 1 Dec',
    'Tomorrow · Fri 2 Dec',
    'Tue 6 Dec',
  ]);
});

test('offers only the groups and stages that exist', () => {
  expect(screen.getAllByRole('radio').map(chip => chip.props.accessibilityLabel)).toEqual([
    'All',
    'Group E',
    'Group L',
    'Round of 32',
  ]);
});

test('filters by stage', async () => {
  await pressControl('radio', 'Group L');

  expect(getButtonLabels(/against/)).toEqual(['England against Ghana, 20:00, Group L, Predict']);
});

test('follows a new time zone on foreground', async () => {
  phone.deviceLocale.timeZone = 'America/New_York';

  await phone.returnToForeground();

  expect(getButtonLabels(/England/)).toEqual(['England against Ghana, 14:00, Group L, Predict']);
});
