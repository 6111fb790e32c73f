import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useBreakpoints } from '@ui/shared/hooks/useBreakpoints';
import { joinPhrases } from '@ui/shared/i18n/formatText';
import { DISABLED_OPACITY, SPACING } from '@ui/shared/theme/metrics';
import { useTheme } from '@ui/shared/theme/useTheme';

import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export const LIST_ITEM_STYLE: ViewStyle = {
  minHeight: 56,
  paddingHorizontal: SPACING.lg,
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACING.md,
};

type ListItemProps = {
  title: string;
  subtitle?: string;
  value?: string;
  /** Replaces the visible texts for a screen reader. */
  label?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  isDestructive?: boolean;
  /** When defined, a pressable item is one choice of several. */
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress?(): void;
};

export function ListItem({
  title,
  subtitle,
  value,
  label,
  leading,
  trailing,
  isDestructive,
  isSelected,
  isDisabled,
  onPress,
}: ListItemProps): ReactNode {
  const { colors } = useTheme();
  // With large text, `trailing` moves below a title that needs the whole width.
  const { isVeryNarrow } = useBreakpoints();
  const style = [
    LIST_ITEM_STYLE,
    isSelected && { backgroundColor: colors.primaryTint },
    isDisabled && styles.disabled,
  ];
  const content = (
    <>
      {leading}
      <Row fill wrap justify="space-between" style={styles.texts}>
        <Column gap="none" style={styles.titles}>
          <Typography
            variant={subtitle ? 'strong' : 'body'}
            color={isDestructive ? 'live' : 'text'}
            numberOfLines={3}
          >
            {title}
          </Typography>
          {subtitle !== undefined && (
            <Typography variant="caption" color="muted">
              {subtitle}
            </Typography>
          )}
        </Column>
        {value !== undefined && (
          <Typography color="muted" numberOfLines={1}>
            {value}
          </Typography>
        )}
        {isVeryNarrow && trailing}
      </Row>
      {!isVeryNarrow && trailing}
    </>
  );

  if (!onPress) {
    return <View style={style}>{content}</View>;
  }
  const isChoice = isSelected !== undefined;
  return (
    <Touchable
      role={isChoice ? 'radio' : 'button'}
      label={label ?? joinPhrases(title, subtitle, value)}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={style}
    >
      {content}
      {isSelected && <Icon name="check" color="primary" />}
      {!isChoice && !isDestructive && <Icon name="chevron-right" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  texts: { paddingVertical: SPACING.md },
  titles: { flexShrink: 1 },
  disabled: { opacity: DISABLED_OPACITY },
});
