import { listRenderedLabels, RENDER_SCENARIOS } from '@dev/testing/renderScenarios';

test.each([
  ['an unchanged poll', []],
  ['a goal', ['Japan 3–1 Spain, LIVE 59′, Group E · 11:45']],
  ['a minute of the countdown', ['Starts in 2 d 1 h']],
  ['a tap in Predict Batch', ['Japan', 'Spain']],
])('%s renders only %j again', async (scenarioName, expectedLabels) => {
  const causeUpdate = await RENDER_SCENARIOS[scenarioName]();

  expect(await listRenderedLabels(causeUpdate)).toEqual(expectedLabels);
});
