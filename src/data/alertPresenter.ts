import type { MatchNotification, Notifier } from '@domain/services';
import { SECOND_MS } from '@domain/time';

import type { Alert } from './api/generated/types.gen';
import { createTaskSequence } from './createTaskSequence';
import type { AlertStore } from './stores/alertStore';
import type { ServerClock } from './stores/serverClock';

// Android keeps at most 50 scheduled notifications, iOS 64.
const MAX_SCHEDULED_COUNT = 50;
// Scheduling throws when the timestamp passes before the native call is made.
const MIN_SCHEDULE_LEAD_MS = 5 * SECOND_MS;

type AlertFormatter = (alert: Alert) => MatchNotification;

/** Shows each alert once, whether it arrives over the socket, from the schedule or both. */
export type AlertPresenter = {
  displayAlert(alert: Alert, formatAlert: AlertFormatter): Promise<void>;
  replaceSchedule(alerts: Alert[], formatAlert: AlertFormatter): Promise<void>;
};

export function createAlertPresenter(
  notifier: Notifier,
  store: AlertStore,
  clock: ServerClock,
): AlertPresenter {
  const runInSequence = createTaskSequence();

  function isExpired({ expiresAt }: Pick<Alert, 'expiresAt'>): boolean {
    return Date.parse(expiresAt) <= clock.getNowMs();
  }

  function canSchedule({ dueAt }: Pick<Alert, 'dueAt'>): boolean {
    return Date.parse(dueAt) > clock.getNowMs() + MIN_SCHEDULE_LEAD_MS;
  }

  async function recordAlerts(addedAlerts: Alert[], removedKeys: string[]): Promise<void> {
    const replacedKeys = [...removedKeys, ...addedAlerts.map(alert => alert.key)];
    await store.setState(({ handledAlerts }) => ({
      handledAlerts: [
        ...handledAlerts.filter(alert => !replacedKeys.includes(alert.key) && !isExpired(alert)),
        ...addedAlerts.map(({ key, dueAt, expiresAt }) => ({ key, dueAt, expiresAt })),
      ],
    }));
  }

  async function displayAlert(alert: Alert, formatAlert: AlertFormatter): Promise<void> {
    const isHandled = store.getState().handledAlerts.some(({ key }) => key === alert.key);
    // The system may deliver a scheduled notification late, in which case the socket is first.
    const isStillScheduled = isHandled && (await notifier.listScheduledIds()).includes(alert.key);
    if (isStillScheduled) {
      await notifier.cancelScheduledNotification(alert.key);
    }
    if ((!isHandled || isStillScheduled) && !isExpired(alert)) {
      await recordAlerts([alert], []);
      await notifier.displayNotification(formatAlert(alert));
    }
  }

  async function replaceSchedule(alerts: Alert[], formatAlert: AlertFormatter): Promise<void> {
    const nextAlerts = alerts.filter(canSchedule).slice(0, MAX_SCHEDULED_COUNT);
    const obsoleteKeys = store
      .getState()
      .handledAlerts.filter(canSchedule)
      .map(alert => alert.key)
      .filter(key => !nextAlerts.some(alert => alert.key === key));
    for (const key of obsoleteKeys) {
      await notifier.cancelScheduledNotification(key);
    }
    await recordAlerts(nextAlerts, obsoleteKeys);
    for (const alert of nextAlerts) {
      await notifier.scheduleNotification(formatAlert(alert), clock.convertToDeviceMs(alert.dueAt));
    }
  }

  return {
    displayAlert: (alert, formatAlert) => runInSequence(() => displayAlert(alert, formatAlert)),
    replaceSchedule: (alerts, formatAlert) =>
      runInSequence(() => replaceSchedule(alerts, formatAlert)),
  };
}
