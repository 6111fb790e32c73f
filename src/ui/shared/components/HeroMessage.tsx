import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@ui/shared/theme/metrics';

import { Column } from './Flex';
import { HeroCard } from './HeroCard';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

type HeroMessageProps = PropsWithChildren<{ icon: IconName; title: string; message: string }>;

export function HeroMessage({ icon, title, message, children }: HeroMessageProps): ReactNode {
  return (
    <HeroCard>
      <Column align="center" gap="xs" style={styles.content}>
        <Icon name={icon} size="xl" color="horn" />
        <Typography role="heading" variant="title" color="onHero" align="center">
          {title}
        </Typography>
        <Typography color="onHeroMuted" align="center">
          {message}
        </Typography>
      </Column>
      {children}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: SPACING.sm },
});
