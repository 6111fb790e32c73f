import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AVATAR_COLORS } from '@ui/shared/theme/colors';
import { RADII, TOUCH_SIZE } from '@ui/shared/theme/metrics';
import type { TextVariant } from '@ui/shared/theme/typography';

import { Icon } from './Icon';
import { Typography } from './Typography';

const SIZES = {
  sm: { diameter: 32, textVariant: 'badge' },
  md: { diameter: 44, textVariant: 'numberSmall' },
  lg: { diameter: 52, textVariant: 'number' },
  xl: { diameter: 68, textVariant: 'title' },
} satisfies Record<string, { diameter: number; textVariant: TextVariant }>;

type AvatarProps = { userId: string; name: string; size?: keyof typeof SIZES };

export function Avatar({ userId, name, size = 'sm' }: AvatarProps): ReactNode {
  const { diameter, textVariant } = SIZES[size];
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: diameter, height: diameter, backgroundColor: selectColor(userId) },
      ]}
    >
      <Typography variant={textVariant} color="onAvatar" maxScale={1}>
        {[...name].slice(0, 2).join('').toUpperCase()}
      </Typography>
    </View>
  );
}

export function PartyAvatar({ partyId }: { partyId: string }): ReactNode {
  return (
    <View style={[styles.avatar, styles.party, { backgroundColor: selectColor(partyId) }]}>
      <Icon name="account-group" color="onAvatar" />
    </View>
  );
}

function selectColor(id: string): string | undefined {
  const checksum = [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_COLORS[checksum % AVATAR_COLORS.length];
}

const styles = StyleSheet.create({
  avatar: { borderRadius: RADII.round, alignItems: 'center', justifyContent: 'center' },
  party: { width: TOUCH_SIZE, height: TOUCH_SIZE, borderRadius: RADII.control },
});
