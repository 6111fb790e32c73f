import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfileQuery } from '@data/queries/profile';
import { useUserId } from '@data/queries/session';
import { Avatar } from '@ui/shared/components/Avatar';
import { ListCard } from '@ui/shared/components/Card';
import { Icon } from '@ui/shared/components/Icon';
import { ListItem } from '@ui/shared/components/ListItem';
import { Screen } from '@ui/shared/components/Screen';
import { ScrollBody } from '@ui/shared/components/ScrollBody';
import { Tile } from '@ui/shared/components/Tile';
import { joinPhrases } from '@ui/shared/i18n/formatText';
import type { ScreenProps } from '@ui/shared/routes';

import { AccountActions } from '../components/AccountActions';
import { AlertSettings } from '../components/AlertSettings';
import { PreferenceSettings } from '../components/PreferenceSettings';
import { Shortcuts } from '../components/Shortcuts';

export function MenuScreen({ navigation }: ScreenProps<'Menu'>): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useUserId() !== null;
  const { data: profile } = useProfileQuery();
  const accountTile = (
    <Tile tone="primary">
      <Icon name="account-outline" color="primary" />
    </Tile>
  );

  return (
    <Screen title={t('menu.title')}>
      <ScrollBody>
        <ListCard>
          {isSignedIn ? (
            <ListItem
              leading={
                profile ? (
                  <Avatar size="md" userId={profile.id} name={profile.displayName} />
                ) : (
                  accountTile
                )
              }
              title={profile?.displayName ?? t('account.title')}
              subtitle={profile?.email}
              label={joinPhrases(t('account.title'), profile?.displayName)}
              onPress={() => navigation.navigate('Account')}
            />
          ) : (
            <ListItem
              leading={accountTile}
              title={t('signIn.title')}
              subtitle={t('menu.signInHint')}
              onPress={() => navigation.navigate('SignIn', {})}
            />
          )}
        </ListCard>
        <Shortcuts />
        <AlertSettings />
        <PreferenceSettings />
        {isSignedIn && <AccountActions />}
      </ScrollBody>
    </Screen>
  );
}
