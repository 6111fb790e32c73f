import type { ReactNode } from 'react';

import { joinPhrases } from '@ui/shared/i18n/formatText';
import type { ColorName } from '@ui/shared/theme/colors';

import { Touchable } from './Touchable';
import { Typography } from './Typography';

type TextButtonProps = {
  label: string;
  /** What the action applies to, for a screen reader. */
  subject?: string;
  color?: ColorName;
  isDisabled?: boolean;
  onPress(): void;
};

export function TextButton({
  label,
  subject,
  color = 'primary',
  isDisabled,
  onPress,
}: TextButtonProps): ReactNode {
  return (
    <Touchable
      role="button"
      label={joinPhrases(label, subject)}
      disabled={isDisabled}
      onPress={() => onPress()}
    >
      <Typography variant="label" color={isDisabled ? 'muted' : color} align="center">
        {label}
      </Typography>
    </Touchable>
  );
}
