import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Match } from '@data/api/generated/types.gen';
import { useAppData } from '@data/appData';
import { usePredictedMatchIdsQuery } from '@data/queries/predictions';
import { useMatchesQuery } from '@data/queries/tournament';
import { areTeamsKnown, isOpen } from '@domain/match';
import { Column, Row } from '@ui/shared/components/Flex';
import { ProgressBar } from '@ui/shared/components/ProgressBar';
import { QueryView } from '@ui/shared/components/QueryView';
import { Screen } from '@ui/shared/components/Screen';
import { SwitchRow } from '@ui/shared/components/SwitchRow';
import { Typography } from '@ui/shared/components/Typography';
import { SPACING } from '@ui/shared/theme/metrics';
import { DENSE_TEXT_MAX_SCALE } from '@ui/shared/theme/typography';

import { BatchList } from '../components/BatchList';
import { BatchSkeleton } from '../components/BatchSkeleton';

export function PredictBatchScreen(): ReactNode {
  const { t } = useTranslation();
  const matchesQuery = useMatchesQuery();
  const predictedIdsQuery = usePredictedMatchIdsQuery();
  const skeleton = <BatchSkeleton />;
  return (
    <Screen title={t('batch.title')}>
      <QueryView query={matchesQuery} skeleton={skeleton}>
        {matches => (
          <QueryView query={predictedIdsQuery} skeleton={skeleton}>
            {predictedIds => <BatchEditor matches={matches} predictedIds={predictedIds} />}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}

type BatchEditorProps = { matches: Match[]; predictedIds: string[] };

function BatchEditor({ matches, predictedIds }: BatchEditorProps): ReactNode {
  const { t } = useTranslation();
  // A row that is saved or closes stays in the list, so that no other row moves under a tap.
  const [openedAtMs] = useState(useAppData().clock.getNowMs);
  const [initiallyPredictedIds] = useState(predictedIds);
  const [initiallyOpenIds] = useState(() =>
    matches.filter(match => isOpen(match, openedAtMs)).map(match => match.id),
  );
  const [showsPredicted, setShowsPredicted] = useState(false);

  const listedMatches = useMemo(
    () =>
      matches.filter(
        match =>
          (isOpen(match, openedAtMs) || initiallyOpenIds.includes(match.id)) &&
          (showsPredicted || !initiallyPredictedIds.includes(match.id)),
      ),
    [initiallyOpenIds, initiallyPredictedIds, matches, openedAtMs, showsPredicted],
  );
  const doneCount = listedMatches.filter(match => predictedIds.includes(match.id)).length;
  const hasOpenMatches = matches.some(match => isOpen(match, openedAtMs));

  return (
    <>
      {listedMatches.length > 0 && (
        <Column gap="none" style={styles.toolbar}>
          <Row justify="space-between">
            <Typography variant="strong" maxScale={DENSE_TEXT_MAX_SCALE}>
              {t('batch.progress', { done: doneCount, total: listedMatches.length })}
            </Typography>
            <SwitchRow
              label={t('batch.showPredicted')}
              isOn={showsPredicted}
              onChange={setShowsPredicted}
              style={styles.toggle}
            >
              <Typography variant="cell" color="muted" align="right" fill>
                {t('batch.showPredicted')}
              </Typography>
            </SwitchRow>
          </Row>
          <ProgressBar value={doneCount} max={listedMatches.length} />
        </Column>
      )}
      <BatchList
        matches={listedMatches}
        hasUndecidedMatches={
          !matches.some(match => match.stage === 'final' && areTeamsKnown(match))
        }
        onShowPredicted={hasOpenMatches ? setShowsPredicted : undefined}
      />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  toggle: { flex: 1 },
});
