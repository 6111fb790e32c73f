import { screen } from '@testing-library/react-native';

import { advanceTime, pressButtons } from './actions';
import { buildLiveMatch, buildMatch, buildMatchList, buildTimestamp } from './builders';
import { renderApp } from './renderApp';
import { respondWithMatches } from './stubApi';

const MATCH_COUNT = 104;

function buildUpcomingMatches(count, minutesUntilFirstKickoff) {
  return Array.from({ length: count }, (_, index) =>
    buildMatch('KOR-POR', {
      id: `match-${index}`,
      kickoffUtc: buildTimestamp(minutesUntilFirstKickoff + index),
    }),
  );
}

/** All matches are due within a day, so that Now mounts a row for each of them. */
async function preparePoll(wrapper, buildNextMatches) {
  const upcoming = buildUpcomingMatches(MATCH_COUNT - 1, 60);
  const phone = await renderApp({
    wrapper,
    isSignedIn: true,
    responses: { 'GET /matches': respondWithMatches(buildLiveMatch(), ...upcoming) },
  });
  phone.api.responses['GET /matches'] = () => buildMatchList(buildNextMatches(upcoming));
  return () => advanceTime(10_000);
}

/** Each scenario starts the app on 104 matches and returns the function that causes its update. */
export const RENDER_SCENARIOS = {
  'an unchanged poll': wrapper => preparePoll(wrapper, () => null),
  'a goal': wrapper =>
    preparePoll(wrapper, upcoming => [buildLiveMatch('JPN-ESP', { homeScore: 3 }), ...upcoming]),
  async 'a minute of the countdown'(wrapper) {
    await renderApp({
      wrapper,
      responses: { 'GET /matches': respondWithMatches(...buildUpcomingMatches(MATCH_COUNT, 3000)) },
    });
    return () => advanceTime(61_000);
  },
  async 'a tap in Predict Batch'(wrapper) {
    const matches = [buildMatch(), ...buildUpcomingMatches(MATCH_COUNT - 1, 3000)];
    await renderApp({
      wrapper,
      isSignedIn: true,
      link: 'predict',
      responses: { 'GET /matches': respondWithMatches(...matches) },
    });
    return () => pressButtons('Increase: Japan');
  },
};

/** Returns the labels of the matches, countdowns and steppers that `causeUpdate` renders again. */
export async function listRenderedLabels(causeUpdate) {
  const listElements = () => [
    ...screen.queryAllByRole('button', { name: /against|\d–\d/ }),
    ...screen.queryAllByRole('timer'),
    ...screen.queryAllByRole('adjustable'),
  ];
  // React keeps an element's props object for as long as it does not render the element again.
  const previousProps = new Set(listElements().map(element => element.props));
  await causeUpdate();
  return listElements()
    .filter(element => !previousProps.has(element.props))
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
}
