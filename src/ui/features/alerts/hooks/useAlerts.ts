import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { Alert } from '@data/api/generated/types.gen';
import { useAppData } from '@data/appData';
import { useDeviceRegistration } from '@data/queries/alerts';
import { cacheKeys } from '@data/queries/cacheKeys';
import { useNotificationPermission } from '@data/queries/notificationPermission';
import { usePredictionsQuery } from '@data/queries/predictions';
import { useLocale } from '@ui/shared/i18n/LocaleProvider';

import { formatNotification } from '../formatNotification';

/** Registers the device, displays incoming alerts, and schedules the kickoff alerts. */
export function useAlerts(): void {
  const { t } = useTranslation();
  const locale = useLocale();
  const { alertPresenter, queryClient, services } = useAppData();
  const kickoffAlerts = useDeviceRegistration();
  const { status: permissionStatus } = useNotificationPermission();
  // A queued edit does not count, because the reminder is the last chance to get it sent.
  const { data: predictedIds } = usePredictionsQuery(predictions =>
    predictions.map(prediction => prediction.matchId),
  );

  const formatAlert = useCallback(
    (alert: Alert) => {
      const lacksPrediction = predictedIds !== undefined && !predictedIds.includes(alert.matchId);
      return formatNotification(alert, { t, locale, lacksPrediction });
    },
    [locale, predictedIds, t],
  );

  useEffect(
    () =>
      services.pushGateway.onMessage(alert => {
        void queryClient.invalidateQueries({ queryKey: cacheKeys.matches });
        return alertPresenter.displayAlert(alert, formatAlert);
      }),
    [alertPresenter, formatAlert, queryClient, services],
  );

  useEffect(() => {
    if (kickoffAlerts && permissionStatus !== 'unknown') {
      void alertPresenter.replaceSchedule(
        permissionStatus === 'granted' ? kickoffAlerts : [],
        formatAlert,
      );
    }
  }, [alertPresenter, formatAlert, kickoffAlerts, permissionStatus]);
}
