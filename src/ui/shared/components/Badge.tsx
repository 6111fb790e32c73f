import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, TONES } from '@ui/shared/theme/colors';
import { RADII, SPACING } from '@ui/shared/theme/metrics';
import { useTheme } from '@ui/shared/theme/useTheme';

import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { PulsingDot } from './PulsingDot';
import { Typography } from './Typography';

export type BadgeProps = { label: string; tone?: Tone; icon?: IconName };

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    // The opaque base keeps the label's contrast on a team's glow.
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors.card }]}>
      <View style={[StyleSheet.absoluteFill, { backgroundColor: colors[background] }]} />
      {tone === 'live' && <PulsingDot />}
      {icon && <Icon name={icon} size="sm" color={foreground} />}
      <Typography variant="badge" color={foreground} numberOfLines={1}>
        {label}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.round,
    overflow: 'hidden',
  },
});
