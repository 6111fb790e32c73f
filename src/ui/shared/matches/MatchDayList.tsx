import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, type Ref, useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Match } from '@data/api/generated/types.gen';
import { groupBy } from '@domain/groupBy';
import { ScrollBody } from '@ui/shared/components/ScrollBody';
import { SectionHeader } from '@ui/shared/components/Section';
import { useScrollProps } from '@ui/shared/hooks/useScrollProps';
import { useLocale } from '@ui/shared/i18n/LocaleProvider';
import { SPACING } from '@ui/shared/theme/metrics';

export type MatchDayListHandle = { scrollToToday(): void };

type RowPosition = { isFirst: boolean; isLast: boolean };

type ListEntry =
  | { type: 'header'; key: string; title: string; detail: string | undefined; isPast: boolean }
  | { type: 'match'; key: string; match: Match; position: RowPosition };

type MatchDayListProps = {
  matches: Match[];
  formatDayTitle(kickoffUtc: string): string;
  formatDayDetail?(dayMatches: Match[]): string | undefined;
  renderMatch(match: Match, position: RowPosition): ReactElement;
  emptyState: ReactElement;
  opensAtToday?: boolean;
  ref?: Ref<MatchDayListHandle>;
};

/** A virtualized list of `matches`, in their given order, under one heading per local day. */
export function MatchDayList({
  matches,
  formatDayTitle,
  formatDayDetail,
  renderMatch,
  emptyState,
  opensAtToday,
  ref,
}: MatchDayListProps): ReactNode {
  const { countDaysFromToday } = useLocale();
  const scrollProps = useScrollProps();
  const listRef = useRef<FlashListRef<ListEntry>>(null);

  const entries = groupBy(matches, match => formatDayTitle(match.kickoffUtc)).flatMap(
    ([title, dayMatches]): ListEntry[] => [
      {
        type: 'header',
        key: title,
        title,
        detail: formatDayDetail?.(dayMatches),
        isPast: dayMatches.every(match => countDaysFromToday(match.kickoffUtc) < 0),
      },
      ...dayMatches.map((match, index): ListEntry => {
        const position = { isFirst: index === 0, isLast: index === dayMatches.length - 1 };
        return { type: 'match', key: match.id, match, position };
      }),
    ],
  );
  const todayIndex = findTodayIndex(entries);
  useImperativeHandle(ref, () => ({
    scrollToToday: () => void listRef.current?.scrollToIndex({ index: todayIndex, animated: true }),
  }));

  if (entries.length === 0) {
    return <ScrollBody>{emptyState}</ScrollBody>;
  }
  return (
    <FlashList
      {...scrollProps}
      ref={listRef}
      data={entries}
      initialScrollIndex={opensAtToday ? todayIndex : undefined}
      maintainVisibleContentPosition={{ disabled: !opensAtToday }}
      keyExtractor={entry => entry.key}
      getItemType={entry => entry.type}
      renderItem={({ item: entry, index }) =>
        entry.type === 'match' ? (
          renderMatch(entry.match, entry.position)
        ) : (
          <View style={[styles.header, index === 0 && styles.firstHeader]}>
            <SectionHeader title={entry.title} detail={entry.detail} />
          </View>
        )
      }
    />
  );
}

/** The heading of today or the next match day. After the tournament, that of its last day. */
function findTodayIndex(entries: ListEntry[]): number {
  const index = entries.findIndex(entry => entry.type === 'header' && !entry.isPast);
  return index === -1 ? entries.map(entry => entry.type).lastIndexOf('header') : index;
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.lg + SPACING.xs, paddingBottom: SPACING.sm },
  firstHeader: { paddingTop: SPACING.sm },
});
