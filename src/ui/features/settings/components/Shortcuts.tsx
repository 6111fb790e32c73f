import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePreference } from '@data/queries/profile';
import { Card } from '@ui/shared/components/Card';
import { Row } from '@ui/shared/components/Flex';
import { Icon } from '@ui/shared/components/Icon';
import { Touchable } from '@ui/shared/components/Touchable';
import { Typography } from '@ui/shared/components/Typography';
import { Flag } from '@ui/shared/matches/Flag';
import { useAppNavigation } from '@ui/shared/routes';
import { SPACING } from '@ui/shared/theme/metrics';

export function Shortcuts(): ReactNode {
  const { t } = useTranslation();
  const teamId = usePreference('favouriteTeamId');
  return (
    <Row align="stretch">
      <Shortcut routeName="Calendar" label={t('calendar.title')}>
        <Icon name="calendar-month" color="primary" />
      </Shortcut>
      <Shortcut routeName="Standings" label={t('standings.title')}>
        <Icon name="format-list-numbered" color="primary" />
      </Shortcut>
      <Shortcut routeName="FavouriteTeam" label={t('team.myTeam')}>
        {teamId === null ? (
          <Icon name="star-outline" color="primary" />
        ) : (
          <Flag teamId={teamId} size="xs" />
        )}
      </Shortcut>
    </Row>
  );
}

type ShortcutProps = PropsWithChildren<{
  routeName: 'Calendar' | 'Standings' | 'FavouriteTeam';
  label: string;
}>;

function Shortcut({ routeName, label, children }: ShortcutProps): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Touchable
      role="button"
      label={label}
      onPress={() => navigation.navigate(routeName)}
      style={styles.shortcut}
    >
      <Card gap="sm" align="center" style={styles.card}>
        {children}
        <Typography variant="cellStrong" numberOfLines={1}>
          {label}
        </Typography>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  shortcut: { flex: 1 },
  card: { flexGrow: 1, paddingHorizontal: 0, paddingVertical: SPACING.md },
});
