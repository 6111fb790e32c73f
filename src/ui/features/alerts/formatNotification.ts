import type { TFunction } from 'i18next';

import type { Alert } from '@data/api/generated/types.gen';
import { formatMinute, getWinningSide } from '@domain/match';
import type { MatchNotification } from '@domain/services';
import type { Locale } from '@ui/shared/i18n/LocaleProvider';

type AlertContext = { t: TFunction; locale: Locale; lacksPrediction: boolean };

export function formatNotification(alert: Alert, context: AlertContext): MatchNotification {
  const channelId = alert.type === 'goalDisallowed' ? 'goal' : alert.type;
  return {
    id: alert.key,
    matchId: alert.matchId,
    channel: { id: channelId, name: context.t(`alerts.${channelId}`) },
    title: formatTitle(alert, context),
    body: formatBody(alert, context),
  };
}

function formatTitle(alert: Alert, { t, locale }: AlertContext): string {
  if (alert.type === 'kickoff') {
    return `${locale.getTeamName(alert.homeTeamId)} – ${locale.getTeamName(alert.awayTeamId)}`;
  }
  return t(`alerts.${alert.type}Title`, { result: locale.formatResult(alert) });
}

function formatBody(alert: Alert, { t, locale, lacksPrediction }: AlertContext): string {
  const { goal } = alert;
  if (goal) {
    const scorer = goal.scorer ? locale.formatScorer(goal) : locale.getTeamName(goal.teamId);
    return `${scorer} ${formatMinute(goal.minute, goal.stoppageMinute)}`;
  }
  if (alert.type === 'kickoff') {
    const time = locale.formatTime(alert.kickoffUtc);
    return t(lacksPrediction ? 'alerts.kickoffBodyUnpredicted' : 'alerts.kickoffBody', { time });
  }
  const winningSide = getWinningSide(alert);
  if (winningSide === null) {
    return t('alerts.drawn');
  }
  return (
    locale.formatShootoutResult(alert) ||
    t('alerts.winner', { team: locale.getTeamName(alert[`${winningSide}TeamId`]) })
  );
}
