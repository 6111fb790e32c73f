import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactNode } from 'react';

import type { ColorName } from '@ui/shared/theme/colors';
import { ICON_SIZES } from '@ui/shared/theme/metrics';
import { useTheme } from '@ui/shared/theme/useTheme';

export type IconName = MaterialDesignIconsIconName;

type IconProps = { name: IconName; size?: keyof typeof ICON_SIZES; color?: ColorName };

export function Icon({ name, size = 'md', color = 'muted' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons aria-hidden name={name} size={ICON_SIZES[size]} color={colors[color]} />
  );
}
