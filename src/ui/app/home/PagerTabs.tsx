import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  interpolateColor,
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import { Row } from '@ui/shared/components/Flex';
import { Touchable } from '@ui/shared/components/Touchable';
import { Typography } from '@ui/shared/components/Typography';
import { RADII, SPACING } from '@ui/shared/theme/metrics';
import { useTheme } from '@ui/shared/theme/useTheme';

export const PAGE_NAMES: ('now' | 'results' | 'challenge')[] = ['now', 'results', 'challenge'];

const TAB_LIST_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';
// VoiceOver has no trait for `tab`, and reads a button in a tab bar as one.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
const DOT_SIZE = 6;
const SELECTED_DOT_WIDTH = 22;

type PagerTabsProps = {
  progress: SharedValue<number>;
  selectedIndex: number;
  onSelect(index: number): void;
};

export function PagerTabs({ progress, selectedIndex, onSelect }: PagerTabsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row accessibilityRole={TAB_LIST_ROLE} gap="none" style={styles.tabs}>
      {PAGE_NAMES.map((pageName, index) => (
        <Touchable
          key={pageName}
          role={TAB_ROLE}
          label={t(`home.${pageName}`)}
          aria-selected={index === selectedIndex}
          onPress={() => onSelect(index)}
          style={styles.tab}
        >
          <Typography
            variant="strong"
            color={index === selectedIndex ? 'text' : 'muted'}
            maxScale={1.15}
            numberOfLines={1}
          >
            {t(`home.${pageName}`)}
          </Typography>
          <PagerDot index={index} progress={progress} />
        </Touchable>
      ))}
    </Row>
  );
}

function PagerDot({
  index,
  progress,
}: {
  index: number;
  progress: SharedValue<number>;
}): ReactNode {
  const { primary, muted } = useTheme().colors;
  const animatedStyle = useAnimatedStyle(() => {
    const distance = Math.min(Math.abs(progress.get() - index), 1);
    return {
      width: interpolate(distance, [0, 1], [SELECTED_DOT_WIDTH, DOT_SIZE]),
      backgroundColor: interpolateColor(distance, [0, 1], [primary, muted]),
    };
  });
  return <Animated.View style={[styles.dot, animatedStyle]} />;
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SPACING.lg },
  tab: { flex: 1, minHeight: 48, alignItems: 'center', gap: SPACING.xs },
  dot: { height: DOT_SIZE, borderRadius: RADII.round },
});
