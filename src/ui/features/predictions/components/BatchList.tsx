import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Match } from '@data/api/generated/types.gen';
import { StateView } from '@ui/shared/components/StateView';
import { useCalendarAction } from '@ui/shared/hooks/useCalendarAction';
import { useLocale } from '@ui/shared/i18n/LocaleProvider';
import { MatchDayList } from '@ui/shared/matches/MatchDayList';
import { SPACING } from '@ui/shared/theme/metrics';

import { BatchRow } from './BatchRow';

type BatchListProps = {
  matches: Match[];
  hasUndecidedMatches: boolean;
  onShowPredicted?(showsPredicted: boolean): void;
};

export const BatchList = memo(function BatchList({
  matches,
  hasUndecidedMatches,
  onShowPredicted,
}: BatchListProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useLocale();
  const calendarAction = useCalendarAction();
  const action = onShowPredicted
    ? {
        label: t('batch.showPredicted'),
        onPress: () => onShowPredicted(true),
      }
    : calendarAction;
  return (
    <MatchDayList
      matches={matches}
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
          message={t(hasUndecidedMatches ? 'batch.emptyHint' : 'batch.finalHint')}
          action={action}
        />
      }
    />
  );
});

const styles = StyleSheet.create({
  spaced: { paddingBottom: SPACING.md },
});
