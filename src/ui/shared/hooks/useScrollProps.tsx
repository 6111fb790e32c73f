import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';
import { RefreshControl, type ScrollViewProps, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppData } from '@data/appData';
import { SPACING } from '@ui/shared/theme/metrics';
import { useTheme } from '@ui/shared/theme/useTheme';

type ScrollProps = Pick<ScrollViewProps, 'refreshControl' | 'keyboardShouldPersistTaps'> & {
  contentContainerStyle: ViewStyle;
};

/** The padding and pull-to-refresh of a screen's scroll view or list. */
export function useScrollProps(): ScrollProps {
  const { queryClient } = useAppData();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshQueries(): Promise<void> {
    setIsRefreshing(onlineManager.isOnline());
    await queryClient.invalidateQueries();
    setIsRefreshing(false);
  }

  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      paddingTop: SPACING.xs,
      paddingHorizontal: SPACING.lg,
      paddingBottom: SPACING.lg + insets.bottom,
    },
    refreshControl: (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refreshQueries}
        tintColor={colors.muted}
        colors={[colors.primary]}
        progressBackgroundColor={colors.card}
      />
    ),
  };
}
