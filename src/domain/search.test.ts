import { containsSearchText } from './search';

test.each([
  ['Curaçao', 'CURAC', true],
  ['Bélgica', ' belg ', true],
  ['Mexico', 'Méx', true],
  ['Japan', 'spa', false],
])('%s contains the search text %j: %s', (name, searchText, expected) => {
  expect(containsSearchText(name, searchText)).toBe(expected);
});
