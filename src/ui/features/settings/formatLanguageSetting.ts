import type { TFunction } from 'i18next';

import type { LanguageSetting } from '@data/api/generated/types.gen';

/** Each language in its own words, so that its speakers can find it in any other. */
const LANGUAGE_NAMES = { en: 'English', es: 'Español', nl: 'Nederlands' };

export function formatLanguageSetting(t: TFunction, setting: LanguageSetting): string {
  return setting === 'auto' ? t('menu.followDevice') : LANGUAGE_NAMES[setting];
}
