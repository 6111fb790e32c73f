import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@ui/shared/hooks/useAnnouncement';
import { RADII, SPACING } from '@ui/shared/theme/metrics';
import { ROW_TEXT_MAX_SCALE } from '@ui/shared/theme/typography';
import { useTheme } from '@ui/shared/theme/useTheme';

import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

type BannerProps = { icon: IconName; text: string; action?: { label: string; onPress(): void } };

export function Banner({ icon, text, action }: BannerProps): ReactNode {
  const { colors } = useTheme();
  useAnnouncement(useIsFocused() ? text : undefined);
  return (
    <Row role="alert" style={[styles.banner, { backgroundColor: colors.accentTint }]}>
      <Icon name={icon} color="accent" />
      <Typography
        variant="captionStrong"
        color="accent"
        maxScale={ROW_TEXT_MAX_SCALE}
        fill
        style={styles.text}
      >
        {text}
      </Typography>
      {action && (
        <Touchable role="button" label={action.label} onPress={() => action.onPress()}>
          <Typography
            variant="captionStrong"
            color="accent"
            maxScale={ROW_TEXT_MAX_SCALE}
            align="right"
            style={styles.action}
          >
            {action.label}
          </Typography>
        </Touchable>
      )}
    </Row>
  );
}

/** A banner directly below a screen's header. */
export function HeaderBanner(props: BannerProps): ReactNode {
  return (
    <View style={styles.headerContainer}>
      <Banner {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  headerContainer: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  banner: { paddingHorizontal: SPACING.md, borderRadius: RADII.control },
  action: { textDecorationLine: 'underline' },
  text: { paddingVertical: SPACING.sm },
});
