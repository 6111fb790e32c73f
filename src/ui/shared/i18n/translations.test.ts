import { FLAG_IMAGES } from '@assets/flags/flagImages';
import { TEAM_CATALOG } from '@ui/shared/matches/teamCatalog';

import { en } from './en';
import { es } from './es';
import { nl } from './nl';

function listPlaceholders(translation) {
  return Object.entries(translation).flatMap(([section, texts]) =>
    Object.entries(texts).map(
      ([key, text]) => `${section}.${key}: ${text.match(/{{\w+}}|<\w+\/>/g)?.sort()}`,
    ),
  );
}

test.each(Object.entries({ es, nl }))(
  '%s has the placeholders of English',
  (_language, translation) => {
    expect(listPlaceholders(translation)).toEqual(listPlaceholders(en));
  },
);

test('every team in the catalog has a flag', () => {
  expect(Object.keys(FLAG_IMAGES)).toEqual(Object.keys(TEAM_CATALOG));
});
