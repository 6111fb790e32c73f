import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@ui/shared/theme/metrics';

import { Column, Row } from './Flex';
import { Typography } from './Typography';

type SectionHeaderProps = { title: string; detail?: string };

export function SectionHeader({ title, detail }: SectionHeaderProps): ReactNode {
  return (
    <Row justify="space-between" style={styles.header}>
      <Typography role="heading" variant="overline" color="muted">
        {title}
      </Typography>
      {detail !== undefined && (
        <Typography variant="overline" color="primary">
          {detail}
        </Typography>
      )}
    </Row>
  );
}

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <Column style={styles.section}>
      <SectionHeader title={title} />
      {children}
    </Column>
  );
}

export function Footnote({ children }: { children: string }): ReactNode {
  return (
    <Typography variant="caption" color="muted" align="center">
      {children}
    </Typography>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.xs },
  section: { marginTop: SPACING.sm },
});
