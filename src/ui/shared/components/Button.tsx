import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ColorName } from '@ui/shared/theme/colors';
import {
  CONTROL_HEIGHT,
  DISABLED_OPACITY,
  RADII,
  SPACING,
  TOUCH_SIZE,
} from '@ui/shared/theme/metrics';
import { useTheme } from '@ui/shared/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const VARIANTS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'text', background: 'control' },
  danger: { foreground: 'live', background: 'liveTint' },
  onHero: { foreground: 'heroMiddle', background: 'onHero' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type ButtonProps = PropsWithChildren<{
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isSmall?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  fill?: boolean;
  maxTextScale?: number;
}>;

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isSmall,
  isDisabled,
  isBusy,
  fill,
  maxTextScale,
  children,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = VARIANTS[variant];
  return (
    <Touchable
      role="button"
      label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        isSmall && styles.small,
        isDisabled && styles.disabled,
        fill && styles.fill,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[foreground]} />
      ) : (
        icon && <Icon name={icon} color={foreground} />
      )}
      <Typography
        variant={isSmall ? 'label' : 'button'}
        color={foreground}
        maxScale={maxTextScale}
        align="center"
      >
        {label}
      </Typography>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  small: { minHeight: TOUCH_SIZE, borderRadius: RADII.control },
  disabled: { opacity: DISABLED_OPACITY },
  fill: { flexGrow: 1 },
});
