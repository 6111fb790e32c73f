import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AlertScope } from '@data/api/generated/types.gen';
import { useAppData } from '@data/appData';
import { useNotificationPermission } from '@data/queries/notificationPermission';
import { useChangePreferences, usePreference } from '@data/queries/profile';
import { Banner } from '@ui/shared/components/Banner';
import { ListCard } from '@ui/shared/components/Card';
import { Column } from '@ui/shared/components/Flex';
import { Icon } from '@ui/shared/components/Icon';
import { LIST_ITEM_STYLE } from '@ui/shared/components/ListItem';
import { Footnote, Section } from '@ui/shared/components/Section';
import { SegmentedControl } from '@ui/shared/components/SegmentedControl';
import { SwitchRow } from '@ui/shared/components/SwitchRow';
import { Typography } from '@ui/shared/components/Typography';
import { useAppNavigation } from '@ui/shared/routes';
import { SPACING } from '@ui/shared/theme/metrics';

const ALERT_TYPES = [
  { name: 'alertKickoff', labelKey: 'alerts.kickoff', icon: 'whistle-outline' },
  { name: 'alertGoal', labelKey: 'alerts.goal', icon: 'soccer' },
  { name: 'alertFullTime', labelKey: 'alerts.fullTime', icon: 'flag-checkered' },
] as const;
const SCOPES: AlertScope[] = ['all', 'favourite', 'off'];

export function AlertSettings(): ReactNode {
  const { t } = useTranslation();
  const selectedScope = usePreference('alertScope');
  const changePreferences = useChangePreferences();

  return (
    <Section title={t('alerts.title')}>
      <ListCard>
        <Column style={styles.scope}>
          {selectedScope !== 'off' && <AlertWarningBanner />}
          <SegmentedControl
            options={SCOPES}
            selectedOption={selectedScope}
            formatLabel={scope => t(`alerts.${scope}`)}
            onSelect={alertScope => changePreferences({ alertScope })}
          />
        </Column>
        {selectedScope !== 'off' &&
          ALERT_TYPES.map(alertType => <AlertTypeRow key={alertType.name} alertType={alertType} />)}
      </ListCard>
      {selectedScope !== 'off' && <Footnote>{t('alerts.limit')}</Footnote>}
    </Section>
  );
}

type AlertTypeRowProps = { alertType: (typeof ALERT_TYPES)[number] };

function AlertTypeRow({ alertType: { name, labelKey, icon } }: AlertTypeRowProps): ReactNode {
  const { t } = useTranslation();
  const isOn = usePreference(name);
  const changePreferences = useChangePreferences();
  return (
    <SwitchRow
      label={t(labelKey)}
      isOn={isOn}
      onChange={value => changePreferences({ [name]: value })}
      style={LIST_ITEM_STYLE}
    >
      <Icon name={icon} />
      <Typography fill>{t(labelKey)}</Typography>
    </SwitchRow>
  );
}

/** Names the condition that keeps alerts from arriving although they are switched on. */
function AlertWarningBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { notifier } = useAppData().services;
  const { status, requestPermission } = useNotificationPermission();
  const scope = usePreference('alertScope');
  const teamId = usePreference('favouriteTeamId');

  if (status === 'denied') {
    return (
      <Banner
        icon="bell-off-outline"
        text={t('alerts.denied')}
        action={{ label: t('alerts.openSettings'), onPress: notifier.openSystemSettings }}
      />
    );
  }
  if (scope === 'favourite' && teamId === null) {
    return (
      <Banner
        icon="star-outline"
        text={t('alerts.noFavourite')}
        action={{ label: t('alerts.choose'), onPress: () => navigation.navigate('ChooseTeam') }}
      />
    );
  }
  return (
    status === 'notRequested' && (
      <Banner
        icon="bell-outline"
        text={t('alerts.notRequested')}
        action={{ label: t('alerts.allow'), onPress: requestPermission }}
      />
    )
  );
}

const styles = StyleSheet.create({
  scope: { padding: SPACING.md },
});
