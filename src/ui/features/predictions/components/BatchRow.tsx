import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Match } from '@data/api/generated/types.gen';
import { useAppData } from '@data/appData';
import { useOwnPrediction } from '@data/queries/predictions';
import { useIsOpen } from '@data/stores/useServerTime';
import { SIDES } from '@domain/match';
import { SECOND_MS } from '@domain/time';
import { Badge } from '@ui/shared/components/Badge';
import { Card } from '@ui/shared/components/Card';
import { Row } from '@ui/shared/components/Flex';
import { Typography } from '@ui/shared/components/Typography';
import { joinDetails } from '@ui/shared/i18n/formatText';
import { useLocale } from '@ui/shared/i18n/LocaleProvider';
import { usePredictionStateBadge } from '@ui/shared/matches/badges';
import { Flag } from '@ui/shared/matches/Flag';
import { TeamName } from '@ui/shared/matches/TeamName';
import { SPACING } from '@ui/shared/theme/metrics';
import { TEXT_VARIANTS } from '@ui/shared/theme/typography';

import { GoalStepper } from './ScoreEditor';

const AUTOSAVE_DELAY_MS = SECOND_MS;

/** Holds no state: each tap is persisted in the queue, which delays the request. */
export const BatchRow = memo(function BatchRow({ match }: { match: Match }): ReactNode {
  const { formatStage, formatTime } = useLocale();
  const { t } = useTranslation();
  const canPredict = useIsOpen(match);
  const { predictionQueue } = useAppData();
  const prediction = useOwnPrediction(match.id);
  const stateBadge = usePredictionStateBadge(prediction);

  return (
    <Card gap="sm" style={styles.card}>
      {/* One line of a badge's height, so that no stepper moves when a badge appears. */}
      <Row>
        <Typography
          variant="caption"
          color="muted"
          maxScale={TEXT_VARIANTS.badge.maxScale}
          numberOfLines={1}
          fill
          style={styles.caption}
        >
          {joinDetails(formatStage(match), formatTime(match.kickoffUtc))}
        </Typography>
        {canPredict || prediction?.isQueued ? (
          stateBadge && <Badge {...stateBadge} />
        ) : (
          <Badge icon="lock-outline" label={t('prediction.closed')} />
        )}
      </Row>
      {SIDES.map(side => (
        <Row key={side}>
          <Flag teamId={match[`${side}TeamId`]} size="sm" />
          <TeamName teamId={match[`${side}TeamId`]} maxWordLength={11} variant="strong" fill />
          <GoalStepper
            isDisabled={!canPredict}
            match={match}
            side={side}
            score={prediction}
            onChange={score => predictionQueue.enqueueEdit(match.id, score, AUTOSAVE_DELAY_MS)}
          />
        </Row>
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.sm, paddingBottom: SPACING.md, paddingRight: SPACING.md },
  caption: { paddingVertical: SPACING.xs },
});
