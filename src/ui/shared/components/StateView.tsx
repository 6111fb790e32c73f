import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@ui/shared/theme/metrics';

import { type ButtonProps, Button } from './Button';
import { Card } from './Card';
import { Column } from './Flex';
import { Icon, type IconName } from './Icon';
import { Footnote } from './Section';
import { Tile } from './Tile';
import { Typography } from './Typography';

type StateViewProps = {
  icon: IconName;
  title: string;
  message: string | undefined;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'isBusy'>;
};

/** The card for an empty, failed or offline screen. */
export function StateView({ icon, title, message, action }: StateViewProps): ReactNode {
  return (
    <Card align="center" style={styles.card}>
      <Tile tone="primary" isLarge isRound>
        <Icon name={icon} size="lg" color="primary" />
      </Tile>
      <Column gap="xs">
        <Typography role="heading" variant="number" align="center">
          {title}
        </Typography>
        {message !== undefined && <Footnote>{message}</Footnote>}
      </Column>
      {action && <Button isSmall variant="secondary" {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xl },
});
