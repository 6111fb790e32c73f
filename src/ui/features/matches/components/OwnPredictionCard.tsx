import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Match } from '@data/api/generated/types.gen';
import { useOwnPrediction } from '@data/queries/predictions';
import { useUserId } from '@data/queries/session';
import { useIsOpen } from '@data/stores/useServerTime';
import { areTeamsKnown, formatSpacedScore } from '@domain/match';
import { Badge } from '@ui/shared/components/Badge';
import { Button } from '@ui/shared/components/Button';
import { Card } from '@ui/shared/components/Card';
import { Column, Row } from '@ui/shared/components/Flex';
import { Typography } from '@ui/shared/components/Typography';
import { useOpenPrediction } from '@ui/shared/hooks/useOpenPrediction';
import { usePredictionStateBadge } from '@ui/shared/matches/badges';
import { SPACING } from '@ui/shared/theme/metrics';

export function OwnPredictionCard({ match }: { match: Match }): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useUserId() !== null;
  const openPrediction = useOpenPrediction(match.id);
  const canPredict = useIsOpen(match);
  const prediction = useOwnPrediction(match.id);
  const stateBadge = usePredictionStateBadge(prediction);

  if (!canPredict && !(isSignedIn && areTeamsKnown(match))) {
    return null;
  }
  return (
    <Card style={!canPredict && styles.compact}>
      <Row wrap justify="space-between">
        <Column accessible gap="none">
          <Typography variant="caption" color="muted">
            {t('prediction.title')}
          </Typography>
          <Typography variant="number">
            {prediction
              ? formatSpacedScore(prediction.homeGoals, prediction.awayGoals)
              : t('prediction.none')}
          </Typography>
        </Column>
        {stateBadge && <Badge {...stateBadge} />}
      </Row>
      {canPredict && (
        <Button
          label={t(prediction ? 'prediction.edit' : 'prediction.predictMatch')}
          onPress={openPrediction}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  compact: { paddingVertical: SPACING.md },
});
