import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Match } from '@data/api/generated/types.gen';
import { usePredictedMatchIdsQuery } from '@data/queries/predictions';
import { useMatchesQuery } from '@data/queries/tournament';
import { useScheduleTime } from '@data/stores/useServerTime';
import { isOpen } from '@domain/match';
import { Column, Row } from '@ui/shared/components/Flex';
import { ProgressBar } from '@ui/shared/components/ProgressBar';
import { QueryView } from '@ui/shared/components/QueryView';
import { Screen } from '@ui/shared/components/Screen';
import { ListSkeleton } from '@ui/shared/components/Skeleton';
import { StateView } from '@ui/shared/components/StateView';
import { SwitchRow } from '@ui/shared/components/SwitchRow';
import { Typography } from '@ui/shared/components/Typography';
import { useLocale } from '@ui/shared/i18n/LocaleProvider';
import { MatchDayList } from '@ui/shared/matches/MatchDayList';
import { SPACING } from '@ui/shared/theme/metrics';

import { BatchRow } from '../components/BatchRow';

export function PredictBatchScreen(): ReactNode {
  const { t } = useTranslation();
  const matchesQuery = useMatchesQuery();
  const predictedIdsQuery = usePredictedMatchIdsQuery();
  const skeleton = <ListSkeleton rowCount={9} />;
  return (
    <Screen title={t('batch.title')}>
      <QueryView query={matchesQuery} skeleton={skeleton}>
        {matches => (
          <QueryView query={predictedIdsQuery} skeleton={skeleton}>
            {predictedIds => <BatchList matches={matches} predictedIds={predictedIds} />}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}

function BatchList({
  matches,
  predictedIds,
}: {
  matches: Match[];
  predictedIds: string[];
}): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useLocale();
  const nowMs = useScheduleTime(matches);
  // A row that is saved now stays in the list until the screen is opened again.
  const [initiallyPredictedIds] = useState(predictedIds);
  const [showsPredicted, setShowsPredicted] = useState(false);

  const openMatches = matches.filter(match => isOpen(match, nowMs));
  const listedMatches = openMatches.filter(
    match => showsPredicted || !initiallyPredictedIds.includes(match.id),
  );
  const doneCount = listedMatches.filter(match => predictedIds.includes(match.id)).length;
  const showPredictedAction = {
    label: t('batch.showPredicted'),
    onPress: () => setShowsPredicted(true),
  };

  return (
    <>
      {listedMatches.length > 0 && (
        <Column gap="none" style={styles.toolbar}>
          <Row justify="space-between">
            <Typography variant="strong">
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
      <MatchDayList
        matches={listedMatches}
        formatDayTitle={formatDay}
        renderMatch={(match, { isLast }) => (
          <View style={!isLast && styles.spaced}>
            <BatchRow match={match} />
          </View>
        )}
        emptyState={
          <StateView
            icon="check-all"
            title={t('batch.emptyTitle')}
            message={t('batch.emptyHint')}
            action={openMatches.length > 0 ? showPredictedAction : undefined}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  toggle: { flex: 1 },
  spaced: { paddingBottom: SPACING.md },
});
