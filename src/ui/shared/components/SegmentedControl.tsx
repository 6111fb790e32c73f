import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useBreakpoints } from '@ui/shared/hooks/useBreakpoints';

import { Chip } from './Chip';
import { Column, Row } from './Flex';

type SegmentedControlProps<Option> = {
  options: readonly Option[];
  selectedOption: Option;
  formatLabel(option: Option): string;
  onSelect(option: NoInfer<Option>): void;
};

/** Chips of equal width, which stack when large text leaves no room for their labels. */
export function SegmentedControl<Option extends string>({
  options,
  selectedOption,
  formatLabel,
  onSelect,
}: SegmentedControlProps<Option>): ReactNode {
  const { isVeryNarrow } = useBreakpoints();
  const Container = isVeryNarrow ? Column : Row;
  return (
    <Container role="radiogroup">
      {options.map(option => (
        <Column key={option} fill={!isVeryNarrow}>
          <Chip
            label={formatLabel(option)}
            isSelected={option === selectedOption}
            onPress={() => onSelect(option)}
            style={styles.chip}
          />
        </Column>
      ))}
    </Container>
  );
}

const styles = StyleSheet.create({
  chip: { paddingHorizontal: 0 },
});
