import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { FakeNotifier } from '@dev/standIns/fakeNotifier';
import type { FakeShareSheet } from '@dev/standIns/fakeOutputs';
import { SECOND_MS } from '@domain/time';
import { Column, Row } from '@ui/shared/components/Flex';
import { Icon } from '@ui/shared/components/Icon';
import { Tile } from '@ui/shared/components/Tile';
import { Touchable } from '@ui/shared/components/Touchable';
import { Typography } from '@ui/shared/components/Typography';
import { joinPhrases } from '@ui/shared/i18n/formatText';
import { RADII, SPACING } from '@ui/shared/theme/metrics';
import { useTheme } from '@ui/shared/theme/useTheme';

const BANNER_DURATION_MS = 6 * SECOND_MS;

type SystemOverlayProps = { notifier: FakeNotifier; shareSheet: FakeShareSheet };

/** Draws what the phone's system would: the latest notification and the latest shared text. */
export function SystemOverlay({ notifier, shareSheet }: SystemOverlayProps): ReactNode {
  const notification = useStore(notifier.store, state => state.displayed.at(-1));
  const sharedTexts = useStore(shareSheet.store, state => state.texts);
  const sharedText = sharedTexts.at(-1);
  return (
    <>
      {notification && (
        <SystemBanner
          key={notification.id}
          title={notification.title}
          body={notification.body}
          onPress={() => notifier.pressNotification(notification.matchId)}
        />
      )}
      {sharedText !== undefined && (
        <SystemBanner key={sharedTexts.length} title="Share sheet" body={sharedText} />
      )}
    </>
  );
}

function SystemBanner({
  title,
  body,
  onPress,
}: {
  title: string;
  body: string;
  onPress?(): void;
}): ReactNode {
  const { colors } = useTheme();
  const [isVisible, setIsVisible] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(false), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  function handlePress(): void {
    setIsVisible(false);
    onPress?.();
  }

  return (
    isVisible && (
      <Touchable
        role="button"
        label={joinPhrases(title, body)}
        onPress={handlePress}
        style={[
          styles.banner,
          { backgroundColor: colors.control, boxShadow: `0 8px 24px ${colors.shadow}` },
        ]}
      >
        <Row gap="md">
          <Tile tone="primary">
            <Icon name="bugle" color="primary" />
          </Tile>
          <Column fill gap="none">
            <Typography variant="strong">{title}</Typography>
            <Typography variant="caption" color="muted">
              {body}
            </Typography>
          </Column>
        </Row>
      </Touchable>
    )
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.sm,
    right: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.card,
  },
});
