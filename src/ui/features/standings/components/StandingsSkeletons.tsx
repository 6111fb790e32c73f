import type { ReactNode } from 'react';

import { SIDES } from '@domain/match';
import { Card } from '@ui/shared/components/Card';
import { Row, Column } from '@ui/shared/components/Flex';
import { Placeholder } from '@ui/shared/components/Skeleton';
import { FLAG_SIZES, SPACING } from '@ui/shared/theme/metrics';

const CARD_COUNT = 4;
const GROUP_SIZE = 4;

export function GroupTableSkeleton(): ReactNode {
  return Array.from({ length: CARD_COUNT }, (_, index) => (
    <TeamCardSkeleton key={index} teamCount={GROUP_SIZE} />
  ));
}

export function BracketSkeleton(): ReactNode {
  return (
    <Row align="stretch" gap="xl">
      {[CARD_COUNT, CARD_COUNT / 2].map(matchCount => (
        <Column key={matchCount} fill gap="md" justify="space-around">
          {Array.from({ length: matchCount }, (_, index) => (
            <TeamCardSkeleton key={index} teamCount={SIDES.length} />
          ))}
        </Column>
      ))}
    </Row>
  );
}

function TeamCardSkeleton({ teamCount }: { teamCount: number }): ReactNode {
  return (
    <Card>
      <Placeholder width={72} height={14} />
      {Array.from({ length: teamCount }, (_, index) => (
        <Row key={index}>
          <Placeholder width={FLAG_SIZES.xs} height={FLAG_SIZES.xs} />
          <Placeholder height={14} />
          <Placeholder width={SPACING.xl} height={14} />
        </Row>
      ))}
    </Card>
  );
}
