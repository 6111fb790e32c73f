import type { ReactNode } from 'react';
import { View, StyleSheet } from 'react-native';

import { SPACING } from '@ui/shared/theme/metrics';
import { useTheme } from '@ui/shared/theme/useTheme';

import { BRACKET_COLUMN_GAP, type BracketConnector } from '../bracketLayout';

export function BracketConnectorLine({ left, startY, endY }: BracketConnector): ReactNode {
  const { connector: borderColor } = useTheme().colors;
  const elbowPosition = { left, top: Math.min(startY, endY), height: Math.abs(endY - startY) };
  return (
    <>
      <View
        style={[
          styles.line,
          startY < endY ? styles.downElbow : styles.upElbow,
          elbowPosition,
          { borderColor },
        ]}
      />
      <View
        style={[
          styles.line,
          styles.straight,
          { left: left + BRACKET_COLUMN_GAP / 2, top: endY, borderColor },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', width: BRACKET_COLUMN_GAP / 2 },
  straight: { borderTopWidth: 1 },
  downElbow: { borderTopWidth: 1, borderRightWidth: 1, borderTopRightRadius: SPACING.sm },
  upElbow: { borderBottomWidth: 1, borderRightWidth: 1, borderBottomRightRadius: SPACING.sm },
});
