import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '@data/queries/connection';
import { useMatchSnapshotQuery } from '@data/queries/tournament';
import { isFeedStale } from '@domain/freshness';
import { useLocale } from '@ui/shared/i18n/LocaleProvider';

import { HeaderBanner } from './Banner';

/** Says when the data on screen may be out of date. */
export function ConnectionBanner(): ReactNode {
  const { t } = useTranslation();
  const { formatPastTime } = useLocale();
  const isOffline = useIsOffline();
  const { data: snapshot } = useMatchSnapshotQuery({});

  if (snapshot && isOffline) {
    const time = formatPastTime(snapshot.serverTime);
    return <HeaderBanner icon="cloud-off-outline" text={t('connection.lastUpdated', { time })} />;
  }
  if (snapshot?.feedUpdatedAt && isFeedStale(snapshot)) {
    const time = formatPastTime(snapshot.feedUpdatedAt);
    return <HeaderBanner icon="clock-alert-outline" text={t('connection.stale', { time })} />;
  }
  return null;
}
