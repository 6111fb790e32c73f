import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useProfileQuery } from '@data/queries/profile';
import { Avatar } from '@ui/shared/components/Avatar';
import { ListCard } from '@ui/shared/components/Card';
import { HeroCard } from '@ui/shared/components/HeroCard';
import { Icon } from '@ui/shared/components/Icon';
import { ListItem } from '@ui/shared/components/ListItem';
import { QueryView } from '@ui/shared/components/QueryView';
import { Screen } from '@ui/shared/components/Screen';
import { ScrollBody } from '@ui/shared/components/ScrollBody';
import { ListSkeleton, ProfileHeroSkeleton } from '@ui/shared/components/Skeleton';
import { Typography } from '@ui/shared/components/Typography';
import type { ScreenProps } from '@ui/shared/routes';
import { SPACING } from '@ui/shared/theme/metrics';

export function AccountScreen({ navigation }: ScreenProps<'Account'>): ReactNode {
  const { t } = useTranslation();
  const profileQuery = useProfileQuery();
  const skeleton = (
    <>
      <ProfileHeroSkeleton />
      <ListSkeleton rowCount={2} />
    </>
  );
  return (
    <Screen title={t('account.title')}>
      <QueryView query={profileQuery} skeleton={skeleton}>
        {profile => (
          <ScrollBody>
            <HeroCard accessible align="center" gap="xs" style={styles.hero}>
              <Avatar size="xl" userId={profile.id} name={profile.displayName} />
              <Typography variant="title" color="onHero" align="center">
                {profile.displayName}
              </Typography>
              <Typography color="onHeroMuted" align="center" numberOfLines={2}>
                {profile.email}
              </Typography>
            </HeroCard>
            <ListCard>
              <ListItem
                leading={<Icon name="account-edit-outline" />}
                title={t('account.displayName')}
                value={profile.displayName}
                onPress={() => navigation.navigate('DisplayName')}
              />
              <ListItem
                leading={<Icon name="lock-outline" />}
                title={t(profile.hasPassword ? 'account.changePassword' : 'account.setPassword')}
                onPress={() => navigation.navigate('SetPassword')}
              />
            </ListCard>
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { paddingVertical: SPACING.xl },
});
