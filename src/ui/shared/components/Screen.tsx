import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppNavigation } from '@ui/shared/routes';
import { TOUCH_SIZE, HEADER_HEIGHT, SPACING } from '@ui/shared/theme/metrics';
import { DENSE_TEXT_MAX_SCALE, TEXT_VARIANTS } from '@ui/shared/theme/typography';

import { useAppSize, useTextScale } from './AppSizeProvider';
import { Button, type ButtonProps } from './Button';
import { ConnectionBanner } from './ConnectionBanner';
import { Column, Row } from './Flex';
import { IconButton } from './IconButton';
import { KeyboardArea } from './KeyboardArea';
import { Typography } from './Typography';

const TITLE_CHARACTER_WIDTH = 12.5;
// The width of the header's button, in characters of the title.
const ACTION_CHARACTER_COUNT = 7;

export type ScreenLayoutProps = PropsWithChildren<{
  title?: string;
  headerAction?: Pick<ButtonProps, 'label' | 'onPress'> | false;
  /** Stays in place above the scrolling content. */
  toolbar?: ReactNode;
  /** Stays in place above the keyboard and the home indicator. */
  footer?: ReactNode;
}>;

export function Screen({
  title,
  headerAction,
  toolbar,
  footer,
  children,
}: ScreenLayoutProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const titleWidth = useAppSize().width - 2 * SPACING.lg - TOUCH_SIZE - SPACING.md;
  const titleScale = useTextScale(TEXT_VARIANTS.title.maxScale);
  // The number of characters that fit on one line at the title's full size.
  const titleCapacity =
    titleWidth / (TITLE_CHARACTER_WIDTH * titleScale) - (headerAction ? ACTION_CHARACTER_COUNT : 0);
  const isTitleLong = title !== undefined && title.length > titleCapacity;

  return (
    <KeyboardArea>
      <Row gap="md" justify="space-between" style={styles.header}>
        <IconButton
          icon="chevron-left"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
        {title !== undefined && (
          <Typography
            role="heading"
            variant={isTitleLong ? 'numberSmall' : 'title'}
            numberOfLines={isTitleLong ? 2 : 1}
            fill
          >
            {title}
          </Typography>
        )}
        {headerAction && (
          <Button
            isSmall
            variant="secondary"
            maxTextScale={DENSE_TEXT_MAX_SCALE}
            {...headerAction}
          />
        )}
      </Row>
      <ConnectionBanner />
      {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
      <View style={styles.body}>{children}</View>
      {footer && (
        <Column style={[styles.footer, { paddingBottom: SPACING.md + insets.bottom }]}>
          {footer}
        </Column>
      )}
    </KeyboardArea>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  header: { minHeight: HEADER_HEIGHT, paddingHorizontal: SPACING.lg },
  toolbar: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
