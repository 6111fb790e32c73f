import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@ui/shared/theme/metrics';
import { useTheme } from '@ui/shared/theme/useTheme';

import { Button } from './Button';
import { Card } from './Card';
import { Column } from './Flex';
import { Typography } from './Typography';

type ConfirmDialogProps = PropsWithChildren<{
  title: string;
  message: string;
  confirmLabel: string;
  isConfirmDisabled?: boolean;
  isBusy?: boolean;
  onConfirm(): void;
  onClose(): void;
}>;

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  isConfirmDisabled,
  isBusy,
  onConfirm,
  onClose,
  children,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={isBusy ? undefined : onClose}
    >
      <View
        style={[
          styles.scrim,
          { backgroundColor: colors.scrim, paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <Card role="alertdialog" aria-label={title} gap="xl" style={styles.dialog}>
          <ScrollView alwaysBounceVertical={false}>
            <Column gap="md">
              <Typography role="heading" variant="title">
                {title}
              </Typography>
              <Typography color="muted">{message}</Typography>
              {children}
            </Column>
          </ScrollView>
          <Column>
            <Button
              variant="danger"
              label={confirmLabel}
              isBusy={isBusy}
              isDisabled={isConfirmDisabled}
              onPress={onConfirm}
            />
            <Button
              variant="secondary"
              label={t('common.cancel')}
              isDisabled={isBusy}
              onPress={onClose}
            />
          </Column>
        </Card>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, paddingHorizontal: SPACING.xl, alignItems: 'center', justifyContent: 'center' },
  dialog: { width: '100%', maxWidth: 342, maxHeight: '95%', padding: SPACING.xl },
});
