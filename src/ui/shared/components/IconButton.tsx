import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADII } from '@ui/shared/theme/metrics';
import { useTheme } from '@ui/shared/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type IconButtonProps = Omit<TouchableProps, 'role'> & { icon: IconName; isPrimary?: boolean };

export function IconButton({ icon, isPrimary, style, ...props }: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = isPrimary ? colors.primaryTint : colors.control;
  return (
    <Touchable role="button" style={[styles.button, { backgroundColor }, style]} {...props}>
      <Icon name={icon} color={isPrimary ? 'primary' : 'text'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADII.control, alignItems: 'center' },
});
