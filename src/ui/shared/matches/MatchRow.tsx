import type { TFunction } from 'i18next';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import type { Match } from '@data/api/generated/types.gen';
import { useIsOpen } from '@data/stores/useServerTime';
import { isLive, formatMatchScore, formatScore, isFinished } from '@domain/match';
import { Badge, type BadgeProps } from '@ui/shared/components/Badge';
import { Row } from '@ui/shared/components/Flex';
import { PopOnChange } from '@ui/shared/components/PopOnChange';
import { Touchable } from '@ui/shared/components/Touchable';
import { Typography } from '@ui/shared/components/Typography';
import { useBreakpoints } from '@ui/shared/hooks/useBreakpoints';
import { useOpenPrediction } from '@ui/shared/hooks/useOpenPrediction';
import { joinDetails, joinPhrases } from '@ui/shared/i18n/formatText';
import { useLocale } from '@ui/shared/i18n/LocaleProvider';
import { useAppNavigation } from '@ui/shared/routes';
import { SPACING } from '@ui/shared/theme/metrics';

import { usePredictionBadge, useStatusBadge } from './badges';
import { Flag } from './Flag';
import { TeamName } from './TeamName';

// A time with AM or PM is set smaller, to leave room for the names.
const MAX_LARGE_TIME_LENGTH = 5;

type MatchRowProps = {
  match: Match;
  caption: string;
  /** Shown instead of the user's own prediction. */
  badge?: BadgeProps;
  /** Adds what the user's prediction earns during play, which usually takes another line. */
  showsLivePoints?: boolean;
};

export const MatchRow = memo(function MatchRow({
  match,
  caption,
  badge,
  showsLivePoints,
}: MatchRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatResult, formatTime } = useLocale();
  const { isCompact, isVeryNarrow } = useBreakpoints();
  const openPrediction = useOpenPrediction(match.id);
  const canPredict = useIsOpen(match);
  const statusBadge = useStatusBadge(match);
  const predictionBadge = usePredictionBadge(match, canPredict);

  const shownStatusBadge = isFinished(match) ? undefined : statusBadge;
  const shownBadge = isLive(match) && !showsLivePoints ? undefined : (badge ?? predictionBadge);
  const isKickoffVoid =
    match.status === 'cancelled' || (match.status === 'postponed' && !canPredict);
  const score = formatMatchScore(match);
  const time = formatTime(match.kickoffUtc);
  const details = joinDetails(caption, formatDecider(t, match));
  return (
    <Touchable
      role="button"
      label={joinPhrases(
        formatResult(match),
        !score && time,
        details,
        shownStatusBadge?.label,
        shownBadge?.label,
      )}
      onPress={() => navigation.navigate('MatchDetail', { matchId: match.id })}
      style={[styles.row, isCompact && styles.compactRow]}
    >
      <Row gap={isCompact && !isVeryNarrow ? 'xs' : 'sm'}>
        <TeamName teamId={match.homeTeamId} variant="label" align="right" fill />
        <Flag teamId={match.homeTeamId} size="sm" />
        {/* The key keeps a recycled row from animating to another match's score. */}
        <PopOnChange key={match.id} value={score ?? ''}>
          <Typography
            variant={score || time.length <= MAX_LARGE_TIME_LENGTH ? 'number' : 'numberSmall'}
            align="center"
            color={isKickoffVoid ? 'muted' : 'text'}
            style={[styles.score, isKickoffVoid && styles.struckThrough]}
          >
            {score ?? time}
          </Typography>
        </PopOnChange>
        <Flag teamId={match.awayTeamId} size="sm" />
        <TeamName teamId={match.awayTeamId} variant="label" fill />
      </Row>
      <Row wrap justify="center" style={styles.details}>
        <Typography variant="caption" color="muted" align="center">
          {details}
        </Typography>
        {shownStatusBadge && <Badge {...shownStatusBadge} />}
        {shownBadge && !canPredict && <Badge {...shownBadge} />}
        {shownBadge && canPredict && (
          // A shortcut for touch. A screen reader reaches the same screen through Match Detail.
          <Pressable accessible={false} hitSlop={SPACING.md} onPress={openPrediction}>
            <Badge {...shownBadge} />
          </Pressable>
        )}
      </Row>
    </Touchable>
  );
});

/** "Pens 4–2" or "AET" for a match that was not decided in regular time. */
function formatDecider(t: TFunction, match: Match): string | false {
  if (match.homeShootoutScore !== null) {
    return t('match.penaltiesShort', {
      score: formatScore(match.homeShootoutScore, match.awayShootoutScore),
    });
  }
  return isFinished(match) && match.hasExtraTime && t('match.extraTimeShort');
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
    gap: SPACING.xs,
  },
  compactRow: { paddingHorizontal: SPACING.xs },
  score: { minWidth: 58 },
  struckThrough: { textDecorationLine: 'line-through' },
  details: { minHeight: SPACING.xl },
});
