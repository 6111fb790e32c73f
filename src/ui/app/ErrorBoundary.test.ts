import { getButtonLabels } from '@dev/testing/actions';
import { buildMatch } from '@dev/testing/builders';
import { renderApp } from '@dev/testing/renderApp';
import { respondWithMatches } from '@dev/testing/stubApi';

test('replaces a crashed screen with a retry', async () => {
  console.error.mockImplementation(() => {});
  const malformedMatch = buildMatch('JPN-ESP', { goals: null });

  await renderApp({
    link: 'match/JPN-ESP',
    responses: { 'GET /matches': respondWithMatches(malformedMatch) },
  });

  console.error.mockClear();
  expect(getButtonLabels(/./)).toEqual(['Try again']);
});
