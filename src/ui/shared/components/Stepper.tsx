import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAppData } from '@data/appData';
import { useBreakpoints } from '@ui/shared/hooks/useBreakpoints';
import { DISABLED_OPACITY } from '@ui/shared/theme/metrics';

import { Column, Row } from './Flex';
import { IconButton } from './IconButton';
import { Typography } from './Typography';

type StepperProps = {
  label: string;
  /** Undefined shows a dash. */
  value: number | undefined;
  max: number;
  onStep(step: number): void;
  isLarge?: boolean;
  isDisabled?: boolean;
};

export function Stepper({
  label,
  value,
  max,
  onStep,
  isLarge,
  isDisabled,
}: StepperProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useAppData().services;
  const { isNarrow } = useBreakpoints();
  const valueText = String(value ?? '–');
  const increaseLabel = t('common.increase', { name: label });
  const decreaseLabel = t('common.decrease', { name: label });

  function applyStep(step: number): void {
    const isInRange = value === undefined || (value + step >= 0 && value + step <= max);
    if (isInRange && !isDisabled) {
      haptics.playSelection();
      onStep(step);
    }
  }

  const valueElement = (
    <Typography
      variant={isLarge ? 'giant' : 'title'}
      color={value === undefined ? 'muted' : 'text'}
      align="center"
      style={styles.value}
    >
      {valueText}
    </Typography>
  );
  const buttonStyle = [isLarge && !isNarrow && styles.largeButton, isDisabled && styles.disabled];
  return (
    <Column
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-disabled={isDisabled}
      aria-valuetext={valueText}
      accessibilityActions={[
        { name: 'increment', label: increaseLabel },
        { name: 'decrement', label: decreaseLabel },
      ]}
      onAccessibilityAction={event =>
        applyStep(event.nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      align="center"
    >
      {isLarge && valueElement}
      <Row gap={isLarge ? 'sm' : 'none'}>
        <IconButton
          icon="minus"
          label={decreaseLabel}
          onPress={() => applyStep(-1)}
          style={buttonStyle}
        />
        {!isLarge && valueElement}
        <IconButton
          isPrimary
          icon="plus"
          label={increaseLabel}
          onPress={() => applyStep(1)}
          style={buttonStyle}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 40 },
  disabled: { opacity: DISABLED_OPACITY },
  largeButton: { width: 56, height: 56 },
});
