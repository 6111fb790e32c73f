import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOffline } from '@data/queries/connection';
import { useMatchSnapshotQuery } from '@data/queries/tournament';
import { isFeedStale } from '@domain/freshness';
import { useLocale } from '@ui/shared/i18n/LocaleProvider';
import { SPACING } from '@ui/shared/theme/metrics';

import { Banner } from './Banner';

/** Says when the data on screen may be out of date. */
export function ConnectionBanner(): ReactNode {
  const { t } = useTranslation();
  const { formatPastTime } = useLocale();
  const isOffline = useIsOffline();
  const { data: snapshot } = useMatchSnapshotQuery({});

  if (!snapshot || !(isOffline || isFeedStale(snapshot))) {
    return null;
  }
  return (
    <View style={styles.container}>
      {isOffline ? (
        <Banner
          icon="cloud-off-outline"
          text={t('connection.lastUpdated', { time: formatPastTime(snapshot.serverTime) })}
        />
      ) : (
        <Banner
          icon="clock-alert-outline"
          text={t('connection.stale', {
            time: formatPastTime(snapshot.feedUpdatedAt ?? snapshot.serverTime),
          })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
