import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { Match } from '@data/api/generated/types.gen';
import { type OwnPrediction, useIsQueueBlocked, useOwnPrediction } from '@data/queries/predictions';
import { useServerTime } from '@data/stores/useServerTime';
import { formatScore, isLive } from '@domain/match';
import { EXACT_HIT_POINTS } from '@domain/prediction';
import type { BadgeProps } from '@ui/shared/components/Badge';
import { formatEarnedPoints, formatSigned, joinDetails } from '@ui/shared/i18n/formatText';
import { useLocale } from '@ui/shared/i18n/LocaleProvider';

/** Amber with a target for an exact hit, green with a tick for a result hit. */
export function buildPointsBadge(points: number, label = formatSigned(points)): BadgeProps {
  if (points === EXACT_HIT_POINTS) {
    return { label, tone: 'accent', icon: 'bullseye-arrow' };
  }
  return points > 0 ? { label, tone: 'primary', icon: 'check' } : { label };
}

export function buildScoredPredictionBadge(
  t: TFunction,
  predictionText: string,
  points: number,
): BadgeProps {
  return buildPointsBadge(
    points,
    joinDetails(predictionText, points > 0 ? formatSigned(points) : t('prediction.noPoints')),
  );
}

/** Undefined before kickoff, when a match has no status worth showing. */
export function useStatusBadge(match: Match): BadgeProps | undefined {
  const { formatStatus } = useLocale();
  const label = useServerTime(nowMs => formatStatus(match, nowMs));
  return label ? { label, tone: isLive(match) ? 'live' : 'neutral' } : undefined;
}

/** What has become of the user's prediction: its save state, its live points or its points. */
export function usePredictionStateBadge(
  prediction: OwnPrediction | undefined,
): BadgeProps | undefined {
  const { t } = useTranslation();
  const isQueueBlocked = useIsQueueBlocked();
  if (!prediction) {
    return undefined;
  }
  const { isQueued, livePoints, points } = prediction;
  if (isQueued) {
    return isQueueBlocked
      ? { label: t('prediction.waiting'), tone: 'accent', icon: 'clock-outline' }
      : { label: t('prediction.saving') };
  }
  if (livePoints !== null) {
    return buildPointsBadge(
      livePoints,
      t('prediction.asItStands', { points: formatSigned(livePoints) }),
    );
  }
  if (points !== null) {
    return buildPointsBadge(points, formatEarnedPoints(t, points));
  }
  return { label: t('prediction.saved'), tone: 'primary', icon: 'check' };
}

/** The user's predicted score in a match row, or an invitation to predict. */
export function usePredictionBadge(match: Match, canPredict: boolean): BadgeProps | undefined {
  const { t } = useTranslation();
  const prediction = useOwnPrediction(match.id);
  const stateBadge = usePredictionStateBadge(prediction);
  if (!prediction) {
    return canPredict
      ? { label: t('prediction.predict'), tone: 'primary', icon: 'plus' }
      : undefined;
  }
  const score = formatScore(prediction.homeGoals, prediction.awayGoals);
  if (prediction.isQueued) {
    return { ...stateBadge, label: joinDetails(score, stateBadge?.label) };
  }
  const label = t('prediction.own', { score });
  if (prediction.livePoints !== null) {
    return { ...stateBadge, label: joinDetails(label, stateBadge?.label) };
  }
  return prediction.points === null
    ? { label, icon: 'check' }
    : buildScoredPredictionBadge(t, label, prediction.points);
}
