import { screen } from '@testing-library/react-native';

import { renderApp } from '@dev/testing/renderApp';

test.each([
  ['reading text doubles', 'Group E', { fontSize: 26, lineHeight: 36 }],
  ['a badge stops at its limit', 'Predict', { fontSize: 18, lineHeight: 24 }],
])('at 200%% text size %s', async (_description, text, expectedStyle) => {
  await renderApp({ fontScale: 2 });

  expect(screen.getByText(text)).toHaveStyle(expectedStyle);
});
