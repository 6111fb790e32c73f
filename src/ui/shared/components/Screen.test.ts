import { screen } from '@testing-library/react-native';

import { buildParty } from '@dev/testing/builders';
import { renderApp } from '@dev/testing/renderApp';

test.each([
  ['Third Floor', 1, 28],
  ['Third Floor', 1.25, 35],
  ['Wednesday Night Five-a-side', 1, 20],
])('sets the title %s at font scale %d in %d dp', async (name, fontScale, expectedFontSize) => {
  await renderApp({
    fontScale,
    isSignedIn: true,
    link: 'party/office',
    responses: { 'GET /parties/office': buildParty({ name }) },
  });

  expect(screen.getByRole('heading', { name })).toHaveStyle({ fontSize: expectedFontSize });
});
