import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@ui/shared/hooks/useAnnouncement';
import { useKeyboardHeight } from '@ui/shared/hooks/useKeyboardHeight';
import { joinPhrases } from '@ui/shared/i18n/formatText';
import { RADII, SPACING, TRANSITION_MS } from '@ui/shared/theme/metrics';
import { useTheme } from '@ui/shared/theme/useTheme';

import { Column } from './Flex';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

// Above a screen's footer button and the horn.
const BOTTOM_OFFSET = 92;

export type NoticeContent = { icon: IconName; title: string; message?: string };

export function Notice({
  icon,
  title,
  message,
  onDismiss,
}: NoticeContent & { onDismiss(): void }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  useAnnouncement(joinPhrases(title, message));
  const themedStyle = {
    bottom: insets.bottom + keyboardHeight + BOTTOM_OFFSET,
    backgroundColor: colors.text,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  };
  return (
    <Animated.View
      role="alert"
      entering={FadeIn.duration(TRANSITION_MS)}
      style={[styles.notice, themedStyle]}
    >
      <Icon name={icon} color="background" />
      <Column fill gap="none">
        <Typography variant="label" color="background">
          {title}
        </Typography>
        {message !== undefined && (
          <Typography variant="caption" color="background">
            {message}
          </Typography>
        )}
      </Column>
      <Touchable
        role="button"
        label={t('common.dismiss')}
        onPress={onDismiss}
        style={styles.dismiss}
      >
        <Icon name="close" color="background" />
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  notice: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  dismiss: { alignItems: 'center' },
});
