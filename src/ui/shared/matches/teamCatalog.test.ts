import { FLAG_IMAGES } from '@assets/flags/flagImages';

import { TEAM_CATALOG } from './teamCatalog';

test('every team in the catalog has a flag', () => {
  expect(Object.keys(FLAG_IMAGES)).toEqual(Object.keys(TEAM_CATALOG));
});
