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
