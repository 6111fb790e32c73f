import type { PropsWithChildren, ReactNode } from 'react';
import { type StyleProp, type ViewStyle, ScrollView, StyleSheet } from 'react-native';

import { RADII, SPACING } from '@ui/shared/theme/metrics';
import type { TextVariant } from '@ui/shared/theme/typography';
import { useTheme } from '@ui/shared/theme/useTheme';

import { Row } from './Flex';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

type ChipProps = {
  label: string;
  isSelected: boolean;
  onPress(): void;
  textVariant?: TextVariant;
  style?: StyleProp<ViewStyle>;
};

export function Chip({
  label,
  isSelected,
  onPress,
  textVariant = 'label',
  style,
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.chip,
        { backgroundColor: isSelected ? colors.primary : colors.control },
        style,
      ]}
    >
      <Typography
        variant={textVariant}
        color={isSelected ? 'onPrimary' : 'text'}
        align="center"
        numberOfLines={1}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

/** Lets chips scroll to the edges of a screen whose content is padded. */
export function ChipScroller({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
      <Row role="radiogroup" style={styles.scrollerContent}>
        {children}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: { paddingHorizontal: SPACING.md, borderRadius: RADII.control },
  scroller: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  scrollerContent: { paddingHorizontal: SPACING.lg },
});
