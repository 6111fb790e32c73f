import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SignedOutEditBanner } from '@ui/features/predictions/components/SignedOutEditBanner';
import { Column, Row } from '@ui/shared/components/Flex';
import { Icon } from '@ui/shared/components/Icon';
import { IconButton } from '@ui/shared/components/IconButton';
import { Typography } from '@ui/shared/components/Typography';
import type { ScreenProps } from '@ui/shared/routes';
import { HEADER_HEIGHT, SPACING } from '@ui/shared/theme/metrics';

import { HomePager } from './HomePager';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Column fill gap="none" style={{ paddingTop: insets.top }}>
      <Row style={styles.header}>
        <Row fill gap="xs">
          <Icon name="bugle" size="lg" color="primary" />
          <Typography
            role="heading"
            variant="title"
            maxScale={1}
            numberOfLines={1}
            style={styles.wordmark}
          >
            {t('common.appName')}
          </Typography>
        </Row>
        <IconButton
          icon="calendar-month"
          label={t('calendar.title')}
          onPress={() => navigation.navigate('Calendar')}
        />
        <IconButton
          icon="format-list-numbered"
          label={t('standings.title')}
          onPress={() => navigation.navigate('Standings')}
        />
        <IconButton
          icon="menu"
          label={t('menu.title')}
          onPress={() => navigation.navigate('Menu')}
        />
      </Row>
      <SignedOutEditBanner />
      <HomePager />
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: HEADER_HEIGHT, paddingHorizontal: SPACING.lg },
  wordmark: { textTransform: 'uppercase' },
});
