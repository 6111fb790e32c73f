import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LanguageSetting } from '@data/api/generated/types.gen';
import { useChangePreferences, usePreference } from '@data/queries/profile';
import { LANGUAGES } from '@domain/preferences';
import { ListCard } from '@ui/shared/components/Card';
import { ListItem } from '@ui/shared/components/ListItem';
import { Screen } from '@ui/shared/components/Screen';
import { ScrollBody } from '@ui/shared/components/ScrollBody';

import { formatLanguageSetting } from '../formatLanguageSetting';

const LANGUAGE_SETTINGS: LanguageSetting[] = ['auto', ...LANGUAGES];

export function LanguageScreen(): ReactNode {
  const { t } = useTranslation();
  const selectedLanguage = usePreference('language');
  const changePreferences = useChangePreferences();
  return (
    <Screen title={t('menu.language')}>
      <ScrollBody>
        <ListCard>
          {LANGUAGE_SETTINGS.map(language => (
            <ListItem
              key={language}
              title={formatLanguageSetting(t, language)}
              isSelected={language === selectedLanguage}
              onPress={() => changePreferences({ language })}
            />
          ))}
        </ListCard>
      </ScrollBody>
    </Screen>
  );
}
