import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAppData } from '@data/appData';
import { usePreference } from '@data/queries/profile';
import { MAX_HORN_VOLUME } from '@domain/preferences';
import { ListCard } from '@ui/shared/components/Card';
import { Icon } from '@ui/shared/components/Icon';
import { ListItem } from '@ui/shared/components/ListItem';
import { Section } from '@ui/shared/components/Section';
import { Stepper } from '@ui/shared/components/Stepper';
import { useLocale } from '@ui/shared/i18n/LocaleProvider';
import { useAppNavigation } from '@ui/shared/routes';

import { formatLanguageSetting } from '../formatLanguageSetting';

export function PreferenceSettings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { getTeamName } = useLocale();
  const { settingsStore } = useAppData();
  const teamId = usePreference('favouriteTeamId');
  const language = usePreference('language');
  const hornVolume = useStore(settingsStore, state => state.hornVolume);

  return (
    <Section title={t('menu.preferences')}>
      <ListCard>
        <ListItem
          leading={<Icon name="star-outline" />}
          title={t('team.title')}
          value={teamId === null ? t('team.none') : getTeamName(teamId)}
          onPress={() => navigation.navigate('ChooseTeam')}
        />
        <ListItem
          leading={<Icon name="translate" />}
          title={t('menu.language')}
          value={formatLanguageSetting(t, language)}
          onPress={() => navigation.navigate('Language')}
        />
        <ListItem
          leading={<Icon name="bugle" />}
          title={t('menu.hornVolume')}
          trailing={
            <Stepper
              label={t('menu.hornVolume')}
              value={hornVolume}
              max={MAX_HORN_VOLUME}
              onStep={step => settingsStore.setState({ hornVolume: hornVolume + step })}
            />
          }
        />
      </ListCard>
    </Section>
  );
}
